import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../context/theme';
import { Box } from '../Box';
import { Icon } from '../Icon';

export const TICK_SIZE = 28;

type Props = {
  eaten: boolean;
  /** Drawn faint, so that it does not invite a tap. */
  readOnly: boolean;
};

export function TickMark({ eaten, readOnly }: Props): ReactNode {
  const theme = useTheme();
  return (
    <Box
      style={[
        styles.ring,
        { borderColor: theme.accent },
        eaten
          ? { backgroundColor: theme.accent }
          : readOnly && [styles.faint, { borderColor: theme.inputBorder }],
      ]}
    >
      {eaten && <Icon name="check" tone="card" size={20} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TICK_SIZE,
    height: TICK_SIZE,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
  faint: { borderWidth: 1, borderStyle: 'dashed' },
});
