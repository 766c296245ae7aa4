import { expect } from '@playwright/test';
import { formatPeople } from '@/domain/common/text';
import { formatDate, formatTime } from '@/domain/common/time';
import { FUTURE_SLOT } from '../../support/builders';
import type { Phone } from '../../support/Phone';
import { decodeQrImage } from '../../support/qrImages';

export const ADULT = { name: 'Asha Nair', age: 34, idNumber: '2341 2341 2346' };
export const SECOND_ADULT = { name: 'Ravi Menon', age: 36, idNumber: '9999 4105 7058' };
export const MINOR = { name: 'Meenu', age: 12, idNumber: '9999 7165 8847' };

export async function tapSlot(phone: Phone, slot = FUTURE_SLOT) {
  await phone.selectOption(new RegExp(`^${formatDate(slot.date, 'cccc d LLLL')}`));
  await phone.tapButton(new RegExp(`^${formatTime(slot.startsAt)}`));
}

export async function selectSlot(phone: Phone, count = 1, slot = FUTURE_SLOT) {
  await phone.tapTab('Book');
  if (count > 6) await phone.selectOption('7 or more people');
  await phone.selectOption(formatPeople(count));
  await tapSlot(phone, slot);
}

export async function fillPassengerForm(
  phone: Phone,
  { name, age, country = '', idType = 'Aadhaar', idNumber = '2341 2341 2346' },
) {
  await phone.fillField('Full name', name);
  await phone.fillField('Age', String(age));
  await phone.selectOption('Female');
  if (country) {
    await phone.tapButton(/^Nationality/);
    await phone.fillField('Search countries', country.slice(0, 4).toLowerCase());
    await phone.tapButton(country);
  }
  await phone.selectOption(idType);
  await phone.fillField('ID number', idNumber);
}

export function openPassengerForm(phone: Phone) {
  return phone.page
    .getByRole('button', { name: /^Add (passenger \d|another passenger)/ })
    .first()
    .click();
}

/** Adds the passengers who fill the hold. */
export async function addPassengers(phone: Phone, ...passengers) {
  await openPassengerForm(phone);
  for (const passenger of passengers) {
    await expect(phone.findRole('textbox', 'Full name')).toBeEmpty();
    await fillPassengerForm(phone, passenger);
    await phone.tapButton(/^(Done|Save and add next)$/);
  }
  await phone.findRole('button', `Remove ${passengers.at(-1).name}`).waitFor();
}

export async function chooseFile(phone: Phone, buttonName: string, file) {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tapButton(buttonName)]);
  await chooser.setFiles(file);
}

export async function continueToDeclarations(phone: Phone) {
  await phone.tapButton('Continue');
  await phone.tapButton('Continue without a vehicle');
}

export async function navigateToDeclarations(phone: Phone, passengers = [ADULT], slot = FUTURE_SLOT) {
  await selectSlot(phone, passengers.length, slot);
  await addPassengers(phone, ...passengers);
  await continueToDeclarations(phone);
}

export async function declareNoConditions(phone: Phone, { name, age }) {
  const card = phone.findRole('group', name);
  if (age < 18) {
    await card.getByRole('radio', { name: ADULT.name }).click();
    await card.getByRole('radio', { name: 'Parent' }).click();
  }
  await card.getByRole('button', { name: 'None of these apply' }).click();
}

export function answerQuestion(phone: Phone, question: string, answer: 'Yes' | 'No') {
  return phone.findRole('radiogroup', question).getByRole('radio', { name: answer }).click();
}

export async function acceptWaiverAndContinue(phone: Phone) {
  await phone.findRole('checkbox', /have read the waiver/).click();
  await phone.tapButton('Continue');
}

export async function navigateToReview(phone: Phone, passengers = [ADULT], slot = FUTURE_SLOT) {
  await navigateToDeclarations(phone, passengers, slot);
  for (const passenger of passengers) await declareNoConditions(phone, passenger);
  await acceptWaiverAndContinue(phone);
}

export async function submitPayment(phone: Phone, outcome: 'Succeed' | 'Fail' | 'Hang' = 'Succeed') {
  await phone.tapButton(/^Pay ₹/);
  await phone.tapButton(outcome);
}

/** Waits for the full Ticket screen, which replaces the start-up pass, before taking the screenshot. */
export async function captureQrCode(phone: Phone) {
  await expect(phone.findRole('button', 'Share as a picture')).toBeVisible();
  return phone.findRole('img', 'Ticket QR code').screenshot();
}

export async function readQrCode(phone: Phone) {
  return decodeQrImage(await captureQrCode(phone));
}

export async function openTicket(phone: Phone, booking) {
  await phone.openPath(`/ticket/${booking.id}`);
  await expect(phone.findText('Saved on this phone')).toBeVisible();
}
