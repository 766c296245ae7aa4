import { ServiceError } from '../common/ServiceError';
import type { SettingReader } from '../common/settings';
import { sendRequest } from './http';
import type { SmsSender } from './ports';

const GSM_CODING = '0';
const UCS2_CODING = '2';

export function createKannelSender(gatewayUrl: string, getSetting: SettingReader): SmsSender {
  return {
    async send({ to, text, metadata }) {
      const parameters = new URLSearchParams({
        username: getSetting('SMS_USERNAME'),
        password: getSetting('SMS_PASSWORD'),
        from: getSetting('SMS_SENDER'),
        to,
        text,
        charset: 'UTF-8',
        coding: /^\p{ASCII}*$/u.test(text) ? GSM_CODING : UCS2_CODING,
      });
      if (Object.keys(metadata).length > 0)
        parameters.set('meta-data', `?smpp?${new URLSearchParams(metadata)}`);

      const { status } = await sendRequest('sms', `${gatewayUrl}/cgi-bin/sendsms?${parameters}`);
      if (status !== 202)
        throw new ServiceError('sms', `expected HTTP 202, received ${status}`, status === 403);
    },
  };
}
