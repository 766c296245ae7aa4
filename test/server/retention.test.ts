import { describe, expect } from 'vitest';
import { getFileExpiry } from '@/domain/common/retention';
import { DAY_MS, getEndOfDay } from '@/domain/common/time';
import { createPassenger, NEGATIVE_ANSWERS } from '../../dev/sample/party';
import { runDailyJobs } from '../../functions/src/api/jobs';
import { storeIdFile } from '../../functions/src/party/idFileStorage';
import { createPdfBytes, FUTURE_SLOT, NOW, TODAY, TODAY_SLOT } from '../support/builders';
import { expectRejection, test } from '../support/serverFixture';

const PASSENGER = createPassenger(0, { idType: 'voter', idNumber: 'ABC1234567', idDocumentId: 'file-1' });

function uploadIdFile(server) {
  const identity = { id: 'file-1', userId: server.trekker.userId, passengerId: PASSENGER.id };
  return storeIdFile(server.context.database, identity, createPdfBytes());
}

async function bookWithFileAndPing(server) {
  await uploadIdFile(server);
  const booking = await server.trekker.bookSlot(FUTURE_SLOT.id, [PASSENGER]);
  await server.firestore.doc('pings/ping-1').set({ id: 'ping-1', bookingId: booking.id });
  return booking;
}

async function purgeAfterDays(server, dayCount) {
  server.now = getEndOfDay(FUTURE_SLOT.startsAt) + dayCount * DAY_MS;
  await runDailyJobs(server.context);
  const [chunks, pings, declarations] = await Promise.all(
    ['idFileChunks', 'pings', 'declarations'].map((name) => server.listDocuments(name)),
  );
  return { chunkCount: chunks.length, pingCount: pings.length, answers: declarations[0]?.answers };
}

describe('the daily deletions', () => {
  test.for([
    [29, { chunkCount: 1, pingCount: 1, answers: NEGATIVE_ANSWERS }],
    [30, { chunkCount: 0, pingCount: 0, answers: NEGATIVE_ANSWERS }],
    [365, { chunkCount: 0, pingCount: 0, answers: {} }],
  ])('leave the expected data %i days after the trek', async ([dayCount, expected], { server }) => {
    await bookWithFileAndPing(server);
    expect(await purgeAfterDays(server, dayCount)).toEqual(expected);
  });

  test('spare a booking with an SOS', async ({ server }) => {
    const { id } = await bookWithFileAndPing(server);
    server.now = FUTURE_SLOT.startsAt;
    await server.trekker.call('raiseSos', {
      sosId: 'sos-1',
      bookingId: id,
      requestedAt: NOW,
      position: null,
    });
    expect(await purgeAfterDays(server, 400)).toEqual({
      chunkCount: 1,
      pingCount: 1,
      answers: NEGATIVE_ANSWERS,
    });
  });

  test("spare a saved passenger's ID file", async ({ server }) => {
    await uploadIdFile(server);
    await server.firestore.doc('passengers/saved').set({ ...PASSENGER, userId: server.trekker.userId });
    expect((await purgeAfterDays(server, 400)).chunkCount).toBe(1);
  });
});

describe('deleteAccount', () => {
  test('waits for an upcoming booking', async ({ server }) => {
    await server.trekker.bookSlot(FUTURE_SLOT.id);
    await expectRejection(server.trekker.call('deleteAccount', {}), 'account_in_use', { reason: 'booking' });
  });

  test('waits for a pending refund', async ({ server }) => {
    const { id } = await server.trekker.bookSlot(FUTURE_SLOT.id);
    await server.trekker.call('cancelBooking', { bookingId: id, expectedRefund: 0 });
    await expectRejection(server.trekker.call('deleteAccount', {}), 'account_in_use', { reason: 'refund' });
  });

  test('waits for a hold', async ({ server }) => {
    await server.trekker.createHold(FUTURE_SLOT.id);
    await expectRejection(server.trekker.call('deleteAccount', {}), 'account_in_use', { reason: 'hold' });
  });

  test('is refused for the last administrator', async ({ server }) => {
    await expectRejection(server.admin.call('deleteAccount', {}), 'last_administrator');
  });

  test('removes ID files', async ({ server }) => {
    await uploadIdFile(server);
    await server.trekker.call('deleteAccount', {});
    await server.drainTasks();
    expect(await server.listDocuments('idFileChunks')).toEqual([]);
  });

  test('gives the contact a new account at the next sign-in', async ({ server }) => {
    await server.trekker.call('deleteAccount', {});
    expect((await server.createUser(server.trekker.contact)).userId).not.toBe(server.trekker.userId);
  });
});

describe('a full ID number', () => {
  const PASSPORT_HOLDER = createPassenger(0, { idType: 'passport', idNumber: 'Z1234567' });

  test('is cut when the ID files go', async ({ server }) => {
    const { id } = await server.trekker.bookSlot(TODAY_SLOT.id, [PASSPORT_HOLDER]);
    server.now = getFileExpiry(TODAY_SLOT.startsAt);
    await runDailyJobs(server.context);
    expect((await server.getDocument('bookings', id)).passengers[0].idNumber).toBe('4567');
  });

  test('is cut when the account is deleted', async ({ server }) => {
    const { id } = await server.trekker.bookSlot(TODAY_SLOT.id, [PASSPORT_HOLDER]);
    server.now += DAY_MS;
    await server.trekker.call('deleteAccount', {});
    await server.drainTasks();
    expect((await server.getDocument('bookings', id)).passengers[0].idNumber).toBe('4567');
  });
});

test.for([
  [5, 1],
  [8, 0],
])('%i days after an unpaid order, %i bookings remain', async ([dayCount, expected], { server }) => {
  await server.trekker.createOrder(FUTURE_SLOT.id);
  await server.advanceTime(dayCount * DAY_MS);
  await runDailyJobs(server.context);
  expect(await server.listDocuments('bookings')).toHaveLength(expected);
});

test.for(['alerts', 'gateMarks', 'messages', 'noticeDeliveries'])(
  '%s are deleted after 90 days',
  async (collection, { server }) => {
    await server.markAtGate('entry', await server.trekker.bookSlot(TODAY_SLOT.id));
    await server.closeDates(TODAY);
    await server.drainTasks();
    expect(await server.listDocuments(collection)).not.toEqual([]);
    server.now += 91 * DAY_MS;
    await runDailyJobs(server.context);
    expect(await server.listDocuments(collection)).toEqual([]);
  },
);
