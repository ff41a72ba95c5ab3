import { sumOf } from '../../../core/helpers/decimal.helper';
import type { FlagReason } from '../../../core/schemas/list.schema';
import { upTo, groupBy } from '../runs';
import { groupNamedBy, has, is, only } from '../words/terms';

import {
  type Cell,
  isBlank,
  isMeasure,
  isTime,
  namesDay,
  namesGroup,
  namesMeal,
  namesTotal,
  NO_CELL,
  numbersRows,
} from './cells';
import { holdsCount, type Value, valueIn } from './gridCells';
import { joinUp, type Line, lineOf, lineSaying, outsideBrackets } from './line';
import { plainGrid } from './plainGrid';

type MealColumn = { column: number; heading: Line; flag: FlagReason | null };

/** The words around a count are the reader's own, so that the next stages read it like any list. */
function countLine(
  prefix: string,
  value: Value,
  label: Cell,
  more: Partial<Line>,
): Line {
  const food =
    label.terms.find(groupNamedBy) ?? only(label.terms, 'food', 'unknown')[0];
  return lineOf(
    {
      text: `${prefix} ${value.text} exchange ${food ? label.text.slice(food.start, food.end) : ''}`,
      doubts: [],
    },
    more,
  );
}

/** A column whose heading can't be read is still a meal, if it has a time or stands near one and holds counts. */
function mealAt(column: number, header: Cell[], rows: Cell[][]): MealColumn[] {
  const under = (row: Cell[]): Cell => row[column] ?? NO_CELL;
  const top = under(header);
  const titleRows = rows.filter(([label = NO_CELL]) => !namesGroup(label));
  // A day under the counts is a footer's.
  const above = [
    top,
    ...upTo(rows, ([label = NO_CELL]) => namesGroup(label)).map(under),
  ];
  const title = [top, ...titleRows.map(under)].filter(
    cell =>
      (namesDay(cell) && above.includes(cell)) ||
      namesMeal(cell) ||
      isTime(cell),
  );
  const isUnread =
    !title.some(namesMeal) &&
    !isBlank(top) &&
    !isTime(top) &&
    !has(top.terms, 'unit', 'otherUnit', 'total', 'daily', 'column') &&
    !namesGroup(top) &&
    !numbersRows(top);
  const flag = isUnread ? 'unclearPlace' : null;
  if (title.length > 0) {
    const dayFirst = [
      ...title.filter(namesDay),
      ...title.filter(cell => !namesDay(cell)),
    ];
    return [{ column, heading: lineOf(joinUp(dayFirst, ' ')), flag }];
  }

  const isNearMeal = header
    .slice(Math.max(0, column - 2), column + 3)
    .some(namesMeal);
  return isUnread && isNearMeal && rows.map(under).every(holdsCount)
    ? [{ column, heading: lineSaying(`${column}. öğün`), flag }]
    : [];
}

/** Counts under a label that can't be read are kept, as rows with no group. */
function isUnreadGroup(row: Cell[], meals: MealColumn[]): boolean {
  const [label = NO_CELL] = row;
  const cells = meals.map(({ column }) => row[column] ?? NO_CELL);
  const isUnread =
    !isBlank(label) &&
    !has(label.terms, 'total', 'daily', 'otherUnit', 'clock', 'meal') &&
    !is(label.terms[0], 'unit') &&
    only(label.terms, 'unit').every(
      ({ unit }) => unit === 'exchange' && !has(label.terms, 'number'),
    ) &&
    !numbersRows(label);
  return (
    isUnread &&
    cells.some(cell => has(cell.terms, 'number')) &&
    cells.every(holdsCount)
  );
}

function cellLines(
  label: Cell,
  cell: Cell,
  flagOf: (value: Value) => FlagReason | null,
): Line[] {
  const value = valueIn(cell);
  if (!value) return [];
  if (has(outsideBrackets(cell.terms), 'food')) return [cell];
  const isWorded = has(cell.terms, 'free', 'not') || isMeasure(cell);
  return [
    isWorded
      ? lineOf(joinUp([label, cell], ': '))
      : countLine('', value, label, {
          source: cell.source,
          flag: cell.flag ?? flagOf(value),
        }),
  ];
}

