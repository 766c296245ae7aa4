import { type FirebaseApp, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore';
import { authPersistence } from './authPersistence';

export interface FirebaseSettings {
  apiKey: string;
  projectId: string;
  /** The base URL of the functions, without a trailing slash. */
  functionsUrl: string;
  /** Each is called once, before its service is first used. */
  prepareAuth?(auth: Auth): void;
  prepareFirestore?(firestore: Firestore): void;
}

// Each service is created at its first use, because evaluating the SDK takes longer than the first screen.
let currentSettings: FirebaseSettings | undefined;
let app: FirebaseApp | undefined;
let auth: Auth | undefined;
let firestore: Firestore | undefined;

export function setFirebaseSettings(settings: FirebaseSettings): void {
  currentSettings = settings;
}

export function getFirebaseSettings(): FirebaseSettings {
  if (!currentSettings) throw new Error('getFirebaseSettings was called before setFirebaseSettings');
  return currentSettings;
}

function getFirebaseApp(): FirebaseApp {
  const { apiKey, projectId } = getFirebaseSettings();
  app ??= initializeApp({ apiKey, projectId });
  return app;
}

export function getAuthClient(): Auth {
  if (!auth) {
    auth = initializeAuth(getFirebaseApp(), { persistence: authPersistence });
    getFirebaseSettings().prepareAuth?.(auth);
  }
  return auth;
}

export function getFirestoreClient(): Firestore {
  if (!firestore) {
    // Firestore takes its credentials from the Auth instance that exists when it starts.
    getAuthClient();
    firestore = getFirestore(getFirebaseApp());
    getFirebaseSettings().prepareFirestore?.(firestore);
  }
  return firestore;
}
