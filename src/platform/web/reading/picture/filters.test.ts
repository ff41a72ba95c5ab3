import { expect, test } from '@jest/globals';
import fc from 'fast-check';

import { brightest, closed } from './filters';
import { eachAbove, type Gray, pixelsIn, shrunk } from './gray';

const side = fc.integer({ min: 1, max: 40 });
const pictures = fc.tuple(side, side).chain(([width, height]) =>
  fc
    .uint8ClampedArray({
      minLength: width * height,
      maxLength: width * height,
    })
    .map((data): Gray => ({ width, height, data })),
);

function pixelByPixel(
  picture: Gray,
  radius: number,
  pick: typeof Math.max,
): Gray {
  const data = picture.data.map((_, at) => {
    const [x, y] = [at % picture.width, Math.floor(at / picture.width)];
    return pick(
      ...pixelsIn(picture, {
        left: x - radius,
        top: y - radius,
        right: x + radius + 1,
        bottom: y + radius + 1,
      }),
    );
  });
  return { ...picture, data };
}

test('the fast filters give what a look at each pixel’s square would', () => {
  fc.assert(
    fc.property(pictures, fc.integer({ min: 1, max: 4 }), (picture, radius) => {
      const lit = pixelByPixel(picture, radius, Math.max);
      expect(brightest(picture, radius)).toEqual(lit);
      expect(closed(picture, radius)).toEqual(
        pixelByPixel(lit, radius, Math.min),
      );
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('going four pixels at a time misses none', () => {
  fc.assert(
    fc.property(
      pictures,
      fc.integer({ min: 0, max: 127 }),
      ({ data }, level) => {
        const visited: number[] = [];
        eachAbove(data, level, at => visited.push(at));
        expect(visited).toEqual(
          [...data].flatMap((value, at) => (value > level ? [at] : [])),
        );
      },
    ),
    { seed: 1, numRuns: 20 },
  );
});

test('a shrunk picture holds the mean of each square', () => {
  fc.assert(
    fc.property(pictures, fc.integer({ min: 2, max: 5 }), (picture, factor) => {
      const { width, data } = shrunk(picture, factor);
      const means = data.map((_, at) => {
        const [left, top] = [
          factor * (at % width),
          factor * Math.floor(at / width),
        ];
        const square = pixelsIn(picture, {
          left,
          top,
          right: left + factor,
          bottom: top + factor,
        });
        return Math.round(square.reduce((a, b) => a + b) / square.length);
      });
      expect(data).toEqual(means);
    }),
    { seed: 1, numRuns: 20 },
  );
});
