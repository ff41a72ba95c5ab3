import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Loading } from '../components/Loading';
import { Page } from '../components/Page';
import { MealTimesForm } from '../components/Review/MealTimesForm';
import { useAppSelector } from '../hooks/useStore';
import { selectHasSynced } from '../store/copy.slice';
import { selectActiveList } from '../store/selectors';
import type { ScreenProps } from '../types/routes.type';

export default function MealTimesScreen({
  navigation,
}: ScreenProps<'MealTimes'>): ReactNode {
  const { t } = useTranslation();
  const list = useAppSelector(selectActiveList);
  const hasSynced = useAppSelector(selectHasSynced);
  if (list) return <MealTimesForm list={list} />;
  return (
    <Page title={t('importing.times.title')}>
      {hasSynced ? (
        <EmptyState icon="clock" title={t('importing.times.none')}>
          <Button
            label={t('importing.choose.title')}
            onPress={() => navigation.replace('Import')}
          />
        </EmptyState>
      ) : (
        <Loading />
      )}
    </Page>
  );
}
