import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../context/theme';
import { useSlow } from '../hooks/useSlow';

import { Box } from './Box';

/** Stands where there is nothing to show yet; a short wait gets no spinner. */
export function Loading(): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <Box fills padding="xl" justify="center">
      {useSlow(true) && (
        <ActivityIndicator
          size="large"
          aria-label={t('common.loading')}
          color={theme.action}
        />
      )}
    </Box>
  );
}
