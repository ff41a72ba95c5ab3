import { listsFood } from '../counts/amounts';
import { has, only } from '../words/terms';

import {
  alignUnder,
  type Cell,
  cellsOf,
  isBlank,
  isRuled,
  isTime,
  isValue,
  namesGroup,
  namesMeal,
  NO_CELL,
  rowWordsOf,
} from './cells';
import { joinUp, type Line, lineOf } from './line';

function cellsIn(line: Line, split: Cell[], isSpaced: boolean): Cell[] {
  const isOneValue = (cell: Cell): boolean =>
    (isValue(cell) || split.length > 2) &&
    (only(cell.terms, 'number').length < 2 || has(cell.terms, 'unit'));
  return isRuled(line) ||
    (isSpaced && split.length > 1 && split.slice(1).every(isOneValue))
    ? split
    : rowWordsOf(line);
}

/** A line's cells under the header's. If they can't be lined up, they are flagged. */
function fit(header: Cell[], line: Line, isSpaced: boolean): Cell[] {
  const split = cellsOf(line);
  const written = cellsIn(line, split, isSpaced);
  const [first = NO_CELL, second = NO_CELL, ...others] = written;
  const hasLabel =
    isBlank(first) || written.length === header.length
      ? written.length >= header.length
      : !isValue(first) ||
        namesGroup(first) ||
        namesMeal(first) ||
        (isTime(first) && !isTime(second));
  const ownsTime = written.length === header.length + 1 && isTime(second);
  const cells = ownsTime
    ? [{ ...first, ...lineOf(joinUp([first, second], ' ')) }, ...others]
    : hasLabel
      ? written
      : [NO_CELL, ...written];
  if (
    cells.length === header.length ||
    (isRuled(line) && cells.slice(header.length).every(isBlank))
  )
    return cells;
  const aligned =
    isSpaced && split.length > 1 && !isRuled(line)
      ? alignUnder(header.slice(1), cells.slice(1))
      : null;
  return aligned
    ? [cells[0] ?? NO_CELL, ...aligned]
    : cells.map(cell => ({ ...cell, flag: 'unclearPlace' }));
}

function isGridRow(
  [label = NO_CELL, ...values]: Cell[],
  line: Line,
  groupsAcross: boolean,
): boolean {
  const isKnown = groupsAcross
    ? namesMeal(label) || isTime(label)
    : namesGroup(label);
  const holdsValues =
    values.length > 0 && values.filter(isValue).length * 2 >= values.length;
  if (isKnown)
    return (
      (holdsValues && !values.every(isTime)) ||
      (isRuled(line) && values.length > 1)
    );
  return (
    holdsValues &&
    !label.flag &&
    values.length > 1 &&
    !listsFood(label.terms) &&
    !values.some(cell => has(cell.terms, 'food'))
  );
}

/** One line that is no row, such as a subtitle, doesn't end a grid whose rows go on below it. */
export function rowsUnder(
  header: Cell[],
  lines: Line[],
  isSpaced: boolean,
  groupsAcross: boolean,
): Cell[][] {
  const rowOf = (line: Line | undefined): Cell[] | null => {
    const row = line && fit(header, line, isSpaced);
    return row && isGridRow(row, line, groupsAcross) ? row : null;
  };
  const rows: Cell[][] = [];
  for (const [at, line] of lines.entries()) {
    const row = rowOf(line);
    const isSubtitle = (): boolean => {
      const [label] = rowOf(lines[at + 1]) ?? [];
      return (
        !!label &&
        !label.flag &&
        !has(line.terms, 'number', 'day', 'total', 'daily') &&
        (rows.length === 0 || !has(line.terms, 'meal')) &&
        cellsOf(lines[at + 1] as Line).length === header.length &&
        !rows.some(([above]) => above?.terms[0]?.text === label.terms[0]?.text)
      );
    };
    if (!row && !isSubtitle()) break;
    rows.push(row ?? []);
  }
  return rows;
}
