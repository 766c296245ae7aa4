export type { Order, Settlement } from './documents';
export { findOpenOrder, findOrInsertChangeOrder, insertOrder, toPaymentOrder } from './orderStore';
export { markRefundPaid, processRefundTask, retryRefund, synchronizeRefund } from './refundProcessing';
export { refundBooking, refundUnappliedPayment, withRefund } from './refunds';
