import { z } from 'zod';
import { normalizeDigits, normalizeLine, normalizeParagraphs } from './text';
import { MAX_EPOCH_MS, parseTime } from './time';

export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,63}$/, 'That is not a valid ID');
export const dateSchema = z.iso
  .date('Choose a date')
  .startsWith('20', { error: 'Choose a date in this century', abort: true });
export const epochMsSchema = z.int().min(0).max(MAX_EPOCH_MS);

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

function createTextSchema(normalize: (text: string) => string, maxLength: number, requiredMessage?: string) {
  return z
    .string()
    .overwrite(normalize)
    .min(requiredMessage ? 1 : 0, requiredMessage)
    .max(maxLength, `Use at most ${maxLength} characters`);
}

/** Single-line text. The field is optional unless `requiredMessage` is given. */
export function createLineSchema(maxLength: number, requiredMessage?: string) {
  return createTextSchema(normalizeLine, maxLength, requiredMessage);
}

export function createParagraphSchema(maxLength: number, requiredMessage?: string) {
  return createTextSchema(normalizeParagraphs, maxLength, requiredMessage);
}

/** Text that `parse` converts to a value. A null result fails validation with `message`. */
export function createParsedSchema<Value>(parse: (text: string) => Value | null, message: string) {
  return z
    .string()
    .max(1000, message)
    .transform((text, context) => {
      const value = parse(text);
      if (value !== null) return value;
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    });
}

// A comma is accepted only as a thousands separator, so the ambiguous "2,5" is rejected.
const NUMBER_PATTERN = /^(?:₹|rs\.?|inr)?(-?(?:\d{1,3}(?:,\d{2,3})*,\d{3}|\d+)(?:\.\d+)?)(?:\/-)?$/i;

function parseNumber(value: string | number): number {
  if (typeof value === 'number') return value;
  const digits = NUMBER_PATTERN.exec(normalizeDigits(value).replace(/\s/g, ''))?.[1];
  return digits === undefined ? NaN : Number(digits.replaceAll(',', ''));
}

/** Accepts a number, or its typed form such as "₹1,000", and validates it with `schema`. */
export function createNumberSchema(schema: z.ZodType<number, number>) {
  return z.union([z.string(), z.number()]).transform(parseNumber).pipe(schema);
}

export function createIntegerSchema(min: number, max: number) {
  const message = `Enter a whole number from ${min} to ${max}`;
  return createNumberSchema(z.int(message).min(min, message).max(max, message));
}

export const timeSchema = createParsedSchema(parseTime, 'Enter a time such as 6:30 am');

export function hasUniqueValues(values: readonly string[]): boolean {
  return new Set(values).size === values.length;
}

/** Returns an array refinement that reports `message` on `field` of each item whose key repeats an earlier one. */
export function createDuplicateCheck<Item>(
  field: keyof Item & string,
  getKey: (item: Item) => string,
  message: string,
) {
  return (items: readonly Item[], context: z.RefinementCtx): void => {
    const keys = items.map(getKey);
    keys.forEach((key, index) => {
      if (keys.indexOf(key) < index) context.addIssue({ code: 'custom', path: [index, field], message });
    });
  };
}

export const positionSchema = coordinatesSchema.extend({
  accuracyM: z.number().min(0).nullable(),
  at: epochMsSchema,
});

export type Position = z.infer<typeof positionSchema>;
