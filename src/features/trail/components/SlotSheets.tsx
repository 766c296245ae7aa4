import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormFields';
import { Sheet } from '@/components/Sheet';
import { useOperation } from '@/core/server';
import { formatDateTime, formatShortDate } from '@/domain/common/time';
import { OPERATIONS } from '@/domain/contract';
import type { Slot } from '@/domain/trail';
import { StartTimeField } from './StartTimeField';

export function QuotaSheet({ slot, onClose }: { slot: Slot; onClose: () => void }) {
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
      <ErrorBanner error={saving.error} />
      <Button
        label="Save quota"
        isLoading={saving.isPending}
        onPress={handleSubmit((input) => saving.run(input))}
      />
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
