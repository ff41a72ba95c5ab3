import { holdsAmount } from '../counts/amounts';
import { onFrom, upTo } from '../runs';
import { readTerms } from '../words/readTerms';
import { has, is, isMark, only, type Term } from '../words/terms';

import { cutOut, joinUp, type Line, lineOf } from './line';

const LONGEST_JOIN = 400;
const SHORTEST_WRAPPED_PROSE = 50;

const HYPHEN = /\p{L}-$/u;

function isSeparator(term: Term | undefined): boolean {
  return isMark(term) || is(term, 'or', 'and', 'with');
}

/** "… 2 ince" and "… veya" cannot end a line. */
function dangles(terms: Term[], next: Term[]): boolean {
  if (terms.length === 1 || is(terms[terms.length - 1], 'question'))
    return false;
  if (is(terms[terms.length - 1], 'or', 'and', 'plus')) return true;
  const tail = upTo(
    [...terms].reverse(),
    term => isSeparator(term) || is(term, 'meal'),
  ).reverse();
  const before = terms[terms.length - tail.length - 1];
  if (
    !holdsAmount(tail) ||
    has(tail, 'food', 'option', 'dayWord', 'verb') ||
    is(next[0], 'number')
  )
    return false;
  if (
    is(before, 'dash', 'slash') ||
    (is(before, 'meal') && !has(tail, 'unit', 'size'))
  )
    return false;

  // After "Ekmek: 2 dilim", or before "Peynir 30 g", the next line starts afresh.
  const foodLeads = is(
    terms.find(term => is(term, 'food') || holdsAmount([term])),
    'food',
  );
  if (
    foodLeads &&
    (only(terms, 'food').length < 2 ||
      has(terms, 'colon', 'cell') ||
      (is(next[0], 'food') &&
        holdsAmount(next) &&
        !has(
          onFrom(next, term => is(term, 'number')),
          'food',
        ) &&
        is(
          next.filter(term => !is(term, 'number', 'otherUnit')).pop(),
          'unit',
          'size',
        )))
  )
    return false;
  return (
    has(next, 'comma') ||
    !holdsAmount(
      upTo(next, term => is(term, 'plus', 'or', 'and', 'open', 'meal')),
    )
  );
}

/** "… sebze" and "yemeği" are one name. */
function splitsName(line: Line, next: Line): boolean {
  const [last, first] = [line.terms[line.terms.length - 1], next.terms[0]];
  if (!last || !first || isMark(last) || is(first, 'number', 'or'))
    return false;
  const before = line.text.slice(last.start, last.end);
  const [term] = readTerms({
    text: `${before} ${next.text.slice(first.start, first.end)}`,
    doubts: [],
  });
  return (
    is(term, 'food', 'unit', 'meal') &&
    term.end > before.length &&
    (first.kind !== 'food' || first.ending === 'owned' || first.text === 'suyu')
  );
}

function wraps(line: Line, next: Line): boolean {
  const { terms } = line;
  if (
    line.text.length + next.text.length > LONGEST_JOIN ||
    line.isRemark !== next.isRemark
  )
    return false;
  const start = next.terms.findIndex(term => term.kind !== 'cell');
  const words = next.terms.slice(start);
  if (is(words[0], 'meal', 'day', 'option', 'ordinal') || has(words, 'cell'))
    return false;
  const unclosed = (some: Term[]): number =>
    only(some, 'open').length - only(some, 'close').length;
  if (unclosed(terms) > 0 && unclosed(words) < 0) return true;
  // A table copied a cell to a line: "Peynir", then "30 g".
  const isOnlyAmount =
    words.every(term => is(term, 'number', 'unit', 'size', 'measured')) &&
    holdsAmount(words);
  if (isOnlyAmount && (words.length > 1 || !has(terms, 'number')))
    return is(only(terms, 'food', 'number')[0], 'food');
  const isBracket =
    is(words[0], 'open') &&
    words.findIndex(term => is(term, 'close')) === words.length - 1;
  if (isBracket) return holdsAmount(words) && has(terms, 'food');
  if (HYPHEN.test(line.text) && is(terms[terms.length - 2], 'unknown'))
    return true;
  const endsSentence =
    line.text.length > SHORTEST_WRAPPED_PROSE &&
    !isMark(terms[terms.length - 1]) &&
    is(words[0], 'verb', 'not') &&
    words.length < 3;
  return (
    endsSentence ||
    dangles(terms, words) ||
    splitsName(line, { ...next, terms: words })
  );
}

/** Joins the lines that a page's edge broke. */
export function rewrap(lines: Line[]): Line[] {
  const whole: Line[] = [];
  for (const line of lines) {
    const last = whole[whole.length - 1];
    if (last && wraps(last, line)) {
      const unindented = cutOut(line, line.text.search(/\S/));
      const joined = HYPHEN.test(last.text)
        ? joinUp([cutOut(last, 0, last.text.length - 1), unindented], '')
        : joinUp([last, unindented], ' ');
      const more = {
        source: `${last.source} ${line.source}`,
        isRemark: last.isRemark,
        followsGap: last.followsGap,
        flag: last.flag,
      };
      whole[whole.length - 1] = lineOf(joined, more);
    } else whole.push(line);
  }
  return whole;
}
