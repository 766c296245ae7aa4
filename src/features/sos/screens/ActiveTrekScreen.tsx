import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button, IconButton } from '@/components/Button';
import { DataView } from '@/components/DataView';
import { EmptyState } from '@/components/EmptyState';
import { Facts } from '@/components/Facts';
import { Card, Section } from '@/components/Layout';
import type { BookingRouteProps } from '@/components/RouteProps';
import { Screen } from '@/components/Screen';
import { SwitchRow } from '@/components/Toggles';
import { useProfileStore } from '@/core/account';
import { useBooking } from '@/core/booking';
import { trackPosition, useIsSosOffered, usePositionStore, useSharingStore } from '@/core/sos';
import { type Booking, hasUsableTicket } from '@/domain/booking';
import { formatAge, formatDuration, formatTime } from '@/domain/common/time';
import { formatPosition } from '@/domain/sos';
import { CriticalNoticeBanner, TripNotices } from '@/features/notice';
import { OwnReports, ReportSightingButton, WildlifeMap } from '@/features/sighting';
import { FieldGuideLink } from '@/features/trail';
import { useLocationPermission } from '@/lib/device/permissionStore';
import { useNow } from '@/lib/hooks/useNow';
import { SosPanel } from '../components/SosPanel';
import { useWalkingDirection } from '../useWalkingDirection';

function SharingToggle({ bookingId, hasEntered }: { bookingId: string; hasEntered: boolean }) {
  const { isEnabledByBooking } = useSharingStore();
  const isEnabledByDefault = useProfileStore((state) => state.preferences.shareLocationDefault);
  const isGranted = useLocationPermission() === 'granted';
  const hasFailed = usePositionStore((state) => state.hasSharingFailed);

  async function setSharing(isEnabled: boolean): Promise<void> {
    if (isEnabled && !(await useLocationPermission.request())) return;
    await useSharingStore.update({ isEnabledByBooking: { ...isEnabledByBooking, [bookingId]: isEnabled } });
  }

  return (
    <Card>
      <SwitchRow
        label="Share my location"
        description={
          hasEntered
            ? 'With the control room, every 5 minutes, until you exit.'
            : "Sharing starts when the gate's record of your entry reaches this phone. Both need signal for that."
        }
        value={isGranted && (isEnabledByBooking[bookingId] ?? isEnabledByDefault)}
        onChange={setSharing}
      />
      {hasFailed && (
        <Banner tone="danger" message="Sharing could not start. Check that location services are on." />
      )}
    </Card>
  );
}

function PositionSection({ booking, now }: { booking: Booking; now: number }) {
  const permission = useLocationPermission();
  const position = usePositionStore((state) => state.position);
  const direction = useWalkingDirection(position, booking, now);
  useFocusEffect(useCallback(() => (permission === 'granted' ? trackPosition() : undefined), [permission]));
  return (
    <Section title="Where you are">
      <WildlifeMap now={now} position={position} direction={direction} />
      <AppText variant="caption" selectable>
        {position
          ? `${formatPosition(position)}, ${formatAge(position.at, now)}`
          : 'Your position is not known yet.'}
      </AppText>
    </Section>
  );
}

function ActiveTrek({ booking, now }: { booking: Booking; now: number }) {
  const permission = useLocationPermission();
  const enteredAt = booking.status === 'entered' ? booking.enteredAt : null;
  return (
    <>
      <CriticalNoticeBanner booking={booking} />
      {enteredAt !== null && (
        <Card>
          <Facts
            facts={[
              { label: 'On the trail', value: formatDuration(now - enteredAt) },
              { label: 'Entered at', value: formatTime(enteredAt) },
            ]}
          />
        </Card>
      )}
      {booking.status === 'exited' && (
        <Banner
          tone="success"
          icon="flag-checkered"
          title="Your exit is recorded"
          message="Routine location sharing has stopped. If you still need help, SOS is below."
        />
      )}
      {permission === 'undetermined' && (
        <Banner
          tone="info"
          icon="crosshairs-gps"
          message="Allow location now, so that an SOS can say where you are."
        >
          <Button label="Allow location" isCompact onPress={() => useLocationPermission.request()} />
        </Banner>
      )}
      <SosPanel booking={booking} />
      <PositionSection booking={booking} now={now} />
      <ReportSightingButton />
      {hasUsableTicket(booking) && <SharingToggle bookingId={booking.id} hasEntered={enteredAt !== null} />}
      <TripNotices startsAt={now} />
      <OwnReports />
      <FieldGuideLink />
    </>
  );
}

export function ActiveTrekScreen({ navigation, route }: BookingRouteProps) {
  const now = useNow();
  const source = useBooking(route.params.bookingId);
  const isSosOffered = useIsSosOffered(source.data, now);
  return (
    <Screen
      title="Active trek"
      headerAction={
        <IconButton
          icon="qrcode"
          label="Show ticket"
          onPress={() => navigation.popTo('Ticket', route.params)}
        />
      }
    >
      <DataView source={source}>
        {(booking) => {
          if (isSosOffered) return <ActiveTrek booking={booking} now={now} />;
          if (booking.status === 'exited')
            return (
              <EmptyState
                icon="flag-checkered"
                title="Welcome back"
                message="Your exit is recorded, and location sharing has stopped."
              />
            );
          return (
            <EmptyState
              icon="hiking"
              title="This trek is not active"
              message="SOS is here on the day of your trek. In any emergency, call 112."
            />
          );
        }}
      </DataView>
    </Screen>
  );
}
