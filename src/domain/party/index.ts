export { getCountryName, searchCountries } from './countries';
export { getIdFileUrl, isIdFileApplicable, MAX_ID_FILE_BYTES } from './idDocument';
export { formatIdSummary, hasAadhaarChecksumError, ID_TYPE_LABELS, type IdType } from './idNumber';
export { PARTY_OPERATIONS } from './operations';
export {
  findPartyProblems,
  GENDER_LABELS,
  getIdentityKey,
  getPartyKey,
  INDIA,
  isIdTypeAllowed,
  isMinor,
  isSamePerson,
  listAdults,
  listPassengersWithSharedId,
  MAX_AGE,
  MAX_PARTY_SIZE,
  MIN_AGE,
  parsePassenger,
  type PartyProblem,
  requiresIdDocument,
} from './passenger';
export {
  createPassengerFormSchema,
  type Passenger,
  type PassengerInput,
  passengerSchema,
} from './passengerSchema';
export { selectSavedPassengers, selectSavedVehicles } from './queries';
export {
  resolveSavedItem,
  SAVED_PASSENGER_RULES,
  SAVED_VEHICLE_RULES,
  type SavedCollection,
  type SavedItemRules,
  type SavedPassenger,
  type SavedVehicle,
} from './savedItems';
export { formatRegistration, formatVehicle, parseVehicle, VEHICLE_TYPE_LABELS } from './vehicle';
export { parseOptionalVehicle, type Vehicle, vehicleSchema } from './vehicleSchema';
