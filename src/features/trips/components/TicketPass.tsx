import type { PropsWithChildren, Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { AppText } from '@/components/AppText';
import { COLORS } from '@/constants/colors';
import { RADII, SHADOWS, SPACING } from '@/constants/layout';
import { PALETTE } from '@/constants/palette';
import type { Booking } from '@/domain/booking';
import { hasUsableTicket } from '@/domain/booking/boot';
import { formatBookingId } from '@/domain/common/bookingId';
import { formatPeople } from '@/domain/common/text';
import { formatDate, formatTime } from '@/domain/common/time';

// Drawn at start-up, before the runtime loads. It must not import icons, Paper, navigation or zod.

const MAX_QR_SIZE = 320;
// The QR standard requires a margin of four modules. A ticket's code is at least 41 modules wide.
const QUIET_ZONE_RATIO = 0.1;

interface TicketPassProps extends PropsWithChildren {
  booking: Booking;
  ref?: Ref<View>;
}

/** `children` follow the booking ID, and are part of the shared picture. */
export function TicketPass({ booking, ref, children }: TicketPassProps) {
  const qrSize = Math.min(MAX_QR_SIZE, useWindowDimensions().width - 3 * SPACING.lg);
  const isUsable = hasUsableTicket(booking);
  return (
    <View ref={ref} collapsable={false} style={styles.pass}>
      <View style={[styles.header, !isUsable && styles.inactiveHeader]}>
        <AppText variant="heading" color={COLORS.onPrimary} isScaleLimited>
          {booking.trekName || 'Trek pass'}
        </AppText>
        <AppText color={COLORS.onPrimary}>
          {formatDate(booking.date)} · {formatTime(booking.startsAt)} · {formatPeople(booking.count)}
        </AppText>
      </View>
      {isUsable && (
        <View accessible role="img" aria-label="Ticket QR code" style={styles.qrCode}>
          <QRCode
            value={booking.qrPayload}
            size={qrSize}
            quietZone={qrSize * QUIET_ZONE_RATIO}
            color={PALETTE.black}
            backgroundColor={PALETTE.white}
          />
        </View>
      )}
      <View style={[styles.footer, !isUsable && styles.paddedFooter]}>
        <AppText variant="caption">Booking ID</AppText>
        <AppText variant="heading" selectable style={styles.bookingId}>
          {formatBookingId(booking.id)}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pass: {
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: COLORS.border,
    overflow: 'hidden',
    backgroundColor: PALETTE.white,
    boxShadow: SHADOWS.card,
  },
  header: { padding: SPACING.lg, backgroundColor: COLORS.primaryDark },
  inactiveHeader: { backgroundColor: COLORS.textSecondary },
  qrCode: { alignSelf: 'center' },
  footer: { alignItems: 'center', paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  paddedFooter: { paddingTop: SPACING.lg },
  bookingId: { letterSpacing: 2 },
});
