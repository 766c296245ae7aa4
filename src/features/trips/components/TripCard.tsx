import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Card, DashedRule, Row } from '@/components/Layout';
import { StatusChip } from '@/components/StatusChip';
import { Touchable } from '@/components/Touchable';
import { COLORS } from '@/constants/colors';
import { useTrailStore } from '@/core/trail';
import { type Booking, hasUsableTicket, isOrganiser, isPaid, toPaidAmount } from '@/domain/booking';
import { formatBookingId } from '@/domain/common/bookingId';
import { formatRupees, sumAmounts } from '@/domain/common/money';
import { formatPeople } from '@/domain/common/text';
import { formatDate, formatTime } from '@/domain/common/time';
import { describeRefund } from '@/domain/payment';
import { useTripStatusStyle } from '../tripStatus';

/** A cancelled or unpaid booking shows its refund, and any other its fare. */
function describeMoney(booking: Booking): string {
  const { refunds } = booking;
  if (isPaid(booking) && booking.status !== 'cancelled')
    return isOrganiser(booking)
      ? formatRupees(toPaidAmount(booking.payments, booking.amount))
      : `Booked by ${booking.leadName}`;
  const refund = refunds.find(({ status }) => status !== 'done') ?? refunds[0];
  return refund ? `Refund of ${formatRupees(sumAmounts(refunds))} · ${describeRefund(refund).label}` : '';
}

export function TripCard({ booking, now, onPress }: { booking: Booking; now: number; onPress: () => void }) {
  const trekName = useTrailStore((state) => booking.trekName || state.trek?.name);
  const status = useTripStatusStyle(booking, now);
  const summary = `${formatTime(booking.startsAt)} · ${formatPeople(booking.count)} · ${formatBookingId(booking.id)}`;
  const moneyText = describeMoney(booking);
  return (
    <Touchable
      label={[formatDate(booking.date), summary, trekName, moneyText, status.label]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
    >
      <Card gap="sm">
        <Row isSpread canWrap>
          <AppText variant="label" color={COLORS.primary}>
            {trekName}
          </AppText>
          <StatusChip {...status} />
        </Row>
        <AppText variant="subheading">{formatDate(booking.date)}</AppText>
        <Row>
          <Icon name="clock-outline" size={16} color={COLORS.textSecondary} />
          <AppText variant="caption">{summary}</AppText>
        </Row>
        <DashedRule />
        <Row isSpread canWrap>
          <AppText variant="strong">{moneyText}</AppText>
          <Row gap="none">
            <AppText variant="label" color={COLORS.primary}>
              {hasUsableTicket(booking) ? 'View ticket' : 'View details'}
            </AppText>
            <Icon name="chevron-right" size={20} />
          </Row>
        </Row>
      </Card>
    </Touchable>
  );
}
