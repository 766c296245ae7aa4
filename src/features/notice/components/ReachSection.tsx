import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ContactButton } from '@/components/ContactButton';
import { DataView } from '@/components/DataView';
import { Facts } from '@/components/Facts';
import { Card, Column, DashedRule, Section } from '@/components/Layout';
import { useOperationQuery } from '@/core/server';
import { formatBookingId } from '@/domain/common/bookingId';
import { PAGE_SIZE } from '@/domain/common/query';
import { formatDateTime } from '@/domain/common/time';
import { isUrgent, type Notice, type NoticeReach } from '@/domain/notice';

function UnacknowledgedList({ bookings }: { bookings: NoticeReach['unacknowledged'] }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      {bookings.slice(0, visibleCount).map(({ id, leadName, leadContact, startsAt, status }) => (
        <Column key={id} gap="sm">
          <DashedRule />
          <AppText variant="strong">{leadName} has not acknowledged</AppText>
          <AppText variant="caption">
            {formatBookingId(id)} · {status === 'entered' ? 'On the trail' : formatDateTime(startsAt)}
          </AppText>
          <ContactButton contact={leadContact} />
        </Column>
      ))}
      {bookings.length > visibleCount && (
        <Button
          label="Show more"
          variant="outlined"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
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
        {({ bookingCount, sentCount, failedCount, pendingCount, unacknowledged }) => (
          <Card>
            {!hasEnded && (
              <Facts
                facts={[
                  { label: 'Bookings touched', value: bookingCount },
                  { label: 'Not acknowledged', value: unacknowledged.length },
                ]}
              />
            )}
            {isUrgent(notice) ? (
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
            <UnacknowledgedList bookings={unacknowledged} />
          </Card>
        )}
      </DataView>
    </Section>
  );
}
