import { AppText } from '@/components/AppText';
import { ErrorBanner } from '@/components/Banner';
import { Section } from '@/components/Layout';
import { TONES } from '@/constants/colors';
import { useLiveQuery } from '@/core/server';
import { formatAge } from '@/domain/common/time';
import { formatPosition, selectLatestPings } from '@/domain/sos';
import { type MapMarker, RouteMap } from '@/features/map';
import { useNow } from '@/lib/hooks/useNow';

/** The map of a group's shared positions, with each person's last one and its age. */
export function GroupTrack({
  bookingId,
  markers = [],
}: {
  bookingId: string;
  markers?: readonly MapMarker[];
}) {
  const now = useNow();
  const { data: pings, error } = useLiveQuery(selectLatestPings(bookingId));
  const tracks = [...new Set(pings?.map(({ userId }) => userId))].map(
    (userId) => pings?.filter((ping) => ping.userId === userId) ?? [],
  );
  const lastPings = tracks
    .flatMap((track) => track.slice(0, 1))
    .filter((ping) => !markers.some(({ lat, lon }) => lat === ping.lat && lon === ping.lon))
    .map((ping) => ({
      ...ping,
      label: `${ping.name ?? 'Organiser'}, ${formatAge(ping.at, now)}`,
      color: TONES.info.text,
    }));
  const allMarkers = [...markers, ...lastPings];
  return (
    <Section title="Where they are">
      {allMarkers.length > 0 && <RouteMap markers={allMarkers} tracks={tracks} focus={allMarkers[0]} />}
      {lastPings.map((ping) => (
        <AppText key={ping.id} selectable>
          {ping.label}: {formatPosition(ping)}
        </AppText>
      ))}
      {pings?.length === 0 && (
        <AppText variant="caption">
          No track has arrived: location sharing is off, or the group has had no signal.
        </AppText>
      )}
      <ErrorBanner error={error} />
    </Section>
  );
}
