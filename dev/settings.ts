import { FUNCTIONS_REGION } from '@/domain/contract/protocol';
import { DEV_PROJECT_ID, DEV_SIGNING_KEY } from './constants';

export const SMS_PASSWORD = 'local-sms-password';
export const PAYMENT_CREDENTIALS = {
  keyId: 'rzp_test_local',
  keySecret: 'local-key-secret',
  webhookSecret: 'local-webhook-secret',
};

/** The functions' settings, pointing every adapter at the loopback fakes. */
export function createDevSettings(ports: {
  fakes: number;
  smtp: number;
  functions?: number;
}): Record<string, string> {
  const fakesUrl = `http://127.0.0.1:${ports.fakes}`;
  return {
    TICKET_SIGNING_KEY: DEV_SIGNING_KEY,
    SIGN_IN_CODE_SECRET: 'local-sign-in-code-secret-not-for-production',
    CONTROL_ROOM_PHONE: '+919000000000',
    CONTROL_ROOM_EMAIL: 'control-room@example.com',
    RAZORPAY_API_URL: `${fakesUrl}/razorpay/v1`,
    RAZORPAY_KEY_ID: PAYMENT_CREDENTIALS.keyId,
    RAZORPAY_KEY_SECRET: PAYMENT_CREDENTIALS.keySecret,
    RAZORPAY_WEBHOOK_SECRET: PAYMENT_CREDENTIALS.webhookSecret,
    SMTP_URL: `smtp://127.0.0.1:${ports.smtp}`,
    MAIL_FROM: 'Shola Pass <passes@example.com>',
    BULK_MAIL_PER_MINUTE: '100000',
    FUNCTIONS_URL: `http://127.0.0.1:${ports.functions ?? ports.fakes}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}`,
    SMS_GATEWAY_URL: `${fakesUrl}/sms`,
    SMS_USERNAME: 'local',
    SMS_PASSWORD,
    SMS_SENDER: 'SHOLAP',
    WEATHER_URL: `${fakesUrl}/weather`,
    WEATHER_CREDIT_URL: 'https://example.com/weather',
    WEATHER_CREDIT: 'Sample weather data',
  };
}
