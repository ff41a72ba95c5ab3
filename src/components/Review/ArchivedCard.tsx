import { millisecondsInDay } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { weekdayOf } from '../../../core/helpers/calendar.helper';
import { sumOf } from '../../../core/helpers/decimal.helper';
import { KEPT_DAYS } from '../../../core/limits';
import { archiveCutoff } from '../../../core/rules/copy';
import { menuOnWeekday } from '../../../core/rules/menu';
import type { StoredList } from '../../../core/schemas/copy.schema';
import { formatDate } from '../../helpers/format.helper';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../store/clock.slice';
import { isWeekly } from '../../store/draft/meals';
import { selectServerNow } from '../../store/selectors';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { RowCard } from '../RowCard';

import { wordSize, wordTotals } from './wording';

const SOURCE_ICONS = {
  photo: 'camera',
  text: 'paste',
  manual: 'grid',
} as const;

type Props = { stored: StoredList; onRestore: () => void };

export function ArchivedCard({
  stored: { list, createdAt, archivedAt },
  onRestore,
}: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useAppSelector(selectServerNow);
  const day = weekdayOf(useAppSelector(selectToday));
  const { totals } = menuOnWeekday(list, day);
  const replacedAt = archivedAt ?? now;
  const daysLeft = Math.ceil(
    (replacedAt - archiveCutoff(now)) / millisecondsInDay,
  );
  const title = t('importing.restore.added', {
    date: formatDate(createdAt, 'moment', language),
  });
  const size = wordSize(
    list.meals.length,
    sumOf(list.meals, meal => meal.items.length),
    t,
  );

  return (
    <RowCard
      icon={SOURCE_ICONS[list.source]}
      title={title}
      text={t('importing.restore.replaced', {
        date: formatDate(replacedAt, 'moment', language),
      })}
    >
      <Box>
        <AppText>{size}</AppText>
        <AppText weight="semibold">
          {isWeekly(list) && `${t(`common.weekday.${day}`)}: `}
          {wordTotals(group => totals[group].allowed, t, language)}
        </AppText>
      </Box>
      <Box horizontal wraps gap="s" justify="space-between">
        <Chip
          icon="timer"
          text={t('importing.restore.daysLeft', {
            count: Math.min(daysLeft, KEPT_DAYS),
          })}
        />
        <Button
          pill
          kind="secondary"
          icon="restore"
          label={t('importing.restore.action')}
          aria-label={`${t('importing.restore.action')}: ${title}`}
          onPress={onRestore}
        />
      </Box>
    </RowCard>
  );
}
