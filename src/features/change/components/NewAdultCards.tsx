import { useState } from 'react';
import { Card } from '@/components/Layout';
import { type Booking, listMinorsLosingAdult } from '@/domain/booking';
import {
  type DeclarationProblem,
  type DraftStatement,
  EMPTY_STATEMENT,
  findResponsibleAdultProblem,
  type ResponsibleAdult,
  toResponsibleAdult,
} from '@/domain/declaration';
import { isMinor, listAdults, type Passenger } from '@/domain/party';
import { ResponsibleAdultFields } from '@/features/declaration';

/** The form state for the minors whose responsible adult is not a cleared one among `passengers`. */
export function useNewAdults(booking: Booking, passengers: readonly Passenger[]) {
  const [statementsById, setStatementsById] = useState<Record<string, DraftStatement>>({});
  const clearedPassengers = passengers.filter(({ id }) => !booking.notClearedPassengerIds.includes(id));
  const candidates = listAdults(clearedPassengers).length > 0 ? clearedPassengers : passengers;
  const minors =
    listAdults(passengers).length > 0
      ? listMinorsLosingAdult(booking, [...listAdults(candidates), ...passengers.filter(isMinor)])
      : [];
  const getStatement = (minor: Passenger) => statementsById[minor.id] ?? EMPTY_STATEMENT;

  const responsibleAdults: Record<string, ResponsibleAdult> = {};
  const problems: DeclarationProblem[] = [];
  for (const minor of minors) {
    const adult = toResponsibleAdult(getStatement(minor), candidates);
    const code = findResponsibleAdultProblem(
      adult,
      candidates.map(({ id }) => id),
    );
    if (code) problems.push({ code, passenger: minor });
    if (adult) responsibleAdults[minor.id] = adult;
  }

  const updateMinor = (minor: Passenger, changes: Partial<DraftStatement>) =>
    setStatementsById({ ...statementsById, [minor.id]: { ...getStatement(minor), ...changes } });
  return { minors, candidates, getStatement, updateMinor, responsibleAdults, problem: problems[0] };
}

export function NewAdultCards({ newAdults }: { newAdults: ReturnType<typeof useNewAdults> }) {
  return newAdults.minors.map((minor) => (
    <Card key={minor.id}>
      <ResponsibleAdultFields
        minor={minor}
        passengers={newAdults.candidates}
        statement={newAdults.getStatement(minor)}
        onChange={(changes) => newAdults.updateMinor(minor, changes)}
      />
    </Card>
  ));
}
