import { Card, Section } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { useAuthenticatedUserId } from '@/core/account';
import { REPORT_OUTBOX } from '@/core/notice';
import { useLiveQuery } from '@/core/server';
import { formatDateTime } from '@/domain/common/time';
import { createSightingTitle, REPORT_STATUS_LABELS, selectOwnReports } from '@/domain/notice';
import { usePendingPayloads } from '@/lib/outbox/outboxStore';

export function OwnReports() {
  const userId = useAuthenticatedUserId();
  const { data: reports = [] } = useLiveQuery(userId ? selectOwnReports(userId) : null);
  const unsentReports = usePendingPayloads(REPORT_OUTBOX).filter(
    ({ reportId }) => !reports.some(({ id }) => id === reportId),
  );
  const rows = [
    ...unsentReports.map(({ reportId, sighting }) => ({
      id: reportId,
      sighting,
      statusText: 'Not sent yet. It goes when there is signal.',
    })),
    ...reports.map(({ id, sighting, status }) => ({
      id,
      sighting,
      statusText: REPORT_STATUS_LABELS[status],
    })),
  ];
  if (rows.length === 0) return null;
  return (
    <Section title="Your reports">
      <Card>
        {rows.map(({ id, sighting, statusText }) => (
          <ListRow
            key={id}
            icon="paw"
            title={createSightingTitle(sighting)}
            description={`${formatDateTime(sighting.seenAt)} · ${statusText}`}
          />
        ))}
      </Card>
    </Section>
  );
}
