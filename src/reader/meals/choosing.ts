import { holdsAmount, listsFood } from '../counts/amounts';
import type { Line } from '../lines/line';
import { noteOf } from '../rows/wording';
import { onFrom, upTo } from '../runs';
import { says } from '../vocabulary/menuCues';
import { has, is, isMark, only, type Term } from '../words/terms';

const LONGEST_CALL = 10;

/** The terms before a line's first food or digit. */
export function openingOf(terms: Term[]): Term[] {
  return upTo(terms, term => is(term, 'food') || /\d/.test(term.text));
}

export function asChoice(terms: Term[]): Term[] {
  return terms.map(term =>
    is(term, 'comma') ? { ...term, kind: 'or' } : term,
  );
}

/** "Muadili: 120 g balık" and "120 g balık da olur" offer another food for the one above. */
export function swapped(
  terms: Term[],
  { text, source }: Line,
  above: Line | undefined,
): Term[] | null {
  const label = upTo(terms, term => is(term, 'colon'));
  const rest = terms.slice(label.length + 1);
  if (label.length < 3 && listsFood(rest) && !has(label, 'food', 'number')) {
    if (!says(noteOf(label, text).join(), 'swap')) return null;
    return has(label, 'pickOne') ? asChoice(rest) : rest;
  }
  // "Tavuk yoksa 3 köfte"
  if (is(terms[0], 'food') && /^(yoksa|olmazsa)$/.test(terms[1]?.text ?? ''))
    return terms.slice(2);
  const offers =
    /^\s{0,12}[🔄🔁⇄⇆↔]/u.test(source) ||
    (!terms.some(isMark) &&
      only(terms, 'food').length === 1 &&
      is(terms[terms.length - 2], 'food') &&
      only(terms, 'food')[0]?.food.group ===
        only(above?.terms ?? [], 'food')[0]?.food.group &&
      says(text, 'alsoFine'));
  return offers && listsFood(terms) ? terms : null;
}

/** "Seçiniz:", "Şunlardan 1'ini seç". */
export function asksToChoose(terms: Term[], text: string): boolean {
  return (
    terms.length <= LONGEST_CALL &&
    !has(terms, 'food', 'not') &&
    only(terms, 'number').every(({ value }) => value === 1) &&
    (has(terms, 'pickOne', 'number', 'colon') || terms.length === 1) &&
    says(text, 'choose')
  );
}

/** What is left to read of a line that makes alternatives of those below it; null for any other line. */
export function headsChoices(terms: Term[], text: string): Term[] | null {
  const opening = openingOf(terms);
  const rest = terms.slice(opening.length);
  // "Ana yemek (birini seçin)" names no food of its own.
  if (
    has(rest, 'pickOne') &&
    !has(terms, 'number', 'not', 'habit', 'sometimes') &&
    only(terms, 'food').length === 1
  )
    return onFrom(terms, term => is(term, 'pickOne'));
  if (!has(opening, 'pickOne') || holdsAmount(rest)) return null;
  const isAdvice =
    has(terms, 'food') && has(terms, 'verb') && !says(text, 'choose');
  return isAdvice ? null : terms;
}
