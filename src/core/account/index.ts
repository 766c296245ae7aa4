export { startAuthSync, startProfileSync } from './accountSync';
export { PREFERENCES_OUTBOX, savePreferences, useProfileStore } from './profileStore';
export { getUserId, type Session, switchSession, useAuthStore, useSessionStore } from './sessionStore';
export { getDeviceId, requestCode, signIn } from './signIn';
export { useAuthenticatedUserId, useNeedsSignIn, useRole, useSession } from './useSession';
