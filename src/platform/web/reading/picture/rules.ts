import { median } from '../../../../reader/layout/geometry';
import type { Box } from '../../../../types/recognition.type';

import { smoothed } from './filters';
import { eachAbove, emptyGray, type Gray } from './gray';
import { findMarks } from './marks';
import { LINE } from './straighten';

/** How far apart neighbouring pixels are in memory, along a rule and across it. */
type Way = {
  along: number;
  across: number;
  shortest: number;
  /** How many pixels lie ahead of one, up to the picture's edge. */
  roomFrom: (at: number) => number;
};
type Pixels = Gray['data'];

/** A rule has bare paper at one of these distances, on each side. */
const NEAR = 3;
const FAR = 6;
const FAINTEST_RULE = 10;
const GRAIN = 25;
/** Ink this many times as dark as a faint rule or a crease is print that it runs through. */
const DARKER_THAN_RULE = 2.6;
/** A rule drifts sideways by at most one pixel in this many. */
const STRAIGHT_FOR = 10;
/** No letter has a stroke this tall, nor do the tops of capitals join up for this long. */
const SHORTEST_UPRIGHT = 1.8 * LINE;
const SHORTEST_LEVEL = 3.2 * LINE;

/** Finds the ruled lines and underlines, and rubs them out of `darkness`. */
export function liftRules(darkness: Gray): Box[] {
  const { width, height } = darkness;
  const soft = smoothed(darkness).data;
  const level: Way = {
    along: 1,
    across: width,
    shortest: SHORTEST_LEVEL,
    roomFrom: at => width - (at % width),
  };
  const upright: Way = {
    along: width,
    across: 1,
    shortest: SHORTEST_UPRIGHT,
    roomFrom: at => height - at / width,
  };
  const mapOf = (paths: number[][], { across }: Way): Gray => {
    const map = emptyGray(width, height);
    for (const at of paths.flat()) {
      for (let side = -NEAR; side <= NEAR; side++)
        map.data[at + side * across] = 1;
    }
    return map;
  };
  const lift = (paths: number[][], way: Way, crossing: Gray): void => {
    for (const path of paths) {
      const darkest = DARKER_THAN_RULE * median(path.map(at => soft[at] ?? 0));
      for (const at of path)
        rubOut(
          darkness.data,
          soft,
          at,
          way,
          Boolean(crossing.data[at]),
          darkest,
        );
    }
  };

  const floors = findPaths(soft, level);
  const floorMap = mapOf(floors, level);
  const corners = [-width - 1, -width + 1, width - 1, width + 1];
  // The stems of two letters, one above the other, make a short upright too, but meet no other rule.
  const walls = findPaths(soft, upright).filter(
    path =>
      path.length >= SHORTEST_LEVEL ||
      path.some(at =>
        corners.some(corner => floorMap.data[at + 2 * FAR * corner]),
      ),
  );
  const wallMap = mapOf(walls, upright);
  lift(floors, level, wallMap);
  lift(walls, upright, floorMap);
  return [floorMap, wallMap]
    .flatMap(map => findMarks(map, 0))
    .map(({ box }) => box);
}

/** The middle pixels of every long line that is thin for nearly all its length. */
function findPaths(data: Pixels, way: Way): number[][] {
  const seen = new Uint8Array(data.length);
  const paths: number[][] = [];
  eachAbove(data, 2 * FAINTEST_RULE, at => {
    if (seen[at]) return;
    const value = data[at] ?? 0;
    const isCrest =
      value >= (data[at - way.across] ?? 0) &&
      value >= (data[at + way.across] ?? 0);
    if (!isCrest || !isThin(data, at, way)) return;
    const { path, thin } = follow(data, at, way, seen);
    if (path.length >= way.shortest && thin >= 0.8 * path.length)
      paths.push(path);
  });
  return paths;
}

function follow(
  data: Pixels,
  start: number,
  way: Way,
  seen: Uint8Array,
): { path: number[]; thin: number } {
  const path: number[] = [];
  let [length, thin, strength] = [0, 0, 0];
  const room = way.roomFrom(start);
  for (
    let at = start;
    path.length < Math.min(room, length + LINE / 2);
    at += way.along
  ) {
    if (path.length % STRAIGHT_FOR === STRAIGHT_FOR - 1)
      at = steered(data, at, way);
    const value = data[at] ?? 0;
    // A faint rule may fade in the grain, but a dark one that stops was a row of letters.
    if (value < 0.6 * strength - GRAIN) break;
    seen[at] = 1;
    path.push(at);
    if (!isThin(data, at, way)) continue;
    length = path.length;
    strength += (value - strength) / Math.min(++thin, LINE / 2);
    if (length > way.shortest)
      seen[at - way.across] = seen[at + way.across] = 1;
  }
  return { path: path.slice(0, length), thin };
}

function steered(data: Pixels, at: number, { along, across }: Way): number {
  const inkAhead = (from: number): number => {
    let sum = 0;
    for (let step = 0; step < STRAIGHT_FOR; step++)
      sum += data[from + step * along] ?? 0;
    return sum;
  };
  return [at - across, at + across].reduce(
    (best, next) => (inkAhead(next) > inkAhead(best) ? next : best),
    at,
  );
}

function isThin(data: Pixels, at: number, { across }: Way): boolean {
  return (
    (data[at] ?? 0) >
    FAINTEST_RULE +
      1.6 * Math.max(inkBeside(data, at, -across), inkBeside(data, at, across))
  );
}

function inkBeside(data: Pixels, at: number, step: number): number {
  return Math.min(data[at + NEAR * step] ?? 0, data[at + FAR * step] ?? 0);
}

/** Clears outwards for as long as the ink fades, and spares the tail of a letter that passes through. */
function rubOut(
  data: Pixels,
  soft: Pixels,
  at: number,
  { across }: Way,
  isCrossing: boolean,
  darkest: number,
): void {
  const passing = isCrossing
    ? 0
    : Math.min(inkBeside(soft, at, -across), inkBeside(soft, at, across));
  for (const step of [-across, across]) {
    for (let out = 0, near = at; out < FAR; out++, near += step) {
      if (
        out > 1 &&
        (soft[near + step] ?? 0) > (soft[near] ?? 0) + FAINTEST_RULE
      )
        break;
      if (out > NEAR && (soft[near + step] ?? 0) > 0.8 * (soft[near] ?? 0))
        break;
      if ((soft[near] ?? 0) < darkest)
        data[near] = Math.min(data[near] ?? 0, passing);
    }
  }
}
