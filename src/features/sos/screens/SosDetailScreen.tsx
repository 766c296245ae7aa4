import { useState } from 'react';
import type { StackScreenProps } from '@/app/routes';
import { AppText } from '@/components/AppText';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ContactButton } from '@/components/ContactButton';
import { DataView } from '@/components/DataView';
import { Card, Column, DashedRule, DetailRow, Row, Section } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { ConfirmSheet } from '@/components/Sheet';
import { TONES } from '@/constants/colors';
import { useOperation } from '@/lib/hooks/useAction';
import { useNow } from '@/lib/hooks/useNow';
import { useLiveDocument, useLiveQuery } from '@/core/server/useServerData';
import { listLatestRevisions } from '@/domain/declaration/declaration';
import { selectLatestPings } from '@/domain/contract/queries';
import { describePassengersOnTrail } from '@/domain/gate/roster';
import { formatPosition, type SosEvent } from '@/domain/sos/sos';
import { formatDateTime, formatTime } from '@/domain/common/time';
import { HealthSummary } from '@/features/declaration/components/DeclarationRecordView';
import { RouteMap } from '@/features/map/RouteMap';
import { listSosMarkers, SosEventSummary } from '../components/SosEventSummary';

function RescueNotes({ bookingId }: { bookingId: string }) {
  const { result, error, isPending, run } = useOperation('readDeclarations');
  if (!result) {
    return (
      <>
        <ErrorBanner error={error} />
        <Button
          label="Show health notes and contact"
          variant="outlined"
          isLoading={isPending}
          onPress={() => run({ bookingId })}
        />
        <AppText variant="caption" isCentered>
          This read is logged under your name.
        </AppText>
      </>
    );
  }
  return (
    <Card>
      <DetailRow label="Emergency contact" value={result.emergencyContact?.name ?? 'None given'} />
      {result.emergencyContact && <ContactButton contact={result.emergencyContact.phone} />}
      {listLatestRevisions(result.declarations).map((declaration) => (
        <Column key={declaration.id} gap="sm">
          <DashedRule />
          <AppText variant="strong">{declaration.passengerName}</AppText>
          <HealthSummary questions={result.form.questions} declaration={declaration} />
        </Column>
      ))}
    </Card>
  );
}

function SosDetail({ event }: { event: SosEvent }) {
  const now = useNow();
  const { data: pings = [] } = useLiveQuery(selectLatestPings(event.bookingId));
  const { data: rosterEntry } = useLiveDocument('roster', event.bookingId);
  const exitedAt = rosterEntry?.status === 'exited' ? rosterEntry.exitedAt : null;
  const markers = [
    ...pings.map((ping) => ({ ...ping, name: 'Shared positions', color: TONES.info.text })),
    ...listSosMarkers(event),
  ];
  return (
    <>
      <Card gap="sm">
        <SosEventSummary event={event} now={now} />
        <ContactButton contact={event.leadContact} />
      </Card>
      {exitedAt !== null && (
        <Banner tone="success" message={`The gate marked their exit on ${formatDateTime(exitedAt)}.`} />
      )}
      {markers.length > 0 && <RouteMap markers={markers} />}
      <Section title="For rescuers">
        {rosterEntry && <AppText>{describePassengersOnTrail(rosterEntry)}</AppText>}
        <RescueNotes bookingId={event.bookingId} />
      </Section>
      <Section title="Latest shared positions">
        {pings.length === 0 && <AppText variant="caption">This group has not shared its location.</AppText>}
        {pings.map((ping) => (
          <AppText key={ping.id} selectable>
            {formatTime(ping.at)} · {formatPosition(ping)}
          </AppText>
        ))}
      </Section>
    </>
  );
}

export function SosDetailScreen({ route }: StackScreenProps<'SosDetail'>) {
  const { sosId } = route.params;
  const source = useLiveDocument('sosEvents', sosId);
  const [isResolving, setIsResolving] = useState(false);
  const acknowledgement = useOperation('setSosStatus');
  const resolution = useOperation('setSosStatus', () => setIsResolving(false));
  const status = source.data?.status;

  const footer = status && status !== 'resolved' && (
    <>
      <ErrorBanner error={acknowledgement.error} />
      <Row canWrap gap="md">
        <Button label="Resolve" variant="outlined" onPress={() => setIsResolving(true)} />
        {status === 'open' && (
          <Button
            label="Acknowledge"
            isLoading={acknowledgement.isPending}
            onPress={() => acknowledgement.run({ sosId, status: 'acknowledged' })}
          />
        )}
      </Row>
    </>
  );
  return (
    <Screen title="SOS event" footer={footer}>
      <DataView source={source}>{(event) => <SosDetail event={event} />}</DataView>
      {isResolving && (
        <ConfirmSheet
          title="Resolve this SOS?"
          message="Do this only when the group is safe. They will see it as resolved."
          confirmLabel="Mark as resolved"
          cancelLabel="Keep it open"
          status={resolution}
          onConfirm={() => resolution.run({ sosId, status: 'resolved' })}
          onClose={() => setIsResolving(false)}
        />
      )}
    </Screen>
  );
}
