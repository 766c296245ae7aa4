import type { ComponentType } from 'react';
import type { BackgroundHandlers } from '@/core/device/contracts';
import { type Environment, setEnvironment } from '@/core/ports/environment';
import { hydrateStores } from '@/core/stores/accountActions';
import { checkNotices } from '@/core/sync/trailSync';
import { reportPosition } from '@/core/sync/trekDaySync';
import type { Launch } from './launch';
import { MainApp } from './MainApp';

export interface Runtime extends BackgroundHandlers {
  MainApp: ComponentType<{ launch: Launch }>;
}

/** The entry point must call `initializeFirebase` first. */
export async function createRuntime(environment: Environment): Promise<Runtime> {
  setEnvironment(environment);
  await hydrateStores();
  return { MainApp, checkNotices, reportPosition };
}
