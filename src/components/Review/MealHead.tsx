import { memo, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Weekday } from '../../../core/helpers/calendar.helper';
import { changeMeal } from '../../store/draft/meals';
import type { DraftMeal } from '../../types/draft.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { IconButton } from '../Button';
import { Chip } from '../Chip';
import { onNeed } from '../onNeed';

import { MealFields, type MealFieldsHandle } from './MealFields';
import { useEditor, useSpot } from './editor';
import { shortened, wordDays } from './wording';

const DaysSheet = onNeed(() => import('./DaysSheet'));
const MealMenu = onNeed(() => import('./MealMenu'));

type Props = Pick<
  DraftMeal,
  'id' | 'name' | 'time' | 'timeSuggested' | 'weekdays'
> & {
  day: Weekday;
  weekly: boolean;
};

export const MealHead = memo(function MealHead({
  id,
  name,
  time,
  timeSuggested,
  weekdays,
  day,
  weekly,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { change } = useEditor();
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
              timeSuggested: timeSuggested && typed.time === undefined,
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
      {timeSuggested && (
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
