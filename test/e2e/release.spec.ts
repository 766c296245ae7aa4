import { expect } from '@playwright/test';
import { createActor } from '../../dev/sample/Actor';
import { createParty } from '../../dev/sample/party';
import { FAMILY, FUTURE_SLOT, MOBILE_NUMBER, SIGHTING, TODAY_SLOT } from '../support/builders';
import {
  acceptWaiverAndContinue,
  ADULT,
  answerQuestion,
  declareNoConditions,
  fillPassengerForm,
  MINOR,
  navigateToDeclarations,
  openTicket,
  submitPayment,
} from './support/bookingSteps';
import { test } from './support/fixtures';
import { auditScreen } from './support/screenAudit';
import { seedScreens } from './support/seedScreens';
import { enterTrail, holdSosButton, LOCATION_OPTIONS } from './support/sosSteps';

async function auditWhenVisible(phone, name, readyText) {
  await phone.findText(readyText).scrollIntoViewIfNeeded();
  await auditScreen(phone, name);
}

test.describe('accessibility and layout', { tag: '@release' }, () => {
  test.slow();

  for (const role of ['guest', 'trekker', 'booker', 'gate', 'admin']) {
    test(`every ${role} screen`, async ({ stack, actors, openPhone }) => {
      const screens = await seedScreens(stack, actors);
      const phone = await openPhone({ ...actors, booker: actors.trekker }[role], {
        ...LOCATION_OPTIONS,
        permissions: ['geolocation', 'camera'],
      });
      if (role === 'booker') await navigateToDeclarations(phone, [ADULT, MINOR]);
      for (const [name, urlPath, readyText] of screens[role]) {
        await phone.openPath(urlPath);
        await auditWhenVisible(phone, name, readyText);
      }
    });
  }

  test('empty and offline states', async ({ stack: _stack, openPhone }) => {
    const phone = await openPhone();
    for (const [tab, readyText] of [
      ['Explore', 'has not opened'],
      ['Trips', 'No trips yet'],
      ['Alerts', 'No alerts'],
      ['Profile', 'not signed in'],
    ]) {
      await phone.tapTab(tab);
      await auditWhenVisible(phone, `${tab}Empty`, readyText);
    }
    await phone.setOffline(true);
    await phone.tapTab('Book');
    await auditWhenVisible(phone, 'BookOffline', 'Connect to book');
  });

  test('booking states', async ({ actors, openPhone }) => {
    const phone = await openPhone(actors.trekker);
    await navigateToDeclarations(phone, [ADULT, MINOR]);
    await answerQuestion(phone, 'Pregnant?', 'Yes');
    await auditWhenVisible(phone, 'DeclarationBlocked', 'We are sorry');
    await phone.tapButton('Replace this person');
    await fillPassengerForm(phone, { ...ADULT, age: 70, idType: 'Voter ID', idNumber: '1' });
    await phone.tapButton('Done');
    await phone.findText('Choose file').scrollIntoViewIfNeeded();
    await auditWhenVisible(phone, 'PassengerErrors', 'A voter ID has');
    await phone.tapButton('Back');
    await phone.tapButton('Discard');
    await phone.tapButton('Correct the answer');
    await declareNoConditions(phone, ADULT);
    await auditWhenVisible(phone, 'DeclarationMinor', 'Who is responsible');
    await declareNoConditions(phone, MINOR);
    await auditWhenVisible(phone, 'DeclarationWaiver', '2 of 2 declared');
    await acceptWaiverAndContinue(phone);
    await auditWhenVisible(phone, 'ReviewComplete', 'Child fare');
    await submitPayment(phone, 'Hang');
    await auditWhenVisible(phone, 'CheckingPayment', 'Checking payment');
  });

  test('the cancellation sheet', async ({ actors, openPhone }) => {
    const phone = await openPhone(actors.trekker);
    await openTicket(phone, await actors.trekker.bookSlot(FUTURE_SLOT.id, createParty(2)));
    await phone.tapButton('Cancel');
    await auditWhenVisible(phone, 'CancelSheet', '100% refund');
    await phone.tapButton(/^Cancel and refund/);
    await auditWhenVisible(phone, 'TicketCancelled', /^Refunded$/);
  });

  test("a group's ticket, for its organiser and a companion", async ({ stack, actors, openPhone }) => {
    const booking = await actors.trekker.bookSlot(FUTURE_SLOT.id, FAMILY);
    const code = await actors.trekker.invitePassenger(booking.id, 'passenger-2');
    const account = await createActor(stack, MOBILE_NUMBER);
    const friend = await openPhone(account, { urlPath: `/join/${code}` });
    await answerQuestion(friend, 'Pregnant?', 'Yes');
    await auditWhenVisible(friend, 'JoinForm', 'The reason stays private');
    await account.acceptInvitation(code, { pregnancy: true });

    const phone = await openPhone(actors.trekker, { urlPath: `/ticket/${booking.id}` });
    await actors.trekker.invitePassenger(booking.id, 'passenger-3');
    await auditWhenVisible(phone, 'TicketGroup', /^Code /);
    await phone.tapButton(/^Ravi Menon/);
    await auditWhenVisible(phone, 'PassengerActions', 'For a typing mistake');
    await phone.tapButton(/^Replace,/);
    await fillPassengerForm(phone, { name: 'Zoya Khan', age: 28 });
    await phone.tapButton('Continue');
    await auditWhenVisible(phone, 'ReplacementDeclaration', 'Leaves this booking');
    await auditWhenVisible(
      await openPhone(account, { urlPath: `/ticket/${booking.id}` }),
      'TicketCompanion',
      'Your emergency contact',
    );
  });

  test('the waiting list', async ({ actors, openPhone }) => {
    await actors.admin.call('setQuota', { slotId: FUTURE_SLOT.id, quota: 1 });
    await actors.admin.bookSlot(FUTURE_SLOT.id);
    const phone = await openPhone(actors.trekker, { urlPath: '/book' });
    await phone.selectOption(/^Tuesday 15 January/);
    await auditWhenVisible(phone, 'WaitlistPrompt', 'Tell me when');
    await phone.tapButton(/^Tell me when/);
    await phone.findText('Number 1').waitFor();
    await phone.tapTab('Trips');
    await actors.admin.call('setQuota', { slotId: FUTURE_SLOT.id, quota: 2 });
    await auditWhenVisible(phone, 'WaitlistOffer', 'Book these places');
  });

  test("the administrator's cards and sheets", async ({ stack, actors, openPhone }) => {
    Object.assign(stack.fakes.processor, {
      isRefusingRefunds: true,
      refundRefusal: 'The payment is more than 6 months old',
    });
    await actors.admin.call('cancelForOffice', {
      bookingId: (await actors.trekker.bookSlot(FUTURE_SLOT.id)).id,
      reason: 'Illness',
    });
    await actors.gate.call('reportSighting', { reportId: 'report-1', sighting: SIGHTING });
    const phone = await openPhone(actors.admin, { urlPath: '/admin/notices' });
    await auditWhenVisible(phone, 'PendingReport', 'Reported, not public');
    await phone.tapTab('Slots');
    await phone.tapButton('Open Refunds');
    await auditWhenVisible(phone, 'FailedRefund', 'Why it failed');
    await phone.tapButton('Paid another way');
    await auditWhenVisible(phone, 'ReasonSheet', 'How was it paid?');
  });

  test('a gate verdict', async ({ actors, openPhone }) => {
    const booking = await actors.trekker.bookSlot(TODAY_SLOT.id, FAMILY);
    const phone = await openPhone(actors.gate);
    await phone.fillField('Booking ID', booking.id);
    await phone.tapButton('Look up');
    await phone.findRole('checkbox', 'Asha Nair').click();
    await phone.selectOption('Fathima Beevi');
    await auditWhenVisible(phone, 'Verdict', 'Valid ticket');
    await phone.tapButton('Mark entry');
    await auditWhenVisible(phone, 'LastMark', 'Undo');
    await phone.tapTab('On trail');
    await phone.tapButton(/^Exit /);
    await auditWhenVisible(phone, 'MarkSheet', 'Ready to exit');
  });

  test('an unsent SOS', async ({ actors, openPhone }) => {
    await enterTrail(actors);
    const phone = await openPhone(actors.trekker, LOCATION_OPTIONS);
    await phone.tapButton(/^You are on the trail/);
    await phone.setOffline(true);
    await holdSosButton(phone);
    await auditWhenVisible(phone, 'SosNotSent', 'Not sent');
  });
});

test(
  'a crash of the Ticket screen leaves the QR code and SOS available',
  { tag: '@release' },
  async ({ actors, openPhone }) => {
    const booking = await actors.trekker.bookSlot(TODAY_SLOT.id);
    const phone = await openPhone(actors.trekker);
    await openTicket(phone, booking);
    await phone.findRole('button', 'Trail map and SOS').waitFor();
    await phone.setOffline(true);
    await phone.page.evaluate((bookingId) => {
      const key = Object.keys(localStorage).find((name) => name.endsWith(`bookings/${bookingId}`));
      localStorage.setItem(key, localStorage.getItem(key).replace('"fareLines":[', '"fareLines":[null,'));
    }, booking.id);
    await phone.restart();

    await expect(phone.findText('This screen could not be shown')).toBeVisible();
    await expect(phone.findRole('img', 'Ticket QR code')).toBeVisible();
    await expect(phone.findRole('button', 'SOS. Hold for 3 seconds')).toBeVisible();
    expect(phone.consoleErrors.splice(0).join()).toContain('TypeError');
  },
);
