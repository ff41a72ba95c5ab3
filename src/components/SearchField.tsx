import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './Button';
import { TextField } from './TextField';

type Props = {
  label: string;
  value: string;
  onChange: (query: string) => void;
};

export function SearchField({ label, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      role="searchbox"
      label={label}
      placeholder={label}
      hideLabel
      icon="search"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      onChangeText={onChange}
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            kind="muted"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
