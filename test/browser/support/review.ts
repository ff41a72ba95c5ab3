import { expect, type Locator, type Page } from '@playwright/test';

import { activeList } from '../../../core/rules/copy';
import type { TestAccount } from '../../account';

import { storedEntries } from './session';

type Within = Page | Locator;

export function button(within: Within, name: string | RegExp) {
  return within.getByRole('button', { name });
}

export function field(within: Within, name: string | RegExp) {
  return within.getByRole('textbox', { name });
}

/** A meal's card or a row in Review. */
export function part(within: Within, name: string) {
  return within.getByRole('group', { name, exact: true });
}

/** From the Paste screen to Review. */
export async function paste(page: Page, text: string) {
  await field(page, 'The list’s text').fill(text);
  await button(page, 'Read the list').click();
}

/** Chooses from the menu of a row or a meal. */
export async function choose(page: Page, name: string, action: string) {
  await page
    .getByRole('button', { name: `More: ${name}`, exact: true })
    .click();
  await button(page.getByRole('dialog'), action).click();
}

/** The server's active list, once the device has sent all that it holds. */
export async function storedList(page: Page, account: TestAccount) {
  await expect
    .poll(async () => Object.keys(await storedEntries(page)).join())
    .not.toContain('/queue/');
  return activeList(await account.copy())!.list;
}

export async function saveList(
  page: Page,
  account: TestAccount,
  label = 'Save list',
) {
  await button(page, label).click();
  await expect(page).toHaveURL(/today$/);
  return storedList(page, account);
}

/** Today's box of a group. */
export function box(page: Page, group: string) {
  return page.getByRole('group', { name: new RegExp(`^${group}:`) });
}
