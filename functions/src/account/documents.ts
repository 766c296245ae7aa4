export interface SignInState {
  id: string;
  codes: { hash: string; expiresAt: number }[];
  attemptCount: number;
  requestTimes: number[];
  resendAt: number;
  /** Lets the client repeat a successful verification whose response it did not receive. */
  replay: { hash: string; expiresAt: number } | null;
  expiresAt: number;
}

declare module '../database/collections' {
  interface ServerCollections {
    accounts: { userId: string };
    signInCodes: SignInState;
  }
}
