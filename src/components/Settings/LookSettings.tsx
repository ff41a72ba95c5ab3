import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGES, THEME_CHOICES } from '../../../core/schemas/basics.schema';
import { LANGUAGE_NAMES } from '../../constants/languages';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { chooseTheme } from '../../store/edit.thunks';
import {
  preferencesChanged,
  selectPreferences,
} from '../../store/preferences.slice';
import { selectThemeChoice } from '../../store/selectors';
import { RowCard } from '../RowCard';
import { Segments } from '../Segments';

export function LookSettings(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <>
      <RowCard icon="theme" title={t('settings.theme')}>
        <Segments
          label={t('settings.theme')}
          options={THEME_CHOICES.map(value => ({
            value,
            label: t(`settings.choice.${value}`),
          }))}
          value={useAppSelector(selectThemeChoice)}
          onChange={theme => dispatch(chooseTheme(theme))}
        />
      </RowCard>
      <RowCard icon="language" title={t('settings.language')}>
        <Segments
          label={t('settings.language')}
          options={[
            { value: 'system', label: t('settings.choice.system') },
            ...LANGUAGES.map(value => ({
              value,
              label: LANGUAGE_NAMES[value],
            })),
          ]}
          value={useAppSelector(selectPreferences).language}
          onChange={language => dispatch(preferencesChanged({ language }))}
        />
      </RowCard>
    </>
  );
}
