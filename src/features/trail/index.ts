export { Briefing } from './components/Briefing';
export { FieldGuideLink } from './components/FieldGuideLink';
export { WeatherPanel } from './components/WeatherPanel';
export { CloseDatesScreen } from './screens/CloseDatesScreen';
export { DailyPatternScreen } from './screens/DailyPatternScreen';
export { FieldGuideScreen } from './screens/FieldGuideScreen';
export { SlotsScreen } from './screens/SlotsScreen';
export { TrekEditorScreen } from './screens/TrekEditorScreen';
