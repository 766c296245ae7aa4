import type { Hold } from '@/domain/booking/booking';
import type { AppCollections, QuerySpec } from '@/domain/contract/collections';
import type { Fare } from '@/domain/booking/fare';
import type { GateMark } from '@/domain/gate/gate';
import type { IdDocument } from '@/domain/party/idDocument';
import type { Task } from '../tasks/outbox';

export interface Order {
  id: string;
  bookingId: string;
  userId: string;
  amount: number;
  /** Set when the order pays a fare difference. */
  reschedule: { slotId: string; fare: Fare } | null;
  /** When the reconciliation job next queries the processor. Null when it has finished. */
  nextCheckAt: number | null;
  createdAt: number;
}

/** Records that a captured payment was settled. Its existence makes settlement idempotent. */
export interface Settlement {
  id: string;
  orderId: string;
  bookingId: string;
  amount: number;
  outcome: 'applied' | 'refunded';
  settledAt: number;
}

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

export interface NoticeDelivery {
  id: string;
  noticeId: string;
  revision: number;
  status: 'pending' | 'sent' | 'failed';
}

export interface ServerCollections extends AppCollections {
  accounts: { userId: string };
  signInCodes: SignInState;
  rateLimits: { id: string; count: number; expiresAt: number };
  /** Documents that are written only to serialize concurrent operations. */
  locks: { acquiredAt: number };
  holds: Hold;
  orders: Order;
  payments: Settlement;
  idDocuments: IdDocument;
  idFileChunks: { bytes: Buffer };
  noticeDeliveries: NoticeDelivery;
  gateMarks: GateMark & { checkerId: string; receivedAt: number };
  tasks: Task;
  urgentTasks: Task;
}

export type CollectionName = keyof ServerCollections;
export type ServerQuery<Name extends CollectionName> = QuerySpec<
  Name,
  keyof ServerCollections[Name] & string
>;
