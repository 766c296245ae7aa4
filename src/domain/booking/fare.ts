import { formatRupees, sumAmounts } from '@/domain/common/money';
import type { Trek } from '@/domain/trail';

export type FareTable = Pick<Trek, 'farePerAdult' | 'farePerChild' | 'childMaxAge'>;

export interface FareLine {
  kind: 'adult' | 'child';
  count: number;
  unitAmount: number;
  amount: number;
}

export interface Fare {
  passengerFares: Record<string, PassengerFare>;
  fareLines: FareLine[];
  amount: number;
}

export function describeFareLine({ kind, count, unitAmount }: FareLine): string {
  return `${kind === 'adult' ? 'Adult' : 'Child'} fare, ${count} × ${formatRupees(unitAmount)}`;
}

/** What was paid for one passenger. */
export interface PassengerFare {
  kind: FareLine['kind'];
  amount: number;
}

export function getPassengerFare(fares: FareTable, { age }: { age: number }): PassengerFare {
  return age <= fares.childMaxAge
    ? { kind: 'child', amount: fares.farePerChild }
    : { kind: 'adult', amount: fares.farePerAdult };
}

export function totalFares(passengerFares: Fare['passengerFares']): Fare {
  const linesByKey = new Map<string, FareLine>();
  for (const { kind, amount } of Object.values(passengerFares)) {
    const count = (linesByKey.get(kind + amount)?.count ?? 0) + 1;
    linesByKey.set(kind + amount, { kind, count, unitAmount: amount, amount: count * amount });
  }
  const fareLines = [...linesByKey]
    .sort(([first], [second]) => (first < second ? -1 : 1))
    .map(([, line]) => line);
  return { passengerFares, fareLines, amount: sumAmounts(fareLines) };
}

export function calculateFare(fares: FareTable, passengers: readonly { id: string; age: number }[]): Fare {
  return totalFares(
    Object.fromEntries(passengers.map((passenger) => [passenger.id, getPassengerFare(fares, passenger)])),
  );
}
