import type { Size, Unit } from '../vocabulary/units';
import { rangeOf } from '../words/numbers';
import { is, namesCountedFood, type Term, type TermOf } from '../words/terms';
import type { Span } from '../words/tokens';

import { mayBeRange, unitAfter } from './typos';

/** "2 ince dilim". Any of the three parts may be missing. */
export type Amount = Span & {
  kind: 'amount';
  number: TermOf<'number'> | null;
  size: Size | null;
  unit: Unit | null;
  /** An unknown word may be its unit, or part of it: "2 kürek pilav", "1 tatlu kaşığı". */
  guessed: boolean;
  /** "Toplam 90 g" is not the weight of each piece. */
  isTotal?: boolean;
  isHeaped?: boolean;
  /** "Kaşık", with no word of which spoon. */
  isAnySpoon?: boolean;
};

/** How many describing words can stand inside an amount: "1 çok ince dilim". */
const REACH = 3;
const MOST_GRAMS = 1000;

function measuresSomethingElse(
  number: TermOf<'number'>,
  next: Term | undefined,
): boolean {
  return (
    !Number.isFinite(number.value) ||
    // A year, or a day's calories.
    (number.value > MOST_GRAMS && !is(next, 'unit')) ||
    next?.text === 'gunde' ||
    next?.text === 'besin' ||
    (next?.text === 'tahilli' && number.value > 4) ||
    (number.text.length > 3 && /^(\d\d|[5-9])\.[0-5][05]$/.test(number.text)) ||
    is(
      next,
      'otherUnit',
      'price',
      'dayWord',
      'weekWord',
      'clock',
      'am',
      'pm',
      'meal',
      'option',
    )
  );
}

/** "1 adet küçük kase" and "1 tam dilim" have one unit each, the more telling one. */
function accepts(amount: Amount, term: Term): boolean {
  if (is(term, 'size'))
    return (
      amount.unit === null || amount.unit === 'piece' || amount.unit === 'slice'
    );
  if (is(term, 'unit'))
    return (
      amount.unit === null || amount.unit === 'piece' || term.text === 'adet'
    );
  return (
    is(term, 'measured') ||
    (is(term, 'share', 'andAHalf') && amount.unit !== null)
  );
}

function extend(amount: Amount, term: Term): void {
  amount.end = term.end;
  if (term.text === 'kasik' || term.text === 'spoon') amount.isAnySpoon = true;
  // A thickness says little of a slice's size.
  if (amount.unit === 'finger' && term.text.startsWith('kalinl'))
    amount.guessed = true;
  if (is(term, 'measured') && /^(tepeleme|heap)/.test(term.text))
    amount.isHeaped = true;
  // "1 çay bardağının yarısı"
  if (is(term, 'share'))
    amount.number = {
      ...term,
      kind: 'number',
      value: term.value * (amount.number?.value ?? 1),
    };
  // "1 bardak buçuk", "a cup and a half"
  if (is(term, 'andAHalf') && amount.number)
    amount.number = { ...amount.number, value: amount.number.value + 0.5 };
  if (is(term, 'size', 'unit')) amount.size ??= term.size ?? null;
  if (is(term, 'unit') && (amount.unit === null || amount.unit === 'piece'))
    amount.unit = term.unit;
}

/** "Orta boy 1 elma", "2 x 30 g", "5 6 zeytin". Gives the number of terms taken. */
function takeSecondNumber(
  amount: Amount,
  second: Term | undefined,
  third: Term | undefined,
): number {
  const { number } = amount;
  if (number && is(second, 'times')) {
    if (!is(third, 'number')) return 1;
    amount.number = {
      ...number,
      value: number.value * third.value,
      upTo: undefined,
    };
    extend(amount, third);
    return 2;
  }
  // "4 adet yarım ceviz"
  if (
    number &&
    number.value > 1 &&
    /^(adet|tane)$/.test(second?.text ?? '') &&
    is(third, 'number') &&
    third.text === 'yarim'
  ) {
    amount.number = { ...number, value: number.value / 2, upTo: undefined };
    amount.unit = 'piece';
    extend(amount, third);
    return 2;
  }
  if (
    !is(second, 'number') ||
    amount.unit ||
    measuresSomethingElse(second, third)
  )
    return 0;
  if (number && (number.upTo || second.value !== number.value + 1)) {
    // A number broken in two, or a stray one: "1 20 g".
    amount.number = { ...number, doubtful: number.value !== second.value };
    return 0;
  }
  amount.number = number ? rangeOf(number, second) : second;
  extend(amount, second);
  return 1;
}

