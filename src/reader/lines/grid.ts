import { isMainMeal } from '../vocabulary/calendar';
import { groupNamedBy, has, namesCountedFood, only } from '../words/terms';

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
import { linesOf } from './gridLines';
import { joinUp, type Line, lineOf } from './line';

/** The lines that say what a table says, and the place of the first line after it. */
export type Unfolded = { lines: Line[]; next: number };

const MOST_COLUMNS = 40;
const MOST_ROWS = 100;

function cellsIn(line: Line, split: Cell[], isSpaced: boolean): Cell[] {
  const isOneValue = (cell: Cell): boolean =>
    (isValue(cell) || split.length > 2) &&
    only(cell.terms, 'number').length < 2;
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

/** "Sabah ara öğünü" is one meal's heading, and "Sabah Öğle Akşam" a grid's. */
function headsMeals(
  { terms }: Line,
  cells: Cell[],
  isSpaced: boolean,
): boolean {
  if (isSpaced)
    return (
      cells.filter(namesMeal).length > 1 || cells.filter(isTime).length > 2
    );
  return (
    new Set(
      only(terms, 'meal')
        .map(({ meal }) => meal)
        .filter(isMainMeal),
    ).size > 1
  );
}

/** One misread heading may look like a number. */
function headsGroups({ terms }: Line): boolean {
  return (
    terms.filter(groupNamedBy).length >= 3 &&
    only(terms, 'number').length < 2 &&
    only(terms, 'colon').length < 2
  );
}

function mayHeadMeals({ terms }: Line): boolean {
  const times = terms.filter(term => /^\d\d?[:.]\d\d$/.test(term.text));
  return (
    (only(terms, 'meal').length > 1 || times.length > 2) &&
    !namesCountedFood(terms)
  );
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
  if (isKnown) return holdsValues || isRuled(line);
  return (
    holdsValues && !label.flag && values.length > 1 && !has(line.terms, 'food')
  );
}

/** Reads a grid of groups by meals, in either direction, if one starts at this line. */
export function unfoldGrid(lines: Line[], at: number): Unfolded | null {
  const top = lines[at] as Line;
  const groupsAcross = headsGroups(top);
  if (!groupsAcross && !mayHeadMeals(top)) return null;
  const split = cellsOf(top);
  const isSpaced = split.length > 2;
  const cells = isSpaced ? split : headerWordsOf(top);
  if (
    cells.length > MOST_COLUMNS ||
    (!groupsAcross && !headsMeals(top, cells, isSpaced))
  )
    return null;
  const [corner = NO_CELL] = cells;
  const lacksCorner = groupsAcross
    ? namesGroup(corner)
    : namesMeal(corner) || (!isSpaced && namesTotal(corner));
  const header = lacksCorner ? [NO_CELL, ...cells] : cells;

  const rows: Cell[][] = [];
  for (const line of lines.slice(at + 1, at + 1 + MOST_ROWS)) {
    const row = fit(header, line, isSpaced);
    if (!isGridRow(row, line, groupsAcross)) break;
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
