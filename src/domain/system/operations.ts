import { z } from 'zod';
import type { OperationSpec } from '@/domain/common/operation';

// Identifiers only, so that a report cannot carry a user's text.
const identifierSchema = z.string().regex(/^[A-Za-z_/-]{0,60}$/);

const errorReportSchema = z.object({
  event: identifierSchema,
  errorName: identifierSchema,
  errorCode: identifierSchema,
  /** The `line:column` of each stack frame. */
  frames: z.array(z.string().regex(/^\d{1,6}:\d{1,8}$/)).max(10),
});

export const SYSTEM_OPERATIONS = {
  getServerTime: { access: 'guest', isOpenToOldApps: true, input: z.object({}), errors: [] },
  reportError: { access: 'guest', isOpenToOldApps: true, input: errorReportSchema, errors: ['rate_limited'] },
} satisfies Record<string, OperationSpec>;
