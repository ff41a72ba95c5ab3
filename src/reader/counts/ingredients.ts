import type { Group } from '../../../core/schemas/basics.schema';
import {
  COOKED_FOR_SALAD,
  SALAD_VEGETABLES,
  NEVER_RAW,
} from '../vocabulary/freeFoods';
import { namesIn } from '../vocabulary/names';
import {
  type FoodTerm,
  isFree,
  type KnownFood,
  tableIdOf,
} from '../words/terms';

import type { Amount } from './amounts';

const SALAD_IDS = new Set(namesIn(SALAD_VEGETABLES));
const NEVER_RAW_IDS = new Set(namesIn(NEVER_RAW));
const COOKED_IDS = new Set(namesIn(COOKED_FOR_SALAD));

export function isSaladVegetable(food: KnownFood): boolean {
  return SALAD_IDS.has(tableIdOf(food));
}

export function isNeverRaw(food: KnownFood): boolean {
  return NEVER_RAW_IDS.has(tableIdOf(food));
}

/** Soups, breads and biscuits count as bread, and cheeses as meat, whatever flavours them. */
function hidesIngredients(food: KnownFood): boolean {
  return /corba|ekme[kg]|biskuvi|galeta|grissini|peynir|simit/.test(
    tableIdOf(food),
  );
}

/** Whether a part of a food's name is a group more to count. On bread, only a topping is: "peynirli ekmek". */
export function addsGroup(
  { food: part, kind }: FoodTerm,
  food: KnownFood,
): boolean {
  if (isGarnish(part) || part.group === 'vegetable') return false;
  return (
    !hidesIngredients(food) ||
    (/ekme[kg]|simit/.test(tableIdOf(food)) &&
      (part.group === 'fruit' ||
        (part.group === 'meat' && kind === 'ingredient')))
  );
}

/** Cooking oil is counted where a list measures it, and a garnish is not counted at all. */
function isGarnish(food: KnownFood): boolean {
  return (
    food.group === null ||
    isSaladVegetable(food) ||
    (food.group === 'fat' && tableIdOf(food).includes('yag'))
  );
}

/** In "2 yumurtalı omlet" and "100 g tavuklu salata", the amount measures what the dish is made of. */
export function measuredPart(
  parts: FoodTerm[],
  head: FoodTerm,
  amount: Amount | undefined,
): FoodTerm | undefined {
  const unit = amount?.number ? (amount.unit ?? 'piece') : null;
  if (head.food.kind === 'dish')
    return parts.find(
      part =>
        part.food.group === head.food.group &&
        (part.ending === 'from'
          ? unit
          : (unit === 'piece' && tableIdOf(part.food) === 'yumurta') ||
            (unit === 'gram' &&
              part.kind === 'food' &&
              part.food.kind === 'table' &&
              part.food.group === 'meat')),
    );
  if (!isFree(head.food)) return undefined;
  const bySpoon = /poon/.test(unit ?? '');
  return parts.find(({ food, kind }) => {
    // Fruit only flavours a drink, while milk is counted in it.
    if (
      /(^| )(cay|kahve|su$|soda|tursu|sirke|tea|coffee|water)/.test(head.text)
    )
      return kind === 'ingredient' && food.group === 'milk';
    if (food.group === 'fat') return unit !== 'gram' || !isGarnish(food);
    return (
      !isGarnish(food) &&
      (food.group !== 'vegetable' ||
        (kind === 'food' &&
          (bySpoon ||
            ((!!unit || isNeverRaw(food)) && COOKED_IDS.has(tableIdOf(food))))))
    );
  });
}

function groupsOf(food: KnownFood): Group[] {
  if (food.kind === 'dish') return Object.keys(food.exchanges) as Group[];
  return food.group ? [food.group] : [];
}

/** What else is in a dish whose eggs are counted. An omelette's fat is only cooking oil. */
export function groupsBesideEggs(food: KnownFood): Group[] {
  const groups = groupsOf(food);
  return groups.length > 2 ? groups : [];
}

/** Whether a food in the name changes the whole in a way that is not counted: "ballı süt", "ıspanak köftesi". */
export function alters(
  part: FoodTerm,
  food: KnownFood,
  isMeasuredPart: boolean,
): boolean {
  if (part.food.kind === 'ungrouped') return true;
  if (part.food.group === food.group)
    return (
      isMeasuredPart ||
      part.food.kind === 'rough' ||
      // "Sucuklu yumurta" is more than its eggs.
      (part.kind === 'ingredient' && tableIdOf(food) === 'yumurta') ||
      (food.group === 'bread' &&
        part.kind === 'food' &&
        part.food.kind === 'table' &&
        !hidesIngredients(food))
    );
  if (part.kind === 'food' && part.food.kind === 'free')
    return !hidesIngredients(food);
  return (
    part.kind === 'food' &&
    part.food.group === 'vegetable' &&
    !hidesIngredients(food)
  );
}

/** The groups that a dish is said to be filled with. The bread of "tam buğday tost" is no filling. */
export function fillingsOf(parts: FoodTerm[]): Group[] {
  return parts.flatMap(({ food }) =>
    isGarnish(food) || /ekme[kg]|lavas|yufka|-unu|yulaf/.test(tableIdOf(food))
      ? []
      : groupsOf(food),
  );
}
