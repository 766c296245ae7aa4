import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ContactButton } from '@/components/ContactButton';
import { DataView } from '@/components/DataView';
import { Facts } from '@/components/Facts';
import { Card, Column, Row, Section } from '@/components/Layout';
import { COLORS, TONES } from '@/constants/colors';
import { useOperationQuery } from '@/core/server';
import { formatBookingId } from '@/domain/common/bookingId';
import { formatContact, isEmail } from '@/domain/common/contact';
import { PAGE_SIZE } from '@/domain/common/query';
import { formatDateTime } from '@/domain/common/time';
import { isUrgent, type Notice, type NoticeRecipient } from '@/domain/notice';

function RecipientRow({ recipient }: { recipient: NoticeRecipient }) {
  const { bookingId, name, contact, startsAt, isOnTrail, isUnreached } = recipient;
  return (
    <Row canWrap>
      <Column gap="none" isFlexible>
        <AppText variant="label" color={isUnreached ? COLORS.danger : COLORS.text}>
          {name} {isUnreached ? 'was not reached' : 'has not acknowledged'}
        </AppText>
        <AppText variant="caption" color={isOnTrail ? TONES.warning.text : undefined}>
          {isOnTrail ? 'On the trail' : formatDateTime(startsAt)} · {formatBookingId(bookingId)}
        </AppText>
      </Column>
      <ContactButton
        contact={contact}
        label={isEmail(contact) ? 'E-mail' : 'Call'}
        accessibleLabel={`${isEmail(contact) ? 'E-mail' : 'Call'} ${formatContact(contact)}`}
        variant="text"
      />
    </Row>
  );
}

function RecipientList({ recipients }: { recipients: NoticeRecipient[] }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Column gap="xs">
      {recipients.slice(0, visibleCount).map((recipient, index) => (
        <RecipientRow key={index} recipient={recipient} />
      ))}
      {recipients.length > visibleCount && (
        <Button
          label="Show more"
          variant="outlined"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Column>
  );
}

export function ReachSection({ notice, hasEnded }: { notice: Notice; hasEnded: boolean }) {
  const reach = useOperationQuery('getNoticeReach', { noticeId: notice.id });
  return (
    <Section
      title="Reach"
      action={
        <Button
          label="Refresh"
          icon="refresh"
          variant="text"
          isCompact
          isLoading={reach.isFetching}
          onPress={reach.refetch}
        />
      }
    >
      <DataView source={reach}>
        {({ bookingCount, sentCount, failedCount, pendingCount, outstanding }) => (
          <Card>
            {!hasEnded && (
              <Facts
                facts={[
                  { label: 'Bookings touched', value: bookingCount },
                  {
                    label: 'Not acknowledged',
                    value: outstanding.filter(({ hasAcknowledged }) => !hasAcknowledged).length,
                  },
                ]}
              />
            )}
            {isUrgent(notice) || sentCount + pendingCount + failedCount > 0 ? (
              <Facts
                facts={[
                  { label: 'Messages sent', value: sentCount },
                  { label: 'Sending', value: pendingCount },
                  { label: 'Failed', value: failedCount },
                ]}
              />
            ) : (
              <AppText variant="caption" isCentered>
                Only closures and critical notices go by e-mail or SMS.
              </AppText>
            )}
            <RecipientList recipients={outstanding} />
          </Card>
        )}
      </DataView>
    </Section>
  );
}
