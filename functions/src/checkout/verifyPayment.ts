import { AppError } from '@/domain/common/errors';
import type { Order } from '../payment';
import type { ServerContext } from '../runtime/context';
import type { Handler } from '../runtime/handler';
import { consumeRateLimit, RATE_LIMITS } from '../runtime/rateLimit';
import { settleOrder } from './settlement';

async function abandonAttempts({ database, payments }: ServerContext, order: Order): Promise<Order> {
  const abandonedPaymentIds = (await payments.listPayments(order.id)).map(({ id }) => id);
  await database.runAtomic((unit) => unit.merge('orders', order.id, { abandonedPaymentIds }));
  return { ...order, abandonedPaymentIds };
}

export const verifyPayment: Handler<'verifyPayment'> = async (
  context,
  { orderId, receipt, isAbandoned },
  { userId },
) => {
  const { database, payments } = context;
  const order = await database.runAtomic(async (unit) => {
    const [storedOrder] = await Promise.all([
      unit.get('orders', orderId),
      consumeRateLimit(database, unit, RATE_LIMITS.paymentChecks, userId),
    ]);
    if (storedOrder.userId !== userId) throw new AppError('not_found', { field: 'orders' });
    if (receipt && !payments.isReceiptAuthentic(storedOrder.id, receipt.paymentId, receipt.signature)) {
      throw new AppError('signature_invalid');
    }
    return storedOrder;
  });
  const outcome = await settleOrder(
    context,
    isAbandoned ? await abandonAttempts(context, order) : order,
    await payments.listPayments(order.id),
  );
  return { outcome, booking: await database.get('bookings', order.bookingId) };
};
