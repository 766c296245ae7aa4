import { useRef } from 'react';
import type { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { ErrorBanner } from '@/components/Banner';
import { Button, IconButton } from '@/components/Button';
import { DataView } from '@/components/DataView';
import { Deferred } from '@/components/Deferred';
import { EmptyState } from '@/components/EmptyState';
import type { BookingRouteProps } from '@/components/RouteProps';
import { Screen } from '@/components/Screen';
import { COLORS } from '@/constants/colors';
import { useNeedsSignIn } from '@/core/account';
import { useBooking } from '@/core/booking';
import { useIsSosOffered } from '@/core/sos';
import { useTrailStore } from '@/core/trail';
import {
  areInvitationsOpen,
  getTripStatus,
  hasUsableTicket,
  isOrganiser,
  isPaid,
  isUpcoming,
} from '@/domain/booking';
import { formatBookingId } from '@/domain/common/bookingId';
import { describeReporting } from '@/domain/trail';
import { NotificationPrompt } from '@/features/alert';
import { ChangeBooking } from '@/features/change';
import { GroupInvitations } from '@/features/companion';
import { CriticalNoticeBanner, TripNotices } from '@/features/notice';
import { RefundList } from '@/features/payment';
import { Briefing } from '@/features/trail';
import { useHasPainted } from '@/lib/afterPaint';
import { deviceFiles } from '@/lib/device/files';
import { useAction } from '@/lib/hooks/useAction';
import { useNow } from '@/lib/hooks/useNow';
import { SaveGroupOffer } from '../components/SaveGroupOffer';
import { TicketDetails } from '../components/TicketDetails';
import { TicketExports } from '../components/TicketExports';
import { TicketPass } from '../components/TicketPass';
import { TicketStatus } from '../components/TicketStatus';
import { useTicketDisplay } from '../hooks/useTicketDisplay';

export function TicketScreen({ navigation, route }: BookingRouteProps) {
  const { bookingId } = route.params;
  const now = useNow();
  const source = useBooking(bookingId);
  const needsSignIn = useNeedsSignIn();
  const trek = useTrailStore((state) => state.trek);
  const passRef = useRef<View>(null);
  const sharing = useAction(
    async () =>
      passRef.current && deviceFiles.exportImage(`Shola Pass ${formatBookingId(bookingId)}`, passRef.current),
  );
  const booking = source.data;
  const isSosOffered = useIsSosOffered(booking, now);
  useTicketDisplay(
    useHasPainted() && booking !== undefined && hasUsableTicket(booking) && isUpcoming(booking, now),
  );

  if (!booking) {
    return (
      <Screen
        title="Ticket"
        footer={
          needsSignIn && (
            <Button label="Sign in" onPress={() => navigation.navigate('SignIn', { shouldReturn: true })} />
          )
        }
      >
        <DataView source={source} />
      </Screen>
    );
  }

  if (booking.isDiscarded && !isOrganiser(booking)) {
    return (
      <Screen title="Ticket">
        <EmptyState
          icon="account-off-outline"
          tone="neutral"
          title="You are no longer on this booking"
          message={`If that is a mistake, speak to ${booking.leadName}.`}
        />
      </Screen>
    );
  }

  const isEntered = booking.status === 'entered';
  const isConfirmed = getTripStatus(booking, now) === 'confirmed';
  const footer = isSosOffered && (
    <Button
      label={isEntered ? 'Active trek and SOS' : 'Trail map and SOS'}
      icon="lifebuoy"
      variant={isEntered ? 'filled' : 'outlined'}
      onPress={() => navigation.navigate('ActiveTrek', { bookingId })}
    />
  );
  const shareButton = hasUsableTicket(booking) ? (
    <IconButton icon="share-variant-outline" label="Share as a picture" onPress={sharing.run} />
  ) : undefined;

  return (
    // The key scrolls back to the pass when the pass changes.
    <Screen
      key={`${booking.cancelledAt}/${booking.qrPayload}`}
      title="Ticket"
      headerAction={shareButton}
      footer={footer}
    >
      <ErrorBanner error={sharing.error} />
      <TicketPass ref={passRef} booking={booking}>
        {isConfirmed && (
          <AppText variant="label" color={COLORS.primaryDark} isCentered>
            {describeReporting(trek, booking.startsAt)}
          </AppText>
        )}
      </TicketPass>
      <TicketStatus booking={booking} now={now} />
      <CriticalNoticeBanner booking={booking} />
      <Deferred>
        {() => (
          <>
            {(isOrganiser(booking) ? isPaid(booking) : hasUsableTicket(booking)) && (
              <TicketExports booking={booking} now={now} />
            )}
            <RefundList refunds={booking.refunds} />
            {isOrganiser(booking) && areInvitationsOpen(booking, now) && (
              <GroupInvitations booking={booking} />
            )}
            {isConfirmed && isOrganiser(booking) && <SaveGroupOffer booking={booking} />}
            {isUpcoming(booking, now) && <TripNotices startsAt={Math.max(booking.startsAt, now)} />}
            {isConfirmed && <NotificationPrompt />}
            {isConfirmed && <Briefing startsAt={booking.startsAt} />}
            {isPaid(booking) && <TicketDetails booking={booking} now={now} />}
            {isConfirmed && isOrganiser(booking) && <ChangeBooking booking={booking} now={now} />}
          </>
        )}
      </Deferred>
    </Screen>
  );
}
