import { upTo } from '../runs';
import { MOST_OIL } from '../vocabulary/measures';
import type { Ending } from '../words/endings';
import {
  type FoodTerm,
  is,
  isMark,
  only,
  tableIdOf,
  type Term,
  isFree,
} from '../words/terms';

const REACH = 6;

/** Besides milk and free foods: what a food is made from, or cooked with or in. */
const MATERIALS: Partial<Record<Ending, RegExp>> = {
  from: /yag|kiyma|unu|sebze/,
  with: /yag|sebze/,
};

/** The words that lead up to a food, nearest first. */
export function leadOf(terms: Term[], at: number): Term[] {
  return upTo(
    terms.slice(Math.max(0, at - REACH), at).reverse(),
    term => isMark(term) || is(term, 'food', 'and', 'with'),
  );
}

/** Whether the amount before a cooking medium is its own: "1 tk yağda yumurta", but not "8 kaşık yağda pişmiş sebze". */
function isMeasuredMedium(
  terms: Term[],
  at: number,
  { food, ending }: FoodTerm,
  cooked: FoodTerm,
): boolean {
  const before = leadOf(terms, at);
  const [number, unit] = [
    only(before, 'number')[0],
    only(before, 'unit')[0]?.unit,
  ];
  if (cooked.food.kind === 'dish' && cooked.food.group === food.group)
    return true;
  if (!number || food.kind === 'free') return false;
  if (
    food.group === 'milk' ||
    (ending === 'with' && food.group === 'vegetable')
  )
    return unit !== 'gram' || cooked.food.group !== 'meat';
  if (food.group !== 'fat')
    return unit === 'gram' || unit === 'tablespoon' || unit === 'exchange';
  return number.value <= (MOST_OIL[unit ?? 'piece'] ?? 0);
}

/** Where the food is that was cooked in this one: "suda bekletilmiş zeytin", "yoğurt ile marine edilmiş tavuk". */
export function endOfMedium(
  terms: Term[],
  at: number,
  medium: FoodTerm,
): number {
  const { food, ending } = medium;
  const isMaterial = (MATERIALS[ending] ?? /yag/).test(tableIdOf(food));
  if (food.kind !== 'free' && food.group !== 'milk' && !isMaterial) return at;
  const link = upTo(
    terms.slice(at + 1, at + REACH),
    term =>
      term.text !== 'ile' &&
      !is(term, 'filler', 'cooked', 'participle', 'madeWith', 'dry'),
  );
  const end = at + link.length + 1;
  // "Zeytinyağı ile pişirilmiş 4 kaşık bulgur"
  const cooked = terms
    .slice(end, end + REACH)
    .find(term => food.group !== 'fat' || !is(term, 'number', 'size', 'unit'));
  const isLinked =
    medium.text === 'zy' ||
    ending === 'at' ||
    ending === 'from' ||
    (ending === 'other' && medium.text.endsWith('suyu')) ||
    link.some(({ text }) => /m[iu]s$/.test(text));
  return isLinked &&
    is(cooked, 'food') &&
    !isFree(cooked.food) &&
    !isMeasuredMedium(terms, at, medium, cooked)
    ? end
    : at;
}
