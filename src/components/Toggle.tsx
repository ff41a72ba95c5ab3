import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '../constants/theme';
import { useTheme } from '../context/theme';

import { Box } from './Box';
import { Icon } from './Icon';
import { Touch } from './Touch';

type Props = {
  label: string;
  on: boolean;
  disabled?: boolean;
  onChange: (on: boolean) => void;
};

/** Drawn here, since the system's switch is under 44 points and tells its state by colour alone. */
export function Toggle({ label, on, disabled, onChange }: Props): ReactNode {
  const theme = useTheme();
  return (
    <Touch
      role="switch"
      aria-label={label}
      aria-checked={on}
      disabled={disabled}
      onPress={() => onChange(!on)}
    >
      <Box
        align={on ? 'flex-end' : 'flex-start'}
        style={[
          styles.track,
          { backgroundColor: on ? theme.fill : theme.inputBorder },
        ]}
      >
        <Box
          align="center"
          justify="center"
          style={[styles.knob, { backgroundColor: theme.onFill }]}
        >
          {on && <Icon name="check" tone="fill" size={18} />}
        </Box>
      </Box>
    </Touch>
  );
}

const styles = StyleSheet.create({
  track: { width: 54, padding: 3, borderRadius: RADIUS.pill },
  knob: { width: 26, height: 26, borderRadius: RADIUS.pill },
});
