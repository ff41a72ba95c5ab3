import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { FONT, type Tone } from '../constants/theme';
import { useServices } from '../context/services';
import { useTheme } from '../context/theme';

const VARIANTS = {
  display: { size: 28, weight: 'bold' },
  title: { size: 22, weight: 'bold' },
  heading: { size: 18, weight: 'bold' },
  strong: { size: 16, weight: 'semibold' },
  body: { size: 15, weight: 'regular' },
  caption: { size: 13, weight: 'regular' },
} as const;

const LINE_HEIGHT = 1.35;

type Look = {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  weight?: keyof typeof FONT;
};

export function useTextStyle({
  variant = 'body',
  tone = 'text',
  weight,
}: Look): TextStyle {
  const fontSize = VARIANTS[variant].size * useServices().textScale;
  return {
    color: useTheme()[tone],
    fontFamily: FONT[weight ?? VARIANTS[variant].weight],
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT),
  };
}

type Props = TextProps &
  Look & {
    centered?: boolean;
    /** Makes it a heading of this level for screen readers. */
    level?: 1 | 2 | 3;
  };

export function AppText({
  variant,
  tone,
  weight,
  centered,
  level,
  style,
  ...rest
}: Props): ReactNode {
  return (
    <Text
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[
        styles.text,
        useTextStyle({ variant, tone, weight }),
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%', minWidth: 0 },
  centered: { textAlign: 'center' },
});
