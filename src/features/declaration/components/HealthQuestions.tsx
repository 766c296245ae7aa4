import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { TextField } from '@/components/TextField';
import { TONES } from '@/constants/colors';
import {
  type DraftStatement,
  type FormContent,
  fromHealthStatement,
  hasBlockingAnswer,
  type HealthStatement,
  listAffirmedQuestions,
  listOutdatedAnswers,
  MAX_NOTE_LENGTH,
  type OutdatedAnswer,
  type Question,
  toHealthStatement,
} from '@/domain/declaration';
import { QuestionRow } from './QuestionRow';

const GROUPS = [
  {
    isBlocking: true,
    title: 'A yes here means no trek',
    icon: 'hand-back-left-outline',
    color: TONES.danger.text,
  },
  { isBlocking: false, title: 'A yes here only helps rescuers', icon: 'lifebuoy', color: TONES.info.text },
] as const;

interface HealthQuestionsProps {
  questions: readonly Question[];
  value: HealthStatement;
  onChange: (value: HealthStatement) => void;
  outdatedAnswers?: readonly OutdatedAnswer[];
  /** The form as the user saw it before. Questions that it lacks are marked as new. */
  earlierForm?: FormContent | null;
  /** Called after the shortcut has answered no to every question. */
  onNoneApply?: () => void;
}

export function HealthQuestions({
  questions,
  value,
  onChange,
  outdatedAnswers = [],
  earlierForm,
  onNoneApply,
}: HealthQuestionsProps) {
  const [areReasonsVisible, setAreReasonsVisible] = useState(false);
  const { answers } = value;
  const findOutdatedAnswer = (id: string) => outdatedAnswers.find(({ questionId }) => questionId === id);
  // The shortcut never turns an earlier yes into a no.
  const shortcutQuestions = questions.filter(
    ({ id }) => answers[id] === undefined && !findOutdatedAnswer(id)?.answer,
  );
  const hasAffirmed =
    listAffirmedQuestions(questions, answers).length > 0 || outdatedAnswers.some(({ answer }) => answer);
  const isBlocked = hasBlockingAnswer(questions, answers);

  function answerRemainingWithNo(): void {
    onChange({
      ...value,
      answers: { ...answers, ...Object.fromEntries(shortcutQuestions.map(({ id }) => [id, false])) },
    });
    if (!hasAffirmed) onNoneApply?.();
  }

  const groups = GROUPS.map((group) => ({
    ...group,
    members: questions.filter(({ isBlocking }) => isBlocking === group.isBlocking),
  }));
  return (
    <Column gap="sm">
      {groups
        .filter(({ members }) => members.length > 0)
        .map(({ title, icon, color, members }) => (
          <Column key={title} gap="none">
            <Row style={styles.groupTitle}>
              <Icon name={icon} size={18} color={color} />
              <AppText variant="label" role="heading" color={color}>
                {title}
              </AppText>
            </Row>
            {members.map((question) => (
              <QuestionRow
                key={question.id}
                question={question}
                answer={answers[question.id]}
                outdatedAnswer={findOutdatedAnswer(question.id)}
                isNew={earlierForm?.questions.every(({ id }) => id !== question.id) ?? false}
                isReasonVisible={areReasonsVisible}
                onAnswer={(answer) => onChange({ ...value, answers: { ...answers, [question.id]: answer } })}
              />
            ))}
          </Column>
        ))}
      {shortcutQuestions.length > 0 && (
        <Button
          label={hasAffirmed ? 'None of the others apply' : 'None of these apply'}
          icon="check-all"
          variant="outlined"
          onPress={answerRemainingWithNo}
        />
      )}
      {hasAffirmed && !isBlocked && (
        <TextField
          label="Note for rescuers (optional)"
          hint={`For example, where the medicine is kept. Up to ${MAX_NOTE_LENGTH} characters.`}
          multiline
          maxLength={MAX_NOTE_LENGTH}
          value={value.rescuerNote}
          onChangeText={(rescuerNote) => onChange({ ...value, rescuerNote })}
        />
      )}
      <Button
        label={areReasonsVisible ? 'Hide the reasons' : 'Why we ask'}
        variant="text"
        isCompact
        onPress={() => setAreReasonsVisible(!areReasonsVisible)}
      />
    </Column>
  );
}

interface DraftHealthQuestionsProps extends Pick<
  HealthQuestionsProps,
  'questions' | 'earlierForm' | 'onNoneApply'
> {
  statement: DraftStatement;
  onChange: (statement: DraftStatement) => void;
}

/** Edits a statement for the live form, which can be republished while it is open. */
export function DraftHealthQuestions({ statement, onChange, ...props }: DraftHealthQuestionsProps) {
  const { questions } = props;
  return (
    <HealthQuestions
      {...props}
      value={toHealthStatement(questions, statement)}
      outdatedAnswers={listOutdatedAnswers(questions, statement)}
      onChange={(health) => onChange({ ...statement, ...fromHealthStatement(questions, health, statement) })}
    />
  );
}

const styles = StyleSheet.create({ groupTitle: { paddingVertical: 6 } });
