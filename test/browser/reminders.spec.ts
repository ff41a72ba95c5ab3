import type { Page } from '@playwright/test';

import { newAccount } from '../account';
import { istanbul, LIST_A } from '../lists';

import { expect, expectAccessible, test } from './support/fixtures';

test.use({ serviceWorkers: 'allow' });

const LUNCH = { name: 'Reminder: Öğle, 12:00' };

/** Notes each notification that the tab shows, once the browser has taken it. */
async function watchNotifications(page: Page, shown: string[]) {
  await page.exposeFunction('noteShown', (text: string) => shown.push(text));
  await page.evaluate(() => {
    const { prototype } = ServiceWorkerRegistration;
    const show = prototype.showNotification;
    prototype.showNotification = async function (title, options) {
      await show.call(this, title, options);
      Reflect.get(window, 'noteShown')(`${title}: ${options?.body}`);
    };
  });
}

test('a browser reminds once for two tabs, every day, and a tap opens Today', async ({
  open,
  server,
  travelTo,
}) => {
  const account = await newAccount(server, LIST_A);
  const page = await open({
    account,
    path: 'settings',
    permissions: ['notifications'],
  });
  const context = page.context();
  const starting = context.waitForEvent('serviceworker', worker =>
    worker.url().includes('reminders'),
  );
  await expect(page.getByText('only while Denk is open')).toBeVisible();
  await expect(page.getByText('Lock screen countdown')).toBeHidden();
  await page.getByRole('switch', LUNCH).click();
  await page.getByRole('radio', { name: '15 min before' }).click();
  await expectAccessible(page);
  const worker = await starting;

  const tab = await context.newPage();
  await tab.goto('/app/settings');
  await expect(tab.getByRole('switch', LUNCH)).toBeChecked();
  const shown: string[] = [];
  await watchNotifications(page, shown);
  await watchNotifications(tab, shown);

  const reminder = 'Öğle 12:00: Milk ×1 · Bread ×1';
  await travelTo(istanbul('03-10 11:43'));
  expect(shown).toEqual([]);
  await travelTo(istanbul('03-10 11:45'));
  await expect.poll(() => shown).toEqual([reminder]);
  await tab.close();
  await travelTo(istanbul('03-11 11:45'));
  await expect.poll(() => shown).toEqual([reminder, reminder]);

  // No test can click on the desktop, so the worker is handed the event.
  await worker.evaluate(`registration.getNotifications().then(([notification]) =>
    dispatchEvent(new NotificationEvent('notificationclick', { notification })))`);
  await expect(page.getByRole('checkbox', { name: 'yoğurt' })).toBeVisible();
});

test('blocked notifications disable the toggles, until they are allowed', async ({
  open,
  server,
}) => {
  const account = await newAccount(server, LIST_A);
  const page = await open({ account, path: 'settings', permissions: [] });
  await expect(page.getByText('Notifications are blocked')).toBeVisible();
  await expect(page.getByRole('switch', LUNCH)).toBeDisabled();
  await expectAccessible(page);

  await page.context().grantPermissions(['notifications']);
  await page.evaluate(() => dispatchEvent(new Event('focus')));
  await expect(page.getByRole('switch', LUNCH)).toBeEnabled();
});
