import { type Weekday, weekdayOf } from '../../../core/helpers/calendar.helper';
import { factsOf, swappedParts } from '../../../core/rules/row';
import { starredCount } from '../../../core/rules/starred';
import type { Day } from '../../../core/schemas/day.schema';
import type { Intent } from '../../../core/schemas/edit.schema';
import type { Draft } from '../../types/draft.type';

import { idsIn, mealsOn, withIds } from './meals';

// Ticks, swaps and picks go by id, and only one side of a split meal can keep its ids.

/** The copies that are served on a day in place of their originals, by the original's id. */
function standInsOn(draft: Draft, day: Weekday): Map<string, string> {
  const served = new Set(mealsOn(draft, day).flatMap(idsIn));
  return new Map(
    Object.entries(draft.originals ?? {})
      .filter(([copy, original]) => served.has(copy) && !served.has(original))
      .map(([copy, original]) => [original, copy]),
  );
}

/** The side that is served on the day of the save takes the original ids, whenever the meal was split. */
export function withIdsFor(draft: Draft, today: string): Draft {
  const traded = standInsOn(draft, weekdayOf(today));
  for (const [original, copy] of [...traded]) traded.set(copy, original);
  return { ...draft, meals: draft.meals.map(meal => withIds(meal, traded)) };
}

/** The edits that make a planned day's picks and swaps again, on the copies that it is now served. */
export function replan(draft: Draft, { date, picks, rows }: Day): Intent[] {
  const standIns = standInsOn(draft, weekdayOf(date));
  // In the order of the ids: a meal's own pick decides which of its rows' choices are on the menu.
  const picking = [...standIns].flatMap(([original, choiceId]) =>
    picks
      .filter(pick => pick.choiceId === original)
      .map(({ option }): Intent => ({ kind: 'pick', date, choiceId, option })),
  );
  // A starred fruit may fit only once another has been swapped away.
  const swapping = [...rows]
    .sort((a, b) => starredCount(a) - starredCount(b))
    .flatMap((record): Intent[] => {
      const itemId = standIns.get(record.itemId);
      const parts = swappedParts(record);
      if (!itemId || !parts) return [];
      const dishId = standIns.get(record.dishId ?? '') ?? record.dishId;
      const row = { ...factsOf(record), itemId, dishId };
      return [{ kind: 'swap', date, row, parts }];
    });
  return [...picking, ...swapping];
}
