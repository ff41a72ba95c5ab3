import { holdsAmount } from '../counts/amounts';
import { upTo } from '../runs';
import { groupNamedBy, has, is, only } from '../words/terms';

import { cellsOf, isBlank, NO_CELL, type Unfolded } from './cells';
import { type Field, labelsRows } from './fields';
import { joinUp, type Line, lineOf } from './line';
import { placed, unfoldRecord } from './record';
import { statesCount } from './recordWords';

const MOST_ROWS_OF_A_MEAL = 16;

function groupsIn(cells: Line[]): Set<unknown> {
  const foods = cells.flatMap(({ terms }) => only(terms, 'food'));
  return new Set(foods.map(({ food }) => food.group).filter(Boolean));
}

function isCounted(menu: Line[], by: Line[]): boolean {
  const counted = groupsIn(by);
  return [...groupsIn(menu)].every(group => counted.has(group));
}

/** A meal's counts and its menu may stand side by side, each in lines of its own. Then the counts are the plan, and the menu a note. */
function countsBesideMenu(rows: Line[][], fields: Field[]): Line[] | null {
  const column = fields.findIndex(
    (_, at) =>
      rows[0]?.[at]?.terms.some(groupNamedBy) &&
      rows.every(
        row => isBlank(row[at] ?? NO_CELL) || statesCount(row[at]?.terms ?? []),
      ),
  );
  const counts = rows.map(row => row[column] ?? NO_CELL);
  const menus = rows.map(row =>
    row.filter(
      (_, at) => at !== column && /food|example/.test(fields[at]?.role ?? ''),
    ),
  );

  const unpaired = menus.filter(
    (menu, at) => !isCounted(menu, counts.slice(at, at + 1)),
  );
  if (
    !holdsAmount(counts[0]?.terms ?? []) ||
    unpaired.length === 0 ||
    !isCounted(unpaired.flat(), counts)
  )
    return null;
  const labels = rows.flatMap(row =>
    row.filter((_, at) => labelsRows(fields[at])),
  );
  return [
    lineOf(joinUp(labels, ' ')),
    ...counts,
    ...menus.flat().map(cell => ({ ...cell, isRemark: true })),
  ].filter(line => !isBlank(line));
}

/** With no header, a count's foods may go on under their own column: "2 starch   1 slice toast", then "½ cup oatmeal". */
export function unfoldExamples(lines: Line[], at: number): Unfolded | null {
  const isIndented = (line: Line | undefined): boolean =>
    is(line?.terms[0], 'cell');
  const line = lines[at] as Line;
  if (!isIndented(lines[at + 1]) || !is(line.terms[0], 'number')) return null;
  const [count = NO_CELL, ...menu] = cellsOf(line);
  if (!statesCount(count.terms) || groupsIn(menu).size === 0) return null;
  const more = upTo(
    lines.slice(at + 1, at + MOST_ROWS_OF_A_MEAL),
    next =>
      !isIndented(next) ||
      !isCounted([next], [count]) ||
      groupsIn([next]).size === 0,
  );
  return {
    lines: [line, ...more.map(next => ({ ...next, isRemark: true }))],
    next: at + 1 + more.length,
  };
}

function goesOnMeal({ terms, followsGap }: Line): boolean {
  return (
    !followsGap &&
    !has(terms, 'meal') &&
    has(terms, 'food') &&
    (has(terms, 'number') || terms.filter(groupNamedBy).length < 2)
  );
}

/** Reads the row at this line, and those under it that name no meal of their own. */
export function unfoldRecords(
  lines: Line[],
  at: number,
  fields: Field[],
): Unfolded | null {
  const rows: Line[][] = [];
  for (const line of lines.slice(at, at + MOST_ROWS_OF_A_MEAL)) {
    const row = placed(line, fields);
    if (!row || (rows.length > 0 && !goesOnMeal(line))) break;
    rows.push(row);
  }
  if (rows.length === 0) return null;
  return {
    lines:
      (rows.length > 1 ? countsBesideMenu(rows, fields) : null) ??
      rows.flatMap((row, down) =>
        unfoldRecord(lines[at + down] as Line, row, fields),
      ),
    next: at + rows.length,
  };
}
