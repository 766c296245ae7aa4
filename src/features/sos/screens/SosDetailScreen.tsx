import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ContactButton } from '@/components/ContactButton';
import { DataView } from '@/components/DataView';
import { Card, Column, DashedRule, DetailRow, Row, Section } from '@/components/Layout';
import type { RouteProps } from '@/components/RouteProps';
import { Screen } from '@/components/Screen';
import { ConfirmSheet } from '@/components/Sheet';
import { TONES } from '@/constants/colors';
import { useLiveDocument, useLiveQuery, useOperation } from '@/core/server';
import { formatDateTime, formatTime } from '@/domain/common/time';
import { getQuestions, listLatestRevisions } from '@/domain/declaration';
import { describePassengersOnTrail } from '@/domain/gate';
import { formatPosition, selectLatestPings, type SosEvent } from '@/domain/sos';
import { HealthSummary } from '@/features/declaration';
import { RouteMap } from '@/features/map';
import { useNow } from '@/lib/hooks/useNow';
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
          <HealthSummary questions={getQuestions(result.forms, declaration)} declaration={declaration} />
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
  const firstPosition = event.firstPosition?.at === event.locatedAt ? null : event.firstPosition;
  const markers = [
    ...(firstPosition ? [{ ...firstPosition, label: 'Help asked for here', color: TONES.warning.text }] : []),
    ...pings.map((ping) => ({ ...ping, label: 'Shared position', color: TONES.info.text })),
    ...listSosMarkers(event),
  ];
  return (
    <>
      <Card gap="sm">
        <SosEventSummary event={event} now={now} />
        {firstPosition && (
          <AppText variant="caption" selectable>
            First position: {formatPosition(firstPosition)}, {formatDateTime(firstPosition.at)}
          </AppText>
        )}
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

export function SosDetailScreen({ route }: RouteProps<{ sosId: string }>) {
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
