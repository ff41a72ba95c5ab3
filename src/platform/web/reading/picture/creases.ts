import {
  heightOf,
  isUpright,
  median,
  overlapX,
  overlapY,
  runsOf,
  widthOf,
} from '../../../../reader/layout/geometry';
import type { Box } from '../../../../types/recognition.type';

import { type Gray, peakIn } from './gray';
import { LINE } from './straighten';

/** Of 255. Most printed rules are darker. */
const DARKEST_CREASE = 75;
/** A sheet is folded in two, three or four. */
const MOST_CREASES = 3;
const SAMPLES = 9;

/**
 * The rules that are only folds in the paper: faint, and in line with a stretch
 * that runs out through the margin, where nothing is printed.
 */
export function creasesAmong(rules: Box[], darkness: Gray): Box[] {
  const faint = rules.filter(
    rule => strengthOf(rule, darkness) < DARKEST_CREASE,
  );
  const level = faint
    .filter(rule => !isUpright(rule))
    .sort((a, b) => a.top - b.top);
  const upright = faint.filter(isUpright).sort((a, b) => a.left - b.left);
  return [
    inLines(level, overlapY).filter(line =>
      line.some(
        ({ left, right }) => Math.min(left, darkness.width - right) < LINE / 2,
      ),
    ),
    inLines(upright, overlapX).filter(line =>
      line.some(
        ({ top, bottom }) => Math.min(top, darkness.height - bottom) < LINE / 2,
      ),
    ),
  ]
    .filter(lines => lines.length <= MOST_CREASES)
    .flat(2);
}

function inLines(rules: Box[], overlap: typeof overlapX): Box[][] {
  return runsOf(rules, (rule, line) =>
    line.some(other => overlap(rule, other) > -LINE / 6),
  );
}

function strengthOf(rule: Box, darkness: Gray): number {
  return median(
    Array.from({ length: SAMPLES }, (_, index) => {
      const share = (index + 0.5) / SAMPLES;
      const [left, top] = [
        rule.left + share * widthOf(rule),
        rule.top + share * heightOf(rule),
      ];
      return peakIn(
        darkness,
        isUpright(rule)
          ? { ...rule, top, bottom: top + 1 }
          : { ...rule, left, right: left + 1 },
      );
    }),
  );
}
