import { closed } from './filters';
import { type Gray, pixelAt, shrunk } from './gray';
import { mapQuad, type Point, type Quad } from './warp';

type Line = [Point, Point];

/** One side of the photo: `along` runs beside it, and `depth` into the picture. */
type Side = {
  length: number;
  reach: number;
  place: (along: number, depth: number) => Point;
};

const DETAIL_SIZE = 1000;
const COARSE_FACTOR = 4;
const STEEPEST_EDGE = 0.3;
/** How much brighter than its ground paper must be to count in full. */
const CLEAR_STEP = 0.12;
const LEAST_EDGE_SHARE = 0.35;
const MARGIN = 7;
const GLANCE = 11;
const TILE = 16;
const MOST_PRINT_OUTSIDE = 5;

/** The sheet's corners. Where an edge cannot be seen, the photo's own stands in. */
export function findPaper(photo: Gray): Quad {
  const factor = Math.ceil(Math.max(photo.width, photo.height) / DETAIL_SIZE);
  const detail = shrunk(photo, factor);
  const bare = closed(detail, 4);
  const print = printedTiles(detail, bare);
  const coarse = shrunk(bare, COARSE_FACTOR);
  const { width, height } = coarse;
  const edge = (length: number, across: number, place: Side['place']): Line =>
    findEdge(
      coarse,
      { length, reach: Math.floor(across * 0.45), place },
      print,
    );

  // Clockwise, so that the paper is always on the same hand.
  const top = edge(width, height, (x, y) => ({ x, y }));
  const right = edge(height, width, (y, x) => ({ x: width - 1 - x, y }));
  const bottom = edge(width, height, (x, y) => ({
    x: width - 1 - x,
    y: height - 1 - y,
  }));
  const left = edge(height, width, (y, x) => ({ x, y: height - 1 - y }));
  const scale = factor * COARSE_FACTOR;
  return mapQuad(
    [
      crossing(left, top),
      crossing(top, right),
      crossing(right, bottom),
      crossing(bottom, left),
    ],
    ({ x, y }) => ({ x: (x + 0.5) * scale, y: (y + 0.5) * scale }),
  );
}

/** The straight line along which the picture most steadily steps up to brighter. */
function findEdge(picture: Gray, side: Side, print: Point[]): Line {
  const { length, reach, place } = side;
  const steps = stepsFrom(picture, side);
  const tilt = Math.round(length * STEEPEST_EDGE);
  let best = { from: -0.5, to: -0.5, score: length * LEAST_EDGE_SHARE };
  for (let from = -tilt; from < reach; from++) {
    for (let to = Math.max(from - tilt, -from); to <= from + tilt; to++) {
      const slope = (to - from) / length;
      // Most lines show at a glance that they are no edge.
      if (scoreOf(steps, side, from, slope, GLANCE) < 0.6 * best.score)
        continue;
      const score = scoreOf(steps, side, from, slope, 2);
      if (
        score > best.score &&
        !cutsPrint([place(0, from), place(length, to)], print)
      ) {
        // A little inside the edge, so that none of the ground is left.
        best = { from: from + 1.5, to: to + 1.5, score };
      }
    }
  }
  return [place(0, best.from), place(length, best.to)];
}

function scoreOf(
  steps: Float32Array,
  { length, reach }: Side,
  from: number,
  slope: number,
  stride: number,
): number {
  let sum = 0;
  for (let along = 0; along < length; along += stride) {
    const depth = (from + slope * along + 0.5) | 0;
    if (depth > 0 && depth < reach) sum += steps[depth * length + along] ?? 0;
  }
  return stride * sum;
}

function stepsFrom(
  picture: Gray,
  { length, reach, place }: Side,
): Float32Array {
  const steps = new Float32Array(length * reach);
  const valueAt = ({ x, y }: Point): number => pixelAt(picture, x, y);
  for (let depth = 1; depth < reach; depth++) {
    for (let along = 0; along < length; along++) {
      // Paper stays bright for the width of its margin, which a cloth's checks and stripes do not.
      let inner = 255;
      for (let within = 1; within <= MARGIN; within += 2)
        inner = Math.min(inner, valueAt(place(along, depth + within)));
      const step = (inner - valueAt(place(along, depth - 1))) / (inner + 10);
      steps[depth * length + along] =
        Math.max(-0.5, Math.min(1, step / CLEAR_STEP)) + step / 2;
    }
  }
  return steps;
}

/** The edge of a shadow or of a shaded cell has print beyond it; the paper's has none. */
function cutsPrint([a, b]: Line, print: Point[]): boolean {
  const margin = (TILE / COARSE_FACTOR) * Math.hypot(b.x - a.x, b.y - a.y);
  const beyond = print.filter(
    ({ x, y }) =>
      (b.x - a.x) * (y - a.y) - (b.y - a.y) * (x - a.x) < -margin / 2,
  );
  return beyond.length > MOST_PRINT_OUTSIDE;
}

/** The middles of the tiles that hold dark marks on an even ground, in coarse pixels. */
function printedTiles(picture: Gray, bare: Gray): Point[] {
  const tiles: Point[] = [];
  for (let top = 0; top + TILE <= picture.height; top += TILE) {
    for (let left = 0; left + TILE <= picture.width; left += TILE) {
      if (isPrinted(picture, bare, left, top)) {
        tiles.push({
          x: (left + TILE / 2) / COARSE_FACTOR,
          y: (top + TILE / 2) / COARSE_FACTOR,
        });
      }
    }
  }
  return tiles;
}

function isPrinted(
  picture: Gray,
  bare: Gray,
  left: number,
  top: number,
): boolean {
  let dark = 0;
  let even = 0;
  for (let y = top; y < top + TILE; y++) {
    for (let x = left; x < left + TILE; x++) {
      const ground = pixelAt(bare, x, y);
      const depth = ground - pixelAt(picture, x, y);
      if (depth > 0.2 * ground + 12) dark++;
      if (depth < 0.04 * ground) even++;
    }
  }
  return dark > 0.05 * TILE * TILE && even > 0.55 * TILE * TILE;
}

function crossing([a, b]: Line, [c, d]: Line): Point {
  const share =
    ((c.x - a.x) * (d.y - c.y) - (c.y - a.y) * (d.x - c.x)) /
    ((b.x - a.x) * (d.y - c.y) - (b.y - a.y) * (d.x - c.x));
  return { x: a.x + share * (b.x - a.x), y: a.y + share * (b.y - a.y) };
}
