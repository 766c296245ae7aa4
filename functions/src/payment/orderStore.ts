import { type Booking, HOLD_DURATION_MS, isPaid } from '@/domain/booking';
import { formatBookingId } from '@/domain/common/bookingId';
import { MINUTE_MS } from '@/domain/common/time';
import type { PaymentOrder } from '@/domain/payment';
import type { Trek } from '@/domain/trail';
import type { UnitOfWork } from '../database/UnitOfWork';
import { trackChannel } from '../runtime/channelStatus';
import type { ServerContext } from '../runtime/context';
import { consumeRateLimit, RATE_LIMITS } from '../runtime/rateLimit';
import type { Order } from './documents';

export async function findOpenOrder(unit: UnitOfWork, booking: Booking): Promise<Order | null> {
  return booking.openOrderId ? unit.find('orders', booking.openOrderId) : null;
}

/** If `unit` fails to commit, the processor's order is never disclosed, so it cannot be paid. */
export async function insertOrder(
  context: ServerContext,
  unit: UnitOfWork,
  booking: Booking,
  amount: number,
  reschedule: Order['reschedule'],
): Promise<Order> {
  // Fails before any money moves if the ticket could not be signed, or its SOS could not be delivered.
  context.getSetting('CONTROL_ROOM_EMAIL');
  context.getSetting('TICKET_SIGNING_KEY');
  await consumeRateLimit(context.database, unit, RATE_LIMITS.orders, booking.userId);
  const order: Order = {
    id: await trackChannel(context.database, 'payment', () =>
      context.payments.createOrder(amount, booking.id),
    ),
    bookingId: booking.id,
    userId: booking.userId,
    amount,
    reschedule,
    nextCheckAt: unit.now + MINUTE_MS,
    createdAt: unit.now,
  };
  unit.set('orders', order.id, order);
  return order;
}

/** Returns the order for a paid booking's fare difference. The open one is reused for the same change. */
export async function findOrInsertChangeOrder(
  context: ServerContext,
  unit: UnitOfWork,
  booking: Booking,
  amount: number,
  reschedule: Order['reschedule'],
): Promise<Order> {
  const order = await findOpenOrder(unit, booking);
  const isReusable =
    order?.amount === amount &&
    order.reschedule?.slotId === reschedule?.slotId &&
    unit.now < order.createdAt + HOLD_DURATION_MS;
  return isReusable ? order : insertOrder(context, unit, booking, amount, reschedule);
}

export function toPaymentOrder(
  context: ServerContext,
  order: Order,
  booking: Booking,
  trek: Trek,
): PaymentOrder {
  return {
    orderId: order.id,
    keyId: context.payments.getPublicKeyId(),
    amount: order.amount,
    merchantName: trek.operatorName,
    description: `${trek.name} pass ${formatBookingId(booking.id)}`,
    contact: booking.leadContact,
    expiresAt: isPaid(booking) ? order.createdAt + HOLD_DURATION_MS : booking.holdExpiresAt,
  };
}
