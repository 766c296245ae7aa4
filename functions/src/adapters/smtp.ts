import { createTransport } from 'nodemailer';
import { ServiceError } from '../common/ServiceError';
import type { SettingReader } from '../common/settings';
import type { MailSender } from './ports';

const SMTP_TIMEOUT_MS = 8000;

interface SmtpError {
  code?: string;
  responseCode?: number;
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
      try {
        await createTransport(url.href).sendMail({ ...mail, from });
      } catch (error) {
        const { code, responseCode = 0 } = error as SmtpError;
        const isRecipientRejected = code === 'EENVELOPE' && responseCode >= 500;
        throw new ServiceError(
          'mail',
          `send failed with code=${code} status=${responseCode}`,
          isRecipientRejected,
        );
      }
    },
  };
}
