import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { COLORS } from '@/constants/colors';
import { CONTENT_COLUMN, HEADER_HEIGHT, SPACING } from '@/constants/layout';
import type { Booking } from '@/domain/booking';
import { AppError } from '@/domain/common/errors';
import { TicketPass } from '@/features/trips/boot';

function describeStartFailure(error: Error): string {
  return error instanceof AppError && error.code === 'not_configured'
    ? `This build of Shola Pass is incomplete: ${error.details.field} is ${error.details.reason}.`
    : 'Shola Pass could not finish starting. Close it and open it again.';
}

/** Shown until the runtime has loaded. The pass has the same position as on the Ticket screen. */
export function BootScreen({ ticket, error }: { ticket?: Booking; error?: Error }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: insets.top }, !ticket && styles.centered]}>
      <View style={styles.header}>
        <AppText variant="heading" color={ticket ? COLORS.text : COLORS.primary} isCentered isScaleLimited>
          {ticket ? 'Ticket' : 'Shola Pass'}
        </AppText>
      </View>
      <View style={styles.content}>
        {ticket && <TicketPass booking={ticket} />}
        {error ? (
          <AppText role="alert" isCentered>
            {describeStartFailure(error)}
          </AppText>
        ) : (
          <ActivityIndicator color={COLORS.primary} aria-label="Loading" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: COLORS.page },
  centered: { justifyContent: 'center' },
  header: { minHeight: HEADER_HEIGHT, justifyContent: 'center' },
  content: { ...CONTENT_COLUMN, padding: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.xl },
});
