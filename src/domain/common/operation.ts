import type { z } from 'zod';
import { parseBookingId } from './bookingId';
import type { ErrorCode } from './errors';
import { createParsedSchema } from './fields';

/** `user` is any signed-in account. `gate` includes administrators. */
export type Access = 'guest' | 'user' | 'gate' | 'admin';

export interface OperationSpec {
  access: Access;
  /** Set if an app below the minimum version may still call the operation. */
  isOpenToOldApps?: boolean;
  input: z.ZodType;
  /** The codes that the operation returns in addition to COMMON_ERROR_CODES. */
  errors: ErrorCode[];
}

export const bookingIdSchema = createParsedSchema(
  parseBookingId,
  'A booking ID has 8 letters and digits, such as K7M4-9XRT',
);
