import { getIdentityKey, getPartyKey, isMinor, listAdults, type Passenger } from '@/domain/party';
import {
  type Answers,
  type DeclarationSubmission,
  type HealthStatement,
  listAffirmedQuestions,
  type PassengerStatement,
  type Relationship,
  type ResponsibleAdult,
} from './declaration';
import type { DeclarationForm, Question } from './declarationForm';

export interface DraftStatement {
  /** Keyed by `getQuestionKey`, so that a changed question has no answer. */
  answersByQuestionKey: Record<string, boolean>;
  rescuerNote: string;
  adultIdentityKey: string | null;
  relationship: Relationship | null;
  hasParentalConsent: boolean;
}

export interface DeclarationDraft {
  /** Keyed by `getIdentityKey`, so that a changed passenger has no statement. */
  statementsByIdentity: Record<string, DraftStatement>;
  signerId: string | null;
  /** The value of `getAcceptanceKey` when the waiver was accepted. */
  acceptanceKey: string | null;
}

export const EMPTY_DECLARATION_DRAFT: DeclarationDraft = {
  statementsByIdentity: {},
  signerId: null,
  acceptanceKey: null,
};

export const EMPTY_STATEMENT: DraftStatement = {
  answersByQuestionKey: {},
  rescuerNote: '',
  adultIdentityKey: null,
  relationship: null,
  hasParentalConsent: false,
};

function getQuestionKey(question: Question): string {
  return JSON.stringify([question.id, question.text, question.isBlocking]);
}

export function getDraftStatement(draft: DeclarationDraft, passenger: Passenger): DraftStatement {
  return draft.statementsByIdentity[getIdentityKey(passenger)] ?? EMPTY_STATEMENT;
}

export function toHealthStatement(
  questions: readonly Question[],
  statement: DraftStatement,
): HealthStatement {
  const answers: Answers = {};
  for (const question of questions) {
    const answer = statement.answersByQuestionKey[getQuestionKey(question)];
    if (answer !== undefined) answers[question.id] = answer;
  }
  return { answers, rescuerNote: statement.rescuerNote };
}

export function fromHealthStatement(
  questions: readonly Question[],
  { answers, rescuerNote }: HealthStatement,
) {
  const answersByQuestionKey: Record<string, boolean> = {};
  for (const question of questions) {
    const answer = answers[question.id];
    if (answer !== undefined) answersByQuestionKey[getQuestionKey(question)] = answer;
  }
  return { answersByQuestionKey, rescuerNote };
}

/** The note field is hidden while no answer is yes, so its text is then not submitted. */
export function omitHiddenNote(questions: readonly Question[], statement: HealthStatement): HealthStatement {
  const hasAffirmedQuestion = listAffirmedQuestions(questions, statement.answers).length > 0;
  return { answers: statement.answers, rescuerNote: hasAffirmedQuestion ? statement.rescuerNote : '' };
}

export function findResponsibleAdult(statement: DraftStatement, passengers: readonly Passenger[]) {
  return listAdults(passengers).find((adult) => getIdentityKey(adult) === statement.adultIdentityKey);
}

export function findSigner(draft: DeclarationDraft, passengers: readonly Passenger[]): Passenger | undefined {
  const adults = listAdults(passengers);
  return adults.find((adult) => adult.id === draft.signerId) ?? adults[0];
}

/** Identifies what an acceptance covers: the form version, the signer and the party. */
export function getAcceptanceKey(
  form: DeclarationForm,
  passengers: readonly Passenger[],
  draft: DeclarationDraft,
) {
  return JSON.stringify([form.version, findSigner(draft, passengers)?.id, getPartyKey(passengers)]);
}

export function toResponsibleAdult(
  statement: DraftStatement,
  passengers: readonly Passenger[],
): ResponsibleAdult | null {
  const adult = findResponsibleAdult(statement, passengers);
  const { relationship, hasParentalConsent } = statement;
  return adult && relationship ? { passengerId: adult.id, relationship, hasParentalConsent } : null;
}

export function toPassengerStatement(
  { questions }: DeclarationForm,
  passenger: Passenger,
  statement: DraftStatement,
  passengers: readonly Passenger[],
): PassengerStatement {
  return {
    ...omitHiddenNote(questions, toHealthStatement(questions, statement)),
    passengerId: passenger.id,
    identityKey: getIdentityKey(passenger),
    responsibleAdult: isMinor(passenger) ? toResponsibleAdult(statement, passengers) : null,
  };
}

export function buildSubmission(
  form: DeclarationForm,
  passengers: readonly Passenger[],
  draft: DeclarationDraft,
): DeclarationSubmission {
  const statements = passengers.map((passenger) =>
    toPassengerStatement(form, passenger, getDraftStatement(draft, passenger), passengers),
  );
  return {
    formVersion: form.version,
    signerId: findSigner(draft, passengers)?.id ?? null,
    waiverAccepted: draft.acceptanceKey === getAcceptanceKey(form, passengers, draft),
    statements,
  };
}
