import { expect } from '@playwright/test';
import { MINUTE_MS, SECOND_MS } from '@/domain/common/time';
import { createNoticeContent, publishNotice } from '../../dev/sample/installation';
import { FUTURE_SLOT, NOW, TODAY_SLOT } from '../support/builders';
import { advanceTime, test } from './support/fixtures';
import { recordNotifications } from './support/notifications';

const INFO = createNoticeContent(NOW);
const CRITICAL = createNoticeContent(NOW, {
  type: 'safety',
  severity: 'critical',
  title: 'Wildfire near the trail',
});

test.describe('acceptance', { tag: '@notices' }, () => {
  test('11: with the source blocked, Explore shows the cached weather and its age', async ({
    stack,
    actors,
    openPhone,
  }) => {
    await actors.trekker.call('refreshWeather', {});
    stack.fakes.weather.mode = 'unavailable';
    await advanceTime(stack, 45 * MINUTE_MS + 10 * SECOND_MS);
    const phone = await openPhone();
    await expect.poll(() => stack.fakes.weather.requestCount).toBe(2);
    await expect(phone.findText('14°C')).toBeVisible();
    await expect(phone.findText(/Updated 4[56] min ago/)).toBeVisible();
  });

  test('12: a wildlife notice, published in five taps, reaches Explore and Alerts', async ({
    actors,
    openPhone,
  }) => {
    const phone = await openPhone(actors.trekker);
    const adminPhone = await openPhone(actors.admin);
    await adminPhone.tapTab('Notices');
    await adminPhone.tapButton('New notice');
    await adminPhone.tapButton('Elephants');
    await adminPhone.selectOption('Rhodo Valley');
    await adminPhone.tapButton('Publish');

    await expect(phone.findRole('button', 'Critical · Wildlife: Elephants near Rhodo Valley')).toBeInViewport(
      { ratio: 1 },
    );
    await phone.findRole('tab', 'Alerts, 1 unread').click();
    await phone.tapButton(/^Unread: Elephants near Rhodo Valley/);
    await expect(phone.findText('Stay at least 100 m away.')).toBeVisible();
  });
});

test.describe('publishing', { tag: '@notices' }, () => {
  test('Malayalam and markup in a title stay text in the app and in mail', async ({
    stack,
    actors,
    openPhone,
  }) => {
    const title = '<img src=x> കാട്ടുതീ & പുക';
    await actors.trekker.bookSlot(TODAY_SLOT.id);
    const phone = await openPhone();
    const adminPhone = await openPhone(actors.admin);
    await adminPhone.openPath('/admin/notice-editor');
    await adminPhone.tapButton('Wildfire');
    await adminPhone.fillField('Title', title);
    await adminPhone.findText('Touches 1 booking.').waitFor();
    await adminPhone.tapButton('Publish');

    await expect(phone.findText(title)).toBeVisible();
    await expect
      .poll(() => stack.fakes.inbox.messages.find(({ subject }) => subject === title)?.html)
      .toContain('&lt;img src=x&gt; കാട്ടുതീ &amp; പുക');
  });

  test('a tap on the map places a sighting on the route', async ({ stack, actors, openPhone }) => {
    const phone = await openPhone(actors.admin);
    await phone.openPath('/admin/notice-editor');
    await phone.tapButton('Gaur');
    await phone.findRole('img', /^Route map/).click({ force: true });
    await phone.findRole('img', /^Route map: Seen here/).waitFor();
    await phone.tapButton('Publish');
    await expect
      .poll(() => stack.context.database.list({ collection: 'notices' }))
      .toMatchObject([{ sighting: { coordinates: { lat: expect.closeTo(10.093, 2) } } }]);
  });

  test("an administrator sees another's edit before replacing it", async ({ actors, openPhone }) => {
    const notice = await publishNotice(actors.admin, INFO);
    const phone = await openPhone(actors.admin);
    await phone.openPath(`/admin/notice-editor?noticeId=${notice.id}`);
    await phone.fillField('Title', 'My edit');
    await actors.admin.call('saveNotice', {
      requestId: 'other',
      noticeId: notice.id,
      baseRevision: 1,
      content: { ...INFO, title: 'Their edit' },
      shouldNotify: false,
    });
    await phone.tapButton('Save changes');
    await expect(phone.findText('Their edit')).toBeVisible();
    await expect(phone.findRole('button', 'Replace it with mine')).toBeVisible();
  });

  test('ending a notice sends an all-clear to the feed', async ({ actors, openPhone }) => {
    const notice = await publishNotice(actors.admin, CRITICAL);
    const phone = await openPhone();
    const adminPhone = await openPhone(actors.admin);
    await adminPhone.openPath(`/admin/notices/${notice.id}`);
    await adminPhone.tapButton('End now');
    await adminPhone.tapButton('End notice');
    await phone.tapTab('Alerts');
    await expect(phone.findText(`All clear: ${CRITICAL.title}`)).toBeVisible();
  });
});

