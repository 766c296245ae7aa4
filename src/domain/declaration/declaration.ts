import { z } from 'zod';
import { emergencyContactSchema } from '@/domain/common/contactFields';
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
const relationshipSchema = z.enum(['parent', 'guardian', 'relative', 'teacher', 'friend']);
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
  /** The minor's parent or guardian, if the responsible adult is neither. */
  parent: emergencyContactSchema.nullish(),
});

export type ResponsibleAdult = z.infer<typeof responsibleAdultSchema>;

/** A new responsible adult for each minor, by the minor's ID. */
export const responsibleAdultsSchema = z
  .record(idSchema, responsibleAdultSchema)
  .refine((adults) => Object.keys(adults).length <= MAX_PARTY_SIZE);

export const passengerStatementSchema = healthStatementSchema.extend({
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
  /** True if the passenger answered from their own account, which `userId` then is. Otherwise the organiser did. */
  isSelfDeclared: z.boolean().optional(),
  /** Only a passenger who declares for themselves has their own. */
  emergencyContact: emergencyContactSchema.nullish(),
  /** When the retention job removed the answers, the note and the contacts. */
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
    | 'parent_missing'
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
export function findStatement(submission: Pick<DeclarationSubmission, 'statements'>, passenger: Passenger) {
  return submission.statements.find(
    (statement) =>
      statement.passengerId === passenger.id && statement.identityKey === getIdentityKey(passenger),
  );
}

export function findPassengerProblem(
  form: DeclarationForm,
  passenger: Passenger,
  statement: PassengerStatement | undefined,
  adultIds: readonly string[],
): DeclarationProblem['code'] | null {
  if (!statement) return 'unanswered';
  if (hasBlockingAnswer(form.questions, statement.answers)) return 'blocked';
  const answerProblem = findAnswerProblem(form.questions, statement.answers);
  if (answerProblem || !isMinor(passenger)) return answerProblem;

  return findResponsibleAdultProblem(statement.responsibleAdult, adultIds);
}

export function findResponsibleAdultProblem(
  adult: ResponsibleAdult | null | undefined,
  adultIds: readonly string[],
) {
  if (!adult || !adultIds.includes(adult.passengerId)) return 'responsible_adult_missing';
  if (!requiresParentalConsent(adult.relationship)) return null;
  if (!adult.parent) return 'parent_missing';
  return adult.hasParentalConsent ? null : 'consent_missing';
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

export interface DeclarationRecord {
  /** Each version of the form that `declarations` use, the booking's own first. */
  forms: DeclarationForm[];
  declarations: Declaration[];
  notClearedPassengerIds: string[];
  /** The passengers whose own answers replace those in `declarations`, and may not be read by this user. */
  privatePassengerIds: string[];
}

export function getQuestions(forms: readonly DeclarationForm[], { formVersion }: Declaration): Question[] {
  return forms.find(({ version }) => version === formVersion)?.questions ?? [];
}

/** A passenger is not cleared after a blocking answer, and a minor is not while their responsible adult is not. */
export function listNotClearedIds(
  forms: readonly DeclarationForm[],
  latestRevisions: readonly Declaration[],
): string[] {
  const blockedIds = latestRevisions
    .filter((declaration) => hasBlockingAnswer(getQuestions(forms, declaration), declaration.answers))
    .map(({ passengerId }) => passengerId);
  return latestRevisions
    .filter(
      ({ passengerId, responsibleAdult }) =>
        blockedIds.includes(passengerId) || blockedIds.includes(responsibleAdult?.passengerId ?? ''),
    )
    .map(({ passengerId }) => passengerId);
}

/** Drops the declarations of people who have left the booking, and applies corrected names to the rest. */
export function listCurrentDeclarations(
  declarations: readonly Declaration[],
  passengers: readonly Passenger[],
): Declaration[] {
  const findName = (passengerId: string) => passengers.find(({ id }) => id === passengerId)?.name;
  const rename = <Person extends { passengerId: string; name: string }>(person: Person) => ({
    ...person,
    name: findName(person.passengerId) ?? person.name,
  });
  return declarations.flatMap((declaration) => {
    const { passengerId, signer, responsibleAdult } = declaration;
    const passengerName = findName(passengerId);
    return passengerName
      ? {
          ...declaration,
          passengerName,
          signer: rename(signer),
          responsibleAdult: responsibleAdult && rename(responsibleAdult),
        }
      : [];
  });
}
