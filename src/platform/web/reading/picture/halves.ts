import {
  boundsOf,
  heightOf,
  runsOf,
  widthOf,
} from '../../../../reader/layout/geometry';
import type { Box } from '../../../../types/recognition.type';

import { type Gray, shareUnder } from './gray';
import { INKED } from './ink';
import { LINE } from './straighten';
import type { Strip } from './strips';

/** `isJoined` where a digit or a bracket stands right before it. */
export type Half = { box: Box; isJoined: boolean };

const NARROWEST_SPACE = LINE / 5;

/** Where a word of a line ends in the shape of a ½, which neither model knows. */
export function halvesIn({ marks }: Strip, ink: Gray): Half[] {
  const words = runsOf(
    marks,
    ({ box }, run) => box.left - boundsOf(run).right < NARROWEST_SPACE,
  );
  return words.flatMap(word => {
    // Its three parts may or may not touch.
    const parts = [3, 2, 1].find(count =>
      isHalf(boundsOf(word.slice(-count)), ink),
    );
    return parts
      ? [{ box: boundsOf(word.slice(-parts)), isJoined: word.length > parts }]
      : [];
  });
}

/** About square, with a small figure at the top left, and one at the bottom right. */
export function isHalf(box: Box, ink: Gray): boolean {
  const [width, height] = [widthOf(box), heightOf(box)];
  if (height < 0.6 * LINE || width < 0.72 * height || width > 1.25 * height)
    return false;
  const inked = (
    left: number,
    right: number,
    top: number,
    bottom: number,
  ): number =>
    1 -
    shareUnder(
      ink,
      {
        left: box.left + left * width,
        right: box.left + right * width,
        top: box.top + top * height,
        bottom: box.top + bottom * height,
      },
      INKED,
    );
  return (
    inked(0, 0.3, 0, 0.5) > 0.25 &&
    inked(0.75, 1, 0.45, 0.75) > 0.25 &&
    inked(0.65, 1, 0.85, 1) > 0.25 &&
    inked(0.1, 0.4, 0.75, 1) > 0.08 &&
    inked(0.55, 0.9, 0, 0.25) > 0.08 &&
    inked(0, 0.15, 0.62, 0.8) < 0.15 &&
    inked(0.85, 1, 0.18, 0.38) < 0.15
  );
}
