import { describe, expect } from 'vitest';
import { HOLD_DURATION_MS } from '@/domain/booking/booking';
import { DAY_MS, HOUR_MS, MINUTE_MS, toEpochMs } from '@/domain/common/time';
import { getRemainingCount } from '@/domain/trail/slot';
import { createParty } from '../../dev/sample/party';
import { createRemoval, FUTURE_SLOT, NOW, TODAY } from '../support/builders';
import { expectRejection, test } from '../support/serverFixture';

const slotId = FUTURE_SLOT.id;

/** Fills a slot of six at noon, and puts a party of each of `counts` on its list. */
async function fillSlot(server, ...counts) {
  server.now = toEpochMs(TODAY, '12:00');
  await server.admin.call('setQuota', { slotId, quota: 6 });
  const { id: bookingId } = await server.trekker.bookSlot(slotId, createParty(6));
  const users = [];
  for (const count of counts) {
    users.push(await server.createUser());
    await users.at(-1).call('joinWaitlist', { slotId, count });
  }
  async function cancelBooking() {
    await server.trekker.call('cancelBooking', { bookingId, expectedRefund: 0 });
    await server.drainTasks();
  }
  return { users, bookingId, cancelBooking };
}

async function getState(server, id = slotId) {
  const slot = await server.getDocument('slots', id);
  const listCounts = (isOffered) =>
    slot.waitlist.filter((party) => (party.offerExpiresAt !== null) === isOffered).map(({ count }) => count);
  return {
    offered: listCounts(true),
    waiting: listCounts(false),
    held: slot.held,
    onSale: getRemainingCount(slot),
  };
}

describe('freed capacity', () => {
  test('goes to the earliest parties that fit, and the rest goes on sale', async ({ server }) => {
    await (await fillSlot(server, 3, 4, 2)).cancelBooking();
    expect(await getState(server)).toEqual({ offered: [3, 2], waiting: [4], held: 5, onSale: 1 });
  });

  test('from a removal is offered', async ({ server }) => {
    const { bookingId } = await fillSlot(server, 1);
    await server.trekker.call('removePassengers', createRemoval(bookingId, 'passenger-5'));
    expect((await getState(server)).offered).toEqual([1]);
  });

  test('from a higher quota is offered', async ({ server }) => {
    await fillSlot(server, 2);
    await server.admin.call('setQuota', { slotId, quota: 8 });
    expect((await getState(server)).offered).toEqual([2]);
  });

  test('is announced with its deadline', async ({ server }) => {
    const { users, cancelBooking } = await fillSlot(server, 6);
    await cancelBooking();
    expect(server.listTexts(users[0].contact)).toEqual([expect.stringContaining('by 10 Jan, 2:00 PM')]);
  });
});

describe('an offer', () => {
  test('cannot be taken by anyone else', async ({ server }) => {
    await (await fillSlot(server, 6)).cancelBooking();
    await expectRejection(server.trekker.createHold(slotId), 'insufficient_capacity');
  });

  test('becomes the usual hold', async ({ server }) => {
    const { users, cancelBooking } = await fillSlot(server, 6, 6);
    await cancelBooking();
    expect((await users[0].createHold(slotId, 6)).holdExpiresAt).toBe(server.now + HOLD_DURATION_MS);
    expect(await getState(server)).toMatchObject({ offered: [], waiting: [6], held: 6 });
  });

  test('that is declined moves on', async ({ server }) => {
    const { users, cancelBooking } = await fillSlot(server, 6, 5);
    await cancelBooking();
    await users[0].call('leaveWaitlist', {
      entryId: (await server.getDocument('slots', slotId)).waitlist[0].id,
    });
    expect(await getState(server)).toEqual({ offered: [5], waiting: [], held: 5, onSale: 1 });
  });

  test('cannot be declined by anyone else', async ({ server }) => {
    await (await fillSlot(server, 6)).cancelBooking();
    await server.trekker.call('leaveWaitlist', {
      entryId: (await server.getDocument('slots', slotId)).waitlist[0].id,
    });
    expect((await getState(server)).offered).toEqual([6]);
  });

  test('that lapses moves on', async ({ server }) => {
    await (await fillSlot(server, 6, 5)).cancelBooking();
    await server.advanceTime(2 * HOUR_MS);
    expect(await getState(server)).toEqual({ offered: [5], waiting: [], held: 5, onSale: 1 });
  });

  test('ends with its account', async ({ server }) => {
    const { users, cancelBooking } = await fillSlot(server, 6);
    await cancelBooking();
    await users[0].call('deleteAccount', {});
    await server.drainTasks();
    expect((await getState(server)).onSale).toBe(6);
  });
});

