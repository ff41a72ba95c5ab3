import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useStore';
import { emailTyped } from '../../store/session.slice';

import { type Binding, BoundField } from './BoundField';

/** What is typed here is offered again on the other signed-out forms. */
export function EmailField<Values extends FieldValues>(
  binding: Binding<Values>,
): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <BoundField
      {...binding}
      label={t('account.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      onChangeText={text => dispatch(emailTyped(text))}
    />
  );
}
