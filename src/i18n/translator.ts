import { createInstance, type i18n } from 'i18next';

import type { Language } from '../../core/schemas/basics.schema';

import type { texts } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof texts };
  }
}

// The web fetches only the language in use.
const LOADERS: Record<Language, () => Promise<{ texts: typeof texts }>> = {
  en: () => import('./en'),
  tr: () => import('./tr'),
};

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

export async function speak(
  translator: i18n,
  language: Language,
): Promise<void> {
  if (translator.language === language) return;
  translator.addResourceBundle(
    language,
    'translation',
    (await LOADERS[language]()).texts,
  );
  await translator.changeLanguage(language);
}
