import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';

import { RADIUS, type Tone } from '../constants/theme';
import { useTheme } from '../context/theme';
import { CSS_GLIDE, glide } from '../helpers/motion.helper';

type BarProps = { filled: number; color: string };

function AnimatedBar({ filled, color }: BarProps): ReactNode {
  const [scaleX] = useState(() => new Animated.Value(filled));
  useEffect(() => {
    glide(scaleX, filled);
  }, [scaleX, filled]);
  const look = { backgroundColor: color, transform: [{ scaleX }] };
  return <Animated.View style={[styles.bar, look]} />;
}

function CssBar({ filled: scaleX, color }: BarProps): ReactNode {
  const look = {
    ...CSS_GLIDE,
    backgroundColor: color,
    transform: [{ scaleX }],
  };
  return <View style={[styles.bar, look]} />;
}

// In a browser Animated draws each frame in JavaScript, and the next tick would wait for it.
const Bar = Platform.OS === 'web' ? CssBar : AnimatedBar;

type Props = {
  /** From 0 to 1. */
  share: number;
  /** Without one, the bar only repeats the words beside it and is hidden from screen readers. */
  label?: string;
  tone?: Tone;
  track?: Tone;
};

export function Meter({
  share,
  label,
  tone = 'brand',
  track = 'actionSurface',
}: Props): ReactNode {
  const theme = useTheme();
  const filled = Math.min(1, Math.max(0, share));

  return (
    <View
      {...(label
        ? {
            accessible: true,
            role: 'progressbar',
            'aria-label': label,
            'aria-valuemin': 0,
            'aria-valuemax': 100,
            'aria-valuenow': Math.round(filled * 100),
          }
        : { 'aria-hidden': true })}
      style={[styles.track, { backgroundColor: theme[track] }]}
    >
      <Bar filled={filled} color={theme[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADIUS.pill, overflow: 'hidden' },
  bar: { flex: 1, transformOrigin: 'left' },
});
