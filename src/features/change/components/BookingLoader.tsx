import { type ReactNode, useState } from 'react';
import { DataView } from '@/components/DataView';
import type { RouteProps } from '@/components/RouteProps';
import { Screen } from '@/components/Screen';
import { useBooking } from '@/core/booking';
import type { Booking } from '@/domain/booking';
import type { Passenger } from '@/domain/party';

interface BookingLoaderProps {
  title: string;
  bookingId: string;
  children: (booking: Booking) => ReactNode;
}

/** Renders `children`, a whole screen, once the booking is known. */
export function BookingLoader({ title, bookingId, children }: BookingLoaderProps) {
  const source = useBooking(bookingId);
  return source.data ? (
    children(source.data)
  ) : (
    <Screen title={title}>
      <DataView source={source} />
    </Screen>
  );
}

export type PassengerRouteProps = RouteProps<{ bookingId: string; passengerId: string }>;

interface PassengerLoaderProps {
  title: string;
  bookingId: string;
  passengerId: string;
  children: (booking: Booking, passenger: Passenger) => ReactNode;
}

/** Keeps the passenger as first loaded, so that the screen outlives their replacement. */
export function PassengerLoader({ title, bookingId, passengerId, children }: PassengerLoaderProps) {
  const source = useBooking(bookingId);
  const [passenger, setPassenger] = useState<Passenger>();
  const loadedPassenger = source.data?.passengers.find(({ id }) => id === passengerId);
  if (!passenger && loadedPassenger) setPassenger(loadedPassenger);
  if (source.data && passenger) return children(source.data, passenger);
  return (
    <Screen title={title}>
      <DataView source={{ ...source, data: source.data && null }} />
    </Screen>
  );
}
