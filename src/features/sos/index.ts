export { OpenSosBanner } from './components/OpenSosBanner';
export { SosPanel } from './components/SosPanel';
export { ActiveTrekScreen } from './screens/ActiveTrekScreen';
export { GroupScreen } from './screens/GroupScreen';
export { SosDetailScreen } from './screens/SosDetailScreen';
export { SosListScreen } from './screens/SosListScreen';
