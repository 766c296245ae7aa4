import type { Phone } from '../../support/Phone';

/** Records the titles of the browser notifications that the current page creates. */
export async function recordNotifications(phone: Phone): Promise<string[]> {
  const titles: string[] = [];
  await phone.context.grantPermissions(['notifications']);
  await phone.page.exposeFunction('recordNotification', (title) => titles.push(title));
  await phone.page.evaluate(`
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        window.recordNotification(title);
      }
    };
    undefined;
  `);
  return titles;
}
