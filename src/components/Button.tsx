import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';

import type { IconName } from '../constants/icons';
import { RADIUS, SPACE, type Theme, type Tone } from '../constants/theme';
import { useTheme } from '../context/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touch, type TouchProps } from './Touch';

type Look = { ink: Tone; ground?: Tone; border?: Tone };

const KINDS = {
  primary: { ink: 'onFill', ground: 'fill' },
  secondary: {
    ink: 'onActionSurface',
    ground: 'actionSurface',
    border: 'actionBorder',
  },
  soft: { ink: 'accent', ground: 'accentSurface', border: 'accentBorder' },
  outline: { ink: 'action', border: 'action' },
  quiet: { ink: 'action', border: 'rule' },
  plain: { ink: 'action' },
  muted: { ink: 'muted' },
  danger: { ink: 'onFill', ground: 'dangerFill' },
  inverse: { ink: 'card', ground: 'text' },
  warning: { ink: 'warning', border: 'warning' },
  onSummary: { ink: 'onSummary', border: 'onSummary' },
} satisfies Record<string, Look>;

export type ButtonKind = keyof typeof KINDS;

function surface(theme: Theme, { ground, border }: Look): ViewStyle {
  return {
    backgroundColor: ground && theme[ground],
    borderColor: border ? theme[border] : 'transparent',
  };
}

type Props = Omit<TouchProps, 'children'> & {
  label: string;
  kind?: ButtonKind;
  icon?: IconName;
  /** A compact, round button, as wide as its label. */
  pill?: boolean;
  busy?: boolean;
};

export function Button({
  label,
  kind = 'primary',
  icon,
  pill,
  busy,
  onPress,
  style,
  ...rest
}: Props): ReactNode {
  const theme = useTheme();
  const { ink } = KINDS[kind];
  return (
    <Touch
      {...rest}
      aria-busy={busy}
      // Not disabled while busy: that would take the keyboard's focus away.
      onPress={busy ? undefined : onPress}
      style={[
        styles.button,
        pill ? styles.pill : styles.full,
        surface(theme, KINDS[kind]),
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={theme[ink]} />
      ) : (
        icon && <Icon name={icon} tone={ink} size={20} />
      )}
      <AppText
        variant={pill ? 'caption' : 'strong'}
        weight="bold"
        tone={ink}
        centered
      >
        {label}
      </AppText>
    </Touch>
  );
}

type IconButtonProps = Omit<Props, 'pill' | 'busy'> & { icon: IconName };

/** A square button whose label only a screen reader hears. */
export function IconButton({
  label,
  icon,
  kind = 'quiet',
  style,
  ...rest
}: IconButtonProps): ReactNode {
  return (
    <Touch
      {...rest}
      aria-label={label}
      style={[styles.button, surface(useTheme(), KINDS[kind]), style]}
    >
      <Icon name={icon} tone={KINDS[kind].ink} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  full: {
    minHeight: 50,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.card,
  },
  pill: {
    paddingHorizontal: 14,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sheet,
  },
});
