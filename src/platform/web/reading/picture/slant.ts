import {
  around,
  centreY,
  median,
  padded,
} from '../../../../reader/layout/geometry';
import type { Box } from '../../../../types/recognition.type';

import { type Gray, pixelAt } from './gray';
import { INKED } from './ink';
import type { Point, Quad } from './warp';

const STEEPEST = 0.3;
/** The two halves of a page must differ by this much for its lines to count as fanning out. */
const LEAST_FAN = 0.015;
const WORDS_TO_SEE_FAN = 16;

/**
 * The quad that holds all the print, its top and bottom running with the lines.
 * It keeps the same margin on both sides, which shows where lines had to wrap.
 */
export function slantedFrame(
  ink: Gray,
  words: Box[],
  print: Box[],
  margin: number,
): Quad {
  const slope = slopeOf(ink, words);
  const fan = fanOf(ink, words);
  const middle = { x: ink.width / 2, y: median(words.map(centreY)) };
  const onPage = (across: number, down: number): Point => ({
    x: middle.x + across - slope * down,
    y: middle.y + down + (slope + fan * down) * across,
  });
  const levelled = (x: number, y: number): Box => {
    const across =
      (x - middle.x + slope * (y - middle.y)) / (1 + slope * slope);
    const down = (y - middle.y - slope * across) / (1 + fan * across);
    return {
      left: -Math.abs(across),
      right: Math.abs(across),
      top: down,
      bottom: down,
    };
  };
  const corners = print.flatMap(box =>
    [box.left, box.right].flatMap(x => [
      levelled(x, box.top),
      levelled(x, box.bottom),
    ]),
  );
  const { left, top, right, bottom } = padded(around(corners), margin, margin);
  return [
    onPage(left, top),
    onPage(right, top),
    onPage(right, bottom),
    onPage(left, bottom),
  ];
}

/** How much the slope grows with each pixel down a page seen from one side. */
function fanOf(ink: Gray, words: Box[]): number {
  if (words.length < WORDS_TO_SEE_FAN) return 0;
  const upper = [...words].sort((a, b) => a.top - b.top);
  const lower = upper.splice(upper.length / 2);
  const change = slopeOf(ink, lower) - slopeOf(ink, upper);
  const distance = median(lower.map(centreY)) - median(upper.map(centreY));
  const fan = change / distance;
  return Math.abs(change) > LEAST_FAN && Math.abs(fan) * ink.width < STEEPEST
    ? fan
    : 0;
}

function slopeOf(ink: Gray, words: Box[]): number {
  const points = words.flatMap(box => inkedPoints(ink, box));
  const search = (centre: number, range: number, step: number): number => {
    let best = { slope: centre, sharpness: 0 };
    for (let slope = centre - range; slope <= centre + range; slope += step) {
      const sharpness = sharpnessOf(points, slope, ink);
      if (sharpness > best.sharpness) best = { slope, sharpness };
    }
    return best.slope;
  };
  return search(search(0, STEEPEST, 0.01), 0.01, 0.001);
}

function inkedPoints(ink: Gray, box: Box): Point[] {
  const points: Point[] = [];
  for (let y = box.top; y < box.bottom; y++) {
    for (let x = box.left + (y % 3); x < box.right; x += 3) {
      if (pixelAt(ink, x, y) > INKED) points.push({ x, y });
    }
  }
  return points;
}

/** Seen along its lines, a page's ink piles up in a few rows. */
function sharpnessOf(
  points: Point[],
  slope: number,
  { width, height }: Gray,
): number {
  const rows = new Uint32Array(height + 2 * width);
  let pairs = 0;
  for (const { x, y } of points) {
    const row = Math.round(y - slope * x) + width;
    const others = rows[row] ?? 0;
    pairs += others;
    rows[row] = others + 1;
  }
  return pairs;
}
