export { getNoticeReach, previewNotice } from './audience';
export { distributeNoticeTask } from './distribution';
export { insertNotice, reviseNotice } from './noticeStore';
export { endNotice, saveNotice } from './publishing';
