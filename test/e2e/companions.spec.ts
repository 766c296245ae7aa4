import { expect } from '@playwright/test';
import { createActor } from '../../dev/sample/Actor';
import { NEGATIVE_ANSWERS } from '../../dev/sample/party';
import { createRemoval, FAMILY, FUTURE_SLOT, MOBILE_NUMBER, TODAY_SLOT } from '../support/builders';
import { captureQrCode, openTicket, readQrCode } from './support/bookingSteps';
import { test } from './support/fixtures';
import { markEntry, openGate } from './support/gateSteps';
import { holdSosButton, LOCATION_OPTIONS } from './support/sosSteps';

async function confirmJoin(phone) {
  await phone.tapButton(/^None of (these|the others) apply/);
  await phone.findRole('checkbox', /^I, Fathima Beevi, have read the waiver/).click();
  await phone.tapButton('Confirm and get my ticket');
  await phone.findText('Saved on this phone').waitFor();
}

test.describe('an invited adult', { tag: '@companions' }, () => {
  let booking;
  test.beforeEach(async ({ actors }) => {
    booking = await actors.trekker.bookSlot(FUTURE_SLOT.id, FAMILY);
  });

  test('signs in from the shared link, joins, and is counted', async ({ actors, openPhone }) => {
    const organiser = await openPhone(actors.trekker, {
      urlPath: `/ticket/${booking.id}`,
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    await organiser.tapButton('Invite Fathima Beevi');
    await organiser.findText('The invitation is copied').waitFor();
    const [urlPath] = /\/join\/\w+/.exec(await organiser.page.evaluate(() => navigator.clipboard.readText()));

    const friend = await openPhone(undefined, { urlPath });
    await friend.tapButton('Sign in');
    await friend.submitSignIn(MOBILE_NUMBER);
    await confirmJoin(friend);
    await expect(organiser.findText('2 of 3 adults have confirmed')).toBeVisible();
  });

  test('joins with the typed code, and has the ticket offline', async ({ actors, openPhone }) => {
    const friend = await openPhone({ contact: MOBILE_NUMBER }, { urlPath: '/trips' });
    await friend.tapButton('Join a trip');
    await friend.fillField(
      'Invitation code',
      (await actors.trekker.invitePassenger(booking.id, 'passenger-2')).toLowerCase(),
    );
    await friend.tapButton('Continue');
    await confirmJoin(friend);
    await friend.setOffline(true);
    await friend.restart(`/ticket/${booking.id}`);
    expect(await readQrCode(friend)).toBe(booking.qrPayload);
  });

  test('keeps a blocking answer from the organiser, who can remove them', async ({
    stack,
    actors,
    openPhone,
  }) => {
    await (
      await createActor(stack, MOBILE_NUMBER)
    ).acceptInvitation(await actors.trekker.invitePassenger(booking.id, 'passenger-2'), { pregnancy: true });
    const organiser = await openPhone(actors.trekker, { urlPath: `/ticket/${booking.id}` });
    await expect(organiser.findRole('button', 'Remove Fathima Beevi')).toBeVisible();
    await organiser.tapButton(/^Declarations/);
    await expect(organiser.findRole('group', 'Fathima Beevi')).toHaveText(
      /Not clearedThey have answered for themselves\. [^.]*\.$/,
    );
  });

  test('loses the ticket when removed', async ({ stack, actors, openPhone }) => {
    const account = await createActor(stack, MOBILE_NUMBER);
    await account.acceptInvitation(await actors.trekker.invitePassenger(booking.id, 'passenger-2'));
    const friend = await openPhone(account);
    await openTicket(friend, booking);
    await actors.trekker.call('removePassengers', createRemoval(booking.id, 'passenger-2'));
    await expect(friend.findText('You are no longer on this booking')).toBeVisible();
  });
});

test(
  'a child is cleared again once another adult is named',
  { tag: '@companions' },
  async ({ actors, openPhone }) => {
    const { id: bookingId } = await actors.trekker.bookSlot(FUTURE_SLOT.id, FAMILY);
    await actors.trekker.call('updateHealthAnswers', {
      bookingId,
      passengerId: 'passenger-0',
      baseRevision: 1,
      answers: { ...NEGATIVE_ANSWERS, pregnancy: true },
      rescuerNote: '',
    });
    const phone = await openPhone(actors.trekker, { urlPath: `/ticket/${bookingId}` });
    await phone.tapButton('Name another adult');
    await phone.selectOption('Fathima Beevi');
    await phone.selectOption('Family friend');
    await phone.fillField("Parent's name", 'Asha Nair');
    await phone.fillField("Parent's phone", '98470 12345');
    await phone.findRole('checkbox', /has agreed/).click();
    await phone.tapButton('Save');
    await expect(phone.findText('1 of 4 not cleared')).toBeVisible();
  },
);

test(
  'a companion follows a booking that is moved, reduced and partly admitted, and calls for help',
  { tag: '@companions' },
  async ({ stack, actors, openPhone }) => {
    const { id: bookingId } = await actors.trekker.bookSlot(FUTURE_SLOT.id, FAMILY);
    const account = await createActor(stack, MOBILE_NUMBER);
    await account.acceptInvitation(await actors.trekker.invitePassenger(bookingId, 'passenger-2'), {
      asthma: true,
    });
    const friend = await openPhone(account, { ...LOCATION_OPTIONS, urlPath: `/ticket/${bookingId}` });
    await actors.trekker.call('removePassengers', createRemoval(bookingId, 'passenger-3'));
    await actors.trekker.call('rescheduleBooking', { bookingId, slotId: TODAY_SLOT.id, expectedAmount: 0 });
    await friend.findText(/10 Jan 2030/).waitFor();

    const gatePhone = await openGate(openPhone, actors);
    await gatePhone.restartWithCameraImage(await captureQrCode(friend));
    await gatePhone.findRole('checkbox', 'Ravi Menon').click();
    await markEntry(gatePhone);
    await friend.findText('Entered: 2 out, 1 did not enter').waitFor();
    await friend.tapButton('Active trek and SOS');
    await holdSosButton(friend);

    const adminPhone = await openPhone(actors.admin, { urlPath: '/admin/sos' });
    await adminPhone.tapButton('SOS from Fathima Beevi, open');
    await expect(
      adminPhone.findText('Asha Nair (34) and Fathima Beevi (36). Did not enter: Ravi Menon (12)'),
    ).toBeVisible();
    await adminPhone.tapButton('Show health notes and contact');
    await expect(adminPhone.findText('Their emergency contact, Leela Menon')).toBeVisible();
  },
);
