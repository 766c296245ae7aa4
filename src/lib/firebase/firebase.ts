import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { authPersistence } from './authPersistence';

export function initializeFirebase(options: { apiKey: string; projectId: string }) {
  const app = initializeApp(options);
  return { auth: initializeAuth(app, { persistence: authPersistence }), firestore: getFirestore(app) };
}
