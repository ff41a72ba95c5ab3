import * as v from 'valibot';

import { activeList } from '../rules/copy';
import { loosens } from '../rules/lock';
import { GROUPS } from '../schemas/basics.schema';
import type { Copy, Stamps } from '../schemas/copy.schema';
import type { EditOf } from '../schemas/edit.schema';
import {
  type DayLimits,
  type DietList,
  type ListPatch,
  type Meal,
  MealsSchema,
} from '../schemas/list.schema';

import { accept, type Moment, type Outcome, refuse } from './outcome';
import { fieldKey, FieldWriter, idsWrittenAfter } from './stamps';
import { versionsFor } from './versions';

function idsIn(meals: Meal[]): Set<string> {
  return new Set(
    meals.flatMap(meal => [meal.id, ...meal.items.map(item => item.id)]),
  );
}

function writeLimits(
  writer: FieldWriter,
  held: DayLimits,
  patch: ListPatch,
): DayLimits {
  const limits: DayLimits = {};
  for (const group of GROUPS) {
    const sent = patch.dayLimits?.[group];
    const before = held[group] ?? null;
    const limit =
      sent === undefined
        ? before
        : writer.write(fieldKey('limit', group), before, sent);
    if (limit !== null) limits[group] = limit;
  }
  return limits;
}

function writeFields(
  writer: FieldWriter,
  meals: Meal[],
  patch: ListPatch,
): Meal[] {
  const mealFields = new Map(
    patch.meals?.map(({ id, ...fields }) => [id, fields]),
  );
  const itemFields = new Map(
    patch.items?.map(({ id, ...fields }) => [id, fields]),
  );
  return meals.map(meal => ({
    ...writer.writeAll(meal.id, meal, mealFields.get(meal.id) ?? {}),
    items: meal.items.map(item =>
      writer.writeAll(item.id, item, itemFields.get(item.id) ?? {}),
    ),
  }));
}

/** What the list already holds is passed over, so a patch applied twice adds once. */
function withAdditions(meals: Meal[], patch: ListPatch): Meal[] {
  const known = idsIn(meals);
  const grown = meals.map(meal => {
    const items = [...meal.items];
    for (const { mealId, position, item } of patch.addedItems ?? []) {
      if (mealId === meal.id && !known.has(item.id))
        items.splice(position, 0, item);
    }
    return { ...meal, items };
  });
  return [
    ...grown,
    ...(patch.addedMeals ?? []).filter(meal => !known.has(meal.id)),
  ];
}

/** A removal loses to a later edit of what it would remove. */
function removable(
  meals: Meal[],
  ids: string[],
  stamps: Stamps,
  at: number,
): Set<string> {
  const edited = idsWrittenAfter(stamps, at);
  for (const meal of meals) {
    if (meal.items.some(item => edited.has(item.id))) edited.add(meal.id);
  }
  return new Set(ids.filter(id => !edited.has(id)));
}

function without(meals: Meal[], ids: Set<string>): Meal[] {
  return meals
    .filter(meal => !ids.has(meal.id))
    .map(meal => ({
      ...meal,
      items: meal.items.filter(item => !ids.has(item.id)),
    }));
}

function touchesDeleted(meals: Meal[], patch: ListPatch): boolean {
  const known = idsIn(meals);
  return (
    [...(patch.meals ?? []), ...(patch.items ?? [])].some(
      ({ id }) => !known.has(id),
    ) || (patch.addedItems ?? []).some(({ mealId }) => !known.has(mealId))
  );
}

/** Fields that win are written even when another loses; the loss is then announced. */
export function applyChangeList(
  copy: Copy,
  edit: EditOf<'changeList'>,
  moment: Moment,
): Outcome {
  const stored = activeList(copy);
  if (stored?.list.id !== edit.listId) return refuse('listReplaced');

  const { patch, at } = edit;
  const before = stored.list;
  const writer = new FieldWriter(stored.stamps, at);
  const removedIds = patch.removedIds ?? [];
  const removed = removable(before.meals, removedIds, stored.stamps, at);
  patch.addedItems?.forEach(({ item }) =>
    writer.write(fieldKey(item.id, 'added'), true, true),
  );
  const list: DietList = {
    ...writer.writeAll('list', before, { portionSize: patch.portionSize }),
    dayLimits: writeLimits(writer, before.dayLimits, patch),
    meals: withAdditions(
      writeFields(writer, without(before.meals, removed), patch),
      patch,
    ),
  };

  if (before.locked && loosens(before, list)) return refuse('locked');
  if (list.meals.length === 0) return refuse('invalid');
  if (!v.is(MealsSchema, list.meals)) return refuse('tooLarge');

  const changes = {
    lists: [
      { ...stored, list, stamps: writer.stamps, revision: moment.revision },
    ],
    versions: versionsFor(copy, list, edit.madeOn, moment),
  };
  if (touchesDeleted(before.meals, patch)) return refuse('rowDeleted', changes);
  if (writer.lost || removedIds.some(id => !removed.has(id)))
    return refuse('outdated', changes);
  return accept(changes);
}
