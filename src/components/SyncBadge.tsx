import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACE } from '../constants/theme';
import { useTheme } from '../context/theme';
import { useSlow } from '../hooks/useSlow';
import { useAppSelector } from '../hooks/useStore';
import { selectIsOffline, selectIsWaiting } from '../store/connection.slice';

import { AppText } from './AppText';
import { Box } from './Box';
import { Chip } from './Chip';

/** Says that the screen shows the device's copy: "Offline", or a spinner while the server is slow. */
export function SyncBadge(): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const offline = useAppSelector(selectIsOffline);
  const slow = useSlow(useAppSelector(selectIsWaiting)) && !offline;
  return (
    <Box
      role="status"
      horizontal
      gap="xs"
      justify="center"
      style={(offline || slow) && styles.shown}
    >
      {offline && (
        <Chip tone="warning" icon="offline" text={t('common.offline')} />
      )}
      {slow && (
        <>
          <ActivityIndicator
            aria-label={t('common.syncing')}
            color={theme.action}
          />
          <AppText aria-hidden variant="caption" tone="muted">
            {t('common.syncing')}
          </AppText>
        </>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  shown: { minHeight: 34, paddingTop: SPACE.xs },
});
