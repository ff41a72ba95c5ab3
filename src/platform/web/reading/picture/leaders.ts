import {
  centreX,
  centreY,
  heightOf,
  overlapX,
  overlapY,
  padded,
  widthOf,
} from '../../../../reader/layout/geometry';

import type { Gray } from './gray';
import type { Mark } from './marks';
import { LINE } from './straighten';

const LARGEST_DOT = 0.27 * LINE;
const WIDEST_STEP = 0.5 * LINE;
const FEWEST_DOTS = 3;

/** Rubs out the rows of dots of a form, which garble the count written among them, and returns the other marks. */
export function liftLeaders(marks: Mark[], ink: Gray): Mark[] {
  const isSmall = ({ box }: Mark): boolean =>
    Math.max(widthOf(box), heightOf(box)) <= LARGEST_DOT;
  const rows: Mark[][] = [];
  for (const dot of marks
    .filter(isSmall)
    .sort((a, b) => a.box.left - b.box.left)) {
    const row = rows.find(
      ([last = dot]) =>
        centreX(dot.box) - centreX(last.box) <= WIDEST_STEP &&
        Math.abs(centreY(dot.box) - centreY(last.box)) <= 2,
    );
    if (row) row.unshift(dot);
    else rows.push([dot]);
  }

  const isAccent = ({ box }: Mark): boolean =>
    marks.some(
      other =>
        !isSmall(other) &&
        overlapX(box, other.box) > 1 &&
        overlapY(box, other.box) > -LINE / 5,
    );
  const dots = new Set(
    rows
      .filter(
        row =>
          row.length >= FEWEST_DOTS &&
          row.filter(isAccent).length < row.length / 2,
      )
      .flat(),
  );
  for (const { box } of dots) {
    const { left, top, right, bottom } = padded(box, 1, 2);
    for (let y = Math.max(1, top); y < bottom; y++)
      ink.data.fill(0, y * ink.width + left, y * ink.width + right);
  }
  return marks.filter(mark => !dots.has(mark));
}
