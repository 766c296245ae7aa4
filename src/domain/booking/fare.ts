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
  fareLines: FareLine[];
  amount: number;
}

export function describeFareLine({ kind, count, unitAmount }: FareLine): string {
  return `${kind === 'adult' ? 'Adult' : 'Child'} fare, ${count} × ${formatRupees(unitAmount)}`;
}

export function calculateFare(fares: FareTable, passengers: readonly { age: number }[]): Fare {
  const childCount = passengers.filter((passenger) => passenger.age <= fares.childMaxAge).length;
  const fareLines = [
    { kind: 'adult' as const, count: passengers.length - childCount, unitAmount: fares.farePerAdult },
    { kind: 'child' as const, count: childCount, unitAmount: fares.farePerChild },
  ]
    .filter((line) => line.count > 0)
    .map((line) => ({ ...line, amount: line.count * line.unitAmount }));
  return { fareLines, amount: sumAmounts(fareLines) };
}
