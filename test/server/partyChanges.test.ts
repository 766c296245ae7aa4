import { describe, expect } from 'vitest';
import { HOUR_MS } from '@/domain/common/time';
import { createParty, createPassenger } from '../../dev/sample/party';
import {
  createRemoval,
  createReplacement,
  FAMILY,
  FUTURE_SLOT,
  MOBILE_NUMBER,
  RELATIVE,
  TODAY_SLOT,
  VEHICLE,
} from '../support/builders';
import { runBeforeReadOf } from '../support/databaseHooks';
import { expectRejection, test } from '../support/serverFixture';

function bookFamily(server) {
  return server.trekker.bookSlot(FUTURE_SLOT.id, FAMILY);
}

describe('removePassengers', () => {
  async function removeFromFamily(server, passengerIds, leadHours = 72) {
    const { id } = await bookFamily(server);
    server.now = FUTURE_SLOT.startsAt - leadHours * HOUR_MS;
    const { booking } = await server.trekker.call('removePassengers', createRemoval(id, ...passengerIds));
    await server.drainTasks();
    return booking;
  }

  test.for([
    ['an adult', 48, 'passenger-3', 100_000],
    ['a child', 48, 'passenger-1', 50_000],
    ['an adult', 24, 'passenger-3', 50_000],
  ])('refunds the share of %s %i hours ahead', async ([, leadHours, passengerId, expected], { server }) => {
    await removeFromFamily(server, [passengerId], leadHours);
    expect(server.listRefundedAmounts()).toEqual([expected]);
  });

  test('refunds once when repeated', async ({ server }) => {
    const { id } = await removeFromFamily(server, ['passenger-3']);
    await server.trekker.call('removePassengers', createRemoval(id, 'passenger-3'));
    await server.drainTasks();
    expect(server.listRefundedAmounts()).toEqual([100_000]);
  });

  test('puts the capacity back on sale', async ({ server }) => {
    await removeFromFamily(server, ['passenger-2', 'passenger-3']);
    expect((await server.getDocument('slots', FUTURE_SLOT.id)).booked).toBe(2);
  });

  test('signs the ticket for the new count', async ({ server }) => {
    expect((await removeFromFamily(server, ['passenger-3'])).qrPayload).toContain(`|${FUTURE_SLOT.id}|3|`);
  });

  test('does not raise the refund of a later cancellation', async ({ server }) => {
    const { id } = await removeFromFamily(server, ['passenger-3'], 30);
    await server.trekker.call('cancelBooking', { bookingId: id, expectedRefund: 0 });
    await server.drainTasks();
    expect(server.listRefundedAmounts()).toEqual([50_000, 125_000]);
  });

  test.for([
    ['inside 24 hours', ['passenger-3'], 23, 'past_cutoff'],
    ['for everyone', FAMILY.map(({ id }) => id), 72, 'nobody_left'],
    ['for every adult', ['passenger-0', 'passenger-2', 'passenger-3'], 72, 'adult_missing'],
  ])('is refused %s', async ([, passengerIds, leadHours, reason], { server }) => {
    await expectRejection(removeFromFamily(server, passengerIds, leadHours), 'change_not_allowed', {
      reason,
    });
  });

  test("is refused for a minor's responsible adult unless another is named", async ({ server }) => {
    await expectRejection(removeFromFamily(server, ['passenger-0']), 'declarations_invalid');
  });

  test("records a minor's new responsible adult", async ({ server }) => {
    const removal = createRemoval((await bookFamily(server)).id, 'passenger-0');
    const { booking } = await server.trekker.call('removePassengers', {
      ...removal,
      responsibleAdults: { 'passenger-1': RELATIVE },
    });
    expect(booking.responsibleAdultIds).toEqual({ 'passenger-1': 'passenger-2' });
  });
});

