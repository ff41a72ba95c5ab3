import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { KEPT_DAYS } from '../../core/limits';
import { keptDates } from '../../core/rules/copy';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { PastDayPage } from '../components/History/PastDayPage';
import { Page } from '../components/Page';
import { useAppSelector } from '../hooks/useStore';
import { selectToday } from '../store/clock.slice';
import type { ScreenProps } from '../types/routes.type';

export default function HistoryDayScreen({
  navigation,
  route,
}: ScreenProps<'HistoryDay'>): ReactNode {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  // It comes from the address, so it can be any text.
  const { date } = route.params;

  return keptDates(today).includes(date) ? (
    <PastDayPage date={date} />
  ) : (
    <Page title={t('history.title')}>
      <EmptyState
        icon="calendar"
        title={t('history.unknown.title')}
        text={t('history.unknown.text', { days: KEPT_DAYS })}
      >
        <Button
          label={t('history.unknown.action')}
          onPress={() => navigation.popTo('History')}
        />
      </EmptyState>
    </Page>
  );
}
