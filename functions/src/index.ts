import { initializeApp } from 'firebase-admin/app';
import { buildFunctions } from './buildFunctions';
import { createContext } from './runtime/context';
import { createSettingReader, SECRET_NAMES } from './runtime/settings';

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
  onTaskCreated,
  onUrgentTaskCreated,
  minuteJobs,
  dailyJobs,
} = buildFunctions(context, SECRET_NAMES);
