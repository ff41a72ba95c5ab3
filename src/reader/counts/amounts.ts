import type { Size, Unit } from '../vocabulary/units';
import { is, namesCountedFood, type Term, type TermOf } from '../words/terms';
import type { Span } from '../words/tokens';

/** "2 ince dilim". Any of the three parts may be missing. */
export type Amount = Span & {
  kind: 'amount';
  number: TermOf<'number'> | null;
  size: Size | null;
  unit: Unit | null;
};

/** How many describing words can stand inside an amount: "1 çok ince dilim". */
const REACH = 3;

function measuresSomethingElse(
  number: TermOf<'number'>,
  next: Term | undefined,
): boolean {
  return (
    !Number.isFinite(number.value) ||
    /^(\d\d|[5-9])\.[0-5][05]$/.test(number.text) ||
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
  return is(term, 'measured');
}

function extend(amount: Amount, term: Term): void {
  amount.end = term.end;
  if (is(term, 'size', 'unit')) amount.size ??= term.size ?? null;
  if (is(term, 'unit') && (amount.unit === null || amount.unit === 'piece'))
    amount.unit = term.unit;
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
  };
  extend(amount, first);
  let next = from + 1;
  const [second, factor] = [terms[next], terms[next + 1]];
  if (
    is(first, 'size') &&
    is(second, 'number') &&
    !measuresSomethingElse(second, factor)
  ) {
    // "orta boy 1 elma"
    amount.number = second;
    extend(amount, second);
    next++;
  } else if (amount.number && is(second, 'times')) {
    // "2 x 30 g", or "2x ekmek".
    next++;
    if (is(factor, 'number')) {
      amount.number = {
        ...amount.number,
        value: amount.number.value * factor.value,
        upTo: undefined,
      };
      extend(amount, factor);
      next++;
    }
  }
  for (let at = next; at < next + REACH; at++) {
    const term = terms[at];
    if (
      term &&
      accepts(amount, term) &&
      (at === next || amount.unit === null || amount.unit === 'piece')
    ) {
      extend(amount, term);
      next = at + 1;
    } else if (
      !is(term, 'filler') &&
      !(is(term, 'unknown') && amount.number && !amount.unit)
    )
      break;
  }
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
      // Alone, "tam" and "yaprak" describe a food and do not measure it.
      const describes =
        !amount.number &&
        !amount.size &&
        ['piece', 'leaf', 'scoop', 'part', 'gram'].includes(amount.unit ?? '');
      // "15 g karbonhidrat" weighs no food.
      const isNutrient = amount.unit === 'gram' && is(terms[next], 'otherUnit');
      read.push(
        describes || isNutrient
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
