import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { RADIUS, SPACE, type Space } from '../constants/theme';
import { useTheme } from '../context/theme';

type Props = ViewProps & {
  ref?: Ref<View>;
  /** Side by side, centred on the cross axis. */
  horizontal?: boolean;
  wraps?: boolean;
  /** Takes the room that its siblings leave. */
  fills?: boolean;
  card?: boolean;
  gap?: Space;
  padding?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
};

export function Box({
  horizontal,
  wraps,
  fills,
  card,
  gap,
  padding,
  align,
  justify,
  style,
  ...rest
}: Props): ReactNode {
  const theme = useTheme();
  return (
    <View
      {...rest}
      style={[
        horizontal && styles.horizontal,
        wraps && styles.wraps,
        fills && styles.fills,
        card && [
          styles.card,
          { backgroundColor: theme.card, borderColor: theme.cardBorder },
        ],
        gap && { gap: SPACE[gap] },
        padding && { padding: SPACE[padding] },
        align && { alignItems: align },
        justify && { justifyContent: justify },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  wraps: { flexWrap: 'wrap' },
  fills: { flex: 1 },
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 2,
    padding: 12,
    boxShadow: '0 3px 6px rgba(15, 23, 42, 0.06)',
  },
});
