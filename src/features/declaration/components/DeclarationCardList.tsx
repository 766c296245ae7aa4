import { useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Layout';
import { ProgressLine } from '@/components/ProgressLine';
import { useDraftStore } from '@/core/booking';
import { useTrailStore } from '@/core/trail';
import { calculateFare } from '@/domain/booking';
import { formatRupees } from '@/domain/common/money';
import type { DeclarationForm, DeclarationProblem, FormContent } from '@/domain/declaration';
import { PassengerDeclarationCard } from './PassengerDeclarationCard';

interface DeclarationCardListProps {
  form: DeclarationForm;
  earlierForm?: FormContent | null;
  problems: DeclarationProblem[];
  /** Receives the scroll offset of a card that has just opened. */
  onCardOpened: (offsetY: number) => void;
}

/** The cards are direct children of the scroll content, so a card's layout offset is its scroll offset. */
export function DeclarationCardList({ form, earlierForm, problems, onCardOpened }: DeclarationCardListProps) {
  const passengers = useDraftStore((state) => state.passengers);
  const trek = useTrailStore((state) => state.trek);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const incompleteIds = problems.flatMap(({ passenger }) => passenger?.id ?? []);
  // Without a selection, the first incomplete card is open.
  const expandedId = passengers.some(({ id }) => id === selectedId) ? selectedId : incompleteIds[0];
  const declaredCount = passengers.length - incompleteIds.length;
  const lastExpandedId = useRef(expandedId);

  // Without a scroll, the next person's questions would appear with their name out of view.
  function handleCardLayout(passengerId: string, event: LayoutChangeEvent): void {
    if (expandedId === lastExpandedId.current || passengerId !== (expandedId ?? lastExpandedId.current))
      return;
    lastExpandedId.current = expandedId;
    onCardOpened(event.nativeEvent.layout.y);
  }

  return (
    <>
      <Column gap="sm">
        <Row isSpread canWrap>
          <AppText variant="label" aria-live="polite">
            {declaredCount} of {passengers.length} declared
          </AppText>
          {trek && (
            <AppText variant="caption">Fare {formatRupees(calculateFare(trek, passengers).amount)}</AppText>
          )}
        </Row>
        <ProgressLine label="Passengers declared" fraction={declaredCount / Math.max(1, passengers.length)} />
      </Column>
      {passengers.map((passenger) => (
        <PassengerDeclarationCard
          key={passenger.id}
          passenger={passenger}
          questions={form.questions}
          earlierForm={earlierForm}
          problem={problems.find((problem) => problem.passenger?.id === passenger.id)}
          isExpanded={passenger.id === expandedId}
          onExpand={() => setSelectedId(passenger.id)}
          onFinish={() => setSelectedId(null)}
          onLayout={(event) => handleCardLayout(passenger.id, event)}
        />
      ))}
    </>
  );
}
