import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/Sheet';
import { type DraftHold, releaseHold } from '@/core/booking';
import { formatPeople } from '@/domain/common/text';
import { formatDateTime } from '@/domain/common/time';
import { useAction } from '@/lib/hooks/useAction';

export function DraftBanner({ hold, isHeld }: { hold: DraftHold; isHeld: boolean }) {
  const summary = `${formatDateTime(hold.startsAt)} · ${formatPeople(hold.count)}`;
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const release = useAction(() => releaseHold(hold.bookingId));
  return (
    <Banner
      tone={isHeld ? 'info' : 'neutral'}
      icon={isHeld ? 'progress-clock' : 'timer-off-outline'}
      title={isHeld ? 'Booking in progress' : 'Your hold has ended'}
      message={
        isHeld
          ? `${summary}. Choosing another slot keeps your details.`
          : `${summary}. Your details are saved. Choose a slot to go on.`
      }
    >
      {isHeld && (
        <Button label="Continue booking" isCompact onPress={() => navigation.navigate('Passengers')} />
      )}
      <Button label="Discard" variant="outlined" isCompact onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Discard this booking?"
          message="The places are released, and what you entered for this booking is removed."
          confirmLabel="Discard booking"
          cancelLabel="Keep it"
          status={release}
          onConfirm={release.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Banner>
  );
}
