import { Row } from '@/components/Layout';
import { StatusChip } from '@/components/StatusChip';
import { useQueuedMarks, useRosterStore } from '@/core/gate';
import { formatCount } from '@/domain/common/text';
import { formatAge, MINUTE_MS } from '@/domain/common/time';
import { useIsOffline } from '@/lib/hooks/useIsOffline';
import { useNow } from '@/lib/hooks/useNow';

const STALE_AFTER_MS = 10 * MINUTE_MS;

export function GateSyncStatus() {
  const now = useNow();
  const isOffline = useIsOffline();
  const syncedAt = useRosterStore((state) => state.syncedAt);
  const queuedCount = useQueuedMarks().length;
  const isFresh = syncedAt !== null && now - syncedAt < STALE_AFTER_MS;
  return (
    <Row canWrap>
      {isOffline && <StatusChip label="Offline" tone="neutral" icon="wifi-off" />}
      <StatusChip
        label={syncedAt === null ? 'No roster yet' : `Roster updated ${formatAge(syncedAt, now)}`}
        tone={isFresh ? 'success' : 'warning'}
        icon="clipboard-list-outline"
      />
      {queuedCount > 0 && (
        <StatusChip
          label={`${formatCount(queuedCount, 'mark')} to send`}
          tone="info"
          icon="cloud-upload-outline"
        />
      )}
    </Row>
  );
}
