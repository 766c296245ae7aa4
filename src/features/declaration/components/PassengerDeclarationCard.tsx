import { useNavigation } from '@react-navigation/native';
import type { LayoutChangeEvent } from 'react-native';
import { AppText } from '@/components/AppText';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Card, DashedRule, Row } from '@/components/Layout';
import { StatusChip, type StatusStyle } from '@/components/StatusChip';
import { Touchable } from '@/components/Touchable';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { removeDraftPassenger, updateStatement, useDraftStore, voidDraftOrder } from '@/core/booking';
import {
  type DeclarationProblem,
  type DraftStatement,
  type FormContent,
  fromHealthStatement,
  getDraftStatement,
  listAffirmedQuestions,
  type Question,
  toHealthStatement,
} from '@/domain/declaration';
import { isMinor, type Passenger } from '@/domain/party';
import { useAction } from '@/lib/hooks/useAction';
import { DraftHealthQuestions } from './HealthQuestions';
import { ResponsibleAdultFields } from './ResponsibleAdultFields';

function getStatusStyle(problem: DeclarationProblem | undefined): StatusStyle {
  if (!problem) return { label: 'Declared', tone: 'success', icon: 'check-circle-outline' };
  if (problem.code === 'blocked') return { label: 'Cannot join', tone: 'danger', icon: 'cancel' };
  return { label: 'To do', tone: 'neutral', icon: 'circle-outline' };
}

interface BlockedPanelProps {
  passenger: Passenger;
  questions: Question[];
  onCorrect: () => void;
}

function BlockedPanel({ passenger, questions, onCorrect }: BlockedPanelProps) {
  const navigation = useNavigation();
  const isOnlyPerson = useDraftStore((state) => state.passengers.length === 1);
  const removal = useAction(() => removeDraftPassenger(passenger.id));
  return (
    <>
      <Banner
        tone="danger"
        title={`We are sorry. ${passenger.name} cannot join this trek.`}
        message={questions.map(({ text, advice }) => `You answered yes to “${text}” ${advice}`).join('\n')}
      />
      <ErrorBanner error={removal.error} />
      <Button label="Correct the answer" variant="outlined" onPress={onCorrect} />
      <Button
        label="Replace this person"
        variant="outlined"
        onPress={() => navigation.navigate('PassengerForm', { replacedId: passenger.id })}
      />
      <Button
        label={isOnlyPerson ? 'Release the place' : 'Go on without them'}
        variant="outlined"
        isDestructive
        isLoading={removal.isPending}
        onPress={removal.run}
      />
    </>
  );
}

interface PassengerDeclarationCardProps {
  passenger: Passenger;
  questions: readonly Question[];
  earlierForm?: FormContent | null;
  problem: DeclarationProblem | undefined;
  isExpanded: boolean;
  onExpand: () => void;
  onFinish: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function PassengerDeclarationCard({
  passenger,
  questions,
  earlierForm,
  problem,
  isExpanded,
  onExpand,
  onFinish,
  onLayout,
}: PassengerDeclarationCardProps) {
  const statement = useDraftStore((state) => getDraftStatement(state.declarations, passenger));
  const passengers = useDraftStore((state) => state.passengers);
  const health = toHealthStatement(questions, statement);
  const blockingQuestions = listAffirmedQuestions(questions, health.answers).filter(
    (question) => question.isBlocking,
  );
  const isBlocked = blockingQuestions.length > 0;
  const status = getStatusStyle(problem);

  function storeStatement(changes: Partial<DraftStatement>): void {
    // Keeps the card open after its last answer, so that advice can be read and a note written.
    onExpand();
    updateStatement(passenger, changes);
    voidDraftOrder();
  }

  function clearBlockingAnswers(): void {
    const keptAnswers = Object.entries(health.answers).filter(
      ([id]) => !blockingQuestions.some((question) => question.id === id),
    );
    storeStatement(
      fromHealthStatement(questions, { ...health, answers: Object.fromEntries(keptAnswers) }, statement),
    );
  }

  return (
    <Card
      role="group"
      aria-label={passenger.name}
      gap="sm"
      onLayout={onLayout}
      style={{ paddingTop: SPACING.sm, paddingBottom: isExpanded || isBlocked ? SPACING.lg : SPACING.sm }}
    >
      <Touchable
        label={`${passenger.name}, ${status.label}`}
        aria-expanded={isExpanded}
        onPress={isExpanded ? onFinish : onExpand}
      >
        <Row>
          <Row isSpread canWrap isFlexible>
            <AppText variant="subheading">{passenger.name}</AppText>
            <StatusChip {...status} />
          </Row>
          {!isBlocked && (
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={COLORS.textSecondary} />
          )}
        </Row>
      </Touchable>
      {isBlocked && (
        <BlockedPanel passenger={passenger} questions={blockingQuestions} onCorrect={clearBlockingAnswers} />
      )}
      {isExpanded && !isBlocked && (
        <>
          {isMinor(passenger) && (
            <>
              <ResponsibleAdultFields
                minor={passenger}
                passengers={passengers}
                statement={statement}
                onChange={storeStatement}
              />
              <DashedRule />
            </>
          )}
          <DraftHealthQuestions
            questions={questions}
            earlierForm={earlierForm}
            statement={statement}
            onChange={storeStatement}
            onNoneApply={onFinish}
          />
          {!problem && (
            <Button
              label="Done"
              accessibleLabel={`Done with ${passenger.name}`}
              variant="outlined"
              onPress={onFinish}
            />
          )}
        </>
      )}
    </Card>
  );
}
