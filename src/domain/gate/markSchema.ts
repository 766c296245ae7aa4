import { z } from 'zod';
import { dateSchema, epochMsSchema, idSchema } from '@/domain/common/fields';
import { MAX_PARTY_SIZE } from '@/domain/party';

export const gateMarkSchema = z.object({
  id: idSchema,
  kind: z.enum(['entry', 'exit', 'undo']),
  passengerIds: z
    .array(idSchema)
    .min(1)
    .max(2 * MAX_PARTY_SIZE)
    .optional(),
  adultInChargeId: idSchema.optional(),
  undoneMarkId: idSchema.optional(),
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
