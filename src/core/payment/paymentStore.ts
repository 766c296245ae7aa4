import { create } from 'zustand';
import { listBookings } from '@/core/booking';
import { callOperation, getEnvironment, sendOperation } from '@/core/server';
import { AppError, hasErrorCode } from '@/domain/common/errors';
import { MINUTE_MS } from '@/domain/common/time';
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
  /** Absent in format 1. */
  amount?: number;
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
  maxBackoffMs: MINUTE_MS,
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
  const payment = { orderId: order.orderId, amount: order.amount, bookingId, receipt: null };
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

/** Checks the payments that the server knows to be pending and this device does not. */
export async function recoverPayments(): Promise<void> {
  for (const { id: bookingId, pendingPayment } of listBookings()) {
    if (pendingPayment && listPaymentItems(bookingId).length === 0) {
      await enqueueItem(PAYMENT_OUTBOX, bookingId, { ...pendingPayment, bookingId, receipt: null });
    }
  }
}

/** Stops waiting for the order's unanswered attempts. One that succeeds later is still applied or refunded. */
export async function abandonPayment({ orderId, bookingId }: PendingPayment): Promise<void> {
  const { outcome } = await callOperation('verifyPayment', { orderId, receipt: null, isAbandoned: true });
  if (outcome === 'pending') throw new AppError('payment_in_progress');
  removeItems(listPaymentItems(bookingId));
  usePaymentProgress.setState({ lastResult: { bookingId, outcome } });
}

/** Returns the booking's payment whose outcome is being checked, if there is one. */
export function usePendingPayment(bookingId: string | undefined): PendingPayment | undefined {
  const payment = usePendingPayloads(PAYMENT_OUTBOX).find((pending) => pending.bookingId === bookingId);
  return usePaymentProgress((state) => (state.isSheetOpen ? undefined : payment));
}
