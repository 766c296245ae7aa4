import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { AppText } from '@/components/AppText';
import { FormTextField } from '@/components/FormFields';
import { FormScreen } from '@/components/FormScreen';
import { Card, Section } from '@/components/Layout';
import { CODE_INPUT_PROPS, NAME_INPUT_PROPS } from '@/components/TextField';
import { COLORS } from '@/constants/colors';
import { useOperation } from '@/core/server';
import { type Booking, findCorrectionRestriction } from '@/domain/booking';
import {
  createPassengerFormSchema,
  ID_TYPE_LABELS,
  type Passenger,
  type PassengerInput,
} from '@/domain/party';
import { PassengerRow } from '@/features/party';
import { useNow } from '@/lib/hooks/useNow';
import { PassengerLoader, type PassengerRouteProps } from '../components/BookingLoader';
import { useChangeBlocker } from '../useChangeBlocker';

const TITLE = 'Correct details';

function CorrectionForm({ booking, passenger }: { booking: Booking; passenger: Passenger }) {
  const now = useNow();
  const schema = createPassengerFormSchema(passenger.idNumber);
  const { control, handleSubmit, formState } = useForm<PassengerInput, unknown, Passenger>({
    resolver: zodResolver(schema),
    defaultValues: passenger,
  });
  const corrected = schema.safeParse(useWatch({ control })).data ?? passenger;
  const correction = useOperation('correctPassenger');
  const blocker = useChangeBlocker(findCorrectionRestriction(booking, passenger, corrected, now));

  return (
    <FormScreen
      title={TITLE}
      submitLabel="Save correction"
      onSubmit={handleSubmit((submitted) => correction.run({ bookingId: booking.id, passenger: submitted }))}
      isDirty={formState.isDirty}
      disabledReason={blocker}
      status={correction}
    >
      <AppText color={COLORS.textSecondary}>
        Correct the name or the ID number, but not both. The health answers are kept.
      </AppText>
      <FormTextField control={control} name="name" label="Full name" {...NAME_INPUT_PROPS} />
      <FormTextField
        control={control}
        name="idNumber"
        label={`${ID_TYPE_LABELS[passenger.idType]} number`}
        {...CODE_INPUT_PROPS}
      />
      <Section title="On the ticket">
        <Card>
          <PassengerRow passenger={corrected} />
        </Card>
      </Section>
    </FormScreen>
  );
}

export function CorrectPassengerScreen({ route }: PassengerRouteProps) {
  return (
    <PassengerLoader title={TITLE} {...route.params}>
      {(booking, passenger) => <CorrectionForm booking={booking} passenger={passenger} />}
    </PassengerLoader>
  );
}
