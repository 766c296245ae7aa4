import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { FormScreen } from '@/components/FormScreen';
import { Section } from '@/components/Layout';
import { NAME_INPUT_PROPS, TextField } from '@/components/TextField';
import { Checkbox } from '@/components/Toggles';
import { savePreferences, useProfileStore } from '@/core/account';
import { queueTripDetails, useBookings } from '@/core/booking';
import { preferencesSchema } from '@/domain/account';
import { canEditDetails } from '@/domain/booking';
import { type EmergencyContact, parseEmergencyContact } from '@/domain/common/contactFields';
import { formatList } from '@/domain/common/text';
import { formatShortDate } from '@/domain/common/time';
import { BLANK_EMERGENCY_CONTACT, EmergencyContactFields } from '@/features/party';
import { useAction } from '@/lib/hooks/useAction';
import { useNow } from '@/lib/hooks/useNow';

export function ProfileDetailsScreen() {
  const preferences = useProfileStore((state) => state.preferences);
  const [editedName, setEditedName] = useState<string>();
  const [editedContact, setEditedContact] = useState<EmergencyContact>();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [shouldUpdateTrips, setShouldUpdateTrips] = useState(true);
  const now = useNow();

  const nameText = editedName ?? preferences.displayName;
  const contactFields = editedContact ?? preferences.emergencyContact ?? BLANK_EMERGENCY_CONTACT;
  const name = preferencesSchema.shape.displayName.safeParse(nameText);

  const contact = parseEmergencyContact(contactFields);
  const outdatedTrips = useBookings().filter(
    (booking) =>
      editedContact &&
      contact.success &&
      canEditDetails(booking, now) &&
      (booking.emergencyContact?.phone !== contact.data?.phone ||
        booking.emergencyContact?.name !== contact.data?.name),
  );
  const saving = useAction(async (displayName: string, emergencyContact: EmergencyContact | null) => {
    await savePreferences({ displayName, emergencyContact });
    if (shouldUpdateTrips)
      await Promise.all(outdatedTrips.map(({ id }) => queueTripDetails({ bookingId: id, emergencyContact })));
  });

  function submitForm(): void {
    setIsSubmitted(true);
    if (name.success && contact.success) saving.run(name.data, contact.data);
  }

  return (
    <FormScreen
      title="Your details"
      submitLabel="Save"
      onSubmit={submitForm}
      isDirty={editedName !== undefined || editedContact !== undefined}
      status={saving}
    >
      <TextField
        label="Your name"
        {...NAME_INPUT_PROPS}
        value={nameText}
        onChangeText={setEditedName}
        errorMessage={name.error?.issues[0]?.message}
        hint="Trail staff see it as the lead of your bookings."
      />
      <Section title="Emergency contact">
        <AppText variant="caption">Optional. Someone who is not on the trek, for rescuers to call.</AppText>
        <EmergencyContactFields
          value={contactFields}
          onChange={setEditedContact}
          shouldShowErrors={isSubmitted}
        />
        {outdatedTrips.length > 0 && (
          <Checkbox
            label={`Also update my ${outdatedTrips.length > 1 ? 'trips' : 'trip'} on ${formatList(outdatedTrips.map(({ date }) => formatShortDate(date)))}`}
            value={shouldUpdateTrips}
            onChange={setShouldUpdateTrips}
          />
        )}
      </Section>
    </FormScreen>
  );
}
