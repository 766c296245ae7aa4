import { useNavigation } from '@react-navigation/native';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { releaseHold, useDraftStore } from '@/core/booking';
import { useReturnToStep } from '@/features/booking';
import { useAction } from '@/lib/hooks/useAction';

/** For a held booking whose draft is on another device, or was removed by a sign-out. */
function MissingDraftBanner({ bookingId }: { bookingId: string }) {
  const returnToStep = useReturnToStep();
  // The release unmounts this component, which would skip an `onSuccess` callback.
  const release = useAction(() => releaseHold(bookingId).then(() => returnToStep('Slot')));
  return (
    <>
      <Banner
        tone="info"
        message="The details of this booking are not on this phone. Finish it where you started it, or start again."
      >
        <Button
          label="Release and start again"
          isCompact
          isLoading={release.isPending}
          onPress={release.run}
        />
      </Banner>
      <ErrorBanner error={release.error} />
    </>
  );
}

export function UnpaidBookingBanner({ bookingId }: { bookingId: string }) {
  const navigation = useNavigation();
  const hasDraft = useDraftStore((state) => state.hold?.bookingId === bookingId);
  if (!hasDraft) return <MissingDraftBanner bookingId={bookingId} />;
  return (
    <Banner tone="info" message="Your places are held. The ticket is issued once you have paid.">
      <Button label="Continue booking" isCompact onPress={() => navigation.navigate('Passengers')} />
    </Banner>
  );
}
