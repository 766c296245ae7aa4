/** What the recipients of one booking were last told about one notice. */
export interface NoticeDelivery {
  id: string;
  noticeId: string;
  bookingId: string;
  /** Identifies the instruction. Null once they have been told that the notice no longer applies. */
  instructionKey: string | null;
  toldUserIds: string[];
  expiresAt: number;
}

declare module '../database/collections' {
  interface ServerCollections {
    noticeDeliveries: NoticeDelivery;
  }
}
