import { z } from 'zod';
import { epochMsSchema, idSchema } from '@/domain/common/fields';
import type { OperationSpec } from '@/domain/common/operation';
import type { Notice, NoticeReach } from './notice';
import { noticeContentSchema, sightingSchema } from './noticeSchema';

/** `baseRevision` is the revision that the administrator edited, or 0 for a new notice. */
const noticeEditSchema = z.object({ requestId: idSchema, noticeId: idSchema, baseRevision: z.int().min(0) });

export const NOTICE_OPERATIONS = {
  previewNotice: {
    access: 'admin',
    input: z.object({ startsAt: epochMsSchema, endsAt: epochMsSchema }),
    errors: [],
  },
  saveNotice: {
    access: 'admin',
    /** `reportId` is the report that a new advisory publishes. */
    input: noticeEditSchema.extend({
      content: noticeContentSchema,
      shouldNotify: z.boolean(),
      reportId: idSchema.optional(),
    }),
    errors: ['edit_conflict', 'notice_ended', 'notice_has_closed_dates', 'report_handled'],
  },
  reportSighting: {
    access: 'user',
    input: z.object({ reportId: idSchema, sighting: sightingSchema }),
    errors: ['report_outside_trek', 'rate_limited'],
  },
  mergeReport: {
    access: 'admin',
    input: z.object({ reportId: idSchema, noticeId: idSchema }),
    errors: ['report_handled', 'notice_ended'],
  },
  dismissReport: { access: 'admin', input: z.object({ reportId: idSchema }), errors: ['report_handled'] },
  endNotice: {
    access: 'admin',
    input: noticeEditSchema.extend({ shouldSendAllClear: z.boolean() }),
    errors: ['edit_conflict', 'notice_ended', 'notice_has_closed_dates'],
  },
  getNoticeReach: { access: 'admin', input: z.object({ noticeId: idSchema }), errors: [] },
} satisfies Record<string, OperationSpec>;

export interface NoticeOutputs {
  previewNotice: { bookingCount: number };
  saveNotice: Notice;
  endNotice: Notice;
  getNoticeReach: NoticeReach;
}
