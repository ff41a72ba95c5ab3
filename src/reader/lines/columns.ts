import { holdsAmount, listsFood } from '../counts/amounts';
import { cutBefore } from '../runs';
import { has, is, only } from '../words/terms';

import {
  alignUnder,
  type Cell,
  cellAt,
  cellsOf,
  DITTO,
  isAmount,
  isBlank,
  isRuled,
  isTime,
  MOST_COLUMNS,
  namesDay,
  namesGroup,
  namesMeal,
  NO_CELL,
  type Unfolded,
} from './cells';
import { namesColumn } from './fields';
import { joinUp, type Line, lineOf, lineSaying } from './line';

type Test = (cell: Line) => boolean;

/** The cells under a table's headings, and what stands to their left. */
type Row = { labels: Cell[]; cells: Cell[] };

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

/** In spaced columns, a food's amount may be set off from it as well. */
function withAmountsJoined(line: Line, header: Cell[]): Cell[] {
  const columnOf = ({ start }: Cell): number =>
    header.filter(title => title.start <= start + 2).length;
  const cells = cellsOf(line);
  const goesOn = (cell: Cell, at: number): boolean => {
    const before = cells[at - 1];
    return (
      !before ||
      (isAmount(cell) &&
        has(before.terms, 'food') &&
        columnOf(cell) === columnOf(before))
    );
  };
  return cutBefore(cells, (cell, at) => !goesOn(cell, at)).map(
    ([first = NO_CELL, ...rest]) =>
      rest.length > 0 ? cellAt(line, first.start, rest.pop()?.end ?? 0) : first,
  );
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
    const cells = isRuled(line)
      ? cellsOf(line)
      : withAmountsJoined(line, header);
    const banner = bannerIn(cells, heads);
    if (banner && cellsOf(lines[at + 2 + rows.length] ?? NO_CELL).length > 1) {
      rows.push({ labels: banner, cells: [] });
      continue;
    }
    const isLastOfColumn =
      !isBlank(header[0] ?? NO_CELL) &&
      (is(line.terms[0], 'number')
        ? holdsAmount(line.terms)
        : listsFood(line.terms) &&
          !line.followsGap &&
          !has(line.terms, 'verb', 'meal', 'daily', 'total', 'habit'));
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

/** A heading may span a column of foods and an untitled one of their amounts. */
function withSpansJoined(cells: Cell[], titles: Cell[]): Cell[] {
  const isSpanned = (column: number): boolean =>
    column > 0 &&
    isBlank(titles[column] ?? NO_CELL) &&
    !isBlank(titles[column - 1] ?? NO_CELL) &&
    cells.slice(column - 1, column + 1).some(isAmount);
  return cells.map((cell, column) => {
    if (isSpanned(column)) return NO_CELL;
    return isSpanned(column + 1)
      ? { ...cell, ...lineOf(joinUp(cells.slice(column, column + 2), ' ')) }
      : cell;
  });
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
