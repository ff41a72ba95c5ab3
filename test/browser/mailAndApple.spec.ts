import type { Page } from '@playwright/test';

import { newAccount } from '../account';
import { LIST_A } from '../lists';
import { type ServerWithStandIns, startServerWithStandIns } from '../standIns';

import { test as base, expect, expectAccessible } from './support/fixtures';
import { button, field } from './support/locators';

const test = base.extend<object, { standIns: ServerWithStandIns }>({
  standIns: [
    async ({ playwright: _ }, use) => {
      const server = await startServerWithStandIns(process.env.TEST_WEB_ROOT);
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  server: [({ standIns }, use) => use(standIns), { scope: 'worker' }],
});

test('a forgotten password is set anew with the mailed code', async ({
  open,
  standIns,
}) => {
  const { email } = await newAccount(standIns, LIST_A);
  const page = await open({ path: 'sign-in' });
  await field(page, 'E-mail').fill(email);
  await button(page, 'I forgot my password').click();
  const send = () =>
    standIns.mailAfter(() => button(page, 'Send me a code').click());
  const replaced = await send();
  await button(page, 'Ask for a new code').click();
  const mail = await send();
  expect(mail).toMatchObject({
    to: [email],
    subject: 'Your code for a new Denk password',
  });

  await page.reload();
  await field(page, 'E-mail').fill(email);
  await button(page, 'I already have a code').click();
  const code = field(page, 'Code from the e-mail');
  await code.fill(replaced.code);
  await field(page, 'New password').fill('a newer password');
  await page.keyboard.press('Enter');
  await expect(code).toHaveAccessibleDescription(/wrong or has expired/);
  await expectAccessible(page);

  await code.fill(mail.code);
  await page.keyboard.press('Enter');
  await expect(
    page.getByRole('checkbox', { name: 'bulgur pilavı' }),
  ).toBeVisible();
});

async function openApple(page: Page) {
  await expect(button(page, 'Continue with Apple')).toHaveAttribute(
    'aria-busy',
    'false',
  );
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    button(page, 'Continue with Apple').click(),
  ]);
  await expect(button(popup, 'Continue')).toBeVisible();
  return popup;
}

test('Apple signs in through its own window, and deleting the account revokes its token', async ({
  open,
  standIns,
}) => {
  const page = await open({ path: 'delete-account' });
  await button(page, 'Sign in').click();

  await (await openApple(page)).close();
  await button(await openApple(page), 'Cancel').click();
  await expect(button(page, 'Continue with Apple')).toHaveAttribute(
    'aria-busy',
    'false',
  );
  await expect(page.getByText('did not work')).toBeHidden();
  await expectAccessible(page);

  await button(await openApple(page), 'Continue').click();
  await expect(
    page.getByText('Created with Apple on 10 March 2027'),
  ).toBeVisible();
  const { refreshTokens } = standIns.apple.issuer;
  expect(refreshTokens.size).toBe(1);

  await field(page, 'Type DELETE to confirm').fill('delete');
  await button(page, 'Delete for good').click();
  await expect(
    page.getByText('Your account and all its data have been deleted.').first(),
  ).toBeVisible();
  expect(refreshTokens.size).toBe(0);
});
