export { OwnReports } from './OwnReports';
export { ReportSightingButton, ReportSightingScreen } from './ReportSightingScreen';
export { WildlifeMap } from './WildlifeMap';
