import { expect } from '@playwright/test';
import { HOUR_MS } from '@/domain/common/time';
import { createNotice, FAMILY, NOW, SIGHTING } from '../support/builders';
import { advanceTime, test } from './support/fixtures';
import { lookUpBooking, markEntry, openGate, pollStatuses } from './support/gateSteps';
import { enterTrail } from './support/sosSteps';

test.describe('the gate counts people', { tag: '@headcount' }, () => {
  let booking;
  let phone;
  const untick = (name) => phone.findRole('checkbox', name).click();

  test.beforeEach(async ({ actors, openPhone }) => {
    booking = await actors.trekker.bookSlot('20300110-0830', FAMILY);
    phone = await openGate(openPhone, actors);
    await phone.findText('0 of 4 arrived').waitFor();
  });

  test('in and out in parts, with no signal', async ({ stack }) => {
    await phone.setOffline(true);
    await lookUpBooking(phone, booking);
    await untick("Joseph D'Souza");
    await markEntry(phone);
    await phone.findText('3 of 4 arrived').waitFor();

    await lookUpBooking(phone, booking);
    await phone.findText('Already entered').waitFor();
    await markEntry(phone);

    await phone.selectOption('Exit');
    await lookUpBooking(phone, booking);
    await untick('Fathima Beevi');
    await untick("Joseph D'Souza");
    await phone.tapButton('Mark exit');
    await phone.findText('Asha Nair: 2 back, 2 still out').waitFor();
    await phone.setOffline(false);
    await expect
      .poll(async () => (await stack.context.database.get('bookings', booking.id)).onTrailIds)
      .toEqual(['passenger-2', 'passenger-3']);
  });

  test('and needs an adult for a child whose own has not come', async () => {
    await lookUpBooking(phone, booking);
    await untick('Asha Nair');
    await expect(phone.findRole('button', 'Mark entry')).toBeDisabled();
    await phone.selectOption('Fathima Beevi');
    await expect(phone.findRole('button', 'Mark entry')).toBeEnabled();
  });

  test('and undoes a mark', async () => {
    await lookUpBooking(phone, booking);
    await markEntry(phone);
    await phone.tapButton('Undo');
    await lookUpBooking(phone, booking);
    await expect(phone.findText('Valid ticket')).toBeVisible();
  });

  test('and shows the slot and a critical warning beside the verdict', async ({ actors }) => {
    const content = createNotice({
      type: 'wildlife',
      severity: 'critical',
      title: 'Elephants near Summit',
      sighting: SIGHTING,
    });
    await actors.admin.call('saveNotice', {
      requestId: 'request-1',
      noticeId: 'notice-1',
      baseRevision: 0,
      content,
      shouldNotify: true,
    });
    await lookUpBooking(phone, booking);
    await expect(phone.findText(/8:30 AM slot: 3 h .* early/)).toBeInViewport();
    await expect(phone.findText('Elephants near Summit')).toBeInViewport();
  });

  test('and admits a group that it finds by name', async ({ stack }) => {
    await phone.tapButton(/^Today/);
    await phone.findRole('searchbox', /^Name, phone/).fill('dsouza');
    await phone.tapButton(/^Admit /);
    await phone.tapButton('Mark entry');
    await pollStatuses(stack, [booking]).toEqual(['entered']);
  });
});

test(
  "the administrator finds an overdue group's position, and confirms it safe",
  { tag: '@headcount' },
  async ({ stack, actors, openPhone }) => {
    const booking = await enterTrail(actors);
    await actors.trekker.call('recordPings', {
      bookingId: booking.id,
      positions: [{ lat: 10.0931, lon: 77.1972, accuracyM: 12, at: NOW }],
    });
    await advanceTime(stack, 9 * HOUR_MS);
    const phone = await openPhone(actors.admin, { urlPath: '/admin/sos' });
    await phone.tapButton(/Overdue$/);
    await expect(phone.findText(/^Asha Nair, 9 h .*ago: 10\.09310, 77\.19720/)).toBeVisible();
    await phone.tapButton('Confirm safe');
    await phone.fillField('How do you know?', 'Spoke to Asha');
    await phone.tapButton('Record as confirmed safe');
    await pollStatuses(stack, [booking]).toEqual(['exited']);
  },
);
