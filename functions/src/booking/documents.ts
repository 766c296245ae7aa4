export interface Hold {
  id: string;
  slotId: string;
  userId: string;
  bookingId: string;
  count: number;
  expiresAt: number;
}

declare module '../database/collections' {
  interface ServerCollections {
    holds: Hold;
  }
}
