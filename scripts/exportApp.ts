import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { generateSW } from 'workbox-build';

export const EXPO_CLI = require.resolve('expo/bin/cli');
// Exports and the bundler need no Expo account or version check.
export const EXPO_ENVIRONMENT = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

const EXPORT_TIMEOUT_MS = 15 * 60_000;

// Delayed, so that precaching does not compete with the first render.
const SERVICE_WORKER_REGISTRATION = `<script>addEventListener('load', () => setTimeout(() => navigator.serviceWorker?.register('/sw.js').catch(console.warn), 1000));</script>`;

async function addServiceWorker(outputDirectory: string): Promise<void> {
  const indexFile = path.join(outputDirectory, 'index.html');
  writeFileSync(
    indexFile,
    readFileSync(indexFile, 'utf8').replace('</body>', `${SERVICE_WORKER_REGISTRATION}</body>`),
  );
  await generateSW({
    globDirectory: outputDirectory,
    globPatterns: ['**/*'],
    // The default pattern excludes assets/node_modules, which contains the icon font.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    navigateFallback: '/index.html',
    swDest: path.join(outputDirectory, 'sw.js'),
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
}

export async function exportApp(
  projectDirectory: string,
  platform: string,
  outputDirectory: string,
  extraArguments: string[] = [],
): Promise<void> {
  // The Hermes compiler is distributed for x64 only on Linux.
  const bytecodeArguments = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const exportArguments = ['--platform', platform, '--output-dir', path.resolve(outputDirectory)];
  // Metro's default is one worker on two cores.
  const workerArguments = ['--max-workers', String(Math.min(availableParallelism(), 8))];
  execFileSync(
    process.execPath,
    [EXPO_CLI, 'export', ...exportArguments, ...workerArguments, ...bytecodeArguments, ...extraArguments],
    {
      cwd: projectDirectory,
      env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
      stdio: ['ignore', 'ignore', 'inherit'],
      timeout: EXPORT_TIMEOUT_MS,
      killSignal: 'SIGKILL',
    },
  );
  if (platform === 'web') await addServiceWorker(outputDirectory);
}
