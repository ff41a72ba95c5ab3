import type { Language } from '../../core/schemas/basics.schema';

/** Never translated, so that anyone can find their own. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  tr: 'Türkçe',
  en: 'English',
};
