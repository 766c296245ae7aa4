import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ChoiceGroup } from '@/components/Choices';
import { Column, Row } from '@/components/Layout';
import { TextField } from '@/components/TextField';
import { Touchable } from '@/components/Touchable';
import { COLORS } from '@/constants/colors';
import {
  hasBlockingAnswer,
  type HealthStatement,
  listAffirmedQuestions,
  MAX_NOTE_LENGTH,
  type Question,
} from '@/domain/declaration';

const ANSWER_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

interface QuestionRowProps {
  question: Question;
  answer: boolean | undefined;
  onAnswer: (answer: boolean) => void;
}

function QuestionRow({ question, answer, onAnswer }: QuestionRowProps) {
  const [isReasonVisible, setIsReasonVisible] = useState(false);
  return (
    <Column gap="xs">
      <Row canWrap>
        <Touchable
          label={`${question.text} Why we ask`}
          aria-expanded={isReasonVisible}
          onPress={() => setIsReasonVisible(!isReasonVisible)}
          style={styles.question}
        >
          <AppText style={styles.questionText}>{question.text}</AppText>
          <AppText variant="chip" color={COLORS.primary}>
            Why we ask
          </AppText>
        </Touchable>
        <ChoiceGroup
          label={question.text}
          isLabelHidden
          options={ANSWER_OPTIONS}
          value={answer}
          onChange={onAnswer}
        />
      </Row>
      {isReasonVisible && <AppText variant="caption">{question.reason}</AppText>}
      {answer === true && <Banner tone={question.isBlocking ? 'danger' : 'info'} message={question.advice} />}
    </Column>
  );
}

interface HealthQuestionsProps {
  questions: readonly Question[];
  value: HealthStatement;
  onChange: (value: HealthStatement) => void;
  /** Called after the shortcut has answered no to every question. */
  onNoneApply?: () => void;
}

export function HealthQuestions({ questions, value, onChange, onNoneApply }: HealthQuestionsProps) {
  const { answers } = value;
  const hasUnanswered = questions.some(({ id }) => answers[id] === undefined);
  const hasAffirmed = listAffirmedQuestions(questions, answers).length > 0;
  const isBlocked = hasBlockingAnswer(questions, answers);

  function answerRemainingWithNo(): void {
    onChange({
      ...value,
      answers: Object.fromEntries(questions.map(({ id }) => [id, answers[id] ?? false])),
    });
    if (!hasAffirmed) onNoneApply?.();
  }

  return (
    <Column gap="xs">
      {questions.map((question) => (
        <QuestionRow
          key={question.id}
          question={question}
          answer={answers[question.id]}
          onAnswer={(answer) => onChange({ ...value, answers: { ...answers, [question.id]: answer } })}
        />
      ))}
      {hasUnanswered && !isBlocked && (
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
    </Column>
  );
}

const styles = StyleSheet.create({
  question: { flex: 1, minWidth: '50%' },
  questionText: { lineHeight: 21 },
});
