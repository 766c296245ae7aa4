export { ConnectToBook } from './components/ConnectToBook';
export { SlotPicker } from './components/SlotPicker';
export { BookScreen } from './screens/BookScreen';
export { DeclarationsScreen } from './screens/DeclarationsScreen';
export { PassengerFormScreen } from './screens/PassengerFormScreen';
export { PassengersScreen } from './screens/PassengersScreen';
export { ReviewScreen } from './screens/ReviewScreen';
export { VehicleScreen } from './screens/VehicleScreen';
