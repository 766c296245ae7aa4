import type { Fare } from '@/domain/booking';

export interface Order {
  id: string;
  bookingId: string;
  userId: string;
  amount: number;
  /** The unanswered attempts of which the user has said that they did not pay. */
  abandonedPaymentIds?: string[];
  /** Set when the order pays for a reschedule. */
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

declare module '../database/collections' {
  interface ServerCollections {
    orders: Order;
    payments: Settlement;
  }
}
