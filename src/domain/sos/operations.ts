import { z } from 'zod';
import { idSchema, positionSchema } from '@/domain/common/fields';
import type { OperationSpec } from '@/domain/common/operation';
import { sosRequestSchema } from './schemas';
import { MAX_PINGS_PER_REQUEST, type SosEvent, type SosStatus } from './sos';

export const SOS_OPERATIONS = {
  raiseSos: {
    access: 'user',
    isOpenToOldApps: true,
    input: sosRequestSchema,
    errors: ['rate_limited', 'sos_outside_trek'],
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
  /** `sosEvent` is null for a request that was withdrawn before it arrived. Release 1.0.0 reads `status`. */
  raiseSos: { status: SosStatus; sosEvent: SosEvent | null };
}
