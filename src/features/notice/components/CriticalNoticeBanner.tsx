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
import { affectsBooking, type Notice } from '@/domain/notice';
import { useNow } from '@/lib/hooks/useNow';

function useUnacknowledgedCriticalNotice(): Notice | undefined {
  const now = useNow();
  const bookings = useBookings();
  const { revisionsByNotice } = useAcknowledgementStore();
  return useNoticeStore((state) => state.notices).find(
    (notice) =>
      notice.severity === 'critical' &&
      (revisionsByNotice[notice.id] ?? 0) < notice.notifiedRevision &&
      bookings.some((booking) => affectsBooking(notice, booking, now)),
  );
}

/** Stays until the user has opened and acknowledged a critical notice that affects one of their trips. */
export function CriticalNoticeBanner({ isInset }: { isInset?: boolean }) {
  const navigation = useNavigation();
  const notice = useUnacknowledgedCriticalNotice();
  if (!notice) return null;
  return (
    <Touchable
      label={`Read and acknowledge: ${notice.title}`}
      onPress={() => navigation.navigate('Notice', { noticeId: notice.id })}
      style={[styles.banner, isInset && styles.inset]}
    >
      <Row gap="md">
        <Icon name="alert-octagon" size={26} color={COLORS.onPrimary} />
        <Column gap="none" isFlexible>
          <AppText variant="strong" color={COLORS.onPrimary} isScaleLimited>
            {notice.title}
          </AppText>
          <AppText variant="caption" color={COLORS.onPrimary} isScaleLimited>
            Critical for your trip. Tap to acknowledge.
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
