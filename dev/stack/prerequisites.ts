import { sync as findExecutable } from 'which';
import { startHttpServer } from './httpServer';

const REQUIRED_PROGRAMS = {
  firebase: 'the Firebase CLI (npm install --global firebase-tools@14)',
  java: 'Java 17 or later, which the Firestore emulator needs',
};

export function assertProgramsInstalled(): void {
  for (const [program, description] of Object.entries(REQUIRED_PROGRAMS)) {
    if (!findExecutable(program, { nothrow: true }))
      throw new Error(`"${program}" is not on PATH. Install ${description}.`);
  }
}

export async function assertPortsFree(ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    try {
      (await startHttpServer(() => {}, port)).stop();
    } catch {
      throw new Error(`Port ${port} (${name}) is in use. Stop the program that is listening on it.`);
    }
  }
}
