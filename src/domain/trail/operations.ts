import { z } from 'zod';
import { createParagraphSchema, dateSchema, idSchema } from '@/domain/common/fields';
import type { OperationSpec } from '@/domain/common/operation';
import { countDates } from '@/domain/common/time';
import { MAX_CLOSURE_DAYS, MAX_SLOTS_PER_DATE } from './slot';
import { dailyPatternSchema, quotaSchema, slotTemplateSchema } from './slotSchemas';
import { trekSchema } from './trekSchema';

export const closureReasonSchema = createParagraphSchema(300, 'Tell trekkers why the trail is closed');

const dateRangeSchema = z
  .object({ firstDate: dateSchema, lastDate: dateSchema })
  .refine(({ firstDate, lastDate }) => firstDate <= lastDate, 'The last date is before the first')
  .refine(
    ({ firstDate, lastDate }) => countDates(firstDate, lastDate) <= MAX_CLOSURE_DAYS,
    `Close at most ${MAX_CLOSURE_DAYS} days at a time`,
  );

export const TRAIL_OPERATIONS = {
  refreshWeather: { access: 'guest', input: z.object({}), errors: [] },
  /** `baseVersion` and `basePattern` are what the administrator edited. */
  saveTrek: {
    access: 'admin',
    input: trekSchema.extend({ baseVersion: z.int().min(0) }),
    errors: ['edit_conflict'],
  },
  saveDailyPattern: {
    access: 'admin',
    input: dailyPatternSchema.extend({ basePattern: z.array(slotTemplateSchema).max(MAX_SLOTS_PER_DATE) }),
    errors: ['trek_missing', 'edit_conflict'],
  },
  addSlot: {
    access: 'admin',
    input: slotTemplateSchema.extend({ date: dateSchema }),
    errors: ['trek_missing', 'slot_exists', 'slot_closed', 'slot_started', 'slot_outside_window'],
  },
  setQuota: {
    access: 'admin',
    input: z.object({ slotId: idSchema, quota: quotaSchema }),
    errors: ['quota_below_usage'],
  },
  /** Gives a slot the pattern's quota again, or deletes it if the pattern does not have it. */
  resetSlot: { access: 'admin', input: z.object({ slotId: idSchema }), errors: ['slot_in_use'] },
  previewClosure: {
    access: 'admin',
    input: dateRangeSchema.safeExtend({ slotId: idSchema.optional() }),
    errors: ['date_already_closed'],
  },
  closeSlot: {
    access: 'admin',
    input: z.object({ requestId: idSchema, slotId: idSchema, reason: closureReasonSchema }),
    errors: ['date_already_closed'],
  },
  reopenSlot: { access: 'admin', input: z.object({ slotId: idSchema }), errors: ['closure_in_progress'] },
  closeDates: {
    access: 'admin',
    input: dateRangeSchema.safeExtend({ requestId: idSchema, reason: closureReasonSchema }),
    errors: ['date_already_closed'],
  },
  reopenDate: { access: 'admin', input: z.object({ date: dateSchema }), errors: ['closure_in_progress'] },
} satisfies Record<string, OperationSpec>;

export interface TrailOutputs {
  previewClosure: {
    bookingCount: number;
    passengerCount: number;
    onTrailCount: number;
    refundAmount: number;
  };
}
