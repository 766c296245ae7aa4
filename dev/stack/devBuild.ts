import { bundleFunctions } from '../../scripts/bundleFunctions';
import { exportApp } from '../../scripts/exportApp';

export const DEV_WEB_DIRECTORY = 'dev/dist';

function bundleDevFunctions(): Promise<void> {
  return bundleFunctions('dev/functions/index.ts', 'dev/functions/lib/index.js');
}

export async function buildDevTargets(): Promise<void> {
  await bundleDevFunctions();
  await exportApp('dev', 'web', DEV_WEB_DIRECTORY);
}
