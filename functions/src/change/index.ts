export { cancelBooking, cancelWithRefund, refundForClosure } from './cancellation';
export { correctPassenger, updateTripDetails } from './details';
export { removePassengers } from './removal';
export { applyPaidReplacement, replacePassenger } from './replacement';
export { getRescheduleChanges, rescheduleBooking } from './reschedule';
export { assertUnrestricted } from './restrictions';
