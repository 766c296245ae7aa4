import type { OperationName } from '@/core/models/contract';
import { deleteAccount } from './accounts/deleteAccount';
import { setRole } from './accounts/roles';
import { requestCode, verifyCode } from './accounts/signIn';
import { cancelBooking } from './bookings/cancellation';
import { createHold, releaseHold, updateHold } from './bookings/holds';
import { rescheduleBooking } from './bookings/reschedule';
import { publishForm } from './declarations/forms';
import { readDeclarations, updateHealthAnswers } from './declarations/records';
import { getNoticeReach, previewNotice } from './notices/audience';
import { endNotice, saveNotice } from './notices/publishing';
import { createOrder } from './payments/createOrder';
import { markRefundPaid, retryRefund } from './payments/refundProcessing';
import { verifyPayment } from './payments/verifyPayment';
import type { Handler } from './runtime/handler';
import { closeDates, previewClosure, reopenDate } from './schedule/closures';
import { addSlot, saveDailyPattern, saveTrek, setQuota } from './schedule/slots';
import { syncGateMarks } from './trekDay/gateMarks';
import { raiseSos, setSosStatus } from './trekDay/sos';
import { refreshWeather } from './weather/refreshWeather';

export const HANDLERS: { [Name in OperationName]: Handler<Name> } = {
  // Every response carries `serverTime`, so this operation has no work of its own.
  getServerTime: async () => {},
  addSlot,
  cancelBooking,
  closeDates,
  createHold,
  createOrder,
  deleteAccount,
  endNotice,
  getNoticeReach,
  markRefundPaid,
  previewClosure,
  previewNotice,
  publishForm,
  raiseSos,
  readDeclarations,
  refreshWeather,
  releaseHold,
  reopenDate,
  requestCode,
  rescheduleBooking,
  retryRefund,
  saveDailyPattern,
  saveNotice,
  saveTrek,
  setQuota,
  setRole,
  setSosStatus,
  syncGateMarks,
  updateHealthAnswers,
  updateHold,
  verifyCode,
  verifyPayment,
};
