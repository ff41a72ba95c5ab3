import { heightOf, widthOf } from '../../../../reader/layout/geometry';
import type { Box } from '../../../../types/recognition.type';

import { emptyGray, type Gray } from './gray';
import { findMarks } from './marks';
import { LINE } from './straighten';

/** How far apart neighbouring pixels are in memory, along a rule and across it. */
type Way = { along: number; across: number; shortest: number };

/** A rule has bare paper this many pixels to each side. */
const CLEARANCE = 4;
const FAINTEST_RULE = 10;
const GRAIN = 25;
/** No letter has a straight stroke this long. */
const SHORTEST_RUN = 1.2 * LINE;

/** Finds the ruled lines and underlines, and rubs them out of `darkness`. */
export function liftRules(darkness: Gray): Box[] {
  const original = { ...darkness, data: darkness.data.slice() };
  const ways: Way[] = [
    { along: 1, across: darkness.width, shortest: 2 * LINE },
    { along: darkness.width, across: 1, shortest: 2 * LINE },
  ];
  const found = ways.map(way => {
    const runs = findRuns(original, way);
    const boxes = findMarks(runs, 0)
      .map(({ box }) => box)
      .filter(box => Math.max(widthOf(box), heightOf(box)) >= way.shortest);
    return { way, runs, boxes };
  });
  // Twice, because where two rules cross, each looks like a letter passing through the other.
  for (const { way, runs, boxes } of [...found, ...found]) {
    for (const box of boxes) rubOut(darkness, runs, box, way);
  }
  return found.flatMap(({ boxes }) => boxes);
}

/** Marks each unbroken run of ink that is thin for nearly all its length. */
function findRuns({ width, height, data }: Gray, { along, across }: Way): Gray {
  const runs = emptyGray(width, height);
  const seen = new Uint8Array(data.length);
  const aside = CLEARANCE * across;
  const isThin = (at: number): boolean =>
    (data[at] ?? 0) >
    FAINTEST_RULE +
      1.6 * Math.max(data[at - aside] ?? 0, data[at + aside] ?? 0);

  for (let start = 0; start < data.length; start++) {
    if ((data[start] ?? 0) <= FAINTEST_RULE || seen[start] || !isThin(start))
      continue;
    let end = start;
    let thin = 0;
    let strength = 0;
    for (let at = start; at - end < (LINE / 2) * along; at += along) {
      const value = data[at] ?? 0;
      // A faint rule may fade in the grain, but a dark one that stops was a row of letters.
      if (value < strength / 2 - GRAIN) break;
      seen[at] = 1;
      if (!isThin(at)) continue;
      end = at;
      strength += (value - strength) / Math.min(++thin, LINE / 2);
    }
    const length = (end - start) / along;
    if (length < SHORTEST_RUN || thin < 0.75 * length) continue;
    for (let at = start; at <= end; at += along) runs.data[at] = 1;
  }
  return runs;
}

/** Leaves only the ink that carries on at both sides: the tail of a letter. */
function rubOut(
  { width, data }: Gray,
  runs: Gray,
  box: Box,
  { across }: Way,
): void {
  const aside = CLEARANCE * across;
  for (let y = box.top; y < box.bottom; y++) {
    for (let at = y * width + box.left; at < y * width + box.right; at++) {
      if (!runs.data[at]) continue;
      const passing = Math.min(data[at - aside] ?? 0, data[at + aside] ?? 0);
      for (
        let near = at - 2 * across;
        near <= at + 2 * across;
        near += across
      ) {
        data[near] = Math.min(data[near] ?? 0, passing);
      }
    }
  }
}
