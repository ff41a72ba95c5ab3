import { type Amount, withAmounts } from '../counts/amounts';
import { type Named, nameOf } from '../counts/named';
import { qualifies } from '../counts/variants';
import { has, is, isMark, only, type Term } from '../words/terms';
import type { Span } from '../words/tokens';

import { cutsIn } from './cuts';
import { withDescribers } from './describers';

export type Bracket = Span & { kind: 'bracket'; terms: Term[] };
export type Atom = Term | Amount | Bracket;

/** What stands between a phrase and the one before it. */
type Joiner =
  'none' | 'and' | 'comma' | 'stop' | 'or' | 'slash' | 'dash' | 'explains';

/** At most one food, with its amounts. */
export type Phrase = Span & {
  joiner: Joiner;
  atoms: Atom[];
  amounts: Amount[];
  words: Term[];
  /** The brackets that hold more than an amount. */
  brackets: Bracket[];
  named: Named | null;
};

const SEPARATORS: Partial<Record<Atom['kind'], Joiner>> = {
  plus: 'and',
  and: 'and',
  with: 'and',
  comma: 'comma',
  stop: 'stop',
  or: 'or',
  slash: 'slash',
};

/** No row has more words than this; a longer run is cut, so that the work stays linear. */
const LONGEST_PHRASE = 48;

/** Brackets inside brackets are read as part of the outer one. */
function toAtoms(terms: Term[]): Atom[] {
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
function amountsIn({ terms }: Bracket): Amount[] {
  const read = withAmounts(terms);
  const isAll = read.every(
    atom =>
      isMark(atom) ||
      is(atom, 'amount', 'filler', 'cooked', 'dry', 'or', 'total', 'times'),
  );
  return isAll ? only(read, 'amount') : [];
}

/** "(süzünce 80 g kalır)" gives a weight, and is a remark too. */
function weightsIn({ terms }: Bracket): Amount[] {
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

function phraseOf(atoms: Atom[], joiner: Joiner): Phrase {
  const amounts: Amount[] = [];
  const words: Term[] = [];
  const brackets: Bracket[] = [];
  for (const atom of atoms) {
    if (atom.kind === 'amount') amounts.push(atom);
    else if (atom.kind !== 'bracket') words.push(atom);
    else {
      const inside = amountsIn(atom).slice(0, LONGEST_PHRASE);
      amounts.push(...inside);
      if (isPartOfName(atom)) words.push(...atom.terms);
      else if (inside.length === 0) {
        brackets.push(atom);
        amounts.push(...weightsIn(atom));
      }
    }
  }
  const [start, end] = [
    atoms[0]?.start ?? 0,
    atoms[atoms.length - 1]?.end ?? 0,
  ];
  return {
    start,
    end,
    joiner,
    atoms,
    amounts,
    words,
    brackets,
    named: nameOf(words, amounts),
  };
}

export function isMeasured({ amounts }: Phrase): boolean {
  return amounts.some(
    amount =>
      amount.number !== null ||
      (amount.unit !== null && amount.unit !== 'exchange'),
  );
}

export function isOnlyAmount(phrase: Phrase): boolean {
  return (
    phrase.amounts.length > 0 &&
    !has(phrase.words, 'food', 'ingredient', 'unknown', 'verb', 'not')
  );
}

/** "Haftada 2 gün balık, diğer günler tavuk" and "yumurta, yerine peynir" offer a choice. */
function opensAlternative(atom: Atom | undefined): boolean {
  return is(atom, 'instead') || (is(atom, 'day') && atom.days.length === 0);
}

function joinerAfter(atom: Atom | undefined): Joiner {
  if (is(atom, 'colon', 'cell')) return 'explains';
  return is(atom, 'dash') ? 'dash' : 'none';
}

/** A comma can stand inside one row: "Yumurta, 1 adet", "1 dilim tuzsuz, az yağlı peynir". */
function goesOn(last: Phrase, next: Phrase): boolean {
  if (next.joiner === 'stop' || last.atoms.length > LONGEST_PHRASE)
    return false;
  const offers = next.joiner === 'or' || next.joiner === 'slash';
  if (
    next.joiner === 'comma' &&
    !isMeasured(last) &&
    next.atoms.every(atom => is(atom, 'filler', 'cooked', 'dry'))
  )
    return true;
  if (isOnlyAmount(next))
    return next.joiner !== 'and' && (!offers || isMeasured(last));
  const lacksFood =
    isMeasured(last) && !has(last.words, 'food', 'unknown', 'verb', 'not');
  return lacksFood && (!isMeasured(next) || (offers && isOnlyAmount(last)));
}

/** Splits a line's terms into phrases, at separators and wherever a second food begins. */
export function toPhrases(terms: Term[]): Phrase[] {
  const phrases: Phrase[] = [];
  let chunk: Atom[] = [];
  let joiner = 'none' as Joiner;

  const add = (atoms: Atom[]): void => {
    if (atoms.every(isMark)) return;
    if (is(atoms[0], 'colon')) joiner = 'explains';
    const [last, next] = [
      phrases[phrases.length - 1],
      phraseOf(atoms, opensAlternative(atoms[0]) ? 'or' : joiner),
    ];
    if (last && goesOn(last, next))
      phrases.splice(-1, 1, phraseOf([...last.atoms, ...atoms], last.joiner));
    else phrases.push(next);
    joiner = joinerAfter(atoms[atoms.length - 1]);
  };
  const endChunk = (): void => {
    [0, ...cutsIn(chunk)].forEach((from, at, cuts) =>
      add(chunk.slice(from, cuts[at + 1])),
    );
    chunk = [];
  };

  for (const atom of toAtoms(withDescribers(terms))) {
    const separator = SEPARATORS[atom.kind];
    if (separator || chunk.length >= LONGEST_PHRASE) endChunk();
    if (!separator) chunk.push(atom);
    else if (joiner !== 'or') joiner = separator;
  }
  endChunk();
  return phrases;
}
