import type { ReactNode } from 'react';

import { useServices } from '../context/services';
import { useTheme } from '../context/theme';

import { Box } from './Box';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

// Worded here, since the translations may be what failed to load.
const WORDS = {
  en: {
    title: 'Denk could not start',
    text: 'Nothing you saved is lost. Check your connection, and that Denk is up to date and may store data on this device.',
    retry: 'Retry',
  },
  tr: {
    title: 'Denk açılamadı',
    text: 'Kaydettikleriniz yerinde duruyor. Bağlantınızı, Denk’in güncel olduğunu ve bu cihazda veri saklayabildiğini kontrol edin.',
    retry: 'Yeniden dene',
  },
};

type Props = { onRetry: () => void };

export function LaunchFailure({ onRetry }: Props): ReactNode {
  const { retry, ...words } = WORDS[useServices().device.language()];
  return (
    <Box
      role="main"
      fills
      padding="m"
      justify="center"
      style={{ backgroundColor: useTheme().background }}
    >
      <EmptyState icon="warning" {...words}>
        <Button label={retry} onPress={onRetry} />
      </EmptyState>
    </Box>
  );
}
