import { heightOf, moved } from '../../../../reader/layout/geometry';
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
  const top = Math.max(0, line.top - LEEWAY);
  return [line.left - REACH, line.right]
    .filter(left => left >= 0 && left + REACH <= ink.width)
    .flatMap(left => {
      const patch = emptyGray(REACH, heightOf(line) + 2 * LEEWAY);
      for (let y = 0; y < patch.height; y++) {
        const start = (top + y) * ink.width + left;
        patch.data.set(ink.data.subarray(start, start + REACH), y * REACH);
      }
      return findMarks(patch, FAINTLY_INKED)
        .filter(
          ({ box, area }) =>
            Math.min(box.left, box.top, patch.height - box.bottom) > 0 &&
            box.right < REACH &&
            heightOf(box) > LINE / 2 &&
            area > LINE,
        )
        .map(mark => ({ ...mark, box: moved(mark.box, left, top) }));
    });
}
