import { act, fireEvent, screen } from '@testing-library/react-native';
import { updateDeclarations, updateStatement, useDraftStore } from '@/core/booking/draftStore';
import { MINUTE_MS } from '@/domain/common/time';
import { FUTURE_SLOT, NOW, OTHER_SLOT } from '../support/builders';
import { collections } from './support/fakeFirestore';
import { expectText, openBookingStep } from './support/interactions';
import { advanceTimers, renderApp } from './support/renderApp';
import { BOOKING } from './support/sampleState';

const [PASSENGER] = BOOKING.passengers;

async function openWithDraft(urlPath, { id: slotId, startsAt } = OTHER_SLOT) {
  await renderApp(urlPath);
  const hold = { bookingId: 'HJKMNPQR', slotId, startsAt, count: 1, expiresAt: NOW + 600_000 };
  await act(() => useDraftStore.update({ hold, passengers: [PASSENGER] }));
}

test.each([
  ['the same date', FUTURE_SLOT, 1],
  ['another date', OTHER_SLOT, 0],
])('Review counts the tickets that a passenger already has when booking %s', async (_, slot, expected) => {
  await openWithDraft('/book/review', slot);
  expect(screen.queryAllByText(/K7M4-9XRT, includes Asha Nair/)).toHaveLength(expected);
});

test('Review says why an earlier acceptance no longer counts', async () => {
  await openWithDraft('/book/review');
  await act(async () => updateDeclarations({ acceptanceKey: 'outdated' }));
  expect(screen.getByText(/has changed since you accepted/)).toBeOnTheScreen();
});

test('the passenger form warns that an edit voids the health answers', async () => {
  await openWithDraft(`/book/passenger?passengerId=${PASSENGER.id}`);
  await act(async () => updateStatement(PASSENGER, { rescuerNote: 'Inhaler in the lid' }));
  expect(screen.getByText(/health questions again/)).toBeOnTheScreen();
});

test('a hold that a closure voided offers other slots at once', async () => {
  collections.bookings.voided = {
    ...BOOKING,
    id: 'HJKMNPQR',
    status: 'expired',
    confirmedAt: null,
    closureNoticeId: 'notice-1',
  };
  await openWithDraft('/book/review');
  expect(screen.getByText('Nearest slots for 1 person')).toBeOnTheScreen();
});

test("a slot that the user's own hold fills is not called full", async () => {
  collections.slots.future = { ...FUTURE_SLOT, booked: 49, held: 1 };
  await openWithDraft('/book', FUTURE_SLOT);
  fireEvent.press(screen.getByLabelText(/^Tuesday 15 January/));
  expect(screen.getByText('Held for you')).toBeOnTheScreen();
});

test('the countdown warns when two minutes are left', async () => {
  await openBookingStep('/book/passengers', [PASSENGER]);
  jest.setSystemTime(NOW + 13 * MINUTE_MS);
  await advanceTimers(3000);
  expectText(/Hurry: hold ends in 1:/);
});
