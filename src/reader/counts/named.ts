import { fold } from '../../../core/helpers/text.helper';
import type { Group } from '../../../core/schemas/basics.schema';
import { GENERIC_WORDS } from '../vocabulary/compounds';
import { COOKED_FOR_SALAD, SALAD_VEGETABLES } from '../vocabulary/freeFoods';
import { namesIn } from '../vocabulary/names';
import {
  type FoodTerm,
  has,
  is,
  isFree,
  type KnownFood,
  only,
  tableIdOf,
  type Term,
} from '../words/terms';

import type { Amount } from './amounts';
import { filledWith } from './dishes';
import { impliedBy, variantOf } from './variants';

/** The food that some words come down to. */
export type Named = {
  term: Term;
  food: KnownFood;
  /** The other groups in it: meat, for "kıymalı ıspanak". */
  mixedWith: Group[];
  guessed: boolean;
  /** "Et grubu", as against "et". */
  saysGroup: boolean;
};

const FEWEST_GREEN_PLUMS = 7;
const GENERIC = new Set(namesIn(fold(GENERIC_WORDS)));
const SALAD_IDS = new Set(namesIn(SALAD_VEGETABLES));
const COOKED_IDS = new Set(namesIn(COOKED_FOR_SALAD));

export function isSaladVegetable(food: KnownFood): boolean {
  return SALAD_IDS.has(tableIdOf(food));
}

/** Soups, breads and biscuits count as bread, and cheeses as meat, whatever flavours them. */
function hidesIngredients(food: KnownFood): boolean {
  return /corba|ekme[kg]|biskuvi|galeta|grissini|peynir|simit/.test(
    tableIdOf(food),
  );
}

/** Whether a part of a food's name is a group more to count. On bread, only a topping is: "peynirli ekmek". */
function addsGroup({ food: part, kind }: FoodTerm, food: KnownFood): boolean {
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
function measuredPart(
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
          (bySpoon || (!!unit && COOKED_IDS.has(tableIdOf(food))))))
    );
  });
}

function groupsOf(food: KnownFood): Group[] {
  if (food.kind === 'dish') return Object.keys(food.exchanges) as Group[];
  return food.group ? [food.group] : [];
}

/** What else is in a dish whose eggs are counted. An omelette's fat is only cooking oil. */
function groupsBesideEggs(food: KnownFood): Group[] {
  const groups = groupsOf(food);
  return groups.length > 2 ? groups : [];
}

/** An unknown word straight after a food often makes it another: "elma şekerlemesi", "apple crumble". */
function isRenamed(
  head: FoodTerm,
  next: Term | undefined,
  words: Term[],
): boolean {
  if (
    is(next, 'unknown') &&
    next.start - head.end === 1 &&
    next.text.length > 3 &&
    (head.ending === 'none' || /[iu]$/.test(next.text))
  )
    return true;
  return (
    head.food.group === 'fruit' &&
    has(words, 'dry') &&
    !tableIdOf(head.food).includes('kuru')
  );
}

function impliedIn(words: Term[], [amount]: Amount[]): Named | null {
  for (const term of words) {
    const food = amount && impliedBy(term, amount);
    if (food)
      return { term, food, mixedWith: [], guessed: true, saysGroup: false };
  }
  return null;
}

/** Whether a food in the name changes the whole in a way that is not counted: "ballı süt", "ıspanak köftesi". */
function alters(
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

/** The last food named is the one meant, in Turkish and English alike; those before it are in it. */
function headOf(foods: FoodTerm[]): FoodTerm | undefined {
  const [last, before] = only(foods, 'food').reverse();
  if (!last) return foods.find(term => !isFree(term.food)) ?? foods[0];
  return GENERIC.has(last.text) && before?.food.group === last.food.group
    ? before
    : last;
}

/** The groups that a dish is said to be filled with. The bread of "tam buğday tost" is no filling. */
function fillingsOf(parts: FoodTerm[]): Group[] {
  return parts.flatMap(({ food }) =>
    isGarnish(food) || /ekme[kg]|lavas|yufka|-unu|yulaf/.test(tableIdOf(food))
      ? []
      : groupsOf(food),
  );
}

/** The table's plain "bisküvi" is the diet kind, and its "erik" the small green one. Others count twice as much. */
function isVague({ text }: Term, words: Term[], [amount]: Amount[]): boolean {
  if (text === 'erik') return (amount?.number?.value ?? 1) < FEWEST_GREEN_PLUMS;
  return text === 'biskuvi' && !words.some(word => word.text === 'diyet');
}

export function nameOf(words: Term[], amounts: Amount[]): Named | null {
  const implied = has(words, 'food') ? null : impliedIn(words, amounts);
  if (implied) return implied;
  const foods = only(words, 'food', 'ingredient');
  const head = headOf(foods);
  if (!head) return null;
  const parts = foods.filter(term => term !== head);
  const term = measuredPart(parts, head, amounts[0]) ?? head;
  const food =
    term.food.kind === 'dish'
      ? filledWith(term.food, term.text, fillingsOf(parts), words)
      : variantOf(term.food, words);
  const others = parts.filter(part => addsGroup(part, food));
  const mixedWith = [
    ...new Set([
      ...others.flatMap(part => part.food.group ?? []),
      ...(term === head ? [] : groupsBesideEggs(head.food)),
    ]),
  ].filter(group => group !== food.group);
  return {
    term,
    food,
    mixedWith,
    guessed:
      term.doubtful ||
      isVague(term, words, amounts) ||
      parts.some(part => part !== term && alters(part, food, term !== head)) ||
      (term !== head && isFree(head.food) && food.group !== 'fat') ||
      isRenamed({ ...head, food }, words[words.indexOf(head) + 1], words),
    saysGroup: has(words, 'group'),
  };
}
