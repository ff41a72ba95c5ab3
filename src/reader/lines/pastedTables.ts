import { listsFood } from '../counts/amounts';
import { cutBefore, onFrom, upTo } from '../runs';
import { isMainMeal } from '../vocabulary/calendar';
import {
  groupNamedBy,
  has,
  is,
  namesCountedFood,
  only,
  type Term,
} from '../words/terms';

import {
  isAmount,
  isBareFood,
  isTime,
  namesMeal,
  NO_CELL,
  type Unfolded,
} from './cells';
import { cutOut, joinUp, type Line, lineOf } from './line';

const LONGEST_COLUMN = 40;

/** Where a second heading starts, in "KAHVALTI 08:00 ÖĞLE 12:30". */
function secondHeadingIn({ terms, text }: Line): Term | undefined {
  if (
    terms.length > 8 ||
    !terms.every(term => is(term, 'meal', 'number', 'open', 'close')) ||
    text.includes('  ')
  )
    return undefined;
  const [first, second, third] = only(terms, 'meal');
  const areMain = [first, second].every(term => term && isMainMeal(term.meal));
  return !third &&
    first?.meal !== second?.meal &&
    (areMain || only(terms, 'number').length === 2)
    ? second
    : undefined;
}

/** Two columns can be run together with only a space between them. Where a line parts is then a guess. */
export function withColumnsParted(lines: Line[]): Line[] {
  let inColumns = false;
  return lines.map(line => {
    const heading = secondHeadingIn(line);
    inColumns =
      !!heading ||
      (inColumns &&
        has(line.terms, 'food') &&
        !has(line.terms, 'meal') &&
        !groupNamedBy(line.terms[0]));
    if (!inColumns) return line;
    const second =
      heading ??
      onFrom(line.terms, term => is(term, 'food')).find(term =>
        is(term, 'number'),
      );
    const cut = second?.start ?? line.text.length;
    return lineOf(joinUp([cutOut(line, 0, cut), cutOut(line, cut)], '\t'), {
      flag: 'unclearPlace',
    });
  });
}

function columnAt(
  lines: Line[],
  at: number,
  fits: (line: Line) => boolean,
): Line[] {
  return fits(lines[at] ?? NO_CELL)
    ? upTo(lines.slice(at, at + LONGEST_COLUMN), line => !fits(line))
    : [];
}

function doubted(lines: Line[]): Line[] {
  return lines.map(line => ({ ...line, flag: 'unclearPlace' }));
}

function isHeading(line: Line): boolean {
  return (
    namesMeal(line) && !has(line.terms, 'unknown', 'verb', 'same', 'otherUnit')
  );
}

/** A timetable may stand right above the plan. Then the last name is set apart, or has come before. */
function endsInAnotherList(names: Line[]): boolean {
  const mains = names
    .flatMap(({ terms }) => only(terms, 'meal').slice(-1))
    .map(({ meal }) => meal)
    .filter(isMainMeal);
  return (
    new Set(mains).size < mains.length ||
    (!!names[names.length - 1]?.followsGap && !names[1]?.followsGap)
  );
}

/** All the meals' names, then perhaps their times, then a line or a paragraph for each. */
function mealsThenFoods(lines: Line[], at: number): Unfolded | null {
  const isLabel = (line: Line): boolean => isHeading(line) || isTime(line);
  if (isLabel(lines[at - 1] ?? NO_CELL)) return null;
  const labels = columnAt(lines, at, isLabel);
  const names = labels.filter(isHeading);
  if (names.length < 3 || endsInAnotherList(names)) return null;
  const times = labels.filter(line => !isHeading(line));
  const foods = columnAt(
    lines,
    at + labels.length,
    ({ terms }) => has(terms, 'food') && !has(terms, 'meal', 'verb', 'day'),
  );
  if (foods.filter(({ terms }) => listsFood(terms)).length < names.length)
    return null;
  const menus = [
    cutBefore(foods, (line, down) => down > 0 && line.followsGap),
    foods.map(line => [line]),
  ].find(({ length }) => length === names.length);
  const timeOf = (meal: number): Line[] =>
    times.length === names.length ? times.slice(meal, meal + 1) : [];
  return {
    lines: menus
      ? names.flatMap((name, meal) => [
          name,
          ...timeOf(meal),
          ...(menus[meal] ?? []).map(line => ({ ...line, followsGap: false })),
        ])
      : [...labels, ...doubted(foods)],
    next: at + labels.length + foods.length,
  };
}

/** A meal's foods, then their amounts, or the other way round. */
function foodsAndAmounts(lines: Line[], at: number): Unfolded | null {
  const [one, other] = isAmount(lines[at] as Line)
    ? [isAmount, isBareFood]
    : [isBareFood, isAmount];
  // Under its food, "2 dilim" and "50 g" are one food's two measures.
  const above = lines[at - 1] ?? NO_CELL;
  if (one(above) || other(above)) return null;
  const left = columnAt(lines, at, one);
  const right = left.length > 1 ? columnAt(lines, at + left.length, other) : [];
  if (
    right.length < 2 ||
    [...left, ...right].filter(({ terms }) => namesCountedFood(terms)).length <
      2
  )
    return null;
  return {
    lines:
      left.length === right.length
        ? left.map((line, row) =>
            lineOf(joinUp([line, right[row] as Line], ' ')),
          )
        : doubted([...left, ...right]),
    next: at + left.length + right.length,
  };
}

/** Reads a table that was copied a column at a time, if one starts at this line. */
export function unfoldByColumn(lines: Line[], at: number): Unfolded | null {
  return mealsThenFoods(lines, at) ?? foodsAndAmounts(lines, at);
}
