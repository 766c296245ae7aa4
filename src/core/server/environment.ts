import type { PushChannel } from '@/domain/alert';
import type { PaymentSheet } from '@/domain/payment';
import type { FirebaseSettings } from '@/lib/firebase/firebase';

/** The settings and implementations that an entry point supplies. */
export interface Environment {
  firebase: FirebaseSettings;
  ticketPublicKeys: string[];
  mapTiles: { url: string; key: string; headers: Record<string, string> } | null;
  /** Where the operator serves the web build, if they do. Links in invitations lead there. */
  webUrl?: string;
  paymentSheet: PaymentSheet;
  pushChannel: PushChannel | null;
}

let currentEnvironment: Environment | undefined;

export function setEnvironment(environment: Environment): void {
  currentEnvironment = environment;
}

export function getEnvironment(): Environment {
  if (!currentEnvironment) throw new Error('getEnvironment was called before setEnvironment');
  return currentEnvironment;
}
