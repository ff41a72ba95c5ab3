import { heightOf, runsOf, widthOf } from './geometry';
import {
  isHeading,
  isOpenEnded,
  opensSection,
  opensWithAmount,
} from './labels';
import { inRows, joined, type Phrase, textOf } from './phrases';
import type { Line } from './sourceLine';

/** The rows of print, with those that wrapped at `margin` together. */
export function paragraphsOf(phrases: Phrase[], margin: number): Phrase[][][] {
  return runsOf(inRows(phrases), (row, above) =>
    continues(joined(above.slice(-1).flat()), joined(row), margin),
  );
}

/** One line for each paragraph. */
export function unwrapped(phrases: Phrase[], margin: number): Line[] {
  return paragraphsOf(phrases, margin).map(rows =>
    (rows.length > 1 ? [joined(rows.flat())] : rows.flat()).map(
      ({ words }) => words,
    ),
  );
}

function continues(above: Phrase, below: Phrase, margin: number): boolean {
  const height = Math.max(heightOf(above.box), heightOf(below.box));
  const nextWord = widthOf(below.words[0]?.box ?? below.box);
  const hadRoom = above.box.right + nextWord + height < margin;
  if (hadRoom || below.box.top - above.box.bottom > 1.2 * height) return false;
  const isLowerCase = /^\p{Ll}(?![).])/u.test(textOf(below));
  // "yemek kaşığı" and "sabahları" only sound like meals.
  const startsMeal =
    isHeading(below) &&
    (opensSection(below) || !(isLowerCase || textOf(below).startsWith('(')));
  if (startsMeal || textOf(above).endsWith(':')) return false;
  if (isOpenEnded(above) || /^[(+]/.test(textOf(below))) return true;
  return isLowerCase && !opensWithAmount(below);
}
