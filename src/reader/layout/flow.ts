import type { Box } from '../../types/recognition.type';

import { boundsOf, heightOf, median, runsOf, shareOf } from './geometry';
import {
  dealt,
  findColumns,
  findGutter,
  type Gutter,
  sidesOf,
} from './gutters';
import { labelledRows } from './labelledRows';
import {
  areTitles,
  isFigure,
  isHeading,
  isLabel,
  isWholeRow,
  namesFood,
  placeInDay,
} from './labels';
import { inRows, joined, type Phrase } from './phrases';
import type { Line } from './sourceLine';
import { tableLines } from './table';
import { unwrapped } from './wrapping';

/** `margin` is where lines have to wrap, and `rules` are the page's level ones. */
export type Setting = { textHeight: number; margin: number; rules: Box[] };

/** Orders print that has no frame around it, by the empty space in it. */
export function flowLines(phrases: Phrase[], setting: Setting): Line[] {
  const rows = inRows(phrases);
  const gutter = findGutter(rows, setting.textHeight);
  if (!gutter) return unwrapped(phrases, setting.margin);

  const { columns, rows: tabled } = findColumns(gutter, setting.textHeight);
  const split = findPageColumn(gutter, tabled, columns);
  const block = split === null ? tabled : gutter.rows;
  const start = rows.findIndex(row => block.includes(row));
  return [
    ...flowLines(rows.slice(0, start).flat(), setting),
    ...(split === null
      ? openTableLines(block, columns, setting)
      : columnLines(block.flat(), split, setting)),
    ...flowLines(
      rows
        .slice(start)
        .filter(row => !block.includes(row))
        .flat(),
      setting,
    ),
  ];
}

/** Where a second column of running text starts; null if the rows are a table's. */
function findPageColumn(
  { x }: Gutter,
  rows: Phrase[][],
  columns: Box[],
): number | null {
  if (isGrid(rows, columns)) return null;
  const [first = [], ...others] = dealt(rows.flat(), columns);
  const isLabelled = areLabels(first);
  // Beside a column of labels, the top cell may name a day or a meal too.
  const headed = others.find(column =>
    isLabelled
      ? areLabels(column) && column.slice(1).some(isHeading)
      : column.some(isHeading),
  );
  if (headed) {
    // Lines above and below these rows may start a little further left.
    const { left } = boundsOf(headed);
    return (
      left -
      Math.min(
        2 * median(headed.map(({ box }) => heightOf(box))),
        (left - boundsOf(first).left) / 4,
      )
    );
  }
  if (isLabelled) return null;

  const sides = sidesOf(rows.flat(), x);
  const isPaired =
    shareOf(
      rows,
      row => row.length > 1 || row.some(({ box }) => box.left < x),
    ) > 0.7;
  const areBothFoods = sides.every(side => shareOf(side, isWholeRow) > 0.5);
  return isPaired && !areBothFoods ? null : x;
}

function columnLines(phrases: Phrase[], x: number, setting: Setting): Line[] {
  const [left] = sidesOf(phrases, x);
  const margin = Math.max(boundsOf(left).right, x - 2 * setting.textHeight);
  const readDown = (part: Phrase[]): Line[] =>
    sidesOf(part, x).flatMap((side, index) =>
      flowLines(side, index === 0 ? { ...setting, margin } : setting),
    );

  // Meals set out as cards can run across the page instead, which only their order shows.
  const bands = runsOf(
    inRows(phrases),
    row => !sidesOf(row, x).every(side => side.some(isHeading)),
  );
  const down = readDown(phrases);
  if (bands.length < 2) return down;
  const across = bands.flatMap(band => readDown(band.flat()));
  if (stepsBack(across) !== stepsBack(down))
    return stepsBack(across) < stepsBack(down) ? across : down;
  return areCards(bands, x) ? across : down;
}

/** In running columns, headings stay level only where the meals happen to be as long as each other. */
function areCards(bands: Phrase[][][], x: number): boolean {
  const pairs = bands.map(band => sidesOf(band.flat(), x));
  return (
    pairs.flat().every(side => side.filter(isHeading).length < 2) &&
    pairs
      .slice(0, -1)
      .some(
        ([left, right]) =>
          left.some(isHeading) && inRows(left).length !== inRows(right).length,
      )
  );
}

function stepsBack(lines: Line[]): number {
  const places = lines.flatMap(
    line => placeInDay({ words: line.flat() }) ?? [],
  );
  return places.filter((place, index) => place <= (places[index - 1] ?? -1))
    .length;
}

function openTableLines(
  rows: Phrase[][],
  columns: Box[],
  { textHeight, margin, rules }: Setting,
): Line[] {
  if (isGrid(rows, columns)) return gridLines(rows, columns);
  const head = rows.slice(0, 1).filter(areTitles);
  const [first = [], ...others] = dealt(
    rows.slice(head.length).flat(),
    columns,
  );
  const parted = areLabels(first)
    ? [...head, ...labelledRows(first, others.flat(), rules, textHeight)]
    : rows;
  const margins = [...columns.slice(0, -1).map(({ right }) => right), margin];
  return tableLines(
    parted.map(row =>
      dealt(row, columns).map((phrases, index) => ({
        phrases,
        margin: margins[index] ?? margin,
      })),
    ),
  );
}

/** Word by word where need be, since a grid's headings can stand as close as words do. */
function gridLines(rows: Phrase[][], columns: Box[]): Line[] {
  const words = rows.map(row => joined(row).words);
  const isOneToOne =
    new Set(words.map(row => row.length)).size === 1 &&
    rows.some(row => row.every(isFigure));
  if (isOneToOne) return words.map(row => row.map(word => [word]));
  return rows.map(row =>
    row.length === columns.length
      ? row.map(phrase => phrase.words)
      : dealt(joined(row).words, columns),
  );
}

function isGrid(rows: Phrase[][], columns: Box[]): boolean {
  return (
    shareOf(dealt(rows.slice(1).flat(), columns).slice(1).flat(), isFigure) >
    0.6
  );
}

function areLabels(column: Phrase[]): boolean {
  // A title or a column's name may stand among them, but a food would make it running text.
  const labels = column.filter(isLabel).length;
  return (
    labels > 0.6 * column.length || (labels > 1 && !column.some(namesFood))
  );
}
