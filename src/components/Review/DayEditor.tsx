import { nanoid } from 'nanoid';
import {
  memo,
  type ReactNode,
  startTransition,
  useEffect,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';

import { addMeal, isWeekly, mealsOn } from '../../store/draft/meals';
import { pagesOf, type Position, type Slice } from '../../store/draft/outline';
import { MEALS_ID } from '../../store/draft/problems';
import type { Draft } from '../../types/draft.type';
import { Box } from '../Box';
import { Button } from '../Button';

import { DayWarnings } from './DayWarnings';
import { DraftDays } from './DraftDays';
import { MealEditor } from './MealEditor';
import { Pager } from './Pager';
import { useEditor, useSpot } from './editor';

const FIRST_LINES = 4;

const AddMealButton = memo(function AddMealButton({
  day,
}: Pick<Position, 'day'>): ReactNode {
  const { t } = useTranslation();
  const { add } = useEditor();
  return (
    <Button
      kind="secondary"
      icon="add"
      label={t('review.meal.add')}
      onPress={() => {
        const id = nanoid();
        add(draft => addMeal(draft, id, day), id);
      }}
    />
  );
});

type MealsProps = Pick<Position, 'day'> & {
  draft: Draft;
  slices: Slice[];
  atOnce: boolean;
};

/** The first screenful shows while the rest is drawn below it, unless all is needed at once. */
function PageMeals({ draft, day, slices, atOnce }: MealsProps): ReactNode {
  const [isDrawn, setDrawn] = useState(false);
  useEffect(() => startTransition(() => setDrawn(true)), []);
  const shown =
    isDrawn || atOnce
      ? slices
      : slices
          .slice(0, 1)
          .map(slice => ({ ...slice, to: slice.from + FIRST_LINES }));
  return shown.map(slice => (
    <MealEditor
      key={slice.meal.id}
      {...slice}
      day={day}
      weekly={isWeekly(draft)}
      portionSize={draft.portionSize}
    />
  ));
}

type Props = Position & { draft: Draft; targetId?: string };

/** The meals of the day in view. A plain list has the same ones every day. */
export function DayEditor({
  draft,
  day,
  page: wanted,
  targetId = MEALS_ID,
}: Props): ReactNode {
  const pages = pagesOf(mealsOn(draft, day));
  const page = Math.min(wanted, pages.length - 1);
  return (
    <Box ref={useSpot(MEALS_ID)} tabIndex={-1} gap="s">
      {isWeekly(draft) && <DraftDays draft={draft} day={day} />}
      <DayWarnings draft={draft} day={day} />
      <Pager page={page} pages={pages.length} />
      <PageMeals
        key={`${day} ${page}`}
        draft={draft}
        day={day}
        slices={pages[page] ?? []}
        atOnce={targetId !== MEALS_ID}
      />
      <Pager page={page} pages={pages.length} />
      <AddMealButton day={day} />
    </Box>
  );
}
