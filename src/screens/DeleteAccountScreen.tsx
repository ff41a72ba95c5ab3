import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionForm } from '../components/Account/DeletionForm';
import { IdentityCard } from '../components/Account/IdentityCard';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { Page } from '../components/Page';
import { useAppSelector } from '../hooks/useStore';
import { selectUser } from '../store/session.slice';
import type { ScreenProps } from '../types/routes.type';

/** The stores link here too, so it also serves someone who is signed out. */
export default function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  return (
    <Page title={t('account.deletion.title')}>
      <Notice
        title={t('account.deletion.final')}
        text={t('account.deletion.text')}
      />
      {user ? (
        <>
          <AppText tone="muted">{t('account.deletion.exportFirst')}</AppText>
          <IdentityCard user={user} />
          <DeletionForm user={user} />
        </>
      ) : (
        <>
          <AppText>{t('account.deletion.signInFirst')}</AppText>
          <Button
            label={t('account.signIn.title')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      )}
    </Page>
  );
}
