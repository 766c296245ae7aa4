import { create } from 'zustand';
import { getEnvironment, sendOperation } from '@/core/server';
import { AppError, hasErrorCode } from '@/domain/common/errors';
import { MINUTE_MS, SECOND_MS } from '@/domain/common/time';
import type { PaymentOrder, PaymentOutcome, PaymentReceipt } from '@/domain/payment';
import { getNow } from '@/lib/device/clockStore';
import {
  enqueueItem,
  listItems,
  type OutboxKind,
  removeItems,
  usePendingPayloads,
} from '@/lib/outbox/outboxStore';

/** An order whose outcome is unknown. */
export interface PendingPayment {
  orderId: string;
  bookingId: string;
  receipt: PaymentReceipt | null;
}

interface PaymentProgress {
  isSheetOpen: boolean;
  lastResult: { bookingId: string; outcome: PaymentOutcome } | null;
}

export const usePaymentProgress = create<PaymentProgress>(() => ({ isSheetOpen: false, lastResult: null }));

async function fetchOutcome({ orderId, receipt }: PendingPayment): Promise<PaymentOutcome> {
  try {
    const { outcome } = await sendOperation('verifyPayment', { orderId, receipt });
    // A valid receipt proves a payment, even if the processor does not list it yet.
    return outcome === 'unpaid' && receipt ? 'pending' : outcome;
  } catch (error) {
    if (!hasErrorCode(error, 'signature_invalid')) throw error;
    return (await sendOperation('verifyPayment', { orderId, receipt: null })).outcome;
  }
}

/** An item stays queued, and is checked with backoff, until the server's answer is final. */
export const PAYMENT_OUTBOX: OutboxKind<PendingPayment> = {
  name: 'payment',
  owner: 'account',
  maxBackoffMs: 30 * SECOND_MS,
  async send([payment]) {
    const outcome = usePaymentProgress.getState().isSheetOpen ? 'pending' : await fetchOutcome(payment);
    if (outcome === 'pending') throw new AppError('payment_in_progress');
    usePaymentProgress.setState({ lastResult: { bookingId: payment.bookingId, outcome } });
  },
};

function listPaymentItems(bookingId: string) {
  return listItems(PAYMENT_OUTBOX).filter(({ payload }) => payload.bookingId === bookingId);
}

export async function payOrder(bookingId: string, order: PaymentOrder): Promise<void> {
  if (listPaymentItems(bookingId).length > 0) throw new AppError('payment_in_progress');
  const payment = { orderId: order.orderId, bookingId, receipt: null };
  usePaymentProgress.setState({ isSheetOpen: true, lastResult: null });
  let receipt: PaymentReceipt | null;
  try {
    // Saved before the sheet opens, so that it survives an app kill.
    await enqueueItem(PAYMENT_OUTBOX, bookingId, payment);
    receipt = await getEnvironment().paymentSheet.open(
      order,
      Math.max(order.expiresAt - getNow(), MINUTE_MS),
    );
  } catch (error) {
    removeItems(listPaymentItems(bookingId));
    throw error;
  } finally {
    usePaymentProgress.setState({ isSheetOpen: false });
  }
  await enqueueItem(PAYMENT_OUTBOX, bookingId, { ...payment, receipt });
}

export function useIsCheckingPayment(bookingId: string | undefined): boolean {
  const isPending = usePendingPayloads(PAYMENT_OUTBOX).some((payment) => payment.bookingId === bookingId);
  return usePaymentProgress((state) => isPending && !state.isSheetOpen);
}
