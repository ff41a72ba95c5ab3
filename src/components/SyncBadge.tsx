import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSlow } from '../hooks/useSlow';
import { useAppSelector } from '../hooks/useStore';
import { selectIsOffline, selectIsWaiting } from '../store/connection.slice';

import { Chip } from './Chip';

type Props = {
  /** On the rule of the header above it, or at the page's foot where the header scrolls away. */
  place: 'rule' | 'foot';
};

/**
 * Says that the screen shows the device's copy: "Offline", or a spinner while
 * the server is slow. It takes no room, so its coming moves no row under a finger.
 */
export function SyncBadge({ place }: Props): ReactNode {
  const { t } = useTranslation();
  const offline = useAppSelector(selectIsOffline);
  const slow = useSlow(useAppSelector(selectIsWaiting)) && !offline;
  return (
    <View style={styles.anchor}>
      <View role="status" style={styles[place]}>
        {offline && (
          <Chip tone="warning" icon="offline" text={t('common.offline')} />
        )}
        {slow && <Chip busy text={t('common.syncing')} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { zIndex: 1, pointerEvents: 'none' },
  rule: { position: 'absolute', alignSelf: 'center', top: -15 },
  foot: { position: 'absolute', alignSelf: 'center', bottom: 2 },
});
