import { useEffect, useState } from 'react';
import type { StackScreenProps } from '@/app/routes';
import { AppText } from '@/components/AppText';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DataView } from '@/components/DataView';
import { Screen } from '@/components/Screen';
import { useAction } from '@/lib/hooks/useAction';
import { useBooking } from '@/core/booking/useBookings';
import { useIsOffline } from '@/lib/hooks/useIsOffline';
import { useNow } from '@/lib/hooks/useNow';
import { useScrollToEnd } from '@/lib/hooks/useScrollToEnd';
import { useSlots } from '@/core/trail/useSlots';
import type { Booking } from '@/domain/booking/booking';
import {
  findRescheduleRestriction,
  getRefundPercent,
  quoteReschedule,
} from '@/domain/booking/bookingChanges';
import { RESTRICTION_MESSAGES } from '@/domain/common/errorMessages';
import { formatRupees } from '@/domain/common/money';
import type { Slot } from '@/domain/trail/slot';
import { formatPeople } from '@/domain/common/text';
import { formatDateTime, formatFullDateTime } from '@/domain/common/time';
import { storeBooking } from '@/core/booking/bookingStore';
import { callOperation } from '@/core/server/operations';
import { payOrder } from '@/core/payment/paymentStore';
import { useTrailStore } from '@/core/trail/trailStore';
import { ConnectToBook } from '@/features/booking/components/ConnectToBook';
import { CheckingPayment, PaymentResultBanner, useIsCheckingPayment } from '@/features/payment/PaymentStatus';
import { SlotPicker } from '@/features/booking/components/SlotPicker';

const TITLE = 'Reschedule';

async function moveBooking(bookingId: string, slotId: string, expectedAmount: number): Promise<void> {
  const { booking, order } = await callOperation('rescheduleBooking', { bookingId, slotId, expectedAmount });
  await storeBooking(booking);
  if (order) await payOrder(bookingId, order);
}

function MoveConfirmation({ booking, slot, now }: { booking: Booking; slot: Slot; now: number }) {
  const trek = useTrailStore((state) => state.trek);
  const amountDue = trek ? quoteReschedule(booking, trek).amountDue : 0;
  const move = useAction(() => moveBooking(booking.id, slot.id, amountDue));
  const fareText =
    amountDue > 0 ? `Today's fare is ${formatRupees(amountDue)} higher.` : 'There is nothing more to pay.';
  const cutoffText =
    getRefundPercent(slot.startsAt, now) === 0
      ? ' This slot starts within 24 hours, so you could not cancel it.'
      : '';
  return (
    <>
      <AppText variant="strong" isScaleLimited>
        Move to {formatFullDateTime(slot.startsAt)}
      </AppText>
      <AppText variant="caption" isScaleLimited>
        {fareText + cutoffText}
      </AppText>
      {move.error ? <ErrorBanner error={move.error} /> : <PaymentResultBanner bookingId={booking.id} />}
      <Button
        label={amountDue > 0 ? `Pay ${formatRupees(amountDue)} and move` : 'Move booking'}
        isLoading={move.isPending}
        onPress={move.run}
      />
    </>
  );
}

export function RescheduleScreen({ navigation, route }: StackScreenProps<'Reschedule'>) {
  const { bookingId } = route.params;
  const now = useNow();
  const source = useBooking(bookingId);
  const slots = useSlots(now);
  const isOffline = useIsOffline();
  const isCheckingPayment = useIsCheckingPayment(bookingId);
  const [selectedSlot, setSelectedSlot] = useState<Slot | null>(null);
  const { scrollRef, scrollToEnd } = useScrollToEnd();
  const booking = source.data;
  const isRescheduled = booking !== undefined && booking.rescheduleCount > 0;

  useEffect(() => {
    if (isRescheduled) navigation.popTo('Ticket', { bookingId });
  }, [isRescheduled, navigation, bookingId]);

  function handleDateChange(): void {
    setSelectedSlot(null);
    scrollToEnd();
  }

  if (isCheckingPayment || isOffline)
    return <Screen title={TITLE}>{isCheckingPayment ? <CheckingPayment /> : <ConnectToBook />}</Screen>;

  const restriction = booking && findRescheduleRestriction(booking, now);
  if (!booking || restriction) {
    return (
      <Screen title={TITLE}>
        {restriction ? (
          <Banner tone="neutral" message={RESTRICTION_MESSAGES[restriction]} />
        ) : (
          <DataView source={source} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      scrollRef={scrollRef}
      footer={
        selectedSlot && (
          <MoveConfirmation key={selectedSlot.id} booking={booking} slot={selectedSlot} now={now} />
        )
      }
    >
      <Banner
        tone="info"
        message={`Booked for ${formatDateTime(booking.startsAt)}, ${formatPeople(booking.count)}. You can move it once. The old QR code stops working.`}
      />
      <DataView source={slots}>
        {(data) => (
          <SlotPicker
            slots={data}
            now={now}
            currentSlotId={booking.slotId}
            selectedSlotId={selectedSlot?.id}
            onSelect={setSelectedSlot}
            onDateChange={handleDateChange}
          />
        )}
      </DataView>
    </Screen>
  );
}
