import { z } from 'zod';
import { createLineSchema, idSchema } from '@/domain/common/fields';
import type { OperationSpec } from '@/domain/common/operation';

export const PAYMENT_OPERATIONS = {
  retryRefund: { access: 'admin', input: z.object({ refundId: idSchema }), errors: [] },
  markRefundPaid: {
    access: 'admin',
    input: z.object({ refundId: idSchema, method: createLineSchema(120, 'Say how it was paid') }),
    errors: ['edit_conflict'],
  },
} satisfies Record<string, OperationSpec>;
