import { describe, expect } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/common/time';
import { OVERDUE_AFTER_MS } from '@/domain/gate/roster';
import { CONTROL_ROOM_PHONE, FUTURE_SLOT, NOW, TODAY_SLOT } from '../support/builders';
import { expectRejection, test } from '../support/serverFixture';

const SUMMIT = { lat: 10.08756, lon: 77.20443, accuracyM: 9, at: NOW };
const TOWN = { lat: 10.0889, lon: 77.0595, accuracyM: 9 };

async function enterTrail(server) {
  const booking = await server.trekker.bookSlot(TODAY_SLOT.id);
  await server.markAtGate('entry', booking);
  return booking;
}

async function sendSos(server, booking, overrides = {}) {
  const request = {
    sosId: 'sos-1',
    bookingId: booking.id,
    requestedAt: NOW,
    position: SUMMIT,
    firstPosition: SUMMIT,
    ...overrides,
  };
  const { sosEvent } = await server.trekker.call('raiseSos', request);
  await server.drainTasks();
  return sosEvent;
}

describe('an SOS that arrives after the group has walked out', () => {
  async function sendFromTown(server) {
    const booking = await enterTrail(server);
    server.now += 4 * HOUR_MS;
    await server.markAtGate('exit', booking);
    server.now += HOUR_MS;
    return sendSos(server, booking, { position: { ...TOWN, at: server.now } });
  }

  test('is pinned where help was asked for', async ({ server }) => {
    expect(await sendFromTown(server)).toMatchObject({ lon: SUMMIT.lon, firstPosition: SUMMIT });
  });

  test('says how old it is, and that the group has exited', async ({ server }) => {
    await sendFromTown(server);
    expect(server.listTexts(CONTROL_ROOM_PHONE)).toEqual([
      expect.stringMatching(/300 min ago.*exited, at 0900 hrs/),
    ]);
  });
});

describe('"We are safe now"', () => {
  test('keeps a delayed copy of an unsent SOS from raising an alarm', async ({ server }) => {
    const booking = await enterTrail(server);
    await sendSos(server, booking, { safeAt: NOW });
    await sendSos(server, booking);
    expect(await server.listDocuments('sosEvents')).toEqual([]);
  });

  test('tells the control room once, and leaves the SOS open', async ({ server }) => {
    const booking = await enterTrail(server);
    await sendSos(server, booking);
    const event = await sendSos(server, booking, { safeAt: NOW });
    await server.advanceTime(10 * MINUTE_MS);
    expect([event.status, ...server.listTexts(CONTROL_ROOM_PHONE).slice(1)]).toEqual([
      'open',
      expect.stringContaining('safe now'),
    ]);
  });

  test('that arrives late does not cancel a newer call', async ({ server }) => {
    const booking = await enterTrail(server);
    await sendSos(server, booking);
    await sendSos(server, booking, { sosId: 'sos-2' });
    expect((await sendSos(server, booking, { safeAt: NOW })).safeAt).toBeNull();
  });
});

