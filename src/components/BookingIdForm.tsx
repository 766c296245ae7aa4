import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { bookingIdSchema } from '@/domain/common/operation';
import { Button } from './Button';
import { FormTextField } from './FormFields';
import { Column } from './Layout';
import { CODE_INPUT_PROPS } from './TextField';

const lookupSchema = z.object({ bookingId: bookingIdSchema });

export function BookingIdForm({
  onSubmit,
  isLoading,
}: {
  onSubmit: (bookingId: string) => void;
  isLoading: boolean;
}) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(lookupSchema),
    defaultValues: { bookingId: '' },
  });
  const submitForm = handleSubmit(({ bookingId }) => onSubmit(bookingId));
  return (
    <Column>
      <FormTextField
        control={control}
        name="bookingId"
        label="Booking ID"
        {...CODE_INPUT_PROPS}
        returnKeyType="search"
        onSubmitEditing={() => submitForm()}
      />
      <Button label="Look up" icon="magnify" variant="outlined" isLoading={isLoading} onPress={submitForm} />
    </Column>
  );
}
