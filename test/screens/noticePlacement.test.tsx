import { screen } from '@testing-library/react-native';
import { DAY_MS, getStartOfDay } from '@/domain/common/time';
import { createParty } from '../../dev/sample/party';
import { NOW } from '../support/builders';
import { collections } from './support/fakeFirestore';
import { expectNoText, expectText, openBookingStep } from './support/interactions';
import { renderApp } from './support/renderApp';
import { ACTIVE_BOOKING, BOOKING, NOTICE } from './support/sampleState';

const NOTICE_CARD = 'Info · Wildlife: Carry water';

test('a notice marks only the dates that it covers in the slot picker', async () => {
  collections.notices = { notice: { ...NOTICE, endsAt: getStartOfDay(NOW) + 3 * DAY_MS } };
  await renderApp('/book');
  expect(screen.getAllByLabelText(/has a notice/)).toHaveLength(1);
});

test('a notice appears on Review', async () => {
  await openBookingStep('/book/review', createParty(1));
  expect(screen.getByLabelText(NOTICE_CARD)).toBeOnTheScreen();
});

test('a notice appears on the ticket', async () => {
  await renderApp(`/ticket/${BOOKING.id}`);
  expect(screen.getByLabelText(NOTICE_CARD)).toBeOnTheScreen();
});

describe("a critical notice for one of an account's trips", () => {
  beforeEach(() => {
    const { startsAt } = BOOKING;
    collections.notices = {
      notice: { ...NOTICE, severity: 'critical', startsAt, endsAt: startsAt + DAY_MS },
    };
  });

  test("has a banner on that trip's ticket", async () => {
    await renderApp(`/ticket/${BOOKING.id}`);
    expectText('Critical for your trip');
  });

  test('has no banner on the other ticket', async () => {
    await renderApp(`/ticket/${ACTIVE_BOOKING.id}`);
    expectNoText('Critical for your trip');
  });
});
