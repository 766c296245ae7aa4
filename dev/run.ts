import './stack/disableCloudDetection';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { EXPO_CLI, EXPO_ENVIRONMENT } from '../scripts/exportApp';
import { runCommand } from '../scripts/runCommand';
import { DEFAULT_BASE_PORT, getPorts, SAMPLE_CONTACTS } from './constants';
import { seedSampleData } from './sample/seedSampleData';
import { startProcess } from './stack/childProcess';
import { buildDevTargets } from './stack/devBuild';
import { getStatePath } from './stack/emulators';
import { LOOPBACK } from './stack/httpServer';
import { assertPortsFree, assertProgramsInstalled } from './stack/prerequisites';
import { restoreSessions } from './stack/restoreSessions';
import { startStack } from './stack/startStack';

const JOB_INTERVAL_MS = 15_000;
const ports = getPorts(DEFAULT_BASE_PORT);
const lanHost = process.env.DEV_HOST;

function startMetro() {
  const expoArguments = ['start', 'dev', '--port', String(ports.metro), lanHost ? '--lan' : '--localhost'];
  return startProcess(process.execPath, [EXPO_CLI, ...expoArguments], {
    logFile: getStatePath(DEFAULT_BASE_PORT, 'metro.log'),
    readyPattern: /Waiting on/,
    environment: {
      ...EXPO_ENVIRONMENT,
      EXPO_UNSTABLE_HEADLESS: '1',
      ...(lanHost && { REACT_NATIVE_PACKAGER_HOSTNAME: lanHost }),
    },
  });
}

function printSummary(): void {
  console.log(`
Shola Pass is running.

  App (works offline)    http://${LOOPBACK}:${ports.web}
  App with live reload   http://${lanHost ?? 'localhost'}:${ports.metro}

  Trekker        ${SAMPLE_CONTACTS.trekker} (has a ticket for today), or any other contact
  Gate checker   ${SAMPLE_CONTACTS.gate}
  Administrator  ${SAMPLE_CONTACTS.admin}

Sign-in codes appear in the app's DEV panel. Logs and data are in .local/${DEFAULT_BASE_PORT}.
Press Ctrl-C to stop.`);
}

runCommand(async () => {
  // During start-up, exiting is enough: each child process is interrupted by an exit handler.
  let handleSignal: () => void = () => process.exit(130);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => handleSignal());

  assertProgramsInstalled();
  await assertPortsFree(ports);
  console.log('Building the app. The first build takes about a minute.');
  await buildDevTargets();

  console.log('Starting the emulators.');
  const stack = await startStack({
    basePort: DEFAULT_BASE_PORT,
    bindAddress: lanHost ? '0.0.0.0' : LOOPBACK,
    isPersistent: true,
  });
  const paymentsFile = getStatePath(DEFAULT_BASE_PORT, 'payments.json');
  if (existsSync(paymentsFile)) stack.fakes.processor.state = JSON.parse(readFileSync(paymentsFile, 'utf8'));
  process.once('exit', () => writeFileSync(paymentsFile, JSON.stringify(stack.fakes.processor.state)));

  const [metro] = await Promise.all([
    startMetro(),
    seedSampleData(stack),
    restoreSessions(stack.context.auth),
  ]);
  const jobTimer = setInterval(() => stack.runJobs().catch(console.error), JOB_INTERVAL_MS);
  printSummary();

  await new Promise<void>((resolve) => (handleSignal = resolve));
  console.log('\nSaving data and stopping.');
  clearInterval(jobTimer);
  await Promise.all([metro.stop(), stack.stop()]);
  process.exit(0);
});
