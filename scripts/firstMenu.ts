import { isServedOn } from '../core/schemas/list.schema';
import type { ParsedList, ParsedMeal } from '../src/types/parsedList.type';

/** The first day written, with the first option of each choice: what a reading is scored on. */
export function firstMenu({ meals }: ParsedList): ParsedMeal[] {
  const day = meals.find(meal => meal.weekdays)?.weekdays?.[0] ?? 1;
  return meals
    .filter(meal => isServedOn(meal, day))
    .map(meal => ({
      ...meal,
      items: meal.items.filter(item => item.option === 0 && !item.mealOption),
    }));
}
