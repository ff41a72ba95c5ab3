import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/EmptyState';
import { DayCard } from '../components/History/DayCard';
import { MonthChart } from '../components/History/MonthChart';
import { VisitCard } from '../components/History/VisitCard';
import { usePastDays } from '../components/History/usePastDays';
import { Page } from '../components/Page';
import { useAppSelector } from '../hooks/useStore';
import { selectToday } from '../store/clock.slice';

export default function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const days = usePastDays(today);
  return (
    <Page title={t('history.title')}>
      {days.some(day => day.recorded) ? (
        <>
          <MonthChart days={days} today={today} />
          <VisitCard days={days} today={today} />
        </>
      ) : (
        <EmptyState
          icon="history"
          title={t('history.empty.title')}
          text={t('history.empty.text')}
        />
      )}
      {days.map(day => (
        <DayCard key={day.date} {...day} isToday={day.date === today} />
      ))}
    </Page>
  );
}
