import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { FormScreen } from '@/components/FormScreen';
import { Section } from '@/components/Layout';
import type { BookingRouteProps } from '@/components/RouteProps';
import { useOperation } from '@/core/server';
import { type Booking, canEditDetails } from '@/domain/booking';
import { isEmail } from '@/domain/common/contact';
import {
  type EmergencyContact,
  parseEmergencyContact,
  parseOptionalMobileNumber,
} from '@/domain/common/contactFields';
import { formatRegistration, parseOptionalVehicle, type Vehicle } from '@/domain/party';
import {
  BLANK_EMERGENCY_CONTACT,
  EmergencyContactFields,
  MobileNumberField,
  VehicleFields,
} from '@/features/party';
import { useNow } from '@/lib/hooks/useNow';
import { BookingLoader } from '../components/BookingLoader';
import { useChangeBlocker } from '../useChangeBlocker';

const TITLE = 'Vehicle and contacts';

function TripDetailsForm({ booking }: { booking: Booking }) {
  const now = useNow();
  const [editedVehicle, setEditedVehicle] = useState<Omit<Vehicle, 'id'>>();
  const [editedContact, setEditedContact] = useState<EmergencyContact>();
  const [editedPhone, setEditedPhone] = useState<string>();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const update = useOperation('updateTripDetails');
  const blocker = useChangeBlocker(canEditDetails(booking, now) ? null : 'not_confirmed');

  // Only the edited fields are sent, so a change from another device to the others is kept.
  function submitForm(): void {
    setIsSubmitted(true);
    const vehicle = editedVehicle && parseOptionalVehicle(editedVehicle);
    const contact = editedContact && parseEmergencyContact(editedContact);
    const phone = editedPhone === undefined ? undefined : parseOptionalMobileNumber(editedPhone);
    if (vehicle?.error || contact?.error || phone?.error) return;
    update.run({
      bookingId: booking.id,
      vehicle: vehicle?.data,
      emergencyContact: contact?.data,
      leadPhone: phone?.data,
    });
  }

  const { regNumber = '', type = 'car' } = booking.vehicle ?? {};
  return (
    <FormScreen
      title={TITLE}
      submitLabel="Save changes"
      onSubmit={submitForm}
      isDirty={(editedVehicle ?? editedContact ?? editedPhone) !== undefined}
      disabledReason={blocker}
      status={update}
    >
      <Section title="Vehicle">
        <AppText variant="caption">Leave the number empty if you come without one.</AppText>
        <VehicleFields
          value={editedVehicle ?? { regNumber: formatRegistration(regNumber), type }}
          onChange={setEditedVehicle}
          shouldShowError={isSubmitted && Boolean(editedVehicle?.regNumber)}
        />
      </Section>
      <Section title="Emergency contact">
        <EmergencyContactFields
          value={editedContact ?? booking.emergencyContact ?? BLANK_EMERGENCY_CONTACT}
          onChange={setEditedContact}
          shouldShowErrors={isSubmitted}
        />
      </Section>
      {isEmail(booking.leadContact) && (
        <MobileNumberField
          value={editedPhone ?? booking.leadPhone ?? ''}
          onChange={setEditedPhone}
          shouldShowError={isSubmitted}
        />
      )}
    </FormScreen>
  );
}

export function TripDetailsScreen({ route }: BookingRouteProps) {
  return (
    <BookingLoader title={TITLE} {...route.params}>
      {(booking) => <TripDetailsForm booking={booking} />}
    </BookingLoader>
  );
}
