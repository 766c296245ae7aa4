import { createParser } from '@/lib/parser';
import type { Passenger } from './passengerSchema';

export const MIN_AGE = 10;
export const MAX_AGE = 65;
const ADULT_AGE = 18;
export const MAX_PARTY_SIZE = 10;

export const GENDER_LABELS = { female: 'Female', male: 'Male', other: 'Other' } as const;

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

/** Only a citizen can have a voter ID. A foreign resident can have an Aadhaar or a licence. */
export function isIdTypeAllowed({ nationality, idType }: Pick<Passenger, 'nationality' | 'idType'>): boolean {
  return idType !== 'voter' || nationality === INDIA;
}

/** Returns a value that changes whenever the passenger's identifying details change. */
export function getIdentityKey({ name, age, gender, nationality, idType, idNumber }: Passenger): string {
  return JSON.stringify([name.toLowerCase(), age, gender, nationality, idType, idNumber]);
}

/** Only four digits of an Aadhaar number are known, so it identifies a person together with the name. */
export function isSamePerson(first: Passenger, second: Passenger): boolean {
  if (first.idType !== second.idType || first.idNumber !== second.idNumber) return false;
  return first.idType !== 'aadhaar' || first.name.toLowerCase() === second.name.toLowerCase();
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
  code:
    | 'count_mismatch'
    | 'adult_missing'
    | 'duplicate_passenger'
    | 'id_type_not_allowed'
    | 'id_document_missing';
  passenger?: Passenger;
}

export function findPartyProblems(passengers: readonly Passenger[], heldCount: number): PartyProblem[] {
  const problems: PartyProblem[] = [];
  if (passengers.length !== heldCount) problems.push({ code: 'count_mismatch' });
  if (passengers.length > 0 && passengers.every(isMinor)) problems.push({ code: 'adult_missing' });
  passengers.forEach((passenger, index) => {
    const isDuplicate = passengers
      .slice(0, index)
      .some((other) => other.id === passenger.id || isSamePerson(other, passenger));
    if (isDuplicate) problems.push({ code: 'duplicate_passenger', passenger });
    if (!isIdTypeAllowed(passenger)) problems.push({ code: 'id_type_not_allowed', passenger });
    if (requiresIdDocument(passenger) && !passenger.idDocumentId) {
      problems.push({ code: 'id_document_missing', passenger });
    }
  });
  return problems;
}

export const INDIA = 'IN';

export const parsePassenger = createParser<Passenger>({
  id: 'string',
  name: 'string',
  age: 'number',
  idType: 'string',
  idNumber: 'string',
});
