import type { ServerQuery } from '../database/collections';
import { selectDue } from '../database/dueQuery';

export function selectOrdersToReconcile(now: number): ServerQuery<'orders'> {
  // A page is processed concurrently, and the processor limits the request rate.
  return { ...selectDue('orders', 'nextCheckAt', now), limit: 10 };
}
