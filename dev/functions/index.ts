import '../stack/disableCloudDetection';
import { initializeApp } from 'firebase-admin/app';
import { buildFunctions } from '../../functions/src/buildFunctions';
import { DEFAULT_BASE_PORT } from '../constants';
import { createDevContext } from '../stack/createDevContext';
import { OffsetClock } from '../stack/OffsetClock';

// The emulator omits these variables while it discovers the functions.
const { DEV_BASE_PORT = DEFAULT_BASE_PORT, DEV_CLOCK_FILE = '' } = process.env;
const context = createDevContext(initializeApp(), Number(DEV_BASE_PORT), new OffsetClock(DEV_CLOCK_FILE));

// The emulator does not run schedules. The stack runs the jobs itself.
export const { api, requestCode, verifyCode, raiseSos, idFiles, paymentWebhook, onTaskCreated } =
  buildFunctions(context, []);
