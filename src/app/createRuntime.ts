import type { ComponentType } from 'react';
import { refreshData, reportPosition, STORAGE_MIGRATIONS, storeOutputDocuments } from '@/core/flows';
import { type Environment, setEnvironment, setOutputHandler, startErrorReporting } from '@/core/server';
import type { BackgroundHandlers } from '@/lib/device/contracts';
import { setFirebaseSettings } from '@/lib/firebase/firebase';
import { reloadStores } from '@/lib/storage/persistence';
import { migrateEntries } from '@/lib/storage/storage';
import type { Launch } from './launch';
import { MainApp } from './MainApp';

export interface Runtime extends BackgroundHandlers {
  MainApp: ComponentType<{ launch: Launch }>;
}

/** `restoreSession` must have finished. */
export async function createRuntime(environment: Environment): Promise<Runtime> {
  setEnvironment(environment);
  setFirebaseSettings(environment.firebase);
  setOutputHandler(storeOutputDocuments);
  startErrorReporting();
  if (await migrateEntries(STORAGE_MIGRATIONS)) reloadStores();
  return { MainApp, refreshData, reportPosition };
}
