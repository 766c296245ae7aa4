/** A request that was withdrawn before it arrived. It keeps a delayed copy from raising an alarm. */
export interface SosWithdrawal {
  id: string;
  expiresAt: number;
}

declare module '../database/collections' {
  interface ServerCollections {
    sosWithdrawals: SosWithdrawal;
  }
}
