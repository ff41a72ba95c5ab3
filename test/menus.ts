import { item, list, meal } from './lists';

const food = (foodId: string | null, name: string, amountText: string) => ({
  foodId,
  name,
  amountText,
});

/** A list with each thing that a row or a meal can carry. */
export const FULL_LIST = list('full', [
  meal(
    'Breakfast',
    '08:00',
    [
      item('egg', 'meat', 1, {
        ...food('yumurta', 'yumurta', '1 adet'),
        mealOption: 0,
        note: 'Haşlanmış olacak',
      }),
      item('anyBread', 'bread', 2, { name: '', mealOption: 0 }),
      item('oats', 'bread', 1, {
        ...food(null, 'yulaf ezmesi', '2 yemek kaşığı'),
        mealOption: 1,
      }),
      item('kefir', 'milk', 1, {
        ...food('kefir', 'kefir', '1 su bardağı'),
        mealOption: 1,
      }),
    ],
    { notes: ['Domates, salatalık serbest'] },
  ),
  meal('Lunch', '12:30', [
    item('mantiMeat', 'meat', 1, {
      ...food(null, 'mantı', '1 porsiyon'),
      dishId: 'manti',
    }),
    item('mantiBread', 'bread', 2, {
      ...food(null, 'mantı', '1 porsiyon'),
      dishId: 'manti',
    }),
    item('olives', 'fat', 1, {
      ...food(null, 'zeytin', '5-10 adet'),
      flagged: true,
      flagReason: 'range',
    }),
  ]),
  meal('Afternoon', '16:00', [
    item('pear', 'fruit', 1, {
      ...food('armut', 'armut', '1 orta'),
      choiceId: 'snack',
    }),
    item('milk', 'milk', 1, {
      ...food('sut', 'süt', '1 su bardağı'),
      choiceId: 'snack',
      option: 1,
    }),
  ]),
  meal('Night', '21:30', [
    item('banana', 'fruit', 1, food('muz', 'muz', '1 küçük')),
    item('grapes', 'fruit', 1, food('uzum', 'üzüm', '15 tane')),
  ]),
]);

/** Four breads under a limit of three. */
export const FOUR_BREADS = list(
  'breads',
  [
    meal('Breakfast', '08:00', [
      item('simit', 'bread', 1),
      item('galeta', 'bread', 1),
    ]),
    meal('Dinner', '19:00', [
      item('pilav', 'bread', 1),
      item('makarna', 'bread', 1),
      item('ayran', 'milk', 1),
    ]),
  ],
  { dayLimits: { bread: 3 } },
);
