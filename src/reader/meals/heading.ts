import { holdsAmount } from '../counts/amounts';
import type { Line } from '../lines/line';
import { noteOf, tidy } from '../rows/wording';
import type { MealKind } from '../vocabulary/calendar';
import {
  has,
  is,
  isMark,
  namesCountedFood,
  only,
  type Term,
  type TermOf,
} from '../words/terms';

import { type Clock, clockAt } from './clock';
import { type Days, daysIn } from './days';

export type Sitting = {
  name: string;
  kind: MealKind;
  /** The same for two headings that name the same meal. */
  key: string;
  clock: Clock | null;
};

export type Heading = {
  /** More than one where meals share a menu: "Öğle ve akşam". */
  sittings: Sitting[];
  days: Days | null;
  /** It says that it is one of several options: "Kahvaltı 2", "Öğle (alternatif)". */
  isOption: boolean;
  /** It is part of a sentence: "Kahvaltıda 1 yumurta yiyin". */
  inProse: boolean;
  /** It is the first cell of a table's row. */
  inTable: boolean;
  notes: string[];
  rest: Term[];
};

/** A meal's heading and the lines under it. */
export type Section = { heading: Heading; days: Days | null; lines: Line[] };

const LONGEST_HEADING = 40;
const MOST_UNKNOWN_WORDS = 2;

export function isMainMeal(kind: MealKind): boolean {
  return kind === 'breakfast' || kind === 'lunch' || kind === 'dinner';
}

function belongsToHeading(terms: Term[], at: number, head: Term[]): boolean {
  const [before, term, after] = [terms[at - 1], terms[at], terms[at + 1]];
  if (is(term, 'meal'))
    return (
      !has(head, 'meal') ||
      (!has(head, 'colon') &&
        !terms.slice(at, at + 4).some(next => is(next, 'same')))
    );
  if (is(term, 'number')) {
    const countsMeal =
      is(before, 'meal', 'dash') &&
      (!after || (isMark(after) && !is(after, 'slash', 'plus')));
    return (
      clockAt(terms, at) !== null ||
      countsMeal ||
      is(after, 'clock', 'otherUnit', 'meal') ||
      /^\d\d?:\d\d$/.test(term.text)
    );
  }
  if (is(term, 'ordinal')) return !has(head, 'meal');
  if (is(term, 'same')) return is(before, 'number');
  if (is(term, 'and', 'plus', 'or', 'through'))
    return is(after, 'meal') || clockAt(terms, at + 1) !== null;
  return (
    isMark(term) ||
    is(term, 'clock', 'am', 'pm', 'relative', 'otherUnit', 'code') ||
    (is(term, 'day', 'dayWord') && !has(head, 'colon', 'cell'))
  );
}

/** Takes terms for as long as they can be part of a heading. Words it doesn't know must lead to more of it. */
function splitHead(terms: Term[]): {
  head: Term[];
  brackets: Term[][];
  rest: Term[];
} {
  const head: Term[] = [];
  const brackets: Term[][] = [];
  let end = 0;
  for (let at = 0; at < Math.min(terms.length, LONGEST_HEADING); at++) {
    const term = terms[at] as Term;
    if (is(term, 'open')) {
      const length = terms
        .slice(at, at + LONGEST_HEADING)
        .findIndex(next => is(next, 'close'));
      const inner = terms.slice(
        at + 1,
        length < 0 ? at + LONGEST_HEADING : at + length,
      );
      if (!has(head, 'meal') && has(inner, 'meal')) continue;
      if (
        (holdsAmount(inner) && namesCountedFood(inner)) ||
        (has(inner, 'same') && has(inner, 'meal', 'day'))
      )
        break;
      head.push(...terms.slice(end, at));
      brackets.push(inner);
      at += inner.length + 1;
      end = at + 1;
    } else if (
      belongsToHeading(terms, at, head) ||
      (at === terms.length - 1 && isSpare(term, head))
    ) {
      head.push(...terms.slice(end, at + 1));
      end = at + 1;
    } else if (!isSpare(term, head) || at - end >= MOST_UNKNOWN_WORDS) break;
  }
  return { head, brackets, rest: terms.slice(end) };
}

function isSpare(term: Term, head: Term[]): boolean {
  const isTitleWord =
    is(
      term,
      'unknown',
      'filler',
      'cooked',
      'pickOne',
      'sometimes',
      'occasion',
    ) ||
    (is(term, 'option') && term.ending === 'owned');
  return isTitleWord && !(has(head, 'meal') && has(head, 'colon', 'cell'));
}

function nameIn(terms: Term[], text: string): string {
  const meals = only(terms, 'meal');
  const first = terms.indexOf(meals[0] as Term);
  const isNamePart = (term: Term | undefined, at: number): boolean =>
    !!term &&
    !isMark(term) &&
    !is(term, 'code', 'day', 'pickOne', 'option') &&
    !clockAt(terms, at) &&
    !(is(term, 'clock') && term.text !== 'saat') &&
    !(term.text === 'saat' && !is(terms[at + 1], 'relative')) &&
    !(is(term, 'am', 'pm') && is(terms[at - 1], 'number')) &&
    !(
      is(term, 'number') &&
      is(terms[at + 1], 'otherUnit') &&
      !is(terms[at + 2], 'relative')
    );
  let [from, to] = [first, first];
  while (
    isNamePart(terms[from - 1], from - 1) &&
    (is(terms[from - 1], 'am', 'pm', 'ordinal', 'number') ||
      (terms[from - 1]?.text.length ?? 0) > 2)
  )
    from--;
  while (
    isNamePart(terms[to + 1], to + 1) &&
    (terms[to + 1]?.start ?? 0) - (terms[to]?.end ?? 0) < 3
  )
    to++;
  if (
    is(terms[from], 'ordinal') &&
    meals.every(({ meal }) => meal !== 'snack' && meal !== 'any') &&
    /\d/.test(terms[from]?.text ?? '')
  )
    from++;
  return tidy(text.slice(terms[from]?.start, terms[to]?.end));
}

