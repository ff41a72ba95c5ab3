import {
  boundsOf,
  isColumnEdge,
  median,
  runsOf,
  widthOf,
} from '../../../../reader/layout/geometry';
import type { Box } from '../../../../types/recognition.type';

import type { Mark } from './marks';
import { LINE } from './straighten';

const NARROWEST_SPACE = LINE / 5;
const NARROWEST_GUTTER = 0.45 * LINE;
/** A gutter is this many times as wide as the page's usual space, at least. */
const WIDER_THAN_SPACE = 1.5;

/** Parts the lines in which a full cell all but touches the next, where other lines show a column to start. */
export function partedAtColumns(lines: Mark[][]): Mark[][] {
  const starts = lines.map(boundsOf);
  const worded = lines.map(line =>
    runsOf(
      [...line].sort((a, b) => a.box.left - b.box.left),
      ({ box }, word) => box.left - boundsOf(word).right < NARROWEST_SPACE,
    ).map(marks => ({ marks, box: boundsOf(marks) })),
  );
  const space = median(
    worded.flatMap(words =>
      words
        .slice(1)
        .map(({ box }, at) => box.left - (words[at]?.box.right ?? 0)),
    ),
  );
  const gutter = Math.max(NARROWEST_GUTTER, WIDER_THAN_SPACE * space);
  const startsColumn = (box: Box): boolean =>
    isColumnEdge(box, starts, LINE / 6);
  return worded
    .flatMap(words =>
      runsOf(
        words,
        ({ box }, cell) =>
          box.left - boundsOf(cell).right < gutter ||
          widthOf(boundsOf(cell)) < 2 * LINE ||
          !startsColumn(box),
      ),
    )
    .map(cell => cell.flatMap(({ marks }) => marks));
}
