import type { App } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { PushChannel } from '@/domain/alert';
import { getFunctionsUrl } from '@/domain/contract';
import { createKannelSender } from '../adapters/kannel';
import { createOpenMeteoSource } from '../adapters/openMeteo';
import type { MailSender, PaymentProcessor, SmsSender, WeatherSource } from '../adapters/ports';
import { createRazorpayProcessor } from '../adapters/razorpay';
import { createSmtpSender } from '../adapters/smtp';
import type { Clock } from '../common/Clock';
import type { SettingReader } from '../common/settings';
import { Database } from '../database/Database';

export interface ContextOptions {
  app: App;
  getSetting: SettingReader;
  clock: Clock;
  push: PushChannel | null;
}

export interface ServerContext extends Omit<ContextOptions, 'app'> {
  /** The public base URL of the HTTP functions. */
  getFunctionsUrl(): string;
  database: Database;

  auth: Auth;
  mail: MailSender;
  sms: SmsSender | null;
  payments: PaymentProcessor;
  weather: WeatherSource | null;
}

export function createContext({ app, getSetting, clock, push }: ContextOptions): ServerContext {
  const smsGatewayUrl = getSetting('SMS_GATEWAY_URL');
  const weatherUrl = getSetting('WEATHER_URL');

  return {
    getSetting,
    clock,
    push,
    database: new Database(getFirestore(app), clock),
    getFunctionsUrl: () => getSetting('FUNCTIONS_URL') ?? getFunctionsUrl(app.options.projectId ?? ''),
    auth: getAuth(app),
    mail: createSmtpSender(getSetting),
    sms: smsGatewayUrl ? createKannelSender(smsGatewayUrl, getSetting) : null,
    payments: createRazorpayProcessor(getSetting),
    weather: weatherUrl ? createOpenMeteoSource(weatherUrl, getSetting) : null,
  };
}
