import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isRecorded } from '../../../core/rules/menu';
import { formatDate } from '../../helpers/format.helper';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectDay,
  selectListSizes,
  selectMenu,
  selectPlan,
} from '../../store/selectors';
import { EmptyState } from '../EmptyState';
import { Notice } from '../Notice';
import { Page } from '../Page';
import { TitleBar } from '../TitleBar';
import { DayPage } from '../Today/DayPage';

type Props = { date: string };

export function PastDayPage({ date }: Props): ReactNode {
  const { t } = useTranslation();
  const title = formatDate(date, 'long', useLanguage());
  const plan = useAppSelector(state => selectPlan(state, date));
  const menu = useAppSelector(state => selectMenu(state, date));
  const recorded = useAppSelector(state => isRecorded(selectDay(state, date)));
  const listSizes = useAppSelector(selectListSizes);
  const header = <TitleBar caption={t('history.title')} title={title} />;

  return plan || recorded ? (
    <DayPage
      title={title}
      header={header}
      menu={menu}
      plan={plan}
      listSizes={listSizes}
      recorded={recorded}
    >
      {!recorded && (
        <Notice
          tone="accent"
          title={t('history.notRecorded')}
          text={t('history.notRecordedText')}
        />
      )}
    </DayPage>
  ) : (
    <Page title={title} header={header}>
      <EmptyState
        icon="calendar"
        title={t('history.notRecorded')}
        text={t('history.noList')}
      />
    </Page>
  );
}
