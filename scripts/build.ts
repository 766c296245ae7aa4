import { bundleFunctions } from './bundleFunctions';
import { exportApp } from './exportApp';
import { runCommand } from './runCommand';

const ALL_TARGETS = ['functions', 'web', 'android', 'ios'];

runCommand(async (requestedTargets) => {
  for (const target of requestedTargets.length > 0 ? requestedTargets : ALL_TARGETS) {
    if (!ALL_TARGETS.includes(target))
      throw new Error(`Unknown target "${target}". Expected ${ALL_TARGETS.join(', ')}.`);
    console.log(`Building ${target}`);
    if (target === 'functions') await bundleFunctions('functions/src/index.ts', 'functions/lib/index.js');
    // Metro caches inlined EXPO_PUBLIC_ values, so a cached build could contain outdated settings.
    else await exportApp('.', target, `dist/${target}`, ['--clear']);
  }
});
