import { readdirSync, renameSync } from 'node:fs';
import path from 'node:path';
import { bundleFunctions } from './bundleFunctions';
import { exportApp } from './exportApp';
import { runCommand } from './runCommand';

const ALL_TARGETS = ['functions', 'web', 'android', 'ios'];

async function buildApp(platform: string): Promise<void> {
  const directory = `dist/${platform}`;
  // Metro caches inlined EXPO_PUBLIC_ values, so a cached build could contain outdated settings.
  if (platform === 'web') return exportApp('.', platform, directory, ['--clear']);

  // Hermes moves its debug tables out of the bytecode only when it writes a source map, as in a Gradle release.
  await exportApp('.', platform, directory, ['--clear', '--source-maps']);
  for (const name of readdirSync(directory, { recursive: true, encoding: 'utf8' }))
    if (name.endsWith('.map')) renameSync(path.join(directory, name), `${directory}.map`);
}

runCommand(async (requestedTargets) => {
  for (const target of requestedTargets.length > 0 ? requestedTargets : ALL_TARGETS) {
    if (!ALL_TARGETS.includes(target))
      throw new Error(`Unknown target "${target}". Expected ${ALL_TARGETS.join(', ')}.`);
    console.log(`Building ${target}`);
    if (target === 'functions') await bundleFunctions('functions/src/index.ts', 'functions/lib/index.js');
    else await buildApp(target);
  }
});
