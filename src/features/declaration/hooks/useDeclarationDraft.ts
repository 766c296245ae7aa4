import { useEffect } from 'react';
import { useProfileStore } from '@/core/account';
import { updateDeclarations, useDraftStore } from '@/core/booking';
import { useLiveDocument } from '@/core/server';
import {
  buildSubmission,
  CURRENT_FORM_ID,
  type DeclarationForm,
  findDeclarationProblems,
} from '@/domain/declaration';
import { BLANK_EMERGENCY_CONTACT } from '@/features/party';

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

/** Returns the version that the draft was started under, if `form` has replaced it. */
export function useEarlierDraftForm(
  form: DeclarationForm | null | undefined,
): DeclarationForm | null | undefined {
  const seenFormVersion = useDraftStore((state) => state.declarations.seenFormVersion);
  const hasHold = useDraftStore((state) => state.hold !== null);
  useEffect(() => {
    if (form && hasHold && !seenFormVersion) updateDeclarations({ seenFormVersion: form.version });
  }, [form, hasHold, seenFormVersion]);
  return useLiveDocument(
    'declarationForms',
    form && seenFormVersion && seenFormVersion !== form.version ? String(seenFormVersion) : null,
  ).data;
}
