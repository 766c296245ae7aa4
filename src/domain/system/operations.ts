import { z } from 'zod';
import { idSchema } from '@/domain/common/fields';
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
  /** `checkId` names a document that only the project's owner can create. */
  inspectDeployment: {
    access: 'guest',
    isOpenToOldApps: true,
    input: z.object({ checkId: idSchema }),
    errors: [],
  },
  reportError: { access: 'guest', isOpenToOldApps: true, input: errorReportSchema, errors: ['rate_limited'] },
} satisfies Record<string, OperationSpec>;

export interface DeploymentReport {
  settingProblems: string[];
  ticketPublicKey: string | null;
  /** Signs in a user that has no account. Null if the functions cannot sign tokens. */
  customToken: string | null;
  ipAddress: string;
}

export interface SystemOutputs {
  inspectDeployment: DeploymentReport;
}
