import { z } from 'zod';
import { contactSchema } from '@/domain/common/contactFields';
import { idSchema } from '@/domain/common/fields';
import type { OperationSpec } from '@/domain/common/operation';
import { normalizeCode } from '@/domain/common/text';
import { roleSchema } from './schemas';
import type { User } from './user';

export const signInCodeSchema = z
  .string()
  .overwrite(normalizeCode)
  .regex(/^\d{6}$/, 'Enter the 6-digit code');

export const ACCOUNT_OPERATIONS = {
  requestCode: {
    access: 'guest',
    isOpenToOldApps: true,
    input: z.object({ contact: contactSchema }),
    errors: ['rate_limited', 'sms_unavailable', 'delivery_failed'],
  },
  verifyCode: {
    access: 'guest',
    isOpenToOldApps: true,
    input: z.object({ contact: contactSchema, code: signInCodeSchema, requestId: idSchema.optional() }),
    errors: ['code_rejected', 'rate_limited'],
  },
  deleteAccount: {
    access: 'user',
    input: z.object({}),
    errors: ['account_in_use', 'last_administrator', 'own_role'],
  },
  setRole: {
    access: 'admin',
    input: z.object({ contact: contactSchema, role: roleSchema }),
    errors: ['last_administrator', 'own_role'],
  },
} satisfies Record<string, OperationSpec>;

export interface AccountOutputs {
  requestCode: { resendAt: number };
  verifyCode: { token: string; user: User };
}
