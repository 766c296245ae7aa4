import { formatPeople } from '@/domain/common/text';
import { formatDate, formatDateTime } from '@/domain/common/time';
import { type CheckResult, countClearedPassengers, type Verdict } from '@/domain/gate';

const WARNING_VERDICTS: Verdict[] = ['admit_partial', 'admit_unlisted', 'exit_without_entry'];

export function getVerdictTone(verdict: Verdict): 'success' | 'warning' | 'danger' {
  if (verdict === 'admit' || verdict === 'exit') return 'success';
  return WARNING_VERDICTS.includes(verdict) ? 'warning' : 'danger';
}

export function describeVerdict({ verdict, ticket }: CheckResult): [title: string, detail: string] {
  const entry = ticket?.entry;
  const people = formatPeople(entry?.count ?? 0);
  const date = entry ? formatDate(entry.date) : '';
  const formatOptionalTime = (epochMs?: number | null) => (epochMs ? formatDateTime(epochMs) : date);

  const texts: Record<Verdict, [string, string]> = {
    admit: ['Valid ticket', `Admit ${people}.`],
    admit_partial: [
      `Admit ${entry && countClearedPassengers(entry)} of ${entry?.count}`,
      'Anyone marked Not cleared must stay behind.',
    ],
    admit_unlisted: [
      `Admit ${people}, check IDs`,
      'The signature is good, but this phone has no names for the ticket.',
    ],
    exit: ['Ready to exit', `Count ${people}.`],
    exit_without_entry: [
      'No entry recorded',
      'If this group is arriving, switch to Entry. Marking an exit ends the ticket.',
    ],
    not_cleared: ['No adult is cleared', 'Do not admit anyone on this ticket.'],
    wrong_date: ['Wrong date', `This ticket is for ${date}.`],
    cancelled: ['Cancelled', 'This booking was cancelled. Do not admit.'],
    rescheduled: [
      'Rescheduled',
      `This code is old. The booking moved to ${formatOptionalTime(entry?.startsAt)}.`,
    ],
    already_entered: ['Already entered', `Entry was marked on ${formatOptionalTime(entry?.enteredAt)}.`],
    already_exited: ['Already exited', `Exit was marked on ${formatOptionalTime(entry?.exitedAt)}.`],
    bad_signature: ['Bad signature', 'This code was altered, or was not issued by Shola Pass.'],
    not_a_ticket: ['Not a ticket', 'This QR code is not a Shola Pass ticket.'],
    not_found: ['No such ticket', 'No paid booking has that ID. Check it and try again.'],
    lookup_unavailable: [
      'Not in the roster',
      'There is no connection to look it up. Scan the QR code instead.',
    ],
  };
  return texts[verdict];
}
