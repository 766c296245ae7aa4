import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { MINUTE_MS } from '@/domain/common/time';
import { createNotice, NOW, SIGHTING } from '../support/builders';
import { test } from './support/fixtures';
import { enterTrail, LOCATION_OPTIONS } from './support/sosSteps';

async function openActiveTrek(openPhone, actors) {
  const { id } = await enterTrail(actors);
  const phone = await openPhone(actors.trekker, { ...LOCATION_OPTIONS, urlPath: `/ticket/${id}/trek` });
  await phone.findText(/along the .* mapped route/).waitFor();
  return phone;
}

function publishNotice({ admin }, fields) {
  return admin.call('saveNotice', {
    requestId: randomUUID(),
    noticeId: randomUUID(),
    baseRevision: 0,
    content: createNotice(fields),
    shouldNotify: true,
  });
}

test("a map with tiles shows Google's logo", { tag: '@sightings' }, async ({ actors, openPhone }) => {
  const phone = await openActiveTrek(openPhone, actors);
  await expect(phone.findRole('img', 'Google Maps')).toBeVisible();
});

test.describe('wildlife', { tag: '@sightings' }, () => {
  test('is reported offline in three taps, published, and the reporter is told', async ({
    actors,
    openPhone,
  }) => {
    const phone = await openActiveTrek(openPhone, actors);
    await phone.setOffline(true);
    await phone.tapButton('Report an animal');
    await phone.selectOption('Elephants');
    await phone.tapButton('Send report');
    await phone.findText('Not sent yet').waitFor();
    await phone.setOffline(false);

    const adminPhone = await openPhone(actors.admin);
    await adminPhone.findRole('tab', 'Notices, 1 reported').click();
    await adminPhone.tapButton('Publish an advisory');
    await adminPhone.tapButton('Publish');
    await expect(phone.findText('Published as an advisory')).toBeVisible();
  });

  test('is on the map with the walker, and in words, while offline', async ({ actors, openPhone }) => {
    await publishNotice(actors, {
      type: 'wildlife',
      sighting: { ...SIGHTING, seenAt: NOW - 40 * MINUTE_MS },
    });
    const phone = await openActiveTrek(openPhone, actors);
    await phone.findText(/^Elephants, seen/).waitFor();
    await phone.setOffline(true);
    await expect(phone.findText(/^Elephants, seen 4\d min ago, about [\d.]+ km ahead$/)).toBeVisible();
    await expect(
      phone.findRole('img', /^Route map: You; Elephants, 4\d min ago; Start: Rhodo Valley; Summit$/),
    ).toBeVisible();
  });

  test('leads Explore, where routine notices are folded and Book stays in view', async ({
    actors,
    openPhone,
  }) => {
    await publishNotice(actors, {
      type: 'wildlife',
      severity: 'critical',
      title: 'Elephants near Summit',
      sighting: SIGHTING,
    });
    for (let index = 0; index < 4; index++) await publishNotice(actors, {});
    await actors.admin.call('closeDates', {
      requestId: 'monsoon',
      firstDate: '2030-06-01',
      lastDate: '2030-06-02',
      reason: 'Monsoon',
    });
    const phone = await openPhone();
    for (const text of ['Elephants near Summit', '4 routine notices, 1 coming closure', 'Book a pass'])
      await expect(phone.findText(text)).toBeInViewport();
  });
});
