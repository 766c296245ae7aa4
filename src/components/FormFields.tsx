import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { ChoiceGroup, type ChoiceGroupProps } from './Choices';
import { TextField, type TextFieldProps } from './TextField';

export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FieldBinding<Values, Output> & TextFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
    />
  );
}

export function FormChoiceGroup<Values extends FieldValues, Output>({
  control,
  name,
  ...groupProps
}: FieldBinding<Values, Output> & Pick<ChoiceGroupProps<unknown>, 'label' | 'options'>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceGroup
      {...groupProps}
      value={field.value}
      onChange={field.onChange}
      errorMessage={fieldState.error?.message}
    />
  );
}
