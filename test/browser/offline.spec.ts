import type { Page } from '@playwright/test';

import { newAccount } from '../account';
import { swap } from '../intents';
import { istanbul, LIST_A } from '../lists';

import { expect, test } from './support/fixtures';
import { box, row } from './support/locators';
import { offlineReady, storedEntries } from './support/session';

test.use({ serviceWorkers: 'allow' });

function badge(page: Page) {
  return page.getByRole('status').filter({ hasText: 'Offline' });
}

async function cutNetwork(page: Page): Promise<void> {
  await expect(box(page, 'Bread')).toBeVisible();
  await offlineReady(page);
  await page.context().setOffline(true);
  await expect(badge(page)).toBeVisible();
}

async function expectQueued(page: Page, edits: number): Promise<void> {
  await expect
    .poll(async () =>
      Object.keys(await storedEntries(page)).filter(key =>
        key.includes('/queue/'),
      ),
    )
    .toHaveLength(edits);
}

test('acceptance 11: offline, the last copy opens, and a tick reaches another device later', async ({
  open,
  server,
}) => {
  const account = await newAccount(server, LIST_A);
  const [phone, laptop] = [await open({ account }), await open({ account })];
  await cutNetwork(phone);
  await phone.reload();
  await expect(badge(phone)).toBeVisible();
  await row(phone, 'ekmeği').click();
  await expectQueued(phone, 1);
  await phone.reload();
  await expect(box(phone, 'Bread')).toContainText('2 / 3');
  await expect(box(laptop, 'Bread')).toContainText('0 / 3');

  await phone.context().setOffline(false);
  await expect(box(laptop, 'Bread')).toContainText('2 / 3');
  await expect(badge(phone)).toBeHidden();
});

test('the app can be installed, and every screen opens with no network', async ({
  open,
  server,
}) => {
  const page = await open({ account: await newAccount(server, LIST_A) });
  const session = await page.context().newCDPSession(page);
  const { installabilityErrors } = await session.send(
    'Page.getInstallabilityErrors',
  );
  // A test's browser profile is a private one, which can install nothing.
  expect(
    installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito'),
  ).toEqual([]);

  await cutNetwork(page);
  for (const path of [
    'history',
    'history/2027-03-09',
    'tables',
    'rules',
    'share',
    'code',
    'settings',
    'settings/account',
    'import',
    'import/paste',
  ]) {
    await page.goto(`/app/${path}`);
    await expect(badge(page)).toBeVisible();
    await expect(page.getByRole('heading', { level: 1 })).not.toHaveText(
      'Denk',
    );
  }
});

test('scenario 2: offline ticks keep the day they were made on', async ({
  open,
  server,
  travelTo,
}) => {
  const account = await newAccount(server, LIST_A);
  const page = await open({ account });
  await cutNetwork(page);
  await travelTo(istanbul('03-10 23:55'));
  await row(page, 'elma').click();
  await travelTo(istanbul('03-11 00:10'));
  await expect(page.getByRole('heading', { level: 1 })).toContainText(
    '11 March',
  );
  await row(page, 'armut').click();
  await expectQueued(page, 2);
  await travelTo(istanbul('03-11 08:00'));
  await page.context().setOffline(false);
  await expectQueued(page, 0);

  const other = await open({ account });
  await expect(box(other, 'Fruit')).toContainText('1 / 2');
  await other.getByRole('button', { name: 'History' }).click();
  await expect(other.getByRole('button', { name: /\b9 March/ })).toContainText(
    'Not recorded',
  );
  await other.getByRole('button', { name: '10 March' }).click();
  await expect(box(other, 'Fruit')).toContainText('1 / 2');
  await other.getByRole('main').getByText('yoğurt').click({ force: true });
  await expect(box(other, 'Milk')).toContainText('0 / 1');
});

