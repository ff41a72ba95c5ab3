import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '../constants/theme';
import { useTheme } from '../context/theme';
import { useLayout } from '../hooks/useLayout';

import { AppText } from './AppText';
import { Box } from './Box';
import { Touch } from './Touch';

const ROOM_FOR_SIX = 350;

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  disabled?: boolean;
  onChange: (value: Value) => void;
};

export function Segments<Value extends string | number>({
  label,
  options,
  value,
  disabled,
  onChange,
}: Props<Value>): ReactNode {
  const theme = useTheme();
  // Two even rows, not one with a straggler under it.
  const inThrees = useLayout().room < ROOM_FOR_SIX && options.length === 6;
  return (
    <Box
      role="radiogroup"
      aria-label={label}
      horizontal
      wraps
      style={[
        styles.track,
        {
          backgroundColor: theme.actionSurface,
          borderColor: theme.actionBorder,
        },
      ]}
    >
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touch
            key={option.value}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              inThrees && styles.third,
              chosen && { backgroundColor: theme.action },
            ]}
          >
            <AppText
              variant="caption"
              weight="bold"
              tone={chosen ? 'card' : 'onActionSurface'}
              centered
            >
              {option.label}
            </AppText>
          </Touch>
        );
      })}
    </Box>
  );
}

const styles = StyleSheet.create({
  track: { padding: 3, borderWidth: 1, borderRadius: RADIUS.sheet + 4 },
  third: { minWidth: '26%' },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    padding: SPACE.xs,
    borderRadius: RADIUS.sheet,
  },
});
