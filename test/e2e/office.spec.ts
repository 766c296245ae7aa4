import { expect } from '@playwright/test';
import { createActor } from '../../dev/sample/Actor';
import { FAMILY, FUTURE_SLOT, MOBILE_NUMBER } from '../support/builders';
import { downloadFrom } from './support/files';
import { test } from './support/fixtures';

test.describe('the office', { tag: '@office' }, () => {
  let booking;
  let phone;

  test.beforeEach(async ({ stack, actors, openPhone }) => {
    booking = await (await createActor(stack, MOBILE_NUMBER)).bookSlot(FUTURE_SLOT.id, FAMILY);
    phone = await openPhone(actors.admin, { urlPath: `/admin/slots?date=${FUTURE_SLOT.date}` });
  });

  test("finds a caller's booking by phone number, and cancels it", async () => {
    await phone.tapButton('Find a booking');
    await phone.fillField('Name, phone, e-mail or booking ID', '098470 12345');
    await phone.tapButton('Search');
    await phone.tapButton(/^Asha Nair/);
    await phone.tapButton('Cancel');
    await phone.findRole('textbox', /^Reason/).fill('Illness');
    await phone.tapButton('Cancel and refund ₹3,500');
    await expect(phone.findText(/Cancelled a booking with a full refund .*: Illness/)).toBeVisible();
  });

  test("opens a slot's list, and resends a ticket", async () => {
    await phone.tapButton(/^6:00 AM, 4 booked/);
    await phone.tapButton(/^Asha Nair/);
    await phone.tapButton('Resend ticket');
    await expect(phone.findText(/^Your ticket: Meesapulimala/)).toBeVisible();
  });

  test("downloads a day's manifest", async () => {
    expect(String(await downloadFrom(phone, 'Manifest CSV'))).toContain(
      'Ravi Menon,12,Aadhaar ending 2347,With Asha Nair',
    );
  });

  test('sees the takings, and downloads them with their Razorpay IDs', async () => {
    await phone.tapButton('Menu');
    await phone.tapButton('Takings');
    await phone.findText('₹3,500').waitFor();
    expect(String(await downloadFrom(phone, 'Payments and refunds as CSV'))).toContain(booking.paymentRef);
  });

  test('closes one slot after a preview', async () => {
    await phone.tapButton('Close the 6:00 AM slot');
    await phone.fillField('Reason', 'No guide');
    await phone.tapButton('Preview closure');
    await phone.findText('₹3,500').waitFor();
    await phone.tapButton('Close and refund');
    await expect(phone.findText('This slot is closed')).toBeVisible();
  });

  test('reaches a past month', async () => {
    await phone.tapButton('Previous month');
    await expect(phone.findText('December 2029')).toBeVisible();
  });
});
