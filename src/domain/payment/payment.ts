import { z } from 'zod';
import { idSchema } from '@/domain/common/fields';

/** The parameters of the processor's payment sheet. */
export interface PaymentOrder {
  orderId: string;
  keyId: string;
  amount: number;
  merchantName: string;
  description: string;
  contact: string;
  expiresAt: number;
}

export const paymentReceiptSchema = z.object({ paymentId: idSchema, signature: z.string().max(200) });
export type PaymentReceipt = z.infer<typeof paymentReceiptSchema>;

/** `pending`: the bank has not answered. `unpaid`: no attempt was made, or every attempt failed. */
export type PaymentOutcome = 'applied' | 'refunded' | 'pending' | 'unpaid';

export const REFUND_REASON_LABELS = {
  cancellation: 'Booking cancelled',
  removal: 'Passengers removed',
  closure: 'Trail closed',
  office: 'Refunded by the trail office',
  slot_unavailable: 'The places were no longer available when the payment arrived',
  order_outdated: 'The booking had changed or was already paid',
  amount_mismatch: 'The amount paid did not match the fare',
} as const;
export type RefundReason = keyof typeof REFUND_REASON_LABELS;

export interface Refund {
  id: string;
  bookingId: string;
  userId: string;
  paymentId: string;
  amount: number;
  reason: RefundReason;
  status: 'pending' | 'done' | 'failed';
  processorRefundId: string | null;
  /** Number of manual retries. Part of the idempotency key sent to the processor. */
  retryCount: number;
  /** The processor's words for the latest failure. */
  failureReason?: string;
  /** How the money was returned, if not through the processor. */
  manualMethod?: string;
  /** When the money left the operator. Null or absent while it has not. */
  paidOutAt?: number | null;
  payer?: string;
  createdAt: number;
}

/** The copy of a refund that its booking keeps, so that the ticket and the receipt have it offline. */
export type RefundSummary = Pick<
  Refund,
  'id' | 'amount' | 'reason' | 'status' | 'manualMethod' | 'createdAt'
>;

/** The one wording of a refund's state, for every screen and message. */
export function describeRefund({ status, manualMethod }: RefundSummary): { label: string; advice: string } {
  if (manualMethod) return { label: 'Paid another way', advice: `The trail office's note: ${manualMethod}` };
  return {
    pending: { label: 'In progress', advice: 'It goes back to the account you paid from.' },
    done: { label: 'Refunded', advice: 'Banks usually show it in 5 to 10 working days.' },
    failed: {
      label: 'Failed',
      advice: 'The trail office has been told, and will send it again or contact you.',
    },
  }[status];
}
