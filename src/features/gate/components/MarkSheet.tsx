import { Sheet } from '@/components/Sheet';
import { formatBookingId } from '@/domain/common/bookingId';
import { toTrailDate } from '@/domain/common/time';
import { type GateMode, getVerdict, type RosterEntry, toCheckedTicket } from '@/domain/gate';
import { useNow } from '@/lib/hooks/useNow';
import { useHeadcount } from '../useHeadcount';
import { HeadcountFields, MarkControls } from './HeadcountFields';
import { TodaysWarnings, VerdictPanel } from './VerdictPanel';

export function MarkSheet({
  entry,
  mode,
  onClose,
}: {
  entry: RosterEntry;
  mode: GateMode;
  onClose: () => void;
}) {
  const ticket = toCheckedTicket(entry);
  const verdict = getVerdict(ticket, mode, toTrailDate(useNow()));
  const headcount = useHeadcount(ticket, mode, onClose);
  return (
    <Sheet title={entry.leadName || formatBookingId(entry.id)} onClose={onClose}>
      {!headcount.marking.isPending && <VerdictPanel result={{ verdict, ticket }} />}
      {mode === 'entry' && <TodaysWarnings onOpen={onClose} />}
      <HeadcountFields headcount={headcount} />
      <MarkControls headcount={headcount} />
    </Sheet>
  );
}
