import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '../hooks/useAppNavigation';

import { IconButton } from './Button';

export function BackButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton icon="back" label={t('common.back')} onPress={useGoBack()} />
  );
}
