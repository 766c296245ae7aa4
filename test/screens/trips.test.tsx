import { screen } from '@testing-library/react-native';
import { NOW, TODAY_SLOT } from '../support/builders';
import { collections } from './support/fakeFirestore';
import { expectText, tap } from './support/interactions';
import { renderApp } from './support/renderApp';
import { BOOKING } from './support/sampleState';

test("a cancelled trip's card shows its refund", async () => {
  const refunds = [{ id: 'refund-1', amount: 50_000, status: 'done', reason: 'cancellation' }];
  collections.bookings = { booking: { ...BOOKING, status: 'cancelled', cancelledAt: NOW, refunds } };
  await renderApp('/trips');
  await tap('Past');
  expectText('Refund of ₹500');
});

test('rescheduling does not offer a slot that is too small for the party', async () => {
  collections.slots.today = { ...TODAY_SLOT, booked: TODAY_SLOT.quota - 1 };
  await renderApp(`/ticket/${BOOKING.id}/reschedule`);
  await tap(/10 Jan/);
  expect(screen.getByLabelText(/1 of 50 left/)).toBeDisabled();
});
