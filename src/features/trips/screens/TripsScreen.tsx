import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { Button } from '@/components/Button';
import { ChoiceGroup, toOptions } from '@/components/Choices';
import { LoadMoreButton } from '@/components/DataView';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { LIST_PROPS, Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useNeedsSignIn, useRole } from '@/core/account';
import { useBookingStore, useDraftStore } from '@/core/booking';
import { useWaitlistStore } from '@/core/waitlist';
import { type Booking, isPaid } from '@/domain/booking';
import { getOfferCutoff } from '@/domain/trail';
import { OfflineBanner } from '@/features/shell';
import { WaitlistCard } from '@/features/waitlist';
import { useIsOffline } from '@/lib/hooks/useIsOffline';
import { useNow } from '@/lib/hooks/useNow';
import { TripCard } from '../components/TripCard';
import { type TripFilter, useTrips } from '../hooks/useTrips';

const FILTER_OPTIONS = toOptions<TripFilter>({ upcoming: 'Upcoming', past: 'Past' });

function NoTrips({ filter }: { filter: TripFilter }) {
  const navigation = useNavigation();
  const needsSignIn = useNeedsSignIn();
  const canBook = useRole() === 'trekker';
  const message =
    filter === 'upcoming'
      ? 'Book a pass, and your ticket will be here, even with no signal.'
      : 'Finished and cancelled trips appear here.';
  return (
    <EmptyState icon="hiking" title="No trips yet" message={message}>
      {canBook && <Button label="Book" onPress={() => navigation.navigate('Tabs', { screen: 'Book' })} />}
      {needsSignIn && (
        <Button
          label="Sign in to see your trips"
          variant="text"
          onPress={() => navigation.navigate('SignIn', { shouldReturn: true })}
        />
      )}
    </EmptyState>
  );
}

export function TripsScreen() {
  const navigation = useNavigation();
  const now = useNow();
  const role = useRole();
  const [filter, setFilter] = useState<TripFilter>('upcoming');
  const { trips, history } = useTrips(filter, now);
  const isOffline = useIsOffline();
  const needsSignIn = useNeedsSignIn();
  const hasServerResult = useBookingStore((state) => state.hasServerResult);
  const draftBookingId = useDraftStore((state) => state.hold?.bookingId);
  const storedEntries = useWaitlistStore((state) => state.entries);
  const entries = filter === 'upcoming' ? storedEntries.filter((entry) => now < getOfferCutoff(entry)) : [];
  const isLoading = !isOffline && !needsSignIn && (!hasServerResult || history.isFetching);

  function openTrip(booking: Booking): void {
    if (booking.id === draftBookingId && !isPaid(booking)) navigation.navigate('Passengers');
    else navigation.navigate('Ticket', { bookingId: booking.id });
  }

  const emptyContent = isLoading ? <Skeleton /> : <NoTrips filter={filter} />;
  const pinnedContent = (
    <>
      <ChoiceGroup
        label="Trips to show"
        isLabelHidden
        options={FILTER_OPTIONS}
        value={filter}
        onChange={setFilter}
      />
      <OfflineBanner message="Showing the trips saved on this phone." />
    </>
  );
  return (
    <Screen
      title="Trips"
      isTab={role === 'trekker'}
      hasOwnScroll
      pinnedContent={pinnedContent}
      headerAction={
        <Button
          label="Join a trip"
          icon="account-multiple-plus-outline"
          variant="text"
          isCompact
          onPress={() => navigation.navigate('Join')}
        />
      }
    >
      <FlatList
        {...LIST_PROPS}
        data={trips}
        renderItem={({ item }) => <TripCard booking={item} now={now} onPress={() => openTrip(item)} />}
        ListHeaderComponent={
          entries.length > 0 ? (
            <Column gap="lg">
              {entries.map((entry) => (
                <WaitlistCard key={entry.id} entry={entry} now={now} />
              ))}
            </Column>
          ) : null
        }
        ListEmptyComponent={entries.length > 0 ? null : emptyContent}
        ListFooterComponent={
          isOffline ? null : (
            <LoadMoreButton
              pager={{ ...history, hasNextPage: history.hasNextPage || history.error !== null }}
            />
          )
        }
      />
    </Screen>
  );
}