test.describe('reading', { tag: '@notices' }, () => {
  test('an offline acknowledgement of a critical notice reaches the administrator later', async ({
    actors,
    openPhone,
  }) => {
    await actors.trekker.bookSlot(FUTURE_SLOT.id);
    const notice = await publishNotice(actors.admin, CRITICAL);
    const phone = await openPhone(actors.trekker);
    const adminPhone = await openPhone(actors.admin);
    await adminPhone.openPath(`/admin/notices/${notice.id}`);
    await adminPhone.findText('Asha Nair has not acknowledged').waitFor();

    await phone.findRole('button', /^Read and acknowledge/).waitFor();
    await phone.setOffline(true);
    await phone.tapButton(/^Read and acknowledge/);
    await phone.tapButton('I have read this');
    await phone.findText('We will tell the trail office').waitFor();
    await phone.restart();
    await phone.setOffline(false);

    await expect(async () => {
      await adminPhone.tapButton('Refresh');
      await expect(adminPhone.findRole('group', 'Not acknowledged: 0')).toBeVisible({ timeout: 2000 });
    }).toPass({ timeout: 60_000 });
  });

  test('notices begin and end on time while offline', async ({ actors, openPhone }) => {
    const changeAt = NOW + 30 * MINUTE_MS;
    await publishNotice(actors.admin, {
      ...INFO,
      severity: 'warning',
      title: 'Ending notice',
      endsAt: changeAt,
    });
    await publishNotice(actors.admin, {
      ...INFO,
      severity: 'warning',
      title: 'Starting notice',
      startsAt: changeAt,
    });
    const phone = await openPhone();
    await phone.findText('Ending notice').waitFor();
    await phone.setOffline(true);
    await phone.page.clock.setFixedTime(Date.now() + 31 * MINUTE_MS);
    await expect(phone.findText('Starting notice')).toBeVisible();
    await expect(phone.findText('Ending notice')).toBeHidden();
  });

  test('the feed pages through every item', async ({ actors, openPhone }) => {
    for (let index = 0; index < 45; index++)
      await publishNotice(actors.admin, { ...INFO, title: `Notice number ${index}.` });
    const phone = await openPhone(undefined, { viewport: { width: 390, height: 7000 } });
    await phone.tapTab('Alerts');
    await phone.tapButton('Show more');
    await phone.findText('Notice number 5.').waitFor();
    await phone.tapButton('Show more');
    await expect(phone.page.getByRole('button', { name: /^Unread: Notice number/ })).toHaveCount(45);
  });

  test('Mark all read clears the badge on another device', async ({ actors, openPhone }) => {
    await publishNotice(actors.admin, INFO);
    const phone = await openPhone(actors.trekker);
    const secondPhone = await openPhone(actors.trekker);
    await secondPhone.findRole('tab', 'Alerts, 1 unread').waitFor();
    await phone.tapTab('Alerts');
    await phone.tapButton('Mark all read');
    await expect(secondPhone.findRole('tab', 'Alerts')).toBeVisible();
  });

  test('muting a type silences only its notices that are not critical', async ({ actors, openPhone }) => {
    const phone = await openPhone(actors.trekker);
    await phone.openPath('/profile/notifications');
    await phone.findRole('switch', 'Safety notices').click();
    await expect(phone.findRole('switch', 'Safety notices')).not.toBeChecked();
    const titles = await recordNotifications(phone);
    await publishNotice(actors.admin, { ...INFO, type: 'safety', title: 'Muted notice' });
    await publishNotice(actors.admin, CRITICAL);
    await publishNotice(actors.admin, INFO);
    await expect.poll(() => titles.toSorted()).toEqual([INFO.title, CRITICAL.title]);
  });

  test('a reload asks before it discards a typed notice', async ({ actors, openPhone }) => {
    const phone = await openPhone(actors.admin);
    await phone.openPath('/admin/notice-editor');
    await phone.fillField('Title', 'Slippery rocks');
    const dialogEvent = phone.page.waitForEvent('dialog');
    await phone.page.evaluate(() => void setTimeout(() => location.reload()));
    await (await dialogEvent).dismiss();
    await expect(phone.findRole('textbox', 'Title')).toHaveValue('Slippery rocks');
  });

  test('offline, Explore keeps its figures and draws the route', async ({ actors: _actors, openPhone }) => {
    const phone = await openPhone();
    await phone.findRole('img', /^Route map/).scrollIntoViewIfNeeded();
    await phone.page.locator('canvas.maplibregl-canvas').waitFor();
    await phone.setOffline(true);
    await phone.restart();
    await expect(phone.findText(/Last updated \d+ \w+, /)).toBeVisible();
    await expect(phone.findRole('group', 'Altitude: 2,640 m')).toBeVisible();
    await expect(
      phone
        .findRole('img', /^Route map/)
        .locator('polyline')
        .last(),
    ).toBeVisible();
  });
});
