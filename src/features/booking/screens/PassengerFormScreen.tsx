import { useEffect, useState } from 'react';
import { Banner } from '@/components/Banner';
import type { RouteProps } from '@/components/RouteProps';
import { Checkbox } from '@/components/Toggles';
import { putDraftPassenger, useDraftStore } from '@/core/booking';
import { savePassenger, useSavedItems } from '@/core/party';
import { getIdentityKey, type Passenger, type PassengerInput } from '@/domain/party';
import { PassengerForm, SavedPassengerPicker } from '@/features/party';
import { useAction } from '@/lib/hooks/useAction';
import { HoldCountdown } from '../components/HoldStatus';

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

export function PassengerFormScreen({
  navigation,
  route,
}: RouteProps<{ passengerId?: string; replacedId?: string } | undefined>) {
  const { passengerId, replacedId } = route.params ?? {};
  const { hold, passengers, unsavedPassenger, declarations } = useDraftStore();
  const passenger = passengers.find(({ id }) => id === passengerId);
  const hasHealthAnswers =
    passenger !== undefined && getIdentityKey(passenger) in declarations.statementsByIdentity;
  const isSaved = useSavedItems().passengers.some(({ id }) => id === passengerId);
  const [shouldSave, setShouldSave] = useState(false);

  const submission = useAction(async (submitted: Passenger) => {
    if (shouldSave) await savePassenger(submitted);
    await putDraftPassenger(submitted, replacedId);
  });
  // An app kill does not unmount, so only then do the typed fields remain for the next launch.
  useEffect(() => clearUnsavedPassenger, []);

  // The position stays fixed until the form is reset, so the labels do not change during a save.
  const [position, setPosition] = useState(passengers.length + 1);
  const heldCount = hold?.count ?? 0;
  const isFillingHold = !passengerId && !replacedId && heldCount > 1 && position <= heldCount;
  const hasNext = isFillingHold && position < heldCount;
  const additionTitle = isFillingHold ? `Passenger ${position} of ${heldCount}` : 'Add passenger';

  function openNextForm(): void {
    clearUnsavedPassenger();
    submission.reset();
    setPosition(position + 1);
  }

  return (
    <PassengerForm
      key={position}
      title={passenger ? 'Edit passenger' : additionTitle}
      submitLabel={hasNext ? 'Save and add next' : 'Done'}
      onSaved={hasNext ? openNextForm : navigation.goBack}
      initialValues={passenger ?? unsavedPassenger ?? undefined}
      submission={submission}
      onValuesChange={passenger ? undefined : storeUnsavedPassenger}
      pinnedContent={hold && <HoldCountdown hold={hold} />}
      leadingContent={
        <>
          {replacedId ? <SavedPassengerPicker party={passengers} selection={submission} /> : null}
          {hasHealthAnswers && (
            <Banner
              tone="info"
              message="If you change these details, you will answer this person's health questions again."
            />
          )}
        </>
      }
    >
      <Checkbox
        label={isSaved ? 'Also update in my profile' : 'Save to my profile for next time'}
        value={shouldSave}
        onChange={setShouldSave}
      />
    </PassengerForm>
  );
}
