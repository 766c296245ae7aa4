import { expect } from '@playwright/test';
import { createParty, NEGATIVE_ANSWERS } from '../../dev/sample/party';
import { FUTURE_SLOT } from '../support/builders';
import {
  acceptWaiverAndContinue,
  ADULT,
  answerQuestion,
  declareNoConditions,
  navigateToDeclarations,
  navigateToReview,
  openTicket,
  submitPayment,
} from './support/bookingSteps';
import { findPrintedDocument } from './support/files';
import { test } from './support/fixtures';

test.describe('declaring', { tag: '@declarations' }, () => {
  test('the emergency contact is remembered in Profile', async ({ actors, openPhone }) => {
    const phone = await openPhone(actors.trekker);
    await navigateToDeclarations(phone);
    await declareNoConditions(phone, ADULT);
    await phone.fillField("Contact's name", 'Meera Nair');
    await phone.fillField("Contact's phone", '098470 12345');
    await acceptWaiverAndContinue(phone);
    await submitPayment(phone);
    await phone.findText('Saved on this phone').waitFor();
    await phone.tapButton('Back');
    await phone.tapTab('Profile');
    await expect(phone.findRole('button', 'Emergency contact, Meera Nair')).toBeVisible();
  });
});

test.describe('the record', { tag: '@declarations' }, () => {
  test('shows the advice and the note after an offline restart', async ({ actors, openPhone }) => {
    const phone = await openPhone(actors.trekker);
    await navigateToDeclarations(phone);
    await answerQuestion(phone, 'Asthma?', 'Yes');
    await phone.fillField('Note for rescuers (optional)', 'Inhaler in the top pocket');
    await phone.tapButton('None of the others apply');
    await acceptWaiverAndContinue(phone);
    await submitPayment(phone);
    await phone.page.waitForFunction(() =>
      Object.keys(localStorage).some((key) => key.includes('/declarations/')),
    );

    await phone.setOffline(true);
    await phone.restart('/trips');
    await phone.tapButton(/Confirmed$/);
    await phone.tapButton(/^Declarations/);
    await expect(phone.findRole('group', ADULT.name)).toContainText(
      /Carry your reliever inhaler.*Inhaler in the top pocket/,
    );
  });

  test('prints the waiver with its signer', async ({ actors, openPhone }) => {
    const booking = await actors.trekker.bookSlot(FUTURE_SLOT.id, createParty(2));
    const phone = await openPhone(actors.trekker);
    await phone.openPath(`/ticket/${booking.id}/declarations`);
    await phone.tapButton('Save as PDF');
    await expect(findPrintedDocument(phone)).toContainText(
      /7\. Responsibility[^]*Accepted by Asha Nair on .* for Asha Nair and Ravi Menon/,
    );
  });

  test('a new blocking answer shows on the ticket as Not cleared, without the reason', async ({
    actors,
    openPhone,
  }) => {
    const phone = await openPhone(actors.trekker);
    await openTicket(phone, await actors.trekker.bookSlot(FUTURE_SLOT.id, createParty(2)));
    await phone.tapButton(/^Declarations/);
    await phone.tapButton('Update health answers for Ravi Menon');
    await answerQuestion(phone, 'Surgery in the last six months?', 'Yes');
    await phone.tapButton('Save answers');
    await phone.findText('Revision 2').waitFor();
    await phone.tapButton('Back');
    await expect(phone.findRole('button', 'Remove Ravi Menon')).toBeVisible();
    await expect(phone.findText('Not cleared')).toBeVisible();
    await expect(phone.findText(/surgery/i)).toBeHidden();
  });
});

test.describe('the administrator', { tag: '@declarations' }, () => {
  test('publishes a form, and a trekker in mid-booking answers only what changed', async ({
    actors,
    openPhone,
  }) => {
    const phone = await openPhone(actors.trekker);
    await navigateToReview(phone);

    const adminPhone = await openPhone(actors.admin);
    await adminPhone.tapButton('Menu');
    await adminPhone.tapButton('Declaration form');
    await adminPhone.tapButton('Edit the form');
    await adminPhone.tapButton('Add a question');
    await adminPhone.findRole('group', 'Question 9').waitFor();
    await adminPhone.fillField('Wording', 'Vertigo?');
    await adminPhone.fillField('Why we ask', 'The ridge is exposed.');
    await adminPhone.fillField('Shown after a yes', 'Walk on the inner side.');
    await adminPhone.tapButton('Preview and publish');
    await adminPhone.tapButton('Publish version 2');
    await adminPhone.findText('Version 2 (current)').waitFor();

    await phone.tapButton('Answer the health questions for Asha Nair');
    await answerQuestion(phone, 'Vertigo?', 'No');
    await acceptWaiverAndContinue(phone);
    await expect(phone.findRole('button', 'Pay ₹1,000')).toBeEnabled();
  });

  test('looks up declarations by booking ID', async ({ actors, openPhone }) => {
    const { id: bookingId } = await actors.trekker.bookSlot(FUTURE_SLOT.id);
    await actors.trekker.call('updateHealthAnswers', {
      bookingId,
      passengerId: 'passenger-0',
      baseRevision: 1,
      answers: { ...NEGATIVE_ANSWERS, diabetes: true },
      rescuerNote: '',
    });
    const phone = await openPhone(actors.admin);
    await phone.openPath('/admin/declarations');
    await phone.fillField('Name, phone, e-mail or booking ID', bookingId.toLowerCase());
    await phone.tapButton('Search');
    await phone.tapButton(/^Asha Nair/);
    await phone.tapButton('Read declarations');
    await expect(phone.findText('Diabetes? Yes')).toBeVisible();
  });
});
