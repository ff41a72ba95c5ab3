import { WEEKDAYS } from '../helpers/calendar.helper';
import { type Group, GROUPS } from '../schemas/basics.schema';
import type { DietList, Meal, MealItem } from '../schemas/list.schema';

import { diffLists } from './listDiff';
import { menuOnWeekday } from './menu';

const FREE_MEAL_FIELDS: (keyof Meal)[] = [
  'id',
  'name',
  'time',
  'order',
  'notify',
  'offsetMin',
];
const FREE_ITEM_FIELDS: (keyof MealItem)[] = [
  'id',
  'flagged',
  'flagReason',
  'count',
];

function touchesOnly(fields: string[], change: object): boolean {
  return Object.keys(change).every(field => fields.includes(field));
}

function raisesLimit(
  before: DietList,
  group: Group,
  limit: number | null | undefined,
): boolean {
  if (limit === undefined) return false;
  return (
    limit === null ||
    WEEKDAYS.some(
      weekday => limit > menuOnWeekday(before, weekday).totals[group].allowed,
    )
  );
}

/** Whether a change to a locked list would allow more, or other, food than it did. */
export function loosens(before: DietList, after: DietList): boolean {
  const patch = diffLists(before, after);
  const counts = new Map(
    before.meals.flatMap(meal => meal.items.map(item => [item.id, item.count])),
  );
  return (
    patch.portionSize !== undefined ||
    patch.addedMeals !== undefined ||
    patch.addedItems !== undefined ||
    GROUPS.some(group =>
      raisesLimit(before, group, patch.dayLimits?.[group]),
    ) ||
    (patch.meals ?? []).some(
      change => !touchesOnly(FREE_MEAL_FIELDS, change),
    ) ||
    (patch.items ?? []).some(
      change =>
        !touchesOnly(FREE_ITEM_FIELDS, change) ||
        (change.count ?? 0) > (counts.get(change.id) ?? 0),
    )
  );
}
