import './disableCloudDetection';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { FUNCTIONS_REGION } from '@/domain/contract/protocol';
import { runDailyJobs, runMinuteJobs, runRetryJobs } from '../../functions/src/api/jobs';
import { DEV_PROJECT_ID, getPorts } from '../constants';
import { startFakes } from '../fakes/startFakes';
import { createControlRoutes } from './controlRoutes';
import { createDevContext } from './createDevContext';
import { DEV_WEB_DIRECTORY } from './devBuild';
import { type EmulatorOptions, getStatePath, startEmulators } from './emulators';
import { LOOPBACK } from './httpServer';
import { OffsetClock } from './OffsetClock';
import { startWebServer } from './webServer';

/** Starts the emulators, the fakes and the web server. `buildDevTargets` must have run. */
export async function startStack(options: Omit<EmulatorOptions, 'hasFunctions'>) {
  const { basePort, bindAddress } = options;
  const ports = getPorts(basePort);
  const functionsUrl = `http://${LOOPBACK}:${ports.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}`;
  const clock = new OffsetClock(getStatePath(basePort, 'clock-offset'));

  const emulators = await startEmulators({ ...options, hasFunctions: true });
  const fakes = await startFakes(clock, ports, bindAddress);
  const webServer = await startWebServer(DEV_WEB_DIRECTORY, ports.web, bindAddress);
  const app = initializeApp({ projectId: DEV_PROJECT_ID }, `stack-${basePort}`);
  const context = createDevContext(app, basePort, clock);

  async function runJobs(): Promise<void> {
    await runDailyJobs(context);
    await runMinuteJobs(context);
    await runRetryJobs(context);
  }
  fakes.processor.webhooks.deliverTo(`${functionsUrl}/paymentWebhook`);
  fakes.app.use('/control', createControlRoutes(fakes, clock, runJobs));

  return {
    app,
    clock,
    context,
    fakes,
    functionsUrl,
    ports,
    webUrl: webServer.url,
    runJobs,
    async clearData() {
      const documentsUrl = `http://${LOOPBACK}:${ports.firestore}/emulator/v1/projects/${DEV_PROJECT_ID}/databases/(default)/documents`;
      const { status } = await fetch(documentsUrl, { method: 'DELETE' });
      if (status !== 200) throw new Error(`Clearing Firestore returned HTTP ${status}`);
      fakes.reset();
    },
    async stop() {
      webServer.stop();
      await deleteApp(app);
      await emulators.stop();
      fakes.stop();
    },
  };
}

export type Stack = Awaited<ReturnType<typeof startStack>>;
