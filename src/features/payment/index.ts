export { FareSummary } from './FareSummary';
export { CheckingPayment, PaymentResultBanner } from './PaymentStatus';
export { RefundList } from './RefundList';
export { RefundsScreen } from './RefundsScreen';
