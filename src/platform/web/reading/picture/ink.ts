import { median } from '../../../../reader/layout/geometry';

import { brightest, closed } from './filters';
import { emptyGray, type Gray, pixelAt, shrunk } from './gray';
import { emptyRow, sampled } from './warp';

/** In an evened picture, a pixel above this is ink. */
export const INKED = 100;

/** Marks fainter than this, of 255, are not brought up to full strength. */
const FAINTEST_PRINT = 48;
const ROWS_ALIKE = 4;
const GRAIN_SAMPLES = 2000;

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
    for (let x = 0, at = y * width; x < 2 * paper.width; x++, at++)
      darkness[at] =
        byGroundAndValue[
          ((grounds[row + (x >> 1)] ?? 0) << 8) | (data[at] ?? 0)
        ] ?? 0;
  }
  return darkness;
}

/** Brings print under glare, and coloured print, up to the strength of black. */
export function evened(darkness: Gray, tile: number): Gray {
  const { width, height, data } = darkness;
  const peaks = emptyGray(
    Math.ceil(width / tile) + 1,
    Math.ceil(height / tile) + 1,
  );
  peaks.data.fill(FAINTEST_PRINT);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const value = data[y * width + x] ?? 0;
      if (value <= FAINTEST_PRINT) continue;
      const at = Math.floor(y / tile) * peaks.width + Math.floor(x / tile);
      peaks.data[at] = Math.max(value, peaks.data[at] ?? 0);
    }
  }
  const strength = brightest(peaks, 1);
  const ink = emptyGray(width, height);
  const row = { ...emptyRow(width), values: new Float64Array(width) };
  const gains = new Float64Array(width);
  row.xs = row.xs.map((_, at) => at / tile - 0.5);
  for (let y = 0; y < height; y++) {
    if (y % ROWS_ALIKE === 0) {
      row.ys.fill(y / tile - 0.5);
      const strengths = sampled(strength, row);
      for (let x = 0; x < width; x++) gains[x] = 255 / (strengths[x] ?? 1);
    }
    for (let x = 0, at = y * width; x < width; x++, at++)
      ink.data[at] = (data[at] ?? 0) * (gains[x] ?? 1);
  }
  return ink;
}
