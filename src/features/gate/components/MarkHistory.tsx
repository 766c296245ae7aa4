import { useState } from 'react';
import { Button } from '@/components/Button';
import { Section } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { ConfirmSheet } from '@/components/Sheet';
import { queueMark } from '@/core/gate';
import { type BookingMark, listEffectiveMarks, listMarkedIds } from '@/domain/booking';
import { formatList } from '@/domain/common/text';
import { formatDateTime, toTrailDate } from '@/domain/common/time';
import { type RosterEntry, toCheckedTicket } from '@/domain/gate';
import { useAction } from '@/lib/hooks/useAction';

const ORIGIN_TEXTS = {
  administrator: 'Confirmed safe by the office.',
  former_checker: 'From a checker who has since been removed.',
};

export function MarkHistory({ entry, now }: { entry: RosterEntry; now: number }) {
  const [reversedMark, setReversedMark] = useState<BookingMark | null>(null);
  const closeSheet = () => setReversedMark(null);
  const reversal = useAction(
    (undoneMarkId: string) => queueMark(toCheckedTicket(entry), { kind: 'undo', undoneMarkId }),
    closeSheet,
  );
  const marks = listEffectiveMarks(entry.gateMarks);
  const getName = (passengerId: string) =>
    entry.passengers.find(({ id }) => id === passengerId)?.name ?? 'Someone not on the booking';
  const describeMark = (mark: BookingMark) =>
    [
      formatList(listMarkedIds(mark, entry.passengers).map(getName)),
      mark.adultInChargeId && `${getName(mark.adultInChargeId)} took charge of the children.`,
      mark.origin && ORIGIN_TEXTS[mark.origin],
    ]
      .filter(Boolean)
      .join('\n');

  if (marks.length === 0) return null;
  return (
    <Section title="At the gate">
      {marks.map((mark) => (
        <ListRow
          key={mark.id}
          icon={mark.kind === 'entry' ? 'login' : 'logout'}
          title={`${mark.kind === 'entry' ? 'Entry' : 'Exit'}, ${formatDateTime(mark.markedAt)}`}
          description={describeMark(mark)}
          trailing={
            toTrailDate(mark.markedAt) === toTrailDate(now) && (
              <Button
                label="Reverse"
                accessibleLabel={`Reverse the ${mark.kind}`}
                variant="text"
                isCompact
                isDestructive
                onPress={() => setReversedMark(mark)}
              />
            )
          }
        />
      ))}
      {reversedMark && (
        <ConfirmSheet
          title={`Reverse this ${reversedMark.kind}?`}
          message="Do this only if it was marked by mistake. It is logged under your name."
          confirmLabel="Reverse it"
          cancelLabel="Keep it"
          status={reversal}
          onConfirm={() => reversal.run(reversedMark.id)}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
