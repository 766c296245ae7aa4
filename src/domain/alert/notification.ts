import { z } from 'zod';
import { formatBookingId } from '@/domain/common/bookingId';
import { formatPeople } from '@/domain/common/text';
import { formatSighting, isUrgent, type Notice, SEVERITIES } from '@/domain/notice/notice';

export const OPTIONAL_CATEGORIES = [
  'notice',
  'wildlife',
  'weather',
  'safety',
  'booking',
  'reminder',
] as const;
export type OptionalCategory = (typeof OPTIONAL_CATEGORIES)[number];

export const NOTICES_TOPIC = 'notices';

export function getUserTopic(userId: string): string {
  return `user-${userId}`;
}

export function getRoleTopic(role: string): string {
  return `role-${role}`;
}

export const subjectSchema = z.object({
  kind: z.enum(['notice', 'booking', 'sos', 'overdue']),
  id: z.string(),
});
export type NotificationSubject = z.infer<typeof subjectSchema>;

/** The payload of a push, a device notification and an item of the Alerts feed. */
export const notificationSchema = z.object({
  /** Equal on every delivery route, so that the device can deduplicate. */
  id: z.string(),
  category: z.enum([...OPTIONAL_CATEGORIES, 'closure']),
  severity: z.enum(SEVERITIES),
  canBeMuted: z.boolean(),
  title: z.string(),
  body: z.string(),
  subject: subjectSchema,
  createdAt: z.number(),
});
export type AppNotification = z.infer<typeof notificationSchema>;

export type PersonalAlert = AppNotification & { userId: string };

export const readMarksSchema = z.object({ allReadAt: z.number(), readIds: z.array(z.string()) });
export type ReadMarks = z.infer<typeof readMarksSchema>;
export const MAX_READ_ID_COUNT = 200;

export function isUnread(notification: AppNotification, marks: ReadMarks): boolean {
  return notification.createdAt > marks.allReadAt && !marks.readIds.includes(notification.id);
}

export function mergeReadMarks(first: ReadMarks, second: ReadMarks): ReadMarks {
  return {
    allReadAt: Math.max(first.allReadAt, second.allReadAt),
    readIds: [...new Set([...first.readIds, ...second.readIds])].slice(-MAX_READ_ID_COUNT),
  };
}

export function isMuted(notification: AppNotification, mutedCategories: readonly string[]): boolean {
  return notification.canBeMuted && mutedCategories.includes(notification.category);
}

/** Deduplicates by ID, keeping the last copy, and sorts newest first. */
export function mergeNotifications(notifications: readonly AppNotification[]): AppNotification[] {
  const notificationsById = new Map(notifications.map((notification) => [notification.id, notification]));
  return [...notificationsById.values()].sort((first, second) => second.createdAt - first.createdAt);
}

function summarizeNotice({ isAllClear, sighting, body, advice }: Notice): string {
  if (isAllClear) return 'This notice no longer applies.';
  return sighting ? `${formatSighting(sighting)} ${body || advice}` : body || advice;
}

export function createNoticeNotification(notice: Notice): AppNotification {
  return {
    id: `notice-${notice.id}-${notice.notifiedRevision}`,
    category: notice.type,
    severity: notice.isAllClear ? 'info' : notice.severity,
    canBeMuted: !isUrgent(notice),
    title: notice.isAllClear ? `All clear: ${notice.title}` : notice.title,
    body: summarizeNotice(notice),
    subject: { kind: 'notice', id: notice.id },
    createdAt: notice.notifiedAt,
  };
}

export function createBookingNotification(
  bookingId: string,
  fields: Pick<AppNotification, 'id' | 'title' | 'body' | 'createdAt'>,
): AppNotification {
  return {
    ...fields,
    category: 'booking',
    severity: 'info',
    canBeMuted: true,
    subject: { kind: 'booking', id: bookingId },
  };
}

export function createStaffNotification(
  subject: { kind: 'sos' | 'overdue'; id: string },
  group: { bookingId: string; count: number },
  createdAt: number,
): AppNotification {
  return {
    id: `${subject.kind}-${subject.id}`,
    category: 'safety',
    severity: 'critical',
    canBeMuted: false,
    title: subject.kind === 'sos' ? 'SOS on the trail' : 'A group is overdue',
    body: `Booking ${formatBookingId(group.bookingId)}, ${formatPeople(group.count)}.`,
    subject,
    createdAt,
  };
}
