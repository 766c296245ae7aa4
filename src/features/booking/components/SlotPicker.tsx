import { type ReactNode, useState } from 'react';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Calendar, type DayStatus } from '@/components/Calendar';
import { Column, Row } from '@/components/Layout';
import { TONES } from '@/constants/colors';
import { useNoticeStore } from '@/core/notice';
import { sumBy } from '@/domain/common/objects';
import { formatDate, listBookingDates, toTrailDate } from '@/domain/common/time';
import { listTripNotices } from '@/domain/notice';
import { findSlotRestriction, getRemainingCount, isShortOfCapacity, type Slot } from '@/domain/trail';
import { NoticeLinks } from '@/features/notice';
import { SlotTile } from './SlotTile';

/** A full slot that may have expired holds stays selectable: the server frees them on request. */
function isSelectable(slot: Slot, count: number, now: number): boolean {
  const restriction = findSlotRestriction(slot, count, now);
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

function summarizeDate(slots: readonly Slot[], now: number, heldSlotId?: string): DayStatus {
  if (slots.length > 0 && slots.every((slot) => slot.status === 'closed'))
    return { caption: 'Closed', isUnavailable: true };
  const futureSlots = slots.filter((slot) => slot.startsAt > now && slot.status === 'open');
  if (futureSlots.length === 0) return { caption: slots.length > 0 ? 'Over' : 'None', isUnavailable: true };
  const remainingCount = sumBy(futureSlots, getRemainingCount);
  if (remainingCount > 0) return isShortOfCapacity(futureSlots) ? { caption: `${remainingCount} left` } : {};
  return slots.some(({ id }) => id === heldSlotId)
    ? { caption: 'Held' }
    : { caption: 'Full', isUnavailable: true };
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
  /** A slot with less capacity is disabled. */
  minCount?: number;
  /** Rendered below the slots of the selected date, once for each. */
  renderSlotFooter?: (slot: Slot) => ReactNode;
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
  minCount = 1,
  renderSlotFooter,
}: SlotPickerProps) {
  const notices = useNoticeStore((state) => state.notices);
  const [firstOpenDate] = useState(
    () => slots.find((slot) => isSelectable(slot, minCount, now))?.date ?? toTrailDate(now),
  );
  const [chosenDate, setChosenDate] = useState<string>();
  const selectedDate = chosenDate ?? slots.find(({ id }) => id === selectedSlotId)?.date ?? firstOpenDate;
  const listDateSlots = (date: string) => slots.filter((slot) => slot.date === date && slot.quota > 0);
  const listDateNotices = (date: string) => [
    ...new Set(listDateSlots(date).flatMap(({ startsAt }) => listTripNotices(notices, startsAt, now))),
  ];
  const dates = listBookingDates(now);
  const datesWithNotices = dates.filter((date) => listDateNotices(date).length > 0);

  function selectDate(date: string): void {
    setChosenDate(date);
    onDateChange();
  }

  return (
    <Column gap="sm">
      <Calendar
        dates={dates}
        selectedDate={selectedDate}
        onSelect={selectDate}
        getDayStatus={(date) => ({
          ...summarizeDate(listDateSlots(date), now, heldSlotId),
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
      <AppText variant="subheading" role="heading">
        {formatDate(selectedDate, 'cccc, d LLLL')}
      </AppText>
      {listDateSlots(selectedDate).length === 0 && (
        <Banner tone="neutral" message="There are no slots on this date. Choose another." />
      )}
      <Row canWrap>
        {listDateSlots(selectedDate).map((slot) => (
          <SlotTile
            key={slot.id}
            slot={slot}
            availability={
              slot.id === currentSlotId
                ? 'Your current slot'
                : describeAvailability(slot, now, slot.id === heldSlotId)
            }
            isEnabled={
              slot.id === heldSlotId || (slot.id !== currentSlotId && isSelectable(slot, minCount, now))
            }
            isLoading={slot.id === loadingSlotId}
            isSelected={slot.id === selectedSlotId}
            onPress={() => onSelect(slot)}
          />
        ))}
      </Row>
      {renderSlotFooter && listDateSlots(selectedDate).map(renderSlotFooter)}
      <NoticeLinks notices={listDateNotices(selectedDate)} />
    </Column>
  );
}
