import { COLORS } from '@/constants/colors';
import { isEmail } from '@/domain/common/contact';
import { SECOND_MS } from '@/domain/common/time';
import type { PaymentOrder, PaymentReceipt } from '@/domain/payment';

export interface CheckoutResult {
  razorpay_payment_id: string;
  razorpay_signature: string;
}

export function toCheckoutOptions(order: PaymentOrder, timeoutMs: number) {
  return {
    key: order.keyId,
    order_id: order.orderId,
    amount: order.amount,
    currency: 'INR',
    name: order.merchantName,
    description: order.description,
    prefill: isEmail(order.contact) ? { email: order.contact } : { contact: order.contact },
    theme: { color: COLORS.primary },
    timeout: Math.ceil(timeoutMs / SECOND_MS),
  };
}

export function toReceipt(result: CheckoutResult): PaymentReceipt {
  return { paymentId: result.razorpay_payment_id, signature: result.razorpay_signature };
}
