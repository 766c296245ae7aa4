import { z } from 'zod';
import { createParagraphSchema, dateSchema, idSchema } from '@/domain/common/fields';
import type { OperationSpec } from '@/domain/common/operation';
import { countDates } from '@/domain/common/time';
import { MAX_CLOSURE_DAYS } from './slot';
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
  saveTrek: { access: 'admin', input: trekSchema, errors: [] },
  saveDailyPattern: { access: 'admin', input: dailyPatternSchema, errors: ['trek_missing'] },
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
  previewClosure: { access: 'admin', input: dateRangeSchema, errors: ['date_already_closed'] },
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
