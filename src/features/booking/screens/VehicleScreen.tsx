import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ChoiceGroup } from '@/components/Choices';
import { DashedRule } from '@/components/Layout';
import type { RouteProps } from '@/components/RouteProps';
import { Checkbox } from '@/components/Toggles';
import { COLORS } from '@/constants/colors';
import { type Draft, pushDraftDetails, useDraftStore } from '@/core/booking';
import { saveVehicle, useSavedItems } from '@/core/party';
import { parseOptionalMobileNumber } from '@/domain/common/contactFields';
import { normalizeCode } from '@/domain/common/text';
import { formatRegistration, parseOptionalVehicle, type Vehicle } from '@/domain/party';
import { MobileNumberField, VehicleFields } from '@/features/party';
import { useAction } from '@/lib/hooks/useAction';
import { BookingStepScreen } from '../components/BookingStepScreen';
import { useDraftMobileNumber } from '../hooks/useDraftMobileNumber';

function storeVehicleFields(vehicle: Draft['vehicle']): void {
  void useDraftStore.update({ vehicle });
}

export function VehicleScreen({ navigation }: RouteProps) {
  const fields = useDraftStore((state) => state.vehicle);
  const mobileNumber = useDraftMobileNumber();
  const savedVehicles = useSavedItems().vehicles;
  const [shouldSave, setShouldSave] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const openNextStep = () => navigation.navigate('Declarations');
  const saving = useAction((vehicle: Vehicle) => saveVehicle({ ...vehicle, id: randomUUID() }), openNextStep);

  const regNumber = normalizeCode(fields.regNumber);
  const canSave = regNumber !== '' && !savedVehicles.some((vehicle) => vehicle.regNumber === regNumber);

  function selectSavedVehicle(selectedNumber: string): void {
    const { type } = savedVehicles.find((vehicle) => vehicle.regNumber === selectedNumber) ?? fields;
    storeVehicleFields({ regNumber: formatRegistration(selectedNumber), type });
  }

  function submitStep(): void {
    setIsSubmitted(true);
    const vehicle = parseOptionalVehicle(fields);
    const leadPhone = parseOptionalMobileNumber(mobileNumber ?? '');
    if (!vehicle.success || !leadPhone.success) return;
    pushDraftDetails({ vehicle: vehicle.data, leadPhone: leadPhone.data });
    if (vehicle.data && canSave && shouldSave) saving.run(vehicle.data);
    else openNextStep();
  }

  const footer = (
    <>
      <ErrorBanner error={saving.error} />
      <Button
        label={regNumber ? 'Continue' : 'Continue without a vehicle'}
        isLoading={saving.isPending}
        onPress={submitStep}
      />
    </>
  );
  const savedOptions = savedVehicles.map((vehicle) => ({
    value: vehicle.regNumber,
    label: formatRegistration(vehicle.regNumber),
  }));

  return (
    <BookingStepScreen step="Vehicle" footer={footer}>
      <AppText color={COLORS.textSecondary}>
        Optional. Add the vehicle that you will park at the trailhead.
      </AppText>
      {savedOptions.length > 0 && (
        <ChoiceGroup
          label="Saved vehicles"
          options={[...savedOptions, { value: '', label: 'No vehicle' }]}
          value={regNumber}
          onChange={selectSavedVehicle}
        />
      )}
      <VehicleFields
        value={fields}
        onChange={storeVehicleFields}
        shouldShowError={isSubmitted && regNumber !== ''}
      />
      {canSave && (
        <Checkbox label="Save to my profile for next time" value={shouldSave} onChange={setShouldSave} />
      )}
      {mobileNumber !== null && (
        <>
          <DashedRule />
          <MobileNumberField
            value={mobileNumber}
            onChange={(text) => useDraftStore.update({ mobileNumber: text })}
            shouldShowError={isSubmitted}
          />
        </>
      )}
    </BookingStepScreen>
  );
}
