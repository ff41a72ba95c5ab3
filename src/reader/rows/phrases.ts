import type { Amount } from '../counts/amounts';
import { type Named, nameOf } from '../counts/named';
import { qualifies } from '../counts/variants';
import { statedIn } from '../counts/weigh';
import { has, is, isMark, only, type Term } from '../words/terms';
import type { Span } from '../words/tokens';

import {
  type Atom,
  type Bracket,
  isPartOfName,
  measuresIn,
  numberIn,
  toAtoms,
} from './brackets';
import { cutsIn } from './cuts';
import { withDescribers } from './describers';
import { withLaterNameTurned } from './inverted';
import { withSyntaxPlain } from './syntax';

/** What stands between a phrase and the one before it. */
type Joiner =
  'none' | 'and' | 'comma' | 'stop' | 'or' | 'slash' | 'dash' | 'explains';

/** At most one food, with its amounts. */
export type Phrase = Span & {
  joiner: Joiner;
  /** The word or sign that the joiner was written as. */
  link: string;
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

/** "1 kaşık sürk (çökelek)" says what its unknown food is. */
function glossedBy(
  [bracket]: Bracket[],
  words: Term[],
  amounts: Amount[],
): Named | null {
  const named =
    bracket &&
    amounts.length > 0 &&
    has(words, 'unknown') &&
    bracket.terms.every(term => is(term, 'food', 'filler', 'same')) &&
    only(bracket.terms, 'food').length === 1
      ? nameOf(bracket.terms, amounts)
      : null;
  const term = words.find(word => is(word, 'unknown'));
  return named?.food.group && term ? { ...named, term, guessed: true } : null;
}

function phraseOf(atoms: Atom[], joiner: Joiner, link: string): Phrase {
  const amounts: Amount[] = [];
  const words: Term[] = [];
  const brackets: Bracket[] = [];
  for (const atom of atoms) {
    if (atom.kind === 'amount') amounts.push(atom);
    else if (atom.kind !== 'bracket') words.push(atom);
    else {
      const { amounts: inside, rest } = measuresIn(atom);
      // "90 g tavuk (3)" gives a count, and no second measure.
      if (numberIn(atom) && amounts.some(({ number }) => number)) {
        brackets.push(atom);
        continue;
      }
      amounts.push(...inside.slice(0, LONGEST_PHRASE));
      if (isPartOfName(atom)) words.push(...atom.terms);
      else if (rest) brackets.push({ ...atom, terms: rest });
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
    link,
    atoms,
    amounts,
    words,
    brackets,
    named: nameOf(words, amounts) ?? glossedBy(brackets, words, amounts),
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

/** "…, diğer günler tavuk", "…, yerine peynir" and "…, yoğurt da olur" offer a choice. */
export function isAlternative(atoms: Atom[]): boolean {
  const [first, last] = [atoms[0], atoms[atoms.length - 1]];
  return (
    is(first, 'instead', 'option') ||
    (is(first, 'day') && first.days.length === 0) ||
    (is(last, 'verb') && /^(d[ae] ol|degistireb)/.test(last.text))
  );
}

function joinerAfter(atom: Atom | undefined): Joiner {
  if (is(atom, 'colon', 'cell', 'example')) return 'explains';
  if (is(atom, 'option')) return 'or';
  return is(atom, 'dash') ? 'dash' : 'none';
}

/** A comma can stand inside one row: "Yumurta, 1 adet", "1 dilim tuzsuz, az yağlı peynir". */
function goesOn(last: Phrase, next: Phrase): boolean {
  if (last.atoms.length > LONGEST_PHRASE) return false;
  // "Sebze yem. 4 kaşık"
  if (next.joiner === 'stop')
    return (
      !!last.named &&
      !isMeasured(last) &&
      !has(last.words, 'verb', 'not') &&
      isOnlyAmount(next)
    );
  const offers = next.joiner === 'or' || next.joiner === 'slash';
  if (
    next.joiner === 'comma' &&
    (!isMeasured(last) || next.words.some(qualifies)) &&
    next.atoms.every(atom => is(atom, 'filler', 'cooked', 'dry'))
  )
    return true;
  // "80 g tuna, drained (or 2 eggs)"
  if (
    next.joiner === 'comma' &&
    last.named &&
    !next.named &&
    !isMeasured(next) &&
    is(next.brackets[0]?.terms[0], 'or')
  )
    return true;
  // "1 dilim ekmek, doymazsanız 1 dilim daha"
  if (isMeasured(last) && has(next.words, 'instead', 'sometimes', 'example'))
    return false;
  if (isOnlyAmount(next))
    return (
      next.joiner !== 'and' &&
      (!offers || isMeasured(last) || (next.joiner === 'slash' && !!last.named))
    );
  // "1 dilim keçi ya da inek peyniri"
  if (
    offers &&
    !last.named &&
    last.words.length === 1 &&
    !isMeasured(next) &&
    next.named?.term.ending === 'owned'
  )
    return true;
  const lacksFood =
    isMeasured(last) &&
    next.link !== '+' &&
    !has(last.words, 'food', 'unknown', 'verb', 'not');
  return (
    lacksFood &&
    (!isMeasured(next) ||
      (offers &&
        isOnlyAmount(last) &&
        !statedIn(next.amounts, next.named) ===
          !statedIn(last.amounts, next.named)))
  );
}

/** The dashes of "1 kase çorba - 2 ekmek - salata" are commas, though not those of "Tost - 2 ekmek - 1 et". */
function withDashesListing(phrases: Phrase[]): Phrase[] {
  const [first, ...rest] = phrases;
  const isList =
    rest.length > 1 &&
    !!first?.named &&
    rest.every(({ joiner, named }) => joiner === 'dash' && named) &&
    rest.some(({ named }) => named?.food.group !== first.named?.food.group) &&
    !(
      is(first.named.food, 'dish') &&
      rest.every(({ amounts, named }) => statedIn(amounts, named))
    );
  return isList
    ? phrases.map((phrase, at) => ({
        ...phrase,
        joiner: at > 0 ? 'comma' : phrase.joiner,
        words: phrase.words.filter(word => !is(word, 'dash')),
      }))
    : phrases;
}

/** Splits a line's terms into phrases, at separators and wherever a second food begins. */
export function toPhrases(terms: Term[]): Phrase[] {
  const phrases: Phrase[] = [];
  let chunk: Atom[] = [];
  let joiner = 'none' as Joiner;
  let link = '';

  const add = (atoms: Atom[]): void => {
    if (atoms.every(isMark)) return;
    if (is(atoms[0], 'colon', 'example')) joiner = 'explains';
    const [last, next] = [
      phrases[phrases.length - 1],
      phraseOf(atoms, isAlternative(atoms) ? 'or' : joiner, link),
    ];
    if (last && goesOn(last, next))
      phrases.splice(
        -1,
        1,
        phraseOf([...last.atoms, ...atoms], last.joiner, last.link),
      );
    else phrases.push(next);
    joiner = joinerAfter(atoms[atoms.length - 1]);
    link = '';
  };
  const endChunk = (): void => {
    [0, ...cutsIn(chunk)].forEach((from, at, cuts) =>
      add(chunk.slice(from, cuts[at + 1])),
    );
    chunk = [];
  };

  const named = has(terms, 'number') ? withLaterNameTurned(terms) : terms;
  for (const atom of toAtoms(withDescribers(withSyntaxPlain(named)))) {
    const separator = SEPARATORS[atom.kind];
    if (separator || chunk.length >= LONGEST_PHRASE) endChunk();
    if (!separator) chunk.push(atom);
    else if (joiner !== 'or')
      [joiner, link] = [separator, 'text' in atom ? atom.text : ''];
  }
  endChunk();
  return withDashesListing(phrases);
}
