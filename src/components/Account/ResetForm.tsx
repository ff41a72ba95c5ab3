import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  PasswordResetSchema,
  RESET_CODE_MINUTES,
} from '../../../core/schemas/account.schema';
import { useMessages } from '../../context/messages';
import { useServices } from '../../context/services';
import { useAppDispatch } from '../../hooks/useStore';
import { completeSignIn } from '../../store/session.thunks';
import { Button } from '../Button';
import { Notice } from '../Notice';

import { BoundField } from './BoundField';
import { FormCard } from './FormCard';
import { PasswordField } from './PasswordField';
import { useAccountForm } from './useAccountForm';

type Props = { email: string; onAskAgain: () => void };

export function ResetForm({ email, onAskAgain }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { backend } = useServices();
  const { toast } = useMessages();
  const form = useAccountForm({
    schema: PasswordResetSchema,
    initial: { email, code: '', password: '' },
    refusals: { wrongCode: 'code' },
    send: async reset => {
      await dispatch(
        completeSignIn(await backend.account.resetPassword(reset)),
      );
      toast({ text: t('account.change.done') });
    },
  });
  return (
    <>
      <Notice
        urgent
        tone="accent"
        icon="mail"
        title={t('account.forgot.sentTitle')}
        text={t('account.forgot.sent', { email, minutes: RESET_CODE_MINUTES })}
      />
      <FormCard form={form} action={t('account.forgot.save')}>
        <BoundField
          form={form}
          name="code"
          next="password"
          label={t('account.forgot.code')}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
        <PasswordField
          form={form}
          name="password"
          label={t('account.newPassword')}
          isNew
        />
      </FormCard>
      <Button
        kind="plain"
        label={t('account.forgot.askAgain')}
        onPress={onAskAgain}
      />
    </>
  );
}
