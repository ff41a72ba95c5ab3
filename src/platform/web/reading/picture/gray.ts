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

/** Visits the pixels above `level`, which is under 128. Bare paper is passed over four pixels at a time. */
export function eachAbove(
  data: Gray['data'],
  level: number,
  visit: (at: number) => void,
): void {
  const fours = new DataView(data.buffer, data.byteOffset, data.length);
  const lift = Math.imul(127 - level, 0x01010101);
  const { length } = data;
  for (let start = 0; start < length; start += 4) {
    if (start + 4 <= length) {
      const four = fours.getInt32(start, true);
      if (((((four & 0x7f7f7f7f) + lift) | four) & 0x80808080) === 0) continue;
    }
    const end = Math.min(start + 4, length);
    for (let at = start; at < end; at++) {
      if ((data[at] ?? 0) > level) visit(at);
    }
  }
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
  const { width, data } = small;
  const area = factor * factor;
  const columns = new Int32Array(picture.width);
  for (let y = 0, to = 0; y < small.height; y++) {
    sumColumns(picture, y * factor, factor, columns);
    for (let x = 0, at = 0; x < width; x++, to++) {
      let sum = area >> 1;
      for (const end = at + factor; at < end; at++) sum += columns[at] ?? 0;
      data[to] = (sum / area) | 0;
    }
  }
  return small;
}

/** Adds up some rows four columns at once, in halves of a word that each hold 257 rows' worth. */
function sumColumns(
  { width, data }: Gray,
  top: number,
  rows: number,
  sums: Int32Array,
): void {
  const fours = new DataView(data.buffer, data.byteOffset, data.length);
  const end = (top + rows) * width;
  const inFours = rows > 257 ? 0 : width - (width % 4);
  for (let x = 0; x < inFours; x += 4) {
    let even = 0;
    let odd = 0;
    for (let at = top * width + x; at < end; at += width) {
      const four = fours.getInt32(at, true);
      even = (even + (four & 0xff00ff)) | 0;
      odd = (odd + ((four >> 8) & 0xff00ff)) | 0;
    }
    sums[x] = even & 0xffff;
    sums[x + 1] = odd & 0xffff;
    sums[x + 2] = even >>> 16;
    sums[x + 3] = odd >>> 16;
  }
  for (let x = inFours; x < width; x++) {
    let sum = 0;
    for (let at = top * width + x; at < end; at += width) sum += data[at] ?? 0;
    sums[x] = sum;
  }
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
