export type { Order, Settlement } from './documents';
export { reportFailedRefundTask } from './failureReport';
export { findOpenOrder, findOrInsertChangeOrder, insertOrder, toPaymentOrder } from './orderStore';
export { markRefundPaid, processRefundTask, retryRefund } from './refundProcessing';
export { refundBooking, refundUnappliedPayment, withRefund } from './refunds';
export { synchronizeRefunds } from './refundSynchronization';
