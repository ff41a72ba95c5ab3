import { cutBefore } from '../runs';
import { has, only } from '../words/terms';

import {
  type Cell,
  cellsOf,
  DITTO,
  isBlank,
  isTime,
  MOST_COLUMNS,
  namesDay,
  namesGroup,
  namesMeal,
  NO_CELL,
  type Unfolded,
} from './cells';
import { type Row, rowsUnder, type Test, withSpansJoined } from './columnRows';
import { namesColumn } from './fields';
import { joinUp, type Line, lineOf, lineSaying } from './line';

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

/** "Ana yemek", "İçecek" and "Saat" label the parts of each meal, where "Salı" or "2" starts another menu. */
function namesCourses(bands: Row[][], heads: Test): boolean {
  const terms = bands
    .flat()
    .flatMap(({ labels }) => labels.flatMap(label => label.terms));
  return (
    heads === namesMeal &&
    !has(
      terms,
      'day',
      'dayWord',
      'weekWord',
      'option',
      'occasion',
      'or',
      'number',
      'ordinal',
      'code',
    ) &&
    !terms.some(({ text }) => /^[a-d]$/.test(text))
  );
}

function withoutLabels(bands: Row[][]): Row[] {
  return bands.flatMap(band => {
    const terms = band.flatMap(({ labels }) =>
      labels.flatMap(label => label.terms),
    );
    const isRemark = has(terms, 'example', 'remark', 'not') && bands.length > 1;
    return band
      .filter(
        ({ cells }) =>
          !has(terms, 'otherUnit') ||
          cells.some(cell => has(cell.terms, 'food')),
      )
      .map(({ cells }) => ({
        labels: [],
        cells: cells.map(cell => ({ ...cell, isRemark })),
      }));
  });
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
  // "Lunch | noon" is one meal and its time.
  if (
    header.length === 2 &&
    header[1]?.terms.some(({ text }) => text === 'noon')
  )
    return null;
  const heads = [namesDay, namesMeal, namesOption].find(
    test => header.filter(test).length > 1,
  );
  if (!heads || header.length > MOST_COLUMNS) return null;
  const rows = rowsUnder(header, heads, lines, at);
  if (rows.length === 0) return null;

  const named = header
    .slice(header.findIndex(heads))
    .map(cell => (!heads(cell) && namesColumn(cell) ? NO_CELL : cell));

  const width = Math.max(
    named.length,
    ...new Set(rows.map(row => row.cells.length)),
  );
  const titles = Array.from(
    { length: width },
    (_, column) => named[column] ?? NO_CELL,
  );
  const bands = bandsOf(
    rows.map(row => ({ ...row, cells: withSpansJoined(row.cells, named) })),
  );
  const unfolded =
    heads === namesDay
      ? titles.flatMap((title, column) => [
          title,
          ...bands.flatMap(band => {
            const cells = underDay(band, column, namesDay(title) ? width : 0);
            const labels = labelsOf(band).filter(
              label =>
                !namesGroup(label) ||
                has(label.terms, 'meal') ||
                !cells.every(isBlank),
            );
            return [...labels, ...cells];
          }),
        ])
      : (namesCourses(bands, heads) ? [withoutLabels(bands)] : bands).flatMap(
          band => [
            ...labelsOf(band),
            ...titles.flatMap((title, column) => [
              ...asTitle(title, heads),
              ...under(band, column),
            ]),
          ],
        );
  return {
    lines: unfolded
      .filter(line => !isBlank(line))
      .map(line => ({ ...line, source: line.text })),
    next: at + 1 + rows.length,
  };
}
