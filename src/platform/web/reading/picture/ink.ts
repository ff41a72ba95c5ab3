import { median } from '../../../../reader/layout/geometry';

import { brightest, closed, smoothed } from './filters';
import { emptyGray, type Gray } from './gray';
import { sample } from './warp';

/** In an evened picture, a pixel above this is ink. */
export const INKED = 100;

/** Marks fainter than this, of 255, are not brought up to full strength. */
const FAINTEST_PRINT = 48;
const GRAIN_SAMPLES = 2000;

/** How much darker each pixel is than the paper around it, whatever the light there. */
export function darknessOf(picture: Gray, strokeRadius: number): Gray {
  const paper = closed(smoothed(picture), strokeRadius).data;
  const { data } = picture;
  const grain = median(
    Array.from({ length: GRAIN_SAMPLES }, (_, index) => {
      // Steps of the golden ratio cover the picture without falling into a column.
      const at = Math.floor(((index * 0.618034) % 1) * data.length);
      return (paper[at] ?? 0) - (data[at] ?? 0);
    }),
  );
  const darkness = emptyGray(picture.width, picture.height);
  for (let at = 0; at < data.length; at++) {
    const ground = paper[at] ?? 0;
    const depth = ground - (data[at] ?? 0) - 1.5 * grain;
    if (depth > 0) darkness.data[at] = (255 * depth) / (ground + 8);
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
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const value = data[y * width + x] ?? 0;
      if (value === 0) continue;
      ink.data[y * width + x] =
        (255 * value) / sample(strength, x / tile - 0.5, y / tile - 0.5);
    }
  }
  return ink;
}
