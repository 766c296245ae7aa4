export { AcknowledgeOverdueButton } from './components/AcknowledgeOverdueButton';
export { OnTrailCard } from './components/OnTrailCard';
export { OnTrailScreen } from './screens/OnTrailScreen';
export { ScanScreen } from './screens/ScanScreen';
