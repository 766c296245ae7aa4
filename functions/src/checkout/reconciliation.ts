import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/common/time';
import { logFailure } from '../common/logging';
import { processEach } from '../database/batchProcessing';
import type { Order } from '../payment';
import { trackChannel } from '../runtime/channelStatus';
import type { ServerContext } from '../runtime/context';
import { selectOrdersToReconcile } from './queries';
import { synchronizeOrder } from './synchronizeOrder';

// A bank can authorize a payment up to three days late; one page of the processor's docs says five.
const RECONCILIATION_PERIOD_MS = 6 * DAY_MS;
const MAX_FAILURE_PERIOD_MS = 14 * DAY_MS;

/** Doubles the interval each time. A paid order is checked once more, at the end, for a second payment. */
function getNextCheckTime(order: Order, isPaid: boolean, now: number): number | null {
  const finalCheckAt = order.createdAt + RECONCILIATION_PERIOD_MS;
  if (now >= finalCheckAt) return null;
  const intervalMs = Math.min(Math.max(now - order.createdAt, MINUTE_MS), DAY_MS);
  return isPaid ? finalCheckAt : Math.min(now + intervalMs, finalCheckAt);
}

/** Returns null once MAX_FAILURE_PERIOD_MS has passed, for example for an order of replaced API keys. */
function getRetryTime(order: Order, now: number): number | null {
  const ageMs = now - order.createdAt;
  const jitterFactor = 0.5 + Math.random() / 2;
  return ageMs < MAX_FAILURE_PERIOD_MS ? now + Math.round(Math.min(ageMs, HOUR_MS) * jitterFactor) : null;
}

async function reconcileOrder(context: ServerContext, order: Order): Promise<void> {
  const now = context.clock.getTime();
  let nextCheckAt = getRetryTime(order, now);
  try {
    const outcome = await trackChannel(context.database, 'payment', () => synchronizeOrder(context, order));
    nextCheckAt = getNextCheckTime(order, outcome === 'applied', now);
  } catch (error) {
    logFailure(nextCheckAt === null ? 'reconciliation_abandoned' : 'reconciliation_failed', error, {
      orderId: order.id,
    });
  }
  await context.database.runAtomic((unit) => unit.merge('orders', order.id, { nextCheckAt }));
}

/** Settles payments that neither the client nor the webhook reported. */
export function reconcileOrders(context: ServerContext, signal?: AbortSignal): Promise<void> {
  return processEach(
    context.database,
    selectOrdersToReconcile(context.clock.getTime()),
    (order) => reconcileOrder(context, order),
    signal,
  );
}
