export {
  type Acknowledgement,
  affectsBooking,
  appliesToday,
  formatNoticePeriod,
  formatSighting,
  getCoveredStartRange,
  getDatedTitle,
  getNoticePhase,
  isEscalation,
  isPeriodExtended,
  isUrgent,
  listExploreNotices,
  listTripNotices,
  mayBeOnTrail,
  NO_END,
  type Notice,
  NOTICE_TYPE_LABELS,
  type NoticePhase,
  type NoticeReach,
  type NoticeScope,
  type NoticeType,
  parseNotice,
} from './notice';
export { createNoticeNotification } from './noticeNotification';
export { listChangedFields, type NoticeContent, noticeContentSchema, type Sighting } from './noticeSchema';
export { NOTICE_OPERATIONS, type NoticeOutputs } from './operations';
export {
  selectCurrentNotices,
  selectEndedNotices,
  selectLatestNotices,
  selectNoticeRevisions,
  selectOwnAcknowledgements,
} from './queries';
