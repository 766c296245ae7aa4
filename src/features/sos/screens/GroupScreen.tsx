import { type PropsWithChildren, useState } from 'react';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ContactButton } from '@/components/ContactButton';
import { DataView } from '@/components/DataView';
import { Card, Row } from '@/components/Layout';
import { ReasonSheet } from '@/components/ReasonSheet';
import type { BookingRouteProps } from '@/components/RouteProps';
import { Screen } from '@/components/Screen';
import { useRole } from '@/core/account';
import { useQueuedMarks, useRosterEntries } from '@/core/gate';
import { useLiveDocument, useOperation } from '@/core/server';
import { describeHeadcount } from '@/domain/booking';
import { formatBookingId } from '@/domain/common/bookingId';
import { formatPeople } from '@/domain/common/text';
import { formatDateTime, formatDuration, toEpochMs, toTrailDate } from '@/domain/common/time';
import { OPERATIONS } from '@/domain/contract';
import {
  applyQueuedMarks,
  canMark,
  type GateMode,
  isOverdue,
  type RosterEntry,
  toCheckedTicket,
} from '@/domain/gate';
import { formatVehicle } from '@/domain/party';
import { getSlotTime } from '@/domain/trail';
import {
  AcknowledgeOverdueButton,
  listGroupWarnings,
  MarkHistory,
  MarkSheet,
  RosterPassengerRow,
} from '@/features/gate';
import { OfflineBanner } from '@/features/shell';
import { useNow } from '@/lib/hooks/useNow';
import { GroupTrack } from '../components/GroupTrack';
import { RescueNotes } from '../components/RescueNotes';

const TITLE = 'Group';

function GroupDetails({ entry, now, children }: PropsWithChildren<{ entry: RosterEntry; now: number }>) {
  const headline =
    entry.status === 'confirmed' ? `${formatPeople(entry.count)} expected` : describeHeadcount(entry);
  return (
    <>
      {isOverdue(entry, now) && (
        <Banner
          tone="danger"
          title="Overdue"
          message={`Out for ${formatDuration(now - (entry.enteredAt ?? now))}.`}
        />
      )}
      {listGroupWarnings(entry).map((warning) => (
        <Banner key={warning} tone="warning" message={warning} />
      ))}
      <Card gap="sm">
        <AppText variant="heading">{entry.status === 'cancelled' ? 'Cancelled' : headline}</AppText>
        <AppText variant="caption" selectable>
          {formatBookingId(entry.id)} · {formatDateTime(toEpochMs(entry.date, getSlotTime(entry.slotId)))} ·{' '}
          {formatVehicle(entry.vehicle)}
        </AppText>
        {entry.passengers.map((passenger) => (
          <RosterPassengerRow key={passenger.id} entry={entry} passenger={passenger} />
        ))}
        {entry.leadContact ? (
          <>
            <AppText variant="label">Organiser: {entry.leadName}</AppText>
            <ContactButton contact={entry.leadContact} />
          </>
        ) : null}
      </Card>
      {children}
      <MarkHistory entry={entry} now={now} />
    </>
  );
}

function CheckerGroup({ bookingId }: { bookingId: string }) {
  const now = useNow();
  const storedEntry = useRosterEntries().find(({ id }) => id === bookingId);
  const source = useLiveDocument('roster', storedEntry ? null : bookingId);
  const entry = storedEntry ?? source.data;
  const [mode, setMode] = useState<GateMode | null>(null);
  const footer = entry && (
    <Row canWrap gap="md">
      {canMark(toCheckedTicket(entry), 'entry', toTrailDate(now)) && (
        <Button label="Admit" onPress={() => setMode('entry')} />
      )}
      {entry.status === 'entered' && <Button label="Exit" onPress={() => setMode('exit')} />}
    </Row>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <DataView source={{ ...source, data: entry }}>
        {(data) => <GroupDetails entry={data} now={now} />}
      </DataView>
      {entry && mode && <MarkSheet entry={entry} mode={mode} onClose={() => setMode(null)} />}
    </Screen>
  );
}

function OfficeGroup({ bookingId }: { bookingId: string }) {
  const now = useNow();
  const source = useLiveDocument('roster', bookingId);
  const queuedMarks = useQueuedMarks();
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmation = useOperation('confirmSafe', () => setIsConfirming(false));
  return (
    <Screen
      title={TITLE}
      footer={
        source.data?.status === 'entered' && (
          <Button
            label="Confirm safe"
            icon="shield-check-outline"
            variant="outlined"
            onPress={() => setIsConfirming(true)}
          />
        )
      }
    >
      <OfflineBanner message="This may be out of date." />
      <DataView source={source}>
        {(entry) => (
          <GroupDetails entry={applyQueuedMarks(entry, queuedMarks)} now={now}>
            <AcknowledgeOverdueButton entry={entry} />
            <GroupTrack bookingId={bookingId} />
            <RescueNotes bookingId={bookingId} />
          </GroupDetails>
        )}
      </DataView>
      {isConfirming && (
        <ReasonSheet
          title="Is everyone safe?"
          message="Everyone who is still out is marked as back, and the overdue alerts stop. It is logged under your name."
          fieldLabel="How do you know?"
          confirmLabel="Record as confirmed safe"
          schema={OPERATIONS.confirmSafe.input.shape.note}
          status={confirmation}
          onConfirm={(note) => confirmation.run({ bookingId, note })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

export function GroupScreen({ route }: BookingRouteProps) {
  return useRole() === 'admin' ? <OfficeGroup {...route.params} /> : <CheckerGroup {...route.params} />;
}
