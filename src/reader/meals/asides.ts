import { fold } from '../../../core/helpers/text.helper';
import { GROUPS } from '../../../core/schemas/basics.schema';
import { listsFood } from '../counts/amounts';
import { type Line, outsideBrackets } from '../lines/line';
import { headsTable, mayBeTitle } from '../outline/titles';
import { firstServings, type Row, rowsIn, type Slot } from '../rows/row';
import { upTo } from '../runs';
import {
  type FoodTerm,
  has,
  is,
  isMark,
  only,
  type Term,
} from '../words/terms';

/** "Not: …" and "Dikkat! …" are remarks, whatever foods they name. */
export function isRemark([first, second]: Term[]): boolean {
  const isLabel =
    is(first, 'remark', 'section', 'subtotal', 'total') ||
    first?.text === 'not';
  return isLabel && (!second || isMark(second) || second.text === 'not');
}

/** "Çorba:" and "Ana yemek" only announce the food on the next line. */
export function announcesCourse(line: Line, next: Line | undefined): boolean {
  if (listsFood(line.terms) || has(line.terms, 'pickOne')) return false;
  const terms = outsideBrackets(line.terms);
  const isLabel =
    is(terms[terms.length - 1], 'colon') ||
    (terms.length === 1 && terms[0]?.text === 'ana yemek');
  return (
    isLabel &&
    terms.length <= 3 &&
    has(terms, 'food') &&
    !has(terms, 'number', 'or', 'dayWord') &&
    !!next &&
    listsFood(next.terms)
  );
}

/** A line of a form that was not filled in: "…… değişim meyve". */
export function isLeftBlank({ terms }: Line): boolean {
  return (
    (/^(\.{3}|…)/.test(terms[0]?.text ?? '') ||
      has(
        upTo(terms, term => !isMark(term)),
        'close',
      )) &&
    is(
      terms.find(term => !isMark(term)),
      'unit',
      'size',
    ) &&
    !has(terms, 'number')
  );
}

/** A title that the reader doesn't know, or a heading that it couldn't read. What follows may belong elsewhere. */
export function isUnknownTitle(terms: Term[]): boolean {
  return headsTable(terms) || (mayBeTitle(terms) && !has(terms, 'otherUnit'));
}

/** "Gecf: 1 süt" may be a meal's line whose name can't be read. */
export function opensWithLabel(terms: Term[]): boolean {
  const label = upTo(terms, term => is(term, 'colon'));
  return label.length < terms.length && mayBeTitle(label);
}

/** Foods that follow another meal's name, on a line that is no heading, may be that meal's. */
export function opensWithMeal(terms: Term[]): boolean {
  return upTo(terms, term => is(term, 'number', 'open')).some(
    term => is(term, 'meal') && term.ending !== 'from',
  );
}

/** Under a line of counts ("2 et, 2 ekmek"), foods of those groups show a way to eat them, and add nothing. */
export function isExample(
  [first]: Term[],
  slots: Slot[],
  above: { slots: Slot[] }[],
  isSummedUp: boolean,
): boolean {
  const counts = rowsIn(
    above
      .slice(-GROUPS.length)
      .flatMap(entry => entry.slots.slice(0, GROUPS.length)),
  );
  if (
    counts.length === 0 ||
    counts.some(row => row.countSource !== 'stated' || row.name)
  )
    return false;
  if (is(first, 'example')) return true;
  const isCovered = (row: Row): boolean =>
    row.countSource === 'worked' &&
    counts.some(({ group }) => group === row.group);
  return (
    above.length === 1 &&
    (counts.length > 1 || isSummedUp) &&
    slots.length > 0 &&
    rowsIn(slots).every(isCovered)
  );
}

/** Whether a slot's first food is one of these. */
export function isAmong(slot: Slot, foods: FoodTerm[]): boolean {
  const [row] = rowsIn([slot]);
  // The last letter may have softened: ekmek, ekmeği.
  return foods.some(({ text, food }) =>
    row?.name
      ? fold(row.name).includes(text.slice(0, Math.max(3, text.length - 1)))
      : row?.group === food.group,
  );
}

/** "Ekmek yerine 2 kaşık pilav", under a line of bread, says how to swap it. So does "1 köfte yerine …" under any food. */
export function swapsAbove(terms: Term[], above: { slots: Slot[] }[]): boolean {
  const before = upTo(terms, term =>
    is(term, 'instead', 'open', 'comma', 'plus'),
  );
  if (!is(terms[before.length], 'instead')) return false;
  const foods = only(before, 'food');
  return above
    .slice(-2 * GROUPS.length)
    .some(
      ({ slots }) =>
        foods.length === 0 ||
        (foods.length === 1 && before[0]?.text === '1' && !has(before, 'or')) ||
        slots.slice(0, GROUPS.length).some(slot => isAmong(slot, foods)),
    );
}

/** The name of a dish with no amount, if the next line measures its food: "Nohutlu salata", then "8 kaşık nohut". */
export function titleOver(
  slots: Slot[],
  above: { slots: Slot[] } | undefined,
): string | undefined {
  const [title] =
    above?.slots.length === 1 && above.slots[0]?.length === 1
      ? firstServings(above.slots).flat()
      : [];
  const [first] = firstServings(slots.slice(0, 1)).flat();
  const isTitle =
    title?.flagReason === 'missingAmount' &&
    title.foodId !== null &&
    title.foodId === first?.foodId &&
    first.amountText;
  return isTitle
    ? [title.amountText, title.name, title.note].join(' ').trim()
    : undefined;
}
