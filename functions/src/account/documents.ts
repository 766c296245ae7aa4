/** One requester's attempt to sign in as one contact. No other requester can use it up. */
export interface SignInState {
  id: string;
  codes: { hash: string; expiresAt: number }[];
  /** The length of the latest code. */
  codeLength: number;
  attemptCount: number;
  requestTimes: number[];
  resendAt: number;
  /** Lets the client repeat a successful verification whose response it did not receive. */
  replay: { hash: string; expiresAt: number } | null;
  expiresAt: number;
}

declare module '../database/collections' {
  interface ServerCollections {
    /** `knownStateIds` identifies the devices that have signed in to the account. */
    accounts: { userId: string; knownStateIds?: string[] };
    signInCodes: SignInState;
  }
}
