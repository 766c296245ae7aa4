import { AppText } from '@/components/AppText';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { StatusChip, type StatusStyle } from '@/components/StatusChip';
import { useOperation } from '@/core/server';
import {
  MESSAGE_STATUS_LABELS,
  type MessageRecord,
  type MessageStatus,
  UNREACHED_STATUSES,
} from '@/domain/alert';
import { formatContact } from '@/domain/common/contact';
import { formatDateTime } from '@/domain/common/time';
import { CHANNEL_LABELS } from '@/domain/system';

const STATUS_STYLES: Record<MessageStatus, Omit<StatusStyle, 'label'>> = {
  queued: { tone: 'info', icon: 'progress-clock' },
  submitted: { tone: 'info', icon: 'progress-clock' },
  unconfirmed: { tone: 'warning', icon: 'help-circle-outline' },
  sent: { tone: 'success', icon: 'check' },
  delivered: { tone: 'success', icon: 'check-all' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
};

export function MessageRow({ message }: { message: MessageRecord }) {
  const { id, channel, recipient, subject, status, failure, createdAt } = message;
  const retry = useOperation('retryMessages');
  return (
    <Column gap="xs" role="group" aria-label={`${CHANNEL_LABELS[channel]}: ${subject}`}>
      <AppText variant="label">{subject}</AppText>
      <AppText variant="caption" selectable>
        {CHANNEL_LABELS[channel]} to {recipient ? formatContact(recipient) : 'the control room'} ·{' '}
        {formatDateTime(createdAt)}
        {failure && `\nCause: ${failure}`}
      </AppText>
      <Row isSpread canWrap>
        <Column>
          <StatusChip {...STATUS_STYLES[status]} label={MESSAGE_STATUS_LABELS[status]} />
        </Column>
        {UNREACHED_STATUSES.includes(status) && (
          <Button
            label="Retry"
            accessibleLabel={`Retry ${subject}`}
            variant="outlined"
            isCompact
            isLoading={retry.isPending}
            onPress={() => retry.run({ messageIds: [id] })}
          />
        )}
      </Row>
      <ErrorBanner error={retry.error} />
    </Column>
  );
}
