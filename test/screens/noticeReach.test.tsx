import { fireEvent, screen } from '@testing-library/react-native';
import { PAGE_SIZE } from '@/domain/contract/queries';
import { invokeCallable } from '@/lib/firebase/callables';
import { BOOKING, NOTICE, renderApp } from './support/renderApp';

test('Show more lists the unacknowledged bookings after the first page', async () => {
  const unacknowledged = Array.from({ length: PAGE_SIZE + 1 }, (_, index) => ({
    ...BOOKING,
    id: `id-${index}`,
  }));
  jest
    .mocked(invokeCallable)
    .mockResolvedValue({ output: { bookingCount: 30, unacknowledged }, serverTime: Date.now() });
  await renderApp(`/admin/notices/${NOTICE.id}`, 'admin');
  fireEvent.press(screen.getByLabelText('Show more'));
  expect(screen.getAllByText(/has not acknowledged/)).toHaveLength(PAGE_SIZE + 1);
});
