import type { Page } from '@playwright/test';

import type { Credentials } from '../../core/schemas/account.schema';

import { expect } from './support/fixtures';

export const row = (page: Page, name: string) =>
  page.getByRole('checkbox', { name });

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name });

export function show(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name }).click();
}

/** `expectBoxes(page, { Bread: '2 / 3' })` */
export async function expectBoxes(
  page: Page,
  boxes: Record<string, string>,
): Promise<void> {
  for (const [group, total] of Object.entries(boxes)) {
    const box = page.getByRole('group', { name: `${group}:` });
    await expect(box.getByText(total, { exact: true })).toBeVisible();
  }
}

/** In the open swap sheet. */
export async function chooseFood(page: Page, food: string): Promise<void> {
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel('Search').first().fill(food);
  await sheet.getByRole('radio', { name: food }).first().click();
  await sheet.getByRole('button', { name: 'Save swap' }).click();
  await expect(sheet).toBeHidden();
}

/** On the open sign-in or registration form. */
export async function signIn(page: Page, account: Credentials): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(account.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(account.password);
  await page.keyboard.press('Enter');
}
