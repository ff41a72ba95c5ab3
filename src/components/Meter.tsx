import { type ReactNode, useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { RADIUS, type Tone } from '../constants/theme';
import { useTheme } from '../context/theme';
import { glide } from '../helpers/motion.helper';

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
  const [scaleX] = useState(() => new Animated.Value(filled));
  useEffect(() => {
    glide(scaleX, filled);
  }, [scaleX, filled]);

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
      <Animated.View
        style={[
          styles.bar,
          { backgroundColor: theme[tone], transform: [{ scaleX }] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADIUS.pill, overflow: 'hidden' },
  bar: { flex: 1, transformOrigin: 'left' },
});
