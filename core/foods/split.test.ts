import { isEvenSwap } from '../edits/swap';
import type { SwapPart } from '../schemas/day.schema';

import { mostParts, withCount, withFood, withOtherFruit } from './split';

const partsOf = (counts: Record<string, number>) =>
  Object.entries(counts).map(([foodId, count]) => ({ foodId, count }));

test.each([0.5, 1, 1.5, 2, 3.5, 30])(
  'adding foods to a count of %d keeps the sum, in halves',
  count => {
    let parts: SwapPart[] = [];
    for (const foodId of ['elma', 'armut', 'kivi', 'nar'].slice(
      0,
      mostParts(count),
    )) {
      parts = withFood(parts, foodId, count);
      expect(isEvenSwap({ group: 'fruit', count }, parts)).toBe(true);
      expect(parts.filter(part => part.count <= 0 || part.count % 0.5)).toEqual(
        [],
      );
    }
  },
);

test('a new food takes the place of one that was taken out', () => {
  const left = withCount(partsOf({ elma: 1, kivi: 2 }), 'kivi', 0);
  expect(withFood(left, 'nar', 3)).toEqual(partsOf({ elma: 1, nar: 2 }));
});

test('the fruit offered is neither the row’s own nor one of the parts', () => {
  expect(
    withOtherFruit(partsOf({ muz: 1, armut: 0.5 }), 'elma')?.parts,
  ).toEqual(partsOf({ portakal: 1, armut: 0.5 }));
});
