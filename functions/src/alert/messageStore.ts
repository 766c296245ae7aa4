import { type MessageChannel, UNREACHED_STATUSES } from '@/domain/alert';
import { isEmail } from '@/domain/common/contact';
import { MESSAGE_RETENTION_DAYS } from '@/domain/common/retention';
import { DAY_MS, formatDateTime, HOUR_MS } from '@/domain/common/time';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { ServerContext } from '../runtime/context';
import type { Handler } from '../runtime/handler';
import { consumeRateLimit, RATE_LIMITS } from '../runtime/rateLimit';
import { enqueueTask } from '../tasks/outbox';
import type { StoredMessage } from './documents';
import { deliverMessageTask } from './messageDelivery';
import type { Message } from './sendMessage';
import { toSmsTime } from './smsValues';

const RETRY_PERIOD_MS = 12 * HOUR_MS;

interface MessageOptions {
  /** A message replaces an unsent one with the same topic, so an outdated instruction never arrives later. */
  topic?: string;
  /** Safety and money go ahead of bulk. */
  isUrgent?: boolean;
  bookingId?: string;
  noticeId?: string;
}

const QUEUES_BY_CHANNEL = {
  mail: { urgent: 'urgentMailTasks', bulk: 'mailTasks' },
  sms: { urgent: 'urgentTasks', bulk: 'tasks' },
} as const;

function startAttempt(
  unit: UnitOfWork,
  message: Omit<StoredMessage, 'status' | 'failure' | 'attemptId' | 'retryUntil' | 'reportDueAt'>,
): void {
  const attemptId = unit.createId();
  unit.set('messages', message.id, {
    ...message,
    status: 'queued',
    failure: null,
    attemptId,
    retryUntil: unit.now + RETRY_PERIOD_MS,
    reportDueAt: null,
  });
  const queue = QUEUES_BY_CHANNEL[message.channel][message.isUrgent ? 'urgent' : 'bulk'];
  enqueueTask(unit, { ...deliverMessageTask, queue }, { messageId: message.id, attemptId });
}

function insertMessage(
  unit: UnitOfWork,
  channel: MessageChannel,
  recipient: string | null,
  content: Message,
  options: MessageOptions,
): string {
  const { topic = unit.createId(), isUrgent = false, bookingId = null, noticeId = null } = options;
  const id = `${topic}.${channel}`;
  startAttempt(unit, {
    id,
    channel,
    recipient,
    content,
    subject: content.subject,
    isUrgent,
    bookingId,
    noticeId,
    createdAt: unit.now,
    expiresAt: unit.now + MESSAGE_RETENTION_DAYS * DAY_MS,
  });
  return id;
}

export function enqueueMessage(
  unit: UnitOfWork,
  recipient: string,
  content: Message,
  options: MessageOptions,
): void {
  insertMessage(unit, isEmail(recipient) ? 'mail' : 'sms', recipient, content, options);
}

/** Sends `content` by every configured channel. Returns the message IDs. */
export function notifyControlRoom(
  context: ServerContext,
  unit: UnitOfWork,
  content: Message,
  options: MessageOptions,
): string[] {
  const channels: MessageChannel[] = context.sms ? ['mail', 'sms'] : ['mail'];
  return channels.map((channel) =>
    insertMessage(unit, channel, null, content, { ...options, isUrgent: true }),
  );
}

/** Deletes the messages of `topic` that have not left, because what they say is no longer true. */
export async function withdrawMessages(unit: UnitOfWork, topic: string): Promise<void> {
  for (const channel of ['mail', 'sms']) {
    const message = await unit.find('messages', `${topic}.${channel}`);
    if (message?.status === 'queued' || message?.status === 'failed') unit.delete('messages', message.id);
  }
}

export const retryMessages: Handler<'retryMessages'> = ({ database }, { messageIds }) =>
  database.runAtomic(async (unit) => {
    for (const message of await Promise.all(messageIds.map((id) => unit.find('messages', id)))) {
      if (message && UNREACHED_STATUSES.includes(message.status)) startAttempt(unit, message);
    }
  });

export const sendTestAlert: Handler<'sendTestAlert'> = (context, _input, caller) =>
  context.database.runAtomic(async (unit) => {
    await consumeRateLimit(context.database, unit, RATE_LIMITS.testAlerts, 'all');
    const content: Message = {
      subject: 'Test alert: no action is needed',
      paragraphs: [
        `${caller.contact} sent this on ${formatDateTime(unit.now)} IST to check that SOS and overdue alerts reach you.`,
      ],
      sms: { template: 'testAlert', values: { time: toSmsTime(unit.now) } },
    };
    return { messageIds: notifyControlRoom(context, unit, content, { topic: 'test' }) };
  });
