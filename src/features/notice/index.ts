export { CriticalNoticeBanner } from './components/CriticalNoticeBanner';
export { NoticeLinks, TripNotices } from './components/NoticeCard';
export { CATEGORY_STYLES, SEVERITY_STYLES } from './noticeStyles';
export { NoticeEditorScreen } from './screens/NoticeEditorScreen';
export { NoticeListScreen } from './screens/NoticeListScreen';
export { NoticeReachScreen } from './screens/NoticeReachScreen';
export { NoticeScreen } from './screens/NoticeScreen';
