import { expect, test } from '@jest/globals';
import fc from 'fast-check';

import { brightest, closed } from './filters';
import { type Gray, pixelsIn } from './gray';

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
