import type { Booking } from '@/domain/booking';
import { AppError } from '@/domain/common/errors';
import {
  type Declaration,
  type DeclarationForm,
  findResponsibleAdultProblem,
  listCurrentDeclarations,
  listLatestRevisions,
  listNotClearedIds,
  listRevisions,
  type PassengerStatement,
  type ResponsibleAdult,
} from '@/domain/declaration';
import { isMinor, listAdults, type Passenger } from '@/domain/party';
import type { UnitOfWork } from '../database/UnitOfWork';

export function getDeclarations(unit: UnitOfWork, booking: Booking): Promise<Declaration[]> {
  return Promise.all(booking.declarationIds.map((id) => unit.get('declarations', id)));
}

export type NewDeclaration = Omit<Declaration, 'id' | 'acceptedAt'>;

export function insertDeclaration(unit: UnitOfWork, fields: NewDeclaration): Declaration {
  const declaration = { ...fields, id: unit.createId(), acceptedAt: unit.now };
  unit.set('declarations', declaration.id, declaration);
  return declaration;
}

/** Returns each version of the form that `declarations` use. A replacement answers the current one. */
export function getForms(unit: UnitOfWork, declarations: readonly Declaration[]): Promise<DeclarationForm[]> {
  const versions = new Set(declarations.map(({ formVersion }) => formVersion));
  return Promise.all([...versions].map((version) => unit.get('declarationForms', String(version))));
}

function withName<Person extends { passengerId: string }>(person: Person, passengers: readonly Passenger[]) {
  return { ...person, name: passengers.find(({ id }) => id === person.passengerId)?.name ?? '' };
}

/** `booking.passengers` must include the passenger of `statement`. */
export function createFirstRevision(
  booking: Booking,
  form: DeclarationForm,
  statement: Omit<PassengerStatement, 'identityKey'>,
  signer: Declaration['signer'],
): NewDeclaration {
  const { passengerId, answers, rescuerNote, responsibleAdult } = statement;
  const needsAdult = booking.passengers.some(
    (passenger) => passenger.id === passengerId && isMinor(passenger),
  );
  return {
    bookingId: booking.id,
    userId: booking.userId,
    passengerId,
    passengerName: withName(statement, booking.passengers).name,
    revision: 1,
    answers,
    rescuerNote,
    formVersion: form.version,
    formHash: form.hash,
    signer,
    responsibleAdult: needsAdult && responsibleAdult ? withName(responsibleAdult, booking.passengers) : null,
    waiverAccepted: true,
    erasedAt: null,
  };
}

/** The booking's fields that follow from its declarations. */
export function getDeclarationFields(
  passengers: readonly Passenger[],
  declarations: readonly Declaration[],
  forms: readonly DeclarationForm[],
) {
  const latestRevisions = listLatestRevisions(listCurrentDeclarations(declarations, passengers));
  return {
    declarationIds: declarations.map(({ id }) => id),
    signerId: declarations[0]?.signer.passengerId ?? null,
    responsibleAdultIds: Object.fromEntries(
      latestRevisions.flatMap(({ passengerId, responsibleAdult }) =>
        responsibleAdult ? [[passengerId, responsibleAdult.passengerId]] : [],
      ),
    ),
    notClearedPassengerIds: listNotClearedIds(forms, latestRevisions),
    selfDeclaredIds: latestRevisions
      .filter(({ isSelfDeclared }) => isSelfDeclared)
      .map(({ passengerId }) => passengerId),
  } satisfies Partial<Booking>;
}

/**
 * Returns a revision for each minor in `responsibleAdults`. Throws if a minor of `passengers` who has a
 * declaration would be left without a responsible adult among them.
 */
export function createAdultRevisions(
  passengers: readonly Passenger[],
  declarations: readonly Declaration[],
  responsibleAdults: Record<string, ResponsibleAdult>,
): NewDeclaration[] {
  const adultIds = listAdults(passengers).map(({ id }) => id);
  return passengers.filter(isMinor).flatMap(({ id }) => {
    const [latest] = listRevisions(declarations, id);
    const adult = responsibleAdults[id];
    if (!latest || (!adult && adultIds.includes(latest.responsibleAdult?.passengerId ?? ''))) return [];
    const problem = findResponsibleAdultProblem(adult, adultIds);
    if (problem || !adult) throw new AppError('declarations_invalid', { reason: problem ?? undefined });
    return { ...latest, revision: latest.revision + 1, responsibleAdult: withName(adult, passengers) };
  });
}

/** Stores `revisions`, and returns the booking's fields for `passengers` after them. */
export async function addRevisions(
  unit: UnitOfWork,
  passengers: readonly Passenger[],
  declarations: readonly Declaration[],
  revisions: readonly NewDeclaration[],
) {
  const allDeclarations = [
    ...declarations,
    ...revisions.map((revision) => insertDeclaration(unit, revision)),
  ];
  return getDeclarationFields(passengers, allDeclarations, await getForms(unit, allDeclarations));
}
