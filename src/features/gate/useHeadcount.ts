import { useState } from 'react';
import { queueMark } from '@/core/gate';
import { SECOND_MS, toTrailDate } from '@/domain/common/time';
import {
  canMark,
  type CheckedTicket,
  countAdmissible,
  type GateMode,
  isUnlisted,
  listExpectedPassengers,
  type RosterPassenger,
} from '@/domain/gate';
import { isMinor } from '@/domain/party';
import { useAction } from '@/lib/hooks/useAction';
import { useNow } from '@/lib/hooks/useNow';

export interface RecordedMark {
  markId: string;
  ticket: CheckedTicket;
  summary: string;
}

/** The ticks of one entry or exit. Everyone who can be marked starts ticked. */
export function useHeadcount(ticket: CheckedTicket, mode: GateMode, onMarked: (mark: RecordedMark) => void) {
  const { entry } = ticket;
  const [untickedIds, setUntickedIds] = useState<string[]>([]);
  const [chosenAdultId, setChosenAdultId] = useState<string>();
  const isOut = ({ id }: RosterPassenger) => entry.onTrailIds.includes(id);

  const isMarkable = canMark(ticket, mode, toTrailDate(useNow(SECOND_MS)));
  const people =
    mode === 'exit' && entry.status === 'entered'
      ? entry.passengers.filter(isOut)
      : listExpectedPassengers(entry);
  const candidates = isMarkable ? people : [];
  const ticked = candidates.filter(({ id }) => !untickedIds.includes(id));

  const adults = [...entry.passengers.filter(isOut), ...ticked].filter((passenger) => !isMinor(passenger));
  const loneMinors =
    mode === 'entry'
      ? ticked.filter(
          (passenger) =>
            isMinor(passenger) && !adults.some(({ id }) => id === entry.responsibleAdultIds[passenger.id]),
        )
      : [];
  const adultInChargeId =
    loneMinors.length > 0 ? adults.find(({ id }) => id === chosenAdultId)?.id : undefined;

  function findBlocker(): string | null {
    if (isUnlisted(entry)) return null;
    if (ticked.length === 0 && candidates.length > 0) return 'Tick everyone who is here.';
    if (mode === 'entry' && ticked.length > countAdmissible(ticket))
      return `This ticket admits ${countAdmissible(ticket)}. Untick the others.`;
    if (loneMinors.length === 0 || adultInChargeId) return null;
    return adults.length > 0 ? 'Name the adult who takes charge.' : 'A child cannot enter without an adult.';
  }

  const tickedCount = isUnlisted(entry) ? entry.count : ticked.length;
  const untickedCount = candidates.length - ticked.length;
  const [tickedLabel, untickedLabel] = mode === 'entry' ? ['in', 'not here'] : ['back', 'still out'];
  const summary = `${tickedCount} ${tickedLabel}${untickedCount > 0 ? `, ${untickedCount} ${untickedLabel}` : ''}`;

  const marking = useAction(async () => {
    // A full exit also covers anyone whom an outdated roster admitted, and who is no longer listed.
    const isFullExit = mode === 'exit' && entry.status === 'entered' && untickedCount === 0;
    const passengerIds = isFullExit ? entry.onTrailIds : ticked.map(({ id }) => id);
    const markId = await queueMark(ticket, {
      kind: mode,
      ...(!isUnlisted(entry) && { passengerIds }),
      ...(adultInChargeId && { adultInChargeId }),
    });
    onMarked({ markId, ticket, summary });
  });

  const setTicked = (id: string, isTicked: boolean) =>
    setUntickedIds(isTicked ? untickedIds.filter((other) => other !== id) : [...untickedIds, id]);
  return {
    entry,
    mode,
    isMarkable,
    candidates,
    ticked,
    setTicked,
    adults,
    loneMinors,
    adultInChargeId,
    setChosenAdultId,
    blocker: findBlocker(),
    summary,
    marking,
  };
}

export type Headcount = ReturnType<typeof useHeadcount>;
