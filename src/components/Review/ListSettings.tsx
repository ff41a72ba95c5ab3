import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { KEPT_DAYS } from '../../../core/limits';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOpenReview } from '../../hooks/useOpenReview';
import { useAppSelector } from '../../hooks/useStore';
import { selectActiveList, selectRestorableLists } from '../../store/selectors';
import { RowCard } from '../RowCard';

export function ListSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const review = useOpenReview();
  const list = useAppSelector(selectActiveList);
  const canRestore = useAppSelector(
    state => selectRestorableLists(state).length > 0,
  );
  return (
    <>
      <RowCard
        icon="add"
        title={t(list ? 'importing.choose.newTitle' : 'importing.choose.title')}
        text={t('importing.settings.addHint')}
        onPress={() => navigation.navigate('Import')}
      />
      {list && (
        <RowCard
          icon="edit"
          title={t(list.locked ? 'review.title.correct' : 'review.title.edit')}
          text={t(
            list.locked
              ? 'importing.settings.correctHint'
              : 'importing.settings.editHint',
          )}
          onPress={() => review.withActiveList(list)}
        />
      )}
      {list && (
        <RowCard
          icon="clock"
          title={t('importing.times.title')}
          text={t('importing.settings.timesHint')}
          onPress={() => navigation.navigate('MealTimes')}
        />
      )}
      {canRestore && (
        <RowCard
          icon="restore"
          title={t('importing.restore.title')}
          text={t('importing.restore.kept', { days: KEPT_DAYS })}
          onPress={() => navigation.navigate('Restore')}
        />
      )}
    </>
  );
}
