import type { Line } from '../lines/line';
import { upTo } from '../runs';
import { has, is, isMark, namesCountedFood, only } from '../words/terms';

const BLANK = /^\W{0,12}(?:_{2}|\.{2}|…)|: ?(?:[-–—] ?$|_{2}|\.{3}|…)/;
/** What recognition makes of a count that it can't read, beside the dots or colon that lead to it. */
const SMUDGE = /(?:\.\.|[…_:]) ?(?:[#~%&@?$£§*■▪|]|\p{L}(?= ?\.\.|$))/u;

/** A line of a form that was not filled in: "…… değişim meyve", "Yoğurt: -". */
export function isLeftBlank({ terms, source, flag }: Line): boolean {
  if (has(terms, 'number') || flag === 'missingAmount') return false;
  const opensEmpty =
    (/^(\.{3}|…)/.test(terms[0]?.text ?? '') ||
      has(
        upTo(terms, term => !isMark(term)),
        'close',
      )) &&
    is(
      terms.find(term => !isMark(term)),
      'unit',
      'size',
    );
  return opensEmpty || /^\( ?[-–—] ?\)/.test(source) || BLANK.test(source);
}

/** A form's smudged count was lost, and not left out. The line's food is kept, with no amount. */
export function withLostCount(line: Line): Line {
  const { terms, source } = line;
  return !has(terms, 'number', 'verb', 'not', 'free') &&
    namesCountedFood(terms) &&
    SMUDGE.test(source)
    ? { ...line, terms: only(terms, 'food').slice(0, 1), flag: 'missingAmount' }
    : line;
}
