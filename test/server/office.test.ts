import { describe, expect } from 'vitest';
import { formatBookingId } from '@/domain/common/bookingId';
import { HOUR_MS } from '@/domain/common/time';
import { toSearchTerm } from '@/domain/office/office';
import { selectMatchingSummaries } from '@/domain/office/queries';
import { createParty, createPassenger } from '../../dev/sample/party';
import { SAMPLE_TREK } from '../../dev/sample/trek';
import { processWebhook } from '../../functions/src/checkout/webhook';
import { computeHmac } from '../../functions/src/common/hashing';
import { createRemoval, FAMILY, FUTURE_SLOT, MOBILE_NUMBER, TODAY_SLOT } from '../support/builders';
import { expectRejection, test } from '../support/serverFixture';

async function deliverWebhooks(server) {
  await server.fakes.processor.webhooks.flush();
  await server.drainTasks();
}

async function refundInDashboard(server, { paymentRef }, amount) {
  server.fakes.processor.webhooks.mode = 'delay';
  server.fakes.processor.createRefund(paymentRef, { amount });
  await deliverWebhooks(server);
}

async function cancelBooking(server, { id }, leadHours = 72) {
  server.now = FUTURE_SLOT.startsAt - leadHours * HOUR_MS;
  await server.trekker.call('cancelBooking', { bookingId: id, expectedRefund: 0 });
  await server.drainTasks();
}

test('a booking is found by any name, its contact or its ID, as people type them', async ({ server }) => {
  const { id } = await (await server.createUser(MOBILE_NUMBER)).bookSlot(FUTURE_SLOT.id, createParty(4));
  for (const text of ['ravi m', "D'Souza", '098470 12345', '+91 98470', formatBookingId(id).toLowerCase()]) {
    expect(
      await server.context.database.list(selectMatchingSummaries(toSearchTerm(text))),
      text,
    ).toMatchObject([{ id }]);
  }
});

describe("a booking's file", () => {
  test('has its history', async ({ server }) => {
    const { id: bookingId } = await server.trekker.bookSlot(FUTURE_SLOT.id, createParty(2));
    await server.trekker.call('removePassengers', createRemoval(bookingId, 'passenger-1'));
    await server.admin.call('cancelForOffice', { bookingId, reason: 'Booked twice' });
    expect((await server.admin.call('readBooking', { bookingId })).history.map(({ text }) => text)).toEqual([
      'Booked for 2 people',
      'Ravi Menon left the party',
      'Cancelled',
      expect.stringContaining('Booked twice'),
    ]);
  });

  test('has no full ID number', async ({ server }) => {
    const { id: bookingId } = await server.trekker.bookSlot(FUTURE_SLOT.id, [
      createPassenger(0, { idType: 'passport', idNumber: 'Z1234567' }),
    ]);
    expect(JSON.stringify(await server.admin.call('readBooking', { bookingId }))).not.toContain('Z123');
  });
});

test('the office refunds in full inside 24 hours, once', async ({ server }) => {
  const input = { bookingId: (await server.trekker.bookSlot(TODAY_SLOT.id)).id, reason: 'Illness' };
  await Promise.all([
    server.admin.call('cancelForOffice', input),
    server.admin.call('cancelForOffice', input),
  ]);
  await server.drainTasks();
  expect(server.listRefundedAmounts()).toEqual([100_000]);
});

describe('closing one slot', () => {
  async function closeFirstSlot(server) {
    await server.admin.call('closeSlot', {
      requestId: 'closure-1',
      slotId: FUTURE_SLOT.id,
      reason: 'No guide',
    });
    await server.drainTasks();
  }

  test('refunds and tells only its own bookings', async ({ server }) => {
    const otherUser = await server.createUser();
    await Promise.all([
      server.trekker.bookSlot(FUTURE_SLOT.id),
      otherUser.bookSlot('20300115-0830', createParty(2)),
    ]);
    await closeFirstSlot(server);
    expect(server.listRefundedAmounts()).toEqual([100_000]);
    expect(
      [server.trekker, otherUser].map(({ contact }) =>
        server.listSubjects(contact).some((subject) => subject.includes('closed')),
      ),
    ).toEqual([true, false]);
  });

  test('outlasts the reopening of its date', async ({ server }) => {
    await closeFirstSlot(server);
    await server.closeDates(FUTURE_SLOT.date);
    await server.drainTasks();
    await server.admin.call('reopenDate', { date: FUTURE_SLOT.date });
    await expectRejection(server.trekker.createHold(FUTURE_SLOT.id), 'slot_closed');
  });

  test('is undone by reopening it', async ({ server }) => {
    await closeFirstSlot(server);
    await server.admin.call('reopenSlot', { slotId: FUTURE_SLOT.id });
    expect((await server.trekker.bookSlot(FUTURE_SLOT.id)).status).toBe('confirmed');
  });
});

