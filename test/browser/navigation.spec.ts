import { newAccount } from '../account';
import { LIST_A } from '../lists';

import { expect, test } from './support/fixtures';
import { button, heading, row } from './support/locators';
import { signIn } from './support/steps';

test('an address asked for while signed out opens after sign-in, with Today behind it', async ({
  server,
  open,
}) => {
  const account = await newAccount(server, LIST_A);
  const page = await open({ path: 'share' });
  await expect(page).toHaveURL(/sign-in/);
  await page.reload();
  await signIn(page, account);
  await expect(page).toHaveURL(/\/app\/share$/);
  await expect(page).toHaveTitle('Share · Denk');
  await page.goBack();
  await expect(row(page, 'yoğurt')).toBeVisible();

  await button(page, 'Settings').press('Enter');
  await expect(heading(page, 'Settings')).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Back')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(button(page, 'Settings')).toBeFocused();

  await expect(page).toHaveURL(/today$/);
  await page.goForward();
  await page.reload();
  await expect(heading(page, 'Settings')).toBeVisible();
  await page.goBack();
  await expect(row(page, 'yoğurt')).toBeVisible();
  for (const path of ['no/such/screen', 'sign-in']) {
    await page.goto(`/app/${path}`);
    await expect(page).toHaveURL(/\/app\/today$/);
  }

  const returning = await open();
  await button(returning, 'Sign in').click();
  await signIn(returning, account);
  await expect(returning).toHaveURL(/today$/);
  await returning.goForward();
  await expect(returning).toHaveURL(/today$/);
  await expect(row(returning, 'yoğurt')).toBeVisible();

  const leaver = await open({ path: 'delete-account' });
  await button(leaver, 'Sign in').click();
  await signIn(leaver, account);
  await expect(leaver.getByRole('textbox', { name: /DELETE/ })).toBeVisible();
});

test('with no list, sign-in leads to Import, but only once the server has said so', async ({
  server,
  open,
}) => {
  const account = await newAccount(server);
  const page = await open({ path: 'sign-in' });
  await page.route(/\/(sync|stream)\?/, route => route.abort());
  await signIn(page, account);
  await expect(heading(page, 'has not reached this device')).toBeVisible();
  await expect(button(page, "Add your dietitian's list")).toBeHidden();

  await page.unrouteAll();
  await expect(page).toHaveURL(/\/app\/import$/);
  await page.goBack();
  await expect(button(page, "Add your dietitian's list")).toBeVisible();
});
