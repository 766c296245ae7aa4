import type { Firestore } from 'firebase-admin/firestore';
import retry from 'p-retry';
import { AppError } from '@/domain/common/errors';
import type { Clock } from '../adapters/ports';
import { CapacityLedger } from './CapacityLedger';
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
  private readonly ledger: CapacityLedger;

  constructor(
    firestore: Firestore,
    private readonly clock: Clock,
  ) {
    super(createSnapshotSource(firestore));
    this.ledger = new CapacityLedger(this.source);
  }

  /**
   * Runs `work` and commits its writes atomically, repeating it after a conflict.
   * Optimistic concurrency replaces Firestore transactions, whose locks time out on a contended slot.
   */
  async runAtomic<Result>(work: (unit: UnitOfWork) => Promise<Result> | Result): Promise<Result> {
    try {
      return await retry(async () => {
        const unit = new UnitOfWork(this.source, this.clock.getTime());
        const result = await work(unit);
        if (unit.capacityChanges.length > 0) await this.ledger.commit(unit);
        else await commitWrites(this.source.firestore, unit.writes);
        return result;
      }, RETRY_OPTIONS);
    } catch (error) {
      throw error instanceof WriteConflictError ? new AppError('busy') : error;
    }
  }
}
