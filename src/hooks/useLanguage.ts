import { useTranslation } from 'react-i18next';

import type { Language } from '../../core/schemas/basics.schema';

/** The language on screen, for foods, numbers and dates. */
export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