describe('an SOS', () => {
  test("is refused outside its trek's window", async ({ server }) => {
    const booking = await server.trekker.bookSlot(FUTURE_SLOT.id);
    await server.trekker.call('cancelBooking', { bookingId: booking.id, expectedRefund: 0 });
    server.now += 85 * DAY_MS;
    await expectRejection(sendSos(server, booking, { requestedAt: server.now }), 'sos_outside_trek');
  });

  test('that was raised within the window is accepted however late', async ({ server }) => {
    const booking = await server.trekker.bookSlot(TODAY_SLOT.id);
    server.now += 85 * DAY_MS;
    expect((await sendSos(server, booking)).status).toBe('open');
  });

  test('after a mistaken exit is a live alarm', async ({ server }) => {
    const booking = await enterTrail(server);
    await server.markAtGate('exit', booking);
    server.now += HOUR_MS;
    await sendSos(server, booking, { requestedAt: server.now, position: { ...SUMMIT, at: server.now } });
    expect(server.listTexts(CONTROL_ROOM_PHONE)).toEqual([expect.stringMatching(/^SOS: help/)]);
  });

  test("from a person's two phones is one event", async ({ server }) => {
    const booking = await enterTrail(server);
    await Promise.all(['first', 'second'].map((sosId) => sendSos(server, booking, { sosId })));
    expect(await server.listDocuments('sosEvents')).toHaveLength(1);
  });

  test('alerts for at most one position update in five minutes', async ({ server }) => {
    const booking = await enterTrail(server);
    for (let index = 0; index < 10; index++)
      await sendSos(server, booking, {
        firstPosition: null,
        position: { ...SUMMIT, at: NOW - HOUR_MS + index },
      });
    expect(server.listTexts(CONTROL_ROOM_PHONE)).toHaveLength(2);
  });

  test('takes a later position after one that was stamped an hour ahead', async ({ server }) => {
    const booking = await enterTrail(server);
    await sendSos(server, booking, { position: { ...SUMMIT, at: NOW + HOUR_MS } });
    server.now += MINUTE_MS;
    expect((await sendSos(server, booking, { position: { ...TOWN, at: server.now } })).lon).toBe(TOWN.lon);
  });

  test('leaves the roster when it is resolved', async ({ server }) => {
    const booking = await enterTrail(server);
    await sendSos(server, booking);
    await server.admin.call('setSosStatus', { sosId: 'sos-1', status: 'resolved' });
    expect((await server.getDocument('roster', booking.id)).hasOpenSos).toBe(false);
  });

  test('that was resolved during an outage is not sent afterwards', async ({ server }) => {
    server.fakes.inbox.isUnavailable = true;
    await sendSos(server, await enterTrail(server));
    await server.admin.call('setSosStatus', { sosId: 'sos-1', status: 'resolved' });
    server.fakes.inbox.isUnavailable = false;
    await server.advanceTime(HOUR_MS);
    expect(server.listTexts(CONTROL_ROOM_PHONE)).toEqual([]);
  });
});

describe('an overdue alert', () => {
  async function becomeOverdue(server) {
    const booking = await enterTrail(server);
    await server.trekker.call('recordPings', { bookingId: booking.id, positions: [SUMMIT] });
    await server.advanceTime(OVERDUE_AFTER_MS);
    return booking;
  }

  test('repeats until it is acknowledged', async ({ server }) => {
    const booking = await becomeOverdue(server);
    await server.advanceTime(5 * MINUTE_MS);
    await server.admin.call('acknowledgeOverdue', { bookingId: booking.id });
    await server.advanceTime(5 * MINUTE_MS);
    expect(server.listTexts(CONTROL_ROOM_PHONE)).toHaveLength(2);
  });

  test('arrives once after an outage of a day', async ({ server }) => {
    server.fakes.inbox.isUnavailable = true;
    await becomeOverdue(server);
    await server.advanceTime(DAY_MS);
    server.fakes.inbox.isUnavailable = false;
    await server.advanceTime(5 * MINUTE_MS);
    expect(server.listTexts(CONTROL_ROOM_PHONE)).toHaveLength(1);
  });

  test('carries the last position', async ({ server }) => {
    await becomeOverdue(server);
    expect(server.listTexts(CONTROL_ROOM_PHONE)[0]).toContain('10.08756N 77.20443E');
  });

  test('carries the position of a resolved SOS when sharing is off', async ({ server }) => {
    await sendSos(server, await enterTrail(server));
    await server.admin.call('setSosStatus', { sosId: 'sos-1', status: 'resolved' });
    await server.advanceTime(OVERDUE_AFTER_MS);
    expect(server.listTexts(CONTROL_ROOM_PHONE).at(-1)).toContain('last at 10.08756N 77.20443E');
  });

  test('is called off by the exit', async ({ server }) => {
    await server.markAtGate('exit', await becomeOverdue(server));
    await server.advanceTime(HOUR_MS);
    expect(server.listTexts(CONTROL_ROOM_PHONE).slice(1)).toEqual([expect.stringMatching(/^Stop looking/)]);
  });
});

describe('routine positions', () => {
  const POSITIONS = [1, 3].map((hours) => ({ ...SUMMIT, at: NOW + hours * HOUR_MS }));

  test.for([
    ['before', [0, 1]],
    ['after', [1, 0]],
  ])('end at the exit when they arrive %s its mark', async ([_description, order], { server }) => {
    const booking = await enterTrail(server);
    server.now += 4 * HOUR_MS;
    const steps = [
      () => server.trekker.call('recordPings', { bookingId: booking.id, positions: POSITIONS }),
      () => server.markAtGate('exit', booking, NOW + 2 * HOUR_MS),
    ];
    for (const index of order) await steps[index]();
    await server.drainTasks();
    expect(await server.listDocuments('pings')).toMatchObject([POSITIONS[0]]);
  });
});
