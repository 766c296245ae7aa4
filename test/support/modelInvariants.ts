import { expect } from 'vitest';
import { sumBy } from '@/domain/common/objects';
import { getRemainingCount } from '@/domain/trail/slot';
import { listDateSlots } from '../../functions/src/trail/capacityLedger';
import { SLOTS } from './modelCommands';

export function sumField(items, field) {
  return sumBy(items, (item) => item[field]);
}

export async function listSlotsByDate(server) {
  const dates = [...new Set(SLOTS.map(({ date }) => date))];
  return Promise.all(dates.map((date) => listDateSlots(server.context.database, date)));
}

export async function assertCapacityInvariants(server) {
  const [bookings, holds] = await Promise.all([
    server.listDocuments('bookings'),
    server.listDocuments('holds'),
  ]);
  for (const slot of (await listSlotsByDate(server)).flat()) {
    const keptCount = sumField(
      slot.waitlist.filter(({ offerExpiresAt }) => offerExpiresAt),
      'count',
    );
    const heldBookings = bookings.filter(
      ({ slotId, status, pendingMove }) =>
        (status === 'pending_payment' ? slotId : pendingMove?.slotId) === slot.id,
    );
    expect(slot.held - keptCount).toBe(
      sumField(
        holds.filter(({ slotId }) => slotId === slot.id),
        'count',
      ),
    );
    expect(slot.held - keptCount).toBe(sumField(heldBookings, 'count'));
    expect(slot.booked).toBe(
      sumField(
        bookings.filter(
          ({ slotId, qrPayload, cancelledAt }) => slotId === slot.id && qrPayload && !cancelledAt,
        ),
        'count',
      ),
    );
    expect(
      slot.waitlist.filter(
        ({ count, offerExpiresAt }) => !offerExpiresAt && count <= getRemainingCount(slot),
      ),
    ).toEqual([]);
  }
}

/** No sale takes a date past `limit`, and whatever is free under the current pattern is on sale. */
export async function assertDailyLimits(server, previousSlotsByDate, limit) {
  const countTaken = (slots) => sumField(slots, 'booked') + sumField(slots, 'held');
  const { pattern } = await server.getDocument('schedules', 'main');
  for (const [index, slots] of (await listSlotsByDate(server)).entries()) {
    expect(countTaken(slots)).toBeLessThanOrEqual(Math.max(limit, countTaken(previousSlotsByDate[index])));
    expect(sumBy(slots, getRemainingCount)).toBe(Math.max(0, sumField(pattern, 'quota') - countTaken(slots)));
  }
}

export async function assertMoneyInvariants(server) {
  const [bookings, refunds] = await Promise.all([
    server.listDocuments('bookings'),
    server.listDocuments('refunds'),
  ]);
  const bookingPayments = bookings.flatMap((booking) => booking.payments);
  expect(refunds.filter(({ status }) => status !== 'done')).toEqual([]);

  for (const payment of server.fakes.processor.listPayments()) {
    const applied = bookingPayments.filter(({ id }) => id === payment.id);
    const retainedAmount = sumField(applied, 'amount') - sumField(applied, 'refundedAmount');
    expect(retainedAmount + payment.amount_refunded).toBe(payment.amount);
    expect(
      sumField(
        refunds.filter(({ paymentId }) => paymentId === payment.id),
        'amount',
      ),
    ).toBe(payment.amount_refunded);
  }
  for (const booking of bookings.filter(({ qrPayload }) => qrPayload)) {
    // What was paid beyond the present fare is that of removed passengers, of which 50% to 100% was refunded.
    const removedFare = sumField(booking.payments, 'amount') - booking.amount;
    const removalRefund = sumField(
      booking.refunds.filter(({ reason }) => reason === 'removal'),
      'amount',
    );
    expect(removalRefund).toBeLessThanOrEqual(removedFare);
    expect(removalRefund).toBeGreaterThanOrEqual(removedFare / 2);
    expect(Object.keys(booking.passengerFares).toSorted()).toEqual(booking.passengerIds.toSorted());
    expect(booking.qrPayload).toContain(`|${booking.slotId}|${booking.passengers.length}|`);
  }
}
