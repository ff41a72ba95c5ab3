import { statedIn } from '../counts/weigh';
import type { Line } from '../lines/line';
import { type Phrase, toPhrases } from '../rows/phrases';
import { shareAmounts } from '../rows/series';
import { upTo } from '../runs';
import { has, is, namesCountedFood } from '../words/terms';

import { readHeading } from './heading';
import type { Place, Total } from './place';

/** So many counts in one line are the day's, even in a sentence. */
const SURE_NUMBER = 3;

/** Whether a line says that what it gives is for the whole day: "Günlük", "Toplam". */
function announcesTotals({ terms }: Line): boolean {
  const lead = upTo(terms, term => is(term, 'number'));
  return (
    has(lead, 'total', 'daily') || lead.some(term => term.text === 'gunde')
  );
}

function totalIn({ named, amounts }: Phrase): Total[] {
  const numbered = amounts.filter(({ number, unit }) => number && !unit);
  const stated = statedIn(amounts, named);
  const { number } = stated ?? {};
  // Several bare numbers after a group are its nutrients.
  if (
    !named?.food.group ||
    !number ||
    number.upTo ||
    (numbered.length > 1 && !stated?.unit)
  )
    return [];
  return [
    {
      group: named.food.group,
      label: named.term.text,
      count: number.value,
      doubtful: number.doubtful,
    },
  ];
}

/** "Yıldızlı meyveler" are not the whole group. */
function isNarrowed({ words, named }: Phrase): boolean {
  return words.some(
    word => is(word, 'unknown') && word.end + 1 === named?.term.start,
  );
}

/** The groups and counts on a line that gives nothing else to eat. */
function totalsOn({ terms }: Line): Total[] {
  if (
    !has(terms, 'food') ||
    !has(terms, 'number') ||
    has(terms, 'equals', 'instead')
  )
    return [];
  const phrases = shareAmounts(toPhrases(terms)).filter(
    ({ named, joiner, amounts }) =>
      named && joiner !== 'or' && amounts.some(amount => amount.number),
  );
  const totals = phrases.flatMap(totalIn);
  const isAdvice =
    has(terms, 'verb', 'not') ||
    terms.some(term => term.text === 'en az') ||
    totals.length < phrases.length ||
    phrases.some(isNarrowed);
  return isAdvice && totals.length < SURE_NUMBER ? [] : totals;
}

/** Counts are the day's totals where a line or its title says so, or where they stand above the first meal. */
export function takeTotals(
  place: Place,
  line: Line,
  next: Line | undefined,
): boolean {
  const announces = announcesTotals(line);
  if (!announces && !place.inTotals && place.outline.sections.length > 0)
    return false;
  const totals = totalsOn(line);
  const goOn = (): boolean =>
    !!next && totalsOn(next).length > 0 && !readHeading(next);
  if (
    totals.length > 0 &&
    (announces || place.inTotals || totals.length >= SURE_NUMBER || goOn())
  ) {
    for (const total of totals) place.outline.totals.push(total);
    place.inTotals = true;
    return true;
  }
  // "Sebze: serbest" can stand among the totals.
  place.inTotals =
    (place.inTotals || (announces && !namesCountedFood(line.terms))) && goOn();
  if (place.inTotals) place.section = null;
  return place.inTotals && place.outline.sections.length > 0;
}
