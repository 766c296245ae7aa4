import { fireEvent, screen } from '@testing-library/react-native';
import { PAGE_SIZE } from '@/domain/common/query';
import { operationHandlers } from './support/fakeCallables';
import { renderApp } from './support/renderApp';
import { BOOKING, NOTICE } from './support/sampleState';

test('Show more lists the unacknowledged bookings after the first page', async () => {
  const outstanding = Array.from({ length: PAGE_SIZE + 1 }, (_, index) => ({
    name: 'Asha',
    contact: BOOKING.leadContact,
    startsAt: BOOKING.startsAt,
    bookingId: `id-${index}`,
  }));
  operationHandlers.getNoticeReach = () => ({ bookingCount: 30, outstanding });
  await renderApp(`/admin/notices/${NOTICE.id}`, 'admin');
  fireEvent.press(screen.getByLabelText('Show more'));
  expect(screen.getAllByText(/has not acknowledged/)).toHaveLength(PAGE_SIZE + 1);
});
