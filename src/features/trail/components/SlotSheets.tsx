import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormFields';
import { Sheet } from '@/components/Sheet';
import { useOperation } from '@/core/server';
import { formatDateTime, formatShortDate } from '@/domain/common/time';
import { OPERATIONS } from '@/domain/contract';
import { isSlotUnused, type Slot, type SlotTemplate } from '@/domain/trail';
import { StartTimeField } from './StartTimeField';

/** `template` is the slot's entry in the daily pattern, if it has one. */
export function QuotaSheet({
  slot,
  template,
  onClose,
}: {
  slot: Slot;
  template?: SlotTemplate;
  onClose: () => void;
}) {
  const reset = useOperation('resetSlot', onClose);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(OPERATIONS.setQuota.input),
    defaultValues: { slotId: slot.id, quota: slot.quota },
  });
  const saving = useOperation('setQuota', onClose);
  return (
    <Sheet title={formatDateTime(slot.startsAt)} onClose={onClose}>
      <FormTextField
        control={control}
        name="quota"
        label="Quota"
        inputMode="numeric"
        hint="A quota of 0 hides the slot. The daily pattern will no longer change this one."
      />
      <ErrorBanner error={saving.error ?? reset.error} />
      <Button
        label="Save quota"
        isLoading={saving.isPending}
        onPress={handleSubmit((input) => saving.run(input))}
      />
      {(template ? slot.isCustom : isSlotUnused(slot)) && (
        <Button
          label={template ? `Use the pattern's quota of ${template.quota}` : 'Delete this slot'}
          variant="outlined"
          isDestructive={!template}
          isLoading={reset.isPending}
          onPress={() => reset.run({ slotId: slot.id })}
        />
      )}
    </Sheet>
  );
}

export function AddSlotSheet({ date, onClose }: { date: string; onClose: () => void }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(OPERATIONS.addSlot.input),
    defaultValues: { date, startTime: '', quota: '' },
  });
  const saving = useOperation('addSlot', onClose);
  return (
    <Sheet title={`New slot on ${formatShortDate(date)}`} onClose={onClose}>
      <StartTimeField control={control} name="startTime" />
      <FormTextField control={control} name="quota" label="Quota" inputMode="numeric" />
      <ErrorBanner error={saving.error} />
      <Button
        label="Add slot"
        isLoading={saving.isPending}
        onPress={handleSubmit((input) => saving.run(input))}
      />
    </Sheet>
  );
}
