import { upTo, flattened } from '../runs';
import { has, is, isMark } from '../words/terms';

import {
  isTime,
  isValue,
  namesDay,
  namesGroup,
  namesMeal,
  namesTotal,
  NO_CELL,
} from './cells';
import { joinUp, type Line, lineOf } from './line';
import { stackedRecords } from './stackedRecords';

type Test = (line: Line) => boolean;

/** The rows of a table that came a cell to a line, and the lines that they stand for. */
export type Stack = { rows: Line[]; from: number; to: number };

const MOST_COLUMNS = 16;
const FEWEST_COLUMNS = 3;
const LONGEST_LABEL = 8;

function runOf(lines: Line[], from: number, fits: Test): Line[] {
  return upTo(lines.slice(from, from + MOST_COLUMNS), line => !fits(line));
}

function stackOf(
  rows: Line[][],
  from: number,
  separator: string,
): Stack | null {
  return rows.length > 2
    ? {
        rows: rows.map(row => lineOf(joinUp(row, separator))),
        from,
        to: from + rows.flat().length,
      }
    : null;
}

function isCount(line: Line): boolean {
  return !has(line.terms, 'food', 'meal') && isValue(line);
}

/** So many cells that end just above a line. A time or a bracket goes with the name above it. */
function cellsAbove(
  lines: Line[],
  end: number,
  width: number,
): { cells: Line[]; from: number } {
  const cells: Line[] = [];
  let from = end;
  while (cells.length < width && from > 0) {
    const [above = NO_CELL, line = NO_CELL] = [
      lines[from - 2],
      lines[from - 1],
    ];
    const goesUp = isTime(line)
      ? namesMeal(above) && !namesMeal(line) && !isTime(cells[0] ?? NO_CELL)
      : is(line.terms[0], 'open', 'group');
    cells.unshift(goesUp ? lineOf(joinUp([above, line], ' ')) : line);
    from -= goesUp ? 2 : 1;
  }
  return { cells, from };
}

/** A grid whose first label is at this line. The labels come at even steps, which give its width. */
function evenGrid(lines: Line[], at: number): Stack | null {
  const first = lines[at] as Line;
  const [labels, heads] = namesGroup(first)
    ? [namesGroup, (line: Line) => namesMeal(line) || isTime(line)]
    : [namesMeal(first) ? namesMeal : isTime, namesGroup];
  if (!labels(first)) return null;
  const holdsCounts = (from: number, step: number): boolean =>
    from + step <= lines.length &&
    lines.slice(from + 1, from + step).filter(isCount).length * 2 > step;
  if (lines.slice(at + 1, at + 6).filter(isCount).length < FEWEST_COLUMNS)
    return null;
  for (let step = FEWEST_COLUMNS + 1; step <= MOST_COLUMNS; step++) {
    const isRow = (row: number): boolean =>
      labels(lines[at + row * step] ?? NO_CELL) &&
      holdsCounts(at + row * step, step);
    if (![1, 2, 0].every(isRow)) continue;
    const lower = cellsAbove(lines, at, step - 1);
    const upper = cellsAbove(
      lines,
      lower.from - Number(is(lines[lower.from - 1]?.terms[0], 'clock')),
      step - 1,
    );
    const headers =
      !lower.cells.some(namesMeal) &&
      lower.cells.some(isTime) &&
      upper.cells.some(namesMeal)
        ? [upper, lower]
        : [lower];
    if (
      lower.cells.filter(heads).length < FEWEST_COLUMNS ||
      heads(lines[(headers[0]?.from ?? 0) - 1] ?? NO_CELL)
    )
      return null;
    const rows = headers.map(({ cells }) => [NO_CELL, ...cells]);
    let to = at;
    for (; holdsCounts(to, step); to += step) {
      const row = lines.slice(to, to + step);
      const isShifted = row.some(
        (cell, column) =>
          labels(cell) &&
          !isCount(cell) &&
          isCount(lines[at + column] ?? NO_CELL),
      );
      if (isShifted) return null;
      rows.push(row);
    }
    if (labels(lines[to] ?? NO_CELL) && isCount(lines[to + 1] ?? first))
      return null;
    return {
      rows: rows.map(row => lineOf(joinUp(row, '\t'))),
      from: headers[0]?.from ?? at,
      to,
    };
  }
  return null;
}

/** A grid whose first heading is at this line. Its empty cells were lost, so its rows are only spaced. */
function raggedGrid(lines: Line[], at: number): Stack | null {
  const [top = NO_CELL, second = top] = lines.slice(at, at + 2);
  if (has(top.terms, 'number', 'unit') && !has(top.terms, 'meal')) return null;
  const [heads, labels] = namesMeal(second)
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
  if (header.filter(heads).length < FEWEST_COLUMNS) return null;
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
      return stackOf(rows, at, ' ');
    rows.push([label, ...values]);
    next += 1 + values.length;
  }
}

/** A week's table: its headings, then each label with one line for each of them. */
function stackedMenus(lines: Line[], at: number): Stack | null {
  const [heads, labels] = namesDay(lines[at] as Line)
    ? [namesDay, namesMeal]
    : [namesMeal, namesDay];
  const header = runOf(lines, at, line => heads(line) && !labels(line));
  if (header.length < FEWEST_COLUMNS) return null;
  const rows = [header];
  for (let next = at + header.length; ; next += 1 + header.length) {
    const label = lines[next];
    if (!label || !labels(label)) return stackOf(rows, at, '\t');
    const cells = runOf(lines, next + 1, line => !labels(line));
    if (cells.length < header.length) return null;
    rows.push([label, ...cells.slice(0, header.length)]);
  }
}

function isOneCell({ terms }: Line): boolean {
  return (
    terms.length <= LONGEST_LABEL &&
    !terms.some((term, at) => at > 0 && term.kind === 'cell')
  );
}

function withStacks(
  lines: Line[],
  stackAt: (lines: Line[], at: number) => Stack | null,
): Line[] {
  const parts: Line[][] = [];
  let done = 0;
  for (let at = 0; at < lines.length; at = Math.max(at + 1, done)) {
    const stack = isOneCell(lines[at] as Line) ? stackAt(lines, at) : null;
    if (!stack || stack.from < done) continue;
    parts.push(lines.slice(done, stack.from), stack.rows);
    done = stack.to;
  }
  return flattened([...parts, lines.slice(done)]);
}

/** A table copied out of a PDF, a mail or an app comes a cell to a line. This puts its rows together. */
export function restack(lines: Line[]): Line[] {
  const hasCounts = lines.some(line => isCount(line) || isTime(line));
  const hasDays = lines.some(namesDay);
  return [
    hasCounts && evenGrid,
    hasCounts && raggedGrid,
    hasDays && stackedMenus,
    stackedRecords,
  ].reduce(
    (some, stackAt) => (stackAt ? withStacks(some, stackAt) : some),
    lines,
  );
}
