import { expect } from '@playwright/test';
import { createActor } from '../../dev/sample/Actor';
import { createParty } from '../../dev/sample/party';
import { FUTURE_SLOT, MOBILE_NUMBER } from '../support/builders';
import { test } from './support/fixtures';

test.describe('the waiting list', { tag: '@waitlist' }, () => {
  let phone;
  let cancelOtherBooking;

  test.beforeEach(async ({ stack, actors, openPhone }) => {
    await actors.admin.call('setQuota', { slotId: FUTURE_SLOT.id, quota: 6 });
    const otherUser = await createActor(stack, MOBILE_NUMBER);
    const { id: bookingId } = await otherUser.bookSlot(FUTURE_SLOT.id, createParty(6));
    cancelOtherBooking = () => otherUser.call('cancelBooking', { bookingId, expectedRefund: 0 });
    phone = await openPhone(actors.trekker, { urlPath: '/book' });
    await phone.selectOption('6 people');
    await phone.selectOption(/^Tuesday 15 January/);
    await phone.tapButton('Tell me when 6 places open');
    await phone.findText('Number 1 on the waiting list').waitFor();
    await phone.tapTab('Trips');
  });

  test('leads from an offer to a hold', async () => {
    await cancelOtherBooking();
    await phone.tapButton('Book these places');
    await expect(phone.findText(/6 places held for 1[45]:/)).toBeVisible();
  });

  test('can be left from Trips', async () => {
    await phone.tapButton('Leave the list');
    await phone.findText('If you join again').waitFor();
    await phone.tapButton('Leave the list');
    await expect(phone.findText('No trips yet')).toBeVisible();
  });

  test('is counted for the administrator', async ({ actors, openPhone }) => {
    const adminPhone = await openPhone(actors.admin, { urlPath: `/admin/slots?date=${FUTURE_SLOT.date}` });
    await expect(adminPhone.findText('1 group waiting (6 people)')).toBeVisible();
  });
});

test.describe('an account that is deleted elsewhere', { tag: '@waitlist' }, () => {
  test('is cleared from an open app', async ({ actors, openPhone }) => {
    const phone = await openPhone(actors.trekker, { urlPath: '/profile' });
    await phone.findText('Saved passengers').waitFor();
    await actors.trekker.call('deleteAccount', {});
    await expect(phone.findText('You are not signed in')).toBeVisible();
  });

  test('is cleared when the app next starts', async ({ stack, actors, openPhone }) => {
    const phone = await openPhone(actors.trekker, { urlPath: '/metadata.json' });
    await actors.trekker.call('deleteAccount', {});
    await stack.context.auth.deleteUsers([actors.trekker.userId]);
    await phone.openPath('/profile');
    await expect(phone.findText('You are not signed in')).toBeVisible();
  });
});

test(
  '"Change number or e-mail" keeps what was typed',
  { tag: '@waitlist' },
  async ({ actors, openPhone }) => {
    const phone = await openPhone(undefined, { urlPath: '/sign-in' });
    await phone.fillField('Mobile number or e-mail', actors.trekker.contact);
    await phone.tapButton('Send code');
    await phone.tapButton('Change number or e-mail');
    await expect(phone.findRole('textbox', 'Mobile number or e-mail')).toHaveValue(actors.trekker.contact);
  },
);
