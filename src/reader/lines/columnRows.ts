import { holdsAmount, listsFood } from '../counts/amounts';
import { cutBefore } from '../runs';
import { has, is } from '../words/terms';

import {
  alignUnder,
  type Cell,
  cellAt,
  cellsOf,
  isAmount,
  isBlank,
  isRuled,
  isTime,
  MOST_COLUMNS,
  namesDay,
  namesMeal,
  NO_CELL,
} from './cells';
import { joinUp, type Line, lineOf } from './line';

export type Test = (cell: Line) => boolean;

/** The cells under a table's headings, and what stands to their left. */
export type Row = { labels: Cell[]; cells: Cell[] };

/** A meal, a day or a time on a row of its own, across a table whose columns are something else. */
function bannerIn(cells: Cell[], heads: Test): Cell[] | null {
  const written = cells.filter(cell => cell.text.replace(/""/, '').trim());
  const [label = NO_CELL] = written;
  const isLabel =
    namesDay(label) ||
    namesMeal(label) ||
    (isTime(label) && heads !== namesMeal);
  return written.length === 1 && isLabel && !heads(label) ? written : null;
}

/** In spaced columns, a food's amount may be set off from it as well. */
function withAmountsJoined(line: Line, header: Cell[]): Cell[] {
  const columnOf = ({ start }: Cell): number =>
    header.filter(title => title.start <= start + 2).length;
  const cells = cellsOf(line);
  const goesOn = (cell: Cell, at: number): boolean => {
    const before = cells[at - 1];
    return (
      !before ||
      (isAmount(cell) &&
        has(before.terms, 'food') &&
        columnOf(cell) === columnOf(before))
    );
  };
  return cutBefore(cells, (cell, at) => !goesOn(cell, at)).map(
    ([first = NO_CELL, ...rest]) =>
      rest.length > 0 ? cellAt(line, first.start, rest.pop()?.end ?? 0) : first,
  );
}

export function rowsUnder(
  header: Cell[],
  heads: Test,
  lines: Line[],
  at: number,
): Row[] {
  const first = header.findIndex(heads);
  const rows: Row[] = [];
  let labelled = first;
  for (let line = lines[at + 1]; line; line = lines[at + 1 + rows.length]) {
    const cells = isRuled(line)
      ? cellsOf(line)
      : withAmountsJoined(line, header);
    const banner = bannerIn(cells, heads);
    if (banner && cellsOf(lines[at + 2 + rows.length] ?? NO_CELL).length > 1) {
      rows.push({ labels: banner, cells: [] });
      continue;
    }
    const isLastOfColumn =
      !isBlank(header[0] ?? NO_CELL) &&
      (is(line.terms[0], 'number')
        ? holdsAmount(line.terms)
        : listsFood(line.terms) &&
          !line.followsGap &&
          !has(line.terms, 'verb', 'meal', 'daily', 'total', 'habit'));
    if (
      cells.length > MOST_COLUMNS ||
      (cells.length < 2 && !isLastOfColumn && !/^ {8}/.test(line.text)) ||
      cells.filter(
        cell => (namesDay(cell) || namesMeal(cell)) && !has(cell.terms, 'same'),
      ).length > 1
    )
      break;
    // The header may have no cell over the labels.
    const [label = NO_CELL] = cells;
    if (first === 0 && (namesDay(label) || namesMeal(label)) && !heads(label))
      labelled = 1;
    const whole = labelled > first ? [NO_CELL, ...header] : header;
    const row =
      isRuled(lines[at] as Line) || cells.length >= whole.length
        ? cells
        : alignUnder(whole, cells);
    if (!row) break;
    rows.push({ labels: row.slice(0, labelled), cells: row.slice(labelled) });
  }
  return rows;
}

/** A heading may span a column of foods and an untitled one of their amounts. */
export function withSpansJoined(cells: Cell[], titles: Cell[]): Cell[] {
  const isSpanned = (column: number): boolean =>
    column > 0 &&
    isBlank(titles[column] ?? NO_CELL) &&
    !isBlank(titles[column - 1] ?? NO_CELL) &&
    cells.slice(column - 1, column + 1).some(isAmount);
  return cells.map((cell, column) => {
    if (isSpanned(column)) return NO_CELL;
    return isSpanned(column + 1)
      ? { ...cell, ...lineOf(joinUp(cells.slice(column, column + 2), ' ')) }
      : cell;
  });
}
