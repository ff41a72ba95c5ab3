import { findFood } from '../../../core/foods/foods';
import { fold } from '../../../core/helpers/text.helper';
import type { Group } from '../../../core/schemas/basics.schema';
import { SALAD_VEGETABLES } from '../vocabulary/freeFoods';
import { namesIn } from '../vocabulary/names';
import { VARIANTS } from '../vocabulary/tableFoods';
import {
  type FoodTerm,
  has,
  is,
  isFree,
  type KnownFood,
  only,
  type Term,
} from '../words/terms';

import type { Amount } from './amounts';

/** The food that some words come down to. */
export type Named = {
  term: FoodTerm;
  food: KnownFood;
  /** The other groups in it: meat, for "kıymalı ıspanak". */
  mixedWith: Group[];
  guessed: boolean;
  /** "Et grubu", as against "et". */
  saysGroup: boolean;
};

const SALAD_IDS = new Set(namesIn(SALAD_VEGETABLES));

export function tableIdOf(food: KnownFood): string {
  return 'like' in food ? food.like.id : '';
}

export function isSaladVegetable(food: KnownFood): boolean {
  return SALAD_IDS.has(tableIdOf(food));
}

const VARIANT_IDS = new Map(
  VARIANTS.flatMap(([food, words, becomes]) =>
    namesIn(fold(words)).map(word => [`${food} ${word}`, becomes]),
  ),
);
const VARIANT_WORDS = new Set(
  VARIANTS.flatMap(([, words]) => namesIn(fold(words))),
);

/** Whether a word can change how a food is counted, and so belongs in its name: "light", "çiğ". */
export function qualifies(word: Term): boolean {
  return is(word, 'dry') || VARIANT_WORDS.has(word.text);
}

function variantOf(food: KnownFood, words: Term[]): KnownFood {
  for (const word of words.filter(qualifies)) {
    const like = findFood(
      VARIANT_IDS.get(`${tableIdOf(food)} ${word.text}`) ?? null,
    );
    if (like && (food.kind === 'table' || food.group === 'milk'))
      return { kind: 'table', group: like.group, like };
  }
  return food;
}

/** Soups, breads and biscuits count as bread, and cheeses as meat, whatever flavours them. */
function hidesIngredients(food: KnownFood): boolean {
  return /corba|ekme[kg]|biskuvi|galeta|grissini|peynir|simit/.test(
    tableIdOf(food),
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
        unit === 'piece' &&
        tableIdOf(part.food) === 'yumurta' &&
        head.food.group === 'meat',
    );
  if (!isFree(head.food)) return undefined;
  const bySpoon =
    unit === 'dessertSpoon' || unit === 'tablespoon' || unit === 'teaSpoon';
  return parts.find(
    part =>
      (head.food.kind === 'salad' || part.kind === 'ingredient') &&
      (!isGarnish(part.food) || (bySpoon && part.food.group === 'fat')) &&
      (part.food.group !== 'vegetable' || (part.kind === 'food' && bySpoon)),
  );
}

/** What else is in a dish whose eggs are counted. An omelette's fat is only cooking oil. */
function groupsBesideEggs(food: KnownFood): Group[] {
  const groups =
    food.kind === 'dish' ? (Object.keys(food.exchanges) as Group[]) : [];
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

/** The last food named is the one meant, in Turkish and English alike; those before it are in it. */
export function nameOf(words: Term[], amounts: Amount[]): Named | null {
  const foods = only(words, 'food', 'ingredient');
  const head =
    only(foods, 'food').pop() ??
    foods.find(term => !isFree(term.food)) ??
    foods[0];
  if (!head) return null;
  const parts = foods.filter(term => term !== head);
  const term = measuredPart(parts, head, amounts[0]) ?? head;
  const food = variantOf(term.food, words);
  const others = hidesIngredients(food)
    ? []
    : parts.filter(
        part => !isGarnish(part.food) && part.food.group !== 'vegetable',
      );
  const mixedWith = [
    ...new Set([
      ...others.flatMap(part => part.food.group ?? []),
      ...(term === head ? [] : groupsBesideEggs(head.food)),
    ]),
  ].filter(group => group !== food.group);
  const isSweetened = parts.some(part => part.food.kind === 'ungrouped');
  return {
    term,
    food,
    mixedWith,
    guessed:
      term.doubtful ||
      isSweetened ||
      (term !== head && isFree(head.food) && food.group !== 'fat') ||
      isRenamed({ ...head, food }, words[words.indexOf(head) + 1], words),
    saysGroup: has(words, 'group'),
  };
}
