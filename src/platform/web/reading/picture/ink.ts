import { median } from '../../../../reader/layout/geometry';

import { brightest, closed } from './filters';
import { eachAbove, emptyGray, type Gray, pixelAt, shrunk } from './gray';
import { copyAlong } from './warp';

/** In an evened picture, a pixel above this is ink. */
export const INKED = 100;

/** Marks fainter than this, of 255, are not brought up to full strength. */
const FAINTEST_PRINT = 48;
const ROWS_ALIKE = 4;
const GRAIN_SAMPLES = 2000;
/** In 256ths, for each strength of print. */
const GAINS = Uint16Array.from({ length: 256 }, (_, strength) =>
  Math.round((255 * 256) / Math.max(1, strength)),
);

/** How much darker each pixel is than the paper around it, whatever the light there. */
export function darknessOf(picture: Gray, strokeRadius: number): Gray {
  // Light changes slowly, so half the size will do. Shade is spread, or its edge would show as a line.
  const paper = closed(shrunk(picture, 2), Math.round(strokeRadius / 2), 1);
  const grain = median(
    Array.from({ length: GRAIN_SAMPLES }, (_, index) => {
      // Steps of the golden ratio cover the picture without falling into a column.
      const at = Math.floor(((index * 0.618034) % 1) * paper.data.length);
      const [x, y] = [at % paper.width, Math.floor(at / paper.width)];
      return pixelAt(paper, x, y) - pixelAt(picture, 2 * x, 2 * y);
    }),
  );
  return { ...picture, data: depths(picture, paper, 1.5 * grain) };
}

function depths(
  { width, height, data }: Gray,
  paper: Gray,
  floor: number,
): Gray['data'] {
  const byGroundAndValue = new Uint8ClampedArray(256 * 256).map((_, pair) => {
    const ground = pair >> 8;
    return (255 * (ground - (pair & 255) - floor)) / (ground + 8);
  });
  const darkness = new Uint8ClampedArray(data.length);
  const grounds = paper.data;
  for (let y = 0; y < height; y++) {
    const row = Math.min(y >> 1, paper.height - 1) * paper.width;
    const end = row + paper.width;
    for (let from = row, at = y * width; from < end; from++, at += 2) {
      const ground = (grounds[from] ?? 0) << 8;
      darkness[at] = byGroundAndValue[ground | (data[at] ?? 0)] ?? 0;
      darkness[at + 1] = byGroundAndValue[ground | (data[at + 1] ?? 0)] ?? 0;
    }
  }
  return darkness;
}

/** Brings print under glare, and coloured print, up to the strength of black. */
export function evened(darkness: Gray, tile: number): Gray {
  const { width, height, data } = darkness;
  const strength = brightest(peaksOf(darkness, tile), 1);
  const ink = new Uint8ClampedArray(data.length);
  const strengths = new Uint8ClampedArray(width);
  for (let top = 0; top < height; top += ROWS_ALIKE) {
    const y = top / tile - 0.5;
    copyAlong(
      strength,
      { x: -0.5, y },
      { x: width / tile - 0.5, y },
      strengths,
      0,
      width,
    );
    const end = Math.min(height, top + ROWS_ALIKE) * width;
    for (let x = 0; x < width; x++) {
      const gain = GAINS[strengths[x] ?? 0] ?? 0;
      for (let at = top * width + x; at < end; at += width)
        ink[at] = (Math.imul(data[at] ?? 0, gain) + 128) >> 8;
    }
  }
  return { width, height, data: ink };
}

/** The darkest print in each tile. */
function peaksOf({ width, height, data }: Gray, tile: number): Gray {
  const peaks = emptyGray(
    Math.ceil(width / tile) + 1,
    Math.ceil(height / tile) + 1,
  );
  peaks.data.fill(FAINTEST_PRINT);
  eachAbove(data, FAINTEST_PRINT, at => {
    const place =
      Math.floor(at / width / tile) * peaks.width +
      Math.floor((at % width) / tile);
    peaks.data[place] = Math.max(data[at] ?? 0, peaks.data[place] ?? 0);
  });
  return peaks;
}
