import { findPartyProblems, isMinor, isSamePerson, listAdults, type Passenger } from '@/domain/party';
import { type Booking, getTripStatus } from './booking';
import {
  calculateRefund,
  type ChangeRestriction,
  findCancelRestriction,
  toPaidAmount,
} from './bookingChanges';
import { type FareTable, getPassengerFare, totalFares } from './fare';

type Identity = Pick<Passenger, 'name' | 'idNumber'>;

/** The booking's fields that follow from its passengers. */
export function getPartyFields(passengers: Passenger[]) {
  return {
    passengers,
    count: passengers.length,
    passengerIds: passengers.map(({ id }) => id),
    idDocumentIds: passengers.flatMap(({ idDocumentId }) => idDocumentId ?? []),
  };
}

export function withPassenger(
  { passengers }: Booking,
  replacedId: string,
  passenger: Passenger,
): Passenger[] {
  return passengers.map((existing) => (existing.id === replacedId ? passenger : existing));
}

export function withoutPassengers({ passengers }: Booking, passengerIds: readonly string[]): Passenger[] {
  return passengers.filter(({ id }) => !passengerIds.includes(id));
}

export function findPartyRestriction(passengers: readonly Passenger[]): ChangeRestriction | null {
  if (passengers.length === 0) return 'nobody_left';
  const codes = findPartyProblems(passengers, passengers.length).map(({ code }) => code);
  return codes.find((code) => code === 'adult_missing' || code === 'duplicate_passenger') ?? null;
}

/** Returns the minors among `passengers` who are on the booking and whose responsible adult is not among them. */
export function listMinorsLosingAdult(booking: Booking, passengers: readonly Passenger[]): Passenger[] {
  const adultIds = listAdults(passengers).map(({ id }) => id);
  return passengers.filter(
    (passenger) =>
      isMinor(passenger) &&
      booking.passengerIds.includes(passenger.id) &&
      !adultIds.includes(booking.responsibleAdultIds[passenger.id] ?? ''),
  );
}

function omitFares({ passengerFares }: Booking, passengerIds: readonly string[]) {
  return Object.fromEntries(Object.entries(passengerFares).filter(([id]) => !passengerIds.includes(id)));
}

export function quoteRemoval(booking: Booking, passengerIds: readonly string[], now: number) {
  const fare = totalFares(omitFares(booking, passengerIds));
  const removedFare = booking.amount - fare.amount;
  return {
    fare,
    paidAmount: toPaidAmount(booking.payments, removedFare),
    refundAmount: calculateRefund(booking, now, removedFare),
  };
}

export function countReplacementsLeft({ initialCount, replacementCount }: Booking): number {
  return Math.floor(initialCount / 2) - replacementCount;
}

/** The signer and half of the party must stay, so that a booking cannot be resold. */
export function findReplacementRestriction(
  booking: Booking,
  passengerId: string,
  now: number,
): ChangeRestriction | null {
  if (passengerId === booking.signerId) return 'is_signer';
  return (
    findCancelRestriction(booking, now) ?? (countReplacementsLeft(booking) > 0 ? null : 'replacement_limit')
  );
}

/** A higher fare is charged. A lower one is not refunded, so the paid fare is then kept. */
export function quoteReplacement(
  booking: Booking,
  replacedId: string,
  passenger: Passenger,
  fares: FareTable,
) {
  const currentFare = getPassengerFare(fares, passenger);
  const paidFare = booking.passengerFares[replacedId];
  const passengerFare = paidFare && paidFare.amount > currentFare.amount ? paidFare : currentFare;
  const fare = totalFares({ ...omitFares(booking, [replacedId]), [passenger.id]: passengerFare });
  return { fare, amountDue: fare.amount - booking.amount };
}

/** Names, ID numbers, the vehicle and the contacts can change until entry. */
export function canEditDetails(booking: Booking, now: number): boolean {
  return getTripStatus(booking, now) === 'confirmed';
}

export function getOriginalIdentity(booking: Booking, { id, name, idNumber }: Passenger): Identity {
  return booking.originalIdentities[id] ?? { name, idNumber };
}

/** Compares with the passenger as booked, so changing the name and the number in turn is refused too. */
export function findCorrectionRestriction(
  booking: Booking,
  passenger: Passenger,
  identity: Identity,
  now: number,
): ChangeRestriction | null {
  if (!canEditDetails(booking, now)) return 'not_confirmed';
  const original = getOriginalIdentity(booking, passenger);
  if (identity.name !== original.name && identity.idNumber !== original.idNumber) return 'is_replacement';
  const isDuplicate = withoutPassengers(booking, [passenger.id]).some((other) =>
    isSamePerson(other, { ...passenger, ...identity }),
  );
  return isDuplicate ? 'duplicate_passenger' : null;
}

/** Returns the booking's ID numbers cut to their last four characters. */
export function truncateIdNumbers({ passengers, originalIdentities }: Booking): Partial<Booking> {
  const truncate = <Person extends { idNumber: string }>(person: Person) => ({
    ...person,
    idNumber: person.idNumber.slice(-4),
  });
  return {
    passengers: passengers.map(truncate),
    originalIdentities: Object.fromEntries(
      Object.entries(originalIdentities).map(([id, identity]) => [id, truncate(identity)]),
    ),
  };
}
