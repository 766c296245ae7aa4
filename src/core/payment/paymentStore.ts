import { z } from 'zod';
import { create } from 'zustand';
import { storeBooking } from '@/core/booking/bookingStore';
import { getEnvironment } from '@/core/server/environment';
import { callOperation } from '@/core/server/operations';
import { AppError, hasErrorCode } from '@/domain/common/errors';
import { MINUTE_MS } from '@/domain/common/time';
import { type PaymentOrder, type PaymentOutcome, paymentReceiptSchema } from '@/domain/payment/payment';
import { getNow } from '@/lib/device/clockStore';
import { createPersistedStore } from '@/lib/storage/persistence';

const paymentStateSchema = z.object({
  /** The order whose outcome is unknown. Saved before the sheet opens, so it survives an app kill. */
  pending: z
    .object({ orderId: z.string(), bookingId: z.string(), receipt: paymentReceiptSchema.nullable() })
    .nullable(),
});

export const usePaymentStore = createPersistedStore<z.infer<typeof paymentStateSchema>>(
  'payment',
  { pending: null },
  (data) => paymentStateSchema.safeParse(data).data,
);

interface PaymentProgress {
  isSheetOpen: boolean;
  lastResult: { bookingId: string; outcome: PaymentOutcome } | null;
}

export const usePaymentProgress = create<PaymentProgress>(() => ({ isSheetOpen: false, lastResult: null }));

/** Asks the server for the pending order's outcome. The order stays pending until the answer is final. */
export async function checkPendingPayment(): Promise<void> {
  const { pending } = usePaymentStore.getState();
  if (!pending || usePaymentProgress.getState().isSheetOpen) return;
  const isStillPending = () => usePaymentStore.getState().pending === pending;
  try {
    const { outcome, booking } = await callOperation('verifyPayment', {
      orderId: pending.orderId,
      receipt: pending.receipt,
    });
    await storeBooking(booking);
    // A valid receipt proves a payment, even if the processor does not list it yet.
    const isFinal = outcome !== 'pending' && !(outcome === 'unpaid' && pending.receipt);
    if (!isFinal || !isStillPending()) return;
    usePaymentProgress.setState({ lastResult: { bookingId: booking.id, outcome } });
    await usePaymentStore.update({ pending: null });
  } catch (error) {
    if (!isStillPending()) return;
    if (hasErrorCode(error, 'signature_invalid'))
      await usePaymentStore.update({ pending: { ...pending, receipt: null } });
    if (hasErrorCode(error, 'not_found')) await usePaymentStore.update({ pending: null });
  }
}

export async function payOrder(bookingId: string, order: PaymentOrder): Promise<void> {
  if (usePaymentStore.getState().pending) throw new AppError('payment_in_progress');
  const pending = { orderId: order.orderId, bookingId, receipt: null };
  usePaymentProgress.setState({ isSheetOpen: true, lastResult: null });
  try {
    await usePaymentStore.update({ pending });
    const receipt = await getEnvironment().paymentSheet.open(
      order,
      Math.max(order.expiresAt - getNow(), MINUTE_MS),
    );
    await usePaymentStore.update({ pending: { ...pending, receipt } });
  } catch (error) {
    await usePaymentStore.update({ pending: null });
    throw error;
  } finally {
    usePaymentProgress.setState({ isSheetOpen: false });
  }
  await checkPendingPayment();
}
