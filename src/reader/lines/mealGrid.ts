import { groupNamedBy, has, is } from '../words/terms';

import {
  alignUnder,
  cellsOf,
  isRuled,
  namesGroup,
  namesMeal,
  NO_CELL,
  type Unfolded,
} from './cells';
import { linesOf } from './gridLines';
import { type Line, wordsIn } from './line';
import { headerWordsOf, rowWordsOf } from './runTogether';

/** Under a meal's heading, a row of groups over a row of counts is that meal's. */
export function unfoldMealGrid(lines: Line[], at: number): Unfolded | null {
  const [above, top, row] = [lines[at - 1], lines[at], lines[at + 1]];
  if (
    !above ||
    !top ||
    !row ||
    !namesMeal(above) ||
    has(top.terms, 'number') ||
    has(above.terms, 'daily', 'total')
  )
    return null;
  if (
    !top.terms.some(groupNamedBy) ||
    !has(row.terms, 'number') ||
    !wordsIn(row.terms).every(term => is(term, 'number'))
  )
    return null;
  const [groups, counts] = has(top.terms, 'cell')
    ? [cellsOf(top), cellsOf(row)]
    : [headerWordsOf(top, 0), rowWordsOf(row)];
  const cells =
    groups.length === counts.length || isRuled(row)
      ? counts
      : alignUnder(groups, counts);
  if (
    !cells ||
    (groups.length < 2 && !isRuled(top)) ||
    !groups.every(namesGroup)
  )
    return null;
  const meal = { ...NO_CELL, ...above };
  const grid = [
    [NO_CELL, meal],
    ...groups.map((group, column) => [group, cells[column] ?? NO_CELL]),
  ];
  return { lines: linesOf(grid).slice(1), next: at + 2 };
}
