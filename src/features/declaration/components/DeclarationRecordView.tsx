import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Disclosure } from '@/components/Disclosure';
import { Card, Column, DashedRule, DetailRow, Row } from '@/components/Layout';
import { StatusChip } from '@/components/StatusChip';
import {
  type Declaration,
  type DeclarationRecord,
  getQuestions,
  listAffirmedQuestions,
  listLatestRevisions,
  listNotClearedIds,
  listRevisions,
  type Question,
} from '@/domain/declaration';
import { describeAcceptance, describeResponsibleAdult, describeRevision } from '../describeDeclaration';
import { WaiverPanel } from './WaiverPanel';

export function NotClearedChip() {
  return <StatusChip label="Not cleared" tone="danger" icon="cancel" />;
}

/** The conditions that were answered yes, with their advice, and the note for rescuers. */
export function HealthSummary({
  questions,
  declaration,
}: {
  questions: readonly Question[];
  declaration: Declaration;
}) {
  if (declaration.erasedAt !== null)
    return <AppText variant="caption">The health answers were erased a year after the trek.</AppText>;
  const affirmedQuestions = listAffirmedQuestions(questions, declaration.answers);
  return (
    <>
      {affirmedQuestions.length === 0 && <AppText>Answered no to every question.</AppText>}
      {affirmedQuestions.map(({ id, text, advice, isBlocking }) => (
        <Banner key={id} tone={isBlocking ? 'warning' : 'info'} title={`${text} Yes`} message={advice} />
      ))}
      {declaration.rescuerNote ? <AppText>Note for rescuers: {declaration.rescuerNote}</AppText> : null}
    </>
  );
}

function RevisionList({
  questions,
  revisions,
}: {
  questions: readonly Question[];
  revisions: Declaration[];
}) {
  return revisions.map((declaration) => (
    <Column key={declaration.id} gap="sm">
      <DashedRule />
      <AppText variant="label">{describeRevision(declaration)}</AppText>
      {questions.map(({ id, text }) => (
        <DetailRow key={id} label={text} value={declaration.answers[id] ? 'Yes' : 'No'} />
      ))}
      {declaration.rescuerNote ? <AppText variant="caption">Note: {declaration.rescuerNote}</AppText> : null}
    </Column>
  ));
}

export function DeclarationRecordView({
  record,
  onUpdate,
}: {
  record: DeclarationRecord;
  onUpdate?: (passengerId: string) => void;
}) {
  const { forms, declarations } = record;
  const latestRevisions = listLatestRevisions(declarations);
  const notClearedIds = listNotClearedIds(forms, latestRevisions);
  return (
    <>
      {latestRevisions.map((declaration) => {
        const questions = getQuestions(forms, declaration);
        const { passengerId, passengerName } = declaration;
        const adultText = describeResponsibleAdult(declaration);
        return (
          <Card key={passengerId} role="group" aria-label={passengerName} gap="sm">
            <Row isSpread canWrap>
              <AppText variant="subheading">{passengerName}</AppText>
              {notClearedIds.includes(passengerId) && <NotClearedChip />}
            </Row>
            <AppText variant="caption">{describeRevision(declaration)}</AppText>
            <HealthSummary questions={questions} declaration={declaration} />
            {adultText && <AppText>{adultText}</AppText>}
            {declaration.erasedAt === null && (
              <Disclosure title="Every answer" icon="format-list-checks">
                <RevisionList questions={questions} revisions={listRevisions(declarations, passengerId)} />
              </Disclosure>
            )}
            {onUpdate && (
              <Button
                label="Update health answers"
                accessibleLabel={`Update health answers for ${passengerName}`}
                variant="outlined"
                isCompact
                onPress={() => onUpdate(passengerId)}
              />
            )}
          </Card>
        );
      })}
      {forms.map((form) => (
        <WaiverPanel key={form.version} form={form}>
          <AppText variant="strong">{describeAcceptance(form, declarations)}</AppText>
          <AppText variant="caption" selectable>
            Form version {form.version}. Fingerprint of its text: {form.hash}
          </AppText>
        </WaiverPanel>
      ))}
    </>
  );
}
