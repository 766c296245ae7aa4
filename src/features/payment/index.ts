export { FareSummary } from './FareSummary';
export { CheckingPayment, CheckingPaymentBanner, PaymentResultBanner } from './PaymentStatus';
export { RefundHeading, RefundList } from './RefundList';
export { RefundsScreen } from './RefundsScreen';
