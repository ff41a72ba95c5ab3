import { holdsAmount, listsFood } from '../counts/amounts';
import { has, is, namesCountedFood, only } from '../words/terms';

import {
  alignUnder,
  type Cell,
  cellsOf,
  isBlank,
  isRuled,
  isTime,
  NO_CELL,
} from './cells';
import { type Field, labelsRows, type Role } from './fields';
import { joinUp, type Line, lineOf, lineSaying, wordsIn } from './line';
import { placedByWords, statesCount } from './recordWords';

function suits(field: Field, cell: Cell): boolean {
  if (field.role === 'figure')
    return (
      !has(cell.terms, 'food', 'meal') &&
      !(isTime(cell) && cell.text.includes(':'))
    );
  return !labelsRows(field) || !namesCountedFood(cell.terms);
}

/** A line's cells under the fields. Rows under a meal's first one may leave out its column. */
export function placed(line: Line, fields: Field[]): Cell[] | undefined {
  const cells = cellsOf(line);
  const missing = fields.length - cells.length;
  if (cells.length < 2 && !/^ {8}/.test(line.text))
    return placedByWords(line, fields);
  if (missing < 0) return undefined;
  return [
    isRuled(line) || missing === 0 ? cells : alignUnder(fields, cells),
    [...fields.slice(0, missing).map(() => NO_CELL), ...cells],
  ]
    .filter(row => row !== null)
    .find(row =>
      fields.every((field, column) => suits(field, row[column] ?? NO_CELL)),
    );
}

/** Whatever the order of its columns, a row gives its food and then, in a bracket, what that counts as. */
function withCountLast(cells: Line[]): Line[] {
  const counts = cells.filter(cell => statesCount(cell.terms));
  const others = cells.filter(cell => !counts.includes(cell));
  const [number, ...more] = counts.filter(cell => holdsAmount(cell.terms));
  const groups = counts.filter(cell => has(cell.terms, 'food'));
  const foods = others.flatMap(cell => cell.terms);
  if (
    !number ||
    more.length > 0 ||
    groups.length !== 1 ||
    !has(foods, 'food') ||
    has(foods, 'comma', 'plus')
  )
    return cells;
  const count = joinUp([...new Set([number, ...groups])], ' ');
  const both = joinUp([joinUp(others, ' '), count], ' (');
  return [lineOf({ ...both, text: `${both.text})` })];
}

/** In a column of alternatives, "1 elma, 3 kayısı" offers two. */
function asChoices(cell: Line): Line {
  const groups = new Set(
    only(cell.terms, 'food').map(({ food }) => food.group),
  );
  return groups.size === 1
    ? lineOf({ ...cell, text: cell.text.replace(/,(?= \d)/g, '/') })
    : cell;
}

/** Rewrites a row in the usual order (day, meal, time, food), without its figures. */
export function unfoldRecord(line: Line, row: Line[], fields: Field[]): Line[] {
  const cellsFor = (wanted: Role): Line[] =>
    fields.flatMap(({ role, unit }, column) => {
      const cell = row[column] ?? NO_CELL;
      if (role !== wanted || isBlank(cell)) return [];
      const isBare =
        wordsIn(cell.terms).length === 1 && holdsAmount(cell.terms);
      return isBare
        ? lineOf({ ...cell, text: `${cell.text.trimEnd()} ${unit}` })
        : cell;
    });
  const joined = (cells: Line[], separator = '\t'): Line =>
    lineOf(joinUp(cells, separator), { source: line.source, flag: line.flag });
  const foodsIn = (cells: Line[]): number =>
    cells.flatMap(cell => only(cell.terms, 'food')).length;

  // "Açıklama" may be where a table gives the amounts or the foods themselves.
  const isWhole = listsFood(cellsFor('food').flatMap(cell => cell.terms));
  const notes = isWhole ? cellsFor('remark') : [];
  const counts = cellsFor('group').filter(
    ({ terms }) => only(terms, 'number')[0]?.value !== 0,
  );
  const written = [
    ...cellsFor('food'),
    ...(isWhole ? [] : cellsFor('remark')),
    ...(counts.length > 0 ? [joined(counts, ', ')] : []),
  ];
  // A form names every group, and leaves some without a count.
  const isLeftBlank =
    written.length === 1 &&
    fields.filter(field => field.counts).length > 1 &&
    written.every(({ terms }) => statesCount(terms) && !holdsAmount(terms));
  const foods = isLeftBlank ? [] : written;
  const examples = cellsFor('example');
  // One food can stand for one count. Several only show a way to eat what is counted beside them.
  const onlyShows =
    foodsIn(examples) > 1 &&
    foodsIn(foods) > 0 &&
    foods.some(cell => holdsAmount(cell.terms));
  const main = joined([
    ...cellsFor('day'),
    ...cellsFor('meal'),
    ...cellsFor('time'),
    ...withCountLast(foods),
    ...(onlyShows ? [] : examples),
  ]);
  const offers = (cell: Line): boolean => is(cell.terms[0], 'or');
  const others = [
    ...cellsFor('alternative').map(cell =>
      offers(cell) ? cell : joined([lineSaying('veya'), asChoices(cell)], ' '),
    ),
    ...notes.filter(offers),
  ];
  const remarks = [
    ...(onlyShows ? examples : []),
    ...notes.filter(cell => !offers(cell)),
  ];
  return [
    ...(foodsIn(foods) > 1
      ? [main, ...others]
      : [joined([main, ...others], ' ')]),
    ...remarks.map(cell => ({ ...joined([cell]), isRemark: true })),
  ];
}
