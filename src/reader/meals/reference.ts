import { listsFood } from '../counts/amounts';
import { type Line, lineSaying } from '../lines/line';
import { type Clock, clocksIn } from '../outline/clock';
import { type Days, daysIn } from '../outline/days';
import { noteOf } from '../rows/wording';
import { onFrom, upTo } from '../runs';
import { isMainMeal, type MealKind } from '../vocabulary/calendar';
import { hints } from '../vocabulary/cues';
import { says } from '../vocabulary/menuCues';
import {
  type FoodTerm,
  has,
  is,
  namesCountedFood,
  only,
  type Term,
} from '../words/terms';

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

/** "1 kase yoğurt + öğlenin aynısı" says the same as the other way round. */
function withReferenceFirst(terms: Term[]): Term[] {
  const at = terms.map(term => term.kind).lastIndexOf('plus');
  const last = terms.slice(at + 1);
  return at > 0 && has(last, 'same') && has(last, 'meal') && !has(last, 'food')
    ? [...last, ...terms.slice(at, at + 1), ...terms.slice(0, at)]
    : terms;
}

/** What follows "+", "yanına" or "ek olarak". */
function addedIn(terms: Term[], text: string): Term[] {
  const saysMore = (at: number): boolean =>
    is(terms[at], 'with') ||
    says(
      noteOf(terms.slice(Math.max(0, at - 1), at + 1), text).join(),
      'shared',
    );
  return has(terms, 'not', 'instead')
    ? []
    : onFrom(
        terms,
        (term, at) =>
          is(term, 'plus', 'and') ||
          (is(terms[at + 1], 'number') && saysMore(at)),
      );
}

/**
 * Reads a line that points to another meal. If it is all that its meal has, naming that meal is
 * enough, and so is "aynı". After some foods, it must say little else, or speak of the rest.
 */
export function readReference(
  line: Line,
  isAlone: boolean,
  followsFood: boolean,
): Reference | null {
  const { text } = line;
  const terms = withReferenceFirst(line.terms);
  const opening = upTo(
    terms,
    term =>
      namesCountedFood([term]) || is(term, 'plus') || term.text === 'plus',
  );
  const saysSame =
    has(opening, 'same') ||
    /^(as|see|ditto|idem|keza)$/.test(opening[0]?.text ?? '');
  const meals = only(opening, 'meal');
  const namesMeal =
    meals.some(({ meal }) => meal !== 'any') &&
    opening.length === terms.length &&
    only(terms, 'unknown').length < 3 &&
    !has(terms, 'number', 'relative', 'question');
  const refers = saysSame
    ? has(opening, 'meal', 'day') ||
      (has(opening, 'dayWord') && !listsFood(terms)) ||
      (isAlone && !has(terms, 'food'))
    : isAlone && namesMeal;
  if (
    !refers ||
    has(opening, 'not', 'clock', 'habit') ||
    (followsFood &&
      !hints(text, 'theRest') &&
      !(saysSame && namesMeal && terms.length <= 3))
  )
    return null;

  const rest = terms.slice(opening.length);
  const added = addedIn(terms, text);
  // "çorbasız"
  const lacked = terms
    .slice(0, terms.length - added.length)
    .filter(term => term.ending === 'lacking')
    .flatMap(term => only(lineSaying(term.text).terms, 'food'));
  // "Sadece ekmek 1 dilim" and "tavuk yerine 8 kaşık sebze" take the place of the foods that they name.
  const changed =
    added.length === 0 && listsFood(terms) && !has(terms, 'not', 'equals')
      ? has(rest, 'instead')
        ? onFrom(rest, term => is(term, 'instead')).slice(1)
        : onFrom(
            terms,
            (term, at) =>
              is(term, 'food') ||
              (is(term, 'number') && !is(terms[at - 1], 'meal')),
          ).filter(term => !is(term, 'close'))
      : [];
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
      lacked.length === 0 &&
      !says(text, 'differs') &&
      !namesCountedFood(terms.slice(0, terms.length - added.length)),
    without:
      has(terms, 'not') || changed.length > 0 ? only(terms, 'food') : lacked,
    added: [...added, ...changed],
    words: noteOf(line.terms, text),
  };
}
