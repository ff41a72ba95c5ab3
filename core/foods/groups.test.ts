import { FOODS } from './foods';
import idsByGroup from './groups.json';

test('each food of the table is in exactly one group, and nothing else is', () => {
  expect(Object.values(idsByGroup).flat().sort()).toEqual(
    FOODS.map(food => food.id).sort(),
  );
});
