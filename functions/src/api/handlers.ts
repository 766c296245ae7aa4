import type { OperationName } from '@/domain/contract';
import { requestCode, setRole, verifyCode } from '../account';
import { retryMessages, sendTestAlert } from '../alert';
import { createHold, releaseHold, updateHold } from '../booking';
import { cancelBooking, rescheduleBooking } from '../change';
import { createOrder, verifyPayment } from '../checkout';
import { closeDates, previewClosure, reopenDate } from '../closure';
import { publishForm, readDeclarations, updateHealthAnswers } from '../declaration';
import { acknowledgeOverdue, syncGateMarks } from '../gate';
import { endNotice, getNoticeReach, previewNotice, saveNotice } from '../notice';
import { deleteSavedItem, savePassenger, saveVehicle } from '../party';
import { markRefundPaid, retryRefund } from '../payment';
import { deleteAccount } from '../retention';
import type { Handler } from '../runtime/handler';
import { raiseSos, recordPings, setSosStatus } from '../sos';
import { reportError } from '../system';
import { addSlot, refreshWeather, saveDailyPattern, saveTrek, setQuota } from '../trail';

export const HANDLERS: { [Name in OperationName]: Handler<Name> } = {
  // Every response carries `serverTime`, so this operation has no work of its own.
  getServerTime: async () => {},
  acknowledgeOverdue,
  addSlot,
  cancelBooking,
  closeDates,
  createHold,
  createOrder,
  deleteAccount,
  deleteSavedItem,
  endNotice,
  getNoticeReach,
  markRefundPaid,
  previewClosure,
  previewNotice,
  publishForm,
  raiseSos,
  readDeclarations,
  recordPings,
  refreshWeather,
  releaseHold,
  reopenDate,
  reportError,
  requestCode,
  rescheduleBooking,
  retryMessages,
  retryRefund,
  saveDailyPattern,
  saveNotice,
  savePassenger,
  saveTrek,
  saveVehicle,
  sendTestAlert,
  setQuota,
  setRole,
  setSosStatus,
  syncGateMarks,
  updateHealthAnswers,
  updateHold,
  verifyCode,
  verifyPayment,
};
