import { holdsAmount } from '../counts/amounts';
import { readTerms } from '../words/readTerms';
import {
  has,
  is,
  isMark,
  namesCountedFood,
  only,
  type Term,
} from '../words/terms';

import { cutOut, joinUp, type Line, lineOf } from './line';

const LONGEST_JOIN = 400;
const SHORTEST_WRAPPED_PROSE = 50;
const LONGEST_LINE_OF_ONE_MEAL = 20;
const HYPHEN = /\p{L}-$/u;

/** "… 2 ince" and "… veya" cannot end a line. */
function dangles(terms: Term[], next: Term[]): boolean {
  const last = terms[terms.length - 1];
  if (terms.length === 1) return false;
  if (is(last, 'or', 'and', 'plus')) return true;
  const kinds = terms.map(term =>
    isMark(term) || is(term, 'or', 'and', 'with') ? 'mark' : term.kind,
  );
  const tail = terms.slice(kinds.lastIndexOf('mark') + 1);
  if (
    !holdsAmount(tail) ||
    has(tail, 'food', 'meal', 'option', 'dayWord', 'verb') ||
    is(next[0], 'number')
  )
    return false;
  // After "Ekmek: 2 dilim" the next line starts afresh.
  const foodsLead = is(
    only(terms, 'food', 'number').find(
      term => term.kind === 'food' || holdsAmount([term]),
    ),
    'food',
  );
  const nextFoodLeads =
    holdsAmount(
      next.slice(
        0,
        next.findIndex(term => is(term, 'plus', 'or', 'and', 'open')) >>> 0,
      ),
    ) && !has(next, 'comma');
  return (
    !nextFoodLeads &&
    !(foodsLead && only(terms, 'food').length < 2) &&
    !is(terms[terms.length - tail.length - 1], 'dash', 'slash') &&
    !(foodsLead && has(terms, 'colon', 'cell'))
  );
}

/** "… sebze" and "yemeği" are one name. */
function splitsName(line: Line, next: Line): boolean {
  const [last, first] = [line.terms[line.terms.length - 1], next.terms[0]];
  if (!last || !first || isMark(last) || is(first, 'number')) return false;
  const before = line.text.slice(last.start, last.end);
  const [term] = readTerms({
    text: `${before} ${next.text.slice(first.start, first.end)}`,
    doubts: [],
  });
  return (
    is(term, 'food', 'unit') &&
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
        flag: last.flag,
      };
      whole[whole.length - 1] = lineOf(joined, more);
    } else whole.push(line);
  }
  return whole;
}

/** Whether a meal's name in the middle of a line starts that meal: "… 2 dilim ekmek. Öğle: 3 köfte". */
function startsMeal(terms: Term[], at: number): boolean {
  const [before, term] = [terms[at - 1], terms[at]];
  const isTime =
    term?.text === 'saat'
      ? is(terms[at + 1], 'number')
      : /^\d\d?[:.][0-5][05]$/.test(term?.text ?? '');
  if (isTime)
    return (
      !is(before, 'number', 'clock') &&
      holdsAmount(terms.slice(at + 1, at + 5)) &&
      namesCountedFood(terms.slice(at, at + 9))
    );
  if (!is(term, 'meal') || is(before, 'meal', 'same') || term.meal === 'any')
    return false;
  const ahead = terms.slice(at + 1, at + 9);
  const [after] = ahead.filter(next => !is(next, 'meal', 'clock', 'filler'));
  if (is(after, 'colon')) return true;
  const opens = is(after, 'number', 'open', 'dash') || is(before, 'stop');
  return (
    opens &&
    has(ahead, 'number') &&
    namesCountedFood(ahead) &&
    !has(ahead, 'not')
  );
}

/** Gives each meal of a running text a line of its own. */
export function splitAtMeals(line: Line): Line[] {
  const starts = [0];
  let [depth, sawFood] = [0, false];
  line.terms.forEach((term, at) => {
    depth = Math.max(
      0,
      depth + Number(is(term, 'open')) - Number(is(term, 'close')),
    );
    sawFood ||=
      is(term, 'food', 'verb') ||
      (at > 0 &&
        is(term, 'unknown') &&
        line.terms.length > LONGEST_LINE_OF_ONE_MEAL &&
        is(line.terms[0], 'unknown'));
    if (!sawFood || depth > 0 || !startsMeal(line.terms, at)) return;
    starts.push(is(line.terms[at - 1], 'ordinal') ? at - 1 : at);
    sawFood = false;
  });
  return starts.map((from, at) => ({
    ...line,
    terms: line.terms.slice(from, starts[at + 1]),
  }));
}
