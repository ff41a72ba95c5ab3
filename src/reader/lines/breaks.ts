import { holdsAmount } from '../counts/amounts';
import { onFrom, upTo } from '../runs';
import { readTerms } from '../words/readTerms';
import {
  has,
  is,
  isMark,
  namesCountedFood,
  only,
  type Term,
} from '../words/terms';

import type { Line } from './line';

const SHORTEST_WRAPPED_PROSE = 50;

export const HYPHEN = /\p{L}-$/u;

function isSeparator(term: Term | undefined): boolean {
  return isMark(term) || is(term, 'or', 'and', 'with');
}

/** "… 2 ince" and "… veya" cannot end a line. */
function dangles(terms: Term[], next: Term[]): boolean {
  if (terms.length === 1 || is(terms[terms.length - 1], 'question'))
    return false;
  if (is(terms[terms.length - 1], 'or', 'and', 'plus')) return true;
  const tail = upTo(
    [...terms].reverse(),
    term => isSeparator(term) || is(term, 'meal'),
  ).reverse();
  const before = terms[terms.length - tail.length - 1];
  // "Sabah, 340 kcal, P 19 g" weighs a nutrient.
  if (
    has(terms, 'otherUnit') &&
    !has(terms, 'food') &&
    /^gr?$/.test(tail[tail.length - 1]?.text ?? '')
  )
    return false;
  if (
    !holdsAmount(tail) ||
    only(tail, 'number').length > 2 ||
    has(tail, 'food', 'option', 'dayWord', 'verb') ||
    is(next[0], 'number')
  )
    return false;
  if (
    (is(before, 'dash', 'slash') &&
      !(
        is(next[0], 'food', 'unit', 'size') &&
        has(terms, 'colon') &&
        has(terms, 'meal')
      )) ||
    (is(before, 'meal') && !has(tail, 'unit', 'size'))
  )
    return false;

  // After "Ekmek: 2 dilim", or before "Peynir 30 g", the next line starts afresh.
  // "Çay, 2 dilim" is no amount of tea.
  const isLater =
    has(terms, 'and', 'with', 'participle', 'plus', 'comma') &&
    (!has(next, 'number') || has(next, 'comma'));
  const foodLeads = is(
    terms.find(
      term =>
        (isLater ? namesCountedFood([term]) : is(term, 'food')) ||
        holdsAmount([term]),
    ),
    'food',
  );
  if (
    foodLeads &&
    (only(terms, 'food').length < 2 ||
      (has(next, 'not') &&
        !has(next, 'number') &&
        is(next[next.length - 1], 'stop')) ||
      has(terms, 'colon', 'cell') ||
      (is(next[0], 'food') &&
        holdsAmount(next) &&
        !has(
          onFrom(next, term => is(term, 'number')),
          'food',
        ) &&
        is(
          next.filter(term => !is(term, 'number', 'otherUnit')).pop(),
          'unit',
          'size',
        )))
  )
    return false;
  return (
    has(next, 'comma') ||
    !holdsAmount(
      upTo(next, term => is(term, 'plus', 'or', 'and', 'open', 'meal')),
    )
  );
}

/** "… sebze" and "yemeği" are one name. */
function splitsName(line: Line, next: Line): boolean {
  const [last, first] = [line.terms[line.terms.length - 1], next.terms[0]];
  if (
    !last ||
    !first ||
    isMark(last) ||
    isMark(first) ||
    is(first, 'number', 'or', 'ordinal', 'code')
  )
    return false;
  const before = line.text.slice(last.start, last.end);
  const [term] = readTerms({
    text: `${before} ${next.text.slice(first.start, first.end)}`,
    doubts: [],
  });
  return (
    is(term, 'food', 'unit', 'meal') &&
    term.end > before.length &&
    (first.kind !== 'food' || first.ending === 'owned' || first.text === 'suyu')
  );
}

/** In small letters, "dilim ekmek" and "kadar et" can't start a line, nor "ekmek" after "kızarmış". */
function leansBack(terms: Term[], next: Term[]): boolean {
  const [last, first] = [terms[terms.length - 1], next[0]];
  if (has(terms.slice(-3), 'meal')) return false;
  if (is(first, 'unit', 'otherUnit')) return is(last, 'number', 'size');
  if (is(first, 'measured')) return is(last, 'unit', 'food');
  return (
    is(first, 'food') &&
    is(last, 'cooked', 'ingredient') &&
    isSeparator(terms[terms.length - 2]) &&
    !is(terms[terms.length - 2], 'comma', 'dash')
  );
}

function unclosed(terms: Term[]): number {
  return only(terms, 'open').length - only(terms, 'close').length;
}

export function breaksBracket(line: Line, next: Line): boolean {
  // On its own, "1)" reads as a line's number.
  const closes =
    (next.terms.length === 1 && is(next.terms[0], 'ordinal')) ||
    unclosed(next.terms) < 0;
  return closes && unclosed(line.terms) > 0;
}

/** Whether the words on each side of a line break show that it falls inside a phrase. */
export function breaksPhrase(line: Line, next: Line): boolean {
  const { terms } = line;
  if (breaksBracket(line, next)) return true;
  if (
    HYPHEN.test(line.text) &&
    (is(terms[terms.length - 2], 'unknown') ||
      (/^\s*\p{Ll}/u.test(next.text) && !is(terms[terms.length - 2], 'meal')))
  )
    return true;
  const [last, first] = [terms[terms.length - 1], next.terms[0]];
  if (/^\s*\p{Ll}/u.test(next.text) && leansBack(terms, next.terms))
    return true;
  if (
    has(terms, 'food') &&
    (is(last, 'slash') || (is(first, 'slash') && has(next.terms, 'number')))
  )
    return true;
  const endsSentence =
    line.text.length > SHORTEST_WRAPPED_PROSE &&
    !isMark(last) &&
    is(first, 'verb', 'not') &&
    next.terms.length < 3;
  return endsSentence || dangles(terms, next.terms) || splitsName(line, next);
}
