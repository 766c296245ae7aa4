import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { DataView } from '@/components/DataView';
import { Screen } from '@/components/Screen';
import { useLiveDocument } from '@/core/server';
import { useTrailStore } from '@/core/trail';
import type { Booking } from '@/domain/booking';
import { AppError } from '@/domain/common/errors';
import { CURRENT_FORM_ID } from '@/domain/declaration';
import { type Passenger, requiresIdDocument } from '@/domain/party';
import { PassengerForm, SavedPassengerPicker } from '@/features/party';
import { useAction } from '@/lib/hooks/useAction';
import { PassengerLoader, type PassengerRouteProps } from '../components/BookingLoader';
import { ReplacementDeclaration } from '../components/ReplacementDeclaration';

const TITLE = 'Replace passenger';

function ReplacementSteps({ booking, replaced }: { booking: Booking; replaced: Passenger }) {
  const trek = useTrailStore((state) => state.trek);
  const formSource = useLiveDocument('declarationForms', CURRENT_FORM_ID);
  const [newcomer, setNewcomer] = useState<Passenger>();
  const [isDeclaring, setIsDeclaring] = useState(false);
  const selection = useAction(async (passenger: Passenger) => {
    if (requiresIdDocument(passenger) && !passenger.idDocumentId) throw new AppError('id_document_missing');
    // A saved passenger may have been on this booking before, and an ID is never used twice in one.
    setNewcomer({ ...passenger, id: randomUUID() });
  });

  function reopenForm(): void {
    selection.reset();
    setIsDeclaring(false);
  }

  if (!newcomer || !isDeclaring) {
    return (
      <PassengerForm
        title={TITLE}
        submitLabel="Continue"
        initialValues={newcomer}
        submission={selection}
        onSaved={() => setIsDeclaring(true)}
        leadingContent={
          <>
            <AppText variant="subheading">Who takes the place of {replaced.name}?</AppText>
            <SavedPassengerPicker party={booking.passengers} selection={selection} />
          </>
        }
      />
    );
  }
  if (!formSource.data || !trek)
    return (
      <Screen title={TITLE}>
        <DataView source={formSource} />
      </Screen>
    );
  return (
    <ReplacementDeclaration
      booking={booking}
      replaced={replaced}
      newcomer={newcomer}
      form={formSource.data}
      trek={trek}
      onEdit={reopenForm}
    />
  );
}

export function ReplacePassengerScreen({ route }: PassengerRouteProps) {
  return (
    <PassengerLoader title={TITLE} {...route.params}>
      {(booking, passenger) => <ReplacementSteps booking={booking} replaced={passenger} />}
    </PassengerLoader>
  );
}
