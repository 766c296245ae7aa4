import { useEffect, useState } from 'react';
import type { StackScreenProps } from '@/app/routes';
import { Banner } from '@/components/Banner';
import { Checkbox } from '@/components/Toggles';
import { useAction } from '@/lib/hooks/useAction';
import { useIsOffline } from '@/lib/hooks/useIsOffline';
import { getIdentityKey, type Passenger, type PassengerInput } from '@/domain/party/passenger';
import { useDraftStore } from '@/core/booking/draftStore';
import { putDraftPassenger } from '@/core/booking/holdActions';
import { savePassenger, useProfileStore } from '@/core/account/profileStore';
import { PassengerForm } from '@/features/party/PassengerForm';
import { HoldCountdown } from '../components/HoldStatus';
import { SavedPassengerPicker } from '../components/SavedPassengerPicker';

function storeUnsavedPassenger({
  name,
  age,
  gender,
  nationality,
  idType,
  idDocumentId,
}: PassengerInput): void {
  void useDraftStore.update({
    unsavedPassenger: { name, age: String(age), gender, nationality, idType, idDocumentId },
  });
}

function clearUnsavedPassenger(): void {
  void useDraftStore.update({ unsavedPassenger: null });
}

export function PassengerFormScreen({ route }: StackScreenProps<'PassengerForm'>) {
  const { passengerId, replacedId } = route.params ?? {};
  const { hold, passengers, unsavedPassenger, declarations } = useDraftStore();
  const passenger = passengers.find(({ id }) => id === passengerId);
  const hasHealthAnswers =
    passenger !== undefined && getIdentityKey(passenger) in declarations.statementsByIdentity;
  const isSaved = useProfileStore((state) => state.passengers.some(({ id }) => id === passengerId));
  const isOffline = useIsOffline();
  const [shouldSave, setShouldSave] = useState(false);

  const submission = useAction(async (submitted: Passenger) => {
    if (shouldSave && !isOffline) await savePassenger(submitted);
    await putDraftPassenger(submitted, replacedId);
  });
  // An app kill does not unmount, so only then do the typed fields remain for the next launch.
  useEffect(() => clearUnsavedPassenger, []);

  return (
    <PassengerForm
      title={passenger ? 'Edit passenger' : 'Add passenger'}
      submitLabel="Done"
      initialValues={passenger ?? unsavedPassenger ?? undefined}
      submission={submission}
      onValuesChange={passenger ? undefined : storeUnsavedPassenger}
      pinnedContent={hold && <HoldCountdown hold={hold} />}
      leadingContent={
        <>
          {replacedId ? <SavedPassengerPicker selection={submission} /> : null}
          {hasHealthAnswers && (
            <Banner
              tone="info"
              message="If you change these details, you will answer this person's health questions again."
            />
          )}
        </>
      }
    >
      {!isOffline && (
        <Checkbox
          label={isSaved ? 'Also update in my profile' : 'Save to my profile for next time'}
          value={shouldSave}
          onChange={setShouldSave}
        />
      )}
    </PassengerForm>
  );
}
