import type { Box } from '../../types/recognition.type';

import { boundsOf, centreY, runsOf, shareOf } from './geometry';
import { dealt, spansOf } from './gutters';
import { isFigure } from './labels';
import { inRows, joined, type Phrase, textOf } from './phrases';
import type { Line } from './sourceLine';

/** In text heights. Lines nearer than this are staggered: cells of one and two lines, centred on each other. */
const NEAREST_LINES = 1.18;
const WIDEST_LEADING = 2;

export function isGrid(rows: Phrase[][], columns: Box[]): boolean {
  return (
    shareOf(dealt(rows.slice(1).flat(), columns).slice(1).flat(), isFigure) >
    0.6
  );
}

/** A grid with no frame, a line for each row, however many lines its cells take. */
export function gridLines(
  rows: Phrase[][],
  spans: Box[],
  textHeight: number,
): Line[] {
  const columns = dealt(rows.flat(), spans).flatMap((column, at) => {
    // Two titles that stand close are one phrase, but their figures stand apart.
    const figures = column.filter(isFigure);
    return at > 0 && inRows(figures).filter(row => row.length > 1).length > 1
      ? spansOf(figures)
      : spans.slice(at, at + 1);
  });
  const words = rows.map(row => joined(row).words);
  const isOneToOne =
    new Set(words.map(row => row.length)).size === 1 &&
    rows.some(row => row.every(isFigure));
  if (isOneToOne) return words.map(row => row.map(word => [word]));

  // Word by word where need be, since a grid's headings can stand as close as words do.
  const cellsOf = (row: Phrase[]): Line =>
    row.length === columns.length
      ? row.map(phrase => phrase.words)
      : dealt(joined(row).words, columns);
  const titles = rows.slice(
    0,
    rows.findIndex(row => row.slice(1).some(isFigure)),
  );
  const belongs = (row: Phrase[], run: Phrase[][]): boolean => {
    const above = run[run.length - 1] ?? [];
    const step =
      (centreY(boundsOf(row)) - centreY(boundsOf(above))) / textHeight;
    const endsTitles =
      titles.includes(row) &&
      above.length > columns.length / 2 &&
      cellsOf(row)[0]?.length === 0;
    const endsName = row.every(cell => /^\p{Ll}{2}/u.test(textOf(cell)));
    return step < (endsTitles || endsName ? WIDEST_LEADING : NEAREST_LINES);
  };
  return runsOf(rows, belongs)
    .map(run => run.map(cellsOf))
    .map(lines =>
      columns.map((_, at) => lines.flatMap(cells => cells[at] ?? [])),
    );
}
