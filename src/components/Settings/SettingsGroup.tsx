import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme';
import { AppText } from '../AppText';
import { Box } from '../Box';

type Props = { title: string; children: ReactNode };

export function SettingsGroup({ title, children }: Props): ReactNode {
  return (
    <Box gap="s" style={styles.group}>
      <AppText variant="heading" level={2}>
        {title}
      </AppText>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({ group: { marginVertical: SPACE.xs } });