test('scenario 15: two devices’ edits of one day both stand', async ({
  open,
  server,
  travelTo,
}) => {
  const account = await newAccount(server, LIST_A);
  const [phone, web] = [await open({ account }), await open({ account })];
  await cutNetwork(phone);
  await travelTo(istanbul('03-10 08:05'));
  await row(phone, 'peynir').click();
  await travelTo(istanbul('03-10 12:05'));
  await account.edit(swap(LIST_A, 'bulgur', { makarna: 1 }));
  await row(web, 'yoğurt').click();
  await travelTo(istanbul('03-10 12:30'));
  await phone.context().setOffline(false);

  for (const page of [phone, web]) {
    await expect(box(page, 'Meat')).toContainText('1 / 1');
    await expect(box(page, 'Milk')).toContainText('1 / 1');
    await expect(box(page, 'Bread')).toContainText('0 / 3');
    await expect(row(page, 'Pasta')).toBeVisible();
  }
});

test('scenario 16: a 401 hides the list, and the kept tick is sent after signing in', async ({
  open,
  server,
  request,
}) => {
  const account = await newAccount(server, LIST_A);
  const page = await open({ account });
  await cutNetwork(page);
  await row(page, 'ekmeği').click();
  const { token } = JSON.parse((await storedEntries(page))['denk.token']!);
  await request.post(`${server.address}/auth/logout`, {
    headers: { Authorization: `Bearer ${token}` },
    data: {},
  });
  await page.context().setOffline(false);

  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('ekmeği')).toHaveCount(0);
  await page.getByRole('textbox', { name: 'Password' }).fill(account.password);
  await page.keyboard.press('Enter');
  await expect(box(page, 'Bread')).toContainText('2 / 3');
  await expect
    .poll(async () => (await account.copy()).days[0]?.rows)
    .toMatchObject([{ itemId: 'ekmek', eaten: true }]);
});

test('scenario 18: a tick whose reply never came counts once', async ({
  open,
  server,
}) => {
  const account = await newAccount(server, LIST_A);
  const page = await open({ account });
  await offlineReady(page);
  await page.context().route('**/intake/*', route => route.fetch());
  await row(page, 'ekmeği').click();
  await expect(box(page, 'Bread')).toContainText('2 / 3');
  await expect(
    page.getByRole('status').filter({ hasText: 'Syncing' }),
  ).toBeVisible();
  await expect(badge(page)).toBeVisible();

  await cutNetwork(page);
  await page.context().unrouteAll({ behavior: 'ignoreErrors' });
  await row(page, 'yoğurt').click();
  await expectQueued(page, 2);
  await page.reload();
  await expect(badge(page)).toBeVisible();
  await page.context().setOffline(false);

  await expectQueued(page, 0);
  await expect(box(page, 'Bread')).toContainText('2 / 3');
  await expect(box(page, 'Milk')).toContainText('1 / 1');
  await expect(page.getByText('Not counted')).toHaveCount(0);
  expect((await account.copy()).days[0]?.rows).toHaveLength(2);
});

test('two tabs share one queue offline, and a closed tab’s tick is still sent', async ({
  open,
  server,
}) => {
  const account = await newAccount(server, LIST_A);
  const first = await open({ account });
  await cutNetwork(first);
  const second = await first.context().newPage();
  await second.goto('/app/');
  await row(second, 'yoğurt').click();
  await row(first, 'ekmeği').click();
  await expect(box(first, 'Milk')).toContainText('1 / 1');
  await expect(box(second, 'Bread')).toContainText('2 / 3');

  await first.close();
  await second.context().setOffline(false);
  await expect
    .poll(async () => (await account.copy()).days[0]?.rows.length)
    .toBe(2);
});

test('a full disk is said where the tick was made, and the tick outlives a reload', async ({
  server,
  open,
}) => {
  const page = await open({ account: await newAccount(server, LIST_A) });
  await cutNetwork(page);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await row(page, 'armut').click();
  await expect(page.getByText('could not store')).toBeInViewport();

  await page.reload();
  await expect(box(page, 'Fruit')).toContainText('1 / 2');
  await expect(page.getByText('could not store')).toBeHidden();
});
