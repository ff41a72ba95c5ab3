import type { Group } from '../../../core/schemas/basics.schema';
import type { Line } from '../lines/line';
import { toPhrases } from '../rows/phrases';
import { shareAmounts } from '../rows/series';
import { isCount } from '../rows/servings';
import { has, is } from '../words/terms';

export type Total = [Group, number];

/** Whether a line says that what it gives is for the whole day: "Günlük", "Toplam". */
export function announcesTotals({ terms }: Line): boolean {
  const lead = terms.slice(
    0,
    terms.findIndex(term => is(term, 'number')) >>> 0,
  );
  return (
    has(lead, 'total', 'daily') ||
    (lead.some(term => term.text === 'gunde') && !has(terms, 'verb', 'not'))
  );
}

/** The groups and counts on a line that gives nothing else to eat. */
export function totalsOn({ terms }: Line): Total[] {
  if (
    !has(terms, 'food') ||
    !has(terms, 'number') ||
    has(terms, 'not', 'equals', 'instead')
  )
    return [];
  const phrases = shareAmounts(toPhrases(terms)).filter(
    phrase =>
      phrase.named &&
      phrase.joiner !== 'or' &&
      phrase.amounts.some(amount => amount.number),
  );
  const totals = phrases
    .filter(isCount)
    .flatMap(({ named, amounts }): Total[] => {
      const number = amounts.find(amount => amount.number)?.number;
      return named?.food.group && number && !number.upTo
        ? [[named.food.group, number.value]]
        : [];
    });
  const isAdvice =
    totals.length < 3 &&
    (has(terms, 'verb') ||
      terms.some(term => term.text === 'en az') ||
      totals.length < phrases.length);
  return isAdvice ? [] : totals;
}
