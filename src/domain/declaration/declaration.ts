import { z } from 'zod';
import { createParagraphSchema, idSchema } from '@/domain/common/fields';
import { getIdentityKey, isMinor, listAdults, MAX_PARTY_SIZE, type Passenger } from '@/domain/party';
import { type DeclarationForm, MAX_QUESTION_COUNT, type Question } from './declarationForm';

export const MAX_NOTE_LENGTH = 300;

export const RELATIONSHIP_LABELS = {
  parent: 'Parent',
  guardian: 'Legal guardian',
  relative: 'Other relative',
  teacher: 'Teacher or group leader',
  friend: 'Family friend',
} as const;
export const relationshipSchema = z.enum(['parent', 'guardian', 'relative', 'teacher', 'friend']);
export type Relationship = z.infer<typeof relationshipSchema>;

const answersSchema = z
  .record(idSchema, z.boolean())
  .refine((answers) => Object.keys(answers).length <= MAX_QUESTION_COUNT);
export type Answers = z.infer<typeof answersSchema>;

export const healthStatementSchema = z.object({
  answers: answersSchema,
  rescuerNote: createParagraphSchema(MAX_NOTE_LENGTH),
});
export type HealthStatement = z.infer<typeof healthStatementSchema>;

const responsibleAdultSchema = z.object({
  passengerId: idSchema,
  relationship: relationshipSchema,
  hasParentalConsent: z.boolean(),
});

const passengerStatementSchema = healthStatementSchema.extend({
  passengerId: idSchema,
  identityKey: z.string().max(400),
  responsibleAdult: responsibleAdultSchema.nullable(),
});
export type PassengerStatement = z.infer<typeof passengerStatementSchema>;

export const declarationSubmissionSchema = z.object({
  formVersion: z.int(),
  signerId: idSchema.nullable(),
  waiverAccepted: z.boolean(),
  statements: z.array(passengerStatementSchema).max(MAX_PARTY_SIZE),
});
export type DeclarationSubmission = z.infer<typeof declarationSubmissionSchema>;

export const declarationSchema = healthStatementSchema.extend({
  id: z.string(),
  bookingId: z.string(),
  userId: z.string(),
  passengerId: z.string(),
  passengerName: z.string(),
  revision: z.int(),
  formVersion: z.int(),
  formHash: z.string(),
  signer: z.object({ passengerId: z.string(), name: z.string() }),
  responsibleAdult: responsibleAdultSchema.extend({ name: z.string() }).nullable(),
  waiverAccepted: z.boolean(),
  acceptedAt: z.number(),
  /** When the retention job removed `answers` and `rescuerNote`. */
  erasedAt: z.number().nullable(),
});
export type Declaration = z.infer<typeof declarationSchema>;

export interface DeclarationProblem {
  code:
    | 'unanswered'
    | 'unknown_question'
    | 'blocked'
    | 'responsible_adult_missing'
    | 'consent_missing'
    | 'signer_invalid'
    | 'waiver_not_accepted';
  passenger?: Passenger;
}

export function requiresParentalConsent(relationship: Relationship): boolean {
  return relationship !== 'parent' && relationship !== 'guardian';
}

export function listAffirmedQuestions(questions: readonly Question[], answers: Answers): Question[] {
  return questions.filter((question) => answers[question.id] === true);
}

export function findAnswerProblem(questions: readonly Question[], answers: Answers) {
  const questionIds = questions.map((question) => question.id);
  if (Object.keys(answers).some((id) => !questionIds.includes(id))) return 'unknown_question';
  if (questionIds.some((id) => typeof answers[id] !== 'boolean')) return 'unanswered';
  return null;
}

export function hasBlockingAnswer(questions: readonly Question[], answers: Answers): boolean {
  return listAffirmedQuestions(questions, answers).some((question) => question.isBlocking);
}

/** Returns the statement made for this exact passenger. A change of identity invalidates it. */
export function findStatement(submission: DeclarationSubmission, passenger: Passenger) {
  return submission.statements.find(
    (statement) =>
      statement.passengerId === passenger.id && statement.identityKey === getIdentityKey(passenger),
  );
}

function findPassengerProblem(
  form: DeclarationForm,
  passenger: Passenger,
  statement: PassengerStatement | undefined,
  adultIds: readonly string[],
): DeclarationProblem['code'] | null {
  if (!statement) return 'unanswered';
  if (hasBlockingAnswer(form.questions, statement.answers)) return 'blocked';
  const answerProblem = findAnswerProblem(form.questions, statement.answers);
  if (answerProblem || !isMinor(passenger)) return answerProblem;

  const adult = statement.responsibleAdult;
  if (!adult || !adultIds.includes(adult.passengerId)) return 'responsible_adult_missing';
  return requiresParentalConsent(adult.relationship) && !adult.hasParentalConsent ? 'consent_missing' : null;
}

export function findDeclarationProblems(
  form: DeclarationForm,
  passengers: readonly Passenger[],
  submission: DeclarationSubmission,
): DeclarationProblem[] {
  const adultIds = listAdults(passengers).map((adult) => adult.id);
  const problems: DeclarationProblem[] = [];
  for (const passenger of passengers) {
    const code = findPassengerProblem(form, passenger, findStatement(submission, passenger), adultIds);
    if (code) problems.push({ code, passenger });
  }
  if (!adultIds.includes(submission.signerId ?? '')) problems.push({ code: 'signer_invalid' });
  if (!submission.waiverAccepted) problems.push({ code: 'waiver_not_accepted' });
  return problems;
}

/** Returns the revisions of one passenger's declaration, newest first. */
export function listRevisions(declarations: readonly Declaration[], passengerId: string): Declaration[] {
  return declarations
    .filter((declaration) => declaration.passengerId === passengerId)
    .sort((first, second) => second.revision - first.revision);
}

export function listLatestRevisions(declarations: readonly Declaration[]): Declaration[] {
  const passengerIds = new Set(declarations.map((declaration) => declaration.passengerId));
  return [...passengerIds].flatMap((passengerId) => listRevisions(declarations, passengerId).slice(0, 1));
}

/** Returns the passengers with a blocking answer, or everyone if that leaves no adult to go with the minors. */
export function listNotClearedPassengers(
  questions: readonly Question[],
  passengers: readonly Passenger[],
  declarations: readonly Declaration[],
): Passenger[] {
  const blockedPassengers = passengers.filter(({ id }) =>
    hasBlockingAnswer(questions, listRevisions(declarations, id)[0]?.answers ?? {}),
  );
  const hasClearedAdult = listAdults(passengers).some((adult) => !blockedPassengers.includes(adult));
  return hasClearedAdult ? blockedPassengers : [...passengers];
}
