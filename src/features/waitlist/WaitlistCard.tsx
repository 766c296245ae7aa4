import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card, Row } from '@/components/Layout';
import { ConfirmSheet } from '@/components/Sheet';
import { StatusChip } from '@/components/StatusChip';
import { holdSlot } from '@/core/booking';
import { useLiveDocument, useOperation } from '@/core/server';
import { formatPeople } from '@/domain/common/text';
import { formatDateTime, formatShortDate, formatTime, toTrailDate } from '@/domain/common/time';
import { getOfferCutoff, type WaitlistEntry } from '@/domain/trail';
import { useAction } from '@/lib/hooks/useAction';

export function WaitlistCard({ entry, now }: { entry: WaitlistEntry; now: number }) {
  const navigation = useNavigation();
  const { data: slot } = useLiveDocument('slots', entry.slotId);
  const [isConfirming, setIsConfirming] = useState(false);
  const leaving = useOperation('leaveWaitlist');
  // Taking the offer unmounts this card, which would skip an `onSuccess` callback.
  const acceptance = useAction(() =>
    holdSlot(entry.slotId, entry.count).then(() => navigation.navigate('Passengers')),
  );

  const { offerExpiresAt } = slot?.waitlist.find(({ id }) => id === entry.id) ?? entry;
  if (now >= (offerExpiresAt ?? getOfferCutoff(entry))) return null;
  const position =
    (slot?.waitlist.filter((party) => party.offerExpiresAt === null).findIndex(({ id }) => id === entry.id) ??
      -1) + 1;
  const leaveLabel = offerExpiresAt ? 'Decline the offer' : 'Leave the list';

  return (
    <Card gap="sm">
      <StatusChip
        {...(offerExpiresAt
          ? { label: 'Places kept for you', tone: 'success', icon: 'ticket-confirmation-outline' }
          : {
              label: position > 0 ? `Number ${position} on the waiting list` : 'On the waiting list',
              tone: 'info',
              icon: 'account-clock-outline',
            })}
      />
      <AppText variant="strong">
        {formatShortDate(toTrailDate(entry.startsAt))} · {formatTime(entry.startsAt)} ·{' '}
        {formatPeople(entry.count)}
      </AppText>
      <AppText variant="caption">
        {offerExpiresAt
          ? `Book by ${formatDateTime(offerExpiresAt)}, or they go to the next group.`
          : 'If enough places open, we message you and keep them for up to two daytime hours.'}
      </AppText>
      <ErrorBanner error={acceptance.error} />
      <Row canWrap>
        {offerExpiresAt !== null && (
          <Button
            label="Book these places"
            isCompact
            isLoading={acceptance.isPending}
            onPress={acceptance.run}
          />
        )}
        <Button label={leaveLabel} variant="outlined" isCompact onPress={() => setIsConfirming(true)} />
      </Row>
      {isConfirming && (
        <ConfirmSheet
          title={`${leaveLabel}?`}
          message="If you join again, you start at the end of the list."
          confirmLabel={leaveLabel}
          cancelLabel="Keep my place"
          status={leaving}
          onConfirm={() => leaving.run({ entryId: entry.id })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
