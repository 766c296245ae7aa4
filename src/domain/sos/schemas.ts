import { z } from 'zod';
import { coordinatesSchema, epochMsSchema, idSchema } from '@/domain/common/fields';

export const positionSchema = coordinatesSchema.extend({
  accuracyM: z.number().min(0).nullable(),
  at: epochMsSchema,
});

export type Position = z.infer<typeof positionSchema>;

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
