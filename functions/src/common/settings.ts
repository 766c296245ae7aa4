import { validateStrict as isVersion } from 'compare-versions';
import { z } from 'zod';
import { parsePhone } from '@/domain/common/contact';
import { AppError } from '@/domain/common/errors';
import { createIntegerSchema, createParsedSchema } from '@/domain/common/fields';
import { KEY_PATTERN } from '@/domain/common/keys';

const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

const smsTemplatesSchema = z.record(
  z.string(),
  z.object({ text: z.string().optional(), metadata: z.record(z.string(), z.string()).optional() }),
);

const SETTING_SCHEMAS = {
  TICKET_SIGNING_KEY: z.string().regex(KEY_PATTERN),
  SIGN_IN_CODE_SECRET: z.string().min(32),
  CONTROL_ROOM_PHONE: createParsedSchema(parsePhone, 'Expected a phone number'),
  CONTROL_ROOM_EMAIL: z.email(),
  // An invalid value must not fail every request, an SOS included.
  MIN_APP_VERSION: z.string().refine(isVersion).catch('2.0.0'),
  RAZORPAY_KEY_ID: z.string(),
  RAZORPAY_KEY_SECRET: z.string(),
  RAZORPAY_WEBHOOK_SECRET: z.string(),
  RAZORPAY_API_URL: httpUrlSchema.default('https://api.razorpay.com/v1'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  BULK_MAIL_PER_MINUTE: createIntegerSchema(1, 1_000_000).default(20),
  FUNCTIONS_URL: httpUrlSchema.optional(),
  TRUSTED_PROXY_COUNT: createIntegerSchema(0, 5).catch(0),
  SMS_GATEWAY_URL: httpUrlSchema.optional(),
  SMS_USERNAME: z.string(),
  SMS_PASSWORD: z.string(),
  SMS_SENDER: z.string(),
  SMS_DAILY_LIMIT: createIntegerSchema(1, 1_000_000).default(2000),
  SMS_TEMPLATES: z.preprocess((text: string | undefined) => JSON.parse(text ?? '{}'), smsTemplatesSchema),
  WEATHER_URL: httpUrlSchema.optional(),
  WEATHER_API_KEY: z.string().optional(),
  WEATHER_CREDIT: z.string(),
  WEATHER_CREDIT_URL: z.url({ protocol: /^https?$/ }).optional(),
};

export type SettingName = keyof typeof SETTING_SCHEMAS;
export type SettingReader = <Name extends SettingName>(
  name: Name,
) => z.output<(typeof SETTING_SCHEMAS)[Name]>;

export const SETTING_NAMES = Object.keys(SETTING_SCHEMAS) as SettingName[];

export const SECRET_NAMES: SettingName[] = [
  'TICKET_SIGNING_KEY',
  'SIGN_IN_CODE_SECRET',
  'RAZORPAY_KEY_SECRET',
  'RAZORPAY_WEBHOOK_SECRET',
  'SMTP_URL',
  'SMS_PASSWORD',
  'WEATHER_API_KEY',
];

/** Settings are read on use, because secrets are absent while the Firebase CLI analyzes the bundle. */
export function createSettingReader(environment: Record<string, string | undefined>): SettingReader {
  return (name) => {
    const text = environment[name]?.trim() || undefined;
    try {
      return SETTING_SCHEMAS[name].parse(text) as z.output<(typeof SETTING_SCHEMAS)[typeof name]>;
    } catch {
      throw new AppError('not_configured', { field: name, reason: text ? 'invalid' : 'missing' });
    }
  };
}
