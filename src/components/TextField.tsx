import { type ReactNode, type Ref, useId, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import type { IconName } from '../constants/icons';
import { RADIUS, SIZE, SPACE } from '../constants/theme';
import { useTheme } from '../context/theme';

import { AppText, useTextStyle } from './AppText';
import { Box } from './Box';
import { Icon } from './Icon';

export type TextFieldProps = TextInputProps & {
  ref?: Ref<TextInput>;
  label: string;
  /** Where the layout already says what the field is; screen readers still hear the label. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Marks the field where its error is worded elsewhere. */
  invalid?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  outerStyle?: StyleProp<ViewStyle>;
};

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  invalid = Boolean(error),
  icon,
  trailing,
  outerStyle,
  style,
  onFocus,
  onBlur,
  ...rest
}: TextFieldProps): ReactNode {
  const theme = useTheme();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  // 16 points, since Safari zooms in on a smaller field.
  const { lineHeight, ...text } = useTextStyle({
    variant: 'strong',
    weight: 'regular',
  });
  const borderColor =
    theme[invalid ? 'danger' : focused ? 'action' : 'inputBorder'];
  const note = error || hint;

  return (
    <Box gap="xs" style={outerStyle}>
      {!hideLabel && (
        <AppText aria-hidden weight="semibold">
          {label}
        </AppText>
      )}
      <Box
        horizontal
        style={[
          styles.frame,
          icon && styles.withIcon,
          { backgroundColor: theme.input, borderColor },
          focused && { boxShadow: `0 0 0 1.5px ${borderColor}` },
        ]}
      >
        {icon && <Icon name={icon} tone="muted" size={18} />}
        <TextInput
          aria-label={label}
          aria-invalid={invalid}
          aria-describedby={note ? noteId : undefined}
          placeholderTextColor={theme.muted}
          keyboardAppearance={theme.isDark ? 'dark' : 'light'}
          {...rest}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            text,
            rest.multiline && [styles.multiline, { lineHeight }],
            style,
          ]}
        />
        {trailing}
      </Box>
      {note ? (
        <AppText
          id={noteId}
          key={String(Boolean(error))}
          role={error ? 'alert' : undefined}
          variant="caption"
          tone={error ? 'danger' : 'muted'}
        >
          {note}
        </AppText>
      ) : null}
    </Box>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: RADIUS.control },
  withIcon: { paddingLeft: SPACE.s },
  // The frame draws the focus ring.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touch,
    padding: SPACE.s,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { verticalAlign: 'top' },
});
