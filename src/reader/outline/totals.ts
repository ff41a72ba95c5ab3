import { sumOf } from '../../../core/helpers/decimal.helper';
import { GROUPS } from '../../../core/schemas/basics.schema';
import { listsFood } from '../counts/amounts';
import { statedIn } from '../counts/weigh';
import { type Line, outsideBrackets } from '../lines/line';
import { type Phrase, toPhrases } from '../rows/phrases';
import { shareAmounts } from '../rows/series';
import { noteOf } from '../rows/wording';
import { cutBefore, upTo } from '../runs';
import { hints } from '../vocabulary/cues';
import { groupNamedBy, has, is, only, type Term } from '../words/terms';

import { readHeading } from './heading';
import type { Place, Total, Totals } from './place';

/** So many counts in one line are the day's, even in a sentence. */
const SURE_NUMBER = 3;

const FEWEST_CALORIES = 800;

/** No meal has so many exchanges. */
const MORE_THAN_A_MEAL = 17;

function saysPerDay(term: Term): boolean {
  return (
    is(term, 'daily') || /^gun(de| icinde| boyu| boyunca)$/.test(term.text)
  );
}

function isExchange(term: Term): boolean {
  return is(term, 'unit') && term.unit === 'exchange';
}

/** What a line calls the counts on it or below it. */
function calledBy({ terms }: Line): Totals['called'] {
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

/** "Süt (3)" has its count in brackets. Those of "Süt (yağsız): 3 (üç)" only explain. */
function withoutAsides(terms: Term[]): Term[] {
  const outside = new Set(outsideBrackets(terms));
  const hasCounts = has([...outside], 'number');
  return terms.filter(
    (term, at) =>
      outside.has(term) ||
      (!hasCounts &&
        (is(term, 'open', 'close') ||
          (is(term, 'number') && is(terms[at - 1], 'open', 'daily', 'habit')))),
  );
}

/** Without what introduces the counts ("1 günde:", "1600 kkal ("), or what leads up to one: "8 → 6", "2 + 4 = 6". */
function countsIn(terms: Term[]): Term[] {
  const lead = upTo(terms, term => is(term, 'food'));
  const kinds = lead.map(term => (saysPerDay(term) ? 'colon' : term.kind));
  const bracket =
    kinds.lastIndexOf('open') > kinds.lastIndexOf('close')
      ? kinds.lastIndexOf('open')
      : -1;
  return withoutAsides(
    terms.slice(Math.max(bracket, kinds.lastIndexOf('colon')) + 1),
  ).filter(
    (term, at, all) =>
      !saysPerDay(term) && !isReplaced(all, at) && !isReplaced(all, at - 1),
  );
}

function isReplaced(terms: Term[], at: number): boolean {
  return (
    is(terms[at], 'number') &&
    /^(→|-+>|[+=])$/.test(terms[at + 1]?.text ?? '') &&
    is(terms[at + 2], 'number')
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

/** Of several sentences, the only one that counts any group. */
function sentenceOfCounts(terms: Term[]): Term[] {
  const [first, ...others] = cutBefore(terms, (_, at) =>
    is(terms[at - 1], 'stop'),
  ).filter(sentence => has(sentence, 'number') && sentence.some(groupNamedBy));
  return first && others.length === 0 ? first : terms;
}

/** The groups and counts on a line that gives nothing else to eat. */
function totalsOn(line: Line, followsTotals = false): Total[] {
  const { text } = line;
  const terms = sentenceOfCounts(line.terms);
  if (
    !has(terms, 'food') ||
    !has(terms, 'number') ||
    has(terms, 'instead') ||
    (has(terms, 'equals') &&
      !has(terms, 'daily') &&
      terms.filter(groupNamedBy).length <= SURE_NUMBER)
  )
    return [];
  const said = noteOf(terms, text)
    .join()
    .replace(/\([^()]*\)/g, '');
  if (hints(said, 'past', 'weekly')) return [];
  const caps = hints(said, 'cap');
  const phrases = shareAmounts(toPhrases(countsIn(terms))).filter(
    ({ named, joiner, amounts }) =>
      named &&
      (caps || joiner !== 'or') &&
      amounts.some(amount => amount.number),
  );
  const counts = phrases.filter(({ named, amounts }) =>
    statedIn(amounts, named),
  );
  const endsSentence =
    followsTotals && is(terms[0], 'number') && !has(terms, 'meal', 'not');
  const prescribes =
    terms.some(saysPerDay) &&
    terms.some(isExchange) &&
    !has(terms, 'not', 'meal', 'sometimes', 'occasion');
  const isAdvice =
    (!caps &&
      !endsSentence &&
      !prescribes &&
      has(countsIn(terms), 'verb', 'not')) ||
    counts.length < phrases.length ||
    phrases.some(isNarrowed);
  // "En az 3 sebze" is no limit.
  const wordsOf = (at: number): string =>
    text.slice(
      at > 0 ? counts[at]?.start : terms[0]?.start,
      counts[at + 1]?.start ?? terms[terms.length - 1]?.end,
    );
  return isAdvice && counts.length < SURE_NUMBER
    ? []
    : counts
        .filter(
          (_, at) =>
            !hints(wordsOf(at), 'least') && !/\d\+ ?$/.test(wordsOf(at)),
        )
        .flatMap(totalIn);
}

/** Whether this line, or the run of counts that it heads, is too much for one meal. */
function startsWholeDay(line: Line, ahead: Line[]): boolean {
  const run = has(line.terms, 'food')
    ? [line]
    : upTo(ahead, next => !has(next.terms, 'food') || has(next.terms, 'meal'));
  const numbers = run.flatMap(({ terms }) =>
    terms.some(groupNamedBy) ? only(terms, 'number') : [],
  );
  if (numbers.length <= SURE_NUMBER) return false;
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
        hints(line.text, 'past') && !counts
          ? 'past'
          : isGeneralAdvice(line)
            ? null
            : (called ??
              (announces &&
              counts &&
              (has(line.terms, 'otherUnit') || line.terms.some(isExchange))
                ? 'total'
                : null)),
      counts: [],
    });
  for (const total of totals)
    outline.totals[outline.totals.length - 1]?.counts.push(total);
  if (!counts) place.section = null;
  return counts || outline.sections.length > 0;
}
