import createLimiter from 'p-limit';
import type { CodedError } from '../errors';
import { logError } from '../logger';
import { listItems, type OutboxItem, type OutboxKind, removeItems, setItemRefusal } from './outboxStore';

const MIN_BACKOFF_MS = 1000;
// Android runs five requests per host at a time. The rest stay free for urgent items and for screens.
const MAX_ROUTINE_REQUEST_COUNT = 2;

type Batch = [OutboxItem, ...OutboxItem[]];

export class OutboxSender {
  // Not stored: after a restart, every item is tried at once.
  private backoffs = new WeakMap<OutboxItem, { delayMs: number; failedAt: number }>();
  private readonly runsByKind = new Map<string, Promise<void>>();
  private readonly limitConcurrency = createLimiter(MAX_ROUTINE_REQUEST_COUNT);

  /** `kinds` are in order of priority. `isRefusal` tells a final answer from a failure worth retrying. */
  constructor(
    private readonly kinds: readonly OutboxKind<unknown>[],
    private readonly isRefusal: (error: unknown) => error is CodedError,
  ) {}

  /** Tries every item that is not waiting out its backoff. Calls may overlap. */
  async sendDueItems(): Promise<void> {
    await Promise.all(this.kinds.filter((kind) => kind.isUrgent).map((kind) => this.startRun(kind)));
    await Promise.all(this.kinds.filter((kind) => !kind.isUrgent).map((kind) => this.startRun(kind)));
  }

  /** Tries every item now, for when the connection is known to have changed. */
  sendAllItems(): Promise<void> {
    this.backoffs = new WeakMap();
    return this.sendDueItems();
  }

  /** Each kind has one request in flight, which keeps its items in order. */
  private startRun(kind: OutboxKind<unknown>): Promise<void> | undefined {
    if (!this.runsByKind.has(kind.name) && this.findDueBatch(kind)) {
      const run = kind.isUrgent
        ? this.sendBatches(kind)
        : this.limitConcurrency(() => this.sendBatches(kind));
      this.runsByKind.set(
        kind.name,
        run.finally(() => this.runsByKind.delete(kind.name)),
      );
    }
    return this.runsByKind.get(kind.name);
  }

  private isDue(item: OutboxItem): boolean {
    const backoff = this.backoffs.get(item);
    // The absolute value keeps a clock that is set back from extending the delay.
    return !item.refusal && (!backoff || Math.abs(Date.now() - backoff.failedAt) >= backoff.delayMs);
  }

  private findDueBatch(kind: OutboxKind<unknown>): Batch | undefined {
    const [first, ...others] = listItems(kind)
      .filter((item) => this.isDue(item))
      .slice(0, kind.maxBatchSize ?? 1);
    return first && [first, ...others];
  }

  private async sendBatches(kind: OutboxKind<unknown>): Promise<void> {
    for (let batch = this.findDueBatch(kind); batch; batch = this.findDueBatch(kind)) {
      // After a failure the other kinds get their turn.
      if (!(await this.sendBatch(kind, batch))) return;
    }
  }

  /** Returns whether the server answered. */
  private async sendBatch(kind: OutboxKind<unknown>, [first, ...others]: Batch): Promise<boolean> {
    const items = [first, ...others];
    try {
      await kind.send([first.payload, ...others.map((item) => item.payload)]);
      removeItems(items);
    } catch (error) {
      if (!this.isRefusal(error)) {
        logError('outbox_failed', error);
        for (const item of items) this.extendBackoff(kind, item);
        return false;
      }
      // Sending a refused batch item by item finds the one that caused the refusal.
      if (others.length > 0) for (const item of items) await this.sendBatch(kind, [item]);
      else if (kind.describe) setItemRefusal(first, { code: error.code, details: error.details });
      else removeItems(items);
    }
    return true;
  }

  private extendBackoff({ maxBackoffMs }: OutboxKind<unknown>, item: OutboxItem): void {
    const previousDelayMs = this.backoffs.get(item)?.delayMs;
    const delayMs = previousDelayMs ? Math.min(2 * previousDelayMs, maxBackoffMs) : MIN_BACKOFF_MS;
    this.backoffs.set(item, { delayMs, failedAt: Date.now() });
  }
}
