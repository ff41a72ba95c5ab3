import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { KEPT_DAYS, LIMITS } from '../../core/limits';
import { AppText } from '../components/AppText';
import { Box } from '../components/Box';
import { Button } from '../components/Button';
import { FileOption } from '../components/Import/FileOption';
import { Notice } from '../components/Notice';
import { ResumeCard } from '../components/Review/ResumeCard';
import { RowCard } from '../components/RowCard';
import { StepPage } from '../components/StepPage';
import { useAppSelector } from '../hooks/useStore';
import { selectActiveList } from '../store/selectors';
import type { ScreenProps } from '../types/routes.type';

const PAGE_SOURCES = ['camera', 'photos', 'pdf'] as const;

export default function ImportScreen({
  navigation,
}: ScreenProps<'Import'>): ReactNode {
  const { t } = useTranslation();
  const hasList = useAppSelector(state => selectActiveList(state) !== null);
  return (
    <StepPage
      step={1}
      title={t(
        hasList ? 'importing.choose.newTitle' : 'importing.choose.title',
      )}
      subtitle={t('importing.choose.subtitle')}
    >
      {hasList && (
        <Notice
          tone="accent"
          icon="restore"
          text={t('importing.choose.replaces', { days: KEPT_DAYS })}
        />
      )}
      <ResumeCard onPress={() => navigation.navigate('Review')} />
      {PAGE_SOURCES.map(from => (
        <RowCard
          key={from}
          icon={from}
          title={t(`importing.${from}.title`)}
          text={t(`importing.${from}.text`, { pages: LIMITS.pages })}
          onPress={() => navigation.navigate('Scan', { from })}
        />
      ))}
      <RowCard
        icon="paste"
        title={t('importing.paste.title')}
        text={t('importing.paste.text')}
        onPress={() => navigation.navigate('Paste')}
      />
      <RowCard
        icon="grid"
        title={t('importing.manual.title')}
        text={t('importing.manual.text')}
        onPress={() => navigation.navigate('Manual')}
      />
      <FileOption />
      {!hasList && (
        <Box padding="xs">
          <AppText tone="muted" centered>
            {t('importing.choose.noDiet')}
          </AppText>
          <Button
            kind="plain"
            label={t('importing.choose.follow')}
            onPress={() => navigation.navigate('Code')}
          />
        </Box>
      )}
    </StepPage>
  );
}
