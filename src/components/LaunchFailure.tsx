import type { ReactNode } from 'react';

import { useServices } from '../context/services';
import { useTheme } from '../context/theme';

import { Box } from './Box';
import { EmptyState } from './EmptyState';

// Worded here, since the translations may be what failed to load.
const WORDS = {
  en: {
    title: 'Denk could not start',
    text: 'Nothing you saved is lost. Check that Denk is up to date and may store data on this device, then open it again.',
  },
  tr: {
    title: 'Denk açılamadı',
    text: 'Kaydettikleriniz yerinde duruyor. Denk’in güncel olduğunu ve bu cihazda veri saklayabildiğini kontrol edip yeniden açın.',
  },
};

export function LaunchFailure(): ReactNode {
  const words = WORDS[useServices().device.language()];
  return (
    <Box
      role="main"
      fills
      padding="m"
      justify="center"
      style={{ backgroundColor: useTheme().background }}
    >
      <EmptyState icon="warning" {...words} />
    </Box>
  );
}
