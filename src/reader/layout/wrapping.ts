import { fold } from '../../../core/helpers/text.helper';

import { heightOf, widthOf } from './geometry';
import { isHeading, opensWithAmount } from './labels';
import { inRows, joined, type Phrase, textOf } from './phrases';
import type { Line } from './sourceLine';

const OPEN_ENDED =
  /([,+/(=]|\([^)]*|\b(ve|veya|ya|ya da|yada|ile|or|and|with|of|yarim|ceyrek))$/;
const ENDS_IN_AMOUNT = /([,+;:]|\b(ve|veya|da|ile|or|and)) ?\d+([,./-]\d)?$/;
const CARRIES_ON = /^[\p{Ll}(+]/u;

/** One line for each row of print, with those that wrapped at `margin` put together again. */
export function unwrapped(phrases: Phrase[], margin: number): Line[] {
  const lines: Line[] = [];
  let above: Phrase | null = null;
  for (const row of inRows(phrases)) {
    const [first = [], ...rest] = row.map(({ words }) => [...words]);
    const line = lines[lines.length - 1];
    if (line && above && continues(above, joined(row), margin)) {
      line[line.length - 1]?.push(...first);
      line.push(...rest);
    } else {
      lines.push([first, ...rest]);
    }
    above = joined(row);
  }
  return lines;
}

function continues(above: Phrase, below: Phrase, margin: number): boolean {
  const height = Math.max(heightOf(above.box), heightOf(below.box));
  const nextWord = widthOf(below.words[0]?.box ?? below.box);
  const hadRoom = above.box.right + nextWord + height < margin;
  if (hadRoom || below.box.top - above.box.bottom > 1.2 * height) return false;
  const ending = fold(textOf(above));
  if (isHeading(below) || ending.endsWith(':')) return false;
  if (OPEN_ENDED.test(ending) || ENDS_IN_AMOUNT.test(ending)) return true;
  const opening = textOf(below);
  return (
    CARRIES_ON.test(opening) &&
    (!opensWithAmount(below) || /^[(+]/.test(opening))
  );
}
