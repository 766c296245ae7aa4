import { MINUTE_MS } from '@/domain/common/time';
import type { PaymentSheet } from '@/domain/payment';
import { withTimeout } from '@/lib/timeout';
import { toCheckoutOptions, toReceipt } from './checkoutOptions';

export const razorpaySheet: PaymentSheet = {
  async open(order, timeoutMs) {
    // The package accesses its native modules on import, so it is loaded only when needed.
    const { default: checkout } = await import('react-native-razorpay');
    // Its rejection codes do not distinguish a cancellation from a slow UPI approval.
    const result = checkout.open(toCheckoutOptions(order, timeoutMs));
    // On Android it can also return without sending any event.
    return withTimeout(result, timeoutMs + MINUTE_MS).then(toReceipt, () => null);
  },
};
