import { item } from '../../test/lists';

import { servingsOf, wordServings } from './servings';

const bread = (rest: Parameters<typeof item>[3]) =>
  item('row', 'bread', 2, { name: '', ...rest });
const worded = (row: Parameters<typeof servingsOf>[0]) =>
  wordServings(servingsOf(row, 'classic', 'en'));

test('the dietitian’s words stand, in either language', () => {
  expect(
    worded(
      bread({ name: 'pilav', amountText: '4 YK', foodId: 'pirinc-pilavi' }),
    ),
  ).toBe('pilav · 4 YK');
});

test('the table fills in a missing name or amount', () => {
  expect(worded(bread({ foodId: 'pirinc-pilavi' }))).toBe(
    'Rice pilaf · 4 tablespoons',
  );
  expect(worded(bread({ name: 'pilav', foodId: 'pirinc-pilavi' }))).toBe(
    'pilav · 4 tablespoons',
  );
});

test('a row with no food shows the everyday one, scaled, as an example', () => {
  expect(servingsOf(bread({}), 'classic', 'tr')).toEqual([
    {
      name: 'Tam buğday ekmeği',
      amount: '2 ince dilim (50 g)',
      starred: false,
      example: true,
    },
  ]);
});

test('an unknown food never borrows the everyday food’s amount, nor a bare amount its name', () => {
  expect(worded(bread({ name: 'kete' }))).toBe('kete');
  expect(worded(bread({ amountText: '6 kaşık' }))).toBe(
    'Bread group · 6 kaşık',
  );
});

test('a swap gives its parts until it is undone', () => {
  const apple = item('elma', 'fruit', 1, {
    amountText: '1 küçük',
    foodId: 'elma',
  });
  const swap = {
    id: 'swap',
    undone: false,
    parts: [
      { foodId: 'muz', count: 0.5 },
      { foodId: 'cilek', count: 0.5 },
    ],
  };
  expect(servingsOf({ ...apple, swap }, 'classic', 'tr')).toMatchObject([
    { name: 'Muz', amount: '½ küçük boy (25 g)', starred: true },
    { name: 'Çilek', amount: '6 orta boy (87,5 g)', starred: false },
  ]);
  expect(worded({ ...apple, swap: { ...swap, undone: true } })).toBe(
    'elma · 1 küçük',
  );
});

test('the table gives no amount where the list’s portion size is not known', () => {
  const banana = item('row', 'fruit', 1, { name: '', foodId: 'muz' });
  expect(servingsOf(banana, null, 'en')).toMatchObject([
    { name: 'Banana', amount: '' },
  ]);
});
