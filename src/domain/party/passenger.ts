import { z } from 'zod';
import { createLineSchema, createNumberSchema, idSchema } from '@/domain/common/fields';
import { normalizeCode } from '@/domain/common/text';
import { INDIA, isCountryCode } from './countries';
import { findIdNumberError, ID_TYPES, isMaskedAadhaar, maskIdNumber } from './idNumber';

export const MIN_AGE = 10;
export const MAX_AGE = 65;
export const ADULT_AGE = 18;
export const MAX_PARTY_SIZE = 10;

export const GENDER_LABELS = { female: 'Female', male: 'Male', other: 'Other' } as const;

const passengerFieldsSchema = z.object({
  id: idSchema,
  name: createLineSchema(80, 'Enter the name as it is on the ID').regex(/\p{L}/u, 'A name needs letters'),
  age: createNumberSchema(
    z
      .int('Enter the age in years')
      .min(MIN_AGE, `Trekkers must be at least ${MIN_AGE} years old`)
      .max(MAX_AGE, `Trekkers must be ${MAX_AGE} or younger`),
  ),
  gender: z.enum(['female', 'male', 'other'], 'Choose a gender'),
  nationality: z.string().refine(isCountryCode, 'Choose a nationality'),
  idType: z.enum(ID_TYPES, 'Choose an ID type'),
  idNumber: z.string().overwrite(normalizeCode),
  idDocumentId: idSchema.nullable(),
});

const idFieldsSchema = passengerFieldsSchema.pick({ idType: true, idNumber: true });

function createPassengerSchema(isMaskedNumberAllowed: (idNumber: string) => boolean) {
  const findError = ({ idType, idNumber }: z.infer<typeof idFieldsSchema>) => {
    const isMaskRejected =
      isMaskedAadhaar(idNumber) && !(idType === 'aadhaar' && isMaskedNumberAllowed(idNumber));
    return findIdNumberError(idType, isMaskRejected ? '' : idNumber);
  };
  return passengerFieldsSchema
    .refine((passenger) => findError(passenger) === null, {
      path: ['idNumber'],
      error: (issue) => findError(idFieldsSchema.parse(issue.input)),
      // Runs even when other fields are invalid, so that a form shows all its errors at once.
      when: (payload) => idFieldsSchema.safeParse(payload.value).success,
    })
    .transform((passenger) => ({
      ...passenger,
      idNumber: maskIdNumber(passenger.idType, passenger.idNumber),
    }));
}

export const passengerSchema = createPassengerSchema(() => true);
export type Passenger = z.infer<typeof passengerSchema>;
export type PassengerInput = z.input<typeof passengerSchema>;

/** Requires all twelve Aadhaar digits unless the field still equals `storedIdNumber`. */
export function createPassengerFormSchema(storedIdNumber: string | undefined) {
  return createPassengerSchema((idNumber) => idNumber === storedIdNumber);
}

export function isMinor(passenger: Pick<Passenger, 'age'>): boolean {
  return passenger.age < ADULT_AGE;
}

export function listAdults(passengers: readonly Passenger[]): Passenger[] {
  return passengers.filter((passenger) => !isMinor(passenger));
}

export function requiresIdDocument({
  nationality,
  idType,
}: Pick<Passenger, 'nationality' | 'idType'>): boolean {
  return nationality !== INDIA || (idType !== 'aadhaar' && idType !== 'passport');
}

/** Returns a value that changes whenever the passenger's identifying details change. */
export function getIdentityKey({ name, age, gender, nationality, idType, idNumber }: Passenger): string {
  return JSON.stringify([name.toLowerCase(), age, gender, nationality, idType, idNumber]);
}

export function getPartyKey(passengers: readonly Passenger[]): string {
  return passengers.map(getIdentityKey).sort().join();
}

/** Two different Aadhaar numbers can have the same last four digits, so a match is only a hint. */
export function listPassengersWithSharedId(passengers: readonly Passenger[]): Passenger[] {
  return passengers.filter(({ id, idType, idNumber }) =>
    passengers.some((other) => other.id !== id && other.idType === idType && other.idNumber === idNumber),
  );
}

export interface PartyProblem {
  code: 'count_mismatch' | 'adult_missing' | 'duplicate_passenger' | 'id_document_missing';
  passenger?: Passenger;
}

export function findPartyProblems(passengers: readonly Passenger[], heldCount: number): PartyProblem[] {
  const problems: PartyProblem[] = [];
  if (passengers.length !== heldCount) problems.push({ code: 'count_mismatch' });
  if (passengers.length > 0 && passengers.every(isMinor)) problems.push({ code: 'adult_missing' });
  passengers.forEach((passenger, index) => {
    const isDuplicate = passengers
      .slice(0, index)
      .some((other) => other.id === passenger.id || getIdentityKey(other) === getIdentityKey(passenger));
    if (isDuplicate) problems.push({ code: 'duplicate_passenger', passenger });
    if (requiresIdDocument(passenger) && !passenger.idDocumentId) {
      problems.push({ code: 'id_document_missing', passenger });
    }
  });
  return problems;
}
