import { countDates, listDates, toStartRange } from '@/domain/common/time';
import { REFUND_REASON_LABELS } from '@/domain/payment';
import type { Handler } from '../runtime/handler';
import { selectCollectedPayments, selectPaidOutRefunds } from './queries';

export const getTakings: Handler<'getTakings'> = async ({ database }, { firstDate, lastDate }) => {
  const days = listDates(firstDate, countDates(firstDate, lastDate)).map(async (date) => {
    const range = toStartRange(date, date);
    const [collected, refunded] = await Promise.all([
      database.sum(selectCollectedPayments(range)),
      database.sum(selectPaidOutRefunds(range)),
    ]);
    return { date, collected, refunded };
  });
  return { days: await Promise.all(days) };
};

export const listLedger: Handler<'listLedger'> = async ({ database }, { firstDate, lastDate }) => {
  const range = toStartRange(firstDate, lastDate);
  const [payments, refunds] = await Promise.all([
    database.list(selectCollectedPayments(range)),
    database.list(selectPaidOutRefunds(range)),
  ]);
  const entries = [
    ...payments.map(({ id, settledAt, amount, bookingId }) => ({
      at: settledAt,
      amount,
      bookingId,
      paymentId: id,
      refundId: '',
      note: '',
    })),
    ...refunds.map(
      ({ paidOutAt, amount, bookingId, paymentId, processorRefundId, reason, manualMethod }) => ({
        at: paidOutAt ?? 0,
        amount: -amount,
        bookingId,
        paymentId,
        refundId: processorRefundId ?? '',
        note: REFUND_REASON_LABELS[reason] + (manualMethod ? `. Paid another way: ${manualMethod}` : ''),
      }),
    ),
  ].sort((first, second) => first.at - second.at);
  const rows = entries.map(async (entry) => ({
    ...entry,
    payer: (await database.find('bookingSummaries', entry.bookingId))?.leadName ?? '',
  }));
  return { rows: await Promise.all(rows) };
};
