import { dequal } from 'dequal/lite';

import { GROUPS } from '../schemas/basics.schema';
import type { DietList, ListPatch } from '../schemas/list.schema';

function changedFields<T extends { id: string }>(
  before: T,
  after: T,
): (Partial<T> & { id: string })[] {
  const changed = Object.entries(after).filter(
    ([field, value]) => !dequal(before[field as keyof T], value),
  );
  return changed.length > 0
    ? [{ ...(Object.fromEntries(changed) as Partial<T>), id: after.id }]
    : [];
}

function missingFrom(
  after: { id: string }[],
  before: { id: string }[],
): string[] {
  const kept = new Set(after.map(({ id }) => id));
  return before.map(({ id }) => id).filter(id => !kept.has(id));
}

/**
 * Only what changed, so that two devices' edits to different fields both
 * stand. Equal lists give `{}`. An item that moves to another meal is removed
 * and added, under the same id.
 */
export function diffLists(before: DietList, after: DietList): ListPatch {
  const parts: Required<Omit<ListPatch, 'portionSize'>> = {
    dayLimits: Object.fromEntries(
      GROUPS.filter(
        group => before.dayLimits[group] !== after.dayLimits[group],
      ).map(group => [group, after.dayLimits[group] ?? null]),
    ),
    meals: [],
    items: [],
    addedMeals: [],
    addedItems: [],
    removedIds: missingFrom(after.meals, before.meals),
  };

  for (const meal of after.meals) {
    const old = before.meals.find(({ id }) => id === meal.id);
    if (!old) {
      parts.addedMeals.push(meal);
      continue;
    }
    const { items, ...fields } = meal;
    const oldItems = new Map(old.items.map(item => [item.id, item]));
    parts.meals.push(...changedFields<typeof fields>(old, fields));
    parts.removedIds.push(...missingFrom(items, old.items));
    items.forEach((item, position) => {
      const oldItem = oldItems.get(item.id);
      if (oldItem) parts.items.push(...changedFields(oldItem, item));
      else parts.addedItems.push({ mealId: meal.id, position, item });
    });
  }

  return {
    ...(before.portionSize !== after.portionSize && {
      portionSize: after.portionSize,
    }),
    ...Object.fromEntries(
      Object.entries(parts).filter(([, part]) => Object.keys(part).length > 0),
    ),
  };
}
