import { around, padded } from '../../../../reader/layout/geometry';
import type { Box } from '../../../../types/recognition.type';

import { type Gray, pixelAt } from './gray';
import { INKED } from './ink';
import type { Point, Quad } from './warp';

/** `fan` is how much the slope grows with each pixel down a page seen from one side. */
type Slant = { slope: number; fan: number };
/** Packed, since they are gone through hundreds of times. */
type Points = { xs: Float64Array; ys: Float64Array };

const STEEPEST = 0.3;
/** A fan must line the ink up this much better than none does. */
const LEAST_GAIN = 1.015;
/** Ragged lines can seem to lean by chance, so a lean must do much better. */
const LEAST_LEAN_GAIN = 1.12;
const NONE: Slant = { slope: 0, fan: 0 };
const MOST_POINTS = 15_000;

/** The top and bottom of `quad` run with the lines. `bare` is the paper left out on each side, as shares of its width. */
export type Frame = { quad: Quad; bare: Sides };
export type Sides = { left: number; right: number };

/**
 * The frame around all the print, and any `traces` beside it. With the bare
 * paper it has the same margin on both sides, which shows where lines had to wrap.
 */
export function slantedFrame(
  ink: Gray,
  { words, print, traces }: Record<'words' | 'print' | 'traces', Box[]>,
  margin: number,
): Frame {
  const points = inkedPoints(ink, around(words));
  const mean = (axis: keyof Point): number =>
    points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  const middle = { x: mean('x'), y: mean('y') };
  const size = Math.max(ink.width, ink.height);
  const { slope, fan } = slantOf(
    packed(points.map(({ x, y }) => ({ x: x - middle.x, y: y - middle.y }))),
    size,
  );

  // Seen sideways on, margins and upright rules lean just as lines slope.
  const sideways = ({ x, y }: Point): Point => {
    const across =
      (x - middle.x + slope * (y - middle.y)) / (1 + slope * slope);
    return {
      x: (y - middle.y - slope * across) / (1 + fan * across),
      y: across,
    };
  };
  const lean = leanOf(packed(points.map(sideways)), size);

  const onPage = (upright: number, down: number): Point => {
    const across = upright + (lean.slope + lean.fan * upright) * down;
    return {
      x: middle.x + across - slope * down,
      y: middle.y + down + (slope + fan * down) * across,
    };
  };
  const levelled = (x: number, y: number): Box => {
    const { x: down, y: across } = sideways({ x, y });
    const upright = (across - lean.slope * down) / (1 + lean.fan * down);
    return { left: upright, right: upright, top: down, bottom: down };
  };
  const extentOf = (boxes: Box[]): Box =>
    around(
      boxes.flatMap(box =>
        [box.left, box.right].flatMap(x => [
          levelled(x, box.top),
          levelled(x, box.bottom),
        ]),
      ),
    );
  const printed = padded(extentOf([...words, ...print]), margin, margin);
  const mirror = ink.width - 2 * middle.x;
  const page = around([
    printed,
    { ...printed, left: mirror - printed.right, right: mirror - printed.left },
  ]);
  const used = padded(around([printed, extentOf(traces)]), 2 * margin, 0);
  const [left, right] = [
    Math.max(page.left, used.left),
    Math.min(page.right, used.right),
  ];
  return {
    quad: [
      onPage(left, page.top),
      onPage(right, page.top),
      onPage(right, page.bottom),
      onPage(left, page.bottom),
    ],
    bare: {
      left: (left - page.left) / (right - left),
      right: (page.right - right) / (right - left),
    },
  };
}

function packed(points: Point[]): Points {
  return {
    xs: new Float64Array(points.map(({ x }) => x)),
    ys: new Float64Array(points.map(({ y }) => y)),
  };
}

function leanOf(points: Points, size: number): Slant {
  const lean = slantOf(points, size);
  return sharpnessOf(points, lean, size) >
    LEAST_LEAN_GAIN * sharpnessOf(points, NONE, size)
    ? lean
    : NONE;
}

function slantOf(points: Points, size: number): Slant {
  const sharpness = (slant: Slant): number => sharpnessOf(points, slant, size);
  const improve = (
    from: Slant,
    part: keyof Slant,
    step: number,
    steps: number,
  ): Slant =>
    Array.from({ length: 2 * steps + 1 }, (_, index) => ({
      ...from,
      [part]: from[part] + (index - steps) * step,
    }))
      .map(slant => ({ slant, score: sharpness(slant) }))
      .reduce((best, next) => (next.score > best.score ? next : best)).slant;

  const even = improve(
    improve(NONE, 'slope', STEEPEST / 30, 30),
    'slope',
    0.001,
    10,
  );
  const rough = improve(
    improve(even, 'fan', STEEPEST / 20 / size, 20),
    'slope',
    0.002,
    15,
  );
  const fanned = improve(
    improve(rough, 'fan', STEEPEST / 40 / size, 15),
    'slope',
    0.001,
    10,
  );
  return sharpness(fanned) > LEAST_GAIN * sharpness(even) ? fanned : even;
}

function inkedPoints(ink: Gray, box: Box): Point[] {
  const points: Point[] = [];
  for (let y = box.top; y < box.bottom; y++) {
    for (let x = box.left + (y % 3); x < box.right; x += 3) {
      if (pixelAt(ink, x, y) > INKED) points.push({ x, y });
    }
  }
  const stride = Math.ceil(points.length / MOST_POINTS);
  return points.filter((_, index) => index % stride === 0);
}

/** Seen along its lines, a page's ink piles up in a few rows. */
function sharpnessOf(
  { xs, ys }: Points,
  { slope, fan }: Slant,
  size: number,
): number {
  const rows = new Uint16Array(4 * size);
  let pairs = 0;
  for (let at = 0; at < xs.length; at++) {
    const x = xs[at] ?? 0;
    const y = ys[at] ?? 0;
    const row = ((y - slope * x) / (1 + fan * x) + 2 * size + 0.5) | 0;
    const others = rows[row] ?? 0;
    pairs += others;
    rows[row] = others + 1;
  }
  return pairs;
}
