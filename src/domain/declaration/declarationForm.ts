import { z } from 'zod';
import {
  createDuplicateCheck,
  createLineSchema,
  createParagraphSchema,
  hasUniqueValues,
  idSchema,
} from '@/domain/common/fields';

/** The document that duplicates the latest version. Every version is also stored under its number. */
export const CURRENT_FORM_ID = 'current';
export const MAX_QUESTION_COUNT = 20;
export const MANDATORY_QUESTION_IDS = ['heartCondition', 'recentSurgery', 'pregnancy'];

const questionSchema = z.object({
  id: idSchema,
  text: createLineSchema(160, 'Enter the question'),
  reason: createLineSchema(400, 'Say why you ask'),
  advice: createLineSchema(400, 'Say what someone who answers yes should do'),
  isBlocking: z.boolean(),
});
export type Question = z.infer<typeof questionSchema>;

function hasMandatoryQuestions(questions: readonly Question[]): boolean {
  return MANDATORY_QUESTION_IDS.every((id) =>
    questions.some((question) => question.id === id && question.isBlocking),
  );
}

export const formContentSchema = z.object({
  /** One key point per line. */
  waiverKeyPoints: createParagraphSchema(1500, 'Enter at least one key point'),
  waiverText: createParagraphSchema(12_000, 'Enter the full waiver'),
  questions: z
    .array(questionSchema)
    .max(MAX_QUESTION_COUNT, `Use at most ${MAX_QUESTION_COUNT} questions`)
    .refine((questions) => hasUniqueValues(questions.map(({ id }) => id)), 'A question appears twice')
    .superRefine(
      createDuplicateCheck<Question>(
        'text',
        ({ text }) => text.toLowerCase(),
        'This question is already asked',
      ),
    )
    .refine(hasMandatoryQuestions, 'The heart, surgery and pregnancy questions must stay, and must block'),
});
export type FormContent = z.infer<typeof formContentSchema>;

export const declarationFormSchema = formContentSchema.extend({
  version: z.int(),
  /** SHA-256 of the form's text, in hexadecimal. */
  hash: z.string(),
  publishedAt: z.number(),
});
export type DeclarationForm = z.infer<typeof declarationFormSchema>;
