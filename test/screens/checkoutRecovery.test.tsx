import { screen } from '@testing-library/react-native';
import { createPendingBooking } from '@/domain/booking/bookingFormat';
import { AppError } from '@/domain/common/errors';
import { MINUTE_MS } from '@/domain/common/time';
import { FUTURE_SLOT, NOW } from '../support/builders';
import { listCalls, operationHandlers } from './support/fakeCallables';
import { collections } from './support/fakeFirestore';
import { expectNoText, expectText, publishCollections, tap } from './support/interactions';
import { advanceTimers, renderApp } from './support/renderApp';

const HELD_BOOKING = { ...createPendingBooking('HJKMNPQR', 'user-1', FUTURE_SLOT, 2, NOW), version: 1 };
const CHECKED_BOOKING = {
  ...HELD_BOOKING,
  status: 'expired',
  pendingPayment: { orderId: 'order_1', amount: 200_000 },
};

describe('a hold that only the server knows', () => {
  beforeEach(async () => {
    collections.bookings = { held: HELD_BOOKING };
    collections.slots.future = { ...FUTURE_SLOT, booked: 48, held: 2 };
    await renderApp('/book');
  });

  test("shows as the user's own, not as full", () => {
    expectText('Held for you');
  });

  test('is no longer in progress once it has expired', async () => {
    await advanceTimers(16 * MINUTE_MS);
    expectText('Your hold has ended');
  });
});

describe('a pending payment that only the server knows', () => {
  beforeEach(() => {
    collections.bookings = { checked: CHECKED_BOOKING };
    operationHandlers.verifyPayment = ({ isAbandoned }) =>
      isAbandoned
        ? { outcome: 'unpaid', booking: { ...CHECKED_BOOKING, version: 2, pendingPayment: null } }
        : { outcome: 'pending', booking: CHECKED_BOOKING };
  });

  test('is listed in Trips as being checked', async () => {
    await renderApp('/trips');
    expectText('Checking payment');
  });

  test('is named with its amount and booking ID', async () => {
    await renderApp('/ticket/HJKMNPQR');
    expectText('₹2,000 for booking HJKM-NPQR');
  });

  test('is checked with backoff', async () => {
    await renderApp('/trips');
    await advanceTimers(5 * MINUTE_MS);
    expect(listCalls('verifyPayment').length).toBeLessThan(15);
  });

  test('can be abandoned', async () => {
    await renderApp('/ticket/HJKMNPQR');
    await tap('I did not pay, try again');
    expectNoText('Checking payment');
  });

  test('is mentioned before a sign-out', async () => {
    await renderApp('/profile');
    await tap('Sign out');
    expectText('Do not pay again');
  });
});

test('Past lists only the latest lapsed hold', async () => {
  collections.bookings = {
    first: { ...HELD_BOOKING, id: 'AAAAAAAA', status: 'expired', createdAt: NOW - 1 },
    second: { ...HELD_BOOKING, status: 'expired' },
  };
  await renderApp('/trips');
  await tap('Past');
  expect(screen.getAllByText('Expired')).toHaveLength(1);
});

test('a lack of capacity stops being reported when capacity returns', async () => {
  collections.slots = { [FUTURE_SLOT.id]: { ...FUTURE_SLOT, booked: 49 } };
  operationHandlers.createHold = () => Promise.reject(new AppError('insufficient_capacity', { count: 1 }));
  await renderApp('/book');
  await tap('2 people');
  await tap(/1 of 50 left/);
  expectText('Only 1 place left');
  collections.slots = { [FUTURE_SLOT.id]: FUTURE_SLOT };
  await publishCollections();
  expectNoText('Only 1 place left');
});
