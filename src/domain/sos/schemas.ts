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
  position: positionSchema.nullable(),
});

export type SosRequest = z.infer<typeof sosRequestSchema>;
