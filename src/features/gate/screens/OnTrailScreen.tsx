import { type PropsWithChildren, useMemo } from 'react';
import { AppText } from '@/components/AppText';
import { DataView } from '@/components/DataView';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useRosterEntries } from '@/core/gate';
import { useLiveQuery } from '@/core/server';
import { sumBy } from '@/domain/common/objects';
import { formatCount, formatPeople } from '@/domain/common/text';
import {
  countPassengersOnTrail,
  type GateMode,
  listOnTrail,
  type RosterEntry,
  selectRosterOnTrail,
} from '@/domain/gate';
import { NotificationPrompt } from '@/features/alert';
import { OfflineBanner, StaffTabScreen } from '@/features/shell';
import { GateDeviceList, GateSyncStatus } from '../components/GateSyncStatus';
import { GroupList } from '../components/GroupList';

function OnTrailList({
  entries,
  mode,
  children,
}: PropsWithChildren<{ entries: readonly RosterEntry[]; mode?: GateMode }>) {
  const groups = useMemo(() => listOnTrail(entries), [entries]);
  return (
    <GroupList
      entries={groups}
      mode={mode}
      header={
        <>
          {children}
          {groups.length > 0 && (
            <AppText variant="heading">
              {formatPeople(sumBy(groups, countPassengersOnTrail))} in {formatCount(groups.length, 'group')}
            </AppText>
          )}
        </>
      }
      emptyState={
        <EmptyState
          icon="hiking"
          title="Nobody is marked as out"
          message="A group is listed from its entry until everyone in it is back."
        />
      }
    />
  );
}

export function OnTrailScreen() {
  return (
    <StaffTabScreen title="On trail" hasOwnScroll>
      <OnTrailList entries={useRosterEntries()} mode="exit">
        <GateSyncStatus />
        <NotificationPrompt message="Get an alert on this phone when a group is overdue." />
      </OnTrailList>
    </StaffTabScreen>
  );
}

export function OfficeOnTrailScreen() {
  const source = useLiveQuery(selectRosterOnTrail());
  return (
    <Screen title="On trail" hasOwnScroll>
      <DataView source={source}>
        {(entries) => (
          <OnTrailList entries={entries}>
            <OfflineBanner message="This list may be out of date." />
            <GateDeviceList />
          </OnTrailList>
        )}
      </DataView>
    </Screen>
  );
}
