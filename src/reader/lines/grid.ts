import { listsFood } from '../counts/amounts';
import { upTo } from '../runs';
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
  MOST_COLUMNS,
  type Unfolded,
} from './cells';
import { linesOf } from './gridLines';
import { joinUp, type Line, lineOf, outsideBrackets } from './line';

const MOST_ROWS = 100;
const SAMPLE_ROWS = 5;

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
function headsGroups(line: Line): boolean {
  const terms = outsideBrackets(line.terms);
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

/** A grid's labels may stand in any column, after a row number or a total. This moves them to the first. */
function withLabelsFirst(
  lines: Line[],
  isLabel: (cell: Cell) => boolean,
): Line[] {
  const [header = [], ...sample] = lines.slice(0, SAMPLE_ROWS).map(cellsOf);
  const under = (cells: Cell[], line: Line): Cell[] =>
    (isRuled(line) || cells.length === header.length
      ? cells
      : alignUnder(header, cells)) ?? [];
  const [column = 0] = sample
    .map(cells => under(cells, lines[0] as Line).findIndex(isLabel))
    .filter(found => found >= 0);
  if (column === 0 || header.length < 3) return lines;
  return upTo(lines, line => cellsOf(line).length < 2).map(line => {
    const cells = under(cellsOf(line), line);
    const moved = [
      cells[column] ?? NO_CELL,
      ...cells.filter((_, at) => at !== column),
    ];
    return lineOf(joinUp(moved, '\t'), { source: line.source });
  });
}

/** One line that is no row, such as a subtitle, doesn't end a grid whose rows go on below it. */
function rowsUnder(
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

/** Reads a grid of groups by meals, in either direction, if one starts at this line. */
export function unfoldGrid(lines: Line[], at: number): Unfolded | null {
  const groupsAcross = headsGroups(lines[at] as Line);
  if (!groupsAcross && !mayHeadMeals(lines[at] as Line)) return null;
  const [first = NO_CELL, second = NO_CELL, ...others] = lines.slice(
    at,
    at + MOST_ROWS,
  );
  const timesLead =
    !groupsAcross && !has(first.terms, 'meal') && mayHeadMeals(second);
  const [top = NO_CELL, ...below] = withLabelsFirst(
    timesLead ? [second, first, ...others] : [first, second, ...others],
    groupsAcross ? namesMeal : namesGroup,
  );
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
    : namesMeal(corner) || isTime(corner) || (!isSpaced && namesTotal(corner));
  const header = lacksCorner ? [NO_CELL, ...cells] : cells;

  const rows = rowsUnder(header, below, isSpaced, groupsAcross);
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
