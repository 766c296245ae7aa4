import { buffer } from 'node:stream/consumers';
import { Router } from 'express';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { SMS_PASSWORD } from '../settings';

export interface ReceivedMessage {
  channel: 'mail' | 'sms';
  to: string;
  subject: string;
  text: string;
  html?: string;
  attachmentsBase64?: string[];
  parameters?: Record<string, string>;
}

/** Receives mail over SMTP, and SMS over Kannel's HTTP interface. */
export class FakeInbox {
  readonly messages: ReceivedMessage[] = [];
  readonly rejectedRecipients = new Set<string>();
  isUnavailable = false;
  mailFault: 'senderRefused' | 'hanging' | null = null;
  /** With the link down, Kannel accepts a message, and neither sends nor reports it. */
  isOperatorLinkDown = false;
  sendReport: (url: string) => Promise<unknown> = (url) => fetch(url);

  reset(): void {
    this.mailFault = null;
    this.isOperatorLinkDown = false;
    this.messages.length = 0;
    this.rejectedRecipients.clear();
    this.isUnavailable = false;
  }

  listMessages(recipient: string): ReceivedMessage[] {
    return this.messages.filter((message) => message.to === recipient);
  }

  findLatestCode(recipient: string): string | undefined {
    const message = this.listMessages(recipient).findLast(({ text }) => text.includes('10 minutes'));
    return message?.text.match(/\b\d{6,}\b/)?.[0];
  }

  createSmtpServer(): SMTPServer {
    return new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onMailFrom: (_address, _session, callback) => {
        if (this.mailFault === 'senderRefused')
          callback(Object.assign(new Error('Quota exceeded'), { responseCode: 550 }));
        else if (this.mailFault !== 'hanging') callback();
      },
      onRcptTo: ({ address }, _session, callback) => {
        if (!this.isUnavailable && !this.rejectedRecipients.has(address)) return callback();
        callback(
          Object.assign(new Error('Recipient rejected'), { responseCode: this.isUnavailable ? 451 : 550 }),
        );
      },
      onData: async (stream, session, callback) => {
        const {
          subject = '',
          text = '',
          html,
          attachments,
        } = await PostalMime.parse(await buffer(stream), {
          attachmentEncoding: 'base64',
        });
        const attachmentsBase64 = attachments.map(({ content }) => String(content));
        for (const { address } of session.envelope.rcptTo) {
          this.messages.push({ channel: 'mail', to: address, subject, text, html, attachmentsBase64 });
        }
        callback();
      },
    });
  }

  createSmsRoutes(): Router {
    return Router().get('/cgi-bin/sendsms', async (request, response) => {
      const parameters = request.query as Record<string, string>;
      const { to = '', text = '', username, password, from } = parameters;
      if (this.isUnavailable) return void response.status(503).send('Temporary failure');
      if (!username || password !== SMS_PASSWORD || !from)
        return void response.status(403).send('Authorization failed for sendsms');
      if (this.rejectedRecipients.has(to))
        return void response.status(403).send('Not routable. Do not try again.');
      if (this.isOperatorLinkDown) return void response.status(202).send('3: Queued for later delivery');
      // On its defaults, Kannel cuts a message to one segment.
      this.messages.push({
        channel: 'sms',
        to,
        subject: '',
        text: text.slice(0, parameters.coding === '2' ? 70 : 160),
        parameters,
      });
      await this.sendReport(parameters['dlr-url']?.replace('%d', '1') ?? '').catch(() => {});
      response.status(202).send('0: Accepted for delivery');
    });
  }
}
