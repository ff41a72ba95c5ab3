import { onFrom } from '../runs';
import { isMainMeal } from '../vocabulary/calendar';
import { groupNamedBy, has, is, isMark, only, type Term } from '../words/terms';

import {
  isTime,
  isValue,
  namesDay,
  namesGroup,
  namesMeal,
  namesTotal,
} from './cells';
import { cutOut, joinUp, type Line, lineOf } from './line';

const MOST_COLUMNS = 16;

function runOf(
  lines: Line[],
  from: number,
  fits: (line: Line) => boolean,
): Line[] {
  const ahead = lines.slice(from, from + MOST_COLUMNS);
  const end = ahead.findIndex(line => !fits(line));
  return end < 0 ? ahead : ahead.slice(0, end);
}

function stackedRows(lines: Line[], at: number): Line[][] {
  if (
    has(lines[at]?.terms ?? [], 'number', 'unit') &&
    !has(lines[at]?.terms ?? [], 'meal')
  )
    return [];
  const [heads, labels] = namesMeal(lines[at + 1] ?? (lines[at] as Line))
    ? [namesMeal, namesGroup]
    : [namesGroup, namesMeal];
  const header = runOf(
    lines,
    at,
    line =>
      heads(line) ||
      namesTotal(line) ||
      (line.terms.length === 1 && has(line.terms, 'clock')),
  );
  if (header.filter(heads).length < 3) return [];
  const rows = [header];
  for (let next = at + header.length; ;) {
    const label = lines[next];
    const values = runOf(
      lines,
      next + 1,
      line =>
        isTime(line) ||
        (isValue(line) &&
          line.terms.every(term => isMark(term) || term.kind === 'number')),
    );
    if (!label || !(labels(label) || namesTotal(label)) || values.length === 0)
      return rows.length > 2 ? rows : [];
    rows.push([label, ...values]);
    next += 1 + values.length;
  }
}

/** A week's table, a cell to a line: its headings, then each label with one line for each of them. */
function stackedMenus(lines: Line[], at: number): Line[][] {
  const [heads, labels] = namesDay(lines[at] as Line)
    ? [namesDay, namesMeal]
    : [namesMeal, namesDay];
  const header = runOf(lines, at, line => heads(line) && !labels(line));
  if (header.length < 3) return [];
  const rows = [header];
  for (let next = at + header.length; ; next += 1 + header.length) {
    const label = lines[next];
    if (!label || !labels(label)) return rows.length > 2 ? rows : [];
    const cells = runOf(lines, next + 1, line => !labels(line));
    if (cells.length < header.length) return [];
    rows.push([label, ...cells.slice(0, header.length)]);
  }
}

/** A grid copied out of a PDF comes a cell to a line. Empty cells are lost, so its rows are only spaced. */
export function restack(lines: Line[]): Line[] {
  const whole: Line[] = [];
  for (let at = 0; at < lines.length;) {
    const grid = stackedRows(lines, at);
    const rows = grid.length > 0 ? grid : stackedMenus(lines, at);
    if (rows.length === 0) whole.push(lines[at++] as Line);
    for (const row of rows) {
      whole.push(lineOf(joinUp(row, rows === grid ? ' ' : '\t')));
      at += row.length;
    }
  }
  return whole;
}

/** Where a second heading starts, in "KAHVALTI 08:00 ÖĞLE 12:30". */
function secondHeadingIn({ terms, text }: Line): Term | undefined {
  if (
    terms.length > 8 ||
    !terms.every(term => is(term, 'meal', 'number', 'open', 'close')) ||
    text.includes('  ')
  )
    return undefined;
  const [first, second, third] = only(terms, 'meal');
  const areMain = [first, second].every(term => term && isMainMeal(term.meal));
  return !third &&
    first?.meal !== second?.meal &&
    (areMain || only(terms, 'number').length === 2)
    ? second
    : undefined;
}

/** Two columns can be run together with only a space between them. Where a line parts is then a guess. */
export function withColumnsParted(lines: Line[]): Line[] {
  let inColumns = false;
  return lines.map(line => {
    const heading = secondHeadingIn(line);
    inColumns =
      !!heading ||
      (inColumns &&
        has(line.terms, 'food') &&
        !has(line.terms, 'meal') &&
        !groupNamedBy(line.terms[0]));
    if (!inColumns) return line;
    const second =
      heading ??
      onFrom(line.terms, term => is(term, 'food')).find(term =>
        is(term, 'number'),
      );
    const cut = second?.start ?? line.text.length;
    return lineOf(joinUp([cutOut(line, 0, cut), cutOut(line, cut)], '\t'), {
      flag: 'unclearPlace',
    });
  });
}
