export { describePartyProblem, describePassenger } from './describePassenger';
export { BLANK_EMERGENCY_CONTACT, EmergencyContactFields } from './EmergencyContactFields';
export { IdFileSheet } from './IdFileSheet';
export { IdUploadRow } from './IdUploadRow';
export { PassengerForm } from './PassengerForm';
export { PassengerRow } from './PassengerRow';
export { VehicleFields } from './VehicleFields';
