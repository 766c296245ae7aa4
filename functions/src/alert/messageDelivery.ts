import { isAppError } from '@/domain/common/errors';
import { MINUTE_MS } from '@/domain/common/time';
import { logFailure } from '../common/logging';
import { ServiceError } from '../common/ServiceError';
import type { Database } from '../database/Database';
import type { Reader } from '../database/Reader';
import { describeFailure } from '../runtime/channelStatus';
import { consumeRateLimit } from '../runtime/rateLimit';
import type { TaskHandler } from '../tasks/outbox';
import type { StoredMessage } from './documents';
import { sendMessage } from './sendMessage';

const REPORT_TIMEOUT_MS = 3 * MINUTE_MS;

export interface MessageAttempt {
  messageId: string;
  attemptId: string;
}

/** Returns the message unless it has been withdrawn, replaced or retried since `attempt` began. */
export async function findAttemptedMessage(
  reader: Reader,
  { messageId, attemptId }: MessageAttempt,
): Promise<StoredMessage | null> {
  const message = await reader.find('messages', messageId);
  return message?.attemptId === attemptId ? message : null;
}

function updateQueuedMessage(
  database: Database,
  attempt: MessageAttempt,
  changes: Partial<StoredMessage>,
): Promise<void> {
  return database.runAtomic(async (unit) => {
    // A delivery report can arrive before this update.
    if ((await findAttemptedMessage(unit, attempt))?.status === 'queued')
      unit.merge('messages', attempt.messageId, changes);
  });
}

export const deliverMessageTask: TaskHandler<MessageAttempt> = {
  kind: 'deliverMessage',
  queue: 'tasks',
  // The message's `retryUntil` ends the retries.
  maxFailureCount: Infinity,
  async run(context, attempt) {
    const { database, clock, getSetting } = context;
    const message = await findAttemptedMessage(database, attempt);
    if (message?.status !== 'queued') return;
    const { channel, recipient, content } = message;
    try {
      if (channel === 'mail' && !message.isUrgent) {
        const limit = { name: 'bulkMail', maxCount: getSetting('BULK_MAIL_PER_MINUTE'), windowMs: MINUTE_MS };
        await database.runAtomic((unit) => consumeRateLimit(database, unit, limit, 'all'));
      }
      const to = recipient ?? getSetting(channel === 'mail' ? 'CONTROL_ROOM_EMAIL' : 'CONTROL_ROOM_PHONE');
      await sendMessage(context, to, content, `${attempt.attemptId}.${attempt.messageId}`);
    } catch (error) {
      if (isAppError(error) && error.code === 'rate_limited')
        return { repeatAfterMs: error.details.retryAfterMs ?? MINUTE_MS, isQueueBlocked: true };
      const isFinal =
        (error instanceof ServiceError && error.isPermanent) || clock.getTime() >= message.retryUntil;
      await updateQueuedMessage(database, attempt, {
        status: isFinal ? 'failed' : 'queued',
        failure: describeFailure(error),
      });
      if (isFinal) return logFailure('message_failed', error, { messageId: message.id });
      throw error;
    }
    const changes: Partial<StoredMessage> =
      channel === 'mail'
        ? { status: 'sent' }
        : { status: 'submitted', reportDueAt: clock.getTime() + REPORT_TIMEOUT_MS };
    await updateQueuedMessage(database, attempt, { ...changes, failure: null });
  },
};
