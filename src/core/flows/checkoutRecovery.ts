import { recoverHold, useBookingStore } from '@/core/booking';
import { recoverPayments } from '@/core/payment';
import { type Disposer, startWorker } from '@/lib/worker';

/** Restores the hold and the pending payments that the server has and this device has lost. */
export function startCheckoutRecovery(): Disposer {
  return startWorker(() => Promise.all([recoverHold(), recoverPayments()]), [useBookingStore]);
}
