export type MessageChannel = 'mail' | 'sms';

/**
 * `submitted`: the SMS gateway has it. `unconfirmed`: the gateway has had it for minutes without a report.
 * `sent`: the mail server or the mobile operator has it. `delivered`: the operator reported delivery.
 */
export type MessageStatus = 'queued' | 'submitted' | 'unconfirmed' | 'sent' | 'delivered' | 'failed';

export const MESSAGE_STATUS_LABELS: Record<MessageStatus, string> = {
  queued: 'Sending',
  submitted: 'Sending',
  unconfirmed: 'Not confirmed',
  sent: 'Sent',
  delivered: 'Delivered',
  failed: 'Failed',
};

export const UNREACHED_STATUSES: MessageStatus[] = ['failed', 'unconfirmed'];

/** One e-mail or SMS, as an administrator sees it. */
export interface MessageRecord {
  id: string;
  channel: MessageChannel;
  /** Null for the control room, whose address is read from the settings when the message is sent. */
  recipient: string | null;
  subject: string;
  status: MessageStatus;
  /** The cause of the latest failure. */
  failure: string | null;
  bookingId: string | null;
  noticeId: string | null;
  createdAt: number;
}
