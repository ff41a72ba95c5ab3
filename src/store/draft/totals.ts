import { weakMapMemoize } from '@reduxjs/toolkit';

import { findFood } from '../../../core/foods/foods';
import type { Weekday } from '../../../core/helpers/calendar.helper';
import { sumOf } from '../../../core/helpers/decimal.helper';
import { type Menu, menuOnWeekday, rowsOf } from '../../../core/rules/menu';
import { DAILY_PORTION } from '../../../core/rules/starred';
import { type Group, GROUPS } from '../../../core/schemas/basics.schema';
import type { DayLimits, MealItem } from '../../../core/schemas/list.schema';
import type { Draft } from '../../types/draft.type';

import { listOf, numbersByGroup } from './toList';

// With the limits left aside, what a menu allows is its rows' sum.
const menuOf = weakMapMemoize((draft: Draft, day: Weekday): Menu =>
  menuOnWeekday({ ...listOf(draft, draft.id), dayLimits: {} }, day),
);

/** What a day's rows add up to, with the first option of each choice. */
export function sumsOn(draft: Draft, day: Weekday): DayLimits {
  const { totals } = menuOf(draft, day);
  return Object.fromEntries(
    GROUPS.map(group => [group, totals[group].allowed]),
  );
}

export function limitsOffSum(
  limits: Draft['limits'],
  sums: DayLimits,
): Group[] {
  const stated = numbersByGroup(limits);
  return GROUPS.filter(
    group => group in stated && stated[group] !== sums[group],
  );
}

type Placed = { mealId: string; item: MealItem };

function areAlternatives({ mealId, item }: Placed, other: Placed): boolean {
  const { choiceId, option, mealOption } = other.item;
  const inOtherMenu =
    item.mealOption !== null &&
    mealOption !== null &&
    item.mealOption !== mealOption;
  const isOtherOption =
    choiceId !== null && item.choiceId === choiceId && item.option !== option;
  return mealId === other.mealId && (inOtherMenu || isOtherOption);
}

/** A day's starred fruits, options included, where several of them would pass the day's one portion. */
export function clashingFruits(draft: Draft, day: Weekday): MealItem[] {
  const menu = menuOf(draft, day);
  const starred = menu.meals.flatMap(({ meal }) =>
    meal.items
      .filter(item => findFood(item.foodId)?.fastSugar)
      .map(item => ({ mealId: meal.id, item })),
  );
  const onMenu = new Set(rowsOf(menu).map(row => row.item));
  const clashes = (fruit: Placed): boolean => {
    const room = Math.max(0, DAILY_PORTION - fruit.item.count);
    const others = starred.filter(
      other => other !== fruit && !areAlternatives(fruit, other),
    );
    return (
      others.some(({ item }) => item.count > room) ||
      sumOf(others, ({ item }) => (onMenu.has(item) ? item.count : 0)) > room
    );
  };
  return starred.some(clashes) ? starred.map(({ item }) => item) : [];
}
