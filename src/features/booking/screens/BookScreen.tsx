import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DataView } from '@/components/DataView';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ConfirmSheet } from '@/components/Sheet';
import { Stepper } from '@/components/Stepper';
import { type DraftHold, releaseHold, useDraftStore } from '@/core/booking';
import { useIsCheckingPayment } from '@/core/payment';
import { useSlots } from '@/core/trail';
import { formatPeople } from '@/domain/common/text';
import { formatDateTime } from '@/domain/common/time';
import { CheckingPayment } from '@/features/payment';
import { useAction } from '@/lib/hooks/useAction';
import { useIsOffline } from '@/lib/hooks/useIsOffline';
import { useNow } from '@/lib/hooks/useNow';
import { useScrollToEnd } from '@/lib/hooks/useScrollToEnd';
import { BOOKING_STEPS } from '../components/BookingStepScreen';
import { ConnectToBook } from '../components/ConnectToBook';
import { PartySizeField } from '../components/PartySizeField';
import { SlotPicker } from '../components/SlotPicker';
import { useSlotSelection } from '../hooks/useSlotSelection';

function DraftBanner({ hold }: { hold: DraftHold }) {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const release = useAction(() => releaseHold(hold.bookingId));
  return (
    <Banner
      tone="info"
      icon="progress-clock"
      title="Booking in progress"
      message={`${formatDateTime(hold.startsAt)} · ${formatPeople(hold.count)}. Choosing another slot keeps your details.`}
    >
      <Button label="Continue booking" isCompact onPress={() => navigation.navigate('Passengers')} />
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

export function BookScreen() {
  const now = useNow();
  const slots = useSlots(now);
  const isOffline = useIsOffline();
  const hold = useDraftStore((state) => state.hold);
  const isCheckingPayment = useIsCheckingPayment(hold?.bookingId);
  // The chosen size applies until the hold changes. The hold's own size then takes over.
  const [choice, setChoice] = useState<{ count: number; hold: DraftHold | null }>();
  const count = choice?.hold === hold ? choice.count : (hold?.count ?? 1);
  const { selectSlot, loadingSlotId, error, clearError } = useSlotSelection();
  const { scrollRef, scrollToEnd } = useScrollToEnd();

  function handleDateChange(): void {
    if (error) clearError();
    scrollToEnd();
  }

  if (isOffline || isCheckingPayment) {
    return (
      <Screen title="Book" isTab>
        {isCheckingPayment ? <CheckingPayment /> : <ConnectToBook />}
      </Screen>
    );
  }
  const hasSlots = Boolean(slots.data?.length);
  const footer = hasSlots && (
    <>
      <ErrorBanner error={error} />
      <PartySizeField value={count} onChange={(nextCount) => setChoice({ count: nextCount, hold })} />
    </>
  );
  return (
    <Screen title="Book" isTab scrollRef={scrollRef} footer={footer}>
      {hasSlots && <Stepper steps={BOOKING_STEPS} currentIndex={0} />}
      {hold && <DraftBanner hold={hold} />}
      <DataView source={slots}>
        {(data) =>
          data.length === 0 ? (
            <EmptyState
              icon="calendar-clock"
              title="Booking has not opened"
              message="The trail office has not published any dates yet. Please check back."
            />
          ) : (
            <SlotPicker
              slots={data}
              now={now}
              loadingSlotId={loadingSlotId}
              selectedSlotId={hold?.slotId}
              heldSlotId={hold && hold.expiresAt > now ? hold.slotId : undefined}
              onSelect={(slot) => selectSlot(slot.id, count)}
              onDateChange={handleDateChange}
            />
          )
        }
      </DataView>
    </Screen>
  );
}
