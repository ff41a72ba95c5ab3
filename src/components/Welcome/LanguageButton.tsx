import type { ReactNode } from 'react';

import { LANGUAGE_NAMES } from '../../constants/languages';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppDispatch } from '../../hooks/useStore';
import { preferencesChanged } from '../../store/preferences.slice';
import { Button } from '../Button';

/** Offers the other language to a guest, who has no Settings. */
export function LanguageButton(): ReactNode {
  const dispatch = useAppDispatch();
  const language = useLanguage() === 'tr' ? 'en' : 'tr';
  return (
    <Button
      pill
      kind="secondary"
      icon="language"
      label={LANGUAGE_NAMES[language]}
      onPress={() => dispatch(preferencesChanged({ language }))}
    />
  );
}
