import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { useBookings } from '@/core/booking';
import { useAcknowledgementStore, useNoticeStore } from '@/core/notice';
import type { Booking } from '@/domain/booking';
import { formatShortDate } from '@/domain/common/time';
import { affectsBooking, getDatedTitle, type Notice } from '@/domain/notice';
import { useNow } from '@/lib/hooks/useNow';

/** Stays until the user has acknowledged a critical notice that affects `booking` or, without one, any of their trips. */
export function CriticalNoticeBanner({ booking, isInset }: { booking?: Booking; isInset?: boolean }) {
  const navigation = useNavigation();
  const now = useNow();
  const bookings = useBookings();
  const { revisionsByNotice } = useAcknowledgementStore();
  const findTrip = (candidate: Notice) =>
    (booking ? [booking] : bookings).find((trip) => affectsBooking(candidate, trip, now));
  const [notice] = useNoticeStore((state) => state.notices)
    .filter(
      (candidate) =>
        candidate.severity === 'critical' &&
        (revisionsByNotice[candidate.id] ?? 0) < candidate.notifiedRevision &&
        findTrip(candidate),
    )
    .sort((first, second) => first.startsAt - second.startsAt);
  const trip = notice && findTrip(notice);
  if (!notice || !trip) return null;
  const title = getDatedTitle(notice, now);
  return (
    <Touchable
      label={`Read and acknowledge: ${title}`}
      onPress={() => navigation.navigate('Notice', { noticeId: notice.id })}
      style={[styles.banner, isInset && styles.inset]}
    >
      <Row gap="md">
        <Icon name="alert-octagon" size={26} color={COLORS.onPrimary} />
        <Column gap="none" isFlexible>
          <AppText variant="strong" color={COLORS.onPrimary} isScaleLimited>
            {title}
          </AppText>
          <AppText variant="caption" color={COLORS.onPrimary} isScaleLimited>
            Critical for your trip on {formatShortDate(trip.date)}. Tap to acknowledge.
          </AppText>
        </Column>
        <Icon name="chevron-right" color={COLORS.onPrimary} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.md, borderRadius: RADII.card, backgroundColor: COLORS.danger },
  inset: { margin: SPACING.sm },
});
