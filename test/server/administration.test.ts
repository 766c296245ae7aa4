import { describe, expect } from 'vitest';
import { DAY_MS, MINUTE_MS } from '@/domain/common/time';
import { createParty } from '../../dev/sample/party';
import { runDailyJobs } from '../../functions/src/api/jobs';
import { FUTURE_SLOT, NOW } from '../support/builders';
import { expectRejection, test } from '../support/serverFixture';

const { id: slotId, date } = FUTURE_SLOT;

async function getQuota(server) {
  return (await server.getDocument('slots', slotId)).quota;
}

describe('slots', () => {
  test('the daily job opens the date that enters the window', async ({ server }) => {
    server.now += DAY_MS;
    await runDailyJobs(server.context);
    expect(await server.getDocument('slots', '20300209-0830')).toMatchObject({ quota: 50, status: 'open' });
  });

  test('a quota cannot go below the booked and held count', async ({ server }) => {
    await server.trekker.createHold(slotId, 4);
    await expectRejection(server.admin.call('setQuota', { slotId, quota: 3 }), 'quota_below_usage', {
      count: 4,
    });
  });

  test('a slot that leaves the pattern keeps only its bookings', async ({ server }) => {
    await server.trekker.bookSlot(slotId, createParty(2));
    await server.admin.savePattern([{ startTime: '7 am', quota: 40 }]);
    expect(await server.getDocument('slots', slotId)).toMatchObject({ quota: 0, booked: 2 });
  });

  test('a slot that leaves the pattern does not resell cancelled capacity', async ({ server }) => {
    const { id } = await server.trekker.bookSlot(slotId);
    await server.admin.savePattern([{ startTime: '7 am', quota: 40 }]);
    await server.trekker.call('cancelBooking', { bookingId: id, expectedRefund: 0 });
    await expectRejection(server.trekker.createHold(slotId), 'insufficient_capacity');
  });

  test('a new pattern leaves an individually set quota alone', async ({ server }) => {
    await server.admin.call('setQuota', { slotId, quota: 5 });
    await server.admin.savePattern([{ startTime: '06:00', quota: 80 }]);
    expect(await getQuota(server)).toBe(5);
  });

  test('an added slot can be booked', async ({ server }) => {
    await server.admin.call('addSlot', { date, startTime: '10.15 am', quota: '8' });
    expect((await server.trekker.bookSlot('20300115-1015')).status).toBe('confirmed');
  });

  test('adding a slot at an existing time is refused', async ({ server }) => {
    await expectRejection(server.admin.call('addSlot', { date, startTime: '6:00', quota: 8 }), 'slot_exists');
  });
});

describe('roles', () => {
  test('the last administrator cannot be demoted', async ({ server }) => {
    await expectRejection(
      server.admin.call('setRole', { contact: server.admin.contact, role: 'gate' }),
      'last_administrator',
    );
  });

  test('an administrator cannot remove their own role', async ({ server }) => {
    await server.admin.call('setRole', { contact: 'mistyped@example.com', role: 'admin' });
    await expectRejection(
      server.admin.call('setRole', { contact: server.admin.contact, role: 'trekker' }),
      'own_role',
    );
  });

  test('two administrators who demote each other leave one', async ({ server }) => {
    await server.admin.call('setRole', { contact: 'second@example.com', role: 'admin' });
    const second = await server.createUser('second@example.com');
    await Promise.allSettled([
      server.admin.call('setRole', { contact: second.contact, role: 'trekker' }),
      second.call('setRole', { contact: server.admin.contact, role: 'trekker' }),
    ]);
    expect((await server.listDocuments('users')).filter(({ role }) => role === 'admin')).toHaveLength(1);
  });

  test('a demotion takes effect although the token still has the claim', async ({ server }) => {
    const booking = await server.trekker.bookSlot(slotId);
    await server.admin.call('setRole', { contact: server.gate.contact, role: 'trekker' });
    await expectRejection(server.markAtGate('entry', booking), 'forbidden');
  });

  test('a role change is logged with its author', async ({ server }) => {
    expect(await server.listDocuments('auditLog')).toContainEqual(
      expect.objectContaining({
        action: 'role_set',
        actorContact: 'admin@example.com',
        subject: 'gate@example.com: Trekker → Gate checker',
      }),
    );
  });
});

describe('weather', () => {
  test('is fetched once for concurrent callers', async ({ server }) => {
    await Promise.all(Array.from({ length: 8 }, () => server.guest.call('refreshWeather', {})));
    expect(server.fakes.weather.requestCount).toBe(1);
  });

  test.for([
    [30 * MINUTE_MS, 1],
    [30 * MINUTE_MS + 1, 2],
  ])('at an age of %i ms has been fetched %i times', async ([ageMs, expected], { server }) => {
    await server.guest.call('refreshWeather', {});
    server.now += ageMs;
    await server.guest.call('refreshWeather', {});
    expect(server.fakes.weather.requestCount).toBe(expected);
  });

  test.for(['unavailable', 'malformed', 'imperial'])(
    'keeps the cache when the source is %s',
    async (mode, { server }) => {
      await server.guest.call('refreshWeather', {});
      server.fakes.weather.mode = mode;
      server.now += 45 * MINUTE_MS;
      await server.guest.call('refreshWeather', {});
      expect(await server.getDocument('weather', 'main')).toMatchObject({
        fetchedAt: NOW,
        tempC: 13.6,
        condition: 'partly_cloudy',
      });
    },
  );
});
