import { cutBefore, flatMapped } from '../runs';
import { isMainMeal } from '../vocabulary/calendar';
import { groupNamedBy, has, is, isMark, type Term } from '../words/terms';

import { type Line, wordsIn } from './line';
import { ROMAN } from './numbering';

/** The number that a letter or Roman numeral gives what follows it: "II. gün", "C- Öğle", "B: 1 süt". */
function numberAt(terms: Term[], at: number): number {
  const [term, mark] = [terms[at], terms[at + 1]];
  if (!is(term, 'unknown', 'unit')) return 0;
  // The dot of "d." has gone, as if it cut "değişim" short.
  const isSetOff =
    is(mark, 'stop', 'dash', 'colon') ||
    (is(term, 'unit') && is(mark, 'number'));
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

/** The kind that a term takes from its neighbours. */
function kindAt(terms: Term[], at: number): 'comma' | 'dayWord' | null {
  const term = terms[at];
  // "1. günün aynısı", as against "günün çorbası".
  if (term?.text === 'gunun' && is(terms[at - 1], 'ordinal', 'stop'))
    return 'dayWord';
  // In "Sebze: 2   Yağ: -", the gap parts two fields.
  return is(term, 'cell') &&
    is(terms[at - 2], 'colon') &&
    is(terms[at + 1], 'food') &&
    is(terms[at + 2], 'colon')
    ? 'comma'
    : null;
}

/** "Ekmek 2  Süt -  Et 1" names every group, and gives some a dash for their count. */
function withoutBlankCounts(terms: Term[]): Term[] {
  const [lead = [], ...fields] = cutBefore(terms, groupNamedBy);
  const values = fields.map(field =>
    field.filter(term => is(term, 'dash') || !isMark(term)).slice(1),
  );
  const isForm =
    values.length > 2 &&
    values.every(
      value => value.length === 1 && is(value[0], 'number', 'dash'),
    ) &&
    has(values.flat(), 'number') &&
    !/^\d$/.test(lead[lead.length - 1]?.text ?? '');
  return isForm
    ? [...lead, ...fields.filter(field => has(field, 'number')).flat()]
    : terms;
}

function mayLabel(term: Term): boolean {
  return is(term, 'number')
    ? !!term.upTo
    : is(term, 'cell', 'dash') ||
        term.text === 'gunun' ||
        (is(term, 'unknown', 'unit') &&
          (term.text.length === 1 || ROMAN.includes(term.text)));
}

/** Settles the terms that label a line's parts, and mean something else on their own. */
export function withLabelsSettled(line: Line): Line {
  if (!line.terms.some(mayLabel)) return line;
  const numbers = line.terms.map((_, at) => numberAt(line.terms, at));
  const terms = flatMapped(line.terms, (term, at): Term[] => {
    const [value, kind] = [numbers[at], kindAt(line.terms, at)];
    if (value) return [{ ...term, kind: 'ordinal', value }];
    if (kind) return [{ ...term, kind }];
    return numbers[at - 1] && isMark(term)
      ? []
      : withoutRange(term, at, line.terms);
  });
  return {
    ...line,
    terms: has(terms, 'dash') ? withoutBlankCounts(terms) : terms,
  };
}

const DAY_AND_MONTH = /^\d\d?\.(0[1-9]|1[0-2])$/;

/** Before one breakfast "12.05" is its time. Where "13.05" stands before the next, both are dates. */
export function withDatesSettled(lines: Line[]): Line[] {
  const dates = lines.map(({ terms }, at) => {
    const [first] = terms;
    if (!is(first, 'number') || !DAY_AND_MONTH.test(first.text)) return null;
    const meal = wordsIn(terms)[1] ?? lines[at + 1]?.terms[0];
    return is(meal, 'meal') && meal.meal === 'breakfast'
      ? first.value.toFixed(2)
      : null;
  });
  const written = new Set(dates);
  if (!dates.some(date => date && written.has((Number(date) + 1).toFixed(2))))
    return lines;
  return lines.map((line, at) => {
    const [first, ...rest] = line.terms;
    return dates[at] && first
      ? { ...line, terms: [{ ...first, kind: 'code' }, ...rest] }
      : line;
  });
}

const MOST_SNACKS = 7;

/** "Ara 4" is the fourth snack, unless the list also has an "Ara 10". */
export function withSnackHoursSettled(lines: Line[]): Line[] {
  const numbers = lines.map(({ terms }) => {
    const [meal, number] = terms;
    return terms.length === 2 &&
      is(meal, 'meal') &&
      meal.meal === 'snack' &&
      is(number, 'number') &&
      /^\d\d?$/.test(number.text)
      ? number
      : null;
  });
  if (!numbers.some(number => number && number.value > MOST_SNACKS))
    return lines;
  return lines.map((line, at) => {
    const hour = numbers[at];
    return hour
      ? {
          ...line,
          terms: [...line.terms.slice(0, 1), { ...hour, ending: 'at' }],
        }
      : line;
  });
}
