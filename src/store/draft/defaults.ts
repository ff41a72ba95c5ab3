import { fold } from '../../../core/helpers/text.helper';
import type { DietList, Meal } from '../../../core/schemas/list.schema';
import type { Draft, DraftMeal } from '../../types/draft.type';

import { minutesApart } from './times';

const SAME_MEAL_MINUTES = 60;

/** The nearest meal of the same name, else one at about the same time. */
function forerunnerOf(
  { name, time }: DraftMeal,
  earlier: Meal[],
): Meal | undefined {
  const distance = (meal: Meal): number => minutesApart(meal.time, time);
  const nearest = [...earlier].sort((a, b) => distance(a) - distance(b));
  return (
    nearest.find(meal => fold(meal.name) === fold(name)) ??
    nearest.find(meal => distance(meal) <= SAME_MEAL_MINUTES)
  );
}

/** What no paper says: the reminders that the user already has, and a name for a heading that could not be read. */
export function withDefaults(
  draft: Draft,
  active: DietList | null,
  unnamed: string,
): Draft {
  const meals = draft.meals.map(meal => {
    const { notify, offsetMin } =
      forerunnerOf(meal, active?.meals ?? []) ?? meal;
    return { ...meal, name: meal.name || unnamed, notify, offsetMin };
  });
  return { ...draft, meals };
}
