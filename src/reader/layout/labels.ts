import { readTerms } from '../words/readTerms';
import { has, is, isMark, type Kind, type Term } from '../words/terms';

import { type Phrase, textOf } from './phrases';

type Text = Pick<Phrase, 'words'>;

const TIME = /^\W*(saat|time|\d\d?[:.]\d\d)[\W\d]*$/i;
const LONGEST_LABEL = 5;

function termsOf(text: Text): Term[] {
  return readTerms({ text: textOf(text), doubts: [] }).filter(
    term => !isMark(term),
  );
}

function opensWith(text: Text, ...kinds: Kind[]): boolean {
  return is(
    termsOf(text).find(term => !is(term, 'number', 'ordinal')),
    ...kinds,
  );
}

export const namesMeal = (text: Text): boolean => opensWith(text, 'meal');
export const namesOption = (text: Text): boolean => opensWith(text, 'option');
export const namesTime = (text: Text): boolean => TIME.test(textOf(text));

export function namesDay(text: Text): boolean {
  return (
    text.words.length <= LONGEST_LABEL &&
    opensWith(text, 'day', 'dayWord') &&
    !has(termsOf(text), 'food')
  );
}

export function isHeading(text: Text): boolean {
  return namesMeal(text) || namesDay(text);
}

export function isLabel(text: Text): boolean {
  return isHeading(text) || namesTime(text);
}

/** A count or a dash, as the cells of a grid hold. */
export function isFigure(text: Text): boolean {
  return !/\p{L}{2}/u.test(textOf(text)) && !namesTime(text);
}

export function opensWithAmount(text: Text): boolean {
  return is(termsOf(text)[0], 'number');
}

/** "2 dilim ekmek", as against a food or an amount alone. */
export function isWholeRow(text: Text): boolean {
  const terms = termsOf(text);
  return has(terms, 'number') && has(terms, 'food');
}

/** Text that stops at a comma, an "or" or an open bracket. */
export function isOpenEnded(text: Text): boolean {
  const terms = termsOf(text);
  return (
    /([,+/=]|\([^)]*|(, |\+ ?)\d+)$/.test(textOf(text)) ||
    is(terms[terms.length - 1], 'or', 'and', 'with')
  );
}
