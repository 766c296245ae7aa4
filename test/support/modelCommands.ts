import { quoteReschedule } from '@/domain/booking/bookingChanges';
import { calculateFare } from '@/domain/booking/fare';
import { quoteReplacement } from '@/domain/booking/partyChanges';
import { HOUR_MS, MINUTE_MS } from '@/domain/common/time';
import { OPERATIONS } from '@/domain/contract/operations';
import { selectWaitlistEntries } from '@/domain/trail/queries';
import { createOrderInput, createPassenger } from '../../dev/sample/party';
import { SAMPLE_TREK } from '../../dev/sample/trek';
import { processClosureTask } from '../../functions/src/closure/closureProcessing';
import { createRemoval, createReplacement, FAMILY, VEHICLE } from './builders';

// The first slot is 25 hours away, so cancellations cross the 50% band and the cutoff.
export const SLOTS = [
  { id: '20300111-0600', date: '2030-01-11' },
  { id: '20300120-0600', date: '2030-01-20' },
  { id: '20300120-0630', date: '2030-01-20' },
];
export const QUOTA = 5;
const START_TIMES = ['06:00', '06:30'];

/** Calls an operation and ignores only the errors that its contract declares. */
async function attemptCall(actor, name, input) {
  try {
    return await actor.call(name, input);
  } catch (error) {
    if (![...OPERATIONS[name].errors, 'busy'].includes(error.code)) throw error;
    return null;
  }
}

async function startCheckout({ server, user, slot, count }) {
  const hold = await attemptCall(user.actor, 'createHold', {
    requestId: crypto.randomUUID(),
    slotId: slot.id,
    count,
  });
  if (!hold) return;
  const { booking } = hold;
  user.bookingId = booking.id;
  const passengers = FAMILY.slice(0, count);
  const expectedAmount = calculateFare(await server.getDocument('treks', 'main'), passengers).amount;
  const checkout = await attemptCall(user.actor, 'createOrder', {
    ...createOrderInput(booking.id, passengers),
    expectedAmount,
  });
  user.orderId = checkout?.order.orderId ?? user.orderId;
}

async function payOrder({ server, user }) {
  const { orderId } = user;
  if (orderId)
    await attemptCall(user.actor, 'verifyPayment', {
      orderId,
      receipt: server.fakes.processor.createPayment(orderId),
    });
}

function closeDate(server, date) {
  return attemptCall(server.admin, 'closeDates', {
    requestId: crypto.randomUUID(),
    firstDate: date,
    lastDate: date,
    reason: 'Rain',
  });
}

