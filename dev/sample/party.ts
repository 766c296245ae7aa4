import { calculateFare } from '@/domain/booking/fare';
import type { DeclarationSubmission } from '@/domain/declaration/declaration';
import { getIdentityKey, isMinor, listAdults } from '@/domain/party/passenger';
import type { Passenger } from '@/domain/party/passengerSchema';
import { INITIAL_FORM } from '../../functions/src/declaration/initialForm';
import { SAMPLE_TREK } from './trek';

const NAMES = [
  'Asha Nair',
  'Ravi Menon',
  'Fathima Beevi',
  "Joseph D'Souza",
  'K. P. Lakshmi',
  'Selvam',
  'Anjali Thomas',
  'Imran Khan',
  'Divya Raj',
  'Manu Varghese',
];

export const NEGATIVE_ANSWERS = Object.fromEntries(
  INITIAL_FORM.questions.map((question) => [question.id, false]),
);

export function createPassenger(index: number, overrides: Partial<Passenger> = {}): Passenger {
  return {
    id: `passenger-${index}`,
    name: NAMES[index % NAMES.length] ?? '',
    age: 30 + index,
    gender: index % 2 === 0 ? 'female' : 'male',
    nationality: 'IN',
    idType: 'aadhaar',
    idNumber: `XXXXXXXX${2346 + index}`,
    idDocumentId: null,
    ...overrides,
  };
}

export function createParty(count: number): Passenger[] {
  return Array.from({ length: count }, (_, index) => createPassenger(index));
}

export function createSubmission(passengers: readonly Passenger[]): DeclarationSubmission {
  const signerId = listAdults(passengers)[0]?.id ?? null;
  return {
    formVersion: 1,
    signerId,
    waiverAccepted: true,
    statements: passengers.map((passenger) => ({
      passengerId: passenger.id,
      identityKey: getIdentityKey(passenger),
      answers: { ...NEGATIVE_ANSWERS },
      rescuerNote: '',
      responsibleAdult:
        isMinor(passenger) && signerId
          ? { passengerId: signerId, relationship: 'parent', hasParentalConsent: false }
          : null,
    })),
  };
}

/** A valid `createOrder` input for the sample trek's fares and the initial declaration form. */
export function createOrderInput(bookingId: string, passengers: Passenger[]) {
  return {
    bookingId,
    passengers,
    vehicle: null,
    leadPhone: null,
    emergencyContact: { name: 'Meera Nair', phone: '+919000000001' },
    declarations: createSubmission(passengers),
    expectedAmount: calculateFare(SAMPLE_TREK, passengers).amount,
  };
}
