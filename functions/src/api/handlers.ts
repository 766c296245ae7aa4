import type { OperationName } from '@/domain/contract';
import { checkAccount, requestCode, setRole, verifyCode } from '../account';
import { retryMessages, sendTestAlert } from '../alert';
import { createHold, releaseHold, renewHold, updateHold } from '../booking';
import {
  cancelBooking,
  correctPassenger,
  removePassengers,
  replacePassenger,
  rescheduleBooking,
  updateTripDetails,
} from '../change';
import { createOrder, verifyPayment } from '../checkout';
import { closeDates, closeSlot, previewClosure, reopenDate, reopenSlot } from '../closure';
import {
  acceptInvitation,
  createInvitation,
  leaveTrip,
  readInvitation,
  setEmergencyContact,
  withdrawInvitation,
} from '../companion';
import { publishForm, readDeclarations, setResponsibleAdults, updateHealthAnswers } from '../declaration';
import { acknowledgeOverdue, confirmSafe, reportGateSync, submitLateMarks, syncGateMarks } from '../gate';
import {
  dismissReport,
  endNotice,
  getNoticeReach,
  mergeReport,
  previewNotice,
  reportSighting,
  saveNotice,
} from '../notice';
import { cancelForOffice, getTakings, listLedger, readBooking, resendTicket } from '../office';
import { deleteSavedItem, savePassenger, saveVehicle } from '../party';
import { markRefundPaid, retryRefund } from '../payment';
import { deleteAccount } from '../retention';
import type { Handler } from '../runtime/handler';
import { raiseSos, recordPings, setSosStatus } from '../sos';
import { inspectDeployment, reportError } from '../system';
import { addSlot, refreshWeather, resetSlot, saveDailyPattern, saveTrek, setQuota } from '../trail';
import { joinWaitlist, leaveWaitlist } from '../waitlist';

export const HANDLERS: { [Name in OperationName]: Handler<Name> } = {
  // Every response carries `serverTime`, so this operation has no work of its own.
  getServerTime: async () => {},
  acceptInvitation,
  acknowledgeOverdue,
  addSlot,
  cancelBooking,
  cancelForOffice,
  checkAccount,
  closeDates,
  closeSlot,
  confirmSafe,
  correctPassenger,
  createHold,
  createInvitation,
  createOrder,
  deleteAccount,
  deleteSavedItem,
  dismissReport,
  endNotice,
  getNoticeReach,
  getTakings,
  inspectDeployment,
  joinWaitlist,
  leaveTrip,
  leaveWaitlist,
  listLedger,
  markRefundPaid,
  mergeReport,
  previewClosure,
  previewNotice,
  publishForm,
  raiseSos,
  readBooking,
  readDeclarations,
  readInvitation,
  recordPings,
  refreshWeather,
  releaseHold,
  removePassengers,
  renewHold,
  reopenDate,
  reopenSlot,
  replacePassenger,
  reportError,
  reportGateSync,
  reportSighting,
  requestCode,
  rescheduleBooking,
  resendTicket,
  resetSlot,
  retryMessages,
  retryRefund,
  saveDailyPattern,
  saveNotice,
  savePassenger,
  saveTrek,
  saveVehicle,
  sendTestAlert,
  setEmergencyContact,
  setQuota,
  setResponsibleAdults,
  setRole,
  setSosStatus,
  submitLateMarks,
  syncGateMarks,
  updateHealthAnswers,
  updateHold,
  updateTripDetails,
  verifyCode,
  verifyPayment,
  withdrawInvitation,
};
