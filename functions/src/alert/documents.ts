import type { MessageRecord } from '@/domain/alert';
import type { Message } from './sendMessage';

export interface StoredMessage extends MessageRecord {
  content: Message;
  isUrgent: boolean;
  /** Changes when the message is replaced or retried, which ends the earlier task and its reports. */
  attemptId: string;
  /** When a message that is still failing is given up. */
  retryUntil: number;
  /** When a submitted SMS counts as unconfirmed. */
  reportDueAt: number | null;
  expiresAt: number;
}

declare module '../database/collections' {
  interface ServerCollections {
    messages: StoredMessage;
  }
}
