import { hints } from '../vocabulary/cues';

import { is, type Term, type TermOf } from './terms';

type NumberTerm = TermOf<'number'>;

const MISREAD_DIGITS: Record<string, number> = { t: 1, z: 2, s: 5, b: 8 };

/** "1,5", "1.5", "3/2" and "½" as numbers. A time has no value. */
export function valueOf(digits: string): number {
  if (/^\d+$/.test(digits)) return Number(digits);
  const [top = '', bottom = '1'] = digits.normalize('NFKC').split(/[/⁄]/);
  const plain = /^[1-9]\d?\.\d{3}$/.test(top)
    ? top.replace('.', '')
    : top.replace(',', '.');
  return Number(plain) / Number(bottom);
}

function isSpelled(term: Term): boolean {
  return /^[a-z]/.test(term.text);
}

export function rangeOf(low: NumberTerm, high: NumberTerm): NumberTerm {
  return {
    ...low,
    end: high.end,
    doubtful: low.doubtful || high.doubtful,
    upTo: { value: high.value, gap: { start: low.end, end: high.start } },
  };
}

/** Two numbers side by side that are one: "1 1/2", "on iki", "iki yüz", "iki üç". */
function combine(a: NumberTerm, b: NumberTerm): NumberTerm | null {
  const as = (value: number): NumberTerm => ({
    ...a,
    value,
    end: b.end,
    ending: b.ending,
    doubtful: a.doubtful || b.doubtful,
  });
  // "Yedide sekiz kaşık" is a time and an amount.
  if (a.upTo || a.ending === 'at' || !Number.isInteger(a.value)) return null;
  if (!isSpelled(b))
    return /^\d$/.test(a.text) && b.value < 1 && !/[.,]/.test(b.text)
      ? as(a.value + b.value)
      : null;
  // "4 yarım ceviz" is four halves.
  if (b.value < 1 && a.value <= 12) return as(a.value * b.value);
  if (!isSpelled(a)) return null;
  if (b.value === 100) return as(a.value * 100);
  if (a.value % 10 === 0 && b.value < (a.value % 100 === 0 ? 100 : 10))
    return as(a.value + b.value);
  return b.value === a.value + 1 ? rangeOf(a, b) : null;
}

/** A lone l or I before a food is a misread 1, and so is "a" in English. */
function standsForOne(
  term: Term,
  before: Term | undefined,
  after: Term | undefined,
): boolean {
  return (
    term.kind === 'unknown' &&
    /^(l|i|an?)$/.test(term.text) &&
    !is(before, 'number') &&
    is(
      after,
      'unit',
      'size',
      'food',
      'cooked',
      'ingredient',
      'filler',
      'measured',
    )
  );
}

/** "2." and "2)" number a line, a day or an option. */
function isOrdinal(
  term: NumberTerm,
  mark: Term | undefined,
  after: Term | undefined,
  before: Term | undefined,
): boolean {
  if (!/^\d\d?$/.test(term.text) || mark?.start !== term.end) return false;
  if (is(mark, 'close')) return before === undefined;
  return (
    is(mark, 'stop') &&
    (before === undefined ||
      is(after, 'meal', 'dayWord', 'weekWord', 'option') ||
      hints(after?.text ?? '', 'course'))
  );
}

/** Joins the pieces of each number, fraction and range into one term. */
export function joinNumbers(terms: Term[]): Term[] {
  const joined: Term[] = [];
  for (let at = 0; at < terms.length; at++) {
    const term = terms[at] as Term;
    const next = terms[at + 1];
    const last = joined[joined.length - 1];
    const beforeLast = joined[joined.length - 2];

    if (!last && /^[a-h]$/.test(term.text) && is(next, 'close')) {
      joined.push({
        ...term,
        kind: 'ordinal',
        value: parseInt(term.text, 36) - 9,
        end: next.end,
      });
      at++;
    } else if (
      is(term, 'unknown') &&
      term.text.length === 1 &&
      MISREAD_DIGITS[term.text] &&
      is(next, 'unit') &&
      !is(last, 'number')
    )
      joined.push({
        ...term,
        kind: 'number',
        value: MISREAD_DIGITS[term.text] ?? 1,
        doubtful: true,
      });
    else if (standsForOne(term, last, next))
      joined.push({ ...term, kind: 'number', value: 1, text: '1' });
    else if (is(term, 'andAHalf') && is(last, 'number'))
      joined.splice(-1, 1, {
        ...last,
        value: last.value + 0.5,
        end: term.end,
        ending: term.ending,
      });
    else if (!is(term, 'number')) joined.push(term);
    else if (
      term.text === '1' &&
      (next?.text === 'tanesi' ||
        (next?.text === 'tane' && next.ending === 'owned'))
    ) {
      joined.push({
        ...term,
        kind: 'pickOne',
        text: 'bir tanesi',
        end: next.end,
      });
      at++;
    }
    // A form's box: "( 2 ) ince dilim ekmek".
    else if (
      at === 1 &&
      is(last, 'open') &&
      is(next, 'close') &&
      is(terms[at + 2], 'unit', 'size')
    ) {
      joined.splice(-1, 1, { ...term, start: last.start, end: next.end });
      at++;
    }
    // "Simidin 1/4'ü"
    else if (
      /^\d\/\d$/.test(term.text) &&
      term.end - term.start > term.text.length
    )
      joined.push({ ...term, kind: 'share' });
    // English "egg on toast", not the Turkish ten.
    else if (
      term.text === 'on' &&
      (is(last, 'food') || /^(the|a|your)$/.test(next?.text ?? '')) &&
      !is(next, 'number', 'unit')
    )
      joined.push({ ...term, kind: 'with' });
    else if (isOrdinal(term, next, terms[at + 2], last)) {
      joined.push({ ...term, kind: 'ordinal', end: term.end + 1 });
      at++;
    } else if (
      is(beforeLast, 'number') &&
      is(last, 'dash', 'through', 'or') &&
      isRange(beforeLast, term)
    )
      joined.splice(-2, 2, rangeOf(beforeLast, term));
    else {
      const both = is(last, 'number') ? combine(last, term) : null;
      if (both) joined.pop();
      joined.push(both ?? term);
    }
  }
  return joined;
}

function isRange(low: NumberTerm, high: NumberTerm): boolean {
  const isClock = /[.,]\d\d$|^0\d/.test(low.text);
  return (
    !low.upTo &&
    !isClock &&
    high.value > low.value &&
    high.value <= low.value * 4
  );
}
