import { COLORS } from '@/constants/colors';
import { isEmail } from '../models/contact';
import type { PaymentOrder, PaymentReceipt } from '../models/payment';
import { SECOND_MS } from '../models/time';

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
