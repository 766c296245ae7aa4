import { formatBookingId } from '@/domain/common/bookingId';
import { formatPeople } from '@/domain/common/text';
import { createParser } from '@/lib/parser';
import type { Severity } from './severity';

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

export interface NotificationSubject {
  kind: 'notice' | 'booking' | 'trips' | 'report' | 'refund' | 'sos' | 'overdue';
  id: string;
}

export const parseSubject = createParser<NotificationSubject>({ kind: 'string', id: 'string' });

/** The payload of a push, a device notification and an item of the Alerts feed. */
export interface AppNotification {
  /** Equal on every delivery route, so that the device can deduplicate. */
  id: string;
  category: OptionalCategory | 'closure';
  severity: Severity;
  canBeMuted: boolean;
  title: string;
  body: string;
  subject: NotificationSubject;
  createdAt: number;
}

export const parseNotification = createParser<AppNotification>({
  id: 'string',
  category: 'string',
  severity: 'string',
  title: 'string',
  body: 'string',
  subject: 'object',
  createdAt: 'number',
});

export type PersonalAlert = AppNotification & { userId: string };

export interface ReadMarks {
  allReadAt: number;
  readIds: string[];
}

export const parseReadMarks = createParser<ReadMarks>({ allReadAt: 'number', readIds: 'array' });

const MAX_READ_ID_COUNT = 200;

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
