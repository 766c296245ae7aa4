import { useNavigation } from '@react-navigation/native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DataView, LoadMoreButton } from '@/components/DataView';
import { Disclosure } from '@/components/Disclosure';
import { EmptyState } from '@/components/EmptyState';
import { Card, Section } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { usePagedQuery } from '@/core/server';
import { useControlRoomStore } from '@/core/sos';
import { listOnTrail } from '@/domain/gate';
import { selectResolvedSosEvents, type SosEvent } from '@/domain/sos';
import { NotificationPrompt } from '@/features/alert';
import { AcknowledgeOverdueButton, GateDeviceList, GroupRow } from '@/features/gate';
import { RouteMap } from '@/features/map';
import { OfflineBanner, StaffTabScreen } from '@/features/shell';
import { AlarmChannelBanner } from '@/features/system';
import { useNow } from '@/lib/hooks/useNow';
import { listSosMarkers, SosEventSummary } from '../components/SosEventSummary';

function compareByUrgency(first: SosEvent, second: SosEvent): number {
  return (
    Number(second.status === 'open') - Number(first.status === 'open') || first.createdAt - second.createdAt
  );
}

function SosEventCards({
  events,
  now,
  getPinLabel,
}: {
  events: readonly SosEvent[];
  now: number;
  getPinLabel?: (event: SosEvent) => string | undefined;
}) {
  const navigation = useNavigation();
  return events.map((event) => (
    <Touchable
      key={event.id}
      label={`SOS from ${event.leadName}, ${event.status}`}
      onPress={() => navigation.navigate('SosDetail', { sosId: event.id })}
    >
      <Card gap="sm">
        <SosEventSummary event={event} now={now} pinLabel={getPinLabel?.(event)} />
      </Card>
    </Touchable>
  ));
}

function ResolvedEvents({ now }: { now: number }) {
  const events = usePagedQuery(selectResolvedSosEvents());
  return (
    <>
      <DataView source={events}>
        {(data) =>
          data.length > 0 ? (
            <SosEventCards events={data} now={now} />
          ) : (
            <AppText variant="caption">None yet.</AppText>
          )
        }
      </DataView>
      <LoadMoreButton pager={events} />
    </>
  );
}

export function SosListScreen() {
  const now = useNow();
  const navigation = useNavigation();
  const { unresolvedEvents, overdueEntries } = useControlRoomStore();
  // Numbered by age, so that a number does not move to another event when one is acknowledged.
  const eventsByAge = [...(unresolvedEvents ?? [])].sort(
    (first, second) => first.createdAt - second.createdAt,
  );
  const getPinLabel = (event: SosEvent) =>
    eventsByAge.length > 1 ? String(eventsByAge.indexOf(event) + 1) : undefined;
  const markers = eventsByAge.flatMap((event) => listSosMarkers(event, getPinLabel(event)));
  return (
    <StaffTabScreen
      title="SOS"
      footer={
        <Button
          label="Who is on the trail"
          icon="hiking"
          variant="outlined"
          onPress={() => navigation.navigate('OfficeOnTrail')}
        />
      }
    >
      <OfflineBanner message="A new SOS will not appear here until you are connected." />
      <AlarmChannelBanner />
      <NotificationPrompt message="Get an alert on this phone for each SOS while the app is open." />
      <DataView source={{ data: unresolvedEvents, error: null }}>
        {(events) =>
          events.length + overdueEntries.length === 0 ? (
            <EmptyState
              icon="shield-check-outline"
              title="No open SOS"
              message="Requests for help and overdue groups appear here at once."
            />
          ) : (
            <SosEventCards events={[...events].sort(compareByUrgency)} now={now} getPinLabel={getPinLabel} />
          )
        }
      </DataView>
      {markers.length > 0 && <RouteMap markers={markers} />}
      {overdueEntries.length > 0 && (
        <Section title="Overdue groups">
          {listOnTrail(overdueEntries).map((entry) => (
            <GroupRow key={entry.id} entry={entry} now={now}>
              <AcknowledgeOverdueButton entry={entry} />
            </GroupRow>
          ))}
        </Section>
      )}
      <GateDeviceList />
      <Disclosure title="Resolved events" icon="history">
        <ResolvedEvents now={now} />
      </Disclosure>
    </StaffTabScreen>
  );
}
