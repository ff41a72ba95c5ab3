import { createInstance, type i18n } from 'i18next';

import type { Language } from '../../core/schemas/basics.schema';

import type { texts } from './en';
import type { texts as firstTexts } from './en/first';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof texts };
  }
}

type Loaders<Texts> = Record<Language, () => Promise<{ texts: Texts }>>;

// The web fetches only the language in use, and at first only what Welcome, Today and reminders say.
const FIRST: Loaders<typeof firstTexts> = {
  en: () => import('./en/first'),
  tr: () => import('./tr/first'),
};
const ALL: Loaders<typeof texts> = {
  en: () => import('./en'),
  tr: () => import('./tr'),
};

/** A translator that has wanted all its texts gets them in any later language too. */
const allTexts = new WeakMap<i18n, 'wanted' | 'held'>();

export function createTranslator(): i18n {
  const translator = createInstance();
  // React and the PDF template escape what they print.
  translator.init({
    resources: {},
    fallbackLng: false,
    interpolation: { escapeValue: false },
  });
  return translator;
}

async function learn(
  translator: i18n,
  language: Language,
  loaders: Loaders<object>,
): Promise<void> {
  const loaded = await loaders[language]();
  translator.addResourceBundle(language, 'translation', loaded.texts);
}

export async function speak(
  translator: i18n,
  language: Language,
): Promise<void> {
  if (translator.language === language) return;
  await learn(translator, language, FIRST);
  if (allTexts.has(translator)) await learn(translator, language, ALL);
  await translator.changeLanguage(language);
}

export function hasAllTexts(translator: i18n): boolean {
  return allTexts.get(translator) === 'held';
}

export async function loadAllTexts(translator: i18n): Promise<void> {
  if (hasAllTexts(translator)) return;
  allTexts.set(translator, 'wanted');
  await learn(translator, translator.language as Language, ALL);
  allTexts.set(translator, 'held');
}
