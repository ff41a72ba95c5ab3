import { type ReactNode, useState } from 'react';

import { parseTime } from '../../../core/helpers/time.helper';
import { TextField } from '../../components/TextField';
import { useLayout } from '../../hooks/useLayout';
import type { TimeFieldProps } from '../../types/services.type';

/** Typed, since a browser's own time field follows the system's AM and PM, not the app's language. */
export function TypedTimeField({
  label,
  value,
  invalid,
  onChange,
  onSubmit,
}: TimeFieldProps): ReactNode {
  // What is being typed stays as typed until the field is left.
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <TextField
      label={label}
      hideLabel
      icon="clock"
      inputMode="decimal"
      placeholder="--:--"
      maxLength={5}
      selectTextOnFocus
      invalid={invalid}
      value={typed ?? value}
      onChangeText={text => {
        setTyped(text);
        onChange(parseTime(text) ?? text);
      }}
      onSubmitEditing={onSubmit}
      onBlur={() => setTyped(null)}
      outerStyle={{ width: 54 + 48 * useLayout().textScale }}
    />
  );
}
