import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

/**
 * Returns the settings of the real services to test, from the file that CONTRACT_SETTINGS names. A service
 * that the file omits is tested against its stand-in.
 */
export function readLiveSettings(): Record<string, string> {
  const file = process.env.CONTRACT_SETTINGS;
  return file ? parseLiveSettings(readFileSync(file, 'utf8')) : {};
}

export function parseLiveSettings(text: string): Record<string, string> {
  const settings = Object.fromEntries(Object.entries(parseEnv(text)).filter(([, value]) => value));
  if (settings.RAZORPAY_KEY_ID && !settings.RAZORPAY_KEY_ID.startsWith('rzp_test_'))
    throw new Error('RAZORPAY_KEY_ID must start with rzp_test_, because this suite makes refunds');
  if (settings.SMTP_URL && !settings.CONTRACT_MAIL_TO) throw new Error('SMTP_URL needs CONTRACT_MAIL_TO');
  if (settings.SMS_GATEWAY_URL && !settings.CONTRACT_SMS_TO)
    throw new Error('SMS_GATEWAY_URL needs CONTRACT_SMS_TO');
  // An empty address selects Razorpay's own.
  return settings.RAZORPAY_KEY_ID ? { RAZORPAY_API_URL: '', ...settings } : settings;
}
