import escapeHtml from 'escape-html';
import { toBuffer } from 'qrcode';
import { isEmail } from '@/domain/common/contact';
import type { Mail } from '../adapters/ports';
import { computeHmac } from '../common/hashing';
import { ServiceError } from '../common/ServiceError';
import { trackChannel, trackFailure } from '../runtime/channelStatus';
import type { ServerContext } from '../runtime/context';
import { renderSms, type SmsContent } from './smsTemplates';

const QR_CONTENT_ID = 'ticket-qr';

/** Plain-text content for both channels. The form of the recipient's contact selects the channel. */
export interface Message {
  subject: string;
  paragraphs: string[];
  qrPayload?: string;
  sms: SmsContent;
}

async function renderMail(to: string, { subject, paragraphs, qrPayload }: Message): Promise<Mail> {
  const lines = paragraphs.filter(Boolean);
  const html = [
    `<h2>${escapeHtml(subject)}</h2>`,
    qrPayload ? `<img src="cid:${QR_CONTENT_ID}" width="280" height="280" alt="Ticket QR code">` : '',
    ...lines.map((line) => `<p style="white-space:pre-line">${escapeHtml(line)}</p>`),
  ].join('\n');
  const attachments = qrPayload
    ? [{ filename: 'ticket.png', cid: QR_CONTENT_ID, content: await toBuffer(qrPayload, { scale: 8 }) }]
    : [];
  return { to, subject, text: lines.join('\n\n'), html, attachments };
}

export function signReportId({ getSetting }: ServerContext, reportId: string): string {
  return computeHmac(getSetting('SIGN_IN_CODE_SECRET'), `smsReport|${reportId}`);
}

/** Hands `message` to the mail server or the SMS gateway. `reportId` comes back in an SMS's delivery reports. */
export async function sendMessage(
  context: ServerContext,
  to: string,
  message: Message,
  reportId = '',
): Promise<void> {
  const { database, getSetting, mail, sms } = context;
  if (isEmail(to))
    return trackChannel(database, 'mail', async () => mail.send(await renderMail(to, message)));
  if (!sms) throw new ServiceError('sms', 'SMS_GATEWAY_URL is not set', true);
  // The gateway accepts a message even with no operator link, so only a report shows that the channel works.
  return trackFailure(database, 'sms', () => {
    const reportUrl = `${context.getFunctionsUrl()}/smsReports?id=${reportId}&signature=${signReportId(context, reportId)}`;
    return sms.send({ ...renderSms(getSetting, message.sms), to, reportUrl });
  });
}
