import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ContactButton } from '@/components/ContactButton';
import { DataView } from '@/components/DataView';
import { Card, Row, Section } from '@/components/Layout';
import type { RouteProps } from '@/components/RouteProps';
import { Screen } from '@/components/Screen';
import { ConfirmSheet } from '@/components/Sheet';
import { TONES } from '@/constants/colors';
import { useLiveDocument, useOperation } from '@/core/server';
import { formatDateTime } from '@/domain/common/time';
import { describePassengersOnTrail } from '@/domain/gate';
import { formatPosition, type SosEvent } from '@/domain/sos';
import { GroupLink } from '@/features/gate';
import { useNow } from '@/lib/hooks/useNow';
import { GroupTrack } from '../components/GroupTrack';
import { RescueNotes } from '../components/RescueNotes';
import { listSosMarkers, SosEventSummary } from '../components/SosEventSummary';

function SosDetail({ event }: { event: SosEvent }) {
  const now = useNow();

  const { data: rosterEntry } = useLiveDocument('roster', event.bookingId);
  const exitedAt = rosterEntry?.status === 'exited' ? rosterEntry.exitedAt : null;
  const firstPosition = event.firstPosition?.at === event.locatedAt ? null : event.firstPosition;
  const markers = [
    ...listSosMarkers(event),
    ...(firstPosition ? [{ ...firstPosition, label: 'Help asked for here', color: TONES.warning.text }] : []),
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
      <GroupTrack bookingId={event.bookingId} markers={markers} />
      <Section title="For rescuers">
        {rosterEntry && <AppText>{describePassengersOnTrail(rosterEntry)}</AppText>}
        <RescueNotes bookingId={event.bookingId} />
      </Section>
      <GroupLink bookingId={event.bookingId} />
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
