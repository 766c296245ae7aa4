export { createOrder } from './createOrder';
export { reconcileOrders } from './reconciliation';
export { verifyPayment } from './verifyPayment';
export { handleWebhookRequest, processPaymentEventTask } from './webhook';
