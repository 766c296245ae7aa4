import { z } from 'zod';
import type { OperationSpec } from '@/domain/common/operation';

export const ALERT_OPERATIONS = {
  retryMessages: {
    access: 'admin',
    input: z.object({
      messageIds: z
        .array(z.string().regex(/^[A-Za-z0-9][\w.-]{0,199}$/))
        .min(1)
        .max(100),
    }),
    errors: [],
  },
  sendTestAlert: { access: 'admin', input: z.object({}), errors: ['rate_limited'] },
} satisfies Record<string, OperationSpec>;

export interface AlertOutputs {
  sendTestAlert: { messageIds: string[] };
}
