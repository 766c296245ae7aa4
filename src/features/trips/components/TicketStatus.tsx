import { useNavigation } from '@react-navigation/native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { StatusChip } from '@/components/StatusChip';
import { storeBooking, useBookingStore } from '@/core/booking';
import { usePendingPayment } from '@/core/payment';
import { type Booking, getTripStatus, hasUsableTicket, isPaid } from '@/domain/booking';
import { NotClearedBanners } from '@/features/change';
import { CheckingPaymentBanner } from '@/features/payment';
import { useTripStatusStyle } from '../tripStatus';

export function TicketStatus({ booking, now }: { booking: Booking; now: number }) {
  const saveStatus = useBookingStore((state) => state.saveStatusById[booking.id]);
  const navigation = useNavigation();
  const statusStyle = useTripStatusStyle(booking, now);
  const pendingPayment = usePendingPayment(booking.id);
  const tripStatus = getTripStatus(booking, now);
  return (
    <>
      <Row canWrap isSpread>
        <StatusChip {...statusStyle} />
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
          message="The trail office closed this trek. Whoever paid is owed the whole fare."
        />
      )}
      {tripStatus === 'confirmed' && booking.notClearedPassengerIds.length > 0 && (
        <NotClearedBanners booking={booking} now={now} />
      )}
      {pendingPayment && <CheckingPaymentBanner payment={pendingPayment} />}
      {tripStatus === 'expired' && !pendingPayment && (
        <Banner
          tone="neutral"
          message="The hold ended before a payment was confirmed, so no ticket was issued."
        />
      )}
      {tripStatus === 'pending_payment' && !pendingPayment && (
        <Banner tone="info" message="Your places are held. The ticket is issued once you have paid.">
          <Button label="Continue booking" isCompact onPress={() => navigation.navigate('Passengers')} />
        </Banner>
      )}
    </>
  );
}
