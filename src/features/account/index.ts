export { AccountActions } from './components/AccountActions';
export { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';
export { PrivacyScreen } from './screens/PrivacyScreen';
export { ProfileDetailsScreen } from './screens/ProfileDetailsScreen';
export { ProfileScreen } from './screens/ProfileScreen';
export { SavedPassengerScreen } from './screens/SavedPassengerScreen';
export { SavedVehicleScreen } from './screens/SavedVehicleScreen';
export { SignInScreen } from './screens/SignInScreen';
