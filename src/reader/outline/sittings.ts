import type { Line } from '../lines/line';
import { noteOf, tidy } from '../rows/wording';
import { onFrom, upTo } from '../runs';
import type { MealKind } from '../vocabulary/calendar';
import { has, is, isMark, only, type Term, type TermOf } from '../words/terms';

import { asRead, type Clock, clockAt } from './clock';

export type Sitting = {
  /** Empty for a meal that has only a time. */
  name: string;
  kind: MealKind;
  /** The same for two headings that name the same meal. */
  key: string;
  clock: Clock | null;
};

/** In minutes. Two times closer than this are one snack's earliest and latest. */
const SHORTEST_WAIT = 90;

/** Times, calories and days are no part of a name; "İftardan 2 saat sonra" is one whole. */
function isNamePart(head: Term[], at: number, kind: MealKind): boolean {
  const term = head[at];
  if (!term || isMark(term) || clockAt(head, at)) return false;
  const isRelative = has(head.slice(at, at + 3), 'relative');
  if (is(term, 'clock', 'otherUnit')) return isRelative;
  if (is(term, 'number', 'ordinal'))
    return (
      isRelative ||
      ((kind === 'snack' || kind === 'any') &&
        Number.isInteger(term.value) &&
        !is(head[at + 1], 'otherUnit'))
    );
  if (is(term, 'am', 'pm')) return !is(head[at - 1], 'number');
  return is(term, 'unknown')
    ? term.text.length > 2
    : !is(term, 'code', 'day', 'pickOne', 'option');
}

function nameAround(
  core: Term,
  head: Term[],
  kind: MealKind,
  text: string,
): string {
  let [from, to] = [head.indexOf(core), head.indexOf(core)];
  while (isNamePart(head, from - 1, kind)) from--;
  while (isNamePart(head, to + 1, kind)) to++;
  while (is(head[to], 'filler')) to--;
  if (head[from]?.text === 'for') from++;
  return tidy(text.slice(head[from]?.start, head[to]?.end));
}

/** "Sabah arası" is not breakfast, though "Öğle arası" may be lunch. */
function isBreak(head: Term[]): boolean {
  return head.some(
    (term, at) => is(head[at - 1], 'meal') && /^arasi(nda)?$/.test(term.text),
  );
}

/** "Öğle ile akşam arası" */
function isBetween(head: Term[]): boolean {
  return (
    only(head, 'meal').length > 1 &&
    (isBreak(head) ||
      head.some(
        (term, at) => term.text === 'between' && is(head[at + 1], 'meal'),
      ))
  );
}

function kindOf(meals: TermOf<'meal'>[], head: Term[]): MealKind {
  const kinds = meals.map(term => term.meal);
  if (isBetween(head) || (isBreak(head) && kinds[0] === 'breakfast'))
    return 'snack';
  if (kinds.includes('snack') || has(head, 'relative'))
    return (
      kinds.find(kind => kind === 'afternoon' || kind === 'night') ?? 'snack'
    );
  return kinds.filter(kind => kind !== 'any').pop() ?? 'any';
}

/** "Öğle ve akşam", as against "İkindi / ara öğün". */
function namesSeveral(meals: TermOf<'meal'>[], head: Term[]): boolean {
  const kinds = new Set(meals.map(term => term.meal));
  const areDistinct =
    kinds.size === meals.length && !kinds.has('snack') && !kinds.has('waking');
  const isBrunch =
    kinds.size === 2 && kinds.has('breakfast') && kinds.has('lunch');
  return (
    meals.length > 1 &&
    areDistinct &&
    !isBetween(head) &&
    (isBrunch
      ? has(head, 'and')
      : has(
          head.slice(0, head.indexOf(meals[meals.length - 1] as Term)),
          'and',
          'dash',
          'slash',
          'comma',
          'plus',
        ) ||
        (kinds.has('lunch') && kinds.has('dinner') && !has(head, 'relative')))
  );
}

/** "Öğün saati: 08:00" and "Zaman: 08:00" name nothing. */
function isTimeLabel(head: Term[]): boolean {
  const label = upTo(head, term => is(term, 'number')).filter(
    term => !isMark(term),
  );
  return /^((ogun|meal) (saati|time)|zaman)$/.test(
    label.map(term => term.text).join(' '),
  );
}

/** Lunch is one meal by any name. "Sabah" and "Kahvaltı" may be two, and so may dinner and supper. */
function keyOf({ meal, text }: TermOf<'meal'>): string {
  return meal === 'lunch' ? meal : text.replace(/ (yemegi|ogunu)$/, '');
}

/** The meals that a heading opens: one, or several that share a menu. */
export function sittingsIn(
  head: Term[],
  written: Clock[],
  line: Line,
): Sitting[] {
  const { text } = line;
  const clocks = written.map(clock => asRead(clock, line));
  const meals = only(head, 'meal').filter(
    term => !clockAt(head, head.indexOf(term)),
  );
  const named = meals.filter(term => term.meal !== 'any');
  if (
    namesSeveral(named, head) ||
    (named.length > 2 && named.length === clocks.length)
  )
    return named.map((term, at) => ({
      name: text.slice(term.start, term.end),
      kind: term.meal,
      key: keyOf(term),
      clock: clocks[at] ?? null,
    }));

  const kind = kindOf(meals, head);
  const core =
    named[0] ??
    meals[0] ??
    head.find(
      (term, at) =>
        is(term, 'unknown', 'relative') && isNamePart(head, at, kind),
    );
  const name = isBetween(head)
    ? noteOf(only(head, 'meal', 'clock', 'unknown'), text).join()
    : core && !isTimeLabel(head)
      ? nameAround(core, head, kind, text)
      : '';
  const key = meals.map(keyOf).join(' ') + (isBreak(head) ? ' break' : '');
  const times =
    clocks.length > 1 &&
    Math.abs((clocks[1]?.minutes ?? 0) - (clocks[0]?.minutes ?? 0)) >=
      SHORTEST_WAIT &&
    !has(head, 'or') &&
    (kind === 'snack' || (!name && has(head, 'and', 'comma')))
      ? clocks
      : [clocks[0] ?? null];
  return times.map(clock => ({ name, kind, key, clock }));
}

/** A meal that is called by whatever words stand beside its time. */
export function unusualSitting(
  label: Term[],
  [clock]: Clock[],
  line: Line,
): Sitting {
  const times = label.filter(
    (term, at) => is(term, 'am', 'pm') || clockAt(label, at),
  );
  const name = upTo(
    onFrom(
      label,
      term =>
        !times.includes(term) &&
        !isMark(term) &&
        !is(term, 'clock', 'same', 'ordinal'),
    ),
    term => times.includes(term) || is(term, 'colon', 'cell', 'open', 'close'),
  );
  return {
    name: noteOf(name, line.text).join(),
    kind: 'any',
    key: '',
    clock: clock ? asRead(clock, line) : null,
  };
}
