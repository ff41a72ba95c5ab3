import { emptyGray, type Gray } from './gray';

const [HIGHEST, LOWEST] = [0, -1];
const TOP_BITS = 0x80808080 | 0;
const BAND = 32;

/** Evens out the grain of the sensor. */
export function smoothed({ width, height, data }: Gray): Gray {
  const soft = data.slice();
  const columnAt = (at: number): number =>
    (data[at - width] ?? 0) + 2 * (data[at] ?? 0) + (data[at + width] ?? 0);
  for (let row = width; row < data.length - width; row += width) {
    let before = columnAt(row);
    let here = columnAt(row + 1);
    for (let at = row + 1; at < row + width - 1; at++) {
      const after = columnAt(at + 1);
      soft[at] = (before + 2 * here + after + 8) >> 4;
      before = here;
      here = after;
    }
  }
  return { width, height, data: soft };
}

/** Paints over every dark mark narrower than twice the radius, leaving the bare paper. Broader shade spreads by `spread`. */
export function closed(picture: Gray, radius: number, spread = 0): Gray {
  const lit = sweep(
    transposed(sweep(picture, radius, HIGHEST)),
    radius,
    HIGHEST,
  );
  return sweep(
    transposed(sweep(lit, radius + spread, LOWEST)),
    radius + spread,
    LOWEST,
  );
}

/** Gives each pixel the highest value in the square around it. */
export function brightest(picture: Gray, radius: number): Gray {
  const down = sweep(picture, radius, HIGHEST);
  return transposed(sweep(transposed(down), radius, HIGHEST));
}

export function inverted(picture: Gray): Gray {
  const data = new Uint8ClampedArray(picture.data.length);
  for (let at = 0; at < data.length; at++)
    data[at] = 255 - (picture.data[at] ?? 0);
  return { ...picture, data };
}

/**
 * The running maximum or minimum down each column, four columns at once, at a
 * cost that does not grow with the radius (van Herk's method).
 */
function sweep(picture: Gray, radius: number, flip: number): Gray {
  const { width, height, data } = picture;
  const span = 2 * radius + 1;
  const row = Math.ceil(width / 4);
  const block = span * row;
  const rising = new Int32Array(Math.ceil(height / span + 1) * block).fill(
    flip,
  );
  const bytes = new Uint8ClampedArray(rising.buffer);
  for (let y = 0; y < height; y++)
    bytes.set(
      data.subarray(y * width, (y + 1) * width),
      4 * (y + radius) * row,
    );

  const falling = rising.slice();
  for (let start = 0; start < rising.length; start += block) {
    for (let at = start + row; at < start + block; at++)
      rising[at] = extremes(rising[at] ?? 0, rising[at - row] ?? 0, flip);
    for (let at = start + block - row - 1; at >= start; at--)
      falling[at] = extremes(falling[at] ?? 0, falling[at + row] ?? 0, flip);
  }
  for (let at = 0; at < height * row; at++)
    rising[at] = extremes(
      falling[at] ?? 0,
      rising[at + block - row] ?? 0,
      flip,
    );

  const swept = emptyGray(width, height);
  for (let y = 0; y < height; y++)
    swept.data.set(bytes.subarray(4 * y * row, 4 * y * row + width), y * width);
  return swept;
}

/** The higher or lower of each of four pairs of bytes, with no branch for the grain to mispredict. */
function extremes(a: number, b: number, flip: number): number {
  const lowBits = ((a | TOP_BITS) - (b & ~TOP_BITS)) | 0;
  const isAtLeast = ((a & ~b) | (~(a ^ b) & lowBits)) & TOP_BITS;
  const fromA = Math.imul(isAtLeast >>> 7, 255) ^ flip;
  return (a & fromA) | (b & ~fromA);
}

/** Rows become columns, a band at a time so as to stay within the processor's cache. */
function transposed({ width, height, data }: Gray): Gray {
  const turned = new Uint8ClampedArray(data.length);
  for (let top = 0; top < height; top += BAND) {
    const bottom = Math.min(height, top + BAND);
    for (let x = 0; x < width; x++) {
      for (let y = top; y < bottom; y++)
        turned[x * height + y] = data[y * width + x] ?? 0;
    }
  }
  return { width: height, height: width, data: turned };
}
