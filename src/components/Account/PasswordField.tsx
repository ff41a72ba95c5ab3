import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MIN_PASSWORD_LENGTH } from '../../../core/limits';
import { IconButton } from '../Button';

import { type Binding, BoundField } from './BoundField';

type Props<Values extends FieldValues> = Binding<Values> & {
  label: string;
  /** The user is choosing it, so the rule shows and a password manager may suggest one. */
  isNew?: boolean;
};

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...rest
}: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <BoundField
      {...rest}
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={
        isNew
          ? t('account.passwordRule', { least: MIN_PASSWORD_LENGTH })
          : undefined
      }
      trailing={
        <IconButton
          kind="muted"
          icon={shown ? 'hide' : 'show'}
          label={t(shown ? 'account.hideTyped' : 'account.showTyped')}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}
