import type { ReactNode } from 'react';
import { type FieldValues, type Path, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '../TextField';

import { wordProblem } from './problems';
import type { AccountForm } from './useAccountForm';

export type Binding<Values extends FieldValues> = {
  form: AccountForm<Values>;
  name: Path<Values>;
  /** Enter moves on to this field while it is empty; otherwise Enter submits. */
  next?: Path<Values>;
};

export function BoundField<Values extends FieldValues>({
  form,
  name,
  next,
  onChangeText,
  ...rest
}: Binding<Values> & TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const problem = fieldState.error?.message;
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      blurOnSubmit={false}
      enterKeyHint={next ? 'next' : 'go'}
      {...rest}
      ref={field.ref}
      value={field.value}
      error={problem && wordProblem(t, problem)}
      onBlur={field.onBlur}
      onChangeText={text => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onSubmitEditing={() =>
        next && !form.getValues(next) ? form.setFocus(next) : form.submit()
      }
    />
  );
}
