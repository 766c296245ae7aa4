export { previewNotice } from './audience';
export {
  distributeNoticeTask,
  getInstructionKey,
  saveDelivery,
  syncBookingNoticesTask,
} from './distribution';
export type { NoticeDelivery } from './documents';
export { createInstructionMessage, createLiftedMessage } from './noticeMessages';
export { insertNotice, reviseNotice } from './noticeStore';
export { endNotice, saveNotice } from './publishing';
export { getNoticeReach } from './reach';
export { dismissReport, mergeReport, reportSighting } from './reports';
