import type { Firestore } from 'firebase-admin/firestore';
import retry from 'p-retry';
import { AppError } from '@/domain/common/errors';
import type { Clock } from '../common/Clock';
import { GroupCommitter } from './GroupCommitter';
import { createSnapshotSource, Reader } from './Reader';
import { UnitOfWork } from './UnitOfWork';
import { commitWrites, WriteConflictError } from './writes';

const RETRY_OPTIONS = {
  retries: 30,
  minTimeout: 5,
  maxTimeout: 400,
  factor: 1.5,
  randomize: true,
  shouldRetry: (error: Error) => error instanceof WriteConflictError,
};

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
  async runAtomic<Result>(work: (unit: UnitOfWork) => Promise<Result> | Result): Promise<Result> {
    try {
      return await retry(() => this.runAttempt(work), RETRY_OPTIONS);
    } catch (error) {
      throw error instanceof WriteConflictError ? new AppError('busy') : error;
    }
  }

  private async runAttempt<Result>(work: (unit: UnitOfWork) => Promise<Result> | Result): Promise<Result> {
    const unit = new UnitOfWork(this.source);
    try {
      const result = await work(unit);
      if (unit.sharedChanges.length > 0) await this.groupCommitter.commit(unit);
      else await commitWrites(this.source.firestore, unit.writes);
      return result;
    } catch (error) {
      // A refusal depends on the guarded reads just as a commit does.
      throw error instanceof AppError && (await unit.isStale()) ? new WriteConflictError() : error;
    }
  }
}
