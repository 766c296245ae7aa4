import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { ChoiceGroup } from '@/components/Choices';
import { Column, Row } from '@/components/Layout';
import { StatusChip } from '@/components/StatusChip';
import { COLORS, TONES } from '@/constants/colors';
import type { OutdatedAnswer, Question } from '@/domain/declaration';

const ANSWER_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

interface QuestionRowProps {
  question: Question;
  answer: boolean | undefined;
  outdatedAnswer?: OutdatedAnswer;
  isNew: boolean;
  isReasonVisible: boolean;
  onAnswer: (answer: boolean) => void;
}

export function QuestionRow({
  question,
  answer,
  outdatedAnswer,
  isNew,
  isReasonVisible,
  onAnswer,
}: QuestionRowProps) {
  const yesTone = question.isBlocking ? 'danger' : 'warning';
  return (
    <Column gap="xs" style={styles.row}>
      {isNew && answer === undefined && <StatusChip label="New question" tone="info" icon="new-box" />}
      <Row canWrap>
        <AppText variant={answer ? 'strong' : 'body'} style={styles.question}>
          {question.text}
        </AppText>
        <ChoiceGroup
          label={question.text}
          isLabelHidden
          options={ANSWER_OPTIONS}
          value={answer}
          selectedColor={answer ? TONES[yesTone].text : COLORS.primary}
          onChange={onAnswer}
        />
      </Row>
      {isReasonVisible && <AppText variant="caption">{question.reason}</AppText>}
      {outdatedAnswer && (
        <Banner
          tone={outdatedAnswer.answer ? 'warning' : 'info'}
          title="This question has changed"
          message={`You answered ${outdatedAnswer.answer ? 'Yes' : 'No'} to “${outdatedAnswer.text}” Please answer again.`}
        />
      )}
      {answer === true && <Banner tone={yesTone} message={question.advice} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6, borderTopWidth: 1, borderColor: COLORS.border },
  question: { flex: 1, minWidth: '50%', lineHeight: 21 },
});
