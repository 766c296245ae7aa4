import { ServiceError } from '../common/ServiceError';
import type { SettingReader } from '../common/settings';
import { sendRequest } from './http';
import type { SmsSender } from './ports';
import { isGsmText } from './smsSegments';

// Delivered, undelivered, queued at the operator, accepted by the operator, rejected by the operator.
const ALL_REPORTS_MASK = '31';

// Kannel uses the same HTTP status for a wrong password, so only the body identifies a bad recipient.
const BAD_RECIPIENT_PATTERN = /not routable|denied by white/i;

/** Converts the `status` parameter of a delivery report. */
export function parseReportStatus(
  status: unknown,
): 'sent' | 'delivered' | 'undelivered' | 'rejected' | undefined {
  const statuses = { 1: 'delivered', 2: 'undelivered', 4: 'sent', 8: 'sent', 16: 'rejected' } as const;
  return statuses[Number(status) as keyof typeof statuses];
}

export function createKannelSender(gatewayUrl: string, getSetting: SettingReader): SmsSender {
  return {
    async send({ to, text, metadata, reportUrl }) {
      const parameters = new URLSearchParams({
        username: getSetting('SMS_USERNAME'),
        password: getSetting('SMS_PASSWORD'),
        from: getSetting('SMS_SENDER'),
        to,
        text,
        charset: 'UTF-8',
        coding: isGsmText(text) ? '0' : '2',
        'dlr-mask': ALL_REPORTS_MASK,
        'dlr-url': `${reportUrl}&status=%d`,
      });
      if (Object.keys(metadata).length > 0)
        parameters.set('meta-data', `?smpp?${new URLSearchParams(metadata)}`);
      const { status, body } = await sendRequest('sms', `${gatewayUrl}/cgi-bin/sendsms?${parameters}`);
      if (status === 202) return;
      if (BAD_RECIPIENT_PATTERN.test(body))
        throw new ServiceError('sms', 'the gateway cannot reach this number', true);
      throw new ServiceError(
        'sms',
        status === 403
          ? 'the gateway refused SMS_USERNAME or SMS_PASSWORD'
          : `expected HTTP 202, received ${status}`,
      );
    },
  };
}
