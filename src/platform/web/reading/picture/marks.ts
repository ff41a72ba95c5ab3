import {
  areLevel,
  boundsOf,
  centreY,
  heightOf,
} from '../../../../reader/layout/geometry';
import type { Box } from '../../../../types/recognition.type';

import type { Gray } from './gray';

/** One connected patch of ink: a letter, an accent, a rule or a speck. */
export type Mark = { box: Box; area: number };

export function findMarks({ width, data }: Gray, threshold: number): Mark[] {
  const unseen = data.slice();
  const marks: Mark[] = [];
  const waiting: number[] = [];
  const visit = (at: number): void => {
    if ((unseen[at] ?? 0) <= threshold) return;
    unseen[at] = 0;
    waiting.push(at);
  };
  for (let start = 0; start < unseen.length; start++) {
    if ((unseen[start] ?? 0) <= threshold) continue;
    const box = {
      left: width,
      top: Math.floor(start / width),
      right: 0,
      bottom: 0,
    };
    let area = 0;
    visit(start);
    for (let at = waiting.pop(); at !== undefined; at = waiting.pop()) {
      const x = at % width;
      area++;
      box.left = Math.min(box.left, x);
      box.right = Math.max(box.right, x + 1);
      box.bottom = Math.max(box.bottom, (at - x) / width + 1);
      for (let row = at - width; row <= at + width; row += width) {
        if (x > 0) visit(row - 1);
        visit(row);
        if (x < width - 1) visit(row + 1);
      }
    }
    marks.push({ box, area });
  }
  return marks;
}

/** Links marks from left to right, across gaps of up to `reach` of the text's height. */
export function chainMarks(
  marks: Mark[],
  reach: (height: number) => number,
): Mark[][] {
  const chains: Mark[][] = [];
  // Only a chain's last few marks say where it is heading, since paper bends.
  let open: { chain: Mark[]; end: Box }[] = [];
  for (const mark of [...marks].sort((a, b) => a.box.left - b.box.left)) {
    const offset = (end: Box): number =>
      Math.abs(centreY(end) - centreY(mark.box));
    open = open.filter(
      ({ end }) => mark.box.left - end.right <= reach(heightOf(end)),
    );
    const [nearest] = open
      .filter(({ end }) => areLevel(end, mark.box))
      .sort((a, b) => offset(a.end) - offset(b.end));
    if (nearest) {
      nearest.chain.push(mark);
      nearest.end = boundsOf(nearest.chain.slice(-4));
    } else {
      const chain = [mark];
      chains.push(chain);
      open.push({ chain, end: mark.box });
    }
  }
  return chains;
}
