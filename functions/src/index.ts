import { initializeApp } from 'firebase-admin/app';
import { buildFunctions } from './api';
import { createSettingReader, SECRET_NAMES } from './common/settings';
import { createContext } from './runtime/context';

const context = createContext({
  app: initializeApp(),
  getSetting: createSettingReader(process.env),
  clock: { getTime: Date.now },
  push: null,
});

export const {
  api,
  requestCode,
  verifyCode,
  raiseSos,
  idFiles,
  paymentWebhook,
  smsReports,
  onUrgentTaskCreated,
  onUrgentMailTaskCreated,
  onPaymentTaskCreated,
  onMailTaskCreated,
  onTaskCreated,
  retryJobs,
  minuteJobs,
  dailyJobs,
} = buildFunctions(context, SECRET_NAMES);
