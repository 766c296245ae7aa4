import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DataView } from '@/components/DataView';
import { FormScreen } from '@/components/FormScreen';
import { Card } from '@/components/Layout';
import type { RouteProps } from '@/components/RouteProps';
import { useBooking } from '@/core/booking';
import { useDeclarationRecord } from '@/core/declaration';
import { useOperation } from '@/core/server';
import { hasErrorCode } from '@/domain/common/errors';
import { formatList } from '@/domain/common/text';
import {
  getQuestions,
  hasBlockingAnswer,
  type HealthStatement,
  listRevisions,
  omitHiddenNote,
} from '@/domain/declaration';
import { HealthQuestions } from '../components/HealthQuestions';

export function HealthUpdateScreen({ route }: RouteProps<{ bookingId: string; passengerId: string }>) {
  const { bookingId, passengerId } = route.params;
  const { record } = useDeclarationRecord(bookingId);
  const [editedStatement, setEditedStatement] = useState<HealthStatement & { revision: number }>();
  const update = useOperation('updateHealthAnswers');

  const { forms = [], declarations = [] } = record.data ?? {};
  const [latest] = listRevisions(declarations, passengerId);
  const questions = latest ? getQuestions(forms, latest) : [];
  const statement = editedStatement ?? latest;
  const isBlocked = statement !== undefined && hasBlockingAnswer(questions, statement.answers);
  const booking = useBooking(bookingId).data;
  const minorNames =
    booking?.passengers
      .filter(({ id }) => booking.responsibleAdultIds[id] === passengerId)
      .map(({ name }) => name) ?? [];
  const minorsText =
    minorNames.length > 0 ? ` ${formatList(minorNames)} will then need another responsible adult.` : '';

  function showLatestAnswers(): void {
    setEditedStatement(undefined);
    update.reset();
  }

  return (
    <FormScreen
      title="Update health answers"
      submitLabel="Save answers"
      onSubmit={() =>
        statement &&
        update.run({
          bookingId,
          passengerId,
          baseRevision: statement.revision,
          ...omitHiddenNote(questions, statement),
        })
      }
      isDirty={editedStatement !== undefined}
      status={update}
      footer={
        hasErrorCode(update.error, 'answers_changed') ? (
          <Button label="Show the latest answers" variant="outlined" onPress={showLatestAnswers} />
        ) : (
          isBlocked && (
            <Banner
              tone="warning"
              message={`${latest?.passengerName} will show as “Not cleared” on the ticket and at the gate. The reason stays private.${minorsText}`}
            />
          )
        )
      }
    >
      <DataView source={{ ...record, data: record.data && (statement ?? null) }}>
        {(value) => (
          <Card>
            <AppText variant="subheading">{latest?.passengerName}</AppText>
            <AppText variant="caption">
              Saving adds a new revision. The earlier answers stay on record.
            </AppText>
            <HealthQuestions
              questions={questions}
              value={value}
              onChange={(edited) => setEditedStatement({ ...edited, revision: value.revision })}
            />
          </Card>
        )}
      </DataView>
    </FormScreen>
  );
}
