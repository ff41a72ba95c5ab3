import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { SIZE, SPACE } from '../../constants/theme';
import { AppText } from '../AppText';

import { DraftField, type DraftFieldProps } from './DraftField';

const ICON_ROOM = 28;

type Props<Values extends FieldValues> = DraftFieldProps<Values> & {
  text: string;
};

/** Grows with its words, so that all of them can be checked. An unseen copy of them gives it its height. */
export function WrappingField<Values extends FieldValues>({
  text,
  onChange,
  ...field
}: Props<Values>): ReactNode {
  const placeholder = field.placeholder ?? field.label;
  return (
    <DraftField
      {...field}
      multiline
      scrollEnabled={false}
      submitBehavior="blurAndSubmit"
      enterKeyHint="done"
      placeholder={placeholder}
      onChange={typed => onChange(typed.replace(/\s*\n/g, ' '))}
      style={[styles.input, field.icon && styles.afterIcon]}
      trailing={
        <AppText
          aria-hidden
          variant="strong"
          weight="regular"
          style={styles.copy}
        >
          {text || placeholder}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  input: {
    position: 'absolute',
    left: 0,
    width: '100%',
    height: '100%',
    paddingVertical: SPACE.s + 1,
    overflow: 'hidden',
    zIndex: 1,
  },
  afterIcon: { paddingLeft: ICON_ROOM + SPACE.s },
  copy: {
    flex: 1,
    minHeight: SIZE.touch,
    padding: SPACE.s,
    paddingVertical: SPACE.s + 1,
    opacity: 0,
  },
});
