import { shareOf } from './geometry';
import { isFigure, isLabel, namesDay, namesMeal, namesOption } from './labels';
import { asOne, inRows, type Phrase } from './phrases';
import type { Line } from './sourceLine';
import { unwrapped } from './wrapping';

/** `margin` is where the cell's lines have to wrap. */
export type Cell = { phrases: Phrase[]; margin: number };
export type Table = Cell[][];

/** With this many columns beside the meals, they are food groups. */
const GRID_COLUMNS = 4;

/** A table's cells in the order that a person would read them out. */
export function tableLines(table: Table): Line[] {
  const headed = table.findIndex(
    row => count(row, namesDay) > 1 || count(row, namesMeal) > 2,
  );
  if (headed > 0)
    return [
      ...tableLines(table.slice(0, headed)),
      ...tableLines(table.slice(headed)),
    ];

  const [head = [], ...body] = table;
  const labels = countLabelColumns(headed === 0 ? body : table);
  const contents = body
    .flatMap(row => row.slice(Math.max(1, labels)))
    .filter(isFilled);
  if (shareOf(contents, cell => isFigure(whole(cell))) > 0.6)
    return table.map(asRow);
  if (headed === 0) return menuLines(head, body, labels);
  if (labels === 0 || head.length - labels >= GRID_COLUMNS)
    return table.flatMap(lineByLine);
  if (count(head, namesOption) > 1)
    return body.flatMap(row => underHeads(head, row, labels));
  if (head.length - labels > 1)
    return table.flatMap(row => withLabels(row, labels));
  return table.flatMap(row => [
    ...heading(row.slice(0, labels)),
    ...row.slice(labels).flatMap(cellLines),
  ]);
}

/** A table with days or meals along its top. */
function menuLines(head: Cell[], body: Table, labels: number): Line[] {
  if (count(head, namesDay) < 2) {
    if (labels > 0) return body.flatMap(row => underHeads(head, row, labels));
    if (count(head.slice(0, 1), namesMeal) === 0)
      return [head, ...body].map(asRow);
  }
  return head
    .slice(labels)
    .flatMap((title, index) => [
      ...heading([title]),
      ...body.flatMap(row => [
        ...heading(row.slice(0, labels)),
        ...row.slice(labels + index, labels + index + 1).flatMap(cellLines),
      ]),
    ]);
}

function underHeads(head: Cell[], row: Cell[], labels: number): Line[] {
  return [
    ...heading(row.slice(0, labels)),
    ...row.flatMap((cell, index) =>
      index >= labels && isFilled(cell)
        ? [...heading(head.slice(index, index + 1)), ...cellLines(cell)]
        : [],
    ),
  ];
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

function byHeight(row: Cell[]): Line[] {
  return inRows(row.flatMap(({ phrases }) => phrases)).map(level =>
    row.map(({ phrases }) =>
      level
        .filter(phrase => phrases.includes(phrase))
        .flatMap(({ words }) => words),
    ),
  );
}

/** How many columns, from the left, hold only meals, days and times. */
function countLabelColumns(rows: Table): number {
  const isLabels = (column: number): boolean =>
    shareOf(
      rows.flatMap(row => row.slice(column, column + 1)).filter(isFilled),
      cell => isLabel(whole(cell)),
    ) >= 0.5;
  let columns = 0;
  while (isLabels(columns)) columns++;
  return columns;
}

function heading(cells: Cell[]): Line[] {
  const words = asRow(cells).flat();
  return words.length > 0 ? [[words]] : [];
}

function count(row: Cell[], test: (text: Phrase) => boolean): number {
  return row.map(whole).filter(test).length;
}

const whole = (cell: Cell): Phrase => asOne(cell.phrases);
const isFilled = (cell: Cell): boolean => cell.phrases.length > 0;
const asRow = (row: Cell[]): Line => row.map(cell => whole(cell).words);
const cellLines = (cell: Cell): Line[] => unwrapped(cell.phrases, cell.margin);
