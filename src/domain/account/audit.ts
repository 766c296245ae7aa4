export interface AuditEntry {
  id: string;
  actorId: string;
  actorContact: string;
  action: AuditAction;
  subject: string;
  createdAt: number;
}

export const AUDIT_ACTION_LABELS = {
  role_set: 'Changed a role',
  trek_saved: 'Saved trek details',
  pattern_saved: 'Saved the daily pattern',
  slot_added: 'Added a slot',
  report_handled: 'Dealt with an animal report',
  mark_reversed: 'Reversed a gate mark',
  late_mark_applied: 'Sent a gate mark made before their role was removed',
  late_mark_ignored: 'Sent a gate mark with no role, which was not applied',
  confirmed_safe: 'Confirmed a group safe',
  slot_closed: 'Closed a slot',
  slot_reopened: 'Reopened a slot',
  ticket_resent: 'Resent a ticket',
  booking_cancelled: 'Cancelled a booking with a full refund',
  slot_deleted: 'Deleted a slot',
  quota_reset: "Gave a slot the pattern's quota",
  quota_set: 'Changed a quota',
  dates_closed: 'Closed dates',
  date_reopened: 'Reopened a date',
  notice_published: 'Published a notice',
  notice_edited: 'Edited a notice',
  notice_ended: 'Ended a notice',
  form_published: 'Published the declaration form',
  declarations_read: 'Read declarations',
  id_document_read: 'Opened an ID file',
  refund_retried: 'Retried a refund',
  refund_marked_paid: 'Marked a refund as paid another way',
  overdue_acknowledged: 'Acknowledged an overdue group',
  sos_updated: 'Updated an SOS',
} as const;

export type AuditAction = keyof typeof AUDIT_ACTION_LABELS;
