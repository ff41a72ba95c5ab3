import { holdsAmount } from '../counts/amounts';
import { has, is, isMark, only } from '../words/terms';

import { withSharesAsGrid } from './byGroup';
import {
  alignUnder,
  type Cell,
  cellsOf,
  isBlank,
  isRuled,
  isTime,
  namesMeal,
  NO_CELL,
} from './cells';
import { type Unfolded, unfoldGrid } from './grid';
import { joinUp, type Line, lineOf } from './line';
import { restack, withColumnsParted, withCommasAsTabs } from './pastedTables';

const MOST_COLUMNS = 40;

function namesDay({ terms }: Line): boolean {
  return (
    !has(terms, 'food') &&
    (has(terms, 'day') ||
      (has(terms, 'dayWord') && has(terms, 'ordinal', 'number')))
  );
}

function namesOption({ terms }: Line): boolean {
  return has(terms, 'option') && terms.length > 1 && !has(terms, 'food');
}

function rowsUnder(header: Cell[], lines: Line[], at: number): Cell[][] {
  const ruled = isRuled(lines[at] as Line);
  const rows: Cell[][] = [];
  for (let line = lines[at + 1]; line; line = lines[at + 1 + rows.length]) {
    const cells = cellsOf(line);
    const isLastOfColumn =
      !isBlank(header[0] ?? NO_CELL) &&
      is(line.terms[0], 'number') &&
      holdsAmount(line.terms);
    if (
      cells.length > MOST_COLUMNS ||
      (cells.length < 2 && !isLastOfColumn && !/^ {8}/.test(line.text))
    )
      break;
    if (cells.filter(cell => namesDay(cell) || namesMeal(cell)).length > 1)
      break;
    const row =
      ruled || cells.length >= header.length
        ? cells
        : alignUnder(header, cells);
    if (!row) break;
    rows.push(row);
  }
  return rows;
}

/** Reads a table with a column for each day, meal or option, if one starts at this line. */
function unfoldColumns(lines: Line[], at: number): Unfolded | null {
  const top = lines[at] as Line;
  if (
    only(top.terms, 'meal', 'day', 'dayWord', 'option').length < 2 ||
    has(top.terms, 'food')
  )
    return null;
  const cells = cellsOf(top);
  const heads = [namesDay, namesMeal, namesOption].find(
    test => cells.filter(test).length > 1,
  );
  if (!heads || cells.length > MOST_COLUMNS) return null;
  const rows = rowsUnder(cells, lines, at);
  const lacksCorner =
    heads(cells[0] ?? NO_CELL) &&
    rows.some(([label = NO_CELL]) => namesDay(label) || namesMeal(label));
  const header = lacksCorner ? [NO_CELL, ...cells] : cells;
  const first = header.findIndex(heads);
  const width = Math.max(
    header.length,
    ...new Set(rows.map(row => row.length)),
  );
  const columns = Array.from(
    { length: width - first },
    (_, column) => first + column,
  );
  const labelOf = (row: Cell[]): Line[] =>
    first > 0 ? [lineOf(joinUp(row.slice(0, first), ' '))] : [];

  // A row with no label goes on with the one above it.
  const bands: Cell[][][] = [];
  for (const row of rows) {
    if (
      bands.length === 0 ||
      row.slice(0, first).some(label => !isBlank(label) && !isTime(label))
    )
      bands.push([]);
    bands[bands.length - 1]?.push(row);
  }
  const under = (band: Cell[][], column: number): Line[] =>
    band.map(row => row[column] ?? NO_CELL);
  const labels = bands.map(band => band.flatMap(labelOf));
  const unfolded =
    heads === namesDay
      ? columns.flatMap(column => [
          header[column] ?? NO_CELL,
          ...bands.flatMap((band, index) => [
            ...(labels[index] ?? []),
            ...under(band, column),
          ]),
        ])
      : bands.flatMap((band, index) => [
          ...(labels[index] ?? []),
          ...columns.flatMap(column => [
            header[column] ?? NO_CELL,
            ...under(band, column),
          ]),
        ]);
  const written = unfolded
    .filter(line => !line.terms.every(isMark))
    .map(line => ({ ...line, source: line.text }));
  return rows.length > 0
    ? { lines: written, next: at + 1 + rows.length }
    : null;
}

/** The unit that a column's heading gives its bare numbers: "Miktar (g)", "Değişim". */
function unitOver({ terms, text }: Cell): string {
  const unit = only(terms, 'unit').find(
    term => term.unit === 'gram' || term.unit === 'exchange',
  );
  return unit && !has(terms, 'food', 'otherUnit')
    ? text.slice(unit.start, unit.end)
    : (only(terms, 'otherUnit')[0]?.text ?? '');
}

function withUnits(line: Line, units: string[]): Line {
  const cells = cellsOf(line);
  // Rows under a meal's first one may leave out its column.
  const skipped = isRuled(line) ? 0 : units.length - cells.length;
  const completed = cells.map((cell, column) => {
    const isBare = cell.terms.length === 1 && holdsAmount(cell.terms);
    return isBare
      ? {
          ...cell,
          text: `${cell.text.trimEnd()} ${units[column + skipped] ?? ''}`,
        }
      : cell;
  });
  return cells.length > 1
    ? lineOf(joinUp(completed, '\t'), { source: line.source })
    : line;
}

/** The heading row of a table of foods: "Besin | Ölçü | Miktar (g)". */
function namesColumns(line: Line): boolean {
  return (
    has(line.terms, 'column') &&
    !has(line.terms, 'number') &&
    cellsOf(line).length > 1 &&
    !cellsOf(line).some(namesMeal)
  );
}

/** Rewrites each table as the headings and lines that a plain list would have. */
export function unfoldTables(written: Line[]): Line[] {
  const lines = withSharesAsGrid(
    withColumnsParted(
      withCommasAsTabs(restack(written).filter(line => !isBlank(line))),
    ),
  );
  const plain: Line[][] = [];
  let units: string[] | null = null;
  for (let at = 0; at < lines.length;) {
    const line = lines[at] as Line;
    const table = unfoldGrid(lines, at) ?? unfoldColumns(lines, at);
    if (table) plain.push(table.lines);
    else if (namesColumns(line)) units = cellsOf(line).map(unitOver);
    else plain.push([units ? withUnits(line, units) : line]);
    at = table?.next ?? at + 1;
  }
  return plain.flat();
}
