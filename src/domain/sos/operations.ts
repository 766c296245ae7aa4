import { z } from 'zod';
import { idSchema } from '@/domain/common/fields';
import type { OperationSpec } from '@/domain/common/operation';
import { positionSchema, sosRequestSchema } from './schemas';
import { MAX_PINGS_PER_REQUEST, type SosStatus } from './sos';

export const SOS_OPERATIONS = {
  raiseSos: {
    access: 'user',
    isOpenToOldApps: true,
    input: sosRequestSchema,
    errors: ['rate_limited'],
  },
  recordPings: {
    access: 'user',
    input: z.object({
      bookingId: idSchema,
      positions: z.array(positionSchema).min(1).max(MAX_PINGS_PER_REQUEST),
    }),
    errors: [],
  },
  setSosStatus: {
    access: 'admin',
    isOpenToOldApps: true,
    input: z.object({ sosId: idSchema, status: z.enum(['acknowledged', 'resolved']) }),
    errors: [],
  },
} satisfies Record<string, OperationSpec>;

export interface SosOutputs {
  raiseSos: { status: SosStatus };
}
