export interface NoticeDelivery {
  id: string;
  noticeId: string;
  revision: number;
  status: 'pending' | 'sent' | 'failed';
}

declare module '../database/collections' {
  interface ServerCollections {
    noticeDeliveries: NoticeDelivery;
  }
}
