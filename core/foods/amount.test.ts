import { LIMITS } from '../limits';
import { GROUPS, PORTION_SIZES } from '../schemas/basics.schema';

import { amountOf } from './amount';
import { EVERYDAY_FOOD_IDS, findFood, FOODS } from './foods';

test.each([
  ['pirinc-pilavi', 1.5, 'classic', '3 yemek kaşığı', '3 tablespoons'],
  ['makarna', 0.5, 'classic', '1 yemek kaşığı, pişmiş', '1 tablespoon, cooked'],
  [
    'makarna',
    2,
    'current',
    '6 tepeleme yemek kaşığı, pişmiş (kuru 40 g)',
    '6 heaped tablespoons, cooked (40 g dry)',
  ],
  ['muz', 0.5, 'classic', '½ küçük boy (25 g)', '½ small (25 g)'],
  ['muz', 1, 'current', '1 küçük boy (85 g)', '1 small (85 g)'],
  ['muz', 1.5, 'current', '1½ küçük boy (127,5 g)', '1½ small (127.5 g)'],
  [
    'sebze-yemegi-pismis',
    0.5,
    'current',
    '2½–3 yemek kaşığı',
    '2½–3 tablespoons',
  ],
  [
    'kasar-peyniri',
    1.5,
    'classic',
    '1 kibrit kutusu (30 g)',
    '1 matchbox-sized piece (30 g)',
  ],
  ['ayran', 1, 'classic', '2 su bardağı (400 ml)', '2 glasses (400 ml)'],
  ['zeytinyagi', 1, 'classic', '1 tatlı kaşığı (5 g)', '1 teaspoon (5 g)'],
  // Three eighths of a glass, and three tenths of a fish, give way.
  [
    'yogurt',
    0.5,
    'current',
    '2 tepeleme yemek kaşığı (75 g)',
    '2 heaped tablespoons (75 g)',
  ],
  ['levrek', 1.5, 'classic', 'çiğ 45 g', '45 g raw'],
  // 70% of the larger portion is no longer "1 small".
  ['trabzon-hurmasi', 1, 'classic', '70 g', '70 g'],
] as const)(
  '%s ×%d in the %s size is %s',
  (id, count, size, turkish, english) => {
    expect(amountOf(findFood(id)!, count, size, 'tr')).toBe(turkish);
    expect(amountOf(findFood(id)!, count, size, 'en')).toBe(english);
  },
);

/** Reads "1½", "3/16" or "1 + 1/8" back into a number. */
function leadingNumber(text: string): number {
  const [written = ''] = /^([\d./¼½¾⅓⅔]| \+ )+/.exec(text) ?? [];
  return written
    .replace(/[¼½¾⅓⅔]/, glyph => `+${glyph.normalize('NFKD')}`)
    .split('+')
    .map(term => term.split(/[/⁄]/).map(Number))
    .reduce((sum, [top = NaN, bottom = 1]) => sum + top / bottom, 0);
}

test('every amount, at every count, reads back as the table’s amount times the count', () => {
  const counts = Array.from(
    { length: LIMITS.count * 2 },
    (_, step) => (step + 1) / 2,
  );
  const wrong = FOODS.flatMap(food =>
    PORTION_SIZES.flatMap(size =>
      counts.flatMap(count => {
        const { measures, weight } = food.portions[size];
        const text = amountOf(food, count, size, 'en');
        const weighed = /([\d.]+) (?:g|ml)\b/.exec(text);
        const weightFits =
          Number(weighed?.[1] ?? 0) === (weight?.value ?? 0) * count;
        const measureFits =
          weighed?.index === 0 ||
          measures.some(
            ({ quantity }) =>
              Math.abs(quantity * count - leadingNumber(text)) < 1e-9,
          );
        return weightFits && measureFits ? [] : `${food.id} ×${count}: ${text}`;
      }),
    ),
  );
  expect(wrong).toEqual([]);
});

test('ids and names are unique, only fruit is starred, and each group has an everyday food', () => {
  for (const keys of [
    FOODS.map(food => food.id),
    FOODS.map(food => food.name.tr),
    FOODS.map(food => food.name.en),
  ])
    expect(new Set(keys).size).toBe(FOODS.length);
  expect(
    FOODS.filter(food => food.fastSugar && food.group !== 'fruit'),
  ).toEqual([]);
  for (const group of GROUPS)
    expect(findFood(EVERYDAY_FOOD_IDS[group])).toMatchObject({
      group,
      fastSugar: false,
      discouraged: false,
    });
});
