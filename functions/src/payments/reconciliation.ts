import { DAY_MS, MINUTE_MS } from '@/core/models/time';
import type { ServerContext } from '../context';
import { processEach } from '../database/batchProcessing';
import type { Order } from '../database/collections';
import { selectOrdersToReconcile } from '../database/queries';
import { settleOrder } from './settlement';

// A bank can authorize a payment up to three days late; one page of the processor's docs says five.
const RECONCILIATION_PERIOD_MS = 6 * DAY_MS;

/** Doubles the interval each time. A paid order is checked once more, at the end, for a second payment. */
function getNextCheckTime(order: Order, isPaid: boolean, now: number): number | null {
  const finalCheckAt = order.createdAt + RECONCILIATION_PERIOD_MS;
  if (now >= finalCheckAt) return null;
  const intervalMs = Math.min(Math.max(now - order.createdAt, MINUTE_MS), DAY_MS);
  return isPaid ? finalCheckAt : Math.min(now + intervalMs, finalCheckAt);
}

/** Settles payments that neither the client nor the webhook reported. */
export function reconcileOrders(context: ServerContext): Promise<void> {
  const { database, clock } = context;
  return processEach(database, selectOrdersToReconcile(clock.getTime()), async (order) => {
    const outcome = await settleOrder(context, order);
    await database.runAtomic((unit) => {
      unit.merge('orders', order.id, {
        nextCheckAt: getNextCheckTime(order, outcome === 'applied', unit.now),
      });
    });
  });
}
