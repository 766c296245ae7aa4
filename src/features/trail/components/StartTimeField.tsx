import { type FieldValues, useController } from 'react-hook-form';
import type { FieldBinding } from '@/components/FormFields';
import { TimeField } from '@/components/TimeField';

export function StartTimeField<Values extends FieldValues, Output>(binding: FieldBinding<Values, Output>) {
  const { field, fieldState } = useController(binding);
  return (
    <TimeField
      label="Start time"
      value={field.value}
      onChange={field.onChange}
      errorMessage={fieldState.error?.message}
    />
  );
}
