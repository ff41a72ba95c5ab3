import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ResetRequestSchema } from '../../../core/schemas/account.schema';
import { useServices } from '../../context/services';
import { useLanguage } from '../../hooks/useLanguage';
import { AppText } from '../AppText';
import { Button } from '../Button';

import { EmailField } from './EmailField';
import { FormCard } from './FormCard';
import { useAccountForm } from './useAccountForm';
import { useOfferedEmail } from './useOfferedEmail';

type Props = { onSent: (email: string) => void };

export function ResetRequestForm({ onSent }: Props): ReactNode {
  const { t } = useTranslation();
  const { backend } = useServices();
  const form = useAccountForm({
    schema: ResetRequestSchema,
    initial: {
      email: useOfferedEmail(),
      language: useLanguage(),
    },
    send: async request => {
      await backend.account.requestReset(request);
      onSent(request.email);
    },
  });
  return (
    <>
      <AppText tone="muted">{t('account.forgot.text')}</AppText>
      <FormCard form={form} action={t('account.forgot.send')}>
        <EmailField form={form} name="email" />
      </FormCard>
      {/* A phone may close Denk while the user reads their mail. */}
      <Button
        kind="plain"
        label={t('account.forgot.haveCode')}
        onPress={form.handleSubmit(({ email }) => onSent(email))}
      />
    </>
  );
}
