export { CompanionDetails } from './components/CompanionDetails';
export { GroupInvitations } from './components/GroupInvitations';
export { JoinScreen } from './screens/JoinScreen';
