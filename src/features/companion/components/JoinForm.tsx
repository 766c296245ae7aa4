import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { FormScreen } from '@/components/FormScreen';
import { Card, Section } from '@/components/Layout';
import { Checkbox } from '@/components/Toggles';
import { savePreferences, useProfileStore, useSession } from '@/core/account';
import { callOperation } from '@/core/server';
import type { Preferences } from '@/domain/account';
import type { InvitationSummary } from '@/domain/booking';
import { isEmail } from '@/domain/common/contact';
import {
  type EmergencyContact,
  parseEmergencyContact,
  parseOptionalMobileNumber,
} from '@/domain/common/contactFields';
import { formatFullDateTime } from '@/domain/common/time';
import {
  type DeclarationForm,
  EMPTY_STATEMENT,
  findAnswerProblem,
  hasBlockingAnswer,
  omitHiddenNote,
  toHealthStatement,
} from '@/domain/declaration';
import { useChangeBlocker } from '@/features/change';
import { DraftHealthQuestions, WaiverPanel } from '@/features/declaration';
import { BLANK_EMERGENCY_CONTACT, EmergencyContactFields, MobileNumberField } from '@/features/party';
import { useAction } from '@/lib/hooks/useAction';

interface JoinFormProps {
  code: string;
  invitation: InvitationSummary;
  form: DeclarationForm;
  onJoined: () => void;
}

export function JoinForm({ code, invitation, form, onJoined }: JoinFormProps) {
  const { passengerName, leadName, trekName, startsAt } = invitation;
  const preferences = useProfileStore((state) => state.preferences);
  const needsMobileNumber = isEmail(useSession()?.contact ?? '');
  const [earlierForm] = useState(form);
  const [draft, setDraft] = useState(EMPTY_STATEMENT);
  const [editedContact, setEditedContact] = useState<EmergencyContact>();
  const [editedNumber, setEditedNumber] = useState<string>();
  const [acceptedVersion, setAcceptedVersion] = useState<number | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const health = omitHiddenNote(form.questions, toHealthStatement(form.questions, draft));
  const contactFields = editedContact ?? preferences.emergencyContact ?? BLANK_EMERGENCY_CONTACT;
  const numberText = editedNumber ?? preferences.mobileNumber ?? '';
  const contact = parseEmergencyContact(contactFields);
  const mobileNumber = parseOptionalMobileNumber(numberText);
  const isAccepted = acceptedVersion === form.version;
  const blocker = useChangeBlocker(null, isAccepted ? undefined : { code: 'waiver_not_accepted' });

  const joining = useAction(async (contacts: Pick<Preferences, 'emergencyContact' | 'mobileNumber'>) => {
    await callOperation('acceptInvitation', {
      ...health,
      code,
      formVersion: form.version,
      waiverAccepted: true,
      emergencyContact: contacts.emergencyContact,
    });
    await savePreferences(contacts);
  });

  function submitForm(): void {
    setIsSubmitted(true);
    if (contact.success && mobileNumber.success)
      joining.run({ emergencyContact: contact.data, mobileNumber: mobileNumber.data });
  }

  return (
    <FormScreen
      title="Join a trip"
      submitLabel="Confirm and get my ticket"
      onSubmit={submitForm}
      onSaved={onJoined}
      isDirty={draft !== EMPTY_STATEMENT}
      hasFieldErrors={isSubmitted && !(contact.success && mobileNumber.success)}
      disabledReason={
        findAnswerProblem(form.questions, health.answers) ? 'Answer the health questions' : blocker
      }
      status={joining}
    >
      <Card gap="xs">
        <AppText variant="heading">This place is for {passengerName}</AppText>
        <AppText>
          {trekName}, {formatFullDateTime(startsAt)}
        </AppText>
        <AppText variant="caption">
          Booked by {leadName}. If you are not {passengerName}, go back and ask for your own invitation.
        </AppText>
      </Card>
      <Section title="Your health">
        <AppText variant="caption">
          {leadName} sees only whether you are cleared. Only you and the trail&apos;s administrators can read
          your answers.
        </AppText>
        <Card>
          <DraftHealthQuestions
            questions={form.questions}
            earlierForm={earlierForm}
            statement={draft}
            onChange={setDraft}
          />
        </Card>
      </Section>
      <Section title="Your emergency contact">
        <AppText variant="caption">Someone who is not on the trek, for rescuers to call.</AppText>
        <EmergencyContactFields
          value={contactFields}
          onChange={setEditedContact}
          shouldShowErrors={isSubmitted}
        />
      </Section>
      {needsMobileNumber && (
        <MobileNumberField value={numberText} onChange={setEditedNumber} shouldShowError={isSubmitted} />
      )}
      <WaiverPanel form={form} earlierForm={earlierForm}>
        <Checkbox
          label={`I, ${passengerName}, have read the waiver and accept it.`}
          value={isAccepted}
          onChange={(isChecked) => setAcceptedVersion(isChecked ? form.version : null)}
        />
      </WaiverPanel>
      {hasBlockingAnswer(form.questions, health.answers) && (
        <Banner
          tone="warning"
          message="You will show as “Not cleared” and will not be admitted. The reason stays private."
        />
      )}
    </FormScreen>
  );
}
