import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Card, DashedRule, Row } from '@/components/Layout';
import { StatusChip } from '@/components/StatusChip';
import { Touchable } from '@/components/Touchable';
import { COLORS } from '@/constants/colors';
import { type Booking, getTripStatus, hasUsableTicket, isPaid } from '@/domain/booking';
import { formatBookingId } from '@/domain/common/bookingId';
import { formatRupees } from '@/domain/common/money';
import { formatPeople } from '@/domain/common/text';
import { formatDate, formatTime } from '@/domain/common/time';
import { TRIP_STATUS_STYLES } from '../tripStatus';

export function TripCard({ booking, now, onPress }: { booking: Booking; now: number; onPress: () => void }) {
  const status = TRIP_STATUS_STYLES[getTripStatus(booking, now)];
  const summary = `${formatTime(booking.startsAt)} · ${formatPeople(booking.count)} · ${formatBookingId(booking.id)}`;
  return (
    <Touchable label={`${formatDate(booking.date)}, ${summary}, ${status.label}`} onPress={onPress}>
      <Card>
        <Row isSpread canWrap>
          <AppText variant="subheading">{formatDate(booking.date)}</AppText>
          <StatusChip {...status} />
        </Row>
        <Row>
          <Icon name="clock-outline" size={16} color={COLORS.textSecondary} />
          <AppText variant="caption">{summary}</AppText>
        </Row>
        <DashedRule />
        <Row isSpread canWrap>
          {isPaid(booking) ? (
            <AppText variant="heading">{formatRupees(booking.amount)}</AppText>
          ) : (
            <AppText variant="caption">No ticket issued</AppText>
          )}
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
