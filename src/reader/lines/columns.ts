import { holdsAmount } from '../counts/amounts';
import { cutBefore } from '../runs';
import { has, is, only } from '../words/terms';

import {
  alignUnder,
  type Cell,
  cellsOf,
  isBlank,
  isRuled,
  isTime,
  MOST_COLUMNS,
  namesDay,
  namesMeal,
  NO_CELL,
  type Unfolded,
} from './cells';
import { joinUp, type Line, lineOf, lineSaying } from './line';

type Test = (cell: Line) => boolean;

/** The cells under a table's headings, and what stands to their left. */
type Row = { labels: Cell[]; cells: Cell[] };

const DITTO = /^\s*(?:["“”〃]|''|-?\/\/-?|" ")\s*$/;

/** "Seçenek 2", "Dışarıda", "2. hafta", "1500 kcal", "B". */
function namesOption({ terms, text }: Line): boolean {
  const isNumbered =
    terms.length > 1 &&
    (has(terms, 'option') ||
      (has(terms, 'weekWord', 'otherUnit') && has(terms, 'number', 'ordinal')));
  return (
    !has(terms, 'food', 'example') &&
    (isNumbered || has(terms, 'occasion') || /^\s*[a-d]\s*$/i.test(text))
  );
}

function asTitle(cell: Cell, heads: Test): Line[] {
  return heads === namesOption &&
    namesOption(cell) &&
    !has(cell.terms, 'option', 'occasion')
    ? [lineSaying('option'), { ...cell, isRemark: true }]
    : [cell];
}

/** A meal, a day or a time on a row of its own, across a table whose columns are something else. */
function bannerIn(cells: Cell[], heads: Test): Cell[] | null {
  const written = cells.filter(cell => cell.text.replace(/""/, '').trim());
  const [label = NO_CELL] = written;
  const isLabel =
    namesDay(label) ||
    namesMeal(label) ||
    (isTime(label) && heads !== namesMeal);
  return written.length === 1 && isLabel && !heads(label) ? written : null;
}

function rowsUnder(
  header: Cell[],
  heads: Test,
  lines: Line[],
  at: number,
): Row[] {
  const first = header.findIndex(heads);
  const rows: Row[] = [];
  let labelled = first;
  for (let line = lines[at + 1]; line; line = lines[at + 1 + rows.length]) {
    const cells = cellsOf(line);
    const banner = bannerIn(cells, heads);
    if (banner && cellsOf(lines[at + 2 + rows.length] ?? NO_CELL).length > 1) {
      rows.push({ labels: banner, cells: [] });
      continue;
    }
    const isLastOfColumn =
      !isBlank(header[0] ?? NO_CELL) &&
      is(line.terms[0], 'number') &&
      holdsAmount(line.terms);
    if (
      cells.length > MOST_COLUMNS ||
      (cells.length < 2 && !isLastOfColumn && !/^ {8}/.test(line.text)) ||
      cells.filter(
        cell => (namesDay(cell) || namesMeal(cell)) && !has(cell.terms, 'same'),
      ).length > 1
    )
      break;
    // The header may have no cell over the labels.
    const [label = NO_CELL] = cells;
    if (first === 0 && (namesDay(label) || namesMeal(label)) && !heads(label))
      labelled = 1;
    const whole = labelled > first ? [NO_CELL, ...header] : header;
    const row =
      isRuled(lines[at] as Line) || cells.length >= whole.length
        ? cells
        : alignUnder(whole, cells);
    if (!row) break;
    rows.push({ labels: row.slice(0, labelled), cells: row.slice(labelled) });
  }
  return rows;
}

/** A row with no label goes on with the one above it. So does one with only a time, where others have names. */
function bandsOf(rows: Row[]): Row[][] {
  const isLabelled = ({ labels }: Row): boolean => !labels.every(isBlank);
  const isNamed = ({ labels }: Row): boolean =>
    labels.some(label => !isBlank(label) && !isTime(label));
  return cutBefore(rows, rows.some(isNamed) ? isNamed : isLabelled).filter(
    band => band.length > 0,
  );
}

function under(band: Row[], column: number): Line[] {
  return band.map(({ cells }) => {
    const cell = cells[column] ?? NO_CELL;
    return DITTO.test(cell.text) && band.length === 1
      ? lineSaying('same')
      : cell;
  });
}

/** One cell merged across the week comes as the first day's, with nothing beside it. */
function underDay(band: Row[], column: number, days: number): Line[] {
  const isMerged =
    days > 2 &&
    band.every(({ cells }) => cells.slice(1).every(cell => !cell.text.trim()));
  if (!isMerged || column === 0) return under(band, column);
  const merged = under(band, 0);
  return merged.some(({ terms }) => has(terms, 'day'))
    ? merged
    : merged.map(line => ({ ...line, flag: 'unclearPlace' }));
}

function labelsOf(band: Row[]): Line[] {
  return band.map(({ labels }) => lineOf(joinUp(labels, ' ')));
}

/** Reads a table with a column for each day, meal or option, if one starts at this line. */
export function unfoldColumns(lines: Line[], at: number): Unfolded | null {
  const top = lines[at] as Line;
  if (
    (only(top.terms, 'meal', 'day', 'dayWord', 'option').length < 2 &&
      top.terms[0]?.text !== 'ogun' &&
      top.terms[0]?.text !== 'meal') ||
    has(top.terms, 'food', 'same')
  )
    return null;
  const header = cellsOf(top);
  const heads = [namesDay, namesMeal, namesOption].find(
    test => header.filter(test).length > 1,
  );
  if (!heads || header.length > MOST_COLUMNS) return null;
  const rows = rowsUnder(header, heads, lines, at);
  if (rows.length === 0) return null;

  const named = header.slice(header.findIndex(heads));
  const width = Math.max(
    named.length,
    ...new Set(rows.map(row => row.cells.length)),
  );
  const titles = Array.from(
    { length: width },
    (_, column) => named[column] ?? NO_CELL,
  );
  const bands = bandsOf(rows);
  const unfolded =
    heads === namesDay
      ? titles.flatMap((title, column) => [
          title,
          ...bands.flatMap(band => [
            ...labelsOf(band),
            ...underDay(band, column, namesDay(title) ? width : 0),
          ]),
        ])
      : bands.flatMap(band => [
          ...labelsOf(band),
          ...titles.flatMap((title, column) => [
            ...asTitle(title, heads),
            ...under(band, column),
          ]),
        ]);
  return {
    lines: unfolded
      .filter(line => !isBlank(line))
      .map(line => ({ ...line, source: line.text })),
    next: at + 1 + rows.length,
  };
}
