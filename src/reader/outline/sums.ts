import { listsFood } from '../counts/amounts';
import { type Line, wordsIn } from '../lines/line';
import { has, is, only, type Term } from '../words/terms';

import type { Section } from './heading';

/** Beside calories, "protein" and "yağ" are nutrients. */
function givesNutrients({ terms, text }: Line): boolean {
  const foods = only(terms, 'food');
  const weighs = (term: Term): boolean =>
    is(term, 'unit') && term.unit === 'gram';
  return (
    foods.some(food => food.text === 'protein') &&
    foods.every(food => /^(protein|yag|fat)$/.test(food.text)) &&
    (terms.some(weighs) || has(terms, 'daily', 'total')) &&
    /\b(k?[ck]al|kalori|calories|enerji|energy)\b/i.test(text)
  );
}

/** "Toplam 5 değişim" and "400 kcal, 25 g protein" count what is given elsewhere. */
export function withSumAsRemark(line: Line): Line {
  const isSum =
    is(wordsIn(line.terms.slice(0, 2))[0], 'total', 'daily') &&
    !has(line.terms, 'food', 'unknown');
  return isSum || givesNutrients(line) ? { ...line, isRemark: true } : line;
}

/** Over a meal's foods, "Breakfast (3 carb choices)" is their sum. */
export function markCarbSum(section: Section): void {
  const [first, next] = section.lines;
  if (first?.terms !== section.heading.rest || !next) return;
  const foods = only(first.terms, 'food');
  if (
    foods.length === 1 &&
    foods[0]?.text.startsWith('carb') &&
    listsFood(next.terms)
  )
    section.lines[0] = { ...first, isRemark: true };
}
