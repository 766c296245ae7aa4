export { describeEmergencyContact, describePartyProblem, describePassenger } from './describePassenger';
export { BLANK_EMERGENCY_CONTACT, EmergencyContactFields } from './EmergencyContactFields';
export { IdFileSheet } from './IdFileSheet';
export { IdUploadRow } from './IdUploadRow';
export { MobileNumberField } from './MobileNumberField';
export { PassengerForm } from './PassengerForm';
export { PassengerRow } from './PassengerRow';
export { SavedPassengerPicker, useSavedCandidates } from './SavedPassengerPicker';
export { VehicleFields } from './VehicleFields';