function kindOf(meals: TermOf<'meal'>[], head: Term[]): MealKind {
  const kinds = meals.map(term => term.meal);
  const isBetween = kinds.includes('snack') || has(head, 'relative');
  const timeOfDay = kinds.find(
    kind => kind === 'afternoon' || kind === 'night',
  );
  return isBetween
    ? (timeOfDay ?? 'snack')
    : (kinds.filter(kind => kind !== 'any').pop() ?? 'any');
}

/** The starts of the times written, leaving out the end of each range. */
function clocksIn(terms: Term[], length: number): Clock[] {
  return terms.slice(0, length).flatMap((_, at) => {
    const endsRange =
      is(terms[at - 1], 'dash', 'through') &&
      is(terms[at - 2], 'number', 'am', 'pm') &&
      clockAt(terms, at - (is(terms[at - 2], 'number') ? 2 : 3));
    return (!endsRange && clockAt(terms, at)) || [];
  });
}

function sittingsIn(head: Term[], clocks: Clock[], text: string): Sitting[] {
  const meals = only(head, 'meal');
  const areDistinct =
    new Set(meals.map(term => term.meal)).size === meals.length &&
    meals.every(
      ({ meal }) => meal !== 'snack' && meal !== 'any' && meal !== 'waking',
    );
  if (
    meals.length > 1 &&
    areDistinct &&
    has(head, 'and', 'dash', 'slash', 'comma', 'plus')
  )
    return meals.map((term, at) => ({
      name: text.slice(term.start, term.end),
      kind: term.meal,
      key: term.text,
      clock: clocks[at] ?? null,
    }));
  const sitting = {
    name: nameIn(head, text),
    kind: kindOf(meals, head),
    key: meals.map(term => term.text).join(' '),
  };
  const isSeveral = sitting.kind === 'snack' && clocks.length > 1;
  return (isSeveral ? clocks : [clocks[0] ?? null]).map(clock => ({
    ...sitting,
    clock,
  }));
}

/** Reads a meal's name or time from the start of a line. A time alone gives a sitting with no name. */
export function readHeading({ terms, text }: Line): Heading | null {
  const { head, brackets, rest } = splitHead(terms);
  const clocks = clocksIn(terms, terms.length - rest.length);
  const [meal] = only(head, 'meal');
  const listsFood = namesCountedFood(rest) && holdsAmount(rest);
  const unknown = only(head, 'unknown').filter(term => term.text.length > 2);
  const heading = {
    days: daysIn(only([...head, ...brackets.flat()], 'day', 'dash')),
    isOption:
      has([...brackets.flat(), ...rest.slice(0, 2)], 'option', 'occasion') ||
      head.some((term, at) => is(term, 'number') && !clockAt(head, at)),
    inProse: false,
    inTable:
      rest.length > 0 &&
      head.some(term => is(term, 'cell') || term.text === ';'),
    notes: brackets
      .filter(inner =>
        has(
          inner,
          'unknown',
          'verb',
          'not',
          'relative',
          'food',
          'occasion',
          'sometimes',
          'pickOne',
        ),
      )
      .flatMap(inner => noteOf(inner, text)),
    rest: [
      ...only([...head, ...brackets.flat()], 'pickOne').slice(
        0,
        rest.length > 0 ? 0 : 1,
      ),
      ...rest,
    ],
  };
  if (!meal) {
    const isTime = head.some(
      term =>
        /^\d\d?[:.]\d\d$/.test(term.text) ||
        is(term, 'am', 'pm') ||
        term.text === 'saat',
    );
    const [clock] = clocks;
    return clock &&
      isTime &&
      unknown.length <= Number(listsFood) &&
      (rest.length === 0 || listsFood)
      ? { ...heading, sittings: [{ name: '', kind: 'any', key: '', clock }] }
      : null;
  }

  const lead = only(head, 'unknown', 'filler').filter(
    term => term.start < meal.start && term.text.length > 2,
  );
  const isBare = meal.ending === 'none' || meal.ending === 'owned';
  if (
    lead.length > (isBare ? 1 : 0) ||
    unknown.length > MOST_UNKNOWN_WORDS ||
    (meal.doubtful && unknown.length > 0)
  )
    return null;
  const isUnnamed = only(head, 'meal').every(term =>
    /^(ogun|meal)$/.test(term.text),
  );
  if (isUnnamed && !(isBare && has(head, 'ordinal', 'number'))) return null;
  if (
    lead.length > 0 &&
    head.some(term => is(term, 'colon') && term.start < meal.start)
  )
    return null;
  const isSet = rest.length === 0 || has(head, 'colon', 'cell');
  const isSeparated =
    clocks.length > 0 ||
    brackets.length > 0 ||
    has(head, 'dash') ||
    is(rest[0], 'open', 'option', 'ordinal');
  const tells =
    has(rest, 'verb', 'sometimes') ||
    (!isBare && only(rest, 'unknown').length > 1);
  const followsWord = /\p{L}/u.test(text.charAt((terms[0]?.start ?? 0) - 2));
  const copies = has(rest, 'same') && has(rest, 'meal', 'day');
  const forbids = has(rest.slice(0, rest.findIndex(isMark) >>> 0), 'not');
  if (!isSet && !copies && (forbids || !(listsFood || (isSeparated && !tells))))
    return null;
  return {
    ...heading,
    sittings: sittingsIn(head, clocks, text),
    inProse: !isSet && !copies && (tells || followsWord),
  };
}
