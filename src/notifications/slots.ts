import { fold } from '../../core/helpers/text.helper';
import type { Meal } from '../../core/schemas/list.schema';

/** The meals of one name and time: in a weekly list, the seven lunches. */
export type Slot = [Meal, ...Meal[]];

/** In the order of their times. */
export function slotsOf(meals: Meal[]): Slot[] {
  const slots = new Map<string, Slot>();
  for (const meal of meals) {
    const key = `${meal.time} ${fold(meal.name)}`;
    const slot = slots.get(key);
    slots.set(key, slot ? [...slot, meal] : [meal]);
  }
  return [...slots]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, slot]) => slot);
}
