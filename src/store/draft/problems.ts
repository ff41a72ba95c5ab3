import { weakMapMemoize } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { type Weekday, WEEKDAYS } from '../../../core/helpers/calendar.helper';
import { sumOf } from '../../../core/helpers/decimal.helper';
import { LIMITS } from '../../../core/limits';
import { TextSchema } from '../../../core/schemas/basics.schema';
import {
  GroupsFormSchema,
  MealFormSchema,
  TypedCountSchema,
} from '../../../core/schemas/draft.schema';
import type { Draft, DraftMeal, DraftRow } from '../../types/draft.type';

import { mealsOn } from './meals';
import { dishLinesOf, type Position } from './outline';
import { isBlank } from './rows';

/** Where to lead the user: to a meal, a dish, a note or the limits, or to the top of a page. With no id, the focus stays. */
export type Place = { id?: string } & Partial<Position>;

export const MEALS_ID = 'meals';
export const LIMITS_ID = 'limits';

type RowFault = 'group' | 'count' | 'tooLong';

/** What keeps a draft from being saved. */
export type Problem = Place & {
  kind:
    | RowFault
    | 'name'
    | 'time'
    | 'limit'
    | 'noRows'
    | 'emptyDay'
    | 'tooManyMeals'
    | 'tooManyItems';
};

const faultOf = weakMapMemoize((row: DraftRow): RowFault | null => {
  if (isBlank(row)) return null;
  if (row.group === null) return 'group';
  if (!v.is(TypedCountSchema, row.count)) return 'count';
  const texts = [row.name, row.amountText, row.note];
  return texts.every(text => v.is(TextSchema, text)) ? null : 'tooLong';
});

const mealProblem = weakMapMemoize((meal: DraftMeal): Problem | null => {
  const { name, time } = MealFormSchema.entries;
  if (!v.safeParse(name, meal.name).success)
    return { kind: meal.name.trim() ? 'tooLong' : 'name', id: meal.id };
  if (!v.is(time, meal.time)) return { kind: 'time', id: meal.id };
  for (const { id, dish } of dishLinesOf(meal)) {
    const kind = dish.map(row => faultOf(row)).find(Boolean);
    if (kind) return { kind, id };
  }
  const long = meal.notes.find(note => !v.is(TextSchema, note.text));
  return long ? { kind: 'tooLong', id: long.id } : null;
});

export function sizeProblem(draft: Draft): Problem | null {
  if (sumOf(draft.meals, meal => meal.rows.length) > LIMITS.itemsPerList)
    return { kind: 'tooManyItems', id: MEALS_ID };
  for (const day of WEEKDAYS) {
    const extra = mealsOn(draft, day)[LIMITS.mealsPerDay];
    if (extra) return { kind: 'tooManyMeals', id: extra.id, day };
  }
  return null;
}

export function emptyDays(draft: Draft): Weekday[] {
  return WEEKDAYS.filter(day =>
    mealsOn(draft, day).every(meal => meal.rows.every(isBlank)),
  );
}

function dayProblem(draft: Draft): Problem | null {
  const empty = emptyDays(draft);
  if (empty.length === WEEKDAYS.length) return { kind: 'noRows', id: MEALS_ID };
  return empty[0] ? { kind: 'emptyDay', id: MEALS_ID, day: empty[0] } : null;
}

export function firstProblem(draft: Draft): Problem | null {
  return (
    sizeProblem(draft) ??
    draft.meals.map(meal => mealProblem(meal)).find(Boolean) ??
    dayProblem(draft) ??
    (v.is(GroupsFormSchema, draft.limits)
      ? null
      : { kind: 'limit', id: LIMITS_ID })
  );
}

/** The ids of a meal's flagged dishes, after its own if its time is flagged. A flag does not block Save. */
export const flagsIn = weakMapMemoize((meal: DraftMeal): string[] => [
  ...(meal.timeFlagged ? [meal.id] : []),
  ...dishLinesOf(meal)
    .filter(({ dish }) => dish.some(row => row.flagged))
    .map(({ id }) => id),
]);

const placesIn = weakMapMemoize((meal: DraftMeal): string[] => [
  meal.id,
  ...dishLinesOf(meal).map(({ id }) => id),
]);

/** The first flag below a meal's head or a dish, flagged or not; past the last one, the first again. */
export function nextFlag(
  draft: Draft,
  afterId: string | undefined,
): string | undefined {
  const flags = new Set(draft.meals.flatMap(meal => flagsIn(meal)));
  if (flags.size === 0) return undefined;
  const ids = draft.meals.flatMap(meal => placesIn(meal));
  const below = ids.slice(ids.findIndex(id => id === afterId) + 1);
  return [...below, ...ids].find(id => flags.has(id));
}
