import { nanoid } from 'nanoid';
import { memo, type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { addMeal, isWeekly, mealsOn } from '../../store/draft/meals';
import { pagesOf, type Position } from '../../store/draft/outline';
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

type Props = Position & { draft: Draft };

/** The meals of the day in view. A plain list has the same ones every day. */
export function DayEditor({ draft, day, page: wanted }: Props): ReactNode {
  const weekly = isWeekly(draft);
  const pages = pagesOf(mealsOn(draft, day));
  const page = Math.min(wanted, pages.length - 1);
  // The first screenful shows at once, while the rest is drawn below it.
  const isWhole = useDeferredValue(true, false);
  const whole = pages[page] ?? [];
  const slices = isWhole
    ? whole
    : whole.slice(0, 1).map(slice => ({ ...slice, to: FIRST_LINES }));
  return (
    <Box ref={useSpot(MEALS_ID)} tabIndex={-1} gap="s">
      {weekly && <DraftDays draft={draft} day={day} />}
      <DayWarnings draft={draft} day={day} />
      <Pager page={page} pages={pages.length} />
      {slices.map(slice => (
        <MealEditor
          key={slice.meal.id}
          {...slice}
          day={day}
          weekly={weekly}
          portionSize={draft.portionSize}
        />
      ))}
      <Pager page={page} pages={pages.length} />
      <AddMealButton day={day} />
    </Box>
  );
}
