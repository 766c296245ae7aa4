import './disableCloudDetection';
import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DEV_PROJECT_ID, getPorts } from '../constants';
import { startProcess } from './childProcess';
import { LOOPBACK } from './httpServer';
import { assertPortsFree, assertProgramsInstalled } from './prerequisites';

export interface EmulatorOptions {
  basePort: number;
  bindAddress?: string;
  hasFunctions: boolean;
  /** Imports the data of the previous run, and exports it on exit. */
  isPersistent?: boolean;
}

export function getStatePath(basePort: number, name: string): string {
  const stateDirectory = path.resolve('.local', String(basePort));
  mkdirSync(stateDirectory, { recursive: true });
  return path.join(stateDirectory, name);
}

/** The variables that direct the Admin SDK to the emulators. */
function getEmulatorEnvironment(basePort: number): Record<string, string> {
  const ports = getPorts(basePort);
  return {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
  };
}

function createFirebaseConfig(basePort: number, host: string): object {
  const ports = getPorts(basePort);
  const emulatorNames = ['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks'] as const;
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'dev/functions', runtime: 'nodejs22' },
    emulators: {
      ...Object.fromEntries(emulatorNames.map((name) => [name, { host, port: ports[name] }])),
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

export async function startEmulators({
  basePort,
  bindAddress = LOOPBACK,
  hasFunctions,
  isPersistent,
}: EmulatorOptions) {
  assertProgramsInstalled();
  await assertPortsFree(getPorts(basePort));

  // The CLI rejects paths outside the config file's directory, so the file is written to the root.
  const configFile = `firebase.${basePort}.generated.json`;
  writeFileSync(configFile, JSON.stringify(createFirebaseConfig(basePort, bindAddress)));

  const emulatorList = hasFunctions ? 'auth,firestore,functions' : 'auth,firestore';
  const cliArguments = [
    'emulators:start',
    '--project',
    DEV_PROJECT_ID,
    '--config',
    configFile,
    '--only',
    emulatorList,
  ];
  const dataDirectory = getStatePath(basePort, 'emulator-data');
  if (isPersistent) cliArguments.push('--export-on-exit', dataDirectory);
  if (isPersistent && existsSync(dataDirectory)) cliArguments.push('--import', dataDirectory);

  // The CLI locates its hub by a file in the temporary directory. A shared file would export another stack.
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'shola-'));
  const logFile = getStatePath(basePort, 'emulators.log');
  const cli = await startProcess('firebase', cliArguments, {
    logFile,
    readyPattern: /All emulators ready/,
    environment: {
      TMPDIR: temporaryDirectory,
      // The default of 50 starts one process per concurrent request.
      FUNCTIONS_EMULATOR_PARALLEL: '4',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      DEV_BASE_PORT: String(basePort),
      DEV_CLOCK_FILE: getStatePath(basePort, 'clock-offset'),
    },
  });
  const stop = async () => {
    await cli.stop();
    rmSync(configFile, { force: true });
    rmSync(temporaryDirectory, { recursive: true, force: true });
    if (isPersistent && !cli.readLog().includes('Export complete'))
      console.error(`The data was not saved. See ${logFile}.`);
  };
  // The CLI reports readiness even when the bundle failed to load.
  if (hasFunctions && !cli.readLog().includes('Loaded functions definitions')) {
    await stop();
    throw new Error(`The functions bundle did not load:\n${cli.readLog()}`);
  }
  Object.assign(process.env, getEmulatorEnvironment(basePort));
  return { stop };
}
