export type { Order, Settlement } from './documents';
export { findOpenOrder, insertOrder, toPaymentOrder } from './orderStore';
export { markRefundPaid, processRefundTask, retryRefund, synchronizeRefund } from './refundProcessing';
export { refundBooking, refundUnappliedPayment } from './refunds';
