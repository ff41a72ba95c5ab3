import { memo, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Weekday } from '../../../core/helpers/calendar.helper';
import { changeMeal, CHOSEN_TIME, confirmTime } from '../../store/draft/meals';
import type { DraftMeal } from '../../types/draft.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Button, IconButton } from '../Button';
import { Chip } from '../Chip';
import { Notice } from '../Notice';
import { onNeed } from '../onNeed';

import { MealFields, type MealFieldsHandle } from './MealFields';
import { useEditor, useSpot } from './editor';
import { shortened, wordDays } from './wording';

const DaysSheet = onNeed(() => import('./DaysSheet'));
const MealMenu = onNeed(() => import('./MealMenu'));

type Props = Pick<
  DraftMeal,
  'id' | 'name' | 'time' | 'timeSuggested' | 'timeFlagged' | 'weekdays'
> & {
  day: Weekday;
  weekly: boolean;
};

export const MealHead = memo(function MealHead({
  id,
  name,
  time,
  timeSuggested,
  timeFlagged,
  weekdays,
  day,
  weekly,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { change, confirm } = useEditor();
  const [sheet, setSheet] = useState<'menu' | 'days' | null>(null);
  const fields = useRef<MealFieldsHandle>(null);
  const spot = useSpot(
    id,
    name ? undefined : () => fields.current?.focusName(),
  );
  const title = shortened(name) || t('review.meal.unnamed');
  const isShared = weekly && weekdays?.length !== 1;

  return (
    <Box ref={spot} tabIndex={-1} gap="xs">
      <MealFields
        ref={fields}
        name={name}
        time={time}
        onChange={typed =>
          change(draft =>
            changeMeal(draft, id, () => ({
              ...typed,
              ...(typed.time !== undefined && CHOSEN_TIME),
            })),
          )
        }
      >
        <IconButton
          kind="muted"
          icon="more"
          label={t('review.more', { name: title })}
          onPress={() => setSheet('menu')}
        />
      </MealFields>
      {timeFlagged && (
        <Notice
          icon="clock"
          title={t('review.meal.suggested')}
          text={t('review.meal.timeUnread')}
        >
          <Button
            pill
            kind="warning"
            label={t('review.meal.confirmTime', { time })}
            onPress={() => confirm(draft => confirmTime(draft, id), id)}
          />
        </Notice>
      )}
      {timeSuggested && !timeFlagged && (
        <Box align="flex-start">
          <Chip icon="clock" text={t('review.meal.suggested')} />
        </Box>
      )}
      {isShared && (
        <AppText variant="caption" tone="muted">
          {weekdays
            ? t('review.meal.sameOn', { days: wordDays(weekdays, t) })
            : t('review.meal.everyDay')}
        </AppText>
      )}
      {sheet === 'menu' && (
        <MealMenu
          mealId={id}
          title={title}
          day={day}
          onChooseDays={() => setSheet('days')}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'days' && (
        <DaysSheet
          mealId={id}
          title={title}
          weekdays={weekdays}
          onClose={() => setSheet(null)}
        />
      )}
    </Box>
  );
});
