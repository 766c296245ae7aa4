import { useMemo } from 'react';
import { useRosterEntries } from '@/core/gate';
import type { BookingStatus } from '@/domain/booking';
import { sumBy } from '@/domain/common/objects';
import { toTrailDate } from '@/domain/common/time';
import { listExpectedPassengers, type RosterEntry } from '@/domain/gate';
import { useNow } from '@/lib/hooks/useNow';

const STATUS_ORDER: BookingStatus[] = ['confirmed', 'entered', 'exited', 'cancelled'];

/** Returns today's groups with those still expected first, and a line such as "37 of 86 arrived". */
export function useToday(): { entries: RosterEntry[]; summary: string } {
  const today = toTrailDate(useNow());
  const allEntries = useRosterEntries();
  return useMemo(() => {
    const entries = allEntries
      .filter(({ date }) => date === today)
      .sort(
        (first, second) =>
          STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status) ||
          (first.startsAt ?? 0) - (second.startsAt ?? 0),
      );
    const arrivedCount = sumBy(entries, ({ admittedIds }) => admittedIds.length);
    const expectedCount = sumBy(entries, (entry) =>
      entry.status === 'cancelled' ? 0 : listExpectedPassengers(entry).length,
    );
    return { entries, summary: `${arrivedCount} of ${arrivedCount + expectedCount} arrived` };
  }, [allEntries, today]);
}
