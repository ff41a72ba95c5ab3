import { quantile } from '../../../../reader/layout/geometry';

import { inverted } from './filters';
import { type Gray, shrunk } from './gray';
import { LINE } from './straighten';

const COARSE = 3;
/** Neighbours on one ground differ by no more than this, of 255, even at the edge of a shadow. */
const GRAIN = 11;
const SMALLEST_GROUND = (0.8 * LINE * LINE) / (COARSE * COARSE);
/** Just past a panel's edge, the picture is this much lighter. */
const STEP_UP = 1.3;
const TALLEST_PRINT = (1.4 * LINE) / COARSE;
/** Stand in place of a panel's shade, for the pixels outside any. */
const [PRINT, PAPER] = [-1, -2];

/** A screenshot in a dark theme comes back as dark print on light. A photo has a bright sheet in it. */
export function darkOnLight(picture: Gray): Gray {
  const patches = [
    ...shrunk(picture, Math.ceil(Math.min(picture.width, picture.height) / 12))
      .data,
  ];
  const isDark = quantile(patches, 0.5) < 80 && quantile(patches, 0.98) < 130;
  const isLit = (): boolean =>
    picture.data.reduce((lit, value) => lit + Number(value > 180), 0) >
    picture.data.length / 500;
  return isDark && isLit() ? inverted(picture) : picture;
}

/**
 * Redraws light print on a dark panel of any shape, as table headings often
 * are, as dark on light. The panel's rim is left, and serves as a rule.
 */
export function reversePanels(page: Gray): void {
  const coarse = shrunk(page, COARSE);
  const { width, height } = coarse;
  const grounds = groundsOf(coarse);
  if (!grounds) return;
  const shades = steadied(grounds);
  spreadSideways(shades, coarse);

  const bridgeRows = (): void => {
    for (let y = 0; y < height; y++) bridge(shades, y * width, 1, width, width);
  };
  bridgeRows();
  for (let x = 0; x < width; x++)
    bridge(shades, x, width, height, TALLEST_PRINT);
  bridgeRows();

  shades.forEach((shade, place) => {
    if (shade < 0) return;
    const corner =
      COARSE * (Math.floor(place / width) * page.width + (place % width));
    for (let down = 0; down < COARSE; down++) {
      const start = corner + down * page.width;
      for (let at = start; at < start + COARSE; at++)
        page.data[at] =
          255 - 1.5 * (Math.abs((page.data[at] ?? 0) - shade) - GRAIN / 2);
    }
  });
}

/** For each pixel, the shade of the panel whose bare ground it is; else PAPER, or PRINT. Null if there is no panel. */
function groundsOf(picture: Gray): Int16Array | null {
  const { width, data } = picture;
  const { isEven, belowSteps } = evenPixels(picture);
  const shades = new Int16Array(data.length).fill(PRINT);
  const ground = new Int32Array(data.length);
  const steps = [-1, 1, -width, width];

  /** Marks the ground around a pixel, and says whether it is a panel. */
  function flood(start: number): boolean {
    if (!isEven[start] || shades[start] !== PRINT) return false;
    let [size, rim, lighter] = [1, 0, 0];
    ground[0] = start;
    shades[start] = PAPER;
    for (let next = 0; next < size; next++) {
      const at = ground[next] ?? 0;
      for (const step of steps) {
        if (!isEven[at + step]) {
          const [here, beyond] = [data[at] ?? 0, data[at + 3 * step] ?? 0];
          rim += Number(Math.abs(beyond - here) > 2 * GRAIN);
          lighter += Number(stepsUp(here, beyond));
        } else if (shades[at + step] === PRINT) {
          shades[at + step] = PAPER;
          ground[size++] = at + step;
        }
      }
    }
    const isSmall = size < SMALLEST_GROUND;
    if (!isSmall && lighter <= 0.7 * rim) return false;
    for (const at of ground.subarray(0, size)) {
      shades[at] = isSmall ? PRINT : (data[at] ?? 0);
      isEven[at] = Number(!isSmall);
    }
    return !isSmall;
  }

  // Few pages have a panel, so the paper itself is gone over only once one is found.
  if (!belowSteps.some(flood)) return null;
  for (let start = 0; start < data.length; start++) flood(start);
  return shades;
}

/** The pixels that match their neighbours, and those of them that could be the top rim of a panel. */
function evenPixels({ width, data }: Gray): {
  isEven: Uint8Array;
  belowSteps: number[];
} {
  const isEven = new Uint8Array(data.length);
  const belowSteps: number[] = [];
  for (let at = width; at < data.length - width; at++) {
    const value = data[at] ?? 0;
    if (
      Math.abs(value - (data[at + 1] ?? 0)) > GRAIN ||
      Math.abs(value - (data[at + width] ?? 0)) > GRAIN
    )
      continue;
    isEven[at] = 1;
    if (at >= 3 * width && stepsUp(value, data[at - 3 * width] ?? 0))
      belowSteps.push(at);
  }
  return { isEven, belowSteps };
}

function stepsUp(here: number, beyond: number): boolean {
  return beyond > here + 2 * GRAIN && beyond > STEP_UP * here;
}

/** In a shadow, print is so soft that it passes for ground, so each shade is the usual one of its row nearby. */
function steadied(shades: Int16Array): Int16Array {
  const offsets = [-24, -17, -11, -5, 0, 5, 11, 17, 24];
  return shades.map((shade, at) =>
    shade < 0
      ? shade
      : quantile(
          offsets
            .map(offset => shades[at + offset] ?? PAPER)
            .filter(near => near >= 0),
          0.35,
        ),
  );
}

/** Above and below close-set print, the panel is too narrow to count as a ground, but has its shade. */
function spreadSideways(shades: Int16Array, { data }: Gray): void {
  const take = (at: number, from: number): void => {
    const shade = shades[from] ?? PAPER;
    if (
      shade >= 0 &&
      shades[at] === PRINT &&
      Math.abs((data[at] ?? 0) - shade) < 2 * GRAIN
    )
      shades[at] = shade;
  };
  for (let at = 0; at < data.length; at++) take(at, at - 1);
  for (let at = data.length - 1; at >= 0; at--) take(at, at + 1);
}

/** Along one row or column, carries a panel's shade across the print that stands on it. */
function bridge(
  shades: Int16Array,
  start: number,
  step: number,
  length: number,
  widest: number,
): void {
  let last = -Infinity;
  for (let index = 0; index < length; index++) {
    const shade = shades[start + index * step] ?? PAPER;
    if (shade === PRINT) continue;
    if (shade !== PAPER && index - last <= widest) {
      const from = shades[start + last * step] ?? shade;
      for (let at = last + 1; at < index; at++)
        shades[start + at * step] =
          from + ((shade - from) * (at - last)) / (index - last);
    }
    last = shade === PAPER ? -Infinity : index;
  }
}
