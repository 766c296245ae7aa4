import { PAGE_SIZE, type QuerySpec } from '@/domain/common/query';
import type { GateDevice, RosterEntry } from './roster';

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

export function selectGateDevices(): QuerySpec<'gateDevices', keyof GateDevice> {
  return { collection: 'gateDevices', orderBy: ['syncedAt', 'desc'], limit: PAGE_SIZE };
}
