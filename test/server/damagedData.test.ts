import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { write as writeLog } from 'firebase-functions/logger';
import { describe, expect, vi } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '@/domain/common/time';
import { createParty } from '../../dev/sample/party';
import { createMark, FUTURE_SLOT, NOW, TODAY, TODAY_SLOT } from '../support/builders';
import { expectRejection, test } from '../support/serverFixture';

function removeField(server, booking, field) {
  return server.firestore.doc(`bookings/${booking.id}`).update({ [field]: FieldValue.delete() });
}

async function bookDamagedAndIntact(server, slot) {
  const damaged = await server.trekker.bookSlot(slot.id);
  const intact = await server.trekker.bookSlot(slot.id, createParty(2));
  await removeField(server, damaged, 'payments');
  return { damaged, intact };
}

function countFaultLogs(path) {
  return vi.mocked(writeLog).mock.calls.filter(([entry]) => entry.path === path).length;
}

test('an SOS reaches the control room whichever field its booking lacks', async ({ server }) => {
  const booking = await server.trekker.bookSlot(TODAY_SLOT.id);
  const fields = Object.keys(booking).filter((field) => field !== 'userId');
  await Promise.all(
    fields.map(async (field) => {
      const { [field]: _value, ...data } = { ...booking, id: field };
      await server.firestore.doc(`bookings/${field}`).set(data);
      await server.trekker.call('raiseSos', {
        sosId: field,
        bookingId: field,
        requestedAt: NOW,
        position: null,
      });
    }),
  );
  await server.drainTasks();
  expect(server.fakes.inbox.listMessages('+919000000000')).toHaveLength(fields.length);
});

test('a damaged booking does not block the other marks of a gate batch', async ({ server }) => {
  const { damaged, intact } = await bookDamagedAndIntact(server, TODAY_SLOT);
  const marks = [damaged, intact].map((booking) => createMark('entry', booking, NOW));
  await expectRejection(server.gate.call('syncGateMarks', { marks }), 'record_damaged');
  expect((await server.getDocument('bookings', intact.id)).status).toBe('entered');
});

test('a closure refunds the other groups when one booking is damaged', async ({ server }) => {
  const { intact } = await bookDamagedAndIntact(server, TODAY_SLOT);
  await server.markAtGate('entry', intact);
  await server.closeDates(TODAY);
  await server.drainTasks();
  expect(server.listRefundedAmounts()).toEqual([intact.amount]);
});

test('a closure refunds a booking that lacks only an optional field', async ({ server }) => {
  const booking = await server.trekker.bookSlot(FUTURE_SLOT.id);
  await removeField(server, booking, 'closureNoticeId');
  await server.closeDates(FUTURE_SLOT.date);
  await server.drainTasks();
  expect(server.listRefundedAmounts()).toEqual([booking.amount]);
});

test('a damaged booking is logged once, however many job runs find it', async ({ server }) => {
  const { damaged } = await bookDamagedAndIntact(server, FUTURE_SLOT);
  server.now = FUTURE_SLOT.startsAt - HOUR_MS;
  for (let runIndex = 0; runIndex < 3; runIndex++) await server.advanceTime(MINUTE_MS);
  expect(countFaultLogs(`bookings/${damaged.id}`)).toBe(1);
});

describe('a task of an unknown kind', () => {
  async function runUnknownTask(server) {
    const id = randomUUID();
    await server.firestore
      .doc(`tasks/${id}`)
      .set({ id, queue: 'tasks', kind: 'future', payload: {}, runAt: 0, failureCount: 0 });
    await server.trekker.bookSlot(FUTURE_SLOT.id);
    for (let runIndex = 0; runIndex < 3; runIndex++) await server.advanceTime(HOUR_MS);
    return id;
  }

  test('does not stop other tasks', async ({ server }) => {
    await runUnknownTask(server);
    expect(server.fakes.inbox.listMessages(server.trekker.contact)).toHaveLength(1);
  });

  test('is kept, and logged once', async ({ server }) => {
    const id = await runUnknownTask(server);
    expect([await server.listDocuments('tasks'), countFaultLogs(`tasks/${id}`)]).toMatchObject([[{ id }], 1]);
  });
});
