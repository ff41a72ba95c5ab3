import { upTo, flatMapped, flattened } from '../runs';
import { groupNamedBy, has, is, only } from '../words/terms';

import {
  rowsOnOneLine,
  withGridRowsWhole,
  withStrungCountsParted,
} from './brokenGrids';
import { withGroupsByMeal } from './byGroup';
import { isBlank, isMeasure, namesMeal, type Unfolded } from './cells';
import { unfoldColumns } from './columns';
import { type Field, fieldsOn } from './fields';
import { unfoldGrid } from './grid';
import { withInitialsSpelled } from './initials';
import { withGridLettersSpelled } from './legend';
import {
  cutOut,
  joinUp,
  type Line,
  lineOf,
  lineSaying,
  reworded,
  wordsIn,
} from './line';
import { unfoldMealGrid } from './mealGrid';
import { unfoldByColumn, withColumnsParted } from './pastedTables';
import { unfoldExamples, unfoldRecords } from './records';
import {
  withCommasAsTabs,
  withSignsAsTabs,
  withTabsAsGaps,
} from './spreadsheets';
import { restack } from './stacks';

const LONGEST_KEY = 12;

/** A rule drawn across the page parts two lines as a blank one does. A lone "+" leads the line below, and a lone "/" offers it. */
function withoutRules(lines: Line[]): Line[] {
  if (!lines.some(isBlank)) return lines;
  return lines.flatMap((line, at) => {
    if (/^\/\/?$/.test(line.text.trim())) return lineSaying('or');
    if (isBlank(line)) return [];
    const above = lines[at - 1];
    if (above?.text.trim() === '+')
      return lineOf(joinUp([above, line], ' '), {
        source: line.source,
        isRemark: line.isRemark,
      });
    return above && isBlank(above) ? { ...line, followsGap: true } : line;
  });
}

function withoutBorder(line: Line): Line {
  const [, left] = /^(\s*\|).*\|$/.exec(line.text) ?? [];
  if (!left) return line;
  const end = line.text.slice(0, -1).trimEnd().length;
  return reworded(line, cutOut(line, left.length, end));
}

/** "Ekmek 2 - 3 1 2", from a grid whose headings were not found. */
function withStrayRowFlagged(line: Line): Line {
  const [label, ...values] = wordsIn(line.terms);
  const isRow =
    groupNamedBy(label) &&
    only(values, 'number').length > 1 &&
    values.every(
      term =>
        is(term, 'number') || (is(term, 'unknown') && term.text.length === 1),
    );
  return isRow ? { ...line, flag: 'unclearPlace' } : line;
}

/** "Besin grubu | Günlük değişim" also says that the day's totals may follow. */
function titleFrom({ terms }: Line): Line[] {
  if (has(terms, 'meal', 'clock') || !has(terms, 'group', 'daily', 'total'))
    return [];
  return [lineSaying(has(terms, 'daily') ? 'daily' : '')];
}

/** The measures under a grid of counts are its key, and no part of its last meal. */
function withKeyAsRemarks(grid: Unfolded, lines: Line[]): Unfolded {
  const key = upTo(
    lines.slice(grid.next, grid.next + LONGEST_KEY),
    line =>
      !(isMeasure(line) || has(line.terms, 'size')) ||
      has(line.terms, 'meal', 'day', 'daily', 'total', 'habit') ||
      /\d[:.]\d\d/.test(line.text),
  );
  return {
    lines: [...grid.lines, ...key.map(line => ({ ...line, isRemark: true }))],
    next: grid.next + key.length,
  };
}

function tableAt(lines: Line[], at: number): Unfolded | null {
  const ofOneMeal = unfoldMealGrid(lines, at);
  const grid = ofOneMeal ? null : unfoldGrid(lines, at);
  if (grid)
    return grid.lines.some(namesMeal) ? withKeyAsRemarks(grid, lines) : grid;
  return ofOneMeal ?? unfoldColumns(lines, at) ?? unfoldByColumn(lines, at);
}

/** Rewrites each table as the headings and lines that a plain list would have. */
export function unfoldTables(written: Line[]): Line[] {
  const lines = [
    restack,
    withoutRules,
    withStrungCountsParted,
    withGridRowsWhole,
    withTabsAsGaps,
    withInitialsSpelled,
    withGridLettersSpelled,
    withCommasAsTabs,
    withSignsAsTabs,
    withColumnsParted,
    withGroupsByMeal,
  ].reduce((some, step) => step(some), flatMapped(written, rowsOnOneLine));
  const plain: Line[][] = [];
  let fields: Field[] | null = null;
  for (let at = 0; at < lines.length;) {
    const line = lines[at] as Line;
    const table = tableAt(lines, at);
    const header = table ? null : fieldsOn(line);
    fields = header ?? fields;
    const read =
      table ??
      (fields && !header
        ? unfoldRecords(lines, at, fields)
        : unfoldExamples(lines, at));
    plain.push(
      read?.lines ??
        (header ? titleFrom(line) : [withStrayRowFlagged(withoutBorder(line))]),
    );
    at = read?.next ?? at + 1;
  }
  return flattened(plain);
}
