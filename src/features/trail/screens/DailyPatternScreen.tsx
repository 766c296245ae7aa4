import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { AppText } from '@/components/AppText';
import { Button, IconButton } from '@/components/Button';
import { ConflictButton } from '@/components/ConflictButton';
import { DataView } from '@/components/DataView';
import { FormTextField } from '@/components/FormFields';
import { FormScreen } from '@/components/FormScreen';
import { Card, Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { COLORS } from '@/constants/colors';
import { useLiveDocument, useOperation } from '@/core/server';
import { dailyPatternSchema, MAX_SLOTS_PER_DATE, type SlotTemplate, TREK_ID } from '@/domain/trail';
import { StartTimeField } from '../components/StartTimeField';

const TITLE = 'Daily pattern';
const BLANK_TEMPLATE = { startTime: '', quota: '' };

function DailyPatternForm({ pattern, onReload }: { pattern: SlotTemplate[]; onReload: () => void }) {
  const [basePattern] = useState(pattern);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(dailyPatternSchema),
    defaultValues: { pattern: pattern.length > 0 ? pattern : [BLANK_TEMPLATE] },
  });
  const { fields, append, remove } = useFieldArray({ control, name: 'pattern' });
  const saving = useOperation('saveDailyPattern');

  return (
    <FormScreen
      title={TITLE}
      submitLabel="Save pattern"
      onSubmit={handleSubmit((input) => saving.run({ ...input, basePattern }))}
      footer={<ConflictButton error={saving.error} onReload={onReload} />}
      isDirty={formState.isDirty}
      status={saving}
      hasFieldErrors={formState.errors.pattern !== undefined}
    >
      <AppText color={COLORS.textSecondary}>
        These slots are on sale every day, 30 days ahead. A change applies to open dates too, but never
        removes a booking or a quota that you set for one date. Places sold in a slot that you move, shrink or
        remove still count towards that day’s total.
      </AppText>
      {fields.map(({ id }, index) => (
        <Card key={id} role="group" aria-label={`Slot ${index + 1}`}>
          <Row isSpread>
            <AppText variant="subheading">Slot {index + 1}</AppText>
            {fields.length > 1 && (
              <IconButton
                icon="delete-outline"
                color={COLORS.danger}
                label={`Remove slot ${index + 1}`}
                onPress={() => remove(index)}
              />
            )}
          </Row>
          <StartTimeField control={control} name={`pattern.${index}.startTime`} />
          <FormTextField
            control={control}
            name={`pattern.${index}.quota`}
            label="Quota"
            inputMode="numeric"
          />
        </Card>
      ))}
      <Button
        label="Add a slot"
        icon="plus"
        variant="outlined"
        isDisabled={fields.length >= MAX_SLOTS_PER_DATE}
        onPress={() => append(BLANK_TEMPLATE)}
      />
    </FormScreen>
  );
}

export function DailyPatternScreen() {
  const schedule = useLiveDocument('schedules', TREK_ID);
  const [reloadCount, setReloadCount] = useState(0);
  if (schedule.data !== undefined)
    return (
      <DailyPatternForm
        key={reloadCount}
        pattern={schedule.data?.pattern ?? []}
        onReload={() => setReloadCount(reloadCount + 1)}
      />
    );
  return (
    <Screen title={TITLE}>
      <DataView source={schedule} />
    </Screen>
  );
}
