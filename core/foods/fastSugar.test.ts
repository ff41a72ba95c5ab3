import { FAST_SUGAR_IDS } from './fastSugar';
import { findFood } from './foods';

test('every starred id names a food of the table', () => {
  expect([...FAST_SUGAR_IDS].filter(id => !findFood(id))).toEqual([]);
});
