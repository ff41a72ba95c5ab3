import { hints } from '../vocabulary/cues';

import { groupNamedBy, is, type Term, type TermOf, has } from './terms';

type NumberTerm = TermOf<'number'>;

/** What some terms turn out to be, and how many of them. */
type Reread = { terms: Term[]; taken: number };

const MISREAD_DIGITS: Record<string, number> = { t: 1, z: 2, з: 3, s: 5, b: 8 };

/** Foods so large that a list gives a part of one. */
const CUT_UP = /simit|avokado|yufka|bazlama|ayva|pide|kavun|karpuz/;

/** Fractions that are also "one, at" the usual hour of a meal. */
const MEAL_AT = new Map([
  ['dortte bir', 'afternoon'],
  ['sekizde bir', 'breakfast'],
]);

function as(term: Term, taken = 1): Reread {
  return { terms: [term], taken };
}

/** A lone l or I before a food or where its count is due is a misread 1, and so is "a" in English. */
function standsForOne(
  term: Term,
  before: Term | undefined,
  after: Term | undefined,
): boolean {
  const endsCount = groupNamedBy(before)
    ? !after || is(after, 'comma', 'plus')
    : !after && is(before, 'colon', 'cell');
  return (
    /^(l|i|an?)$/.test(term.text) &&
    !is(before, 'number') &&
    ((endsCount && !term.text.startsWith('a')) ||
      is(
        after,
        'unit',
        'size',
        'food',
        'cooked',
        'ingredient',
        'filler',
        'measured',
      ))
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

/** A letter that stands for a digit. */
function rereadLetter(
  term: Term,
  last: Term | undefined,
  next: Term | undefined,
): Reread | null {
  // "(6p)"
  if (
    /^[ap]$/.test(term.text) &&
    is(last, 'number') &&
    last.end === term.start &&
    is(next, 'close')
  )
    return as({ ...term, kind: term.text === 'a' ? 'am' : 'pm' });
  const value = MISREAD_DIGITS[term.text];
  // Before a food, the other letters are initials: "B. peynir".
  const isCount =
    is(next, 'unit') || (/[zз]/.test(term.text) && groupNamedBy(next));
  if (value && isCount && !is(last, 'number'))
    return as({ ...term, kind: 'number', value, doubtful: true });
  return standsForOne(term, last, next)
    ? as({ ...term, kind: 'number', value: 1, text: '1' })
    : null;
}

/** English "egg on toast" and "sandwich on 2 slices", as against the Turkish ten. */
function isEnglishOn(last: Term | undefined, next: Term | undefined): boolean {
  return (
    /^(the|a|your|\d)$/.test(next?.text ?? '') ||
    (is(last, 'food') && !is(next, 'number', 'unit'))
  );
}

/** A number that measures nothing, or that a stray dot cuts off from its unit. */
function rereadNumber(
  term: NumberTerm,
  last: Term | undefined,
  next: Term | undefined,
  after: Term | undefined,
  third: Term | undefined,
): Reread | null {
  const { text, start, end } = term;
  if (
    text === '1' &&
    (next?.text === 'tanesi' ||
      (next?.text === 'tane' && next.ending === 'owned'))
  )
    return as(
      { ...term, kind: 'pickOne', text: 'bir tanesi', end: next.end },
      2,
    );
  // "Simidin 1/4'ü"
  if (end - start > text.length && /^\d\/\d$/.test(text))
    return as({ ...term, kind: 'share' });
  if (text === 'on' && isEnglishOn(last, next))
    return as({ ...term, kind: 'with' });
  // "İkindi dörtte bir meyve" is one fruit at four.
  const meal = MEAL_AT.get(text);
  if (
    meal &&
    (is(last, 'clock') ||
      (is(last, 'meal') &&
        last.meal === meal &&
        (meal === 'afternoon' || !CUT_UP.test(next?.text ?? ''))))
  )
    return {
      terms: [
        {
          ...term,
          text: text.slice(0, -6),
          value: 1 / term.value,
          ending: 'at',
          end: end - 4,
        },
        { ...term, text: 'bir', value: 1, start: end - 3 },
      ],
      taken: 1,
    };
  // "1.00 adet" is no time.
  if (
    /^\d\d?[.,]00$/.test(text) &&
    !text.startsWith('0') &&
    is(next, 'unit', 'size') &&
    is(last, 'food', 'cooked', 'close')
  )
    return as({ ...term, text: String(term.value) });
  // "1 (bir) dilim"
  if (
    is(next, 'open') &&
    is(after, 'number') &&
    after.value === term.value &&
    is(third, 'close')
  )
    return as(term, 4);
  // In "4 mü 6 mı kaşık" only the number is in question, and "1 no." is one piece.
  if (is(next, 'question') && next.text !== '?')
    return as({ ...term, doubtful: true }, 2);
  if (next?.text === 'no' && after?.text === '.') return as(term, 3);
  // "100.gr"
  if (
    next?.text === '.' &&
    (is(after, 'unit') || (last && is(after, 'size', 'food'))) &&
    after?.start === end + 1
  )
    return as(term, 2);
  return isOrdinal(term, next, after, last)
    ? as({ ...term, kind: 'ordinal', end: end + 1 }, 2)
    : null;
}

/** "4'te 1 simit" is a quarter of one, though it could be one at four o'clock. */
function fractionOpening([parts, ...rest]: Term[]): Reread | null {
  if (!is(parts, 'number') || !/^[348]$/.test(parts.text)) return null;
  const gap = /^[dt]e$/.test(rest[0]?.text ?? '') ? 1 : 0;
  const [one, food] = [rest[gap], rest[gap + 1]];
  const hasEnding = gap > 0 || parts.end - parts.start === "4'te".length;
  return hasEnding && one?.text === '1' && CUT_UP.test(food?.text ?? '')
    ? as(
        {
          ...parts,
          text: `1/${parts.text}`,
          value: 1 / parts.value,
          end: one.end,
          doubtful: true,
        },
        gap + 2,
      )
    : null;
}

/** Tells by its neighbours whether a term is a number that doesn't look like one, or the reverse. */
export function rereadAt(
  terms: Term[],
  at: number,
  last: Term | undefined,
): Reread | null {
  const term = terms[at] as Term;
  const next = terms[at + 1];
  const after = terms[at + 2];
  if (is(term, 'number'))
    return (
      (at === 0 ? fractionOpening(terms) : null) ??
      rereadNumber(term, last, next, after, terms[at + 3])
    );
  if (
    /^(noon|midday)$/.test(term.text) &&
    /^12([:.]\d\d)?$/.test(last?.text ?? '') &&
    has(terms.slice(0, Math.min(at, 4)), 'meal')
  )
    return as({ ...term, kind: 'pm' });
  // "Arada bir orta portakal" is one at the snack, and not "now and then".
  if (
    at === 0 &&
    term.text === 'arada bir' &&
    is(next, 'size', 'unit', 'food') &&
    !has(terms, 'verb')
  )
    return {
      terms: [
        {
          ...term,
          kind: 'meal',
          meal: 'snack',
          text: 'arada',
          end: term.end - 4,
        },
        {
          ...term,
          kind: 'number',
          text: 'bir',
          value: 1,
          start: term.end - 3,
          doubtful: true,
        },
      ],
      taken: 1,
    };
  // Only "don't" forbids.
  if (term.text === 'don' && term.end - term.start === 3)
    return as({ ...term, kind: 'unknown' });
  // "b)"
  if (!last && is(next, 'close') && /^[a-h]$/.test(term.text)) {
    const value = parseInt(term.text, 36) - 9;
    return as({ ...term, kind: 'ordinal', value, end: next.end }, 2);
  }
  if (term.kind === 'unknown')
    return term.text.length <= 2 ? rereadLetter(term, last, next) : null;
  if (!is(next, 'number')) return null;
  // A form's box: "( 2 ) ince dilim ekmek".
  if (
    at === 0 &&
    is(term, 'open') &&
    is(after, 'close') &&
    is(terms[3], 'unit', 'size')
  )
    return as({ ...next, start: term.start, end: after.end }, 3);
  // "[.5 milk]"
  const isBareDecimal =
    term.text === '.' &&
    next.text === '5' &&
    next.start === term.end &&
    (last?.end !== term.start || is(last, 'open'));
  return isBareDecimal
    ? as(
        { ...next, start: term.start, text: '0.5', value: 0.5, doubtful: true },
        2,
      )
    : null;
}
