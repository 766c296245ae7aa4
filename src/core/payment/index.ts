export {
  abandonPayment,
  PAYMENT_OUTBOX,
  payOrder,
  type PendingPayment,
  recoverPayments,
  usePaymentProgress,
  usePendingPayment,
} from './paymentStore';
export { razorpaySheet } from './razorpaySheet';
