import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { DataView, LoadMoreButton } from '@/components/DataView';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import type { RouteProps } from '@/components/RouteProps';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { usePagedQuery } from '@/core/server';
import { formatBookingId } from '@/domain/common/bookingId';
import { formatContact, parseContact } from '@/domain/common/contact';
import type { QuerySpec } from '@/domain/common/query';
import { formatPeople } from '@/domain/common/text';
import { formatDateTime, toEpochMs } from '@/domain/common/time';
import {
  type BookingSummary,
  selectMatchingSummaries,
  selectSlotSummaries,
  toSearchTerm,
} from '@/domain/office';
import { getSlotDate, getSlotTime } from '@/domain/trail';
import { TRIP_STATUS_STYLES } from '@/features/trips';

function BookingRow({ summary }: { summary: BookingSummary }) {
  const navigation = useNavigation();
  const { id, names, leadName, leadContact, startsAt, status, count } = summary;
  const { icon, tone, label } = TRIP_STATUS_STYLES[status];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={names.join(', ') || leadName}
      description={`${formatDateTime(startsAt)} · ${formatPeople(count)} · ${label}\n${formatBookingId(id)} · ${formatContact(leadContact)}`}
      onPress={() => navigation.navigate('BookingFile', { bookingId: id })}
    />
  );
}

function BookingList({
  query,
  emptyMessage,
}: {
  query: QuerySpec<'bookingSummaries', keyof BookingSummary>;
  emptyMessage: string;
}) {
  const summaries = usePagedQuery(useIsFocused() ? query : null);
  return (
    <>
      <DataView source={summaries}>
        {(data) =>
          data.length > 0 ? (
            data.map((summary) => <BookingRow key={summary.id} summary={summary} />)
          ) : (
            <EmptyState icon="ticket-outline" tone="neutral" title="No bookings" message={emptyMessage} />
          )
        }
      </DataView>
      <LoadMoreButton pager={summaries} />
    </>
  );
}

function BookingSearch() {
  const [text, setText] = useState('');
  const [submittedText, setSubmittedText] = useState<string>();
  const term = toSearchTerm(parseContact(text) ?? text);
  // Results disappear as soon as the text changes, so they never stand under another query.
  const isSubmitted = submittedText === text;
  return (
    <>
      <TextField
        label="Name, phone, e-mail or booking ID"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => setSubmittedText(text)}
        errorMessage={isSubmitted && !term ? 'Type at least two letters or digits' : undefined}
      />
      <Button label="Search" icon="magnify" onPress={() => setSubmittedText(text)} />
      {isSubmitted && term ? (
        <BookingList
          query={selectMatchingSummaries(term)}
          emptyMessage="Nothing starts with that. Check the spelling, or type less."
        />
      ) : null}
    </>
  );
}

export function BookingsScreen({ route }: RouteProps<{ slotId: string } | undefined>) {
  const slotId = route.params?.slotId;
  if (!slotId)
    return (
      <Screen title="Bookings">
        <BookingSearch />
      </Screen>
    );
  return (
    <Screen title={formatDateTime(toEpochMs(getSlotDate(slotId), getSlotTime(slotId)))}>
      <BookingList query={selectSlotSummaries(slotId)} emptyMessage="Nobody has booked this slot." />
    </Screen>
  );
}
