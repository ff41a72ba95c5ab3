import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { Page } from '../components/Page';
import { RowCard } from '../components/RowCard';
import { useAuthOptions } from '../hooks/useAuthOptions';
import type { ScreenProps } from '../types/routes.type';

const TOPICS = [
  ['kept', 'list'],
  ['photos', 'camera'],
  ['seen', 'people'],
  ['device', 'bell'],
  ['safety', 'lock'],
  ['time', 'history'],
] as const;

export default function PrivacyScreen({
  navigation,
}: ScreenProps<'Privacy'>): ReactNode {
  const { t } = useTranslation();
  const contact = useAuthOptions()?.contactEmail;
  return (
    <Page title={t('common.privacy')}>
      <Notice
        tone="accent"
        icon="privacy"
        text={t('settings.privacy.promise')}
      />
      {TOPICS.map(([topic, icon]) => (
        <RowCard
          key={topic}
          icon={icon}
          title={t(`settings.privacy.${topic}.title`)}
        >
          <AppText>{t(`settings.privacy.${topic}.text`)}</AppText>
        </RowCard>
      ))}
      <RowCard icon="account" title={t('settings.privacy.rights.title')}>
        <AppText>{t('settings.privacy.rights.text')}</AppText>
        {contact ? (
          <AppText selectable>
            {t('settings.privacy.contact', { contact })}
          </AppText>
        ) : null}
        <Button
          kind="secondary"
          label={t('account.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowCard>
      <AppText variant="caption" tone="muted">
        {t('common.disclaimer')}
      </AppText>
    </Page>
  );
}
