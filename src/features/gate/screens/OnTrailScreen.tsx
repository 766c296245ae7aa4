import { useMemo } from 'react';
import { FlatList } from 'react-native';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { LIST_PROPS } from '@/components/Screen';
import { useQueuedMarks, useRosterStore } from '@/core/gate';
import { formatCount, formatPeople } from '@/domain/common/text';
import {
  applyQueuedMarks,
  countPassengersOnTrail,
  createUnlistedEntry,
  type GateMark,
  listOnTrail,
  type RosterEntry,
  toCheckedTicket,
} from '@/domain/gate';
import { NotificationPrompt } from '@/features/alert';
import { StaffTabScreen } from '@/features/shell';
import { useNow } from '@/lib/hooks/useNow';
import { ExitButton } from '../components/ExitButton';
import { GateSyncStatus } from '../components/GateSyncStatus';
import { OnTrailCard } from '../components/OnTrailCard';

function listGroupsOnTrail(
  storedEntries: ReadonlyMap<string, RosterEntry>,
  marks: readonly GateMark[],
): RosterEntry[] {
  const entriesById = new Map(storedEntries);
  for (const { ticket } of marks) {
    entriesById.set(
      ticket.bookingId,
      applyQueuedMarks(storedEntries.get(ticket.bookingId) ?? createUnlistedEntry(ticket), marks),
    );
  }
  return listOnTrail([...entriesById.values()]);
}

export function OnTrailScreen() {
  const now = useNow();
  const entriesById = useRosterStore((state) => state.entriesById);
  const marks = useQueuedMarks();
  const groups = useMemo(() => listGroupsOnTrail(entriesById, marks), [entriesById, marks]);
  const headCount = groups.reduce((total, entry) => total + countPassengersOnTrail(entry), 0);

  const header = (
    <Column>
      <GateSyncStatus />
      <NotificationPrompt message="Get an alert on this phone when a group is overdue." />
      {groups.length > 0 && (
        <AppText variant="strong">
          {formatPeople(headCount)} in {formatCount(groups.length, 'group')}
        </AppText>
      )}
    </Column>
  );
  return (
    <StaffTabScreen title="On trail" hasOwnScroll>
      <FlatList
        {...LIST_PROPS}
        data={groups}
        renderItem={({ item }) => (
          <OnTrailCard entry={item} now={now}>
            <ExitButton ticket={toCheckedTicket(item)} isCompact />
          </OnTrailCard>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="hiking"
            title="Nobody is on the trail"
            message="A group is listed from its entry until its exit is marked."
          />
        }
      />
    </StaffTabScreen>
  );
}
