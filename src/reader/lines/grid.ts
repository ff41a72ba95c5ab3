import { sumOf } from '../../../core/helpers/decimal.helper';
import type { FlagReason } from '../../../core/schemas/list.schema';
import { holdsAmount } from '../counts/amounts';
import {
  groupNamedBy,
  has,
  is,
  isMark,
  namesCountedFood,
  only,
} from '../words/terms';

import {
  alignUnder,
  type Cell,
  cellsOf,
  headerWordsOf,
  isBlank,
  isRuled,
  isTime,
  isValue,
  namesGroup,
  namesMeal,
  namesTotal,
  NO_CELL,
  rowWordsOf,
} from './cells';
import { joinUp, type Line, lineOf } from './line';

/** The lines that say what a table says, and the place of the first line after it. */
export type Unfolded = { lines: Line[]; next: number };

type Value = { text: string; count: number; flag: FlagReason | null };

const MOST_COLUMNS = 40;
const MOST_ROWS = 100;

function valueIn(cell: Cell): Value | null {
  const text = cell.text.trim().replace(/^[lIıİi!\]]\.?$/, '1');
  if (/^[\s0Oo~.,'"_=—–-]*$/.test(text)) return null;
  const terms = cell.terms.filter(
    term =>
      !isMark(term) &&
      !(is(term, 'unit') && /exchange|portion/.test(term.unit)),
  );
  const [number] = terms;
  if (
    terms.length === 1 &&
    is(number, 'number') &&
    Number.isFinite(number.value)
  )
    return {
      text: cell.text.slice(number.start, number.end),
      count: number.value,
      flag: number.doubtful ? 'doubtfulNumber' : null,
    };
  const count = only(terms, 'number')[0]?.value || 1;
  return {
    text: String(count),
    count,
    flag: text === '1' && cell.doubts.length === 0 ? null : 'doubtfulNumber',
  };
}

/** The words around a count are the reader's own, so that the next stages read it like any list. */
function countLine(
  prefix: string,
  value: Value,
  label: Cell,
  more: Partial<Line>,
): Line {
  const food = label.terms.find(groupNamedBy) ?? only(label.terms, 'food')[0];
  return lineOf(
    {
      text: `${prefix} ${value.text} exchange ${label.text.slice(food?.start, food?.end)}`,
      doubts: [],
    },
    more,
  );
}

/** A grid with a column for each meal and a row for each group. */
function linesOf([header = [], ...rows]: Cell[][]): Line[] {
  const named = header.flatMap((cell, column) =>
    column > 0 && namesMeal(cell) ? [column] : [],
  );
  const meals =
    named.length > 0
      ? named
      : header.flatMap((cell, column) => (isTime(cell) ? [column] : []));
  const totalColumn = header.findIndex(
    (cell, column) =>
      column > 0 && (namesTotal(cell) || (meals.length === 0 && isBlank(cell))),
  );
  const times = rows.find(row =>
    meals.some(
      column =>
        isTime(row[column] ?? NO_CELL) || namesMeal(row[column] ?? NO_CELL),
    ),
  );
  const groups = rows
    .filter(([label = NO_CELL]) => namesGroup(label))
    .map(row => {
      const written = row[totalColumn] ?? NO_CELL;
      const total = has(written.terms, 'number') ? valueIn(written) : null;
      const sum = sumOf(
        meals,
        column => valueIn(row[column] ?? NO_CELL)?.count ?? 0,
      );
      return {
        row,
        label: row[0] ?? NO_CELL,
        total,
        addsUp: total?.count === sum,
      };
    });

  const mealLines = meals.flatMap(column => [
    lineOf(
      joinUp([header[column] ?? NO_CELL, times?.[column] ?? NO_CELL], ' '),
    ),
    ...groups.flatMap(({ row, label, total, addsUp }) => {
      const cell = row[column] ?? NO_CELL;
      const value = valueIn(cell);
      if (!value) return [];
      if (has(cell.terms, 'food')) return [cell];
      if (
        has(cell.terms, 'free', 'not') ||
        cell.terms.some(
          term => is(term, 'unit') && !/exchange|portion/.test(term.unit),
        )
      )
        return [lineOf(joinUp([label, cell], ': '))];
      const flag =
        cell.flag ??
        (addsUp ? null : (value.flag ?? (total ? 'totalMismatch' : null)));
      return [countLine('', value, label, { source: cell.source, flag })];
    }),
  ]);
  return [
    ...mealLines,
    ...groups.flatMap(({ label, total }) =>
      total ? [countLine('daily', total, label, {})] : [],
    ),
  ];
}

function fit(header: Cell[], line: Line, isSpaced: boolean): Cell[] {
  const split = cellsOf(line);
  const written =
    isRuled(line) ||
    (isSpaced &&
      split.length > 1 &&
      split
        .slice(1)
        .every(
          cell =>
            (isValue(cell) || split.length > 2) &&
            only(cell.terms, 'number').length < 2,
        ))
      ? split
      : rowWordsOf(line);
  const [first = NO_CELL, second = NO_CELL, ...others] = written;
  const hasLabel = isBlank(first)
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

/** Reads a grid of groups by meals, in either direction, if one starts at this line. */
export function unfoldGrid(lines: Line[], at: number): Unfolded | null {
  const top = lines[at] as Line;
  const groupsAcross =
    top.terms.filter(groupNamedBy).length >= 3 &&
    !holdsAmount(top.terms) &&
    only(top.terms, 'colon').length < 2;
  if (
    !groupsAcross &&
    ((only(top.terms, 'meal').length < 2 &&
      top.terms.filter(term => /^\d\d?[:.]\d\d$/.test(term.text)).length < 3) ||
      namesCountedFood(top.terms))
  )
    return null;
  const split = cellsOf(top);
  const isSpaced = split.length > 2;
  const cells = isSpaced ? split : headerWordsOf(top);
  if (cells.length > MOST_COLUMNS) return null;
  const [corner = NO_CELL] = cells;
  const header = (
    groupsAcross
      ? namesGroup(corner)
      : namesMeal(corner) || (!isSpaced && namesTotal(corner))
  )
    ? [NO_CELL, ...cells]
    : cells;

  const rows: Cell[][] = [];
  for (
    let line = lines[at + 1];
    line && rows.length < MOST_ROWS;
    line = lines[at + 1 + rows.length]
  ) {
    const row = fit(header, line, isSpaced);
    const [label = NO_CELL, ...values] = row;
    const isKnown = groupsAcross
      ? namesMeal(label) || isTime(label)
      : namesGroup(label);
    const holdsValues =
      values.length > 0 && values.filter(isValue).length * 2 >= values.length;
    if (
      !(isKnown && (holdsValues || isRuled(line))) &&
      !(
        holdsValues &&
        !label.flag &&
        values.length > 1 &&
        !has(line.terms, 'food')
      )
    )
      break;
    rows.push(row);
  }
  const table = [header, ...rows];
  if (
    rows.length === 0 ||
    (!groupsAcross &&
      !rows.some(([label = NO_CELL]) => label.terms.some(groupNamedBy)))
  )
    return null;
  const unfolded = linesOf(
    groupsAcross
      ? header.map((_, column) => table.map(row => row[column] ?? NO_CELL))
      : table,
  );
  return unfolded.some(line => has(line.terms, 'food'))
    ? { lines: unfolded, next: at + table.length }
    : null;
}
