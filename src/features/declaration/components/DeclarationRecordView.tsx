import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Disclosure } from '@/components/Disclosure';
import { Card, Column, DashedRule, DetailRow, Row } from '@/components/Layout';
import { StatusChip } from '@/components/StatusChip';
import {
  type Declaration,
  type DeclarationForm,
  type DeclarationRecord,
  getQuestions,
  listAffirmedQuestions,
  listLatestRevisions,
  listRevisions,
  type Question,
} from '@/domain/declaration';
import { describeEmergencyContact } from '@/features/party';
import {
  describeAcceptance,
  describeResponsibleAdult,
  describeRevision,
  PRIVATE_ANSWERS_TEXT,
} from '../describeDeclaration';
import { WaiverPanel } from './WaiverPanel';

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
      {affirmedQuestions.length === 0 && <AppText>No to every question.</AppText>}
      {affirmedQuestions.map(({ id, text, advice, isBlocking }) => (
        <Banner key={id} tone={isBlocking ? 'danger' : 'warning'} title={`${text} Yes`} message={advice} />
      ))}
      {declaration.rescuerNote ? <AppText>Note for rescuers: {declaration.rescuerNote}</AppText> : null}
    </>
  );
}

function RevisionList({ forms, revisions }: { forms: readonly DeclarationForm[]; revisions: Declaration[] }) {
  return revisions.map((declaration) => (
    <Column key={declaration.id} gap="sm">
      <DashedRule />
      <AppText variant="label">{describeRevision(declaration)}</AppText>
      {getQuestions(forms, declaration).map(({ id, text }) => (
        <DetailRow key={id} label={text} value={declaration.answers[id] ? 'Yes' : 'No'} />
      ))}
      {declaration.rescuerNote ? <AppText variant="caption">Note: {declaration.rescuerNote}</AppText> : null}
    </Column>
  ));
}

interface RecordProps {
  record: DeclarationRecord;
  onUpdate?: (passengerId: string) => void;
}

function DeclarationDetails({ record, declaration, onUpdate }: RecordProps & { declaration: Declaration }) {
  const { passengerId, passengerName, emergencyContact } = declaration;
  const questions = getQuestions(record.forms, declaration);
  const adultText = describeResponsibleAdult(declaration);
  const isAdultNotCleared = record.notClearedPassengerIds.includes(
    declaration.responsibleAdult?.passengerId ?? '',
  );
  return (
    <>
      <AppText variant="caption">{describeRevision(declaration)}</AppText>
      <HealthSummary questions={questions} declaration={declaration} />
      {adultText && <AppText>{adultText}</AppText>}
      {isAdultNotCleared && (
        <Banner tone="warning" message={`That adult is not cleared, so ${passengerName} needs another.`} />
      )}
      {emergencyContact && <AppText>Emergency contact: {describeEmergencyContact(emergencyContact)}</AppText>}
      {declaration.erasedAt === null && (
        <Disclosure title="Every answer" icon="format-list-checks">
          <RevisionList forms={record.forms} revisions={listRevisions(record.declarations, passengerId)} />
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
    </>
  );
}

export function DeclarationRecordView({ record, onUpdate }: RecordProps) {
  const { forms, declarations, notClearedPassengerIds, privatePassengerIds } = record;
  return (
    <>
      {listLatestRevisions(declarations).map((declaration) => {
        const { passengerId, passengerName } = declaration;
        return (
          <Card key={passengerId} role="group" aria-label={passengerName} gap="sm">
            <Row isSpread canWrap>
              <AppText variant="subheading">{passengerName}</AppText>
              {notClearedPassengerIds.includes(passengerId) ? (
                <StatusChip label="Not cleared" tone="danger" icon="cancel" />
              ) : (
                declaration.erasedAt === null && (
                  <StatusChip label="Cleared" tone="success" icon="check-circle-outline" />
                )
              )}
            </Row>
            {privatePassengerIds.includes(passengerId) ? (
              <AppText variant="caption">{PRIVATE_ANSWERS_TEXT}</AppText>
            ) : (
              <DeclarationDetails record={record} declaration={declaration} onUpdate={onUpdate} />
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
