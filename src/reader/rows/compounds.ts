import { fold } from '../../../core/helpers/text.helper';
import { isSaladVegetable } from '../counts/named';
import { HEAD_WORDS, KIND_WORDS } from '../vocabulary/compounds';
import { namesIn } from '../vocabulary/names';
import {
  type FoodTerm,
  is,
  isFree,
  isMark,
  isMixed,
  tableIdOf,
} from '../words/terms';

import type { Atom } from './brackets';

const HEADS = new Set(namesIn(fold(HEAD_WORDS)));
const KINDS = new Set(namesIn(fold(KIND_WORDS)));

/** No dish is named after these: "5 zeytin menemen", "1 ayran lahmacun". */
function isEatenBeside({ food, ending }: FoodTerm): boolean {
  return (
    ending === 'none' &&
    (food.group === 'milk' ||
      (food.group === 'fruit' && food.kind === 'group') ||
      /ekme[kg]|corba|zeytin$/.test(tableIdOf(food)))
  );
}

/** "Tavuk çorbası" is one food, and "peynir zeytin" two. */
export function isCompound(
  first: FoodTerm,
  second: FoodTerm,
  between: Atom[],
): boolean {
  if (between.some(isMark)) return false;
  // "Pırasa gibi bir sebze"
  if (between.some(atom => is(atom, 'same'))) return true;
  const isKin = first.food.group === second.food.group;
  if (second.food.kind === 'dish' && (isKin || isMixed(second.food)))
    return (
      first.ending !== 'with' &&
      (isKin ? !/corba/.test(tableIdOf(first.food)) : !isEatenBeside(first)) &&
      !between.some(atom => is(atom, 'unknown', 'verb', 'participle'))
    );
  // "Köri soslu tavuk", "çavdar unlu ekmek"
  if (
    is(between[0], 'ingredient') &&
    (/^(sos|un)$/.test(between[0].text) || isSaladVegetable(first.food))
  )
    return true;
  if (between.some(atom => !is(atom, 'filler', 'cooked', 'dry'))) return false;
  // "Ekmek çorbanın yanına"
  if (
    second.ending === 'with' ||
    /^ekmek corba$|(corba|pilav|makarna)(s?i)? ekmek$/.test(
      `${first.text} ${second.text}`,
    )
  )
    return false;
  if (
    second.ending === 'owned' ||
    (second.text === 'suyu' && second.ending === 'none')
  )
    return true;
  if (isFree(second.food))
    return (
      second.text === 'salad' ||
      (second.text.endsWith('si') && (isKin || isSaladVegetable(first.food)))
    );
  if (HEADS.has(second.text) || tableIdOf(second.food).includes('corba'))
    return true;
  return (
    isKin &&
    ((KINDS.has(second.text) && first.text !== 'yumurta') ||
      // "Tavuğun göğüs kısmı", "Activia probiyotik yoğurt"
      ((first.ending === 'other' ||
        (first.food.kind === 'table' && second.food.kind === 'table')) &&
        tableIdOf(first.food) === tableIdOf(second.food)) ||
      / \w+[iu]$/.test(second.text) ||
      [first, second].some(({ food }) => food.kind === 'group'))
  );
}

/** Herbs and spices don't come by the gram or the bowl: "120 g köri tavuk" is chicken. */
export function lendsAmount(
  amount: Atom | undefined,
  first: FoodTerm,
  second: FoodTerm,
): boolean {
  // Nor is a weighed food followed by another of its group with no amount: "100 g tam buğday penne".
  if (
    is(amount, 'amount') &&
    amount.unit === 'gram' &&
    first.food.group === 'bread' &&
    second.food.group === 'bread'
  )
    return second.start - first.end === 1;
  return (
    first.food.kind === 'free' &&
    second.food.group !== null &&
    is(amount, 'amount') &&
    /gram|tablespoon|bowl|ladle|portion|meatball|matchbox/.test(
      amount.unit ?? '',
    )
  );
}
