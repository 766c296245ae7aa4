import type { GateMark } from '@/domain/gate';

export interface ReceivedMark extends GateMark {
  checkerId: string;
  receivedAt: number;
}

declare module '../database/collections' {
  interface ServerCollections {
    gateMarks: ReceivedMark;
  }
}
