import { useState } from 'react';
import { listQueuedMarks, useRosterStore } from '@/core/gate';
import { SECOND_MS, toTrailDate } from '@/domain/common/time';
import { type CheckResult, evaluateTicket, type GateMode } from '@/domain/gate';
import { useNow } from '@/lib/hooks/useNow';

/** Evaluates a scanned ticket again when its roster entry or the date changes. */
export function useLiveVerdict(scanResult: CheckResult, mode: GateMode): CheckResult {
  const { ticket } = scanResult;
  const today = toTrailDate(useNow(SECOND_MS));
  const storedEntry = useRosterStore(({ entriesById }) => ticket && entriesById.get(ticket.entry.id));
  // Read once, so that the mark made from this verdict does not turn it into "Already entered".
  const [earlierMarks] = useState(() => listQueuedMarks());
  if (!ticket) return scanResult;

  const entry = storedEntry && storedEntry.version > ticket.entry.version ? storedEntry : ticket.entry;
  return evaluateTicket({ claims: ticket.claims, entry }, earlierMarks, mode, today);
}
