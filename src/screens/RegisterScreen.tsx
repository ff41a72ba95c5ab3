import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { RegistrationSchema } from '../../core/schemas/account.schema';
import { AppleButton } from '../components/Account/AppleButton';
import { EmailField } from '../components/Account/EmailField';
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

const FormSchema = v.omit(RegistrationSchema, ['timeZone']);

export default function RegisterScreen({
  navigation,
}: ScreenProps<'Register'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { backend, device } = useServices();
  const options = useAuthOptions();
  const form = useAccountForm({
    schema: FormSchema,
    initial: { email: useOfferedEmail(), password: '' },
    refusals: { emailTaken: 'email' },
    send: async credentials => {
      const reply = await backend.account.register({
        ...credentials,
        timeZone: device.timeZone(),
      });
      await dispatch(completeSignIn(reply));
    },
  });

  return (
    <Page title={t('account.register.title')}>
      <Greeting text={t('account.register.text')} />
      <FormCard form={form} action={t('account.register.title')}>
        <EmailField form={form} name="email" next="password" />
        <PasswordField
          form={form}
          name="password"
          label={t('account.password')}
          isNew
        />
      </FormCard>
      <AppleButton options={options} />
      <OtherWay
        question={t('account.register.haveAccount')}
        action={t('account.signIn.title')}
        screen="SignIn"
      />
      <Button
        pill
        kind="plain"
        icon="privacy"
        label={t('settings.privacy.text')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </Page>
  );
}
