import { fold } from '../../../core/helpers/text.helper';
import type { Group } from '../../../core/schemas/basics.schema';
import { FILLED_DISHES } from '../vocabulary/dishes';
import { namesIn } from '../vocabulary/names';
import type { Dish, Term } from '../words/terms';

export const GROUPS_IN_A_DISH = 3;
const FILLED = new Set(namesIn(fold(FILLED_DISHES)));

/** A dish with the groups that its name adds or takes away: "kıymalı kabak dolması", "etsiz musakka". */
export function filledWith(
  dish: Dish,
  name: string,
  fillings: Group[],
  words: Term[],
): Dish {
  const isMeatless =
    !fillings.includes('meat') &&
    ((fillings.length > 0 && FILLED.has(name)) ||
      words.some(({ text }) => /^(etsiz|kiymasiz|vegan)$/.test(text)));
  if (!isMeatless && fillings.length === 0) return dish;
  const own = Object.keys(dish.exchanges) as Group[];
  // A little vegetable in an omelette or a pastry is no exchange.
  const added = fillings.filter(group => group !== 'vegetable');
  const all = [...new Set([...own, ...added])].filter(
    group => !isMeatless || group !== 'meat',
  );
  const groups = all
    .filter(group => all.length <= GROUPS_IN_A_DISH || group !== 'fat')
    .slice(0, GROUPS_IN_A_DISH);
  if (!groups[0]) return dish;
  return {
    ...dish,
    group: groups[0],
    exchanges: Object.fromEntries(
      groups.map(group => [group, dish.exchanges[group] ?? 1]),
    ),
  };
}
