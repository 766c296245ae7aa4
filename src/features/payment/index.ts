export { FareSummary } from './FareSummary';
export { CheckingPayment, CheckingPaymentBanner, PaymentResultBanner } from './PaymentStatus';
export { RefundList } from './RefundList';
export { RefundsScreen } from './RefundsScreen';
