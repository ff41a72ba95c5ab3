import type { Box } from '../../../../types/recognition.type';

/** One byte a pixel, row after row. */
export type Gray = { width: number; height: number; data: Uint8ClampedArray };

export function emptyGray(width: number, height: number): Gray {
  return { width, height, data: new Uint8ClampedArray(width * height) };
}

export function pixelAt({ data, width }: Gray, x: number, y: number): number {
  return data[y * width + x] ?? 0;
}

/** The pixels of the part of the box that lies within the picture. */
export function pixelsIn(picture: Gray, box: Box): number[] {
  return rowsIn(picture, box).flatMap(row => [...row]);
}

/** The share of those pixels that are under `level`. */
export function shareUnder(picture: Gray, box: Box, level: number): number {
  let [under, all] = [0, 0];
  for (const row of rowsIn(picture, box)) {
    all += row.length;
    for (let x = 0; x < row.length; x++) under += Number((row[x] ?? 0) < level);
  }
  return under / Math.max(1, all);
}

/** The highest of those pixels. */
export function peakIn(picture: Gray, box: Box): number {
  let peak = 0;
  for (const row of rowsIn(picture, box)) {
    for (let x = 0; x < row.length; x++) peak = Math.max(peak, row[x] ?? 0);
  }
  return peak;
}

function rowsIn({ width, height, data }: Gray, box: Box): Gray['data'][] {
  const within = (place: number, size: number): number =>
    Math.max(0, Math.min(size, Math.round(place)));
  const [left, right] = [within(box.left, width), within(box.right, width)];
  const top = within(box.top, height);
  return Array.from({ length: within(box.bottom, height) - top }, (_, y) =>
    data.subarray((top + y) * width + left, (top + y) * width + right),
  );
}

export function upsideDown(picture: Gray): Gray {
  return { ...picture, data: picture.data.slice().reverse() };
}

/** Averages each square of `factor` pixels a side. */
export function shrunk(picture: Gray, factor: number): Gray {
  if (factor <= 1) return picture;
  const small = emptyGray(
    Math.floor(picture.width / factor),
    Math.floor(picture.height / factor),
  );
  const { width, data } = picture;
  const share = 1 / (factor * factor);
  for (let y = 0, to = 0; y < small.height; y++) {
    for (let x = 0; x < small.width; x++, to++) {
      const corner = factor * (y * width + x);
      let sum = 0;
      for (let row = corner; row < corner + factor * width; row += width) {
        for (let at = row; at < row + factor; at++) sum += data[at] ?? 0;
      }
      small.data[to] = sum * share;
    }
  }
  return small;
}

/** Turned clockwise. */
export function quarterTurned(picture: Gray): Gray {
  const turned = emptyGray(picture.height, picture.width);
  for (let y = 0; y < turned.height; y++) {
    for (let x = 0; x < turned.width; x++) {
      turned.data[y * turned.width + x] = pixelAt(
        picture,
        y,
        turned.width - 1 - x,
      );
    }
  }
  return turned;
}
