import { statedIn } from '../counts/weigh';
import { type Line, outsideBrackets } from '../lines/line';
import { type Phrase, toPhrases } from '../rows/phrases';
import { shareAmounts } from '../rows/series';
import { noteOf } from '../rows/wording';
import { cutBefore, upTo } from '../runs';
import { hints } from '../vocabulary/cues';
import { groupNamedBy, has, is, isFree, type Term } from '../words/terms';

import type { Total } from './place';

/** So many counts in one line are the day's, even in a sentence. */
export const SURE_NUMBER = 3;

export function saysPerDay(term: Term): boolean {
  return (
    is(term, 'daily') || /^gun(de| icinde| boyu| boyunca)$/.test(term.text)
  );
}

export function isExchange(term: Term): boolean {
  return is(term, 'unit') && term.unit === 'exchange';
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

function isReplaced(terms: Term[], at: number): boolean {
  return (
    is(terms[at], 'number') &&
    /^(→|-+>|[+=])$/.test(terms[at + 1]?.text ?? '') &&
    is(terms[at + 2], 'number')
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
export function totalsOn(line: Line, followsTotals = false): Total[] {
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
      !isFree(named.food) &&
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
