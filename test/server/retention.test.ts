import { describe, expect } from 'vitest';
import { DAY_MS, getEndOfDay } from '@/domain/common/time';
import { createPassenger, NEGATIVE_ANSWERS } from '../../dev/sample/party';
import { runDailyJobs } from '../../functions/src/api/jobs';
import { storeIdFile } from '../../functions/src/party/idFileStorage';
import { createPdfBytes, FUTURE_SLOT, NOW } from '../support/builders';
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

  test("remove an unpaid booking's declarations after 30 days", async ({ server }) => {
    await server.trekker.createOrder(FUTURE_SLOT.id);
    await server.advanceTime(DAY_MS);
    expect((await purgeAfterDays(server, 30)).answers).toBeUndefined();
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
