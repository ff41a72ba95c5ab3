import type { Page } from '@playwright/test';

import { newAccount } from '../account';
import { outcomeOf } from '../client';
import { LIST_A } from '../lists';

import { expect, expectAccessible, test } from './support/fixtures';
import { box, button, field } from './support/locators';
import { offlineReady, storedEntries } from './support/session';
import { signIn } from './support/steps';

const stored = async (page: Page) => JSON.stringify(await storedEntries(page));

async function tickBreadOffline(page: Page) {
  await expect(box(page, 'Bread')).toContainText('0 / 3');
  await offlineReady(page);
  await page.context().setOffline(true);
  await page.getByRole('checkbox', { name: 'tam buğday ekmeği' }).click();
  await expect(box(page, 'Bread')).toContainText('2 / 3');
}

test('registering names each mistake beside its field and keeps what was typed', async ({
  open,
  server,
}) => {
  const taken = await newAccount(server);
  const page = await open({ language: 'tr' });
  await button(page, 'English').click();
  await expect(button(page, 'Create account')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Create account').click();

  await field(page, 'E-mail').fill('şeker@example.com');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Password')).toBeFocused();
  await page.keyboard.type('short');
  await page.keyboard.press('Enter');
  await expect(field(page, 'E-mail')).toHaveAccessibleDescription(
    /cannot have the letters/,
  );
  await expect(field(page, 'Password')).toHaveAccessibleDescription(
    'Use at least 8 characters.',
  );
  await button(page, 'Show what I typed').click();
  await expect(field(page, 'Password')).toHaveJSProperty('type', 'text');
  await expect(field(page, 'Password')).toHaveValue('short');
  await expectAccessible(page);

  await signIn(page, { email: taken.email, password: 'not the same one' });
  await expect(field(page, 'E-mail')).toHaveAccessibleDescription(
    /already has an account/,
  );
  await button(page, 'Sign in').click();
  await expect(page).toHaveURL('/app/sign-in');
  await expect(field(page, 'E-mail')).toHaveValue(taken.email);
  await signIn(page, { email: taken.email, password: 'not the same one' });
  await expect(field(page, 'Password')).toHaveAccessibleDescription(
    /address or the password is wrong/,
  );
  await expect(page.getByRole('button', { name: /Apple|forgot/ })).toHaveCount(
    0,
  );

  await button(page, 'Create account').click();
  await expect(page).toHaveURL('/app/register');
  await page.context().setOffline(true);
  await signIn(page, {
    email: ` New-${taken.email} `,
    password: 'a long password',
  });
  await expect(page.getByText('Denk could not be reached')).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Create account').click();
  await expect(page).toHaveURL('/app/import');
});

test('scenario 17: signing out warns of unsent edits, then leaves nothing for the next account', async ({
  open,
  server,
}) => {
  const account = await newAccount(server, LIST_A);
  const page = await open({ account, serviceWorkers: 'allow' });
  await tickBreadOffline(page);
  async function chooseSignOut() {
    await button(page, 'Settings').click();
    await button(page, 'Sign out').click();
    await expect(page.getByRole('dialog')).toContainText(
      '1 change has not been sent yet',
    );
  }

  await chooseSignOut();
  await expectAccessible(page);
  await button(page, 'Cancel').click();
  await button(page, 'Back').click();
  await expect(box(page, 'Bread')).toContainText('2 / 3');

  await chooseSignOut();
  await button(page, 'Sign out anyway').click();
  await button(page, 'Sign in').click();
  await expect
    .poll(() => stored(page))
    .not.toMatch(new RegExp(`${account.user.id}|ekme`));

  await page.context().setOffline(false);
  await signIn(page, await newAccount(server));
  await expect(page).toHaveURL('/app/import');
  expect(await stored(page)).not.toContain('ekme');
  expect((await account.copy()).days).toEqual([]);
});

test('a password changed on one device signs out the other, which says why and keeps its tick', async ({
  open,
  server,
}) => {
  const account = await newAccount(server, LIST_A);
  const kitchen = await open({ account, serviceWorkers: 'allow' });
  const laptop = await open({ account, path: 'settings' });
  await laptop.getByRole('radio', { name: 'Dark' }).click();
  await expect(kitchen.getByRole('main')).toHaveCSS(
    'background-color',
    'rgb(15, 23, 42)',
  );
  await expectAccessible(laptop);
  await tickBreadOffline(kitchen);

  await laptop.getByRole('button', { name: /^Account/ }).click();
  await button(laptop, 'Change password').click();
  await field(laptop, 'Current password').fill('a guess');
  await field(laptop, 'New password').fill('a newer password');
  await laptop.keyboard.press('Enter');
  await expect(field(laptop, 'Current password')).toHaveAccessibleDescription(
    'This is not your current password.',
  );
  await field(laptop, 'Current password').fill(account.password);
  await laptop.keyboard.press('Enter');
  await expect(laptop).toHaveURL('/app/settings/account');

  await kitchen.context().setOffline(false);
  await expect(
    kitchen.getByText('Changes not yet sent are kept'),
  ).toBeVisible();
  await button(kitchen, 'Sign in').click();
  await expect(field(kitchen, 'E-mail')).toHaveValue(account.email);
  await signIn(kitchen, { email: account.email, password: 'a newer password' });
  await expect(box(kitchen, 'Bread')).toContainText('2 / 3');
  await laptop.goto('/app/today');
  await expect(box(laptop, 'Bread')).toContainText('2 / 3');
});

test('someone who arrives signed out can delete their account, leaving nothing on the device', async ({
  open,
  server,
}) => {
  const account = await newAccount(server, LIST_A);
  const page = await open({
    path: 'privacy',
    language: 'tr',
    width: 320,
    textScale: 2,
  });
  await expect(page.getByText('Fotoğraflar sizde kalır')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Hesabımı sil').click();
  await button(page, 'Giriş yap').click();
  await field(page, 'E-posta').fill(account.email);
  await field(page, 'Şifre').fill(account.password);
  await page.keyboard.press('Enter');

  const confirmation = field(page, 'Onaylamak için SİL yazın');
  await confirmation.fill('evet');
  await button(page, 'Kalıcı olarak sil').click();
  await expect(confirmation).toHaveAccessibleDescription(
    'Yukarıdaki kelimeyi yazın.',
  );
  await expectAccessible(page);
  await expect.poll(() => stored(page)).toContain('ekme');

  // The reply is held back until the stream's 401 has signed the device out.
  await page.route('/account', async route => {
    const response = await route.fetch();
    await confirmation.waitFor({ state: 'hidden' });
    await route.fulfill({ response });
  });
  await confirmation.fill('sil ');
  await page.keyboard.press('Enter');
  await expect(
    page.getByText('Hesabınız ve bütün verileriniz silindi.').first(),
  ).toBeVisible();
  await expect(page).toHaveURL('/app/welcome');
  await expect(page.getByText('Lütfen yeniden giriş yapın')).toBeHidden();
  await expect
    .poll(() => stored(page))
    .not.toMatch(new RegExp(`${account.user.id}|${account.email}|ekme`));
  expect(await outcomeOf(account.signInAgain())).toBe('401 wrongCredentials');
});
