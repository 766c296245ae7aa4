import { act, screen } from '@testing-library/react-native';
import { ROUTES } from '@/app/routes';
import { useDraftStore } from '@/core/booking/draftStore';
import { HOLD_DURATION_MS } from '@/domain/booking/booking';
import { FUTURE_SLOT, NOW } from '../support/builders';
import { listScreens } from '../support/screenCatalog';
import { renderApp } from './support/renderApp';
import { ACTIVE_BOOKING, BOOKING, NOTICE } from './support/sampleState';

const SCREENS = listScreens({
  bookingId: BOOKING.id,
  activeBookingId: ACTIVE_BOOKING.id,
  noticeId: NOTICE.id,
  sosId: 'sos-1',
});
const HOLD = {
  bookingId: 'HHHHHHHH',
  slotId: FUTURE_SLOT.id,
  startsAt: FUTURE_SLOT.startsAt,
  count: 2,
  expiresAt: NOW + HOLD_DURATION_MS,
};

test('the screen catalog lists every route', () => {
  expect(
    Object.values(SCREENS)
      .flat()
      .map(([name]) => name)
      .toSorted(),
  ).toEqual(Object.keys(ROUTES).toSorted());
});

describe.each(Object.keys(SCREENS))('as %s', (role) => {
  test.each(SCREENS[role])('%s renders its content', async (_name, urlPath, readyText) => {
    await renderApp(urlPath, role === 'booker' ? 'trekker' : role);
    if (role === 'booker')
      await act(() => useDraftStore.update({ hold: HOLD, passengers: BOOKING.passengers }));
    // A text field's visible label is hidden from screen readers, because the input has the same name.
    expect(
      screen.getAllByText(readyText, { exact: false, includeHiddenElements: true })[0],
    ).toBeOnTheScreen();
  });
});
