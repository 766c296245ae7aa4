import { z } from 'zod';
import { createDuplicateCheck, createIntegerSchema, timeSchema } from '@/domain/common/fields';
import { MAX_SLOTS_PER_DATE } from './slot';

export const quotaSchema = createIntegerSchema(0, 100_000);

export const slotTemplateSchema = z.object({ startTime: timeSchema, quota: quotaSchema });

export type SlotTemplate = z.infer<typeof slotTemplateSchema>;

export const dailyPatternSchema = z.object({
  pattern: z
    .array(slotTemplateSchema)
    .min(1, 'Add at least one slot')
    .max(MAX_SLOTS_PER_DATE)
    .superRefine(
      createDuplicateCheck<SlotTemplate>(
        'startTime',
        ({ startTime }) => startTime,
        'Another slot starts at this time',
      ),
    ),
});
