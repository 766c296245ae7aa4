import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Calendar, type DayStatus } from '@/components/Calendar';
import { Icon, IconDisc } from '@/components/Icon';
import { Card, Column, Row, Section } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { COLORS, TONES } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useNoticeStore } from '@/core/notice';
import { formatDate, formatTime, listBookingDates, toEpochMs, toTrailDate } from '@/domain/common/time';
import { listTripNotices } from '@/domain/notice';
import { findSlotRestriction, getRemainingCount, type Slot } from '@/domain/trail';
import { NoticeLinks } from '@/features/notice';

const LOW_CAPACITY_COUNT = 5;

/** A full slot that may have expired holds stays selectable: the server frees them on request. */
function isSelectable(slot: Slot, now: number): boolean {
  const restriction = findSlotRestriction(slot, 1, now);
  return (
    restriction === null ||
    (restriction === 'insufficient_capacity' && (slot.minHoldExpiresAt ?? Infinity) <= now)
  );
}

function describeAvailability(slot: Slot, now: number, isHeld: boolean): string {
  if (slot.status === 'closed') return 'Closed';
  if (slot.startsAt <= now) return 'Already started';
  if (getRemainingCount(slot) > 0) return `${getRemainingCount(slot)} of ${slot.quota} left`;
  return isHeld ? 'Held for you' : 'Full';
}

function summarizeDate(slots: readonly Slot[], now: number): DayStatus {
  if (slots.some((slot) => slot.status === 'closed')) return { caption: 'Closed', isUnavailable: true };
  const futureSlots = slots.filter((slot) => slot.startsAt > now);
  if (futureSlots.length === 0) return { caption: slots.length > 0 ? 'Over' : 'None', isUnavailable: true };
  const remainingCount = futureSlots.reduce((total, slot) => total + getRemainingCount(slot), 0);
  return remainingCount > 0
    ? { caption: `${remainingCount} left` }
    : { caption: 'Full', isUnavailable: true };
}

interface SlotRowProps {
  slot: Slot;
  availability: string;
  isEnabled: boolean;
  isLoading: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function SlotRow({ slot, availability, isEnabled, isLoading, isSelected, onPress }: SlotRowProps) {
  const enabledTone = getRemainingCount(slot) <= LOW_CAPACITY_COUNT ? 'warning' : 'success';
  const tone = isEnabled ? enabledTone : 'neutral';
  return (
    <Touchable
      label={`${formatTime(slot.startsAt)}, ${availability}${isSelected ? ', selected' : ''}`}
      disabled={!isEnabled}
      onPress={onPress}
    >
      <Card style={[styles.slot, !isEnabled && styles.disabledSlot, isSelected && styles.selectedSlot]}>
        <Row gap="md">
          <IconDisc name="clock-outline" tone={tone} />
          <Row isSpread canWrap isFlexible>
            <AppText variant="subheading" color={isEnabled ? COLORS.text : COLORS.textSecondary}>
              {formatTime(slot.startsAt)}
            </AppText>
            <AppText variant="label" color={TONES[tone].text}>
              {availability}
            </AppText>
          </Row>
          {isLoading ? (
            <ActivityIndicator color={COLORS.primary} aria-label="Holding places" />
          ) : (
            isEnabled && <Icon name={isSelected ? 'check-circle' : 'chevron-right'} />
          )}
        </Row>
      </Card>
    </Touchable>
  );
}

interface SlotPickerProps {
  slots: readonly Slot[];
  now: number;
  onSelect: (slot: Slot) => void;
  onDateChange: () => void;
  loadingSlotId?: string;
  selectedSlotId?: string;
  /** The slot of the user's live hold. */
  heldSlotId?: string;
  /** The slot of the booking that is being rescheduled. */
  currentSlotId?: string;
}

export function SlotPicker({
  slots,
  now,
  onSelect,
  onDateChange,
  loadingSlotId,
  selectedSlotId,
  heldSlotId,
  currentSlotId,
}: SlotPickerProps) {
  const notices = useNoticeStore((state) => state.notices);
  const [selectedDate, setSelectedDate] = useState(() => {
    const initialSlot =
      slots.find(({ id }) => id === selectedSlotId) ?? slots.find((slot) => isSelectable(slot, now));
    return initialSlot?.date ?? toTrailDate(now);
  });
  const listDateSlots = (date: string) => slots.filter((slot) => slot.date === date && slot.quota > 0);
  const listDateNotices = (date: string) =>
    listTripNotices(notices, listDateSlots(date)[0]?.startsAt ?? toEpochMs(date), now);
  const dates = listBookingDates(now);
  const datesWithNotices = dates.filter((date) => listDateNotices(date).length > 0);

  function selectDate(date: string): void {
    setSelectedDate(date);
    onDateChange();
  }

  return (
    <Column gap="sm">
      <Calendar
        dates={dates}
        selectedDate={selectedDate}
        onSelect={selectDate}
        getDayStatus={(date) => ({
          ...summarizeDate(listDateSlots(date), now),
          hasNotice: datesWithNotices.includes(date),
        })}
        headerAction={
          datesWithNotices.length > 0 && (
            <AppText variant="chip" color={TONES.warning.text}>
              ● Notice
            </AppText>
          )
        }
      />
      <Section title={formatDate(selectedDate, 'cccc, d LLLL')}>
        <NoticeLinks notices={listDateNotices(selectedDate)} />
        {listDateSlots(selectedDate).length === 0 && (
          <Banner tone="neutral" message="There are no slots on this date. Choose another." />
        )}
        {listDateSlots(selectedDate).map((slot) => (
          <SlotRow
            key={slot.id}
            slot={slot}
            availability={
              slot.id === currentSlotId
                ? 'Your current slot'
                : describeAvailability(slot, now, slot.id === heldSlotId)
            }
            isEnabled={slot.id !== currentSlotId && isSelectable(slot, now)}
            isLoading={slot.id === loadingSlotId}
            isSelected={slot.id === selectedSlotId}
            onPress={() => onSelect(slot)}
          />
        ))}
      </Section>
    </Column>
  );
}

const styles = StyleSheet.create({
  slot: { paddingVertical: SPACING.md },
  selectedSlot: { borderColor: COLORS.primary, backgroundColor: TONES.success.tint },
  disabledSlot: { backgroundColor: COLORS.surfaceMuted },
});
