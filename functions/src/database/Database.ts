import type { Firestore } from 'firebase-admin/firestore';
import retry from 'p-retry';
import { AppError } from '@/domain/common/errors';
import type { Clock } from '../common/Clock';
import { GroupCommitter } from './GroupCommitter';
import { createSnapshotSource, Reader } from './Reader';
import { UnitOfWork } from './UnitOfWork';
import { commitWrites, WriteConflictError } from './writes';

const RETRY_OPTIONS = { retries: 30, minTimeout: 5, maxTimeout: 400, factor: 1.5, randomize: true };

/** Repeats `attempt` with backoff while it throws WriteConflictError. Throws `busy` after the last retry. */
async function retryOnConflict<Result>(attempt: () => Promise<Result>): Promise<Result> {
  try {
    return await retry(attempt, {
      ...RETRY_OPTIONS,
      shouldRetry: (error) => error instanceof WriteConflictError,
    });
  } catch (error) {
    throw error instanceof WriteConflictError ? new AppError('busy') : error;
  }
}

export class Database extends Reader {
  private readonly groupCommitter: GroupCommitter;

  constructor(firestore: Firestore, clock: Clock) {
    super(createSnapshotSource(firestore, clock));
    this.groupCommitter = new GroupCommitter(this.source);
  }

  /**
   * Runs `work` and commits its writes atomically, repeating it after a conflict.
   * Optimistic concurrency replaces Firestore transactions, whose locks time out on a contended document.
   */
  runAtomic<Result>(work: (unit: UnitOfWork) => Promise<Result> | Result): Promise<Result> {
    return retryOnConflict(() => this.runAttempt(work));
  }

  private async runAttempt<Result>(work: (unit: UnitOfWork) => Promise<Result> | Result): Promise<Result> {
    const unit = new UnitOfWork(this.source);
    try {
      const result = await work(unit);
      if (unit.sharedChanges.length > 0) await this.groupCommitter.commit(unit);
      else await commitWrites(this.source.firestore, unit.writes);
      return result;
    } catch (error) {
      // The reads are not one snapshot, so a refusal stands only if all of them are still current.
      throw error instanceof AppError && (await unit.hasStaleRead()) ? new WriteConflictError() : error;
    }
  }
}
