import { z } from 'zod';
import { dateSchema, epochMsSchema, idSchema } from '@/domain/common/fields';

export const gateMarkSchema = z.object({
  id: idSchema,
  kind: z.enum(['entry', 'exit']),
  markedAt: epochMsSchema,
  /** The claims of the ticket that was presented. */
  ticket: z.object({
    bookingId: idSchema,
    date: dateSchema,
    slotId: idSchema,
    count: z.int().min(1).max(99),
  }),
});

export type GateMark = z.infer<typeof gateMarkSchema>;
