import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { TONES } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { type DraftHold, holdSlot, useBookingStore } from '@/core/booking';
import { useLiveCapacityError, useSlots } from '@/core/trail';
import { HOLD_DURATION_MS } from '@/domain/booking';
import { hasErrorCode } from '@/domain/common/errors';
import { formatCount, formatPeople } from '@/domain/common/text';
import { formatCountdown, formatDateTime, MINUTE_MS, SECOND_MS } from '@/domain/common/time';
import { findNearestSlots } from '@/domain/trail';
import { PaymentResultBanner } from '@/features/payment';
import { useAction } from '@/lib/hooks/useAction';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useNow } from '@/lib/hooks/useNow';

const WARNING_THRESHOLD_MS = 2 * MINUTE_MS;

function describeHold(hold: DraftHold, remainingMs: number): string {
  if (remainingMs <= 0) return 'Hold ended';
  if (remainingMs <= WARNING_THRESHOLD_MS) return `Hurry: hold ends in ${formatCountdown(remainingMs)}`;
  return `${formatCount(hold.count, 'place')} held for ${formatCountdown(Math.min(remainingMs, HOLD_DURATION_MS))}`;
}

export function HoldCountdown({ hold }: { hold: DraftHold }) {
  const remainingMs = hold.expiresAt - useNow(SECOND_MS);
  const isEnding = remainingMs <= WARNING_THRESHOLD_MS;
  const { text, tint } = TONES[isEnding ? 'warning' : 'success'];
  useAnnouncement(isEnding && remainingMs > 0 ? 'Less than two minutes left to pay' : null);

  return (
    <Row isSpread canWrap gap="none" style={[styles.countdown, { backgroundColor: tint }]}>
      <AppText variant="label" color={text} isScaleLimited>
        {formatDateTime(hold.startsAt)}
      </AppText>
      <AppText role="timer" variant="caption" color={text} isScaleLimited style={styles.digits}>
        {describeHold(hold, remainingMs)}
      </AppText>
    </Row>
  );
}

function NearestSlots({ hold, onSelect }: { hold: DraftHold; onSelect: (slotId: string) => void }) {
  const now = useNow();
  const { data: slots } = useSlots(now);
  if (!slots) return null;
  const nearestSlots = findNearestSlots(slots, hold.startsAt, hold.count, now);
  if (nearestSlots.length === 0)
    return <Banner tone="neutral" message={`No slot has room for ${formatPeople(hold.count)} right now.`} />;
  return (
    <Banner tone="info" title={`Nearest slots for ${formatPeople(hold.count)}`}>
      {nearestSlots.map((slot) => (
        <Button
          key={slot.id}
          label={formatDateTime(slot.startsAt)}
          variant="outlined"
          isCompact
          onPress={() => onSelect(slot.id)}
        />
      ))}
    </Banner>
  );
}

export function HoldRenewal({ hold }: { hold: DraftHold }) {
  const renewal = useAction((slotId: string) => holdSlot(slotId, hold.count));
  const isDateClosed = useBookingStore(({ bookingsById }) =>
    Boolean(bookingsById[hold.bookingId]?.closureNoticeId),
  );
  const error = useLiveCapacityError(renewal.error, hold.slotId, hold.count);
  const isSlotUnavailable = hasErrorCode(error, 'insufficient_capacity', 'slot_closed', 'slot_started');
  return (
    <>
      <PaymentResultBanner bookingId={hold.bookingId} />
      {error ? (
        <ErrorBanner error={error} />
      ) : (
        <Banner
          tone="warning"
          icon="timer-off-outline"
          title={isDateClosed ? 'This slot was closed' : 'Your hold has expired'}
          message="Everything you entered is saved."
        />
      )}
      {(isDateClosed || isSlotUnavailable) && <NearestSlots hold={hold} onSelect={renewal.run} />}
      {!isDateClosed && (
        <Button
          label="Hold the places again"
          isLoading={renewal.isPending}
          onPress={() => renewal.run(hold.slotId)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  countdown: {
    paddingVertical: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
  },
  digits: { fontVariant: ['tabular-nums'] },
});
