import { z } from 'zod';
import { OPTIONAL_CATEGORIES } from '@/domain/alert';
import { emergencyContactSchema, mobileNumberSchema } from '@/domain/common/contactFields';
import { createLineSchema } from '@/domain/common/fields';

export const roleSchema = z.enum(['trekker', 'gate', 'admin']);

export type Role = z.infer<typeof roleSchema>;

/** The fields of `users/{uid}` that the owner may write. */
export const preferencesSchema = z.object({
  displayName: createLineSchema(80),
  shareLocationDefault: z.boolean(),
  emergencyContact: emergencyContactSchema.nullable(),
  /** The number to call on the day, for an account that has only an e-mail address. */
  mobileNumber: mobileNumberSchema.nullable(),
  mutedCategories: z.array(z.enum(OPTIONAL_CATEGORIES)),
});

export type Preferences = z.infer<typeof preferencesSchema>;
