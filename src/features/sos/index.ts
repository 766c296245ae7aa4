export { SosPanel } from './components/SosPanel';
export { UnsentSosBanner } from './components/UnsentSosBanner';
export { ActiveTrekScreen } from './screens/ActiveTrekScreen';
export { SosDetailScreen } from './screens/SosDetailScreen';
export { SosListScreen } from './screens/SosListScreen';
