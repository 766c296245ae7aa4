import type { OperationName } from '@/domain/contract/operations';
import { deleteAccount } from '../retention/deleteAccount';
import { setRole } from '../account/roles';
import { requestCode, verifyCode } from '../account/signIn';
import { cancelBooking } from '../change/cancellation';
import { createHold, releaseHold, updateHold } from '../booking/holds';
import { rescheduleBooking } from '../change/reschedule';
import { publishForm } from '../declaration/forms';
import { readDeclarations, updateHealthAnswers } from '../declaration/records';
import { getNoticeReach, previewNotice } from '../notice/audience';
import { endNotice, saveNotice } from '../notice/publishing';
import { createOrder } from '../checkout/createOrder';
import { markRefundPaid, retryRefund } from '../payment/refundProcessing';
import { verifyPayment } from '../checkout/verifyPayment';
import type { Handler } from '../runtime/handler';
import { closeDates, previewClosure, reopenDate } from '../closure/closures';
import { addSlot, saveDailyPattern, saveTrek, setQuota } from '../trail/slots';
import { syncGateMarks } from '../gate/gateMarks';
import { raiseSos, setSosStatus } from '../sos/sos';
import { refreshWeather } from '../trail/refreshWeather';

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
