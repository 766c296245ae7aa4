import { formatList } from '@/domain/common/text';
import { formatFullDateTime } from '@/domain/common/time';
import {
  type Declaration,
  type DeclarationForm,
  type DeclarationProblem,
  RELATIONSHIP_LABELS,
  requiresParentalConsent,
} from '@/domain/declaration';
import { describeEmergencyContact } from '@/features/party';

export function describeDeclarationProblem({ code, passenger }: DeclarationProblem): string {
  const name = passenger?.name;
  return {
    unanswered: `Answer the health questions for ${name}`,
    unknown_question: `Answer the health questions for ${name} again`,
    blocked: `${name} cannot join this trek`,
    responsible_adult_missing: `Name the responsible adult for ${name}`,
    consent_missing: `Confirm a parent's consent for ${name}`,
    parent_missing: `Give a parent's name and phone for ${name}`,
    signer_invalid: 'An adult must accept the waiver',
    waiver_not_accepted: 'Accept the waiver',
  }[code];
}

export function describeResponsibleAdult({ responsibleAdult: adult }: Declaration): string | null {
  if (!adult) return null;
  const consent = requiresParentalConsent(adult.relationship)
    ? ", with a parent's or guardian's consent"
    : '';
  const parent = adult.parent ? `. Parent: ${describeEmergencyContact(adult.parent)}` : '';
  return `Responsible adult: ${adult.name} (${RELATIONSHIP_LABELS[adult.relationship].toLowerCase()}${consent})${parent}`;
}

export const PRIVATE_ANSWERS_TEXT =
  'They have answered for themselves. Only they and rescuers can see their answers.';

export function describeRevision({
  revision,
  acceptedAt,
  isSelfDeclared,
  passengerId,
  passengerName,
  signer,
}: Declaration): string {
  const organiser =
    signer.passengerId === passengerId
      ? `${passengerName}, the organiser`
      : `the organiser for ${passengerName}`;
  return `${revision === 1 ? 'Answered' : `Revision ${revision}, answered`} by ${isSelfDeclared ? passengerName : organiser}, ${formatFullDateTime(acceptedAt)}`;
}

/** States who accepted the waiver of `form`, for whom and when, with one line for each acceptance. */
export function describeAcceptance(form: DeclarationForm, declarations: readonly Declaration[]): string {
  const namesByAcceptance = new Map<string, string[]>();
  for (const declaration of declarations) {
    const { formVersion, signer, acceptedAt, passengerId, passengerName, userId } = declaration;
    // The waiver is accepted with the first revision that an account makes for a passenger.
    const isAcceptance =
      declarations.find((other) => other.passengerId === passengerId && other.userId === userId) ===
      declaration;
    if (!isAcceptance || formVersion !== form.version) continue;
    const acceptance = `Accepted by ${signer.name} on ${formatFullDateTime(acceptedAt)} IST`;
    namesByAcceptance.set(acceptance, [...(namesByAcceptance.get(acceptance) ?? []), passengerName]);
  }
  return [...namesByAcceptance]
    .map(([acceptance, names]) => `${acceptance} for ${formatList(names)}.`)
    .join('\n');
}
