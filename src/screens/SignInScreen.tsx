import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CredentialsSchema } from '../../core/schemas/account.schema';
import { AppleButton } from '../components/Account/AppleButton';
import { EmailField } from '../components/Account/EmailField';
import { ExpiredNotice } from '../components/Account/ExpiredNotice';
import { FormCard } from '../components/Account/FormCard';
import { Greeting } from '../components/Account/Greeting';
import { OtherWay } from '../components/Account/OtherWay';
import { PasswordField } from '../components/Account/PasswordField';
import { useAccountForm } from '../components/Account/useAccountForm';
import { useOfferedEmail } from '../components/Account/useOfferedEmail';
import { Button } from '../components/Button';
import { Page } from '../components/Page';
import { useServices } from '../context/services';
import { useAuthOptions } from '../hooks/useAuthOptions';
import { useAppDispatch } from '../hooks/useStore';
import { completeSignIn } from '../store/session.thunks';
import type { ScreenProps } from '../types/routes.type';

export default function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { backend } = useServices();
  const options = useAuthOptions();
  const form = useAccountForm({
    schema: CredentialsSchema,
    initial: { email: useOfferedEmail(), password: '' },
    refusals: { wrongCredentials: 'password' },
    send: async credentials =>
      dispatch(completeSignIn(await backend.account.login(credentials))),
  });

  return (
    <Page title={t('account.signIn.title')}>
      <Greeting text={t('account.signIn.text')} />
      <ExpiredNotice />
      <FormCard form={form} action={t('account.signIn.title')}>
        <EmailField form={form} name="email" next="password" />
        <PasswordField
          form={form}
          name="password"
          label={t('account.password')}
        />
      </FormCard>
      {options?.passwordReset && (
        <Button
          kind="plain"
          label={t('account.signIn.forgot')}
          onPress={() => navigation.navigate('ForgotPassword')}
        />
      )}
      <AppleButton options={options} />
      <OtherWay
        question={t('account.signIn.noAccount')}
        action={t('account.register.title')}
        screen="Register"
      />
    </Page>
  );
}
