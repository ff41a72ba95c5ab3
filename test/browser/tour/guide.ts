import type { Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import type { Language } from '../../../core/schemas/basics.schema';
import { texts as en } from '../../../src/i18n/en';
import { texts as tr } from '../../../src/i18n/tr';
import type { Served } from '../../account';
import { expect, type OpenOptions } from '../support/fixtures';

export type Guide = {
  server: Served;
  /** A device with the tour's size, theme and language. */
  open: (options?: OpenOptions) => Promise<Page>;
  travelTo: (instant: number) => Promise<void>;
  t: TFunction;
  /** Waits for the words to show, then inspects the screen. */
  stopAt: (page: Page, words: string) => Promise<void>;
};

export function wordsIn(language: Language): Promise<TFunction> {
  return createInstance().init({
    lng: language,
    resources: { en: { translation: en }, tr: { translation: tr } },
    interpolation: { escapeValue: false },
  });
}

/** Presses the first button whose name holds the words; in the open sheet, if there is one. */
export async function press(page: Page, words: string): Promise<void> {
  const sheet = page.getByRole('dialog');
  const within = (await sheet.isVisible()) ? sheet : page;
  await within.getByRole('button', { name: words }).first().click();
}

export async function dismiss(page: Page): Promise<void> {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}
