import { heightOf, padded, widthOf } from '../../../../reader/layout/geometry';
import type { Box } from '../../../../types/recognition.type';

import { smoothed } from './filters';
import { emptyGray, type Gray } from './gray';
import { sample } from './warp';

/** How to present a line: how much wider to draw it, and how much to sharpen it. */
export type Treatment = { stretch: number; sharpen: number };

/** The models learned from tightly cut lines, and see marks in a wider margin. */
export const SIDE_MARGIN = 5;
const TOP_MARGIN = 6;
const SOFT_EDGE = 2;

/** The ink in a box, as black print on white. */
export function cutOut(
  ink: Gray,
  box: Box,
  { stretch, sharpen }: Treatment,
): Gray {
  const frame = padded(box, SIDE_MARGIN, TOP_MARGIN);
  const kept = padded(box, SOFT_EDGE, SOFT_EDGE);
  const line = emptyGray(Math.round(widthOf(frame) * stretch), heightOf(frame));
  for (let y = kept.top; y < kept.bottom; y++) {
    for (let column = 0; column < line.width; column++) {
      const x = frame.left + column / stretch;
      if (x < kept.left || x >= kept.right) continue;
      line.data[(y - frame.top) * line.width + column] = sample(ink, x, y);
    }
  }
  const soft = smoothed(smoothed(smoothed(smoothed(line)))).data;
  return {
    ...line,
    data: line.data.map(
      (value, at) => 255 - value - sharpen * (value - (soft[at] ?? 0)),
    ),
  };
}
