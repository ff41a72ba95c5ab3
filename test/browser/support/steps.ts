import { expect, type Page } from '@playwright/test';

import { activeList } from '../../../core/rules/copy';
import type { Credentials } from '../../../core/schemas/account.schema';
import type { DietList } from '../../../core/schemas/list.schema';
import type { TestAccount } from '../../account';

import { box, button, field, radio } from './locators';
import { storedEntries } from './session';

/** Fills the open Sign in or Register form, and sends it. */
export async function signIn(page: Page, account: Credentials): Promise<void> {
  await field(page, 'E-mail').fill(account.email);
  await field(page, 'Password').fill(account.password);
  await page.keyboard.press('Enter');
}

/** From the Paste screen to Review. */
export async function paste(page: Page, text: string): Promise<void> {
  await field(page, 'The list’s text').fill(text);
  await button(page, 'Read the list').click();
}

/** Presses a button of the open sheet or dialog. */
export function confirm(page: Page, name: string | RegExp): Promise<void> {
  return button(page.getByRole('dialog'), name).click();
}

/** Chooses from the menu of a row or a meal in Review. */
export async function choose(
  page: Page,
  name: string,
  action: string,
): Promise<void> {
  await button(page, `More: ${name}`).click();
  await confirm(page, new RegExp(`^${action}`));
}

/** In the open swap sheet. */
export async function chooseFood(page: Page, food: string): Promise<void> {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('searchbox').fill(food);
  await radio(sheet, food).first().click();
  await confirm(page, 'Save swap');
  await expect(sheet).toBeHidden();
}

/** The server's active list, once the device has sent all that it holds. */
export async function storedList(
  page: Page,
  account: TestAccount,
): Promise<DietList> {
  await expect
    .poll(async () => Object.keys(await storedEntries(page)).join())
    .not.toContain('/queue/');
  return activeList(await account.copy())!.list;
}

export async function saveList(
  page: Page,
  account: TestAccount,
  label = 'Save list',
): Promise<DietList> {
  await button(page, label).click();
  await expect(page).toHaveURL(/today$/);
  return storedList(page, account);
}

/** `expectBoxes(page, { Bread: '2 / 3' })` */
export async function expectBoxes(
  page: Page,
  boxes: Record<string, string>,
): Promise<void> {
  for (const [group, total] of Object.entries(boxes)) {
    await expect(
      box(page, group).getByText(total, { exact: true }),
    ).toBeVisible();
  }
}
