import type { QuerySpec } from '@/domain/common/query';
import type { RosterEntry } from './roster';

export function selectRosterForDates(dates: readonly string[]): QuerySpec<'roster', keyof RosterEntry> {
  return { collection: 'roster', filters: [['ticketDates', 'array-contains-any', dates]] };
}

export function selectRosterOnTrail(): QuerySpec<'roster', keyof RosterEntry> {
  return { collection: 'roster', filters: [['status', '==', 'entered']] };
}

export function selectOverdueRoster(): QuerySpec<'roster', keyof RosterEntry> {
  return {
    collection: 'roster',
    filters: [
      ['status', '==', 'entered'],
      ['overdueAt', '>', 0],
    ],
  };
}