describe('replacePassenger', () => {
  function replacePassenger(server, ...parameters) {
    return server.trekker.call('replacePassenger', createReplacement(...parameters));
  }

  test('puts the newcomer on the roster', async ({ server }) => {
    const { id } = await bookFamily(server);
    await replacePassenger(server, id, 'passenger-3');
    expect((await server.getDocument('roster', id)).passengers[3].name).toBe('Manu Varghese');
  });

  test('counts once when repeated', async ({ server }) => {
    const { id } = await bookFamily(server);
    await replacePassenger(server, id, 'passenger-3');
    expect((await replacePassenger(server, id, 'passenger-3')).booking.replacementCount).toBe(1);
  });

  test('does not refund a lower fare', async ({ server }) => {
    const { id, amount } = await bookFamily(server);
    const { booking } = await replacePassenger(server, id, 'passenger-3', createPassenger(9, { age: 11 }));
    expect(booking).toMatchObject({ amount, refunds: [] });
  });

  test('waits for a higher fare to be paid', async ({ server }) => {
    const { booking } = await replacePassenger(
      server,
      (await bookFamily(server)).id,
      'passenger-1',
      createPassenger(9),
      50_000,
    );
    expect(booking.passengerIds).toContain('passenger-1');
  });

  test('is applied once a higher fare is paid', async ({ server }) => {
    const { order } = await replacePassenger(
      server,
      (await bookFamily(server)).id,
      'passenger-1',
      createPassenger(9),
      50_000,
    );
    expect((await server.trekker.payOrder(order.orderId)).booking).toMatchObject({
      amount: 400_000,
      passengerIds: expect.arrayContaining(['passenger-9']),
    });
  });

  test('is applied once if two settlements of its payment overlap', async ({ server }) => {
    const { id } = await bookFamily(server);
    const { orderId } = (await replacePassenger(server, id, 'passenger-1', createPassenger(9), 50_000)).order;
    const receipt = server.fakes.processor.createPayment(orderId);
    const verifyPayment = () => server.trekker.call('verifyPayment', { orderId, receipt });
    runBeforeReadOf('pendingReplacements', verifyPayment);
    expect(await verifyPayment()).toMatchObject({ outcome: 'applied', booking: { replacementCount: 1 } });
  });

  test('refunds the difference if the party changed before it was paid', async ({ server }) => {
    const { id } = await bookFamily(server);
    const { order } = await replacePassenger(server, id, 'passenger-1', createPassenger(9), 50_000);
    await server.trekker.call('removePassengers', createRemoval(id, 'passenger-1'));
    expect((await server.trekker.payOrder(order.orderId)).outcome).toBe('refunded');
  });

  test('is refused for the person who accepted the waiver', async ({ server }) => {
    await expectRejection(
      replacePassenger(server, (await bookFamily(server)).id, 'passenger-0'),
      'change_not_allowed',
      { reason: 'is_signer' },
    );
  });

  test('is refused beyond half of the party, rounded down', async ({ server }) => {
    const { id } = await server.trekker.bookSlot(FUTURE_SLOT.id, createParty(3));
    await replacePassenger(server, id, 'passenger-1');
    await expectRejection(
      replacePassenger(server, id, 'passenger-2', createPassenger(8)),
      'change_not_allowed',
      { reason: 'replacement_limit' },
    );
  });

  test('is refused for a newcomer with a blocking answer', async ({ server }) => {
    const replacement = createReplacement((await bookFamily(server)).id, 'passenger-3');
    replacement.statement.answers.recentSurgery = true;
    await expectRejection(server.trekker.call('replacePassenger', replacement), 'declarations_invalid', {
      reason: 'blocked',
    });
  });

  test('is refused for a newcomer without a required ID file', async ({ server }) => {
    const newcomer = createPassenger(9, { idType: 'voter', idNumber: 'ABC1234567' });
    await expectRejection(
      replacePassenger(server, (await bookFamily(server)).id, 'passenger-3', newcomer),
      'id_document_missing',
    );
  });
});

describe('correctPassenger', () => {
  const NEW_NAME = { name: 'Asha Nayar' };
  const NEW_NUMBER = { idNumber: 'XXXXXXXX0000' };

  function correctPassenger(server, { id }, changes) {
    return server.trekker.call('correctPassenger', { bookingId: id, passenger: createPassenger(0, changes) });
  }

  test.for([NEW_NAME, NEW_NUMBER])(
    'applies %j on the day, and keeps the declarations',
    async (changes, { server }) => {
      const booking = await server.trekker.bookSlot(TODAY_SLOT.id);
      expect((await correctPassenger(server, booking, changes)).booking).toMatchObject({
        passengers: [changes],
        declarationIds: booking.declarationIds,
      });
    },
  );

  test('refuses a new name and a new number in turn', async ({ server }) => {
    const booking = await server.trekker.bookSlot(TODAY_SLOT.id);
    await correctPassenger(server, booking, NEW_NAME);
    await expectRejection(
      correctPassenger(server, booking, { ...NEW_NAME, ...NEW_NUMBER }),
      'change_not_allowed',
      { reason: 'is_replacement' },
    );
  });

  test('is refused after entry', async ({ server }) => {
    const booking = await server.trekker.bookSlot(TODAY_SLOT.id);
    await server.markAtGate('entry', booking);
    await expectRejection(correctPassenger(server, booking, NEW_NAME), 'change_not_allowed');
  });
});

describe('updateTripDetails', () => {
  test('gives rescuers the new emergency contact', async ({ server }) => {
    const { id: bookingId } = await bookFamily(server);
    const emergencyContact = { name: 'Leela', phone: MOBILE_NUMBER };
    await server.trekker.call('updateTripDetails', { bookingId, emergencyContact });
    expect(await server.admin.call('readDeclarations', { bookingId })).toMatchObject({ emergencyContact });
  });

  test('keeps the fields that it is not given', async ({ server }) => {
    const { id: bookingId, emergencyContact } = await bookFamily(server);
    const { booking } = await server.trekker.call('updateTripDetails', { bookingId, vehicle: VEHICLE });
    expect(booking).toMatchObject({ vehicle: VEHICLE, emergencyContact });
  });
});
