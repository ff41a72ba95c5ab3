import {
  boundsOf,
  heightOf,
  moved,
  widthOf,
} from '../../../../reader/layout/geometry';
import type { Box } from '../../../../types/recognition.type';

import { emptyGray, type Gray } from './gray';
import { INKED } from './ink';
import { findMarks, type Mark } from './marks';
import { LINE } from './straighten';

const FAINTLY_INKED = 0.55 * INKED;
const REACH = Math.round(1.6 * LINE);
/** A faint rule runs on further than this, above or below the line. */
const LEEWAY = 6;

/** The letters just past a line's ends that glare has left too faint to count as ink: often a thin 1. */
export function faintMarksBeside(line: Box, ink: Gray): Mark[] {
  return [line.left - REACH, line.right].flatMap(left =>
    marksFrom(left, line, ink).filter(({ box }) => box.right < left + REACH),
  );
}

/** A line's first letter, with any of its left side that glare has left faint. Half a 3 is a 1. */
export function withFaintSide(first: Mark, line: Box, ink: Gray): Mark {
  const sides = marksFrom(line.left - REACH, line, ink, LINE / 8).filter(
    ({ box }) =>
      box.right === line.left &&
      widthOf(box) > LINE / 8 &&
      widthOf(box) + widthOf(first.box) < 0.8 * LINE,
  );
  return { ...first, box: boundsOf([first, ...sides]) };
}

function marksFrom(
  left: number,
  line: Box,
  ink: Gray,
  lowest: number = LINE / 2,
): Mark[] {
  if (left < 0 || left + REACH > ink.width) return [];
  const top = Math.max(0, line.top - LEEWAY);
  const patch = emptyGray(REACH, heightOf(line) + 2 * LEEWAY);
  for (let y = 0; y < patch.height; y++) {
    const start = (top + y) * ink.width + left;
    patch.data.set(ink.data.subarray(start, start + REACH), y * REACH);
  }
  return findMarks(patch, FAINTLY_INKED)
    .filter(
      ({ box, area }) =>
        Math.min(box.left, box.top, patch.height - box.bottom) > 0 &&
        heightOf(box) > lowest &&
        area > 2 * lowest,
    )
    .map(mark => ({ ...mark, box: moved(mark.box, left, top) }));
}
