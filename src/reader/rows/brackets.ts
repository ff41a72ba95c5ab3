import { type Amount, withAmounts } from '../counts/amounts';
import { FEWEST_GRAMS } from '../counts/quantities';
import { qualifies } from '../counts/variants';
import { cutBefore, flattened } from '../runs';
import { COUNTS_AS } from '../vocabulary/markers';
import {
  has,
  is,
  isMark,
  namesCountedFood,
  only,
  type Term,
} from '../words/terms';
import type { Span } from '../words/tokens';

export type Bracket = Span & { kind: 'bracket'; terms: Term[] };
export type Atom = Term | Amount | Bracket;

/** Brackets inside brackets are read as part of the outer one. */
export function toAtoms(terms: Term[]): Atom[] {
  if (!has(terms, 'open')) return withAmounts(terms);
  const atoms: Atom[][] = [];
  let from = 0;
  let depth = 0;
  const closeAt = (at: number, end: number): void => {
    const inner = terms
      .slice(from + 1, at)
      .filter(term => !is(term, 'open', 'close'));
    atoms.push([
      {
        kind: 'bracket',
        start: (terms[from] as Term).start,
        end,
        terms: inner,
      },
    ]);
    from = at + 1;
  };
  terms.forEach((term, at) => {
    if (term.kind === 'open' && depth++ === 0) {
      atoms.push(withAmounts(terms.slice(from, at)));
      from = at;
    } else if (term.kind === 'close' && depth > 0 && --depth === 0)
      closeAt(at, term.end);
    if (depth > 0 && at === terms.length - 1) closeAt(at + 1, term.end);
  });
  return flattened([...atoms, withAmounts(terms.slice(from))]);
}

/** A bracket's terms without the "yerine" or "sayılır" that makes a count of them. "Yerine" before a food offers it. */
export function withoutCountsAs({ terms }: Bracket): Term[] {
  const lastFood = only(terms, 'food').pop()?.start ?? 0;
  return terms.filter(
    term =>
      !COUNTS_AS.test(term.text) ||
      (is(term, 'instead')
        ? term.start < lastFood
        : !is(term, 'equals', 'verb', 'unknown')),
  );
}

/** "(her biri 25 g)", "(dilimi 25 g)" and "(1 dilim = 25 g)" weigh one piece, not the row. */
function weighsEach([first, ...rest]: Term[]): boolean {
  return (
    /^(her |tanesi|each$|per$)/.test(first?.text ?? '') ||
    rest[rest.length - 1]?.text === 'each' ||
    (is(first, 'unit') && first.ending === 'owned' && has(rest, 'number')) ||
    (first?.text === '1' &&
      /^(dilim|adet|degisim|slice|exchange)$/.test(rest[0]?.text ?? '') &&
      rest[1]?.text === '=')
  );
}

/** "(30 g)" and "(küçük boy)" measure the food beside them. */
function amountsIn(terms: Term[]): Amount[] {
  if (weighsEach(terms)) return [];
  const read = withAmounts(terms);
  // "(2 dilimden fazla değil)"
  const isCap = terms.some(({ text }) => text === 'fazla') && has(terms, 'not');
  const isAll = read.every(
    atom =>
      isMark(atom) ||
      is(
        atom,
        'amount',
        'filler',
        'cooked',
        'dry',
        'or',
        'total',
        'times',
        'adverb',
      ) ||
      (isCap && (atom.text === 'fazla' || is(atom, 'not'))) ||
      /^(choose|yeter|yeterli|olsun|olacak|olmali)$/.test(atom.text),
  );
  return isAll ? only(read, 'amount') : [];
}

/** "(süzünce 80 g kalır)" gives a weight, and is a remark too. */
function weightsIn(terms: Term[]): Amount[] {
  if (
    weighsEach(terms) ||
    has(
      terms,
      'food',
      'ingredient',
      'not',
      'sometimes',
      'instead',
      'habit',
      'daily',
      'otherUnit',
    )
  )
    return [];
  return only(withAmounts(terms), 'amount')
    .filter(({ number, unit }) => number && unit === 'gram')
    .slice(0, 1);
}

/** What a bracket measures its food by, and the terms that say more: "(2 adet, omlet olabilir)". */
export function measuresIn({ terms }: Bracket): {
  amounts: Amount[];
  rest: Term[] | null;
} {
  const whole = amountsIn(terms);
  if (whole.length > 0) return { amounts: whole, rest: null };
  const clauses = cutBefore(terms, term => is(term, 'comma'));
  const own = (namesCountedFood(terms) ? clauses.slice(0, 1) : clauses).find(
    clause => amountsIn(clause).some(({ number, unit }) => number && unit),
  );
  return own &&
    (own === clauses[0] || !has(terms, 'sometimes', 'instead', 'dayWord'))
    ? {
        amounts: amountsIn(own),
        rest: clauses.filter(clause => clause !== own).flat(),
      }
    : { amounts: weightsIn(terms), rest: terms };
}

/** The small number that is all a bracket holds. */
export function numberIn({ terms: [term, more] }: Bracket): number | null {
  return is(term, 'number') &&
    !more &&
    /^[\d.,]+$/.test(term.text) &&
    !term.upTo &&
    term.value < FEWEST_GRAMS
    ? term.value
    : null;
}

/** "Makarna (çiğ)" and "kaşar (light)" are counted differently, so the bracket is part of the name. */
export function isPartOfName({ terms }: Bracket): boolean {
  return (
    terms.some(qualifies) &&
    terms.every(term => isMark(term) || is(term, 'filler', 'dry', 'cooked'))
  );
}
