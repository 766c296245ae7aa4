import { describeHeadcount } from '@/domain/booking';
import { formatPeople } from '@/domain/common/text';
import {
  formatDate,
  formatDateTime,
  formatDuration,
  formatTime,
  HOUR_MS,
  toEpochMs,
} from '@/domain/common/time';
import { type CheckResult, countAdmissible, type RosterEntry, type Verdict } from '@/domain/gate';
import { getSlotTime } from '@/domain/trail';

const WARNING_VERDICTS: Verdict[] = ['admit_partial', 'admit_unlisted', 'exit_flagged', 'exit_without_entry'];

const CONFLICT_MESSAGES = {
  duplicate_entry: 'This ticket was admitted twice. Two groups may be out.',
  invalid_ticket: 'Admitted on a ticket that was cancelled or moved.',
};

export function listGroupWarnings({ hasOpenSos, entryConflict }: RosterEntry): string[] {
  return [
    ...(hasOpenSos ? ['This group has sent an SOS.'] : []),
    ...(entryConflict ? [CONFLICT_MESSAGES[entryConflict]] : []),
  ];
}

export function getVerdictTone(verdict: Verdict): 'success' | 'warning' | 'danger' {
  if (verdict === 'admit' || verdict === 'exit') return 'success';
  return WARNING_VERDICTS.includes(verdict) ? 'warning' : 'danger';
}

function describeSlotTiming({ date, slotId }: RosterEntry, now: number): string {
  const startsAt = toEpochMs(date, getSlotTime(slotId));
  const offsetMs = Math.abs(startsAt - now);
  const timing =
    offsetMs < HOUR_MS ? '' : `: ${formatDuration(offsetMs)} ${now < startsAt ? 'early' : 'late'}`;
  return `${formatTime(startsAt)} slot${timing}.`;
}

export function describeVerdict(
  { verdict, ticket }: CheckResult,
  now: number,
): [title: string, detail: string] {
  if (!ticket) {
    if (verdict === 'bad_signature')
      return ['Bad signature', 'This code was altered, or was not issued by Shola Pass.'];
    if (verdict === 'not_found')
      return ['No such ticket', 'No paid booking has that ID. Check it and try again.'];
    if (verdict === 'lookup_unavailable')
      return ['Not in the roster', 'There is no connection to look it up. Scan the QR code instead.'];
    return ['Not a ticket', 'This QR code is not a Shola Pass ticket.'];
  }

  const { claims, entry } = ticket;
  switch (verdict) {
    case 'admit':
      return ['Valid ticket', `Admit ${formatPeople(entry.count)}. ${describeSlotTiming(entry, now)}`];
    case 'admit_partial': {
      const cause =
        claims.count < entry.count
          ? 'This ticket is newer than the list. Ask who was removed.'
          : 'Anyone marked Not cleared must stay behind.';
      return [
        `Admit ${countAdmissible(ticket)} of ${entry.count}`,
        `${cause} ${describeSlotTiming(entry, now)}`,
      ];
    }
    case 'admit_unlisted':
      return [
        `Admit ${formatPeople(entry.count)}, check IDs`,
        `The signature is good, but this phone has no names for the ticket. ${describeSlotTiming(entry, now)}`,
      ];
    case 'exit':
      return ['Ready to exit', `Count ${formatPeople(entry.onTrailIds.length)}.`];
    case 'exit_flagged':
      return [
        'Tell the control room',
        `${listGroupWarnings(entry).join(' ')} Count ${formatPeople(entry.onTrailIds.length)}.`,
      ];
    case 'exit_without_entry':
      return [
        'No entry recorded',
        [
          ...listGroupWarnings(entry),
          'If this group is arriving, switch to Entry. Marking an exit ends the ticket.',
        ].join(' '),
      ];
    case 'not_cleared':
      return ['No adult is cleared', 'Do not admit anyone on this ticket.'];
    case 'wrong_date':
      return ['Wrong date', `This ticket is for ${formatDate(entry.date)}.`];
    case 'rescheduled':
      return [
        'Rescheduled',
        `This code is old. The booking moved to ${formatDateTime(entry.startsAt ?? 0)}.`,
      ];
    case 'already_entered':
      return [
        'Already entered',
        `Entry was marked on ${formatDateTime(entry.enteredAt ?? 0)}: ${describeHeadcount(entry)}.`,
      ];
    case 'already_exited':
      return ['Already exited', `Exit was marked on ${formatDateTime(entry.exitedAt ?? 0)}.`];
    default:
      return ['Cancelled', 'This booking was cancelled. Do not admit.'];
  }
}
