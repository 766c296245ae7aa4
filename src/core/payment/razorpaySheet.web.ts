import { AppError } from '@/domain/common/errors';
import type { PaymentSheet } from '@/domain/payment';
import { withTimeout } from '@/lib/timeout';
import { type CheckoutResult, toCheckoutOptions, toReceipt } from './checkoutOptions';

const CHECKOUT_SCRIPT_URL = 'https://checkout.razorpay.com/v1/checkout.js';

type CheckoutConstructor = new (options: object) => { open(): void };

declare global {
  interface Window {
    Razorpay?: CheckoutConstructor;
  }
}

async function loadCheckout(): Promise<CheckoutConstructor> {
  if (!window.Razorpay) {
    await new Promise((resolve) => {
      document.head.append(
        Object.assign(document.createElement('script'), {
          src: CHECKOUT_SCRIPT_URL,
          onload: resolve,
          onerror: resolve,
        }),
      );
    });
  }
  if (!window.Razorpay) throw new AppError('payment_unavailable');
  return window.Razorpay;
}

export const razorpaySheet: PaymentSheet = {
  async open(order, timeoutMs) {
    const Checkout = await withTimeout(loadCheckout());
    // After a failed attempt the checkout stays open for a retry, so only success or dismissal resolves.
    return new Promise((resolve) => {
      new Checkout({
        ...toCheckoutOptions(order, timeoutMs),
        handler: (result: CheckoutResult) => resolve(toReceipt(result)),
        modal: { ondismiss: () => resolve(null) },
      }).open();
    });
  },
};
