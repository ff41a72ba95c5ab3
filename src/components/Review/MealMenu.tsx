import { nanoid } from 'nanoid';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Weekday } from '../../../core/helpers/calendar.helper';
import { parseTime } from '../../../core/helpers/time.helper';
import { useAppSelector } from '../../hooks/useStore';
import { selectDraft } from '../../store/draft/draft.slice';
import {
  addMealOption,
  addNote,
  daysOf,
  isWeekly,
  removeMeal,
  shareTime,
  splitMeal,
  twinsOf,
} from '../../store/draft/meals';
import { newNote } from '../../store/draft/open';
import { newRow } from '../../store/draft/rows';

import { ActionSheet } from './ActionSheet';
import { useEditor } from './editor';

type Props = {
  mealId: string;
  title: string;
  /** The day in view. */
  day: Weekday;
  onChooseDays: () => void;
  onClose: () => void;
};

export default function MealMenu({
  mealId,
  title,
  day,
  onChooseDays,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { add, change, remove } = useEditor();
  const meals = useAppSelector(selectDraft)?.meals ?? [];
  const meal = meals.find(({ id }) => id === mealId);
  if (!meal) return null;

  const [note, row, copyId] = [newNote(''), newRow(), nanoid()];
  const hasOtherTimes =
    parseTime(meal.time) !== null &&
    twinsOf(meals, mealId).some(twin => twin.time !== meal.time);
  return (
    <ActionSheet
      title={title}
      onClose={onClose}
      actions={[
        {
          icon: 'note',
          title: t('review.note.add'),
          text: t('review.meal.noteHint'),
          run: () => add(draft => addNote(draft, mealId, note), note.id),
        },
        meal.rows.length > 0 && {
          icon: 'option',
          title: t('review.meal.addOption'),
          text: t('review.meal.addOptionHint'),
          run: () => add(draft => addMealOption(draft, mealId, row), row.id),
        },
        {
          icon: 'calendar',
          title: t('review.days.choose'),
          text: t('review.days.chooseHint'),
          run: onChooseDays,
        },
        isWeekly({ meals }) &&
          daysOf(meal).length > 1 && {
            icon: 'copy',
            title: t('review.days.split', { day: t(`common.weekday.${day}`) }),
            text: t('review.days.splitHint'),
            run: () =>
              add(draft => splitMeal(draft, mealId, day, copyId), copyId),
          },
        hasOtherTimes && {
          icon: 'clock',
          title: t('review.days.shareTime', { time: meal.time }),
          run: () => change(draft => shareTime(draft, meal)),
        },
        {
          icon: 'delete',
          title: t('review.meal.delete'),
          destructive: true,
          run: () => remove(draft => removeMeal(draft, mealId), title),
        },
      ]}
    />
  );
}
