import type { PropsWithChildren } from 'react';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { ContactButton } from '@/components/ContactButton';
import { Card, Row } from '@/components/Layout';
import { StatusChip } from '@/components/StatusChip';
import { formatBookingId } from '@/domain/common/bookingId';
import { formatPeople } from '@/domain/common/text';
import { formatDateTime, formatDuration } from '@/domain/common/time';
import {
  countPassengersOnTrail,
  describePassengersOnTrail,
  isOverdue,
  isUnlisted,
  type RosterEntry,
} from '@/domain/gate';

const CONFLICT_MESSAGES = {
  duplicate_entry: 'This ticket was admitted twice. Two groups may be out.',
  invalid_ticket: 'Admitted on a ticket that was cancelled or moved.',
};

export function OnTrailCard({
  entry,
  now,
  children,
}: PropsWithChildren<{ entry: RosterEntry; now: number }>) {
  const enteredAt = entry.enteredAt ?? now;
  return (
    <Card role="group" aria-label={formatBookingId(entry.id)} gap="sm">
      <Row isSpread canWrap>
        <AppText variant="subheading">{entry.leadName || 'Name not known'}</AppText>
        {isOverdue(entry, now) && <StatusChip label="Overdue" tone="danger" icon="clock-alert-outline" />}
      </Row>
      <AppText>
        {formatPeople(countPassengersOnTrail(entry))} · {formatBookingId(entry.id)}
      </AppText>
      {!isUnlisted(entry) && <AppText variant="caption">{describePassengersOnTrail(entry)}</AppText>}
      <AppText variant="caption">
        Entered {formatDateTime(enteredAt)} · out for {formatDuration(now - enteredAt)}
      </AppText>
      {entry.hasOpenSos && <Banner tone="warning" icon="lifebuoy" message="This group has sent an SOS." />}
      {entry.entryConflict && <Banner tone="warning" message={CONFLICT_MESSAGES[entry.entryConflict]} />}
      <Row canWrap>
        {entry.leadContact ? <ContactButton contact={entry.leadContact} /> : null}
        {children}
      </Row>
    </Card>
  );
}
