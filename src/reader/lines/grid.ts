import { sumOf } from '../../../core/helpers/decimal.helper';
import { upTo } from '../runs';
import { isMainMeal } from '../vocabulary/calendar';
import { groupNamedBy, has, namesCountedFood, only, is } from '../words/terms';

import {
  alignUnder,
  type Cell,
  cellsOf,
  CLOCK,
  isAmount,
  isRuled,
  isTime,
  MOST_COLUMNS,
  namesDay,
  namesGroup,
  namesMeal,
  namesTotal,
  NO_CELL,
  type Unfolded,
} from './cells';
import { holdsCount } from './gridCells';
import { linesOf } from './gridLines';
import { rowsUnder } from './gridRows';
import { joinUp, type Line, lineOf, outsideBrackets } from './line';
import { headerWordsOf, rowWordsOf } from './runTogether';

const MOST_ROWS = 100;
const SAMPLE_ROWS = 5;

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
  if (line.terms.filter(groupNamedBy).length < 2) return false;
  const terms = outsideBrackets(line.terms);
  return (
    terms.filter(groupNamedBy).length >=
      (/^(ogun|meal)$/.test(terms[0]?.text ?? '') && !has(terms, 'number')
        ? 2
        : 3) &&
    only(terms, 'number').length < 2 &&
    !/\(\d\).*\(\d\)/.test(line.text) &&
    only(terms, 'colon').length < 2
  );
}

function mayHeadMeals({ terms }: Line): boolean {
  if (has(terms, 'same')) return false;
  const times = terms.filter(
    term => is(term, 'number') && CLOCK.test(term.text),
  );
  return (
    (only(terms, 'meal').length > 1 || times.length > 2) &&
    // Protein and fat may head columns of nutrients.
    !namesCountedFood(
      terms.filter(term => !/^(protein|yag|fat)$/.test(term.text)),
    )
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
  if (
    column === 0 ||
    header.length < 3 ||
    sample.some(([label = NO_CELL]) => namesDay(label))
  )
    return lines;
  return upTo(lines, line => cellsOf(line).length < 2).map(line => {
    const cells = under(cellsOf(line), line);
    const moved = [
      cells[column] ?? NO_CELL,
      ...cells.filter((_, at) => at !== column),
    ];
    return lineOf(joinUp(moved, '\t'), { source: line.source });
  });
}

/** The heading over the totals may be hidden, or stand a row higher. A count that sums up the others shows where. */
function withUnnamedColumn(
  [corner = NO_CELL, ...named]: Cell[],
  row: Line,
): Cell[] {
  const counts = only(row.terms, 'number').map(({ value }) => value);
  const total = sumOf(counts, count => count) / 2;
  const { length } = isRuled(row) ? cellsOf(row) : rowWordsOf(row);
  if (length !== named.length + 2) return [corner, ...named];
  if (counts[0] === total) return [corner, NO_CELL, ...named];
  return counts.pop() === total
    ? [corner, ...named, NO_CELL]
    : [corner, ...named];
}

/** Reads a grid of groups by meals, in either direction, if one starts at this line. */
export function unfoldGrid(lines: Line[], at: number): Unfolded | null {
  const groupsAcross = headsGroups(lines[at] as Line);
  if (!groupsAcross && !mayHeadMeals(lines[at] as Line)) return null;
  // A row for each food, with its counts under the groups, is a table of foods.
  if (groupsAcross && only(lines[at]?.terms ?? [], 'column').length > 1)
    return null;
  const mayBeRow = ({ terms }: Line): boolean =>
    groupsAcross ? has(terms, 'number', 'meal') : terms.some(groupNamedBy);
  if (!lines.slice(at + 1, at + SAMPLE_ROWS).some(mayBeRow)) return null;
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
  const cells = isSpaced
    ? split
    : headerWordsOf(top, rowWordsOf(below.find(mayBeRow) ?? NO_CELL).length);
  if (
    cells.length > MOST_COLUMNS ||
    (!groupsAcross && !headsMeals(top, cells, isSpaced))
  )
    return null;
  const [corner = NO_CELL] = cells;
  // Foods in several columns, with bare amounts between them, are meals side by side.
  const [label = NO_CELL, amount = NO_CELL, food = NO_CELL] = cellsOf(
    below[0] ?? NO_CELL,
  );
  if (namesMeal(corner) && isAmount(amount) && namesGroup(food)) return null;
  const lacksCorner = groupsAcross
    ? namesGroup(corner) && !corner.terms[0]?.doubtful
    : namesMeal(corner) ||
      isTime(corner) ||
      (namesTotal(corner) &&
        (!isSpaced || (!isRuled(top) && corner.start >= label.end)));
  const named = lacksCorner ? [NO_CELL, ...cells] : cells;
  // The meals' times may stand in a last column, with no heading.
  const endsInTime = isTime(
    cellsOf(below[0] ?? NO_CELL)[named.length] ?? NO_CELL,
  );
  const header = endsInTime
    ? [...named, NO_CELL]
    : isSpaced && !isRuled(top)
      ? named
      : withUnnamedColumn(named, below[0] ?? NO_CELL);

  const rows = rowsUnder(header, below, isSpaced, groupsAcross);
  const table = [header, ...rows];
  // Only a space apart, any two meals may be one heading, and any words cells.
  const holdsCounts =
    isSpaced ||
    rows.some(([, ...cells]) => cells.filter(holdsCount).length > 1);
  if (
    !holdsCounts ||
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
