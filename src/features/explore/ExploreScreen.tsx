import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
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
import { useNoticeStore } from '@/core/notice';
import { useTrailStore } from '@/core/trail';
import { findTrekDayTicket } from '@/domain/booking';
import { formatRupees } from '@/domain/common/money';
import { formatNumber } from '@/domain/common/text';
import { listExploreNotices } from '@/domain/notice';
import { DIFFICULTY_LABELS, type Trek } from '@/domain/trail';
import { RouteMap } from '@/features/map';
import { NoticeLinks } from '@/features/notice';
import { OfflineBanner } from '@/features/shell';
import { Briefing, FieldGuideLink, WeatherPanel } from '@/features/trail';
import { useNow } from '@/lib/hooks/useNow';

const COLLAPSED_NOTICE_COUNT = 4;

function TrekCard({ trek }: { trek: Trek }) {
  const navigation = useNavigation();
  return (
    <Card gap="none" style={styles.trekCard}>
      <RidgeDrawing />
      <Column gap="lg" style={styles.trekSheet}>
        <Column gap="xs">
          <AppText variant="title" role="heading" isScaleLimited>
            {trek.name}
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
        <Button
          label={`Book a pass · ${formatRupees(trek.farePerAdult)}`}
          onPress={() => navigation.navigate('Tabs', { screen: 'Book' })}
        />
      </Column>
    </Card>
  );
}

function TrekDayLink({ now }: { now: number }) {
  const navigation = useNavigation();
  const ticket = findTrekDayTicket(useBookings(), now);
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
          title="Your trek is today"
          description="Open your ticket"
          onPress={() => navigation.navigate('Ticket', params)}
        />
      )}
    </Card>
  );
}

export function ExploreScreen() {
  const now = useNow();
  const { trek, updatedAt } = useTrailStore();
  const notices = useNoticeStore((state) => state.notices);
  const [isExpanded, setIsExpanded] = useState(false);
  const exploreNotices = listExploreNotices(notices, now);
  const visibleNotices = isExpanded
    ? exploreNotices
    : exploreNotices.filter(
        (notice, index) => index < COLLAPSED_NOTICE_COUNT || notice.severity === 'critical',
      );

  return (
    <Screen title="Explore" isTab>
      <OfflineBanner />
      <NoticeLinks notices={visibleNotices} />
      {visibleNotices.length < exploreNotices.length && (
        <Button
          label={`Show all ${exploreNotices.length} notices`}
          variant="text"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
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
                    <Briefing />
                    <Section title="Route">
                      <RouteMap />
                    </Section>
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
