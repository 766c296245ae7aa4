import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DataView } from '@/components/DataView';
import { Deferred } from '@/components/Deferred';
import { EmptyState } from '@/components/EmptyState';
import { Facts } from '@/components/Facts';
import { Card, Column, Section } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { RidgeDrawing } from '@/components/RidgeDrawing';
import { Screen } from '@/components/Screen';
import { COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { useBookings } from '@/core/booking';
import { useTrailStore } from '@/core/trail';
import { findTrekDayTicket, getTripStatus } from '@/domain/booking';
import { formatRupees } from '@/domain/common/money';
import { formatNumber, formatPeople } from '@/domain/common/text';
import { formatShortDate, formatTime } from '@/domain/common/time';
import { DIFFICULTY_LABELS, type Trek } from '@/domain/trail';
import { OfflineBanner } from '@/features/shell';
import { WildlifeMap } from '@/features/sighting';
import { Briefing, FieldGuideLink, WeatherPanel } from '@/features/trail';
import { useNow } from '@/lib/hooks/useNow';
import { ExploreNotices } from './ExploreNotices';

function TrekCard({ trek }: { trek: Trek }) {
  return (
    <Card gap="none" style={styles.trekCard}>
      <RidgeDrawing />
      <Column gap="lg" style={styles.trekSheet}>
        <Column gap="xs">
          <AppText variant="title" role="heading" isScaleLimited>
            {trek.name}
          </AppText>
          <AppText variant="label" color={COLORS.primary}>
            Run by {trek.operatorName}
          </AppText>
          {trek.summary ? <AppText variant="caption">{trek.summary}</AppText> : null}
        </Column>
        <Facts
          facts={[
            { icon: 'speedometer', label: 'Difficulty', value: DIFFICULTY_LABELS[trek.difficulty] },
            {
              icon: 'image-filter-hdr',
              label: 'Altitude',
              value: `${formatNumber(trek.altitudeM)} m`,
            },
            { icon: 'map-marker-distance', label: 'Distance', value: `${trek.distanceKm} km` },
            { icon: 'clock-outline', label: 'Duration', value: `${trek.durationH} h` },
          ]}
        />
      </Column>
    </Card>
  );
}

function TrekDayLink({ now }: { now: number }) {
  const navigation = useNavigation();
  const bookings = useBookings();
  const todaysTicket = findTrekDayTicket(bookings, now);
  const ticket =
    todaysTicket ??
    bookings
      .filter((booking) => getTripStatus(booking, now) === 'confirmed')
      .sort((first, second) => first.startsAt - second.startsAt)[0];
  if (!ticket) return null;
  const params = { bookingId: ticket.id };
  return (
    <Card>
      {ticket.status === 'entered' ? (
        <ListRow
          icon="hiking"
          title="You are on the trail"
          description="Open the map and SOS"
          onPress={() => navigation.navigate('ActiveTrek', params)}
        />
      ) : (
        <ListRow
          icon="qrcode"
          title={todaysTicket ? 'Your trek is today' : 'Your next trek'}
          description={`${formatShortDate(ticket.date)} · ${formatTime(ticket.startsAt)} · ${formatPeople(ticket.count)}`}
          onPress={() => navigation.navigate('Ticket', params)}
        />
      )}
    </Card>
  );
}

export function ExploreScreen() {
  const now = useNow();
  const { trek, updatedAt } = useTrailStore();
  const navigation = useNavigation();
  const footer = trek && (
    <Button
      label={`Book a pass · ${formatRupees(trek.farePerAdult)}`}
      onPress={() => navigation.navigate('Tabs', { screen: 'Book' })}
    />
  );
  return (
    <Screen title="Explore" isTab footer={footer}>
      <OfflineBanner />
      <ExploreNotices now={now} />
      <TrekDayLink now={now} />
      {trek === null && updatedAt !== null ? (
        <EmptyState
          icon="calendar-clock"
          title="Booking has not opened"
          message="The trail office is still setting things up. Please check back."
        />
      ) : (
        <DataView source={{ data: trek ?? undefined, error: null }}>
          {(data) => (
            <>
              <TrekCard trek={data} />
              <Deferred>
                {() => (
                  <>
                    <Section title="Weather at the summit">
                      <WeatherPanel now={now} />
                    </Section>
                    <Section title="Route">
                      <WildlifeMap now={now} />
                    </Section>
                    <Briefing />
                  </>
                )}
              </Deferred>
            </>
          )}
        </DataView>
      )}
      <Deferred>{() => <FieldGuideLink />}</Deferred>
    </Screen>
  );
}

const styles = StyleSheet.create({
  trekCard: { padding: 0, overflow: 'hidden', borderRadius: RADII.sheet },
  trekSheet: {
    marginTop: -20,
    padding: SPACING.lg,
    borderRadius: RADII.sheet,
    backgroundColor: COLORS.surface,
  },
});
