import { listsFood } from '../counts/amounts';
import { upTo } from '../runs';
import { has, is } from '../words/terms';

import {
  isAmount,
  isBlank,
  isTime,
  namesDay,
  namesMeal,
  NO_CELL,
} from './cells';
import { fieldsOf, labelsRows, namesColumn } from './fields';
import { joinUp, type Line, lineOf } from './line';
import type { Stack } from './stacks';

const MOST_COLUMNS = 12;

/** What a cell holds, as far as it tells one column from another. */
function shapeOf(cell: Line): string {
  if (isBlank(cell)) return '';
  return isAmount(cell) ||
    (is(cell.terms[0], 'number') &&
      !listsFood(cell.terms) &&
      has(cell.terms, 'otherUnit'))
    ? 'amount'
    : has(cell.terms, 'food')
      ? 'food'
      : '';
}

function isLabel(line: Line): boolean {
  return namesMeal(line) || isTime(line) || namesDay(line);
}

/**
 * A table with a row for each food, whose first heading is at this line. Its meals and times become
 * headings, so it doesn't matter whether each row has them. It ends where a row is unlike the first.
 */
export function stackedRecords(lines: Line[], at: number): Stack | null {
  if (!namesColumn(lines[at] as Line) || namesColumn(lines[at - 1] ?? NO_CELL))
    return null;
  const header = upTo(
    lines.slice(at, at + MOST_COLUMNS),
    line => !namesColumn(line) || has(line.terms, 'cell'),
  );
  const fields = fieldsOf(header.map(line => ({ ...NO_CELL, ...line }))).filter(
    field => !labelsRows(field),
  );
  if (fields.length < 2) return null;
  const rows: Line[][] = [fields];
  let [to, heading] = [at + header.length, ''];
  let shapes: string[] | undefined;
  for (;;) {
    const labels = upTo(lines.slice(to, to + 3), line => !isLabel(line));
    const cells = lines.slice(
      to + labels.length,
      to + labels.length + fields.length,
    );
    const own = cells.map(shapeOf);
    const first = (shapes ??= own);
    if (
      cells.length < fields.length ||
      cells.some(cell => isLabel(cell) || has(cell.terms, 'cell')) ||
      namesColumn(cells[1] as Line) ||
      !own.includes('food') ||
      own.some(
        (shape, column) => shape && first[column] && shape !== first[column],
      )
    )
      break;
    const said = joinUp(labels, ' ');
    if (said.text && said.text !== heading) rows.push([lineOf(said)]);
    heading = said.text || heading;
    rows.push(cells);
    to += labels.length + cells.length;
  }
  return rows.length > 1
    ? { rows: rows.map(row => lineOf(joinUp(row, '\t'))), from: at, to }
    : null;
}
