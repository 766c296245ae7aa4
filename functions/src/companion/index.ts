export { acceptInvitation, createInvitation, readInvitation, withdrawInvitation } from './invitations';
export { leaveTrip, setEmergencyContact, unlinkCompanion } from './membership';
