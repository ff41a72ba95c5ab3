import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Box } from '../Box';
import { Button, type ButtonKind } from '../Button';
import { Notice } from '../Notice';

import { wordProblem } from './problems';
import type { AccountForm } from './useAccountForm';

type Props<Values extends FieldValues> = {
  form: AccountForm<Values>;
  action: string;
  kind?: ButtonKind;
  children: ReactNode;
};

export function FormCard<Values extends FieldValues>({
  form,
  action,
  kind,
  children,
}: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const { errors, isSubmitting } = form.formState;
  const failure = errors.root?.message;
  return (
    <Box card role="form" gap="m">
      {children}
      {failure ? <Notice urgent text={wordProblem(t, failure)} /> : null}
      <Button
        kind={kind}
        label={action}
        busy={isSubmitting}
        onPress={form.submit}
      />
    </Box>
  );
}
