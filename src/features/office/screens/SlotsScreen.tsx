import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button, IconButton } from '@/components/Button';
import { Calendar, type DayStatus } from '@/components/Calendar';
import { DataView } from '@/components/DataView';
import { Row, Section } from '@/components/Layout';
import type { RouteProps } from '@/components/RouteProps';
import { callOperation, useLiveDocument, useLiveQuery } from '@/core/server';
import { dateSchema } from '@/domain/common/fields';
import { sumBy } from '@/domain/common/objects';
import {
  addDays,
  BOOKING_WINDOW_DAYS,
  countDates,
  formatDate,
  listMonthDates,
  toTrailDate,
} from '@/domain/common/time';
import { selectRefundsByStatus } from '@/domain/payment';
import { type Schedule, selectSlots, type Slot, TREK_ID } from '@/domain/trail';
import { OfflineBanner, StaffTabScreen } from '@/features/shell';
import { AddSlotSheet, SetupChecklist } from '@/features/trail';
import { useAction } from '@/lib/hooks/useAction';
import { useNow } from '@/lib/hooks/useNow';
import { ClosureBanner } from '../components/ClosureBanner';
import { ManifestButtons } from '../components/ManifestButtons';
import { SlotCard } from '../components/SlotCard';

function FailedRefundBanner() {
  const navigation = useNavigation();
  const { data: refunds = [] } = useLiveQuery({ ...selectRefundsByStatus('failed'), limit: 1 });
  if (refunds.length === 0) return null;
  return (
    <Banner tone="danger" title="A refund has failed">
      <Button
        label="Open Refunds"
        variant="outlined"
        isCompact
        onPress={() => navigation.navigate('Refunds')}
      />
    </Banner>
  );
}

function DateSlots({
  date,
  slots,
  schedule,
  today,
}: {
  date: string;
  slots: readonly Slot[];
  schedule: Schedule;
  today: string;
}) {
  const navigation = useNavigation();
  const [isAddingSlot, setIsAddingSlot] = useState(false);
  const reopening = useAction(() => callOperation('reopenDate', { date }));
  const closure = schedule.closuresByDate[date];
  const isPast = date < today;
  const isInWindow = countDates(today, date) <= BOOKING_WINDOW_DAYS;
  return (
    <Section title={formatDate(date, 'cccc, d LLLL')}>
      {closure && <ClosureBanner noun="date" closure={closure} reopening={reopening} />}
      {slots.map((slot) => (
        <SlotCard
          key={slot.id}
          slot={slot}
          isPast={isPast}
          template={schedule.pattern.find(({ startTime }) => startTime === slot.startTime)}
        />
      ))}
      {slots.length > 0 ? (
        <ManifestButtons date={date} />
      ) : (
        <AppText variant="caption">
          {isInWindow ? 'This date has no slots.' : `Slots open ${BOOKING_WINDOW_DAYS} days ahead.`}
        </AppText>
      )}
      {!closure && !isPast && (
        <Row canWrap gap="md">
          {isInWindow && (
            <Button label="Add a slot" icon="plus" variant="outlined" onPress={() => setIsAddingSlot(true)} />
          )}
          <Button
            label="Close this date"
            variant="outlined"
            isDestructive
            onPress={() => navigation.navigate('CloseDates', { date })}
          />
        </Row>
      )}
      {isAddingSlot && <AddSlotSheet date={date} onClose={() => setIsAddingSlot(false)} />}
    </Section>
  );
}

function MonthView({
  schedule,
  today,
  selectedDate,
  onSelect,
}: {
  schedule: Schedule;
  today: string;
  selectedDate: string;
  onSelect: (date: string) => void;
}) {
  const dates = listMonthDates(selectedDate);
  const [firstDate = selectedDate, lastDate = selectedDate] = [dates[0], dates.at(-1)];
  const slots = useLiveQuery(selectSlots(firstDate, lastDate));
  const listSlots = (date: string) => slots.data?.filter((slot) => slot.date === date) ?? [];

  function getDayStatus(date: string): DayStatus {
    if (schedule.closuresByDate[date]) return { caption: 'Closed', isUnavailable: true };
    const bookedCount = sumBy(listSlots(date), ({ booked }) => booked);
    return bookedCount > 0 ? { caption: `${bookedCount} sold` } : {};
  }

  const monthButtons = (
    <Row>
      <IconButton
        icon="chevron-left"
        label="Previous month"
        onPress={() => onSelect(addDays(firstDate, -1))}
      />
      <IconButton icon="chevron-right" label="Next month" onPress={() => onSelect(addDays(lastDate, 1))} />
    </Row>
  );
  return (
    <>
      <Calendar
        title={formatDate(selectedDate, 'LLLL yyyy')}
        dates={dates}
        selectedDate={selectedDate}
        onSelect={onSelect}
        getDayStatus={getDayStatus}
        headerAction={monthButtons}
      />
      <DataView source={slots}>
        {() => (
          <DateSlots
            key={selectedDate}
            date={selectedDate}
            slots={listSlots(selectedDate)}
            schedule={schedule}
            today={today}
          />
        )}
      </DataView>
    </>
  );
}

export function SlotsScreen({ navigation, route }: RouteProps<{ date: string } | undefined>) {
  const today = toTrailDate(useNow());
  const schedule = useLiveDocument('schedules', TREK_ID);
  const selectedDate = dateSchema.safeParse(route.params?.date).data ?? today;
  const needsSetup = schedule.data === null || schedule.data?.pattern.length === 0;
  return (
    <StaffTabScreen
      title="Slots"
      footer={
        !needsSetup && (
          <Button
            label="Find a booking"
            icon="magnify"
            variant="outlined"
            onPress={() => navigation.navigate('Bookings')}
          />
        )
      }
    >
      <OfflineBanner message="These figures may be out of date." />
      <FailedRefundBanner />
      {needsSetup ? (
        <SetupChecklist />
      ) : (
        <DataView source={schedule}>
          {(data) => (
            <MonthView
              schedule={data}
              today={today}
              selectedDate={selectedDate}
              onSelect={(date) => navigation.setParams({ date })}
            />
          )}
        </DataView>
      )}
    </StaffTabScreen>
  );
}
