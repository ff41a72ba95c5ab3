import { type Amount, withAmounts } from '../counts/amounts';
import { qualifies } from '../counts/variants';
import { has, is, isMark, only, type Term } from '../words/terms';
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
  return [...atoms, withAmounts(terms.slice(from))].flat();
}

/** "(30 g)" and "(küçük boy)" measure the food beside them. */
export function amountsIn({ terms }: Bracket): Amount[] {
  const read = withAmounts(terms);
  const isAll = read.every(
    atom =>
      isMark(atom) ||
      is(atom, 'amount', 'filler', 'cooked', 'dry', 'or', 'total', 'times'),
  );
  return isAll ? only(read, 'amount') : [];
}

/** "(süzünce 80 g kalır)" gives a weight, and is a remark too. */
export function weightsIn({ terms }: Bracket): Amount[] {
  if (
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

/** "Makarna (çiğ)" and "kaşar (light)" are counted differently, so the bracket is part of the name. */
export function isPartOfName({ terms }: Bracket): boolean {
  return (
    terms.some(qualifies) &&
    terms.every(term => isMark(term) || is(term, 'filler', 'dry', 'cooked'))
  );
}
