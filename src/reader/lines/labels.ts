import { isMainMeal } from '../vocabulary/calendar';
import { is, isMark, type Term } from '../words/terms';

import type { Line } from './line';

const ROMAN = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii'];

/** The number that a letter or Roman numeral gives what follows it: "II. gün", "C- Öğle", "B: 1 süt". */
function numberAt(terms: Term[], at: number): number {
  const [term, mark] = [terms[at], terms[at + 1]];
  if (!is(term, 'unknown', 'unit')) return 0;
  const isSetOff = is(mark, 'stop', 'dash', 'colon');
  const next = isSetOff ? terms[at + 2] : mark;
  if (ROMAN.includes(term.text) && is(next, 'dayWord', 'weekWord', 'meal'))
    return ROMAN.indexOf(term.text) + 1;
  const letters = is(next, 'meal', 'day') ? /^[a-h]$/ : /^[a-d]$/;
  return at === 0 && isSetOff && letters.test(term.text)
    ? parseInt(term.text, 36) - 9
    : 0;
}

/** "Meal 2 - 4 pm" holds a number and a time, and no range. */
function withoutRange(term: Term, at: number, terms: Term[]): Term[] {
  const before = terms[at - 1];
  if (
    !is(term, 'number') ||
    !term.upTo ||
    !is(before, 'meal') ||
    isMainMeal(before.meal)
  )
    return [term];
  const { value, gap } = term.upTo;
  return gap.end - gap.start > 1 && is(terms[at + 1], 'am', 'pm')
    ? [
        { ...term, end: gap.start, upTo: undefined },
        {
          ...term,
          start: gap.end,
          text: String(value),
          value,
          upTo: undefined,
        },
      ]
    : [term];
}

export function withLabelsNumbered(line: Line): Line {
  const numbers = line.terms.map((_, at) => numberAt(line.terms, at));
  const terms = line.terms.flatMap((term, at): Term[] => {
    const value = numbers[at];
    if (value) return [{ ...term, kind: 'ordinal', value }];
    return numbers[at - 1] && isMark(term)
      ? []
      : withoutRange(term, at, line.terms);
  });
  return { ...line, terms };
}
