import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useBookings } from '@/core/booking';
import { hasUsableTicket, isSosAvailable, isUpcoming } from '@/domain/booking';
import { SosPanel } from '@/features/sos';
import { TicketPass } from '@/features/trips';
import { useNow } from '@/lib/hooks/useNow';
import { logError } from '@/lib/logger';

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

/** A link or a launch puts parent screens beneath the visible one. They render when first shown. */
function LazyScreen({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) setWasFocused(true);
  return wasFocused ? children : null;
}

export function renderScreenBoundary({ children }: { children: ReactElement }) {
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={(error) => logError('screen_crashed', error)}>
      <LazyScreen>{children}</LazyScreen>
    </ErrorBoundary>
  );
}
