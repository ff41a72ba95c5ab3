import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type IconName, ICONS } from '../constants/icons';
import type { Tone } from '../constants/theme';
import { useServices } from '../context/services';
import { useTheme } from '../context/theme';

type Props = { name: IconName; tone?: Tone; size?: number };

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export const Icon = memo(function Icon({
  name,
  tone = 'action',
  size = 22,
}: Props): ReactNode {
  const { Svg, Path } = useServices().svg;
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 24 24"
      style={styles.icon}
    >
      <Path d={ICONS[name]} fill={useTheme()[tone]} />
    </Svg>
  );
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
