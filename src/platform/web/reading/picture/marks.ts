import {
  areLevel,
  boundsOf,
  centreY,
  heightOf,
} from '../../../../reader/layout/geometry';
import type { Box } from '../../../../types/recognition.type';

import { eachAbove, type Gray } from './gray';

/** One connected patch of ink: a letter, an accent, a rule or a speck. */
export type Mark = { box: Box; area: number };

export function findMarks({ width, data }: Gray, threshold: number): Mark[] {
  const unseen = data.slice();
  const marks: Mark[] = [];
  eachAbove(unseen, threshold, start => {
    marks.push(takeMark(unseen, width, start, threshold));
  });
  return marks;
}

/** Clears the mark whose top is at `start`, a run of pixels at a time. */
function takeMark(
  unseen: Gray['data'],
  width: number,
  start: number,
  threshold: number,
): Mark {
  const box = {
    left: width,
    top: Math.floor(start / width),
    right: 0,
    bottom: 0,
  };
  const isInked = (at: number): boolean => (unseen[at] ?? 0) > threshold;
  const waiting = [start];
  let area = 0;
  for (let at = waiting.pop(); at !== undefined; at = waiting.pop()) {
    if (!isInked(at)) continue;
    const row = at - (at % width);
    let left = at - row;
    let right = left + 1;
    while (left > 0 && isInked(row + left - 1)) left--;
    while (right < width && isInked(row + right)) right++;
    for (let x = left; x < right; x++) unseen[row + x] = 0;
    area += right - left;
    box.left = Math.min(box.left, left);
    box.right = Math.max(box.right, right);
    box.bottom = Math.max(box.bottom, row / width + 1);
    for (let next = row - width; next <= row + width; next += 2 * width) {
      if (next < 0 || next >= unseen.length) continue;
      const end = next + Math.min(width, right + 1);
      for (let near = next + Math.max(0, left - 1); near < end; near++) {
        if (!isInked(near)) continue;
        waiting.push(near);
        while (near + 1 < end && isInked(near + 1)) near++;
      }
    }
  }
  return { box, area };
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
