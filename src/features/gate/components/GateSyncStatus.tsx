import { Banner } from '@/components/Banner';
import { Row } from '@/components/Layout';
import { StatusChip } from '@/components/StatusChip';
import { useQueuedMarks, useRosterStore } from '@/core/gate';
import { useLiveQuery } from '@/core/server';
import { formatContact } from '@/domain/common/contact';
import { formatCount } from '@/domain/common/text';
import { formatAge, MINUTE_MS } from '@/domain/common/time';
import { selectGateDevices } from '@/domain/gate';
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
    <Row canWrap style={{ flexShrink: 1 }}>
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

/** Tells the administrator how current the gate's marks are. */
export function GateDeviceList() {
  const now = useNow();
  const { data: devices } = useLiveQuery(selectGateDevices());
  if (!devices) return null;
  const isFresh =
    devices.length > 0 &&
    devices.every(({ syncedAt, unsentCount }) => now - syncedAt < STALE_AFTER_MS && unsentCount === 0);
  const lines = devices.map(
    ({ contact, syncedAt, unsentCount }) =>
      `${formatContact(contact)}: synced ${formatAge(syncedAt, now)}${unsentCount > 0 ? `, with ${formatCount(unsentCount, 'mark')} to send` : ''}`,
  );
  return (
    <Banner
      tone={isFresh ? 'success' : 'warning'}
      icon="cellphone-wireless"
      title={isFresh ? 'The gate phones are in touch' : 'More people may be out than are listed'}
      message={lines.join('\n') || 'No gate phone has synced.'}
    />
  );
}
