import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from '../TextField';

export type DraftFieldProps<Values extends FieldValues> = Omit<
  TextFieldProps,
  'onChange'
> & {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
  /** Gets every keystroke, valid or not, so that nothing typed is lost. */
  onChange: (text: string) => void;
};

export function DraftField<Values extends FieldValues>({
  control,
  name,
  onChange,
  ...rest
}: DraftFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      hideLabel
      autoComplete="off"
      {...rest}
      ref={field.ref}
      value={field.value ?? ''}
      invalid={fieldState.invalid}
      onChangeText={text => {
        field.onChange(text);
        onChange(text);
      }}
    />
  );
}