/** Reads the amount that starts at `from`, and says where the terms go on. */
function readAmount(
  terms: Term[],
  from: number,
): { amount: Amount; next: number } {
  const first = terms[from] as Term;
  const amount: Amount = {
    kind: 'amount',
    start: first.start,
    end: first.end,
    number: is(first, 'number') ? first : null,
    size: null,
    unit: null,
    guessed: false,
    isHeaped: false,
    isAnySpoon: false,
    isTotal: /^(toplam|total)/.test(terms[from - 1]?.text ?? ''),
  };
  extend(amount, first);
  let next =
    from + 1 + takeSecondNumber(amount, terms[from + 1], terms[from + 2]);
  let skipped: Term | null = null;
  for (let at = next; at < next + REACH; at++) {
    const term = terms[at];
    if (
      term &&
      accepts(amount, term) &&
      (at === next || amount.unit === null || amount.unit === 'piece')
    ) {
      extend(amount, term);
      if (skipped) {
        amount.guessed =
          skipped.text.length > 1 ||
          amount.unit === 'tablespoon' ||
          amount.unit === 'glass';
        amount.unit = unitAfter(skipped, amount.unit);
      }
      next = at + 1;
    } else if (is(term, 'unknown') && amount.number && !amount.unit)
      skipped = term;
    else if (!is(term, 'filler')) break;
  }
  if (skipped && !amount.unit && !amount.size) amount.guessed = true;
  if (amount.number && mayBeRange(amount.number, amount.unit))
    amount.number = { ...amount.number, doubtful: true };
  return { amount, next };
}

/** Gathers each number with its size and unit. */
export function withAmounts(terms: Term[]): (Term | Amount)[] {
  const read: (Term | Amount)[] = [];
  for (let at = 0; at < terms.length;) {
    const term = terms[at] as Term;
    if (
      is(term, 'size', 'unit') ||
      (is(term, 'number') && !measuresSomethingElse(term, terms[at + 1]))
    ) {
      const { amount, next } = readAmount(terms, at);
      // "Tam", "yaprak" and the plate of "meyve tabağı" describe a food and do not measure it.
      const describes =
        !amount.number &&
        !amount.size &&
        (term.ending === 'other' ||
          (term.ending === 'owned' &&
            is(terms[at - 1], 'food') &&
            amount.unit !== 'exchange') ||
          ['piece', 'leaf', 'scoop', 'part', 'gram'].includes(
            amount.unit ?? '',
          ));
      // "15 g karbonhidrat" weighs no food.
      const isNutrient = amount.unit === 'gram' && is(terms[next], 'otherUnit');
      // "100 g kadar bir et"
      const last = read[read.length - 1];
      const isArticle =
        term.text === 'bir' &&
        next === at + 1 &&
        is(last, 'amount') &&
        last.number !== null;
      read.push(
        describes || isNutrient || isArticle
          ? { ...term, kind: 'filler', end: amount.end }
          : amount,
      );
      at = next;
    } else {
      read.push(term);
      at++;
    }
  }
  return read;
}

/** Whether some terms hold a number that measures food. */
export function holdsAmount(terms: Term[]): boolean {
  return terms.some(
    (term, at) =>
      is(term, 'number') && !measuresSomethingElse(term, terms[at + 1]),
  );
}

/** Whether some terms give an amount of something to count. */
export function listsFood(terms: Term[]): boolean {
  return namesCountedFood(terms) && holdsAmount(terms);
}
