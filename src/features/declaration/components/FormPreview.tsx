import { useState } from 'react';
import { Card } from '@/components/Layout';
import type { FormContent, HealthStatement } from '@/domain/declaration';
import { HealthQuestions } from './HealthQuestions';
import { WaiverPanel } from './WaiverPanel';

/** Shows `form` with the trekker's own components. The answers are not stored. */
export function FormPreview({ form }: { form: FormContent }) {
  const [statement, setStatement] = useState<HealthStatement>({ answers: {}, rescuerNote: '' });
  return (
    <>
      <Card>
        <HealthQuestions questions={form.questions} value={statement} onChange={setStatement} />
      </Card>
      <WaiverPanel form={form} />
    </>
  );
}
