import { centreY, quantile } from './geometry';
import { isHeading, namesFood } from './labels';
import type { Line } from './sourceLine';

/** In text heights: this much more space than usual sets a line apart. */
const EXTRA_SPACE = 0.45;

/** Keeps the space between paragraphs, which tells a title or a closing remark from one more food. */
export function withBlankLines(lines: Line[], textHeight: number): Line[] {
  const heights = lines.map(line => line.flat().map(({ box }) => centreY(box)));
  const steps = heights.map(
    (own, at) => Math.min(...own) - Math.max(...(heights[at - 1] ?? own)),
  );
  const usual = quantile(
    steps.filter(step => step > 0.8 * textHeight),
    0.3,
  );
  const isInTable = (at: number): boolean =>
    lines.slice(at - 1, at + 1).every(cells => cells.length > 1);
  const followsHeading = (at: number): boolean => {
    const above = { words: lines[at - 1]?.flat() ?? [] };
    return isHeading(above) && !namesFood(above);
  };
  return lines.flatMap((line, at) =>
    usual > 0 &&
    (steps[at] ?? 0) > usual + EXTRA_SPACE * textHeight &&
    !isInTable(at) &&
    !followsHeading(at)
      ? [[], line]
      : [line],
  );
}
