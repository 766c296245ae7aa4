export {
  ACKNOWLEDGEMENT_OUTBOX,
  acknowledgeNotice,
  startAcknowledgementSync,
  useAcknowledgementStore,
} from './acknowledgements';
export { useNoticeStore } from './noticeStore';
export { refreshNotices, startNoticeSync } from './noticeSync';
export { queueReport, REPORT_OUTBOX, startPendingReportSync, usePendingReportStore } from './reportStore';
