import type { Page } from '@playwright/test';

import { newAccount } from '../account';
import { LIST_A } from '../lists';
import { FOUR_BREADS } from '../menus';
import { newFollower, newOwner } from '../sharing';

import { expect, expectAccessible, test } from './support/fixtures';
import { button, field, heading, radio, row } from './support/locators';
import { storedEntries } from './support/session';
import { chooseFood, confirm, signIn } from './support/steps';

const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };

async function copied(page: Page, by: string): Promise<string> {
  await button(page, by).click();
  return page.evaluate(() => navigator.clipboard.readText());
}

async function enterCode(page: Page, code: string): Promise<void> {
  await field(page, 'Share code').fill(code);
  await field(page, 'Your name').fill('Cook');
  await page.keyboard.press('Enter');
}

test('acceptance 9: a follower sees the list read-only, and a swap as it is made', async ({
  server,
  open,
}) => {
  const owner = await open({
    account: await newAccount(server, LIST_A),
    ...CLIPBOARD,
  });
  await button(owner, 'Share').click();
  await button(owner, 'Start sharing').click();
  await expect(owner.getByText('Enter a name.')).toBeVisible();
  await field(owner, 'Your name').fill('Mum');
  await button(owner, 'Start sharing').click();
  const code = (await copied(owner, 'Copy')).toLowerCase();

  const cook = await open({
    account: await newAccount(server, FOUR_BREADS),
    path: 'followed',
  });
  await enterCode(cook, ` ${code.slice(0, 4)} - ${code.slice(4)} `);
  await expect(heading(cook, 'Mum')).toBeVisible();
  await expect(row(cook, 'bulgur pilavı')).toBeDisabled();
  await expect(button(cook, /^Swap|^Tick/)).toHaveCount(0);
  await expectAccessible(cook);
  await expect(button(owner, 'Remove Cook')).toBeVisible();
  await expectAccessible(owner);

  await button(owner, 'Back').click();
  await button(owner, 'Swap bulgur pilavı').click();
  await chooseFood(owner, 'Pasta');
  await expect(row(cook, 'Pasta')).toBeVisible({ timeout: 5000 });

  await radio(cook, 'My list').click();
  await expect(row(cook, 'simit')).toBeEnabled();
  await radio(cook, 'Mum').click();
  await expect(row(cook, 'Pasta')).toBeVisible();
});

test('acceptance 10: after Renew the old code is not valid, and followers stay', async ({
  server,
  open,
}) => {
  const account = await newOwner(server, LIST_A);
  await newFollower(server, account.code);
  const owner = await open({ account, path: 'share', ...CLIPBOARD });
  await button(owner, 'Renew code').click();
  await confirm(owner, 'Renew code');
  await expect(owner.getByText('You have a new code.')).toBeVisible();
  await expect(button(owner, 'Remove Cook')).toBeVisible();
  const invitation = await copied(owner, 'Copy an invitation to send');

  const third = await open({ account: await newAccount(server), path: 'code' });
  await enterCode(third, account.code);
  await expect(third.getByRole('alert')).toContainText('Code not valid');
  await expectAccessible(third);

  await field(third, 'Share code').press('End');
  await third.keyboard.insertText(invitation);
  await button(third, 'Follow the list').click();
  await expect(heading(third, 'Mum')).toBeVisible();

  await owner.context().setOffline(true);
  await owner.getByRole('switch').click();
  await expect(owner.getByRole('alert')).toContainText(
    'Sharing was not stopped',
  );
  await expect(owner.getByRole('switch')).toBeChecked();
});

test('someone with no diet goes from Welcome to the followed list, and lands there from then on', async ({
  server,
  open,
}) => {
  const { code, user } = await newOwner(server, LIST_A);
  const page = await open();

  await button(page, 'Follow with a code').click();
  await expect(field(page, 'Share code')).toBeFocused();
  await page.keyboard.type(code.toLowerCase());
  await field(page, 'Your name').fill('Cook');
  await button(page, 'Create account').click();
  await expect(page).toHaveURL(/register$/);
  await page.reload();
  await signIn(page, {
    email: `cook-of-${user.id}@example.com`,
    password: 'a long password',
  });
  await expect(row(page, 'yoğurt')).toBeVisible();

  await page.goto('/app/');
  await expect(heading(page, 'Mum')).toBeVisible();
});

test('an invitation’s link fills the code in, puts it in no address, and survives sign-in', async ({
  server,
  open,
}) => {
  const { code } = await newOwner(server, LIST_A);
  const account = await newAccount(server, FOUR_BREADS);
  const page = await open({
    permissions: ['notifications'],
    serviceWorkers: 'allow',
  });
  const addresses: string[] = [];
  page.on('request', request => addresses.push(request.url()));

  await page.goto(`/app/code#${code}`);
  await expect(field(page, 'Share code')).toHaveValue(code);
  await field(page, 'Your name').fill('Cook');
  await button(page, 'Sign in').click();
  await signIn(page, account);
  await expect(row(page, 'yoğurt')).toBeVisible();
  expect([...addresses, page.url()].join()).not.toContain(code);

  await page.getByRole('switch', { name: 'Meal reminders' }).click();
  await expect
    .poll(() => account.backend.follow.list())
    .toMatchObject([{ notify: true }]);
});

test('losing access shows at once and clears the copy; Start brings it back', async ({
  server,
  open,
}) => {
  const account = await newOwner(server, LIST_A);
  const cook = await open({ account: await newFollower(server, account.code) });
  const stored = async () => JSON.stringify(await storedEntries(cook));
  await expect.poll(stored).toContain('bulgur');
  const owner = await open({ account, path: 'share' });

  await owner.getByRole('switch').click();
  await expect(heading(cook, 'No longer shared')).toBeVisible({
    timeout: 5000,
  });
  await expect.poll(stored).not.toContain('bulgur');

  await expect(owner.getByRole('switch')).not.toBeChecked();
  await owner.getByRole('switch').click();
  await expect(owner.getByRole('switch')).toBeChecked();
  await cook.clock.fastForward(15_000);
  await expect(row(cook, 'bulgur pilavı')).toBeVisible();

  await button(owner, 'Remove Cook').click();
  await expect(owner.getByRole('dialog')).toContainText('renews your code');
  await confirm(owner, 'Remove');
  await expect(owner.getByText('Nobody follows your list yet.')).toBeVisible();
  await expect(heading(cook, 'No longer shared')).toBeVisible();
  await expect.poll(stored).not.toContain('bulgur');

  await cook.reload();
  await button(cook, 'Leave this list').click();
  await confirm(cook, 'Leave');
  await expect(button(cook, "Add your dietitian's list")).toBeVisible();
});
