import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../components/AppText';
import { ExportSettings } from '../components/Export/ExportSettings';
import { Page } from '../components/Page';
import { ReminderSettings } from '../components/Reminders/ReminderSettings';
import { ListSettings } from '../components/Review/ListSettings';
import { RowCard } from '../components/RowCard';
import { LookSettings } from '../components/Settings/LookSettings';
import { SettingsGroup } from '../components/Settings/SettingsGroup';
import { SignOutRow } from '../components/Settings/SignOutRow';
import { useAppSelector } from '../hooks/useStore';
import { selectUser } from '../store/session.slice';
import type { ScreenProps } from '../types/routes.type';

export default function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  return (
    <Page title={t('settings.title')}>
      <SettingsGroup title={t('settings.group.list')}>
        <ListSettings />
        <ReminderSettings />
        <ExportSettings />
        <RowCard
          icon="book"
          title={t('settings.tables.title')}
          text={t('settings.tables.text')}
          onPress={() => navigation.navigate('Tables')}
        />
      </SettingsGroup>
      <SettingsGroup title={t('settings.group.people')}>
        <RowCard
          icon="people"
          title={t('settings.share.title')}
          text={t('settings.share.text')}
          onPress={() => navigation.navigate('Share')}
        />
        <RowCard
          icon="key"
          title={t('common.followWithCode')}
          text={t('settings.follow.text')}
          onPress={() => navigation.navigate('Code')}
        />
      </SettingsGroup>
      <SettingsGroup title={t('settings.group.look')}>
        <LookSettings />
      </SettingsGroup>
      <SettingsGroup title={t('settings.group.data')}>
        <RowCard
          icon="account"
          title={t('account.title')}
          text={user?.email ?? t('account.appleAccount')}
          onPress={() => navigation.navigate('Account')}
        />
        <RowCard
          icon="privacy"
          title={t('common.privacy')}
          text={t('settings.privacy.text')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <SignOutRow />
      </SettingsGroup>
      <AppText variant="caption" tone="muted">
        {t('common.disclaimer')}
      </AppText>
    </Page>
  );
}
