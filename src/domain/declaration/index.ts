export {
  type Declaration,
  type DeclarationProblem,
  type DeclarationSubmission,
  declarationSubmissionSchema,
  findAnswerProblem,
  findDeclarationProblems,
  findStatement,
  hasBlockingAnswer,
  type HealthStatement,
  healthStatementSchema,
  listAffirmedQuestions,
  listLatestRevisions,
  listNotClearedPassengers,
  listRevisions,
  MAX_NOTE_LENGTH,
  RELATIONSHIP_LABELS,
  requiresParentalConsent,
} from './declaration';
export {
  buildSubmission,
  type DeclarationDraft,
  type DraftStatement,
  EMPTY_DECLARATION_DRAFT,
  findResponsibleAdult,
  findSigner,
  fromHealthStatement,
  getAcceptanceKey,
  getDraftStatement,
  omitHiddenNote,
  toHealthStatement,
} from './declarationDraft';
export {
  CURRENT_FORM_ID,
  type DeclarationForm,
  type FormContent,
  formContentSchema,
  MANDATORY_QUESTION_IDS,
  MAX_QUESTION_COUNT,
  type Question,
} from './declarationForm';
export { DECLARATION_OPERATIONS, type DeclarationOutputs } from './operations';
export { selectBookingDeclarations } from './queries';
