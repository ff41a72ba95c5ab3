import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IdentityCard } from '../components/Account/IdentityCard';
import { Page } from '../components/Page';
import { RowCard } from '../components/RowCard';
import { useAppSelector } from '../hooks/useStore';
import { selectUser } from '../store/session.slice';
import type { ScreenProps } from '../types/routes.type';

export default function AccountScreen({
  navigation,
}: ScreenProps<'Account'>): ReactNode {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  return (
    <Page title={t('account.title')}>
      {user && <IdentityCard user={user} />}
      {user?.authMethod === 'password' && (
        <RowCard
          icon="key"
          title={t('account.change.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      )}
      <RowCard
        destructive
        icon="accountRemove"
        title={t('account.deletion.title')}
        text={t('account.deletion.summary')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Page>
  );
}
