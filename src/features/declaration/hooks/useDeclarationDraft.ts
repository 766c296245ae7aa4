import { useLiveDocument } from '@/core/server/useServerData';
import { findDeclarationProblems } from '@/domain/declaration/declaration';
import { buildSubmission } from '@/domain/declaration/declarationDraft';
import { CURRENT_FORM_ID } from '@/domain/declaration/declarationForm';
import { useDraftStore } from '@/core/booking/draftStore';
import { useProfileStore } from '@/core/account/profileStore';
import { BLANK_EMERGENCY_CONTACT } from '@/features/party/EmergencyContactFields';

/** Evaluates the draft against the live form, so a newly published version takes effect at once. */
export function useDeclarationDraft() {
  const formSource = useLiveDocument('declarationForms', CURRENT_FORM_ID);
  const { passengers, declarations, emergencyContact } = useDraftStore();
  const savedContact = useProfileStore((state) => state.preferences.emergencyContact);

  const form = formSource.data;
  const submission = form && buildSubmission(form, passengers, declarations);
  return {
    formSource,
    submission,
    problems: form && submission ? findDeclarationProblems(form, passengers, submission) : [],
    emergencyContactFields: emergencyContact ?? savedContact ?? BLANK_EMERGENCY_CONTACT,
  };
}
