import type { Line } from '../lines/line';
import { type Clock, clocksIn } from '../outline/clock';
import { type Days, daysIn } from '../outline/days';
import { noteOf } from '../rows/wording';
import { onFrom, upTo } from '../runs';
import { isMainMeal, type MealKind } from '../vocabulary/calendar';
import { hints } from '../vocabulary/cues';
import { type FoodTerm, has, is, namesCountedFood, only } from '../words/terms';

/** "Öğle yemeğinin aynısı". It is `exact` unless the line goes on to change something. */
export type Reference = {
  kind: MealKind | null;
  /** Which of that kind: 2 for "2. ara öğün". */
  nth: number | null;
  /** The main meal before a snack: "sabahki ara öğün". */
  after: MealKind | null;
  clock: Clock | null;
  days: Days | null;
  exact: boolean;
  /** The foods that it leaves out. */
  without: FoodTerm[];
  added: Line['terms'];
  words: string[];
};

/**
 * Reads a line that points to another meal. If it is all that its meal has, naming that meal is
 * enough, and so is "aynı". After some foods, it must speak of the rest.
 */
export function readReference(
  { terms, text }: Line,
  isAlone: boolean,
  followsFood: boolean,
): Reference | null {
  const opening = upTo(
    terms,
    term =>
      namesCountedFood([term]) || is(term, 'plus') || term.text === 'plus',
  );
  const saysSame =
    has(opening, 'same') || /^(as|see)$/.test(opening[0]?.text ?? '');
  const meals = only(opening, 'meal');
  const namesMeal =
    meals.some(({ meal }) => meal !== 'any') &&
    opening.length === terms.length &&
    !has(terms, 'number', 'relative');
  const refers = saysSame
    ? has(opening, 'meal', 'day', 'dayWord') || (isAlone && !has(terms, 'food'))
    : isAlone && namesMeal;
  if (
    !refers ||
    has(opening, 'not', 'clock', 'habit') ||
    (followsFood && !hints(text, 'theRest'))
  )
    return null;

  const added = has(terms, 'not', 'instead')
    ? []
    : onFrom(terms, term => is(term, 'plus', 'and'));
  const kinds = meals.map(term => term.meal);
  const [clock = null] = clocksIn(opening, opening.length);
  const isFirst = opening.some(term => /^(ilk|first)\b/.test(term.text));
  const number =
    has(opening, 'dayWord') || clock
      ? undefined
      : opening.find(
          (term, at) => is(term, 'ordinal') || is(opening[at - 1], 'meal'),
        );
  return {
    kind: kinds.includes('snack') ? 'snack' : (kinds[0] ?? null),
    nth: isFirst ? 1 : is(number, 'ordinal', 'number') ? number.value : null,
    after: kinds.includes('snack') ? (kinds.find(isMainMeal) ?? null) : null,
    clock,
    days: daysIn(opening),
    exact:
      (saysSame || terms.length === 1 || has(terms, 'pickOne')) &&
      !followsFood &&
      !namesCountedFood(terms.slice(0, terms.length - added.length)),
    without: has(terms, 'not') ? only(terms, 'food') : [],
    added,
    words: noteOf(terms, text),
  };
}
