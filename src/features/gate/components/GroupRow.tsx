import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { describeHeadcount } from '@/domain/booking';
import { formatBookingId } from '@/domain/common/bookingId';
import { formatPeople } from '@/domain/common/text';
import { formatDuration, formatTime, toEpochMs } from '@/domain/common/time';
import { isOverdue, type RosterEntry } from '@/domain/gate';
import { getSlotTime } from '@/domain/trail';
import { listGroupWarnings } from '../verdictText';

function describeGroup(entry: RosterEntry, now: number): string {
  if (entry.status === 'entered')
    return `${describeHeadcount(entry)} · out for ${formatDuration(now - (entry.enteredAt ?? now))}`;
  if (entry.status === 'exited') return describeHeadcount(entry);
  return `${formatTime(toEpochMs(entry.date, getSlotTime(entry.slotId)))} · ${formatPeople(entry.count)}${entry.status === 'cancelled' ? ' · Cancelled' : ''}`;
}

/** `children` are the row's action. */
export function GroupRow({ entry, now, children }: PropsWithChildren<{ entry: RosterEntry; now: number }>) {
  const navigation = useNavigation();
  const people = entry.passengers.filter(
    ({ id }) => entry.status !== 'entered' || entry.onTrailIds.includes(id),
  );
  const names = people.map(({ name }) => name).join(', ') || 'Names not known';
  const summary = `${describeGroup(entry, now)} · ${formatBookingId(entry.id)}`;
  const warnings = [...(isOverdue(entry, now) ? ['Overdue'] : []), ...listGroupWarnings(entry)];
  return (
    <Row canWrap role="group" aria-label={formatBookingId(entry.id)} style={styles.row}>
      <Touchable
        label={[names, summary, ...warnings].join(', ')}
        onPress={() => navigation.navigate('Group', { bookingId: entry.id })}
        style={styles.link}
      >
        <AppText variant="strong" numberOfLines={1}>
          {names}
        </AppText>
        <AppText variant="caption">{summary}</AppText>
        {warnings.map((warning) => (
          <AppText key={warning} variant="label" color={COLORS.danger}>
            {warning}
          </AppText>
        ))}
      </Touchable>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.sm, borderBottomWidth: 1, borderColor: COLORS.border },
  link: { flex: 1, minWidth: '55%' },
});
