import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { LIST_PROPS } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { SPACING } from '@/constants/layout';
import { formatBookingId } from '@/domain/common/bookingId';
import { toTrailDate } from '@/domain/common/time';
import { canMark, createRosterSearch, type GateMode, type RosterEntry, toCheckedTicket } from '@/domain/gate';
import { useNow } from '@/lib/hooks/useNow';
import { GroupRow } from './GroupRow';
import { MarkSheet } from './MarkSheet';

const MAX_RESULT_COUNT = 20;

interface GroupListProps {
  entries: readonly RosterEntry[];
  /** The mark that each row offers, if any. */
  mode?: GateMode;
  header: ReactNode;
  emptyState: ReactElement;
}

export function GroupList({ entries, mode, header, emptyState }: GroupListProps) {
  const now = useNow();
  const [query, setQuery] = useState('');
  const [markedId, setMarkedId] = useState<string>();
  const search = useMemo(() => createRosterSearch(entries), [entries]);
  const matches = useMemo(() => search(query), [search, query]);
  const shownEntries = matches === entries ? entries : matches.slice(0, MAX_RESULT_COUNT);
  const markedEntry = markedId && entries.find(({ id }) => id === markedId);
  return (
    <>
      <FlatList
        {...LIST_PROPS}
        contentContainerStyle={[LIST_PROPS.contentContainerStyle, { gap: SPACING.sm }]}
        data={shownEntries}
        renderItem={({ item }) => (
          <GroupRow entry={item} now={now}>
            {mode && canMark(toCheckedTicket(item), mode, toTrailDate(now)) && (
              <Button
                label={mode === 'entry' ? 'Admit' : 'Exit'}
                accessibleLabel={`${mode === 'entry' ? 'Admit' : 'Exit'} ${formatBookingId(item.id)}`}
                variant="outlined"
                isCompact
                onPress={() => setMarkedId(item.id)}
              />
            )}
          </GroupRow>
        )}
        ListHeaderComponent={
          <Column gap="sm">
            {header}
            {entries.length > 0 && (
              <TextField
                label="Name, phone, vehicle or booking ID"
                inputMode="search"
                autoCorrect={false}
                value={query}
                onChangeText={setQuery}
              />
            )}
          </Column>
        }
        ListEmptyComponent={
          entries.length > 0 ? <AppText variant="caption">No group matches that.</AppText> : emptyState
        }
        ListFooterComponent={
          matches.length > shownEntries.length ? (
            <AppText variant="caption">
              {matches.length - shownEntries.length} more match. Keep typing.
            </AppText>
          ) : null
        }
      />
      {mode && markedEntry ? (
        <MarkSheet entry={markedEntry} mode={mode} onClose={() => setMarkedId(undefined)} />
      ) : null}
    </>
  );
}
