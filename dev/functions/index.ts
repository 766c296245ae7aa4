import '../stack/disableCloudDetection';
import { initializeApp } from 'firebase-admin/app';
import { buildFunctions } from '../../functions/src/api/buildFunctions';
import { DEFAULT_BASE_PORT } from '../constants';
import { createDevContext } from '../stack/createDevContext';
import { OffsetClock } from '../stack/OffsetClock';

// The emulator omits these variables while it discovers the functions.
const basePort = Number(process.env.DEV_BASE_PORT ?? DEFAULT_BASE_PORT);
const clock = new OffsetClock(process.env.DEV_CLOCK_FILE ?? '');
const context = createDevContext(initializeApp(), basePort, clock);

// The emulator does not run schedules. The stack runs the jobs itself.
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
} = buildFunctions(context, []);
