import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordChangeSchema } from '../../core/schemas/account.schema';
import { FormCard } from '../components/Account/FormCard';
import { PasswordField } from '../components/Account/PasswordField';
import { useAccountForm } from '../components/Account/useAccountForm';
import { AppText } from '../components/AppText';
import { Notice } from '../components/Notice';
import { Page } from '../components/Page';
import { useMessages } from '../context/messages';
import { useServices } from '../context/services';
import { useGoBack } from '../hooks/useAppNavigation';
import { useAppSelector } from '../hooks/useStore';
import { selectUser } from '../store/session.slice';

export default function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { toast } = useMessages();
  const goBack = useGoBack();
  const user = useAppSelector(selectUser);
  const form = useAccountForm({
    schema: PasswordChangeSchema,
    initial: { currentPassword: '', password: '' },
    refusals: { wrongPassword: 'currentPassword' },
    send: async change => {
      await backend.account.changePassword(change);
      goBack();
      toast({ text: t('account.change.done') });
    },
  });

  return (
    <Page title={t('account.change.title')}>
      {user?.authMethod === 'apple' ? (
        <Notice tone="accent" text={t('account.change.none')} />
      ) : (
        <>
          <AppText tone="muted">{t('account.change.text')}</AppText>
          <FormCard form={form} action={t('account.change.save')}>
            <PasswordField
              form={form}
              name="currentPassword"
              next="password"
              label={t('account.change.current')}
            />
            <PasswordField
              form={form}
              name="password"
              label={t('account.newPassword')}
              isNew
            />
          </FormCard>
        </>
      )}
    </Page>
  );
}
