import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../helpers/format.helper';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../store/clock.slice';
import { selectIsOffline } from '../../store/connection.slice';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Loading } from '../Loading';
import { Page } from '../Page';

import { HomeHeader } from './HomeHeader';
import { ListSwitcher } from './ListSwitcher';
import { RefusedEdits } from './RefusedEdits';

type Props = {
  /** False while the account may have a list that this device has yet to fetch. */
  certain: boolean;
};

export function NoList({ certain }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const offline = useAppSelector(selectIsOffline);
  const date = formatDate(useAppSelector(selectToday), 'long', useLanguage());
  const tables = (
    <Button
      kind="plain"
      label={t('today.empty.tables')}
      onPress={() => navigation.navigate('Tables')}
    />
  );

  return (
    <Page
      title={t('today.days.today')}
      header={<HomeHeader caption={t('today.days.today')} title={date} />}
    >
      <ListSwitcher />
      <RefusedEdits />
      {certain && (
        <EmptyState
          icon="list"
          title={t('today.empty.title')}
          text={t('today.empty.text')}
        >
          <Button
            label={t('today.empty.add')}
            onPress={() => navigation.navigate('Import')}
          />
          <Button
            kind="secondary"
            label={t('today.empty.follow')}
            onPress={() => navigation.navigate('Code')}
          />
          {tables}
        </EmptyState>
      )}
      {!certain && offline && (
        <EmptyState
          icon="offline"
          title={t('today.unsynced.title')}
          text={t('today.unsynced.text')}
        >
          {tables}
        </EmptyState>
      )}
      {!certain && !offline && <Loading />}
    </Page>
  );
}
