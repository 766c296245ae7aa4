import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { ProgressLine } from '@/components/ProgressLine';
import { callOperation } from '@/core/server';
import { sumBy } from '@/domain/common/objects';
import { formatCount, formatPeople } from '@/domain/common/text';
import { formatTime } from '@/domain/common/time';
import { getRemainingCount, type Slot, type SlotTemplate } from '@/domain/trail';
import { QuotaSheet } from '@/features/trail';
import { useAction } from '@/lib/hooks/useAction';
import { ClosureBanner } from './ClosureBanner';

function describeAvailability(slot: Slot): string {
  const waitingParties = slot.waitlist.filter(({ offerExpiresAt }) => offerExpiresAt === null);
  return [
    `${getRemainingCount(slot)} on sale.`,
    slot.withheld > 0 && `${slot.withheld} kept back, as another slot is over its quota.`,
    slot.isRetired && 'No longer in the daily pattern.',
    waitingParties.length > 0 &&
      `${formatCount(waitingParties.length, 'group')} waiting (${formatPeople(sumBy(waitingParties, ({ count }) => count))}).`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** `template` is the slot's entry in the daily pattern, if it has one. */
export function SlotCard({
  slot,
  template,
  isPast,
}: {
  slot: Slot;
  template?: SlotTemplate;
  isPast: boolean;
}) {
  const navigation = useNavigation();
  const [isEditing, setIsEditing] = useState(false);
  const reopening = useAction(() => callOperation('reopenSlot', { slotId: slot.id }));
  const time = formatTime(slot.startsAt);
  return (
    <Card gap="sm">
      <ListRow
        icon="clock-outline"
        title={time}
        description={`${slot.booked} booked · ${slot.held} held · quota ${slot.quota}`}
        onPress={() => navigation.navigate('Bookings', { slotId: slot.id })}
      />
      <ProgressLine
        label="Places taken"
        fraction={Math.min(1, (slot.booked + slot.held) / Math.max(1, slot.quota))}
      />
      {slot.closure && !isPast && <ClosureBanner noun="slot" closure={slot.closure} reopening={reopening} />}
      {slot.status === 'open' && !isPast && (
        <>
          <AppText variant="caption">{describeAvailability(slot)}</AppText>
          <Row canWrap isSpread>
            <Button
              label="Change quota"
              accessibleLabel={`Change the quota of ${time}`}
              variant="text"
              isCompact
              onPress={() => setIsEditing(true)}
            />
            <Button
              label="Close slot"
              accessibleLabel={`Close the ${time} slot`}
              variant="text"
              isCompact
              isDestructive
              onPress={() => navigation.navigate('CloseDates', { slotId: slot.id })}
            />
          </Row>
        </>
      )}
      {isEditing && <QuotaSheet slot={slot} template={template} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
