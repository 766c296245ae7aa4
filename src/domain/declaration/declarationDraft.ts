import { type EmergencyContact, emergencyContactSchema } from '@/domain/common/contactFields';
import { getIdentityKey, getPartyKey, isMinor, listAdults, type Passenger } from '@/domain/party';
import {
  type Answers,
  type DeclarationSubmission,
  type HealthStatement,
  listAffirmedQuestions,
  type PassengerStatement,
  type Relationship,
  requiresParentalConsent,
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
  /** As typed. */
  parent?: EmergencyContact;
}

export interface DeclarationDraft {
  /** Keyed by `getIdentityKey`, so that a changed passenger has no statement. */
  statementsByIdentity: Record<string, DraftStatement>;
  signerId: string | null;
  /** The value of `getAcceptanceKey` when the waiver was accepted. */
  acceptanceKey: string | null;
  /** The version that the user first saw. What has changed since then is marked. */
  seenFormVersion?: number;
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

/** An answer to an earlier wording of a question. */
export interface OutdatedAnswer {
  key: string;
  questionId: string;
  text: string;
  answer: boolean;
}

export function listOutdatedAnswers(
  questions: readonly Question[],
  statement: DraftStatement,
): OutdatedAnswer[] {
  return Object.entries(statement.answersByQuestionKey).flatMap(([key, answer]) => {
    const [questionId, text] = JSON.parse(key) as [string, string];
    const question = questions.find(({ id }) => id === questionId);
    return question && getQuestionKey(question) !== key ? { key, questionId, text, answer } : [];
  });
}

/** Keeps each outdated answer of `previous` until its question is answered again. */
export function fromHealthStatement(
  questions: readonly Question[],
  { answers, rescuerNote }: HealthStatement,
  previous: DraftStatement = EMPTY_STATEMENT,
) {
  const answersByQuestionKey: Record<string, boolean> = {};
  for (const { key, questionId, answer } of listOutdatedAnswers(questions, previous)) {
    if (answers[questionId] === undefined) answersByQuestionKey[key] = answer;
  }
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
  if (!adult || !relationship) return null;
  const parent = requiresParentalConsent(relationship)
    ? emergencyContactSchema.safeParse(statement.parent).data
    : null;
  return { passengerId: adult.id, relationship, hasParentalConsent, parent: parent ?? null };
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
