import type { ServerContext } from '../runtime/context';
import { MIGRATION_STEPS } from './migrationSteps';

// Reads need no migration: each collection's parser supplies what an earlier format lacks. These steps add
// what queries depend on. The minute job runs them, so the operator has no command to run.

interface MigrationProgress {
  finishedSteps: string[];
  /** The last document ID that the first unfinished step has processed. */
  cursor: string;
}

declare module '../database/collections' {
  interface ServerCollections {
    migrations: MigrationProgress;
  }
}

const PROGRESS_ID = 'format2';

export async function migrateDocuments(context: ServerContext, signal: AbortSignal): Promise<void> {
  const { database } = context;
  let progress = (await database.find('migrations', PROGRESS_ID)) ?? { finishedSteps: [], cursor: '' };
  for (const [name, runStep] of Object.entries(MIGRATION_STEPS)) {
    while (!progress.finishedSteps.includes(name) && !signal.aborted) {
      const cursor = await runStep(context, progress.cursor);
      progress =
        cursor === null
          ? { finishedSteps: [...progress.finishedSteps, name], cursor: '' }
          : { ...progress, cursor };
      await database.runAtomic((unit) => unit.set('migrations', PROGRESS_ID, progress));
    }
  }
}
