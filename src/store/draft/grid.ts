import { findFood } from '../../../core/foods/foods';
import { type Group, GROUPS } from '../../../core/schemas/basics.schema';
import type { GridMeal } from '../../types/draft.type';
import type { ParsedItem, ParsedList } from '../../types/parsedList.type';

import { newRow } from './rows';
import { numbersByGroup } from './toList';

export const EMPTY_GRID_MEAL: GridMeal = {
  counts: { meat: '', milk: '', vegetable: '', fruit: '', bread: '', fat: '' },
  foods: [],
};

/** A count of zero takes the food away. */
export function withFood(
  meal: GridMeal,
  foodId: string,
  count: number,
): GridMeal {
  const counts = new Map(meal.foods.map(food => [food.foodId, food])).set(
    foodId,
    { foodId, count },
  );
  return {
    ...meal,
    foods: [...counts.values()].filter(food => food.count > 0),
  };
}

function typedItem(
  group: Group,
  count: number,
  foodId: string | null,
): ParsedItem {
  return { ...newRow(), group, count, countSource: 'typed', foodId };
}

function itemsOf({ counts, foods }: GridMeal): ParsedItem[] {
  const numbers = numbersByGroup(counts);
  return [
    ...GROUPS.flatMap(group => {
      const count = numbers[group];
      return count ? typedItem(group, count, null) : [];
    }),
    ...foods.flatMap(({ foodId, count }) => {
      const food = findFood(foodId);
      return food ? typedItem(food.group, count, foodId) : [];
    }),
  ];
}

/** The grid as if it had been read from a list. A meal left empty is no meal. */
export function readingOf(
  grid: { name: string; meal: GridMeal }[],
): ParsedList {
  const meals = grid
    .map(({ name, meal }) => ({
      name,
      time: null,
      weekdays: null,
      notes: [],
      items: itemsOf(meal),
    }))
    .filter(meal => meal.items.length > 0);
  return { meals, dayLimits: {}, leftOut: [] };
}
