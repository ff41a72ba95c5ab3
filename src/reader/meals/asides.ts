import { fold } from '../../../core/helpers/text.helper';
import { GROUPS } from '../../../core/schemas/basics.schema';
import { listsFood } from '../counts/amounts';
import { type Line, lineSaying, outsideBrackets } from '../lines/line';
import { headsTable, mayBeTitle } from '../outline/titles';
import { rowsIn, type Slot } from '../rows/row';
import { noteOf } from '../rows/wording';
import { upTo } from '../runs';
import { MADE_OF } from '../vocabulary/menuCues';
import {
  type FoodTerm,
  groupNamedBy,
  has,
  is,
  isMark,
  only,
  type Term,
} from '../words/terms';

import type { Entry } from './body';
import { nestingOf } from './nesting';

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
    is(term, 'instead', 'open', 'comma', 'plus', 'stop', 'dash'),
  );
  const word = terms[before.length];
  const foods = only(before, 'food');
  if (!is(word, 'instead') || (listsFood(before) && word.text !== 'yerine'))
    return false;
  return above
    .slice(-2 * GROUPS.length)
    .some(
      ({ slots }) =>
        (foods.length === 0 && !has(before, 'unknown')) ||
        (foods.length === 1 && before[0]?.text === '1' && !has(before, 'or')) ||
        slots.slice(0, GROUPS.length).some(slot => isAmong(slot, foods)),
    );
}

/** Under a group's count, "1 et = 30 g tavuk" and "Ekmeğin birini çorba olarak alın" say how to eat it. */
export function explainsCount(terms: Term[], above: Entry[]): boolean {
  const [first, second] = terms;
  const defined =
    first?.text === '1' && terms.slice(2, 4).some(({ text }) => text === '=');
  const group = groupNamedBy(
    defined ? second : is(second, 'pickOne') ? first : undefined,
  );
  return (
    !!group &&
    above
      .slice(-2 * GROUPS.length)
      .some(
        ({ slots, line }) =>
          !line?.text.includes('=') &&
          rowsIn(slots.slice(0, GROUPS.length)).some(
            row => row.group === group,
          ),
      )
  );
}

/** "Çorba unsuz", under a measured soup, is no second soup. A line marked ✘ names what not to eat. */
export function describesAbove(
  { slots, terms = [], line }: Entry,
  above: Entry[],
): boolean {
  if (slots.length === 0 || has(terms, 'number', 'unit')) return false;
  const measured = above
    .slice(-2 * GROUPS.length)
    .flatMap(entry => entry.slots.slice(0, GROUPS.length));
  return (
    /^\s{0,12}[✘✗❌🚫⛔]/u.test(line?.source ?? '') ||
    (terms.length > 1 &&
      above.slice(-2 * GROUPS.length).every(({ lead }) => !lead) &&
      measured.some(slot => isAmong(slot, only(terms.slice(0, 1), 'food'))))
  );
}

/** A name with no amount, if the next line measures its food: "Nohutlu salata" over "8 kaşık nohut", "Tost" over "2 dilim ekmek". */
export function titleOver(
  { slots, line }: Entry,
  above: Entry | undefined,
): string | undefined {
  const [slot, ...more] = above?.slots ?? [];
  const title = slot?.length === 1 ? slot[0]?.[0]?.[0] : undefined;
  const first = slots[0]?.[0]?.[0]?.[0];
  if (
    !title ||
    more.length > 0 ||
    !above?.line ||
    !line ||
    above.line.flag === 'missingAmount'
  )
    return undefined;
  const hasAmount = has(above.terms ?? [], 'number');
  if (!first?.amountText || (hasAmount && title.flagReason !== 'mixedDish'))
    return undefined;
  const isOver =
    is(above.terms?.[above.terms.length - 1], 'colon') ||
    (nestingOf(line).indent > nestingOf(above.line).indent + 1 &&
      !above.isOnHeading &&
      !is(above.line.terms[0], 'cell'));
  // A dish with an amount is a title only where it is plainly set over its recipe.
  if (hasAmount && !isOver) return undefined;

  const [words = ''] = noteOf(above.terms ?? [], above.line.text);
  const [dish, food] = [fold(words), fold(first.name)];
  const isTitle =
    (title.foodId !== null && title.foodId === first.foodId) ||
    (title.group === first.group &&
      only(above.terms ?? [], 'food').some(
        term => groupNamedBy(term) && term.text === dish,
      ) &&
      title.group !== 'bread') ||
    [...foodWordsIn(dish)].some(word => foodWordsIn(food).has(word)) ||
    MADE_OF.some(([dishes, foods]) => dishes.test(dish) && foods.test(food)) ||
    isOver;
  return isTitle ? words : undefined;
}

/** The foods that a name's words are, each taken alone: "mercimek çorbası" has "çorba". */
function foodWordsIn(name: string): Set<string> {
  const { terms } = lineSaying(name.replace(/ /g, ', '));
  return new Set(only(terms, 'food', 'ingredient').map(term => term.text));
}
