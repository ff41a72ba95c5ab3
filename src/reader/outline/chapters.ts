import { holdsAmount, listsFood } from '../counts/amounts';
import type { Line } from '../lines/line';
import { noteOf } from '../rows/wording';
import { onFrom, upTo } from '../runs';
import { hints } from '../vocabulary/cues';
import {
  groupNamedBy,
  has,
  is,
  isMark,
  namesCountedFood,
  only,
} from '../words/terms';

import { isExchange } from './dayCounts';
import { prominenceOf } from './dress';
import { readHeading } from './heading';
import { followsFoods, LONGEST_TITLE, type Place } from './place';
import { isMeasured } from './shapes';
import { titleIn } from './titles';

/** Of calories, or grams of a nutrient. */
const FEWEST_A_DAY = 100;

function isGroupTitle({ terms }: Line): boolean {
  const words = terms.filter(term => !isMark(term) && !is(term, 'ordinal'));
  const saysGroup = words.some(
    term => is(term, 'group', 'section') || isExchange(term),
  );
  return (
    !!groupNamedBy(words[0]) &&
    saysGroup &&
    (!holdsAmount(terms) || has(terms, 'otherUnit')) &&
    !has(terms, 'free', 'not')
  );
}

/** "Bir porsiyon meyve ölçüleri" */
function titlesOnePortion({ terms }: Line): boolean {
  return (
    is(upTo(terms, isMark).slice(-1)[0], 'section') &&
    only(terms, 'number').every(({ value }) => value === 1)
  );
}

/** Before a heading or another count, "meyve değişimi" is a row that has lost its number. */
function opensTable(next: Line): boolean {
  const isCount = next.terms.length <= 3 && next.terms.some(isExchange);
  return !isCount && !readHeading(next);
}

/** "Yasaklar" and "Süt değişimi" end the plan, though a meal may list its foods under such group titles. */
function isKnownTitle(
  line: Line,
  next: Line | undefined,
  { section, headed }: Place,
): boolean {
  if (!has(line.terms, 'section', 'recipe', 'group', 'unit')) return false;
  const words = upTo(line.terms, term => is(term, 'open')).filter(
    term => !isMark(term),
  );
  if (
    !section ||
    words.length > LONGEST_TITLE ||
    (holdsAmount(words) && !titlesOnePortion(line)) ||
    has(words, 'pickOne')
  )
    return false;
  const [first] = section.lines;
  if (isGroupTitle(line))
    return (
      !!next &&
      opensTable(next) &&
      !!first &&
      !groupNamedBy(first.terms.find(term => !isMark(term)))
    );
  // A meal of a plan may be given as a recipe.
  if (has(words, 'recipe'))
    return (
      headed.size < 2 ||
      section.lines
        .slice(0, LONGEST_TITLE)
        .some(({ terms }) => listsFood(terms))
    );
  // Right under a heading, "Yiyecekler:" opens the meal's own foods.
  if (
    !first &&
    next &&
    listsFood(next.terms) &&
    !has(next.terms, 'verb', 'meal', 'relative')
  )
    return false;
  const title = onFrom(words, term => is(term, 'section'));
  return title.length > 0 && !has(title, 'food', 'verb', 'not', 'free');
}

/** A title on one of a booklet's usual subjects. Between two meals, it must also look like one. */
function namesSubject(line: Line, place: Place): boolean {
  if (isMeasured(line) || !followsFoods(place)) return false;
  const title = titleIn(line.terms);
  if (title.length > LONGEST_TITLE || listsFood(title)) return false;
  const text = noteOf(title, line.text).join();
  const isLast = !place.hasMealsBelow;
  const standsOut =
    prominenceOf(line, place.dress) > 0 ||
    (isLast && !has(title, 'verb', 'food'));
  const sumsUp =
    isLast &&
    !has(line.terms, 'food') &&
    (has(title, 'total') ||
      (title.length === 1 &&
        only(line.terms, 'number').some(({ value }) => value >= FEWEST_A_DAY) &&
        hints(text, 'nutrient')));
  return standsOut && (sumsUp || hints(text, 'chapter', 'lesson'));
}

/** Whether the last meal has been followed by a title of any kind. */
export function isPastPlan({ section, hasMealsBelow, dress }: Place): boolean {
  const lines = section?.lines.slice(-LONGEST_TITLE) ?? [];
  return (
    !hasMealsBelow &&
    onFrom(lines, ({ terms }) => has(terms, 'food')).some(
      line =>
        !namesCountedFood(line.terms) &&
        !has(line.terms, 'verb') &&
        prominenceOf(line, dress) > 0,
    )
  );
}

/** Whether a line closes the meal above it, and opens none. */
export function endsMeal(
  line: Line,
  next: Line | undefined,
  place: Place,
): boolean {
  return isKnownTitle(line, next, place) || namesSubject(line, place);
}
