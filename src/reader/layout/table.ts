import { areLevel, boundsOf, runsOf, shareOf } from './geometry';
import { dealt, spansOf } from './gutters';
import {
  areTitles,
  isFigure,
  isHeading,
  isLabel,
  isWholeRow,
  namesDay,
  namesFood,
  namesTime,
  opensSection,
  placeInDay,
  withoutRemark,
} from './labels';
import { ROUND_TIME } from './order';
import { asOne, inRows, joined, type Phrase, textOf } from './phrases';
import type { Line } from './sourceLine';
import { paragraphsOf, unwrapped } from './wrapping';

/** `margin` is where the cell's lines have to wrap. */
export type Cell = { phrases: Phrase[]; margin: number };
export type Table = Cell[][];

/** With this many columns beside the meals, they are food groups. */
const GRID_COLUMNS = 4;

/** A table's cells in the order that a person would read them out. */
export function tableLines(table: Table): Line[] {
  const titled = table.map(row => areTitles(row.map(whole)));
  const next = titled.indexOf(true, 1);
  if (next > 0)
    return [
      ...tableLines(table.slice(0, next)),
      ...tableLines(table.slice(next)),
    ];

  const [head = [], ...body] = table;
  const labels = countLabelColumns(titled[0] ? body : table);
  const contents = body
    .flatMap(row => row.slice(Math.max(1, labels)))
    .filter(isFilled);
  if (shareOf(contents, cell => isFigure(whole(cell))) > 0.6)
    return withHiddenWalls(table).map(asRow);
  if (titled[0]) return menuLines(head, body, labels);
  if (labels === 0 || head.length - labels >= GRID_COLUMNS)
    return table.flatMap(lineByLine);
  if (head.length - labels > 1)
    return table.flatMap(row => withLabels(row, labels));
  return withTimesBelow(table, labels).flatMap(rows => [
    ...heading(rows.flatMap(row => row.slice(0, labels))),
    ...rows.flatMap(row => row.slice(labels)).flatMap(cellLines),
  ]);
}

/** Where each meal's time stands in the row under its name, the two rows are one meal. */
function withTimesBelow(table: Table, labels: number): Table[] {
  const labelOf = (row: Cell[]): Phrase =>
    joined(row.slice(0, labels).map(whole));
  const first = table.find(
    row =>
      namesTime(labelOf(row)) ||
      placeInDay(labelOf(row)) !== null ||
      (isHeading(labelOf(row)) && row.map(whole).some(isWholeRow)),
  );
  const namesComeFirst = first !== undefined && !namesTime(labelOf(first));
  return runsOf(
    table,
    (row, run) =>
      namesComeFirst &&
      namesTime(labelOf(row)) &&
      !textOf(labelOf(row)).endsWith(':') &&
      run
        .map(labelOf)
        .every(label => isHeading(label) && !ROUND_TIME.test(textOf(label))),
  );
}

/** Parts a grid's column that holds figures side by side, since glare or a crease hid the rule between them. */
function withHiddenWalls(table: Table): Table {
  const spans = (table[0] ?? []).map((_, column) => {
    const lines = table.flatMap(row => inRows(row[column]?.phrases ?? []));
    const pairs = lines.filter(line => line.length > 1);
    return pairs.length > 1 && pairs.some(line => line.every(isFigure))
      ? spansOf(lines.flat())
      : [];
  });
  return table.map(row =>
    row.flatMap((cell, column) => {
      const parts = spans[column] ?? [];
      return parts.length > 1
        ? dealt(cell.phrases, parts).map(phrases => ({ ...cell, phrases }))
        : [cell];
    }),
  );
}

/** A table with days, meals or options along its top. */
function menuLines(head: Cell[], body: Table, labels: number): Line[] {
  const titles = head.slice(labels);
  const isMenu =
    body.length > 0 &&
    titles.slice(0, 1).map(whole).some(isLabel) &&
    !head.slice(0, labels).map(whole).some(namesFood);
  if (!isMenu) return [head, ...body].map(asRow);

  const labelOf = (row: Cell[]): Line[] => heading(row.slice(0, labels));
  const foodsOf = (row: Cell[], column: number): Line[] =>
    row.slice(labels + column, labels + column + 1).flatMap(cellLines);
  const goesDown = labels === 0 || titles.map(whole).some(namesDay);
  return goesDown
    ? titles.flatMap((title, column) => [
        ...heading([title]),
        ...body.flatMap(row => [...labelOf(row), ...foodsOf(row, column)]),
      ])
    : body.flatMap(row => [
        ...labelOf(row),
        ...titles.flatMap((title, column) => [
          ...heading([title]),
          ...foodsOf(row, column),
        ]),
      ]);
}

/** Foods beside their amounts, with the meal's name on the first line. */
function withLabels(row: Cell[], labels: number): Line[] {
  const names = asRow(row.slice(0, labels));
  return lineByLine(row.slice(labels)).map((line, index) => [
    ...names.map(words => (index === 0 ? words : [])),
    ...line,
  ]);
}

/** Cells with the same number of lines are read across, a line at a time. */
function lineByLine(row: Cell[]): Line[] {
  const printed = (cell: Cell): Line[] =>
    inRows(cell.phrases).map(line => line.map(({ words }) => words));
  for (const cells of [row.map(cellLines), row.map(printed)]) {
    const length = Math.max(1, ...cells.map(lines => lines.length));
    if (cells.every(lines => lines.length === 0 || lines.length === length)) {
      return Array.from({ length }, (_, index) =>
        cells.map(lines => lines[index]?.flat() ?? []),
      );
    }
  }
  return row.length > GRID_COLUMNS ? [asRow(row)] : byHeight(row);
}

/** A food and its amount belong together where they stand level, though either may have wrapped. */
function byHeight(row: Cell[]): Line[] {
  const entries = row
    .flatMap(({ phrases, margin }, column) =>
      paragraphsOf(phrases, margin).map(rows => ({
        ...joined(rows.flat()),
        column,
      })),
    )
    .sort((a, b) => a.box.top - b.box.top);
  return runsOf(
    entries,
    (entry, level) =>
      level.every(({ column }) => column !== entry.column) &&
      areLevel(boundsOf(level), entry.box),
  ).map(level =>
    row.map((_, at) => level.find(({ column }) => column === at)?.words ?? []),
  );
}

/** How many columns, from the left, hold only meals, days and times. */
function countLabelColumns(rows: Table): number {
  const isLabels = (column: number): boolean => {
    const cells = rows
      .flatMap(row => row.slice(column, column + 1))
      .filter(isFilled);
    const bare = cells
      .filter(
        cell =>
          !cell.phrases.some(isWholeRow) ||
          !namesFood(withoutRemark(whole(cell))),
      )
      .map(whole);
    const labels = bare.filter(
      cell => isLabel(cell) || opensSection(cell),
    ).length;
    return (
      bare.length > cells.length / 2 &&
      labels >= cells.length / 2 &&
      labels > bare.filter(cell => !isLabel(cell) && namesFood(cell)).length
    );
  };
  let columns = 0;
  while (isLabels(columns)) columns++;
  return columns;
}

function heading(cells: Cell[]): Line[] {
  const words = asRow(cells).flat();
  return words.length > 0 ? [[words]] : [];
}

export const whole = (cell: Cell): Phrase => asOne(cell.phrases);
export const isFilled = (cell: Cell): boolean => cell.phrases.length > 0;
const asRow = (row: Cell[]): Line => row.map(cell => whole(cell).words);
const cellLines = (cell: Cell): Line[] => unwrapped(cell.phrases, cell.margin);
