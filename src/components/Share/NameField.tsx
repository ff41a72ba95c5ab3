import type { ReactNode } from 'react';
import {
  type FieldValues,
  useController,
  type UseControllerProps,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DISPLAY_NAME_LENGTH } from '../../../core/schemas/share.schema';
import { TextField } from '../TextField';

type Props<Form extends FieldValues> = UseControllerProps<Form> & {
  hint: string;
  onSubmit: () => void;
};

/** The name that the other side sees in place of an e-mail address. */
export function NameField<Form extends FieldValues>({
  hint,
  onSubmit,
  ...controller
}: Props<Form>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController(controller);
  const problem = fieldState.error?.type === 'max_length' ? 'long' : 'missing';
  return (
    <TextField
      ref={field.ref}
      label={t('share.name.label')}
      hint={hint}
      error={
        fieldState.error &&
        t(`share.name.${problem}`, { most: DISPLAY_NAME_LENGTH })
      }
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      onSubmitEditing={onSubmit}
      autoCapitalize="words"
      autoComplete="given-name"
      returnKeyType="done"
    />
  );
}
