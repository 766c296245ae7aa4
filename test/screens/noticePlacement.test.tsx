import { screen } from '@testing-library/react-native';
import { DAY_MS, getStartOfDay } from '@/domain/common/time';
import { createParty } from '../../dev/sample/party';
import { NOW } from '../support/builders';
import { collections } from './support/fakeFirestore';
import { openBookingStep } from './support/interactions';
import { renderApp } from './support/renderApp';
import { BOOKING, NOTICE } from './support/sampleState';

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
