import { type Line, wordsIn } from '../lines/line';
import { has, is } from '../words/terms';

/** "Toplam 5 değişim" and "Günlük enerji 1500, protein 70, yağ 50" count what is given elsewhere. */
export function withSumAsRemark(line: Line): Line {
  const [first, second] = wordsIn(line.terms.slice(0, 4));
  const isSum =
    is(first, 'total', 'daily') &&
    (!has(line.terms, 'food', 'unknown') || is(second, 'column', 'otherUnit'));
  return isSum ? { ...line, isRemark: true } : line;
}
