import { weakMapMemoize } from '@reduxjs/toolkit';
import { nanoid } from 'nanoid';
import * as v from 'valibot';

import { diffLists } from '../../../core/rules/listDiff';
import { GROUPS } from '../../../core/schemas/basics.schema';
import {
  TypedCountSchema,
  TypedLimitSchema,
} from '../../../core/schemas/draft.schema';
import type { Intent } from '../../../core/schemas/edit.schema';
import type {
  DayLimits,
  DietList,
  Meal,
  MealItem,
} from '../../../core/schemas/list.schema';
import type { Draft, DraftMeal, DraftRow } from '../../types/draft.type';

/** The row's item, or none while it lacks a group or a count. */
export const itemsOf = weakMapMemoize((row: DraftRow): MealItem[] => {
  const {
    group,
    givenGroup,
    sourceLine,
    tableCount,
    share,
    noteShown,
    ...fields
  } = row;
  const count = v.safeParse(TypedCountSchema, row.count);
  if (!group || !count.success) return [];
  return [
    {
      ...fields,
      group,
      count: count.output,
      name: row.name.trim(),
      amountText: row.amountText.trim(),
      note: row.note.trim(),
    },
  ];
});

const mealOf = weakMapMemoize(
  ({ rows, timeSuggested, timeFlagged, ...meal }: DraftMeal): Meal => ({
    ...meal,
    name: meal.name.trim(),
    notes: meal.notes.map(note => note.text.trim()).filter(Boolean),
    items: rows.flatMap(row => itemsOf(row)),
  }),
);

/** The groups that have a well-typed number. */
export function numbersByGroup(typed: Draft['limits']): DayLimits {
  const numbers: DayLimits = {};
  for (const group of GROUPS) {
    const { success, output } = v.safeParse(TypedLimitSchema, typed[group]);
    if (success && output !== null) numbers[group] = output;
  }
  return numbers;
}

/** The list that a draft stands for, without its source lines or anything not yet valid. */
export function listOf(draft: Draft, id: string): DietList {
  return {
    id,
    source: draft.source,
    locked: draft.source !== 'manual',
    portionSize: draft.portionSize,
    dayLimits: numbersByGroup(draft.limits),
    meals: draft.meals.map(meal => mealOf(meal)),
  };
}

/** A meal renamed or moved elsewhere while the reading was being corrected stays so. */
function withLaterTimes(
  list: DietList,
  base: DietList,
  active: DietList | null,
): DietList {
  const meals = list.meals.map(meal => {
    const [opened, now] = [base, active].map(version =>
      version?.meals.find(({ id }) => id === meal.id),
    );
    if (!opened || !now) return meal;
    return {
      ...meal,
      name: meal.name === opened.name ? now.name : meal.name,
      time: meal.time === opened.time ? now.time : meal.time,
    };
  });
  return { ...list, meals };
}

/** The edit that saves a draft, or null if it changes nothing. */
export function intentOf(draft: Draft, active: DietList | null): Intent | null {
  const { base } = draft;
  const list = listOf(draft, nanoid());
  if (!base) return { kind: 'saveList', list, corrects: null };

  const patch = diffLists(base, list);
  if (Object.keys(patch).length === 0) return null;
  return base.locked
    ? {
        kind: 'saveList',
        list: withLaterTimes(list, base, active),
        corrects: base.id,
      }
    : { kind: 'changeList', listId: base.id, patch };
}