/** The column that sums up the meals in every row, whatever its heading; else the one headed "Toplam". */
function totalColumnOf(
  header: Cell[],
  rows: Cell[][],
  meals: MealColumn[],
): number {
  const groups = rows.filter(([label = NO_CELL]) => namesGroup(label));
  const countAt = (row: Cell[], column: number): number =>
    valueIn(row[column] ?? NO_CELL)?.count ?? 0;
  const sumsUp = (cell: Cell, at: number): boolean =>
    at > 0 &&
    groups.length > 2 &&
    meals.length > 2 &&
    !namesMeal(cell) &&
    !isTime(cell) &&
    groups.every(
      row =>
        countAt(row, at) ===
        sumOf(meals, ({ column }) =>
          column === at ? 0 : countAt(row, column),
        ),
    );
  const found = header.findIndex(sumsUp);
  return found > 0
    ? found
    : header.findIndex(
        (cell, at) =>
          at > 0 &&
          (namesTotal(cell) || (meals.length === 0 && isBlank(cell))) &&
          !groups.some(row => isMeasure(row[at] ?? NO_CELL)),
      );
}

/** "Süt (2)", under "Besin grubu (günlük)". */
function totalInLabel({ text }: Cell, corner: Cell): Value | null {
  const [, count] = /\((\d\d?)\)\s*$/.exec(text) ?? [];
  return count && has(corner.terms, 'daily', 'total')
    ? { text: count, count: Number(count), flag: null }
    : null;
}

/** The rows of "Sebze A" and "Sebze B" have one total between them. */
function totalLines(groups: { label: Cell; total: Value | null }[]): Line[] {
  return groupBy(
    groups,
    ({ label }) => label.terms.find(groupNamedBy)?.text ?? label,
  ).flatMap(rows => {
    const count = sumOf(rows, ({ total }) => total?.count ?? 0);
    return rows[0] && count > 0
      ? countLine(
          'daily',
          { text: String(count), count, flag: null },
          rows[0].label,
          {},
        )
      : [];
  });
}

/** The lines of a grid that has a column for each meal and a row for each group. Totals are checked. */
export function linesOf(grid: Cell[][]): Line[] {
  const [header = [], ...rows] = plainGrid(grid);
  const columns = header.flatMap((_, column) =>
    column > 0 ? mealAt(column, header, rows) : [],
  );
  const totalColumn = totalColumnOf(header, rows, columns);
  const meals = columns.filter(({ column }) => column !== totalColumn);
  const groups = rows
    .filter(row => namesGroup(row[0] ?? NO_CELL) || isUnreadGroup(row, meals))
    .map(row => {
      const written = row[totalColumn] ?? NO_CELL;

      const sum = sumOf(
        meals,
        ({ column }) => valueIn(row[column] ?? NO_CELL)?.count ?? 0,
      );
      const total =
        has(written.terms, 'number') ||
        (sum > 1 && valueIn(written)?.count === sum)
          ? valueIn(written)
          : totalInLabel(row[0] ?? NO_CELL, header[0] ?? NO_CELL);
      const flagOf = (value: Value): FlagReason | null =>
        total?.count === sum
          ? null
          : (value.flag ?? (total && 'totalMismatch'));
      return { row, label: row[0] ?? NO_CELL, total, flagOf };
    });

  return [
    ...meals.flatMap(({ column, heading, flag }) => {
      const foods = groups.flatMap(({ row, label, flagOf }) =>
        cellLines(
          label,
          row[column] ?? NO_CELL,
          value => flag ?? flagOf(value),
        ),
      );
      // With no counts, it may still give the time of the meal before it.
      return foods.length > 0 || has(heading.terms, 'number')
        ? [heading, ...foods]
        : [];
    }),
    ...totalLines(groups),
  ];
}
