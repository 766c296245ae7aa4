import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Calendar, type DayStatus } from '@/components/Calendar';
import { DataView } from '@/components/DataView';
import { Card, Row, Section } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { ProgressLine } from '@/components/ProgressLine';
import type { RouteProps } from '@/components/RouteProps';
import { ConfirmSheet } from '@/components/Sheet';
import { useLiveDocument, useOperation } from '@/core/server';
import { useSlots } from '@/core/trail';
import { dateSchema } from '@/domain/common/fields';
import { sumBy } from '@/domain/common/objects';
import { formatCount, formatPeople } from '@/domain/common/text';
import {
  BOOKING_WINDOW_DAYS,
  countDates,
  formatDate,
  formatShortDate,
  formatTime,
  listDates,
  toTrailDate,
} from '@/domain/common/time';
import {
  type Closure,
  getRemainingCount,
  type Schedule,
  type Slot,
  type SlotTemplate,
  TREK_ID,
} from '@/domain/trail';
import { OfflineBanner, StaffTabScreen } from '@/features/shell';
import { useNow } from '@/lib/hooks/useNow';
import { SetupChecklist } from '../components/SetupChecklist';
import { AddSlotSheet, QuotaSheet } from '../components/SlotSheets';

function describeAvailability(slot: Slot): string {
  const waitingParties = slot.waitlist.filter(({ offerExpiresAt }) => offerExpiresAt === null);
  return [
    `${getRemainingCount(slot)} on sale.`,
    slot.withheld > 0 && `${slot.withheld} kept back, as another slot is over its quota.`,
    slot.isRetired && 'No longer in the daily pattern.',
    waitingParties.length > 0 &&
      `${formatCount(waitingParties.length, 'group')} waiting (${formatPeople(sumBy(waitingParties, ({ count }) => count))}).`,
  ]
    .filter(Boolean)
    .join(' ');
}

function SlotCard({ slot, template }: { slot: Slot; template?: SlotTemplate }) {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card>
      <ListRow
        icon="clock-outline"
        title={formatTime(slot.startsAt)}
        description={`${slot.booked} booked · ${slot.held} held · quota ${slot.quota}`}
        onPress={() => setIsEditing(true)}
      />
      <ProgressLine label="Places taken" fraction={(slot.booked + slot.held) / Math.max(1, slot.quota)} />
      {slot.status === 'open' && <AppText variant="caption">{describeAvailability(slot)}</AppText>}
      {isEditing && <QuotaSheet slot={slot} template={template} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

function ClosureBanner({ date, closure }: { date: string; closure: Closure }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const reopening = useOperation('reopenDate');
  return (
    <Banner
      tone="warning"
      icon="boom-gate-outline"
      title={closure.isProcessed ? 'This date is closed' : 'Closed. Refunds are being started.'}
      message={closure.reason}
    >
      <Button label="Reopen this date" variant="outlined" isCompact onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={`Reopen ${formatShortDate(date)}?`}
          message="Sales start again. Bookings that the closure cancelled stay cancelled."
          confirmLabel="Reopen"
          cancelLabel="Keep it closed"
          status={reopening}
          onConfirm={() => reopening.run({ date })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Banner>
  );
}

interface SlotCalendarProps {
  slots: readonly Slot[];
  schedule: Schedule;
  today: string;
  selectedDate: string;
  onSelectDate: (date: string) => void;
}

function SlotCalendar({ slots, schedule, today, selectedDate, onSelectDate }: SlotCalendarProps) {
  const navigation = useNavigation();
  const [isAddingSlot, setIsAddingSlot] = useState(false);
  const closure = schedule.closuresByDate[selectedDate];
  // Extends past the booking window to the last closed date, so that every closure can be reopened.
  const dayCount = Math.max(
    BOOKING_WINDOW_DAYS,
    ...Object.keys(schedule.closuresByDate).map((date) => countDates(today, date)),
  );

  function getDayStatus(date: string): DayStatus {
    if (schedule.closuresByDate[date]) return { caption: 'Closed', isUnavailable: true };
    const bookedCount = slots
      .filter((slot) => slot.date === date)
      .reduce((total, slot) => total + slot.booked, 0);
    return { caption: `${bookedCount} sold` };
  }

  return (
    <>
      <Calendar
        dates={listDates(today, dayCount)}
        selectedDate={selectedDate}
        onSelect={onSelectDate}
        getDayStatus={getDayStatus}
      />
      <Section title={formatDate(selectedDate, 'cccc, d LLLL')}>
        {closure && <ClosureBanner key={selectedDate} date={selectedDate} closure={closure} />}
        {slots
          .filter((slot) => slot.date === selectedDate)
          .map((slot) => (
            <SlotCard
              key={slot.id}
              slot={slot}
              template={schedule.pattern.find(({ startTime }) => startTime === slot.startTime)}
            />
          ))}
        {!closure && (
          <Row canWrap gap="md">
            <Button label="Add a slot" icon="plus" variant="outlined" onPress={() => setIsAddingSlot(true)} />
            <Button
              label="Close this date"
              variant="outlined"
              isDestructive
              onPress={() => navigation.navigate('CloseDates', { date: selectedDate })}
            />
          </Row>
        )}
      </Section>
      {isAddingSlot && <AddSlotSheet date={selectedDate} onClose={() => setIsAddingSlot(false)} />}
    </>
  );
}

export function SlotsScreen({ navigation, route }: RouteProps<{ date: string } | undefined>) {
  const now = useNow();
  const today = toTrailDate(now);
  const slots = useSlots(now);
  const schedule = useLiveDocument('schedules', TREK_ID);
  const requestedDate = dateSchema.safeParse(route.params?.date).data ?? today;
  const needsSetup = schedule.data === null || schedule.data?.pattern.length === 0;
  return (
    <StaffTabScreen title="Slots">
      <OfflineBanner message="These figures may be out of date." />
      {needsSetup ? (
        <SetupChecklist />
      ) : (
        <DataView source={schedule}>
          {(scheduleData) => (
            <DataView source={slots}>
              {(slotData) => (
                <SlotCalendar
                  slots={slotData}
                  schedule={scheduleData}
                  today={today}
                  selectedDate={requestedDate < today ? today : requestedDate}
                  onSelectDate={(date) => navigation.setParams({ date })}
                />
              )}
            </DataView>
          )}
        </DataView>
      )}
    </StaffTabScreen>
  );
}
