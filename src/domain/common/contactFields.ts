import { z } from 'zod';
import { isEmail, parseContact, parsePhone } from './contact';
import { createLineSchema, createParsedSchema } from './fields';

export const contactSchema = createParsedSchema(parseContact, 'Enter a mobile number or an e-mail address');

export const emergencyContactSchema = z.object({
  name: createLineSchema(80, 'Enter their name'),
  phone: createParsedSchema(parsePhone, 'Enter a phone number, with + and the country code if outside India'),
});

export type EmergencyContact = z.infer<typeof emergencyContactSchema>;

/** Parses the fields of an optional emergency contact. Two blank fields give null. */
export function parseEmergencyContact(fields: EmergencyContact) {
  const isBlank = !fields.name.trim() && !fields.phone.trim();
  return emergencyContactSchema.nullable().safeParse(isBlank ? null : fields);
}

export const mobileNumberSchema = createParsedSchema(
  (text) => (isEmail(text) ? null : parseContact(text)),
  'Enter a mobile number, with + and the country code if outside India',
);

/** Parses an optional mobile number. Blank text gives null. */
export function parseOptionalMobileNumber(text: string) {
  return mobileNumberSchema.nullable().safeParse(text.trim() || null);
}
