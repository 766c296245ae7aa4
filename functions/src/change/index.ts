export { cancelBooking, refundForClosure } from './cancellation';
export { getRescheduleChanges, rescheduleBooking } from './reschedule';
