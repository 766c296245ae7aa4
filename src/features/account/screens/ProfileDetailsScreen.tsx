import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { FormScreen } from '@/components/FormScreen';
import { Section } from '@/components/Layout';
import { NAME_INPUT_PROPS, TextField } from '@/components/TextField';
import { savePreferences, useProfileStore } from '@/core/account';
import { preferencesSchema } from '@/domain/account';
import { type EmergencyContact, parseEmergencyContact } from '@/domain/common/contactFields';
import { BLANK_EMERGENCY_CONTACT, EmergencyContactFields } from '@/features/party';
import { useAction } from '@/lib/hooks/useAction';

export function ProfileDetailsScreen() {
  const preferences = useProfileStore((state) => state.preferences);
  const [editedName, setEditedName] = useState<string>();
  const [editedContact, setEditedContact] = useState<EmergencyContact>();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const saving = useAction(savePreferences);

  const nameText = editedName ?? preferences.displayName;
  const contactFields = editedContact ?? preferences.emergencyContact ?? BLANK_EMERGENCY_CONTACT;
  const name = preferencesSchema.shape.displayName.safeParse(nameText);

  function submitForm(): void {
    setIsSubmitted(true);
    const contact = parseEmergencyContact(contactFields);
    if (name.success && contact.success)
      saving.run({ displayName: name.data, emergencyContact: contact.data });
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
      </Section>
    </FormScreen>
  );
}