describe("a refund from the processor's dashboard", () => {
  test.for([
    [100_000, 'cancelled'],
    [20_001, 'confirmed'],
  ])('of %i paise leaves the booking %s', async ([amount, expected], { server }) => {
    const booking = await server.trekker.bookSlot(FUTURE_SLOT.id);
    await refundInDashboard(server, booking, amount);
    expect((await server.getDocument('bookings', booking.id)).status).toBe(expected);
  });

  test.for([
    [50_000, [50_000]],
    [20_000, [20_000, 30_000]],
  ])(
    'of %i paise counts towards a stuck 50%% refund, even without its webhook',
    async ([amount, expected], { server }) => {
      const { processor } = server.fakes;
      const booking = await server.trekker.bookSlot(FUTURE_SLOT.id);
      processor.isRefusingRefunds = true;
      await cancelBooking(server, booking, 30);
      processor.isRefusingRefunds = false;
      processor.createRefund(booking.paymentRef, { amount });
      await server.advanceTime(HOUR_MS);
      expect(server.listRefundedAmounts()).toEqual(expected);
    },
  );

  test("keeps the takings equal to the processor's ledger", async ({ server }) => {
    const booking = await server.trekker.bookSlot(FUTURE_SLOT.id, FAMILY);
    await refundInDashboard(server, booking, 12_345);
    await cancelBooking(server, booking, 30);
    expect(await server.getTakingsTotals()).toEqual(server.getProcessorTotals());
  });
});

test.for([
  ['an offer', { discount: 10_000 }, 45_000],
  ["a customer's fee", { fee: 2360 }, 51_180],
])(
  'a payment with %s gives a ticket, of which half is half of what was paid',
  async ([, options, expected], { server }) => {
    const { orderId } = await server.trekker.createOrder(FUTURE_SLOT.id);
    const { booking } = await server.trekker.call('verifyPayment', {
      orderId,
      receipt: server.fakes.processor.createPayment(orderId, options),
    });
    await cancelBooking(server, booking, 30);
    expect(server.listRefundedAmounts()).toEqual([expected]);
  },
);

describe('a refund that can never succeed', () => {
  const REFUSAL = 'Refund is not supported by the bank because the payment is more than 6 months old';

  async function failRefund(server) {
    Object.assign(server.fakes.processor, { isRefusingRefunds: true, refundRefusal: REFUSAL });
    await cancelBooking(server, await server.trekker.bookSlot(FUTURE_SLOT.id));
    return (await server.listDocuments('refunds'))[0];
  }

  test('is reported to the administrator at once, with the payer and the reason', async ({ server }) => {
    await failRefund(server);
    expect(server.listTexts(server.admin.contact)).toEqual([
      expect.stringContaining(`Asha Nair, asha@example.com. Reason: ${REFUSAL}`),
    ]);
  });

  test('tells the trekker how it was paid instead', async ({ server }) => {
    await server.admin.call('markRefundPaid', {
      refundId: (await failRefund(server)).id,
      method: 'Cash at the counter',
    });
    const alerts = (await server.listDocuments('alerts')).filter(({ title }) =>
      title.startsWith('Refund of'),
    );
    expect(alerts).toMatchObject([
      { title: 'Refund of ₹1,000: paid another way', body: expect.stringContaining('Cash at the counter') },
    ]);
  });
});

describe('the trek editor', () => {
  test('refuses a save that is based on an older version', async ({ server }) => {
    await server.admin.saveTrek({ farePerAdult: 120_000 });
    await expectRejection(server.admin.call('saveTrek', { ...SAMPLE_TREK, baseVersion: 1 }), 'edit_conflict');
  });

  test('logs the old and the new value', async ({ server }) => {
    await server.admin.saveTrek({ farePerAdult: 120_000 });
    expect((await server.listDocuments('auditLog')).map(({ subject }) => subject)).toContain(
      'Adult fare: ₹1,000 → ₹1,200',
    );
  });
});

test.for(['{}', 'null', 'text', '{"payload":{"payment":{"entity":[]}}}'])(
  'a signed webhook of %s is accepted and ignored',
  async (body, { server }) => {
    await expect(
      processWebhook(
        server.context,
        Buffer.from(body),
        computeHmac(server.context.getSetting('RAZORPAY_WEBHOOK_SECRET'), body),
      ),
    ).resolves.toBeUndefined();
  },
);

test('a closure of 9999-12-31 is refused as invalid input', async ({ server }) => {
  await expectRejection(server.closeDates('9999-12-31'), 'invalid_input');
});
