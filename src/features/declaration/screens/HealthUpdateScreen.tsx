import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { DataView } from '@/components/DataView';
import { FormScreen } from '@/components/FormScreen';
import { Card } from '@/components/Layout';
import type { RouteProps } from '@/components/RouteProps';
import { useBooking } from '@/core/booking';
import { useDeclarationRecord } from '@/core/declaration';
import { useOperation } from '@/core/server';
import {
  hasBlockingAnswer,
  type HealthStatement,
  listNotClearedPassengers,
  listRevisions,
  omitHiddenNote,
} from '@/domain/declaration';
import { isMinor } from '@/domain/party';
import { HealthQuestions } from '../components/HealthQuestions';

export function HealthUpdateScreen({ route }: RouteProps<{ bookingId: string; passengerId: string }>) {
  const { bookingId, passengerId } = route.params;
  const { record } = useDeclarationRecord(bookingId);
  const [editedStatement, setEditedStatement] = useState<HealthStatement>();
  const update = useOperation('updateHealthAnswers');

  const questions = record.data?.form.questions ?? [];
  const declarations = record.data?.declarations ?? [];
  const [latest] = listRevisions(declarations, passengerId);
  const statement = editedStatement ?? latest;
  const isBlocked = statement !== undefined && hasBlockingAnswer(questions, statement.answers);
  const passengers = useBooking(bookingId).data?.passengers ?? [];
  const notCleared = listNotClearedPassengers(
    questions,
    passengers,
    declarations.map((declaration) => (declaration === latest ? { ...latest, ...statement } : declaration)),
  );
  const leavesMinorsAlone = passengers.some(isMinor) && notCleared.length === passengers.length;
  const minorsText = leavesMinorsAlone ? ' With no adult cleared, the children cannot go either.' : '';

  return (
    <FormScreen
      title="Update health answers"
      submitLabel="Save answers"
      onSubmit={() =>
        statement && update.run({ bookingId, passengerId, ...omitHiddenNote(questions, statement) })
      }
      isDirty={editedStatement !== undefined}
      status={update}
      footer={
        isBlocked && (
          <Banner
            tone="warning"
            message={`${latest?.passengerName} will show as “Not cleared” on the ticket and at the gate. The reason stays private.${minorsText}`}
          />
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
            <HealthQuestions questions={questions} value={value} onChange={setEditedStatement} />
          </Card>
        )}
      </DataView>
    </FormScreen>
  );
}
