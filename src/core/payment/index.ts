export {
  PAYMENT_OUTBOX,
  payOrder,
  type PendingPayment,
  useIsCheckingPayment,
  usePaymentProgress,
} from './paymentStore';
export { razorpaySheet } from './razorpaySheet';
