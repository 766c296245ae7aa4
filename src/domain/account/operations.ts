import { z } from 'zod';
import { contactSchema } from '@/domain/common/contactFields';
import { idSchema } from '@/domain/common/fields';
import type { OperationSpec } from '@/domain/common/operation';
import { normalizeCode } from '@/domain/common/text';
import { roleSchema } from './schemas';
import type { User } from './user';

export const MIN_CODE_LENGTH = 6;
export const MAX_CODE_LENGTH = 14;

export const signInCodeSchema = z
  .string()
  .overwrite(normalizeCode)
  .regex(new RegExp(`^\\d{${MIN_CODE_LENGTH},${MAX_CODE_LENGTH}}$`), 'Enter every digit of the code');

export const ACCOUNT_OPERATIONS = {
  requestCode: {
    access: 'guest',
    isOpenToOldApps: true,
    /** `deviceId` is a secret of the installation. The code works only with the same one. */
    input: z.object({ contact: contactSchema, deviceId: idSchema.optional() }),
    errors: ['rate_limited', 'sms_unavailable', 'delivery_failed'],
  },
  verifyCode: {
    access: 'guest',
    isOpenToOldApps: true,
    input: z.object({
      contact: contactSchema,
      code: signInCodeSchema,
      deviceId: idSchema.optional(),
      requestId: idSchema.optional(),
    }),
    errors: ['code_rejected', 'rate_limited'],
  },
  checkAccount: { access: 'guest', isOpenToOldApps: true, input: z.object({ userId: idSchema }), errors: [] },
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
  requestCode: { resendAt: number; codeLength: number };
  checkAccount: { isDeleted: boolean };
  verifyCode: { token: string; user: User };
}
