import { upTo } from '../runs';
import { groupNamedBy, has, is, isMark, only } from '../words/terms';

import { isRuled, isTime, namesGroup, namesMeal } from './cells';
import {
  cutOut,
  joinUp,
  type Line,
  lineOf,
  lineSaying,
  outsideBrackets,
} from './line';

const MOST_HEADER_LINES = 24;
const LONGEST_ROW = 120;
const LONGEST_LABEL = 6;

const CLOCK = /\d[:.]\d\d/;
const COUNT = /(?:\d\d?(?:[.,]5|½)?|1\/2|[-–—½])/.source;
const COUNTS = new RegExp(`(?:(?:^| +)${COUNT}){3,}$`);
const END_OF_ROW = new RegExp(`(?<=(?: ${COUNT}){3}) (?=\\p{L})`, 'u');

function isPieceOfHeader(line: Line): boolean {
  return (
    !isRuled(line) &&
    line.terms.length > 0 &&
    !line.text.trim().includes('  ') &&
    outsideBrackets(line.terms).every(
      term =>
        isMark(term) ||
        CLOCK.test(term.text) ||
        /^(yemegi|sayisi)$/.test(term.text) ||
        is(
          term,
          'meal',
          'food',
          'group',
          'unit',
          'clock',
          'total',
          'daily',
          'column',
          'ordinal',
          'and',
        ),
    )
  );
}

/** Whether a line starts the label of the row of counts below it: "Ekmek ve", or "Sabah" over "(08:00) 2 1 -". */
function startsLabel(above: Line, row: Line): boolean {
  const { terms, text } = above;
  if (terms.length > LONGEST_LABEL || COUNTS.test(text) || has(terms, 'cell'))
    return false;
  if (is(terms[terms.length - 1], 'and', 'comma', 'slash')) return true;
  if (has(row.terms, 'meal')) return isTime(above) && !CLOCK.test(row.text);
  return (
    !has(row.terms, 'food', 'total') &&
    (namesMeal(above) || namesGroup(above)) &&
    terms.filter(groupNamedBy).length < 2 &&
    only(terms, 'meal').length < 3
  );
}

/** A PDF breaks a grid's header and its labels wherever one of their cells wraps. */
export function withGridRowsWhole(lines: Line[]): Line[] {
  const whole: Line[] = [];
  const countsOn = (line: Line | undefined): number =>
    line &&
    line.text.length < LONGEST_ROW &&
    /[\d½–—-]/.test(line.text.slice(-1))
      ? line.text.search(COUNTS)
      : -1;
  for (const line of lines) {
    let row = line;
    const above = whole[whole.length - 1];
    if (countsOn(line) >= 0) {
      while (
        whole.length > 0 &&
        row.text.length < LONGEST_ROW &&
        startsLabel(whole[whole.length - 1] as Line, row)
      )
        row = lineOf(joinUp([...whole.splice(-1), row], ' '));
      const pieces = upTo(
        whole.slice(-MOST_HEADER_LINES).reverse(),
        piece => !isPieceOfHeader(piece),
      );
      const kind = has(row.terms, 'meal') ? 'food' : 'meal';
      if (pieces.filter(({ terms }) => has(terms, kind)).length > 2)
        whole.push(lineOf(joinUp(whole.splice(-pieces.length), ' ')));
    } else if (
      above &&
      isTime(line) &&
      countsOn(above) > 0 &&
      has(above.terms, 'meal') &&
      !CLOCK.test(above.text)
    ) {
      const cut = countsOn(above);
      row = lineOf(
        joinUp(
          [
            cutOut(above, 0, cut),
            cutOut(line, line.text.search(/\S/)),
            cutOut(above, cut),
          ],
          ' ',
        ),
      );
      whole.pop();
    }
    whole.push(row);
  }
  return whole;
}

/** A whole grid on one line: each row ends with its counts, or with two bars in Markdown. */
export function rowsOnOneLine(line: Line): Line[] {
  const { text } = line;
  if (text.length < LONGEST_ROW / 2 || line.doubts.length > 0) return [line];
  if (/\p{L} ?\| \|[ :]{0,2}---/u.test(text))
    return text.split(/(?<=\|) (?=\|)/).map(row => lineSaying(row));
  const [first = '', ...rows] = text.split(END_OF_ROW);
  if (rows.length < 2) return [line];
  const top = lineSaying(first);
  const label = only(top.terms, 'food', 'meal').pop()?.start ?? 0;
  return [first.slice(0, label), first.slice(label), ...rows].map(row =>
    lineSaying(row.trim()),
  );
}

const STRUNG =
  /^([^\d]{2,30}?(?:\d\d?[:.]\d\d\)?)?)(?::| [-–—=])? {1,12}((?:\d(?:[.,]5)?)( ?[-/+] ?)\d(?:[.,]5)?(?:\3\d(?:[.,]5)?){1,8}(?: {0,6}= ?[\d.,]{1,4})?)$/;

/** "Ekmek: 2-0-2-1", under a line that gives the order. */
export function withStrungCountsParted(lines: Line[]): Line[] {
  const rows = lines.map(
    ({ text, doubts }) => doubts.length === 0 && STRUNG.exec(text),
  );
  let inGrid = false;
  return lines.map((line, at) => {
    const [, label, counts = ''] = rows[at] || [];
    if (label)
      return inGrid
        ? lineSaying([label, ...counts.split(/[-/+=]/)].join('\t'), {
            source: line.source,
          })
        : line;
    const names = rows[at + 1]
      ? line.terms.filter(
          term =>
            groupNamedBy(term) ||
            is(term, 'total') ||
            (is(term, 'meal') && term.meal !== 'any'),
        )
      : [];
    inGrid = names.length > 2;
    return inGrid
      ? lineSaying(
          [
            '',
            ...names.map(({ start, end }) => line.text.slice(start, end)),
          ].join('\t'),
        )
      : line;
  });
}
