import { fold } from '../../../core/helpers/text.helper';
import type { Group } from '../../../core/schemas/basics.schema';
import { GENERIC_WORDS } from '../vocabulary/compounds';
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
import {
  addsGroup,
  alters,
  fillingsOf,
  groupsBesideEggs,
  measuredPart,
} from './ingredients';
import { impliedBy, variantOf } from './variants';

export { isSaladVegetable } from './ingredients';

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
/** In grams of meat. */
const LARGEST_HELPING = 120;
const GENERIC = new Set(namesIn(fold(GENERIC_WORDS)));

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

/** The last food named is the one meant, in Turkish and English alike; those before it are in it. */
function headOf(foods: FoodTerm[]): FoodTerm | undefined {
  const [last, before] = only(foods, 'food').reverse();
  if (!last) return foods.find(term => !isFree(term.food)) ?? foods[0];
  return GENERIC.has(last.text) && before?.food.group === last.food.group
    ? before
    : last;
}

/** The table's plain "bisküvi" is the diet kind, and its "erik" the small green one. Others count twice as much. */
function isVague({ text }: Term, words: Term[], [amount]: Amount[]): boolean {
  if (text === 'erik') return (amount?.number?.value ?? 1) < FEWEST_GREEN_PLUMS;
  return text === 'biskuvi' && !words.some(word => word.text === 'diyet');
}

/** Not all of "200 g mantarlı tavuk" is chicken. */
function isWeighedWithVegetables(
  food: KnownFood,
  parts: FoodTerm[],
  amounts: Amount[],
): boolean {
  return (
    food.group === 'meat' &&
    parts.some(part => part.food.group === 'vegetable') &&
    amounts.some(
      ({ unit, number }) =>
        unit === 'gram' && (number?.value ?? 0) > LARGEST_HELPING,
    )
  );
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
  const groups = term === head ? [] : groupsBesideEggs(head.food);
  for (const part of parts)
    if (part.food.group && addsGroup(part, food)) groups.push(part.food.group);
  const mixedWith = groups.filter(
    (group, at) => group !== food.group && groups.indexOf(group) === at,
  );
  return {
    term,
    food,
    mixedWith,
    guessed:
      term.doubtful ||
      isVague(term, words, amounts) ||
      isWeighedWithVegetables(food, parts, amounts) ||
      parts.some(part => part !== term && alters(part, food, term !== head)) ||
      (term !== head && isFree(head.food) && food.group !== 'fat') ||
      isRenamed({ ...head, food }, words[words.indexOf(head) + 1], words),
    saysGroup: has(words, 'group'),
  };
}
