import { holdsAmount } from '../counts/amounts';
import { has, namesCountedFood, only } from '../words/terms';

import {
  alignUnder,
  type Cell,
  cellsOf,
  isBlank,
  isRuled,
  isTime,
  MOST_COLUMNS,
  namesMeal,
  NO_CELL,
  numbersRows,
} from './cells';
import { joinUp, type Line, lineOf, lineSaying, wordsIn } from './line';

/** A `figure` is a row's number, its calories or a nutrient. */
type Role =
  | 'day'
  | 'meal'
  | 'time'
  | 'food'
  | 'alternative'
  | 'example'
  | 'remark'
  | 'figure';

/** A column of a table that has a row for each food or meal. `unit` is what its bare numbers count. */
export type Field = Cell & { role: Role; unit: string };

function roleOf(cell: Cell, followsFood: boolean): Role {
  const { terms } = cell;
  const says = (words: RegExp): boolean =>
    terms.some(term => words.test(term.text));
  if (has(terms, 'otherUnit', 'food') || says(/^enerji$/) || numbersRows(cell))
    return 'figure';
  if (has(terms, 'clock')) return 'time';
  if (wordsIn(terms).length === 1 && has(terms, 'dayWord')) return 'day';
  if (has(terms, 'meal') && !has(terms, 'column', 'example', 'option'))
    return 'meal';
  if (!followsFood) return 'food';
  if (has(terms, 'example') || says(/^menu$/)) return 'example';
  if (has(terms, 'option', 'pickOne', 'instead', 'or')) return 'alternative';
  return says(/^(not|notlar|notes?)$/) ? 'remark' : 'food';
}

/** "Miktar (g)", "Değişim". */
function unitOver({ terms, text }: Cell): string {
  const unit = only(terms, 'unit').find(
    term => term.unit === 'gram' || term.unit === 'exchange',
  );
  return unit ? text.slice(unit.start, unit.end) : '';
}

/** Reads a heading row such as "Öğün | Besin | Miktar (g) | Kalori". */
export function fieldsOn(line: Line): Field[] | null {
  const { terms } = line;
  if (
    !has(terms, 'column', 'meal', 'clock', 'group') ||
    has(terms, 'number', 'code')
  )
    return null;
  const cells = cellsOf(line);
  const isHeader = has(terms, 'column') || !has(terms, 'colon', 'food');
  if (
    !isHeader ||
    cells.filter(cell => !isBlank(cell)).length < 2 ||
    cells.length > MOST_COLUMNS ||
    cells.some(namesMeal)
  )
    return null;
  let followsFood = false;
  return cells.map(cell => {
    const role = roleOf(cell, followsFood);
    followsFood ||= role === 'food' && !isBlank(cell);
    return {
      ...cell,
      role,
      unit: role === 'day' ? cell.text.trim() : unitOver(cell),
    };
  });
}

function suits({ role }: Field, cell: Cell): boolean {
  if (role === 'figure')
    return (
      !has(cell.terms, 'food', 'meal') &&
      !(isTime(cell) && cell.text.includes(':'))
    );
  return (
    !['day', 'meal', 'time'].includes(role) || !namesCountedFood(cell.terms)
  );
}

/** A line's cells under the fields. Rows under a meal's first one may leave out its column. */
function placed(line: Line, fields: Field[]): Cell[] | undefined {
  const cells = cellsOf(line);
  const missing = fields.length - cells.length;
  if (cells.length < 2 || missing < 0) return undefined;
  return [
    isRuled(line) || missing === 0 ? cells : alignUnder(fields, cells),
    [...fields.slice(0, missing).map(() => NO_CELL), ...cells],
  ]
    .filter(row => row !== null)
    .find(row =>
      fields.every((field, column) => suits(field, row[column] ?? NO_CELL)),
    );
}

/** Rewrites a row in the usual order (day, meal, time, food), without its figures. */
export function unfoldRecord(line: Line, fields: Field[]): Line[] {
  const row = placed(line, fields);
  if (!row) return [line];
  const cellsFor = (wanted: Role): Line[] =>
    fields.flatMap(({ role, unit }, column) => {
      const cell = row[column] ?? NO_CELL;
      if (role !== wanted || isBlank(cell)) return [];
      const isBare =
        wordsIn(cell.terms).length === 1 && holdsAmount(cell.terms);
      return isBare
        ? { ...cell, text: `${cell.text.trimEnd()} ${unit}` }
        : cell;
    });
  const joined = (cells: Line[], separator = '\t'): Line =>
    lineOf(joinUp(cells, separator), { source: line.source, flag: line.flag });
  const foodsIn = (cells: Line[]): number =>
    cells.flatMap(cell => only(cell.terms, 'food')).length;

  const [foods, examples] = [cellsFor('food'), cellsFor('example')];
  // One food can stand for one count. Several only show a way to eat what is counted beside them.
  const onlyShows =
    foodsIn(examples) > 1 &&
    foodsIn(foods) > 0 &&
    foods.some(cell => holdsAmount(cell.terms));
  const main = joined([
    ...cellsFor('day'),
    ...cellsFor('meal'),
    ...cellsFor('time'),
    ...foods,
    ...(onlyShows ? [] : examples),
  ]);
  const others = cellsFor('alternative').map(cell =>
    joined([lineSaying('veya'), cell], ' '),
  );
  const remarks = [...(onlyShows ? examples : []), ...cellsFor('remark')];
  return [
    ...(foodsIn(foods) > 1
      ? [main, ...others]
      : [joined([main, ...others], ' ')]),
    ...remarks.map(cell => ({ ...joined([cell]), isRemark: true })),
  ];
}
