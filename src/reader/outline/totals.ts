import { sumOf } from '../../../core/helpers/decimal.helper';
import { GROUPS } from '../../../core/schemas/basics.schema';
import { listsFood } from '../counts/amounts';
import { type Line, outsideBrackets } from '../lines/line';
import { upTo } from '../runs';
import { hints } from '../vocabulary/cues';
import { groupNamedBy, has, is, only } from '../words/terms';

import { isExchange, saysPerDay, SURE_NUMBER, totalsOn } from './dayCounts';
import { readHeading } from './heading';
import type { Place, Totals } from './place';

const FEWEST_CALORIES = 800;

/** No meal has so many exchanges. */
const MORE_THAN_A_MEAL = 17;

/** What a line calls the counts on it or below it. */
function calledBy({ terms }: Line): Totals['called'] {
  if (!has(terms, 'daily', 'habit', 'dayWord', 'total')) return null;
  const beforeCount = upTo(
    terms,
    (term, at) =>
      is(term, 'number') &&
      term.value < FEWEST_CALORIES &&
      !is(terms[at + 1], 'habit'),
  );
  // Between an amount and its food, "günlük" means fresh.
  const afterFoods = upTo(outsideBrackets(terms).reverse(), term =>
    is(term, 'food'),
  );
  const isPerDay =
    [...beforeCount, ...afterFoods].some(saysPerDay) ||
    beforeCount.some(
      (term, at) => is(term, 'dayWord') && is(terms[at - 1], 'slash', 'open'),
    ) ||
    (has(afterFoods, 'dayWord') && has(afterFoods, 'slash'));
  if (isPerDay) return 'daily';
  return has(beforeCount, 'total') ? 'total' : null;
}

/** "Yetişkinler günde 3 porsiyon süt tüketmelidir" is said to anyone. */
function isGeneralAdvice({ terms }: Line): boolean {
  return (
    has(terms, 'verb') &&
    only(terms, 'unit').some(({ unit }) => unit === 'portion') &&
    is(terms[0], 'unknown')
  );
}

/** A whole day's counts are its total too where they are called exchanges, or come with calories. */
function titleOf(line: Line, isWholeDay: boolean): Totals['called'] {
  if (isGeneralAdvice(line)) return null;
  const isPrescribed =
    isWholeDay && (has(line.terms, 'otherUnit') || line.terms.some(isExchange));
  return calledBy(line) ?? (isPrescribed ? 'total' : null);
}

/** Whether this line, or the run of counts that it heads, is too much for one meal. */
function startsWholeDay(line: Line, ahead: Line[]): boolean {
  const run = has(line.terms, 'food')
    ? [line]
    : upTo(ahead, next => !has(next.terms, 'food') || has(next.terms, 'meal'));
  const groups = sumOf(run, ({ terms }) => terms.filter(groupNamedBy).length);
  const most = sumOf(run, ({ terms }) =>
    sumOf(only(terms, 'number'), ({ value }) => value || 0),
  );
  if (groups < SURE_NUMBER || most < MORE_THAN_A_MEAL) return false;
  const totals = run.flatMap(each => totalsOn(each));
  return (
    totals.length > SURE_NUMBER &&
    new Set(totals.map(total => total.label)).size === totals.length &&
    sumOf(totals, total => total.count) >= MORE_THAN_A_MEAL
  );
}

/**
 * Counts may be the day's totals where a line or its title says so, where they stand above the
 * first meal, or where they are too many for a meal.
 */
export function takeTotals(place: Place, line: Line, ahead: Line[]): boolean {
  const { outline, inTotals } = place;
  if (inTotals && line.terms.length === 0) return true;
  // The day's calories may stand between the title and the counts.
  const next = ahead.find(
    ({ terms }) =>
      terms.length > 0 &&
      (has(terms, 'food', 'meal') || !has(terms, 'otherUnit')),
  );
  if (!inTotals && !has(line.terms, 'food') && !has(next?.terms ?? [], 'food'))
    return false;
  const called = calledBy(line);
  const announces = !!called || startsWholeDay(line, ahead);
  const mayBeMeal =
    outline.sections.length > 0 ||
    outline.header.slice(-GROUPS.length).some(above => above === place.opener);
  if (line.isRemark || (!announces && !inTotals && mayBeMeal)) return false;
  const totals = totalsOn(line, inTotals && !line.followsGap);
  // In the middle of the day, "Toplam 3 ekmek" is a row of its meal.
  if (
    place.section &&
    place.hasMealsBelow &&
    totals.length === 1 &&
    !has(line.terms, 'daily')
  )
    return false;
  const goOn = (): boolean =>
    !!next && totalsOn(next).length > 0 && !readHeading(next);
  const counts =
    totals.length > 0 &&
    (announces || inTotals || totals.length >= SURE_NUMBER || goOn());
  // "Sebze: serbest" can stand among the totals.
  place.inTotals =
    counts ||
    ((inTotals
      ? has(line.terms, 'food', 'otherUnit') || announces
      : announces && !listsFood(line.terms)) &&
      goOn());
  if (!place.inTotals) return false;
  if (!inTotals || !has(line.terms, 'food', 'otherUnit') || (called && !counts))
    outline.totals.push({
      called:
        !counts && hints(line.text, 'past')
          ? 'past'
          : titleOf(line, announces && counts),
      counts: [],
    });
  for (const total of totals)
    outline.totals[outline.totals.length - 1]?.counts.push(total);
  if (!counts) place.section = null;
  return counts || outline.sections.length > 0;
}
