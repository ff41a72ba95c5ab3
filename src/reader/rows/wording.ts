import { fold } from '../../../core/helpers/text.helper';
import type { Amount } from '../counts/amounts';
import { GRAMMAR_WORDS } from '../vocabulary/markers';
import { namesIn } from '../vocabulary/names';
import { is, isMark, type Term } from '../words/terms';
import type { Span } from '../words/tokens';

import { type Atom, isPartOfName } from './brackets';
import type { Phrase } from './phrases';

const GRAMMAR = new Set(namesIn(fold(GRAMMAR_WORDS)));
const PLAIN_WORDS = /^[a-z\dçğıöşüİ]+(?: [a-z\dçğıöşüİ]+){0,12}$/i;
const EDGE = /[\s,;:.=+*_|/>→•·–—-]/;

/** Without the punctuation and spacing left over from cutting a line up. */
export function tidy(text: string): string {
  if (PLAIN_WORDS.test(text)) return text;
  if (!text.trim()) return '';
  const spaced = text
    .replace(/[([][ ,/=-]{0,6}[)\]]|\u200b/g, '')
    .replace(/\s+/g, ' ');
  let [start, end] = [0, spaced.length];
  while (start < end && EDGE.test(spaced.charAt(start))) start++;
  while (start < end && EDGE.test(spaced.charAt(end - 1))) end--;
  const trimmed = spaced.slice(start, end);
  const inside = /^[([]([^()[\]]*)[)\]]$/.exec(trimmed)?.[1];
  if (inside) return tidy(inside);
  return /[\p{L}\d]/u.test(trimmed) ? trimmed : '';
}

export function textOf(text: string, { start, end }: Span): string {
  const written = text.slice(start, end);
  return /[^\S ]|\u200b| {2}/.test(written)
    ? written.replace(/\u200b/g, '').replace(/\s+/g, ' ')
    : written;
}

/** Some terms whole, as a note; none if they hold no word. */
export function noteOf(terms: Term[], text: string): string[] {
  const note =
    terms.length > 0
      ? tidy(text.slice(terms[0]?.start, terms[terms.length - 1]?.end))
      : '';
  return note ? [note] : [];
}

export function isGrammar(atom: Atom | undefined): boolean {
  return !!atom && 'text' in atom && GRAMMAR.has(atom.text);
}

function isNameWord(atom: Atom | undefined): boolean {
  if (is(atom, 'bracket')) return isPartOfName(atom);
  return is(
    atom,
    'food',
    'ingredient',
    'filler',
    'cooked',
    'participle',
    'excluded',
    'madeWith',
    'dry',
    'unknown',
    'group',
    'share',
  );
}

/** The run of words around the food; for an unknown food, around its first word. */
export function nameSpanOf({ atoms, named, words }: Phrase): Span | null {
  const core: Term | undefined =
    named?.term ??
    words.find(word => is(word, 'unknown')) ??
    words.find(isNameWord);
  if (!core) return null;
  const at = atoms.indexOf(core);
  if (at < 0) return core;
  let [from, to] = [at, at];
  while (isNameWord(atoms[from - 1])) from--;
  while (isNameWord(atoms[to + 1])) to++;
  while (from < at && isGrammar(atoms[from])) from++;
  if (atoms.slice(at + 1, to + 1).every(isGrammar)) to = at;
  return { start: (atoms[from] ?? core).start, end: (atoms[to] ?? core).end };
}

/** A second measure of the same food goes in brackets: "1 kase (200 g)". */
export function amountTextOf(written: string[]): string {
  return written.map((text, at) => (at === 0 ? text : `(${text})`)).join(' ');
}

/** What a phrase says beyond the spans that were understood. */
export function leftOver(text: string, phrase: Phrase, used: Span[]): string {
  const said = phrase.atoms.filter(
    atom =>
      !isMark(atom) &&
      !is(atom, 'times', 'ordinal', 'example') &&
      !used.some(({ start, end }) => start <= atom.start && atom.end <= end),
  );
  if (said.every(isGrammar)) return '';
  const words = said.filter(atom => !is(atom, 'bracket'));
  const food = phrase.named?.term.start ?? phrase.start;
  // Words on both sides of the food make no sense without it.
  if (
    (words[0]?.start ?? food) < food &&
    (words[words.length - 1]?.start ?? food) > food
  )
    return tidy(textOf(text, phrase));
  return without(
    text,
    phrase,
    words.every(isGrammar) ? [...used, ...words] : used,
  );
}

function without(text: string, phrase: Span, used: Span[]): string {
  const pieces: string[] = [];
  let from = phrase.start;
  const inside = used.filter(
    span => span.start >= phrase.start && span.end <= phrase.end,
  );
  for (const { start, end } of inside.sort((a, b) => a.start - b.start)) {
    pieces.push(text.slice(from, Math.max(from, start)));
    from = Math.max(from, end);
  }
  return tidy([...pieces, text.slice(from, phrase.end)].join(' '));
}

/** One end of a range; an amount that is no range is both its ends. */
export function endOf(amount: Amount, end: 'low' | 'high'): Amount {
  const { number } = amount;
  if (!number?.upTo) return amount;
  return {
    ...amount,
    number: {
      ...number,
      value: end === 'low' ? number.value : number.upTo.value,
      upTo: undefined,
    },
  };
}

/** An amount in the list's own words, but with the digits that "l" or "9O" were read as. */
function withDigits(text: string, amount: Amount): string {
  const { number } = amount;
  const written = textOf(text, amount);
  return number &&
    !text.startsWith(number.text, number.start) &&
    /^\d/.test(number.text) &&
    number.text.length === number.end - number.start
    ? written.replace(textOf(text, number), number.text)
    : written;
}

/** One end of a range in the list's own words: "2-3 dilim" gives "2 dilim" and "3 dilim". */
export function textOfEnd(
  text: string,
  amount: Amount,
  end: 'low' | 'high',
): string {
  const { number } = amount;
  if (!number?.upTo) return withDigits(text, amount);
  const { gap } = number.upTo;
  const [from, to] =
    end === 'low' ? [gap.start, number.end] : [number.start, gap.end];
  return (
    textOf(text, { start: amount.start, end: from }) +
    textOf(text, { start: to, end: amount.end })
  );
}
