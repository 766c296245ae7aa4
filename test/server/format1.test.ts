import { afterAll, beforeAll, expect, test } from 'vitest';
import { verifyTicket } from '@/domain/booking';
import { pickFields } from '@/domain/common/objects';
import { MINUTE_MS } from '@/domain/common/time';
import { DEV_PUBLIC_KEY, SAMPLE_CONTACTS } from '../../dev/constants';
import { TASK_QUEUES } from '../../functions/src/tasks/outbox';
import firestoreData from '../fixtures/format1/firestore.json';
import fixture from '../fixtures/format1/index.json';
import processorState from '../fixtures/format1/processor.json';
import { TestServer } from '../support/TestServer';

const { bookingIds } = fixture;
const SMS_CONTACT = '+919847012345';

// The tests share one database and use different bookings.
let server;
let smsTrekker;

beforeAll(async () => {
  server = await new TestServer().start(async () => {});
  const batch = server.firestore.batch();
  for (const [collection, documents] of Object.entries(firestoreData)) {
    for (const [id, data] of Object.entries(documents)) {
      batch.set(
        server.firestore.doc(`${collection}/${id}`),
        collection === 'idFileChunks' ? { bytes: Buffer.from(data.bytes, 'base64') } : data,
      );
    }
  }
  await batch.commit();
  server.fakes.processor.state = structuredClone(processorState);
  for (const [role, contact] of Object.entries(SAMPLE_CONTACTS))
    server[role] = await server.createUser(contact);
  smsTrekker = await server.createUser(SMS_CONTACT);
  server.now = fixture.savedAt;
  for (let runIndex = 0; runIndex < 2; runIndex++) await server.advanceTime(MINUTE_MS);
});
afterAll(() => server.stop());

function getBooking(name) {
  return server.getDocument('bookings', bookingIds[name]);
}

test('every document is readable, and every queued task finishes', async () => {
  for (const collection of Object.keys(firestoreData)) await server.listDocuments(collection);
  expect(
    (await Promise.all(['faults', ...TASK_QUEUES].map((name) => server.listDocuments(name)))).flat(),
  ).toEqual([]);
});

test('every booking keeps its ticket, party and money', async () => {
  const fields = [
    'status',
    'qrPayload',
    'passengers',
    'vehicle',
    'amount',
    'payments',
    'enteredAt',
    'exitedAt',
  ];
  const storedBookings = Object.values(firestoreData.bookings).filter(({ id }) => id !== bookingIds.closed);
  for (const stored of storedBookings)
    expect(await server.getDocument('bookings', stored.id)).toMatchObject(pickFields(stored, fields));
});

test('an issued QR code passes the signature check', () => {
  const { qrPayload } = firestoreData.bookings[bookingIds.upcoming];
  expect(verifyTicket(qrPayload, [DEV_PUBLIC_KEY])).toMatchObject({
    claims: { bookingId: bookingIds.upcoming },
  });
});

test('a queued SOS alert reaches the control room', () => {
  expect(server.fakes.inbox.listMessages('+919000000000').map(({ text }) => text)).toContainEqual(
    expect.stringContaining('SOS'),
  );
});

test('a queued ticket message is sent', () => {
  const texts = server.fakes.inbox.listMessages(SMS_CONTACT).map(({ text }) => text.replace('-', ''));
  expect(texts).toContainEqual(expect.stringContaining(bookingIds.unannounced));
});

test('a queued closure and a queued refund are paid', () => {
  expect(server.listRefundedAmounts().toSorted()).toEqual([100_000, 200_000, 200_000]);
});

test('a pending payment becomes a ticket', async () => {
  const { order_id: orderId } = server.fakes.processor.setPaymentStatus(fixture.pendingPaymentId, 'captured');
  expect((await server.trekker.call('verifyPayment', { orderId, receipt: null })).booking.status).toBe(
    'confirmed',
  );
});

test('an open reschedule order can be paid', async () => {
  expect((await smsTrekker.payOrder(fixture.rescheduleOrderId)).booking).toMatchObject({
    date: '2030-01-31',
    amount: 1_100_000,
  });
});

test('a mark of format 1 is accepted', async () => {
  const { id: bookingId, date, slotId, count } = await getBooking('leaving');
  await server.gate.call('syncGateMarks', {
    marks: [{ id: 'mark', kind: 'exit', markedAt: server.now, ticket: { bookingId, date, slotId, count } }],
  });
  expect((await getBooking('leaving')).status).toBe('exited');
});

test('declarations are readable', async () => {
  expect(
    (await server.admin.call('readDeclarations', { bookingId: bookingIds.upcoming })).declarations,
  ).toHaveLength(5);
});

test('a booking can be cancelled for what was paid', async () => {
  const { booking } = await server.trekker.call('cancelBooking', {
    bookingId: bookingIds.upcoming,
    expectedRefund: 350_000,
  });
  expect(booking.payments).toMatchObject([{ refundedAmount: 350_000 }]);
});
