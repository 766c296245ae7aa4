import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormTextField } from './FormFields';
import { ConfirmSheet } from './Sheet';

interface ReasonSheetProps {
  title: string;
  message: string;
  fieldLabel: string;
  confirmLabel: string;
  schema: z.ZodType<string, string>;
  status: { isPending: boolean; error: unknown };
  onConfirm: (reason: string) => void;
  onClose: () => void;
}

/** Confirms an action that needs a written reason. */
export function ReasonSheet({ fieldLabel, schema, onConfirm, ...sheetProps }: ReasonSheetProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ reason: schema })),
    defaultValues: { reason: '' },
  });
  return (
    <ConfirmSheet
      {...sheetProps}
      cancelLabel="Not now"
      onConfirm={handleSubmit(({ reason }) => onConfirm(reason))}
    >
      <FormTextField control={control} name="reason" label={fieldLabel} />
    </ConfirmSheet>
  );
}
