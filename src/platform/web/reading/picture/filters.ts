import { emptyGray, type Gray } from './gray';

/** Evens out the grain of the sensor. */
export function smoothed({ width, height, data }: Gray): Gray {
  const across = data.slice();
  for (let row = 0; row < data.length; row += width) {
    for (let at = row + 1; at < row + width - 1; at++) {
      across[at] =
        ((data[at - 1] ?? 0) + 2 * (data[at] ?? 0) + (data[at + 1] ?? 0) + 2) >>
        2;
    }
  }
  const both = across.slice();
  for (let at = width; at < data.length - width; at++) {
    both[at] =
      ((across[at - width] ?? 0) +
        2 * (across[at] ?? 0) +
        (across[at + width] ?? 0) +
        2) >>
      2;
  }
  return { width, height, data: both };
}

/** Paints over every dark mark narrower than twice the radius, leaving the bare paper. */
export function closed(picture: Gray, radius: number): Gray {
  return inverted(brightest(inverted(brightest(picture, radius)), radius));
}

/** Gives each pixel the highest value in the square around it. */
export function brightest(picture: Gray, radius: number): Gray {
  return sweep(sweep(picture, radius), radius);
}

export function inverted(picture: Gray): Gray {
  const data = new Uint8ClampedArray(picture.data.length);
  for (let at = 0; at < data.length; at++)
    data[at] = 255 - (picture.data[at] ?? 0);
  return { ...picture, data };
}

/**
 * The running maximum along each row, at a cost that does not grow with the
 * radius (van Herk's method). Rows come out as columns, ready for a second sweep.
 */
function sweep({ width, height, data }: Gray, radius: number): Gray {
  const span = 2 * radius + 1;
  const length = Math.ceil((width + span) / span) * span;
  const row = new Uint8Array(length);
  const rising = new Uint8Array(length);
  const falling = new Uint8Array(length);
  const turned = emptyGray(height, width);
  for (let y = 0; y < height; y++) {
    row.set(data.subarray(y * width, (y + 1) * width), radius);
    for (let start = 0; start < length; start += span) {
      for (let at = start, most = 0; at < start + span; at++) {
        rising[at] = most = Math.max(most, row[at] ?? 0);
      }
      for (let at = start + span - 1, most = 0; at >= start; at--) {
        falling[at] = most = Math.max(most, row[at] ?? 0);
      }
    }
    for (let x = 0; x < width; x++) {
      turned.data[x * height + y] = Math.max(
        falling[x] ?? 0,
        rising[x + span - 1] ?? 0,
      );
    }
  }
  return turned;
}
