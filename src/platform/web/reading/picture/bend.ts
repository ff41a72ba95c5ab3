import { quantile } from '../../../../reader/layout/geometry';

import type { Gray } from './gray';
import type { Bend, Point } from './warp';

/** How steeply the print runs at one place, and how clearly that shows. */
type Sighting = Point & { slope: number; weight: number };

// In lines of print.
const BAND_WIDTH = 2.5;
const WINDOW_HEIGHT = 4;
const REACH_ACROSS = 4;
const REACH_DOWN = 12;
const GREATEST_STEP = 0.3;

const LEAST_LIKENESS = 0.6;
/** Far from any print, this draws the slope back to none. */
const LEVEL_WEIGHT = 0.03;

/** How far the lines of a curled or folded page sag, from how they step between narrow upright bands. */
export function bendOf(ink: Gray, line: number): Bend {
  const bands = Math.max(1, Math.round(ink.width / (BAND_WIDTH * line)));
  const levels = Math.ceil(ink.height / (WINDOW_HEIGHT * line));
  const [across, down] = [ink.width / bands, ink.height / levels];
  const edges = Array.from({ length: bands }, (_, band) =>
    edgesDown(ink, Math.round(band * across), Math.round((band + 1) * across)),
  );
  const seen = edges.slice(1).flatMap((right, band) =>
    Array.from({ length: levels }, (_, level): Sighting[] => {
      const found = stepBetween(
        edges[band] ?? right,
        right,
        [Math.round(level * down), Math.round((level + 1) * down)],
        Math.ceil(GREATEST_STEP * line),
      );
      if (!found) return [];
      const [x, y] = [(band + 1) * across, (level + 0.5) * down];
      return [{ x, y, slope: found.step / across, weight: found.strength }];
    }).flat(),
  );
  const sightings = withoutStrays(seen, line);

  return Array.from({ length: levels + 1 }, (_, level) => {
    const sags = [0];
    for (let band = 0; band < bands; band++) {
      const place = { x: (band + 0.5) * across, y: level * down };
      sags.push((sags[band] ?? 0) + across * slopeAt(place, sightings, line));
    }
    const middle = sags[bands >> 1] ?? 0;
    return sags.map(sag => (sag - middle) / ink.height);
  });
}

/** How much more ink each row of a band has than the row above: tops and feet of letters stand out. */
function edgesDown(
  { width, height, data }: Gray,
  left: number,
  right: number,
): Float32Array {
  const sums = new Float32Array(height);
  for (let y = 0; y < height; y++) {
    let sum = 0;
    for (let x = left; x < right; x++) sum += data[y * width + x] ?? 0;
    sums[y] = sum;
  }
  return sums.map((sum, y) => (sums[y + 1] ?? sum) - (sums[y - 1] ?? sum));
}

/** Null where the two bands do not hold the same lines. */
function stepBetween(
  left: Float32Array,
  right: Float32Array,
  [top, bottom]: [number, number],
  most: number,
): { step: number; strength: number } | null {
  const product = (a: Float32Array, b: Float32Array, step: number): number => {
    let sum = 0;
    for (let y = Math.max(top, -step); y < bottom; y++)
      sum += (a[y] ?? 0) * (b[y + step] ?? 0);
    return sum;
  };
  const fits = Array.from({ length: 2 * most + 1 }, (_, at) =>
    product(left, right, at - most),
  );
  const strength = Math.max(...fits);
  const best = fits.indexOf(strength);
  const [before, after] = [fits[best - 1], fits[best + 1]];
  const perfect = Math.sqrt(product(left, left, 0) * product(right, right, 0));
  if (
    before === undefined ||
    after === undefined ||
    strength <= LEAST_LIKENESS * perfect
  )
    return null;
  const between = (after - before) / (2 * (2 * strength - before - after));
  return { step: best - most + between, strength };
}

/** No one rule or logo may outweigh the print, nor a sighting that its neighbours contradict. */
function withoutStrays(seen: Sighting[], line: number): Sighting[] {
  const strongest = quantile(
    seen.map(({ weight }) => weight),
    0.97,
  );
  const clear = seen
    .map(one => ({ ...one, weight: Math.min(1, (4 * one.weight) / strongest) }))
    .filter(({ weight }) => weight > 0.02);
  return clear.map(one => ({
    ...one,
    weight:
      one.weight / (1 + ((one.slope - slopeAt(one, clear, line)) / 0.015) ** 2),
  }));
}

function slopeAt({ x, y }: Point, sightings: Sighting[], line: number): number {
  let [slopes, weights] = [0, LEVEL_WEIGHT];
  for (const one of sightings) {
    const across = (one.x - x) / (REACH_ACROSS * line);
    const down = (one.y - y) / (REACH_DOWN * line);
    const distance = 1 + across * across + down * down;
    const weight = one.weight / (distance * distance);
    slopes += weight * one.slope;
    weights += weight;
  }
  return slopes / weights;
}
