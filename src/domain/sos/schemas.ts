import { z } from 'zod';
import { epochMsSchema, idSchema, positionSchema } from '@/domain/common/fields';

export const sosRequestSchema = z.object({
  sosId: idSchema,
  bookingId: idSchema,
  requestedAt: epochMsSchema,
  /** The latest position. */
  position: positionSchema.nullable(),
  /** Where help was asked for. */
  firstPosition: positionSchema.nullable().default(null),
  /** When the person said that they are safe. */
  safeAt: epochMsSchema.nullable().default(null),
});

export type SosRequest = z.infer<typeof sosRequestSchema>;