export const COMMANDS = {
  startCheckout,
  payOrder,
  async completeBooking(step) {
    await startCheckout(step);
    await payOrder(step);
  },
  payWithoutVerifying: ({ server, user }) =>
    user.orderId && server.fakes.processor.createPayment(user.orderId, { status: 'authorized' }),
  resizeHold: ({ user, count }) =>
    user.bookingId &&
    attemptCall(user.actor, 'updateHold', { bookingId: user.bookingId, count, outdatedOrderId: null }),
  cancelBooking: ({ user }) =>
    user.bookingId &&
    attemptCall(user.actor, 'cancelBooking', { bookingId: user.bookingId, expectedRefund: 0 }),
  async rescheduleBooking(step) {
    const { server, user, slot } = step;
    if (!user.bookingId) return;
    const booking = await server.getDocument('bookings', user.bookingId);
    const expectedAmount = quoteReschedule(booking, await server.getDocument('treks', 'main')).amountDue;
    const result = await attemptCall(user.actor, 'rescheduleBooking', {
      bookingId: booking.id,
      slotId: slot.id,
      expectedAmount,
    });
    if (!result?.order) return;
    user.orderId = result.order.orderId;
    await payOrder(step);
  },
  async removePassenger({ server, user }) {
    const booking = user.bookingId && (await server.getDocument('bookings', user.bookingId));
    if (booking?.qrPayload)
      await attemptCall(
        user.actor,
        'removePassengers',
        createRemoval(booking.id, booking.passengerIds.at(-1)),
      );
  },
  /** With a `count` of 1 any fare difference is left for a later `payOrder`. */
  async replacePassenger(step) {
    const { server, user, count } = step;
    const booking = user.bookingId && (await server.getDocument('bookings', user.bookingId));
    const replacedId = booking?.passengerIds[1];
    if (!replacedId) return;
    const newcomer = createPassenger(5 + count);
    const { amountDue } = quoteReplacement(
      booking,
      replacedId,
      newcomer,
      await server.getDocument('treks', 'main'),
    );
    const result = await attemptCall(
      user.actor,
      'replacePassenger',
      createReplacement(booking.id, replacedId, newcomer, amountDue),
    );
    if (!result?.order) return;
    user.orderId = result.order.orderId;
    if (count > 1) await payOrder(step);
  },
  async correctPassenger({ server, user, count }) {
    const booking = user.bookingId && (await server.getDocument('bookings', user.bookingId));
    if (booking?.qrPayload)
      await attemptCall(user.actor, 'correctPassenger', {
        bookingId: booking.id,
        passenger: { ...FAMILY[0], name: `Asha ${count}` },
      });
  },
  changeVehicle: ({ user }) =>
    user.bookingId &&
    attemptCall(user.actor, 'updateTripDetails', { bookingId: user.bookingId, vehicle: VEHICLE }),
  renewHold: ({ user, count }) =>
    user.bookingId && attemptCall(user.actor, 'renewHold', { bookingId: user.bookingId, count }),
  joinWaitlist: ({ user, slot, count }) =>
    attemptCall(user.actor, 'joinWaitlist', { slotId: slot.id, count }),
  async leaveWaitlist({ server, user }) {
    const [entry] = await server.context.database.list(selectWaitlistEntries(user.actor.userId));
    if (entry) await attemptCall(user.actor, 'leaveWaitlist', { entryId: entry.id });
  },
  async takeOffer(step) {
    const entries = await step.server.context.database.list(selectWaitlistEntries(step.user.actor.userId));
    for (const { slotId, count } of entries)
      await COMMANDS.completeBooking({ ...step, slot: { id: slotId }, count });
  },
  expireOffers: ({ server }) => server.advanceTime(4 * HOUR_MS),
  editPattern: async ({ server, userIndex, count }) =>
    attemptCall(server.admin, 'saveDailyPattern', {
      basePattern: (await server.getDocument('schedules', 'main')).pattern,
      pattern: [{ startTime: START_TIMES[userIndex % 2], quota: QUOTA + 1 - count }],
    }),
  markEntry: async ({ server, user }) =>
    user.bookingId && server.markAtGate('entry', await server.getDocument('bookings', user.bookingId)),
  expireHolds: ({ server }) => server.advanceTime(16 * MINUTE_MS),
  async deliverWebhooks({ server }) {
    await server.fakes.processor.webhooks.flush({ isReversed: true });
    await server.drainTasks();
  },
  changeFare: async ({ server, count }) =>
    attemptCall(server.admin, 'saveTrek', {
      ...SAMPLE_TREK,
      farePerAdult: 100_000 + count * 10_100,
      baseVersion: (await server.getDocument('treks', 'main')).version,
    }),
  toggleRefundRefusal: ({ server }) =>
    (server.fakes.processor.isRefusingRefunds = !server.fakes.processor.isRefusingRefunds),
  async closeAndReopenDate({ server, slot: { date } }) {
    await closeDate(server, date);
    await server.drainTasks();
    await attemptCall(server.admin, 'reopenDate', { date });
  },
  /** Processes a closure on an instance that crashes after `count - 1` commits. A later job resumes it. */
  async interruptClosure({ server, slot: { date }, count }) {
    await closeDate(server, date);
    const { context } = server.createInstance();
    const runAtomic = context.database.runAtomic.bind(context.database);
    let commitCount = 0;
    context.database.runAtomic = (work) =>
      ++commitCount < count ? runAtomic(work) : Promise.reject(new Error('Injected crash'));
    await Promise.allSettled([processClosureTask.run(context, { date })]);
  },
};
