import { describe, expect } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '@/domain/common/time';
import { createParty, NEGATIVE_ANSWERS } from '../../dev/sample/party';
import { createMark, FUTURE_SLOT, NOW, TODAY, TODAY_SLOT } from '../support/builders';
import { expectRejection, test } from '../support/serverFixture';

const POSITION = { lat: 10.0931, lon: 77.1972, accuracyM: 12, at: NOW };

async function listControlRoomMail(server) {
  await server.drainTasks();
  return server.fakes.inbox.listMessages('control-room@example.com');
}

function raiseSos(server, booking, position = POSITION) {
  return server.trekker.call('raiseSos', {
    sosId: 'sos-1',
    bookingId: booking.id,
    requestedAt: NOW,
    position,
  });
}

describe('gate marks', () => {
  test('a repeated mark is not a conflict', async ({ server }) => {
    const marks = [createMark('entry', await server.trekker.bookSlot(TODAY_SLOT.id), NOW)];
    await server.gate.call('syncGateMarks', { marks });
    expect((await server.gate.call('syncGateMarks', { marks })).rosterEntries).toMatchObject([
      { status: 'entered', entryConflict: null },
    ]);
  });

  test('of two entries the earliest stands, and the group is flagged', async ({ server }) => {
    const booking = await server.trekker.bookSlot(TODAY_SLOT.id);
    await server.markAtGate('entry', booking, NOW);
    expect(await server.markAtGate('entry', booking, NOW - MINUTE_MS)).toMatchObject([
      { enteredAt: NOW - MINUTE_MS, entryConflict: 'duplicate_entry' },
    ]);
  });

  test('a cancelled ticket that was admitted offline is on the trail, flagged', async ({ server }) => {
    const booking = await server.trekker.bookSlot(FUTURE_SLOT.id);
    await server.trekker.call('cancelBooking', { bookingId: booking.id, expectedRefund: 0 });
    expect(await server.markAtGate('entry', booking)).toMatchObject([
      { status: 'entered', entryConflict: 'invalid_ticket' },
    ]);
  });

  test('an entry that arrives after its exit leaves the group exited', async ({ server }) => {
    const booking = await server.trekker.bookSlot(TODAY_SLOT.id);
    await server.markAtGate('exit', booking);
    expect(await server.markAtGate('entry', booking, NOW - HOUR_MS)).toMatchObject([{ status: 'exited' }]);
  });

  test('a mark for an unknown booking is stored', async ({ server }) => {
    await server.markAtGate('entry', { id: 'AAAAAAAA', date: TODAY, slotId: TODAY_SLOT.id, count: 2 });
    expect(await server.listDocuments('gateMarks')).toHaveLength(1);
  });
});

describe('overdue groups', () => {
  test('are not reported before eight hours', async ({ server }) => {
    await server.markAtGate('entry', await server.trekker.bookSlot(TODAY_SLOT.id));
    await server.advanceTime(8 * HOUR_MS - 1);
    expect(await listControlRoomMail(server)).toEqual([]);
  });

  test('are pushed once to gate and administrators', async ({ server }) => {
    await server.markAtGate('entry', await server.trekker.bookSlot(TODAY_SLOT.id));
    await server.advanceTime(8 * HOUR_MS);
    await server.advanceTime(HOUR_MS);
    const pushes = server.push.sentMessages.filter(({ payload }) => payload.subject.kind === 'overdue');
    expect(pushes.map(({ topic }) => topic).toSorted()).toEqual(['role-admin', 'role-gate']);
  });
});

test.for([
  ['an SOS', raiseSos],
  ['an overdue', (server) => server.advanceTime(8 * HOUR_MS)],
])(
  '%s alert separates the people on the trail from those not cleared',
  async ([, causeAlert], { server }) => {
    const booking = await server.trekker.bookSlot(TODAY_SLOT.id, createParty(2));
    await server.trekker.call('updateHealthAnswers', {
      baseRevision: 1,
      bookingId: booking.id,
      passengerId: 'passenger-0',
      answers: { ...NEGATIVE_ANSWERS, recentSurgery: true },
      rescuerNote: '',
    });
    await server.markAtGate('entry', booking);
    await causeAlert(server, booking);
    const [{ text }] = await listControlRoomMail(server);
    expect(text).toContain('1 person');
    expect(text).toContain('Group: Ravi Menon (31). Did not enter: Asha Nair (30)');
  },
);

describe('SOS', () => {
  test('a repeated request alerts the control room once, with the position', async ({ server }) => {
    const booking = await server.trekker.bookSlot(TODAY_SLOT.id);
    await Promise.all([raiseSos(server, booking), raiseSos(server, booking)]);
    expect(await listControlRoomMail(server)).toMatchObject([
      { text: expect.stringContaining('10.09310, 77.19720') },
    ]);
  });

  test('a later position is added to an event that had none', async ({ server }) => {
    const booking = await server.trekker.bookSlot(TODAY_SLOT.id);
    await raiseSos(server, booking, null);
    await raiseSos(server, booking);
    expect(await server.listDocuments('sosEvents')).toMatchObject([{ lat: POSITION.lat, accuracyM: 12 }]);
  });

  test('is accepted for a booking that a closure cancelled', async ({ server }) => {
    const booking = await server.trekker.bookSlot(TODAY_SLOT.id);
    await server.closeDates(TODAY);
    await server.drainTasks();
    expect(await raiseSos(server, booking)).toMatchObject({ status: 'open' });
  });

  test('is stored even if the control room address is not set', async ({ server }) => {
    const booking = await server.trekker.bookSlot(TODAY_SLOT.id);
    server.overrideSettings({ CONTROL_ROOM_EMAIL: '' });
    expect(await raiseSos(server, booking)).toMatchObject({ status: 'open' });
  });

  test('alerts again when a current position replaces a stale one', async ({ server }) => {
    const booking = await server.trekker.bookSlot(TODAY_SLOT.id);
    await raiseSos(server, booking, { ...POSITION, at: NOW - HOUR_MS });
    await server.drainTasks();
    await raiseSos(server, booking);
    expect(await listControlRoomMail(server)).toHaveLength(2);
  });

  test('is refused for an unpaid booking', async ({ server }) => {
    await expectRejection(raiseSos(server, await server.trekker.createHold(TODAY_SLOT.id)), 'forbidden');
  });

  test('repeats every five minutes until it is acknowledged', async ({ server }) => {
    await raiseSos(server, await server.trekker.bookSlot(TODAY_SLOT.id));
    await server.drainTasks();
    await server.advanceTime(5 * MINUTE_MS);
    await server.admin.call('setSosStatus', { sosId: 'sos-1', status: 'acknowledged' });
    await server.advanceTime(5 * MINUTE_MS);
    expect(await listControlRoomMail(server)).toHaveLength(2);
  });
});
