import type { Box } from '../../types/recognition.type';

import {
  around,
  boundsOf,
  overlapX,
  overlapY,
  padded,
  runsOf,
  shareOf,
} from './geometry';
import { isLabel, namesFood, namesTime } from './labels';
import { joined, type Phrase, textOf } from './phrases';

/** In lines. */
const LONGEST_TITLE = 2;

/** Rows of print with an empty channel running down through them, just left of `x`. */
export type Gutter = { x: number; rows: Phrase[][] };

/** First come those with the most print on both sides, and the most lines that start at them. */
export function findGutters(rows: Phrase[][], textHeight: number): Gutter[] {
  const step = textHeight / 4;
  const places = new Set(
    rows.flat().map(({ box }) => Math.floor(box.left / step - 1) * step),
  );
  const found: (Gutter & { weight: number })[] = [];
  for (const x of places) {
    const isClear = (row: Phrase[]): boolean =>
      row.every(({ box }) => box.right < x || box.left > x);
    for (const run of runsOf(
      rows,
      (row, [first = []]) => isClear(row) && isClear(first),
    ).map(clear => belowTitle(clear, x))) {
      const height = Math.min(
        run.filter(row => row.some(({ box }) => box.right < x)).length,
        run.filter(row => row.some(({ box }) => box.left > x)).length,
      );
      const starts = run.filter(row =>
        row.some(({ box }) => box.left > x && box.left < x + 3 * textHeight),
      ).length;
      if (height > 1 && areSideBySide(sidesOf(run.flat(), x), textHeight))
        found.push({
          x,
          rows: run,
          weight: height + Math.min(height, starts) / 2,
        });
    }
  }
  return found.sort((a, b) => b.weight - a.weight);
}

/** A title in the middle of the page is no part of the right side, if the lines under it have none. */
function belowTitle(rows: Phrase[][], x: number): Phrase[][] {
  const start = rows.findIndex(row => row.some(({ box }) => box.left < x));
  const under = rows[start];
  if (!under || start > LONGEST_TITLE || under.some(isLabel)) return rows;
  const [, right] = sidesOf(rows.flat(), x);
  return right.some(({ box }) => overlapY(box, boundsOf(under)) > 0)
    ? rows
    : rows.slice(start);
}

export function sidesOf(phrases: Phrase[], x: number): [Phrase[], Phrase[]] {
  return [
    phrases.filter(({ box }) => box.left < x),
    phrases.filter(({ box }) => box.left >= x),
  ];
}

/** Headings set over the middle of their foods, or out to their left, only take turns with them. */
function areSideBySide(
  sides: [Phrase[], Phrase[]],
  textHeight: number,
): boolean {
  const [fewer = [], more = []] = [...sides].sort(
    (a, b) => a.length - b.length,
  );
  return (
    shareOf(fewer, ({ box }) =>
      more.some(other => overlapY(box, other.box) > -textHeight / 20),
    ) >= 0.4
  );
}

/** The columns around a gutter, and their rows without the titles above and notes below. */
export function findColumns(
  { x, rows }: Gutter,
  textHeight: number,
): { columns: Box[]; rows: Phrase[][] } {
  const reach = padded(boundsOf(sidesOf(rows.flat(), x)[1]), 0, textHeight / 2);
  // The end of the last label can hang below its one food.
  const endsLabel = (phrase: Phrase): boolean =>
    namesTime(phrase) || /^[^(]*\)$/.test(textOf(phrase));
  const beside = rows.filter(
    row =>
      overlapY(boundsOf(row), reach) > (row.every(endsLabel) ? -textHeight : 0),
  );
  const fullest = Math.max(...beside.map(row => row.length));
  if (fullest < 3)
    return { columns: sidesOf(beside.flat(), x).map(boundsOf), rows: beside };

  const models = spansOf(beside.filter(row => row.length === fullest).flat());
  const fits = ({ box }: Phrase): boolean =>
    models.filter(span => overlapX(span, box) > 0).length < 2;
  const isOfTable = (row: Phrase[]): boolean =>
    row.every(fits) ||
    row.length > fullest / 2 ||
    row.flatMap(({ words }) => words).length === fullest;
  const kept = beside.map(isOfTable);
  const table = beside.slice(kept.indexOf(true), kept.lastIndexOf(true) + 1);
  return { columns: spansOf(table.flat().filter(fits)), rows: table };
}

/** Close-set titles make one phrase, with a word over each column. */
export function areTitlesOver(row: Phrase[], columns: Box[]): boolean {
  const titles = dealt(joined(row).words, columns)
    .slice(1)
    .map(words => ({ words }));
  return (
    titles.length > 2 &&
    titles.every(({ words }) => words.length > 0) &&
    shareOf(titles, title => isLabel(title) || namesFood(title)) > 0.5
  );
}

export function spansOf(phrases: Phrase[]): Box[] {
  const boxes = phrases.map(({ box }) => box).sort((a, b) => a.left - b.left);
  return runsOf(boxes, (box, run) =>
    run.some(other => box.left < other.right),
  ).map(around);
}

/** Deals things into the columns that they overlap most, or else lie nearest. */
export function dealt<T extends { box: Box }>(
  things: T[],
  columns: Box[],
): T[][] {
  const piles = columns.map((): T[] => []);
  for (const thing of things) {
    const overlaps = columns.map(column => overlapX(column, thing.box));
    piles[overlaps.indexOf(Math.max(...overlaps))]?.push(thing);
  }
  return piles;
}
