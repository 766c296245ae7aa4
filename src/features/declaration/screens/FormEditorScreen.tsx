import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { type Control, useFieldArray, useForm } from 'react-hook-form';
import { AppText } from '@/components/AppText';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button, IconButton } from '@/components/Button';
import { DataView } from '@/components/DataView';
import { FormChoiceGroup, FormTextField } from '@/components/FormFields';
import { FormScreen } from '@/components/FormScreen';
import { Card, Row, Section } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { StatusChip } from '@/components/StatusChip';
import { COLORS } from '@/constants/colors';
import { useLiveDocument, useOperation } from '@/core/server';
import {
  CURRENT_FORM_ID,
  type DeclarationForm,
  type FormContent,
  formContentSchema,
  MANDATORY_QUESTION_IDS,
  MAX_QUESTION_COUNT,
} from '@/domain/declaration';
import { FormPreview } from '../components/FormPreview';

const TITLE = 'Edit the form';
const EFFECT_OPTIONS = [
  { value: false, label: 'Shows advice' },
  { value: true, label: 'Blocks the passenger' },
];

function QuestionEditors({ control }: { control: Control<FormContent> }) {
  const { fields, append, remove, move } = useFieldArray({ control, name: 'questions', keyName: 'fieldKey' });
  return (
    <Section title="Health questions">
      {fields.map(({ fieldKey, id }, index) => {
        const name = `question ${index + 1}`;
        const isMandatory = MANDATORY_QUESTION_IDS.includes(id);
        return (
          <Card key={fieldKey} role="group" aria-label={`Question ${index + 1}`}>
            <Row isSpread canWrap>
              <AppText variant="strong">Question {index + 1}</AppText>
              <Row gap="none">
                <IconButton
                  icon="arrow-up"
                  label={`Move ${name} up`}
                  isDisabled={index === 0}
                  onPress={() => move(index, index - 1)}
                />
                <IconButton
                  icon="arrow-down"
                  label={`Move ${name} down`}
                  isDisabled={index === fields.length - 1}
                  onPress={() => move(index, index + 1)}
                />
                {!isMandatory && (
                  <IconButton
                    icon="delete-outline"
                    color={COLORS.danger}
                    label={`Remove ${name}`}
                    onPress={() => remove(index)}
                  />
                )}
              </Row>
            </Row>
            <FormTextField control={control} name={`questions.${index}.text`} label="Wording" />
            <FormTextField
              control={control}
              name={`questions.${index}.reason`}
              label="Why we ask"
              multiline
            />
            <FormTextField
              control={control}
              name={`questions.${index}.advice`}
              label="Shown after a yes"
              multiline
            />
            {isMandatory ? (
              <StatusChip label="Always asked, always blocks" tone="neutral" icon="lock-outline" />
            ) : (
              <FormChoiceGroup
                control={control}
                name={`questions.${index}.isBlocking`}
                label="A yes"
                options={EFFECT_OPTIONS}
              />
            )}
          </Card>
        );
      })}
      <Button
        label="Add a question"
        icon="plus"
        variant="outlined"
        isDisabled={fields.length >= MAX_QUESTION_COUNT}
        onPress={() => append({ id: randomUUID(), text: '', reason: '', advice: '', isBlocking: false })}
      />
    </Section>
  );
}

function FormEditor({ currentForm }: { currentForm: DeclarationForm }) {
  const [baseForm] = useState(currentForm);
  const [preview, setPreview] = useState<{ content: FormContent; baseVersion: number } | null>(null);
  const { control, handleSubmit, formState } = useForm<FormContent>({
    resolver: zodResolver(formContentSchema),
    defaultValues: baseForm,
  });
  const publishing = useOperation('publishForm');

  function openPreview(content: FormContent): void {
    publishing.reset();
    setPreview({ content, baseVersion: currentForm.version });
  }

  return (
    <FormScreen
      title={TITLE}
      submitLabel="Preview and publish"
      onSubmit={handleSubmit(openPreview)}
      isDirty={formState.isDirty}
      hasFieldErrors={Object.keys(formState.errors).length > 0}
      status={{ ...publishing, error: null }}
    >
      <FormTextField
        control={control}
        name="waiverKeyPoints"
        label="Waiver: key points"
        hint="One point on each line."
        multiline
        numberOfLines={8}
      />
      <FormTextField
        control={control}
        name="waiverText"
        label="Waiver: full text"
        hint="Have a lawyer review any change."
        multiline
        numberOfLines={12}
      />
      <QuestionEditors control={control} />
      {preview && (
        <Sheet title="What trekkers will see" onClose={() => setPreview(null)}>
          <FormPreview form={preview.content} />
          {preview.baseVersion !== baseForm.version && (
            <Banner
              tone="warning"
              message={`Another administrator published version ${preview.baseVersion} while you were editing. Publishing replaces their changes.`}
            />
          )}
          <AppText variant="caption">
            People who are booking now answer what changed and accept again. Paid bookings keep their version.
          </AppText>
          <ErrorBanner error={publishing.error} />
          <Button
            label={`Publish version ${preview.baseVersion + 1}`}
            isLoading={publishing.isPending}
            onPress={() => publishing.run(preview)}
          />
        </Sheet>
      )}
    </FormScreen>
  );
}

export function FormEditorScreen() {
  const source = useLiveDocument('declarationForms', CURRENT_FORM_ID);
  if (source.data) return <FormEditor currentForm={source.data} />;
  return (
    <Screen title={TITLE}>
      <DataView source={source} />
    </Screen>
  );
}
