import { fold } from '../../../core/helpers/text.helper';
import type { MealKind } from '../vocabulary/calendar';
import { readTerms } from '../words/readTerms';
import { remembering } from '../words/remembering';
import {
  has,
  is,
  isMark,
  type Kind,
  namesCountedFood,
  only,
  type Term,
} from '../words/terms';

import { runsOf } from './geometry';
import { type Phrase, textOf } from './phrases';

type Text = Pick<Phrase, 'words'>;

const TIME = /^\W*(saat|time|\d\d?[:.]\d\d)[\W\d]*$/i;
const PAGE_TITLE = /^(ogun|meal) (plan|liste|program)/;
const LONGEST_LABEL = 5;
const DAY_ORDER: MealKind[] = [
  'breakfast',
  'midMorning',
  'lunch',
  'afternoon',
  'dinner',
  'night',
];

/** Every gutter that is tried asks again about the same phrases. */
const termsIn = remembering(text =>
  readTerms({ text, doubts: [] }).filter(term => !isMark(term)),
);
const termsOf = (text: Text): Term[] => termsIn(textOf(text));

function opensWith(text: Text, ...kinds: Kind[]): boolean {
  return is(
    termsOf(text).find(term => !is(term, 'number', 'ordinal')),
    ...kinds,
  );
}

const namesMeal = (text: Text): boolean =>
  opensWith(text, 'meal') && !PAGE_TITLE.test(fold(textOf(text)));
const namesOption = (text: Text): boolean => opensWith(text, 'option');
export const namesFood = (text: Text): boolean => has(termsOf(text), 'food');
export const isUnknown = (text: Text): boolean => has(termsOf(text), 'unknown');
export const namesTime = (text: Text): boolean => TIME.test(textOf(text));

export function namesDay(text: Text): boolean {
  return (
    text.words.length <= LONGEST_LABEL &&
    opensWith(text, 'day', 'dayWord') &&
    !has(termsOf(text), 'food')
  );
}

/** "Ara" over "Öğün" is one heading, though each could name a meal, and so is "Öğle ve" over "Akşam". */
export function namesOneMeal(text: Text): boolean {
  const terms = termsOf(text);
  return (
    terms.filter(
      (term, at) => is(term, 'meal') && !is(terms[at - 1], 'and', 'or'),
    ).length === 1
  );
}

export function isHeading(text: Text): boolean {
  return namesMeal(text) || namesDay(text);
}

/** A meal with an unknown name still shows by its time. A sentence may only happen to open with one. */
export function opensSection(text: Text): boolean {
  const isSentence = has(termsOf(withoutRemark(text)), 'food', 'same', 'verb');
  if (isHeading(text))
    return !isSentence || /^.{3,25}[:–-] /.test(textOf(text));
  return (
    !isSentence &&
    text.words.length <= LONGEST_LABEL &&
    /\d[:.][0-5][05]\b/.test(textOf(text))
  );
}

export function isLabel(text: Text): boolean {
  return isHeading(text) || namesTime(text) || namesOption(text);
}

/** A title or a column's name may stand among them, but a food would make it running text. */
export function areLabels(lines: Text[]): boolean {
  const column = runsOf(
    lines,
    (line, above) => !isHeading(line) && isInBrackets(wordsOf(above)),
  )
    .map(wordsOf)
    .map(withoutRemark);
  const labels = column.filter(
    text => isLabel(text) && !isWholeRow(text),
  ).length;
  return (
    labels > 0.6 * column.length ||
    (labels > 1 && !column.slice(column.findIndex(isLabel)).some(namesFood))
  );
}

const wordsOf = (lines: Text[]): Text => ({
  words: lines.flatMap(({ words }) => words),
});

/** Whether a bracket is still open at its end. */
export const isInBrackets = (text: Text): boolean =>
  /\([^)]*$/.test(textOf(text));

/** "Öğle (3 et, 2 ekmek)" is a label, whatever its brackets hold. */
export function withoutRemark(text: Text): Text {
  const start = text.words.findIndex(word => word.text.startsWith('('));
  return start > 0 && isHeading(text) && /^[^)]*\)?:?$/.test(textOf(text))
    ? { words: text.words.slice(0, start) }
    : text;
}

/** As against a page's header or footer. */
export function speaksOfPlan(text: Text): boolean {
  return (
    isLabel(text) || namesFood(text) || opensWith(text, 'weekWord', 'section')
  );
}

/** Whether cells side by side are the names of several days, meals or options, and no more. */
export function areTitles(cells: Text[]): boolean {
  if (cells.some(isWholeRow)) return false;
  const bare = cells.filter(
    cell =>
      cell.words.length <= LONGEST_LABEL &&
      !has(termsOf(cell), 'food', 'same', 'verb'),
  );
  return [namesDay, namesMeal, namesOption].some(
    test => bare.filter(test).length >= Math.max(2, cells.length / 2),
  );
}

/** Where in the day a heading's meal falls; null for one that could be at any time. */
export function placeInDay(text: Text): number | null {
  const [named] = only(termsOf(text), 'meal');
  const place = DAY_ORDER.findIndex(meal => meal === named?.meal);
  return place >= 0 && namesMeal(text) ? place : null;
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

/** A short line with a food and no amount, or with a measure and no food. */
export function isHalfARow(text: Text): boolean {
  const terms = termsOf(text);
  if (text.words.length > LONGEST_LABEL || isLabel(text)) return false;
  return namesCountedFood(terms)
    ? !has(terms, 'number')
    : opensWithAmount(text) && !has(terms, 'food');
}

/** Text that stops at a comma, an "or", an open bracket or a sentence's first word. */
export function isOpenEnded(text: Text): boolean {
  const terms = termsOf(text);
  return (
    /([,+/=]|\([^)]*|(, |\+ ?)\d+)$/.test(textOf(text)) ||
    is(terms[terms.length - 1], 'or', 'and', 'with') ||
    /\p{L}{4}\. \p{Lu}\p{Ll}+$/u.test(textOf(text))
  );
}
