import { useEffect, useState } from 'react';
import { AppText } from '@/components/AppText';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DataView } from '@/components/DataView';
import type { BookingRouteProps } from '@/components/RouteProps';
import { Screen } from '@/components/Screen';
import { useBooking } from '@/core/booking';
import { payOrder, usePendingPayment } from '@/core/payment';
import { callOperation } from '@/core/server';
import { useLiveCapacityError, useSlots, useTrailStore } from '@/core/trail';
import {
  type Booking,
  findRescheduleRestriction,
  getRefundPercent,
  quoteReschedule,
  RESTRICTION_MESSAGES,
} from '@/domain/booking';
import { formatRupees } from '@/domain/common/money';
import { formatPeople } from '@/domain/common/text';
import { formatDateTime, formatFullDateTime } from '@/domain/common/time';
import type { Slot } from '@/domain/trail';
import { ConnectToBook, SlotPicker } from '@/features/booking';
import { CheckingPayment, PaymentResultBanner } from '@/features/payment';
import { useAction } from '@/lib/hooks/useAction';
import { useIsOffline } from '@/lib/hooks/useIsOffline';
import { useNow } from '@/lib/hooks/useNow';
import { useScrollToEnd } from '@/lib/hooks/useScrollToEnd';

const TITLE = 'Reschedule';

async function moveBooking(bookingId: string, slotId: string, expectedAmount: number): Promise<void> {
  const { order } = await callOperation('rescheduleBooking', { bookingId, slotId, expectedAmount });

  if (order) await payOrder(bookingId, order);
}

function MoveConfirmation({ booking, slot, now }: { booking: Booking; slot: Slot; now: number }) {
  const trek = useTrailStore((state) => state.trek);
  const amountDue = trek ? quoteReschedule(booking, trek).amountDue : 0;
  const move = useAction(() => moveBooking(booking.id, slot.id, amountDue));
  const error = useLiveCapacityError(move.error, slot.id, booking.count);
  const fareText =
    amountDue > 0
      ? `Today's fare is ${formatRupees(amountDue)} higher. The new places are held while you pay.`
      : 'There is nothing more to pay.';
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
      {error ? <ErrorBanner error={error} /> : <PaymentResultBanner bookingId={booking.id} />}
      <Button
        label={amountDue > 0 ? `Pay ${formatRupees(amountDue)} and move` : 'Move booking'}
        isLoading={move.isPending}
        onPress={move.run}
      />
    </>
  );
}

export function RescheduleScreen({ navigation, route }: BookingRouteProps) {
  const { bookingId } = route.params;
  const now = useNow();
  const source = useBooking(bookingId);
  const slots = useSlots(now);
  const isOffline = useIsOffline();
  const pendingPayment = usePendingPayment(bookingId);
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

  if (pendingPayment || isOffline)
    return (
      <Screen title={TITLE}>
        {pendingPayment ? <CheckingPayment payment={pendingPayment} /> : <ConnectToBook />}
      </Screen>
    );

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
            heldSlotId={booking.pendingMove?.slotId}
            minCount={booking.count}
            selectedSlotId={selectedSlot?.id}
            onSelect={setSelectedSlot}
            onDateChange={handleDateChange}
          />
        )}
      </DataView>
    </Screen>
  );
}
