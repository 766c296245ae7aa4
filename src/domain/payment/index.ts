export { PAYMENT_OPERATIONS } from './operations';
export {
  type PaymentOrder,
  type PaymentOutcome,
  type PaymentReceipt,
  paymentReceiptSchema,
  type Refund,
  REFUND_REASON_LABELS,
  type RefundReason,
} from './payment';
export type { PaymentSheet } from './PaymentSheet';
export { selectBookingRefunds, selectRefundsByStatus } from './queries';
