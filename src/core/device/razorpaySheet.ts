import type { PaymentSheet } from '../ports/PaymentSheet';
import { toCheckoutOptions, toReceipt } from './checkoutOptions';

export const razorpaySheet: PaymentSheet = {
  async open(order, timeoutMs) {
    // The package accesses its native modules on import, so it is loaded only when needed.
    const { default: checkout } = await import('react-native-razorpay');
    // Its rejection codes do not distinguish a cancellation from a slow UPI approval.
    return checkout.open(toCheckoutOptions(order, timeoutMs)).then(toReceipt, () => null);
  },
};
