import type { ComponentType } from 'react';
import type { BackgroundHandlers } from '@/lib/device/contracts';
import { type Environment, setEnvironment } from '@/core/server/environment';
import { hydrateStores } from '@/core/flows/accountActions';
import { checkNotices } from '@/core/trail/trailSync';
import { reportPosition } from '@/core/sos/sosSync';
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
