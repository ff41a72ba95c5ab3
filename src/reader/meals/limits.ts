import type { Group } from '../../../core/schemas/basics.schema';
import { statedIn } from '../counts/weigh';
import type { Line } from '../lines/line';
import { toPhrases } from '../rows/phrases';
import { shareAmounts } from '../rows/series';
import { has, is } from '../words/terms';

/** `label` tells apart the totals that add up to one group: bread, and pulses. */
export type Total = { group: Group; label: string; count: number };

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
    has(terms, 'equals', 'instead')
  )
    return [];
  const phrases = shareAmounts(toPhrases(terms)).filter(
    phrase =>
      phrase.named &&
      phrase.joiner !== 'or' &&
      phrase.amounts.some(amount => amount.number),
  );
  const totals = phrases
    .filter(
      phrase =>
        statedIn(phrase.amounts, phrase.named) &&
        phrase.amounts.filter(({ number }) => number).length === 1,
    )
    .flatMap(({ named, amounts }): Total[] => {
      const number = amounts.find(amount => amount.number)?.number;
      return named?.food.group && number && !number.upTo
        ? [
            {
              group: named.food.group,
              label: named.term.text,
              count: number.value,
            },
          ]
        : [];
    });
  const isAdvice =
    totals.length < 3 &&
    (has(terms, 'verb', 'not') ||
      terms.some(term => term.text === 'en az') ||
      totals.length < phrases.length);
  return isAdvice ? [] : totals;
}
