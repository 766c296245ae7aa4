import { z } from 'zod';
import { roleSchema } from '@/domain/account/user';
import { contactSchema, type EmergencyContact } from '@/domain/common/contact';
import { createParagraphSchema, dateSchema, epochMsSchema, idSchema } from '@/domain/common/fields';
import { bookingIdSchema, type OperationSpec } from '@/domain/common/operation';
import { countDates } from '@/domain/common/time';
import type { Declaration } from '@/domain/declaration/declaration';
import { type DeclarationForm, formContentSchema } from '@/domain/declaration/declarationForm';
import { gateMarkSchema, MAX_MARKS_PER_SYNC } from '@/domain/gate/gate';
import type { RosterEntry } from '@/domain/gate/roster';
import { type Notice, noticeContentSchema, type NoticeReach } from '@/domain/notice/notice';
import { dailyPatternSchema, MAX_CLOSURE_DAYS, quotaSchema, slotTemplateSchema } from '@/domain/trail/slot';
import { trekSchema } from '@/domain/trail/trek';

export const closureReasonSchema = createParagraphSchema(300, 'Tell trekkers why the trail is closed');

const dateRangeSchema = z
  .object({ firstDate: dateSchema, lastDate: dateSchema })
  .refine(({ firstDate, lastDate }) => firstDate <= lastDate, 'The last date is before the first')
  .refine(
    ({ firstDate, lastDate }) => countDates(firstDate, lastDate) <= MAX_CLOSURE_DAYS,
    `Close at most ${MAX_CLOSURE_DAYS} days at a time`,
  );

/** `baseRevision` is the revision that the administrator edited, or 0 for a new notice. */
const noticeEditSchema = z.object({ requestId: idSchema, noticeId: idSchema, baseRevision: z.int().min(0) });

export const STAFF_OPERATIONS = {
  syncGateMarks: {
    access: 'gate',
    input: z.object({ marks: z.array(gateMarkSchema).min(1).max(MAX_MARKS_PER_SYNC) }),
    errors: [],
  },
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
  previewClosure: { access: 'admin', input: dateRangeSchema, errors: ['date_already_closed'] },
  closeDates: {
    access: 'admin',
    input: dateRangeSchema.safeExtend({ requestId: idSchema, reason: closureReasonSchema }),
    errors: ['date_already_closed'],
  },
  reopenDate: { access: 'admin', input: z.object({ date: dateSchema }), errors: ['closure_in_progress'] },
  retryRefund: { access: 'admin', input: z.object({ refundId: idSchema }), errors: [] },
  markRefundPaid: { access: 'admin', input: z.object({ refundId: idSchema }), errors: ['edit_conflict'] },
  setRole: {
    access: 'admin',
    input: z.object({ contact: contactSchema, role: roleSchema }),
    errors: ['last_administrator', 'own_role'],
  },
  publishForm: {
    access: 'admin',
    input: z.object({ baseVersion: z.int().min(1), content: formContentSchema }),
    errors: ['edit_conflict'],
  },
  readDeclarations: { access: 'admin', input: z.object({ bookingId: bookingIdSchema }), errors: [] },
  previewNotice: {
    access: 'admin',
    input: z.object({ startsAt: epochMsSchema, endsAt: epochMsSchema }),
    errors: [],
  },
  saveNotice: {
    access: 'admin',
    input: noticeEditSchema.extend({ content: noticeContentSchema, shouldNotify: z.boolean() }),
    errors: ['edit_conflict', 'notice_ended', 'notice_has_closed_dates'],
  },
  endNotice: {
    access: 'admin',
    input: noticeEditSchema.extend({ shouldSendAllClear: z.boolean() }),
    errors: ['edit_conflict', 'notice_ended', 'notice_has_closed_dates'],
  },
  getNoticeReach: { access: 'admin', input: z.object({ noticeId: idSchema }), errors: [] },
  setSosStatus: {
    access: 'admin',
    input: z.object({ sosId: idSchema, status: z.enum(['acknowledged', 'resolved']) }),
    errors: [],
  },
} satisfies Record<string, OperationSpec>;

export interface StaffOutputs {
  syncGateMarks: RosterEntry[];
  saveTrek: void;
  saveDailyPattern: void;
  addSlot: void;
  setQuota: void;
  previewClosure: {
    bookingCount: number;
    passengerCount: number;
    onTrailCount: number;
    refundAmount: number;
  };
  closeDates: void;
  reopenDate: void;
  retryRefund: void;
  markRefundPaid: void;
  setRole: void;
  publishForm: DeclarationForm;
  readDeclarations: {
    form: DeclarationForm;
    declarations: Declaration[];
    emergencyContact: EmergencyContact | null;
  };
  previewNotice: { bookingCount: number };
  saveNotice: Notice;
  endNotice: Notice;
  getNoticeReach: NoticeReach;
  setSosStatus: void;
}
