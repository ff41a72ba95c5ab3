import { sumOf } from '../../../core/helpers/decimal.helper';
import { holdsAmount } from '../counts/amounts';
import { upTo, onFrom } from '../runs';
import {
  groupNamedBy,
  has,
  is,
  only,
  type Term,
  namesCountedFood,
} from '../words/terms';

import { breaksBracket, breaksPhrase, HYPHEN } from './breaks';
import { CLOCK, isAmount, isBareFood, NO_CELL } from './cells';
import { cutOut, joinUp, type Line, reworded } from './line';
import { withSideLabelsWhole } from './sideLabels';

const LONGEST_JOIN = 400;
const NARROWEST_PAGE = 18;
/** Letters differ in width, so a full line may have fewer than the longest. */
const FULL = 0.85;

/** Recognition often gives an İ as a small i. */
const CAPITAL = /^[^\p{L}\d]*[il]?\p{Lu}/u;
const BULLETED = /^\s{0,12}(?:[^\p{L}\d\s([|/½¼¾"“]|(?:\d\.)?\d\d?[.)] |o )/u;

/** A wrapped cell goes on under empty ones. */
function withoutIndent(line: Line): Line {
  const [first] = line.terms;
  return is(first, 'cell')
    ? reworded(line, cutOut(line, line.text.search(/[^\s|]|$/)))
    : line;
}

/** Where a list's meals have capitals, one in small letters is only a word of a sentence. */
function opensMeal({ terms, text }: Line, hasCapitals: boolean): boolean {
  const lead = upTo(terms, term => is(term, 'food', 'close'));
  if (lead.some(term => CLOCK.test(term.text))) return true;
  return CAPITAL.test(text)
    ? has(lead, 'meal')
    : is(lead[lead[0]?.text === '[' ? 1 : 0], 'meal') &&
        (!hasCapitals || has(lead, 'colon'));
}

function mayGoOn(line: Line, next: Line): boolean {
  return (
    line.text.length + next.text.length <= LONGEST_JOIN &&
    line.isRemark === next.isRemark &&
    (!is(next.terms[0], 'day', 'daily', 'option', 'ordinal') ||
      breaksBracket(line, next)) &&
    !has(next.terms, 'cell')
  );
}

/** "Peynir", then "30 g" or "(1 et)". Under several foods, a bracket of several groups is their sum. */
function measuresAbove(line: Line, below: Line, above: Term[]): boolean {
  const [terms, next] = [line.terms, below.terms];
  if (
    isAmount(below) ||
    (next.length === 2 && is(next[1], 'otherUnit') && !has(terms, 'number'))
  )
    return (
      (has(next, 'unit', 'size') || !has(terms, 'number')) &&
      is(
        only(terms, 'food', 'number').find(({ text }) => !CLOCK.test(text)),
        'food',
      )
    );
  if (is(next[0], 'number') && is(next[1], 'unit', 'size'))
    return isBareFood(line) && !has(next, 'food', 'unknown', 'verb');
  const isBracket =
    is(next[0], 'open') &&
    next.findIndex(term => is(term, 'close')) === next.length - 1;
  const isLoneFood =
    !has(above, 'food') || is(above[above.length - 1], 'close');
  return (
    isBracket &&
    holdsAmount(next) &&
    !(is(next[1], 'or') && has(next, 'comma', 'plus')) &&
    has(terms, 'food') &&
    (next.filter(groupNamedBy).length < 2 || isLoneFood)
  );
}

/** "Ceviz, 2 adet" is whole, in whatever case the next line starts. */
function endsInItsAmount(terms: Term[]): boolean {
  const amount = onFrom(terms, term => is(term, 'number'));
  return (
    has(terms, 'food') &&
    !has(amount, 'food') &&
    is(amount[amount.length - 1], 'unit') &&
    namesCountedFood(terms)
  );
}

/** On a page that breaks its lines, whether a full line goes on in the next. */
function runsOn(line: Line, next: Line): boolean {
  const last = line.terms[line.terms.length - 1];
  const isBulleted = BULLETED.test(line.source);
  if (next.followsGap || is(last, 'stop', 'colon', 'question')) return false;
  if (/^\s*\+ /.test(next.source))
    return has(line.terms, 'plus') && !isBulleted;
  if (
    BULLETED.test(next.source) ||
    has(next.terms.slice(0, 3), 'colon') ||
    (next.terms.length === 1 && is(next.terms[0], 'or'))
  )
    return false;
  // Joined to a whole food, advice would take it along into the notes.
  if (
    is(last, 'food', 'with', 'close') &&
    has(next.terms, 'verb', 'not', 'question') &&
    !has(next.terms, 'number')
  )
    return false;
  if (is(last, 'comma', 'with', 'dash')) return true;
  if (endsInItsAmount(line.terms)) return false;
  return is(next.terms[0], 'number')
    ? isBulleted ||
        (has(line.terms.slice(0, 4), 'meal') && has(line.terms, 'food'))
    : /^\s*[\p{Ll}([]/u.test(next.text) ||
        (is(next.terms[0], 'or') && !/\p{Ll}/u.test(next.text)) ||
        is(last, 'participle', 'ingredient');
}

/** For each line, whether a page's edge ended it. None did unless one that fills the width is clearly broken. */
function fullLines(lines: Line[]): boolean[] {
  const width = lines.reduce(
    (widest, { text, terms }) =>
      has(terms, 'food') && has(terms, 'number')
        ? Math.max(widest, text.length)
        : widest,
    NARROWEST_PAGE,
  );
  const isFull = lines.map(({ text }, at) => {
    const [word = ''] = /\S+/.exec(lines[at + 1]?.text ?? '') ?? [];
    return text.length + 1 + word.length > width * FULL;
  });
  const proofs = lines.map((line, at) => {
    const next =
      isFull[at] && lines[at + 1] && withoutIndent(lines[at + 1] as Line);
    if (
      !next ||
      !has(line.terms, 'number') ||
      !mayGoOn(line, next) ||
      opensMeal(next, false)
    )
      return 0;
    const endsInComma =
      is(line.terms[0], 'meal') &&
      is(line.terms[line.terms.length - 1], 'comma');
    if (endsInComma || breaksPhrase(line, next)) return 1;
    // One line that has no bullet may only be a remark.
    return BULLETED.test(line.source) &&
      /^ {0,3}\p{Ll}/u.test(next.source) &&
      runsOn(line, next)
      ? 0.5
      : 0;
  });
  return sumOf(proofs, proof => proof) >= 1 ? isFull : [];
}

function joined(line: Line, next: Line): Line {
  // Taken for a bullet, a leading "+" was blanked.
  const rest = /^\s*\+ /.test(next.source)
    ? { ...next, text: next.text.replace(/^\s\s/, '+ ') }
    : cutOut(next, next.text.search(/\S/));
  const both = HYPHEN.test(line.text)
    ? joinUp([cutOut(line, 0, line.text.length - 1), rest], '')
    : joinUp([line, rest], ' ');
  return {
    ...reworded(line, both),
    source: `${line.source} ${next.source.trimStart()}`,
    flag: line.flag ?? next.flag,
  };
}

/** Where amounts have lines of their own, whether they stand over their foods: each has one below it. */
function amountsLead(lines: Line[]): boolean {
  const amounts = [...lines.keys()].filter(at => isAmount(lines[at] as Line));
  return (
    amounts.length > 2 &&
    amounts.every(at => isBareFood(lines[at + 1] ?? NO_CELL))
  );
}

/** Under a heading or a whole row, a lone "2" counts the food below it. */
function countsBelow({ terms }: Line, next: Line): boolean {
  return (
    terms.length === 1 &&
    is(terms[0], 'number') &&
    terms[0].text.length < 4 &&
    has(next.terms, 'food') &&
    !has(next.terms, 'number', 'verb')
  );
}

/** Two foods that each have a bullet. */
function areItems(...lines: Line[]): boolean {
  return lines.every(
    ({ source, terms }) =>
      BULLETED.test(source) &&
      has(terms, 'food', 'unknown') &&
      !is(terms[terms.length - 1], 'or', 'slash', 'plus', 'and', 'dash'),
  );
}

/** Joins the lines that a page's edge or a table's cells broke. */
export function rewrap(written: Line[]): Line[] {
  const lines = withSideLabelsWhole(written);
  const isFull = fullLines(lines);
  const hasCapitals =
    lines.filter(
      ({ terms, text }) => is(terms[0], 'meal') && CAPITAL.test(text),
    ).length > 2;
  const isAmountFirst = amountsLead(lines);
  const whole: Line[] = [];
  lines.forEach((line, at) => {
    const last = whole[whole.length - 1];
    const next = withoutIndent(line);
    const goesOn =
      last &&
      mayGoOn(last, next) &&
      !opensMeal(next, hasCapitals) &&
      !(isAmountFirst && isAmount(next)) &&
      (measuresAbove(last, next, whole[whole.length - 2]?.terms ?? []) ||
        countsBelow(last, next) ||
        (breaksPhrase(last, next) && !areItems(last, next)) ||
        (isFull[at - 1] && runsOn(last, next)));
    if (goesOn) whole[whole.length - 1] = joined(last, next);
    else whole.push(line);
  });
  return whole;
}
