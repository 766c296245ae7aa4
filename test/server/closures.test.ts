import { describe, expect, vi } from 'vitest';
import { DAY_MS, HOUR_MS } from '@/domain/common/time';
import { createParty } from '../../dev/sample/party';
import { runDailyJobs } from '../../functions/src/api/jobs';
import { processClosureTask } from '../../functions/src/closure/closureProcessing';
import { FUTURE_SLOT, MOBILE_NUMBER, OTHER_SLOT, TODAY, TODAY_SLOT } from '../support/builders';
import { expectRejection, test } from '../support/serverFixture';

const { id: slotId, date } = FUTURE_SLOT;

describe('closing a date', () => {
  test('is previewed in people and rupees', async ({ server }) => {
    await server.trekker.bookSlot(slotId, createParty(3));
    const preview = await server.admin.call('previewClosure', { firstDate: date, lastDate: date });
    expect(preview).toEqual({ bookingCount: 1, passengerCount: 3, onTrailCount: 0, refundAmount: 300_000 });
  });

  test('stops sales before any task runs', async ({ server }) => {
    await server.closeDates(date);
    await expectRejection(server.trekker.createHold(slotId), 'slot_closed');
  });

  test('voids holds and frees bookings', async ({ server }) => {
    await server.trekker.bookSlot(slotId);
    await server.trekker.createHold(slotId, 4);
    await server.closeDates(date);
    await server.drainTasks();
    expect(await server.getDocument('slots', slotId)).toMatchObject({ booked: 0, held: 0 });
  });

  test('refunds in full inside 24 hours', async ({ server }) => {
    await server.trekker.bookSlot(TODAY_SLOT.id);
    await server.closeDates(TODAY);
    await server.drainTasks();
    expect(server.listRefundedAmounts()).toEqual([100_000]);
  });

  test("tells today's bookings to turn back", async ({ server }) => {
    await (await server.createUser('+919847012345')).bookSlot(TODAY_SLOT.id);
    await server.drainTasks();
    await server.closeDates(TODAY);
    await server.drainTasks();
    expect(server.listTexts(MOBILE_NUMBER)).toContainEqual(expect.stringMatching(/^Turn back now/));
  });

  test('refunds a group on the trail and keeps it entered', async ({ server }) => {
    const booking = await server.trekker.bookSlot(TODAY_SLOT.id);
    await server.markAtGate('entry', booking);
    await server.closeDates(TODAY);
    await server.drainTasks();
    expect(await server.getDocument('bookings', booking.id)).toMatchObject({
      status: 'entered',
      payments: [{ refundedAmount: 100_000 }],
    });
  });

  test('pushes one notice for a range', async ({ server }) => {
    await server.closeDates('2030-01-15', '2030-01-17');
    await server.drainTasks();
    expect(server.push.sentMessages.map(({ payload }) => payload.title)).toEqual([
      'Trail closed: 15 Jan to 17 Jan',
    ]);
  });

  test('applies to slots that open later', async ({ server }) => {
    await server.closeDates('2030-02-09');
    server.now += DAY_MS;
    await runDailyJobs(server.context);
    expect((await server.getDocument('slots', '20300209-0600')).status).toBe('closed');
  });

  test('resumes after an interruption and refunds each booking once', async ({ server }) => {
    for (let index = 0; index < 4; index++) await server.trekker.bookSlot(slotId);
    await server.closeDates(date);
    const crash = new Error('Injected crash');
    vi.spyOn(server.context.database, 'runAtomic')
      .mockResolvedValueOnce(undefined)
      .mockRejectedValueOnce(crash)
      .mockRejectedValueOnce(crash);
    await expect(processClosureTask.run(server.context, { date })).rejects.toBe(crash);
    await server.drainTasks();
    expect(server.listRefundedAmounts()).toEqual(Array(4).fill(100_000));
  });
});

describe('a closure that races', () => {
  test('a 50% cancellation gives the full refund once sales have stopped', async ({ server }) => {
    const { id } = await server.trekker.bookSlot(slotId);
    server.now = FUTURE_SLOT.startsAt - 30 * HOUR_MS;
    await server.closeDates(date);
    await Promise.all([
      server.trekker.call('cancelBooking', { bookingId: id, expectedRefund: 50_000 }),
      server.drainTasks(),
    ]);
    await server.drainTasks();
    expect(server.listRefundedAmounts()).toEqual([100_000]);
  });

  test('a payment refunds it once', async ({ server }) => {
    const { orderId } = await server.trekker.createOrder(slotId);
    await Promise.all([server.trekker.payOrder(orderId), server.closeDates(date)]);
    await server.drainTasks();
    expect(server.listRefundedAmounts()).toEqual([100_000]);
  });

  test('a paid reschedule onto the closed date refunds only the difference', async ({ server }) => {
    const { id } = await server.trekker.bookSlot(OTHER_SLOT.id);
    await server.firestore.doc('treks/main').update({ farePerAdult: 110_000 });
    const { order } = await server.trekker.call('rescheduleBooking', {
      bookingId: id,
      slotId,
      expectedAmount: 10_000,
    });
    await server.closeDates(date);
    await server.trekker.payOrder(order.orderId);
    await server.drainTasks();
    expect(server.listRefundedAmounts()).toEqual([10_000]);
  });
});

describe('reopening a date', () => {
  async function reopenClosedDate(server, firstDate = date, lastDate = date) {
    await server.closeDates(firstDate, lastDate);
    await server.drainTasks();
    await server.admin.call('reopenDate', { date });
    return (await server.listDocuments('notices'))[0];
  }

  test('is refused while refunds are still being created', async ({ server }) => {
    await server.closeDates(date);
    await expectRejection(server.admin.call('reopenDate', { date }), 'closure_in_progress');
  });

  test('resumes sales', async ({ server }) => {
    await reopenClosedDate(server);
    expect((await server.trekker.bookSlot(slotId)).status).toBe('confirmed');
  });

  test('revives no booking', async ({ server }) => {
    const { id } = await server.trekker.bookSlot(slotId);
    await reopenClosedDate(server);
    expect((await server.getDocument('bookings', id)).status).toBe('cancelled');
  });

  test('ends its notice', async ({ server }) => {
    expect((await reopenClosedDate(server)).endsAt).toBe(server.now);
  });

  test('keeps an edited title', async ({ server }) => {
    await server.closeDates(date, '2030-01-16');
    await server.drainTasks();
    const [notice] = await server.listDocuments('notices');
    await server.admin.call('saveNotice', {
      requestId: 'edit',
      noticeId: notice.id,
      baseRevision: 1,
      content: { ...notice, title: 'Fire line work' },
      shouldNotify: false,
    });
    await server.admin.call('reopenDate', { date });
    expect((await server.getDocument('notices', notice.id)).title).toBe('Fire line work');
  });

  test('keeps the notice for the rest of a range', async ({ server }) => {
    expect((await reopenClosedDate(server, '2030-01-14', '2030-01-16')).closedDates).toEqual([
      '2030-01-14',
      '2030-01-16',
    ]);
  });
});

test('the preview refuses dates that are already closed', async ({ server }) => {
  await server.closeDates(date);
  await expectRejection(
    server.admin.call('previewClosure', { firstDate: date, lastDate: date }),
    'date_already_closed',
  );
});
