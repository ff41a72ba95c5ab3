import { findFood } from '../../core/foods/foods';
import type { MealItem } from '../../core/schemas/list.schema';
import { item, list, meal } from '../../test/lists';

function row(
  amountText: string,
  name: string,
  foodId: string,
  count = 1,
): MealItem {
  const food = findFood(foodId);
  if (!food) throw new Error(`The tables have no ${foodId}`);
  return item(foodId, food.group, count, {
    amountText,
    name,
    foodId,
    countSource: 'worked',
  });
}

export const DEMO_LIST = list('demo', [
  meal(
    'breakfast',
    '08:00',
    [
      row('1 adet', 'haşlanmış yumurta', 'yumurta'),
      row('2 kibrit kutusu', 'beyaz peynir', 'beyaz-peynir', 2),
      row('5 adet', 'zeytin', 'siyah-zeytin'),
      row('2 ince dilim', 'tam buğday ekmeği', 'tam-bugday-ekmegi', 2),
    ],
    { name: 'Kahvaltı', notes: ['Domates, salatalık, şekersiz çay'] },
  ),
  meal('morning', '10:30', [row('1 küçük', 'elma', 'elma')], {
    name: 'Kuşluk',
  }),
  meal(
    'lunch',
    '12:30',
    [
      row('90 gr', 'ızgara tavuk', 'tavuk-gogsu-derisiz', 3),
      row('4 yemek kaşığı', 'pirinç pilavı', 'pirinc-pilavi', 2),
      row('1 su bardağı', 'yoğurt', 'yogurt'),
    ],
    { name: 'Öğle' },
  ),
  meal('afternoon', '16:00', [row('1 orta', 'armut', 'armut')], {
    name: 'İkindi',
  }),
  meal(
    'dinner',
    '19:00',
    [
      row('1 kase', 'mercimek çorbası', 'mercimek-corbasi'),
      row('4 yemek kaşığı', 'sebze yemeği', 'sebze-yemegi-pismis'),
      row('1 tatlı kaşığı', 'zeytinyağı', 'zeytinyagi'),
    ],
    { name: 'Akşam', notes: ['Bol yeşil salata'] },
  ),
  meal('night', '21:30', [row('1 su bardağı', 'süt', 'sut-tam-yagli')], {
    name: 'Gece',
  }),
]);
