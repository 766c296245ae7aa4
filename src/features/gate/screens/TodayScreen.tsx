import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { GateSyncStatus } from '../components/GateSyncStatus';
import { GroupList } from '../components/GroupList';
import { useToday } from '../useToday';

export function TodayScreen() {
  const { entries, summary } = useToday();
  return (
    <Screen title="Today" hasOwnScroll>
      <GroupList
        entries={entries}
        mode="entry"
        header={
          <>
            <GateSyncStatus />
            <AppText variant="heading">{summary}</AppText>
          </>
        }
        emptyState={
          <EmptyState
            icon="clipboard-list-outline"
            title="No groups for today"
            message="Bookings appear here whenever this phone has signal."
          />
        }
      />
    </Screen>
  );
}
