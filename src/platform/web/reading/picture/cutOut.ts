import { heightOf, padded, widthOf } from '../../../../reader/layout/geometry';
import type { Box } from '../../../../types/recognition.type';

import { inverted, smoothed } from './filters';
import { emptyGray, type Gray } from './gray';
import { copyAlong } from './warp';

/** How to present a line: how much wider to draw it, and how much to sharpen it. */
export type Treatment = { stretch: number; sharpen: number };

export const AS_IT_IS: Treatment = { stretch: 1, sharpen: 0 };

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
  const columnAt = (x: number): number => Math.ceil((x - frame.left) * stretch);
  const first = columnAt(kept.left);
  const length = columnAt(kept.right) - first;
  const left = frame.left + first / stretch;
  for (let y = kept.top; y < kept.bottom; y++) {
    copyAlong(
      ink,
      { x: left, y },
      { x: left + length / stretch, y },
      line.data,
      (y - frame.top) * line.width + first,
      length,
    );
  }
  if (sharpen === 0) return inverted(line);

  const soft = smoothed(smoothed(smoothed(smoothed(line)))).data;
  for (let at = 0; at < soft.length; at++) {
    const value = line.data[at] ?? 0;
    line.data[at] = 255 - value - sharpen * (value - (soft[at] ?? 0));
  }
  return line;
}
