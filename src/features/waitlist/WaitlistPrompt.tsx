import { useNavigation } from '@react-navigation/native';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useNeedsSignIn } from '@/core/account';
import { useOperation } from '@/core/server';
import { useWaitlistStore } from '@/core/waitlist';
import { formatCount, formatPeople } from '@/domain/common/text';
import { formatTime } from '@/domain/common/time';
import { findSlotRestriction, findWaitlistRefusal, type Slot } from '@/domain/trail';
import { WaitlistCard } from './WaitlistCard';

/** Offers the waiting list of a slot that lacks room for `count`, or shows the user's entry in it. */
export function WaitlistPrompt({ slot, count, now }: { slot: Slot; count: number; now: number }) {
  const navigation = useNavigation();
  const needsSignIn = useNeedsSignIn();
  const entry = useWaitlistStore(({ entries }) => entries.find(({ slotId }) => slotId === slot.id));
  const joining = useOperation('joinWaitlist');
  if (entry) return <WaitlistCard entry={entry} now={now} />;
  if (
    findSlotRestriction(slot, count, now) !== 'insufficient_capacity' ||
    findWaitlistRefusal(slot, count, now)
  )
    return null;

  const waitingText =
    slot.waitlist.length > 0 ? ` ${formatCount(slot.waitlist.length, 'group')} waiting.` : '';
  return (
    <>
      <Banner
        tone="info"
        icon="account-clock-outline"
        message={`${formatTime(slot.startsAt)} has no room for ${formatPeople(count)}.${waitingText}`}
      >
        <Button
          label={`Tell me when ${count === 1 ? '1 place opens' : `${count} places open`}`}
          isCompact
          isLoading={joining.isPending}
          onPress={() =>
            needsSignIn
              ? navigation.navigate('SignIn', { shouldReturn: true })
              : joining.run({ slotId: slot.id, count })
          }
        />
      </Banner>
      <ErrorBanner error={joining.error} />
    </>
  );
}
