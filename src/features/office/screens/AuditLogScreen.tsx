import { AppText } from '@/components/AppText';
import { DataView, LoadMoreButton } from '@/components/DataView';
import { Card } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { usePagedQuery } from '@/core/server';
import { AUDIT_ACTION_LABELS, selectAuditLog } from '@/domain/account';
import { formatDateTime } from '@/domain/common/time';

/** The log is never empty: its first entry is the creation of the first administrator. */
export function AuditLogScreen() {
  const entries = usePagedQuery(selectAuditLog());
  return (
    <Screen title="Activity log">
      <DataView source={entries}>
        {(data) =>
          data.map(({ id, action, subject, actorContact, createdAt }) => (
            <Card key={id} gap="none">
              <AppText variant="strong">{AUDIT_ACTION_LABELS[action]}</AppText>
              <AppText>{subject}</AppText>
              <AppText variant="caption">
                {actorContact} · {formatDateTime(createdAt)}
              </AppText>
            </Card>
          ))
        }
      </DataView>
      <LoadMoreButton pager={entries} />
    </Screen>
  );
}
