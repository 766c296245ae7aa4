import { createTransport } from 'nodemailer';
import { ServiceError } from '../common/ServiceError';
import type { SettingReader } from '../common/settings';
import type { MailSender } from './ports';

const SMTP_TIMEOUT_MS = 8000;

interface SmtpError {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

/** A 5xx reply to RCPT TO is also used for quotas and relaying, which have other enhanced status codes. */
function isRecipientRejected({ command, response = '', responseCode = 0 }: SmtpError): boolean {
  return (
    command === 'RCPT TO' &&
    [550, 551, 553].includes(responseCode) &&
    !/\b5\.[2-7]\.\d|quota|limit|relay/i.test(response)
  );
}

export function createSmtpSender(getSetting: SettingReader): MailSender {
  return {
    async send(mail) {
      const from = getSetting('MAIL_FROM');
      // With a connection URL, nodemailer reads its options from the query string.
      const url = new URL(getSetting('SMTP_URL'));
      for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
        url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
      }
      // Otherwise nodemailer greets as [127.0.0.1], which some relays refuse.
      if (!url.searchParams.has('name')) url.searchParams.set('name', from.replace(/^.*@|>.*$/g, ''));
      try {
        await createTransport(url.href).sendMail({ ...mail, from });
      } catch (error) {
        const { code, responseCode = 0 } = error as SmtpError;

        throw new ServiceError(
          'mail',
          `send failed with code=${code} status=${responseCode}`,
          isRecipientRejected(error as SmtpError),
        );
      }
    },
  };
}
