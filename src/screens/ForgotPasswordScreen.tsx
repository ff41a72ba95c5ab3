import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ResetForm } from '../components/Account/ResetForm';
import { ResetRequestForm } from '../components/Account/ResetRequestForm';
import { Page } from '../components/Page';

export default function ForgotPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const [sentTo, setSentTo] = useState<string | null>(null);
  return (
    <Page title={t('account.forgot.title')}>
      {sentTo ? (
        <ResetForm email={sentTo} onAskAgain={() => setSentTo(null)} />
      ) : (
        <ResetRequestForm onSent={setSentTo} />
      )}
    </Page>
  );
}
