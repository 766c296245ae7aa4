import { describe, expect } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/common/time';
import { OVERDUE_AFTER_MS } from '@/domain/gate/roster';
import { createParty } from '../../dev/sample/party';
import { CONTROL_ROOM_EMAIL, createMark, NOW, TODAY_SLOT } from '../support/builders';
import { expectRejection, test } from '../support/serverFixture';

function bookFour(server) {
  return server.trekker.bookSlot(TODAY_SLOT.id, createParty(4));
}

test('the overdue alert names only those who are still out', async ({ server }) => {
  const booking = await bookFour(server);
  await server.markAtGate('entry', booking, NOW, { passengerIds: ['passenger-0', 'passenger-1'] });
  await server.markAtGate('exit', booking, NOW, { passengerIds: ['passenger-0'] });
  await server.advanceTime(OVERDUE_AFTER_MS);
  expect(server.listTexts(CONTROL_ROOM_EMAIL)).toEqual([
    expect.stringMatching(/for 1 person[^]*Group: Ravi Menon \(31\)\. Back at the gate: Asha/),
  ]);
});

test('an undone exit restores the ticket, and is logged', async ({ server }) => {
  const booking = await bookFour(server);
  await server.markAtGate('exit', booking, NOW, { id: 'mistake' });
  expect(await server.markAtGate('undo', booking, NOW, { undoneMarkId: 'mistake' })).toMatchObject([
    { status: 'confirmed' },
  ]);
  expect(await server.listDocuments('auditLog')).toContainEqual(
    expect.objectContaining({ action: 'mark_reversed' }),
  );
});

test('a group that is confirmed safe can delete its account', async ({ server }) => {
  const booking = await bookFour(server);
  await server.markAtGate('entry', booking);
  server.now += 200 * DAY_MS;
  await server.admin.call('confirmSafe', { bookingId: booking.id, note: 'Spoke to Asha' });
  await expect(server.trekker.call('deleteAccount', {})).resolves.toBeUndefined();
});

describe('a removed checker', () => {
  test.for([
    ['before', 0, 'entered'],
    ['after', 2 * MINUTE_MS, 'confirmed'],
  ])('sends an entry made %s the removal', async ([, offsetMs, expected], { server }) => {
    const booking = await bookFour(server);
    server.now += MINUTE_MS;
    await server.admin.call('setRole', { contact: server.gate.contact, role: 'trekker' });
    server.now += HOUR_MS;
    expect(
      await server.gate.call('submitLateMarks', { marks: [createMark('entry', booking, NOW + offsetMs)] }),
    ).toBeUndefined();
    expect((await server.getDocument('bookings', booking.id)).status).toBe(expected);
  });

  test('is the only kind of trekker who can send marks', async ({ server }) => {
    await expectRejection(
      server.trekker.call('submitLateMarks', { marks: [createMark('entry', await bookFour(server), NOW)] }),
      'forbidden',
    );
  });
});
