import * as fc from 'fast-check';
import { write as writeLog } from 'firebase-functions/logger';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { OPERATIONS } from '@/domain/contract/operations';
import { Actor } from '../../dev/sample/Actor';
import { createOrderInput, createParty, createPassenger, NEGATIVE_ANSWERS } from '../../dev/sample/party';
import {
  createRemoval,
  createReplacement,
  FUTURE_SLOT,
  NOW,
  OTHER_SLOT,
  PROPERTY_OPTIONS,
  VEHICLE,
} from '../support/builders';
import { expectRejection } from '../support/serverFixture';
import { TestServer } from '../support/TestServer';

let server;
let stranger;
let companion;
let inputsWithForeignIds;
let initialVersions;

function listOperations(...accessLevels) {
  return Object.keys(OPERATIONS).filter((name) => accessLevels.includes(OPERATIONS[name].access));
}

async function listDocumentVersions() {
  const snapshots = await Promise.all(
    (await server.firestore.listCollections()).map((collection) => collection.select().get()),
  );
  return snapshots.flatMap(({ docs }) =>
    docs.map(({ ref, updateTime }) => `${ref.path}@${updateTime.valueOf()}`),
  );
}

async function expectRefusalWithoutChange(promise, code) {
  await expectRejection(promise, code);
  expect(await listDocumentVersions()).toEqual(initialVersions);
}

beforeAll(async () => {
  server = await new TestServer().start();
  stranger = await server.createUser();
  companion = await server.createUser();
  const paid = await server.trekker.bookSlot(FUTURE_SLOT.id, createParty(3));
  await companion.acceptInvitation(await server.trekker.invitePassenger(paid.id, 'passenger-1'));
  const { bookingId, orderId } = await server.trekker.createOrder(FUTURE_SLOT.id);
  inputsWithForeignIds = {
    updateHold: { bookingId, count: 2, outdatedOrderId: null },
    releaseHold: { bookingId },
    renewHold: { bookingId, count: 1 },
    removePassengers: createRemoval(paid.id, 'passenger-0'),
    replacePassenger: createReplacement(paid.id, 'passenger-0'),
    correctPassenger: { bookingId: paid.id, passenger: createPassenger(0, { name: 'Other' }) },
    updateTripDetails: { bookingId: paid.id, vehicle: VEHICLE },
    createOrder: createOrderInput(bookingId, createParty(1)),
    verifyPayment: { orderId, receipt: server.fakes.processor.createPayment(orderId) },
    cancelBooking: { bookingId: paid.id, expectedRefund: 0 },
    rescheduleBooking: { bookingId: paid.id, slotId: OTHER_SLOT.id, expectedAmount: 0 },
    updateHealthAnswers: {
      bookingId: paid.id,
      passengerId: 'passenger-0',
      answers: NEGATIVE_ANSWERS,
      rescuerNote: 'Note',
      baseRevision: 1,
    },
    setResponsibleAdults: { bookingId: paid.id, responsibleAdults: {} },
    createInvitation: { bookingId: paid.id, passengerId: 'passenger-2' },
    withdrawInvitation: { bookingId: paid.id, passengerId: 'passenger-2' },
    setEmergencyContact: { bookingId: paid.id, emergencyContact: null },
    leaveTrip: { bookingId: paid.id },
    recordPings: { bookingId: paid.id, positions: [{ lat: 10, lon: 77, accuracyM: 5, at: NOW }] },
    raiseSos: { sosId: 'sos-1', bookingId: paid.id, requestedAt: NOW, position: null },
  };
  initialVersions = await listDocumentVersions();
});

afterAll(() => server.stop());

test.each(listOperations('user', 'gate', 'admin'))('%s refuses a guest', async (name) => {
  await expectRefusalWithoutChange(server.guest.call(name, {}), 'unauthenticated');
});

test.each(listOperations('user', 'gate', 'admin'))('%s refuses a deleted account', async (name) => {
  await expectRefusalWithoutChange(
    new Actor(server, 'deleted-user', '', 'admin').call(name, {}),
    'account_deleted',
  );
});

test.each(listOperations('gate', 'admin'))('%s refuses a trekker', async (name) => {
  await expectRefusalWithoutChange(server.trekker.call(name, {}), 'forbidden');
});

test.each(listOperations('admin'))('%s refuses a gate checker', async (name) => {
  await expectRefusalWithoutChange(server.gate.call(name, {}), 'forbidden');
});

const OPERATIONS_WITH_IDS = listOperations('user').filter((name) =>
  ['bookingId', 'orderId'].some((key) => key in OPERATIONS[name].input.shape),
);

test.each(OPERATIONS_WITH_IDS)("%s refuses another user's IDs", async (name) => {
  await expectRefusalWithoutChange(stranger.call(name, inputsWithForeignIds[name]), 'not_found');
});

const OPEN_TO_COMPANIONS = ['raiseSos', 'recordPings', 'setEmergencyContact', 'leaveTrip'];

test.each(OPERATIONS_WITH_IDS.filter((name) => !OPEN_TO_COMPANIONS.includes(name)))(
  '%s refuses a companion',
  async (name) => {
    await expectRefusalWithoutChange(companion.call(name, inputsWithForeignIds[name]), 'not_found');
  },
);

const OPERATIONS_WITH_INPUT = Object.keys(OPERATIONS).filter(
  (name) => Object.keys(OPERATIONS[name].input.shape).length > 0,
);
const malformedValues = fc.oneof(
  fc.constantFrom(null, -1.5, '../users/x', '__name__', 'x'.repeat(100_000), Array(5000).fill({})),
  fc.object({ maxDepth: 3 }),
);

test.each(OPERATIONS_WITH_INPUT)('%s refuses generated malformed and oversized input', async (name) => {
  const fields = Object.keys(OPERATIONS[name].input.shape).map((key) => [key, malformedValues]);
  const inputs = fc.oneof(malformedValues, fc.record(Object.fromEntries(fields)));
  const property = fc.asyncProperty(inputs, (input) =>
    expectRejection(server.admin.call(name, input), 'invalid_input').then(() => true),
  );
  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 20 });
  expect(await listDocumentVersions()).toEqual(initialVersions);
});

describe('an unexpected failure', () => {
  function failWithSensitiveMessage() {
    vi.spyOn(server.context.database, 'runAtomic').mockRejectedValueOnce(
      new TypeError('Cannot store\n234123412346'),
    );
    return server.trekker.createHold(FUTURE_SLOT.id).catch((error) => error);
  }

  test('is reported to the client without details', async () => {
    expect(await failWithSensitiveMessage()).toMatchObject({ message: 'internal {}' });
  });

  test("is logged without the error's message", async () => {
    await failWithSensitiveMessage();
    const [entry] = vi.mocked(writeLog).mock.lastCall;
    expect(entry).toMatchObject({
      severity: 'ERROR',
      message: 'request_failed',
      endpoint: 'createHold',
      errorName: 'TypeError',
    });
    expect(JSON.stringify(entry)).not.toContain('234123412346');
  });
});