describe('joinWaitlist', () => {
  test('adds one entry when repeated', async ({ server }) => {
    const { users } = await fillSlot(server, 2);
    await users[0].call('joinWaitlist', { slotId, count: 2 });
    expect((await getState(server)).waiting).toEqual([2]);
  });

  test('is refused for a slot with room', async ({ server }) => {
    await expectRejection(server.trekker.call('joinWaitlist', { slotId, count: 2 }), 'capacity_available');
  });

  test('allows the aliases of a mailbox three slots in all', async ({ server }) => {
    await server.savePattern({ '06:00': 1 });
    const slotIds = ['15', '16', '17', '18'].map((day) => `203001${day}-0600`);
    for (const id of slotIds) await server.trekker.bookSlot(id);
    const results = await Promise.allSettled(
      slotIds.map(async (id) =>
        (await server.createUser(`tout+${id}@example.com`)).call('joinWaitlist', { slotId: id, count: 1 }),
      ),
    );
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(3);
  });
});

test('a closure empties the list and tells it', async ({ server }) => {
  const { users } = await fillSlot(server, 2);
  await server.closeDates(FUTURE_SLOT.date);
  await server.drainTasks();
  expect(await server.listDocuments('waitlistEntries')).toEqual([]);
  expect(server.listTexts(users[0].contact)).toEqual([expect.stringContaining('The trail is closed')]);
});

test('the list follows its slot to a new time', async ({ server }) => {
  const { cancelBooking } = await fillSlot(server, 4);
  await server.savePattern({ '06:30': 50, '08:30': 50 });
  await cancelBooking();
  expect((await getState(server, '20300115-0630')).offered).toEqual([4]);
});

describe('unpaid holds', () => {
  async function renewRepeatedly(server, users, count) {
    for (const user of users) {
      const { id } = await user.createHold(slotId, count);
      server.now += HOLD_DURATION_MS;
      await user.call('releaseHold', { bookingId: id });
    }
  }

  test('on a scarce date end after 45 minutes for all aliases of a mailbox', async ({ server }) => {
    await server.savePattern({ '06:00': 10 });
    const aliases = await Promise.all(
      ['tout@gmail.com', 't.out@gmail.com', 'tout+1@gmail.com', 'tout@googlemail.com'].map((contact) =>
        server.createUser(contact),
      ),
    );
    await renewRepeatedly(server, aliases.slice(0, 3), 10);
    await expectRejection(aliases[3].createHold(slotId, 10), 'hold_limit');
  });

  test('on a scarce date are charged only for the time that they lasted', async ({ server }) => {
    await server.savePattern({ '06:00': 10 });
    for (let index = 0; index < 3; index++) {
      await server.trekker.createHold(slotId, 10);
      server.now += 14 * MINUTE_MS;
    }
    expect((await server.trekker.createHold(slotId, 10)).holdExpiresAt).toBe(NOW + 45 * MINUTE_MS);
  });

  test('on a scarce date are allowed again the next day', async ({ server }) => {
    await server.savePattern({ '06:00': 10 });
    await renewRepeatedly(server, Array(3).fill(server.trekker), 10);
    server.now += DAY_MS;
    expect((await server.trekker.createHold(slotId, 10)).status).toBe('pending_payment');
  });

  test('on a quiet date are not limited', async ({ server }) => {
    await renewRepeatedly(server, Array(4).fill(server.trekker), 10);
    expect((await server.trekker.createHold(slotId, 10)).holdExpiresAt).toBe(server.now + HOLD_DURATION_MS);
  });

  test('cannot be renewed ahead of the waiting list', async ({ server }) => {
    await server.savePattern({ '06:00': 10 });
    await server.trekker.createHold(slotId, 10);
    await (await server.createUser()).call('joinWaitlist', { slotId, count: 2 });
    await expectRejection(server.trekker.createHold(slotId, 10), 'insufficient_capacity');
  });
});
