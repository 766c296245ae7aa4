import { Banner, ErrorBanner } from '@/components/Banner';
import { Button, IconButton } from '@/components/Button';
import { DataView } from '@/components/DataView';
import { Deferred } from '@/components/Deferred';
import { Row } from '@/components/Layout';
import type { BookingRouteProps } from '@/components/RouteProps';
import { Screen } from '@/components/Screen';
import { StatusChip } from '@/components/StatusChip';
import { useNeedsSignIn } from '@/core/account';
import { storeBooking, useBooking, useBookingStore } from '@/core/booking';
import { useIsSosOffered } from '@/core/sos';
import {
  type Booking,
  findCancelRestriction,
  getTripStatus,
  hasUsableTicket,
  isPaid,
  isUpcoming,
} from '@/domain/booking';
import { NotificationPrompt } from '@/features/alert';
import { CriticalNoticeBanner, TripNotices } from '@/features/notice';
import { RefundList } from '@/features/payment';
import { useHasPainted } from '@/lib/afterPaint';
import { useAction } from '@/lib/hooks/useAction';
import { useNow } from '@/lib/hooks/useNow';
import { useScrollToEnd } from '@/lib/hooks/useScrollToEnd';
import { ChangeBooking } from '../components/ChangeBooking';
import { TicketDetails } from '../components/TicketDetails';
import { TicketPass } from '../components/TicketPass';
import { UnpaidBookingBanner } from '../components/UnpaidBookingBanner';
import { exportTicketPdf } from '../exportTicketPdf';
import { useTicketDisplay } from '../hooks/useTicketDisplay';
import { TRIP_STATUS_STYLES } from '../tripStatus';

function TicketStatus({ booking, now }: { booking: Booking; now: number }) {
  const saveStatus = useBookingStore((state) => state.saveStatusById[booking.id]);
  const tripStatus = getTripStatus(booking, now);
  return (
    <>
      <Row canWrap isSpread>
        <StatusChip {...TRIP_STATUS_STYLES[tripStatus]} />
        {hasUsableTicket(booking) && saveStatus === 'saved' && (
          <StatusChip label="Saved on this phone" tone="success" icon="cellphone-check" />
        )}
      </Row>
      {hasUsableTicket(booking) && saveStatus === 'failed' && (
        <Banner
          tone="danger"
          title="This ticket could not be saved"
          message="It will not open without signal. Free some storage and try again, or save it as a PDF."
        >
          <Button label="Try saving again" isCompact onPress={() => storeBooking(booking)} />
        </Banner>
      )}
      {booking.closureNoticeId !== null && isPaid(booking) && (
        <Banner
          tone="warning"
          message="The trail was closed on this date, so your fare is refunded in full."
        />
      )}
      {tripStatus === 'confirmed' && booking.notClearedPassengerIds.length === booking.count && (
        <Banner tone="danger" message="No adult on this ticket is cleared, so nobody will be admitted." />
      )}
      {tripStatus === 'expired' && (
        <Banner
          tone="neutral"
          message="The hold ended before a payment was confirmed, so no ticket was issued."
        />
      )}
      {tripStatus === 'pending_payment' && <UnpaidBookingBanner bookingId={booking.id} />}
    </>
  );
}

export function TicketScreen({ navigation, route }: BookingRouteProps) {
  const { bookingId } = route.params;
  const now = useNow();
  const source = useBooking(bookingId);
  const needsSignIn = useNeedsSignIn();
  const pdfExport = useAction(exportTicketPdf);
  const { scrollRef, scrollToEnd } = useScrollToEnd();
  const booking = source.data;
  const isSosOffered = useIsSosOffered(booking, now);
  useTicketDisplay(
    useHasPainted() && booking !== undefined && hasUsableTicket(booking) && isUpcoming(booking, now),
  );

  if (!booking) {
    return (
      <Screen
        title="Ticket"
        footer={
          needsSignIn && (
            <Button label="Sign in" onPress={() => navigation.navigate('SignIn', { shouldReturn: true })} />
          )
        }
      >
        <DataView source={source} />
      </Screen>
    );
  }

  const isEntered = booking.status === 'entered';
  const isConfirmed = getTripStatus(booking, now) === 'confirmed';
  const footer = isSosOffered && (
    <Button
      label={isEntered ? 'Active trek and SOS' : 'Trail map and SOS'}
      icon="lifebuoy"
      variant={isEntered ? 'filled' : 'outlined'}
      onPress={() => navigation.navigate('ActiveTrek', { bookingId })}
    />
  );
  const shareButton = hasUsableTicket(booking) ? (
    <IconButton
      icon="share-variant-outline"
      label="Save or share as PDF"
      onPress={() => pdfExport.run(booking)}
    />
  ) : undefined;

  return (
    // The key scrolls back to the pass when a cancellation or a reschedule changes it.
    <Screen
      key={`${booking.cancelledAt}/${booking.slotId}`}
      title="Ticket"
      headerAction={shareButton}
      footer={footer}
      scrollRef={scrollRef}
    >
      <ErrorBanner error={pdfExport.error} />
      <TicketPass booking={booking} />
      <TicketStatus booking={booking} now={now} />
      <CriticalNoticeBanner />
      <Deferred>
        {() => (
          <>
            <RefundList booking={booking} />
            {isUpcoming(booking, now) && <TripNotices startsAt={Math.max(booking.startsAt, now)} />}
            {isConfirmed && <NotificationPrompt />}
            {isPaid(booking) && (
              <TicketDetails
                booking={booking}
                onShowChanges={findCancelRestriction(booking, now) ? undefined : scrollToEnd}
              />
            )}
            {isConfirmed && <ChangeBooking booking={booking} now={now} />}
          </>
        )}
      </Deferred>
    </Screen>
  );
}
