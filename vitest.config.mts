import path from 'node:path';
import { defineConfig } from 'vitest/config';

function createEmulatorProject(name: string, pattern: string) {
  return {
    extends: true,
    test: {
      name,
      include: [pattern],
      globalSetup: 'test/support/emulatorSetup.ts',
      setupFiles: 'test/support/captureLogs.ts',
    },
  };
}

export default defineConfig({
  resolve: { alias: { '@': path.resolve('src') } },
  test: {
    // A zone far from IST exposes any use of the machine's zone.
    env: { TZ: 'America/Los_Angeles', METADATA_SERVER_DETECTION: 'none' },
    testTimeout: 120_000,
    hookTimeout: 120_000,
    maxWorkers: 3,
    silent: 'passed-only',
    projects: [
      { extends: true, test: { name: 'models', include: ['test/{models,project}/**/*.test.ts'] } },
      { extends: true, test: { name: 'build', include: ['test/build/*.test.ts'] } },
      { extends: true, test: { name: 'contract', include: ['test/contract/*.test.ts'] } },
      createEmulatorProject('server', 'test/{server,rules}/**/*.test.ts'),
      createEmulatorProject('integration', 'test/integration/*.test.ts'),
    ],
  },
});
