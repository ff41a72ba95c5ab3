import type { Page } from '@playwright/test';

import type { Credentials } from '../../../core/schemas/account.schema';

export const button = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

/** Fills the open Sign in or Register form, in English, and sends it. */
export async function signIn(page: Page, { email, password }: Credentials) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await page.keyboard.press('Enter');
}
