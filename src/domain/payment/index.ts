export { PAYMENT_OPERATIONS } from './operations';
export {
  describeRefund,
  type PaymentOrder,
  type PaymentOutcome,
  type PaymentReceipt,
  paymentReceiptSchema,
  type Refund,
  REFUND_REASON_LABELS,
  type RefundReason,
  type RefundSummary,
} from './payment';
export type { PaymentSheet } from './PaymentSheet';
export { selectBookingRefunds, selectPaymentRefunds, selectRefundsByStatus } from './queries';
