import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useBookings } from '@/core/booking/useBookings';
import { useNow } from '@/lib/hooks/useNow';
import { hasUsableTicket, isSosAvailable, isUpcoming } from '@/domain/booking/booking';
import { SosPanel } from '@/features/sos/components/SosPanel';
import { TicketPass } from '@/features/trips/components/TicketPass';

/** Draws the next ticket and SOS itself, because the screen that crashed may be the one that has them. */
function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const navigation = useNavigation();
  const now = useNow();
  const bookings = [...useBookings()].sort((first, second) => first.startsAt - second.startsAt);
  const ticket = bookings.find((booking) => hasUsableTicket(booking) && isUpcoming(booking, now));
  const sosBooking = bookings.filter((booking) => isSosAvailable(booking, now)).at(-1);

  return (
    <Screen title="Shola Pass" isTab={navigation.getState()?.type === 'tab' || !navigation.canGoBack()}>
      <Banner tone="danger" title="This screen could not be shown" message="Your bookings are safe.">
        <Button label="Try again" isCompact onPress={resetErrorBoundary} />
      </Banner>
      <ErrorBoundary fallback={null}>{ticket && <TicketPass booking={ticket} />}</ErrorBoundary>
      <ErrorBoundary fallback={null}>{sosBooking && <SosPanel booking={sosBooking} />}</ErrorBoundary>
    </Screen>
  );
}

export function renderScreenBoundary({ children }: { children: ReactElement }) {
  return <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>;
}
