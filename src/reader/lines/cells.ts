import { holdsAmount } from '../counts/amounts';
import { has, is, isMark, namesCountedFood, only } from '../words/terms';
import type { Span } from '../words/tokens';

import {
  cutOut,
  type Line,
  lineOf,
  lineSaying,
  onceEach,
  outsideBrackets,
} from './line';

/** Its span is its place on the line, for tables that are laid out with spaces. */
export type Cell = Line & Span;

/** The lines that say what a table says, and the place of the first line after it. */
export type Unfolded = { lines: Line[]; next: number };

export const NO_CELL: Cell = { ...lineSaying(''), start: 0, end: 0 };

export const CLOCK = /^\d\d?[:.]\d\d$/;
export const DITTO = /^\s*(?:["“”〃]|''|-?\/\/-?|" ")\s*$/;

export const MOST_COLUMNS = 40;
const LONGEST_ROW = 4000;

export function cellAt(line: Line, start: number, end: number): Cell {
  const { source, flag } = line;
  return Object.assign(lineOf(cutOut(line, start, end), { source, flag }), {
    start,
    end,
  });
}

function split(
  line: Line,
  separator: RegExp,
  from = 0,
  to = line.text.length,
): Cell[] {
  const cells: Cell[] = [];
  let start = from;
  for (const { index, 0: found } of line.text
    .slice(from, to)
    .matchAll(separator)) {
    cells.push(cellAt(line, start, from + index));
    start = from + index + found.length;
  }
  return [...cells, cellAt(line, start, to)];
}

/** Whether tabs, pipes or semicolons mark every cell, the empty ones too. */
export function isRuled({ text }: Line): boolean {
  return /[\t|]|;.*;/.test(text);
}

/** Spelled out, since this runs for most lines and a spread is slower. */
function wholeCell({
  text,
  doubts,
  terms,
  source,
  isRemark,
  followsGap,
  flag,
}: Line): Cell {
  return {
    text,
    doubts,
    terms,
    source,
    isRemark,
    followsGap,
    flag,
    start: 0,
    end: text.length,
  };
}

function splitRow(line: Line): Cell[] {
  const { text } = line;
  if (text.length > LONGEST_ROW || !/[\t|;]|^\s|\s\s|\.{3}/.test(text))
    return [wholeCell(line)];
  if (text.includes('\t')) return split(line, /\t/g);
  const [from, to] = [
    text.length - text.trimStart().length,
    text.trimEnd().length,
  ];
  if (text.includes('|'))
    return split(
      line,
      /\|/g,
      from + Number(/[|[]/.test(text.charAt(from))),
      to - Number(/[|\]]/.test(text.charAt(to - 1))),
    );
  return isRuled(line)
    ? split(line, /;/g)
    : split(line, / ?\.{3,} ?|\s{2,}/g, from, to);
}

export const cellsOf = onceEach(splitRow);

/** Puts each cell of a spaced row under the nearest heading, whether set left, right or centred. */
export function alignUnder(header: Cell[], cells: Cell[]): Cell[] | null {
  const row = header.map(() => NO_CELL);
  for (const cell of cells) {
    const distances = header.map(({ start, end }) => {
      const [left, right] = [start - cell.start, end - cell.end];
      return Math.min(...[left, right, (left + right) / 2].map(Math.abs));
    });
    const column = distances.indexOf(Math.min(...distances));
    if (row[column] !== NO_CELL) return null;
    row[column] = cell;
  }
  return row;
}

export function isBlank(cell: Line): boolean {
  return cell.terms.every(isMark);
}

export function namesMeal({ terms }: Line): boolean {
  if (!has(terms, 'meal') || has(terms, 'food')) return false;
  const [meal, ...others] = only(terms, 'meal');
  return (
    (meal?.text !== 'ogun' && meal?.text !== 'meal') ||
    others.length > 0 ||
    has(terms, 'ordinal', 'number')
  );
}

export function isTime({ terms }: Line): boolean {
  if (has(terms, 'food')) return false;
  const at = terms.findIndex(term => !isMark(term) && !is(term, 'clock'));
  const [first, second] = [terms[at], terms[at + 1]];
  return is(first, 'number')
    ? CLOCK.test(first.text) || is(second, 'am', 'pm')
    : first?.text === 'noon';
}

export function namesDay({ terms }: Line): boolean {
  return (
    !has(terms, 'food') &&
    (has(terms, 'day') ||
      (has(terms, 'dayWord') && has(terms, 'ordinal', 'number')))
  );
}

/** A bracket may say what one exchange is: "Süt (1 su bardağı)". */
export function namesGroup({ terms }: Line): boolean {
  return namesCountedFood(terms) && !holdsAmount(outsideBrackets(terms));
}

export function namesTotal({ terms }: Line): boolean {
  return (
    !has(terms, 'food', 'meal', 'otherUnit') &&
    terms.some(
      term =>
        is(term, 'total', 'daily') ||
        (is(term, 'unit') && term.unit === 'exchange'),
    )
  );
}

export function isValue(cell: Line): boolean {
  return (
    isBlank(cell) ||
    /^(.{0,3}|none)$/i.test(cell.text.replace(/"/g, '').trim()) ||
    is(
      cell.terms.find(term => !isMark(term)),
      'number',
      'times',
    )
  );
}

export function numbersRows({ terms, text }: Line): boolean {
  return (
    text.trim() === '#' || terms.some(term => /^(no|sira|sn)$/.test(term.text))
  );
}

/** "2 ince dilim (50 g)", with no food. */
export function isAmount(line: Line): boolean {
  const { terms } = line;
  return (
    is(terms[0], 'number', 'unit', 'size', 'times', 'column') &&
    terms.every(
      term =>
        isMark(term) ||
        is(
          term,
          'number',
          'unit',
          'size',
          'measured',
          'otherUnit',
          'times',
          'column',
        ),
    ) &&
    holdsAmount(terms) &&
    !isTime(line)
  );
}

export function isBareFood({ terms }: Line): boolean {
  return has(terms, 'food') && !has(terms, 'number', 'meal', 'verb');
}

/** "30 g" is no count of exchanges. */
export function isMeasure({ terms }: Line): boolean {
  return (
    has(terms, 'number') &&
    terms.some(term => is(term, 'unit') && !/exchange|portion/.test(term.unit))
  );
}
