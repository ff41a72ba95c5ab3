import type { Group } from '../core/schemas/basics.schema';
import type { DietList, Meal, MealItem } from '../core/schemas/list.schema';

export const ISTANBUL = 'Europe/Istanbul';

/** An instant of 2027 in Istanbul: `istanbul('03-10 07:00')`. */
export function istanbul(dayAndTime: string): number {
  return Date.parse(`2027-${dayAndTime.replace(' ', 'T')}+03:00`);
}

export function item(
  id: string,
  group: Group,
  count: number,
  rest: Partial<MealItem> = {},
): MealItem {
  return {
    id,
    group,
    count,
    countSource: 'stated',
    name: id,
    foodId: null,
    amountText: '',
    note: '',
    flagged: false,
    flagReason: null,
    dishId: null,
    choiceId: null,
    option: 0,
    mealOption: null,
    ...rest,
  };
}

export function meal(
  id: string,
  time: string,
  items: MealItem[],
  rest: Partial<Meal> = {},
): Meal {
  return {
    id,
    name: id,
    time,
    order: 0,
    notify: false,
    offsetMin: 0,
    weekdays: null,
    notes: [],
    items,
    ...rest,
  };
}

/** Locked, as a pasted list is. */
export function list(
  id: string,
  meals: Meal[],
  rest: Partial<DietList> = {},
): DietList {
  return {
    id,
    source: 'text',
    locked: true,
    portionSize: 'classic',
    dayLimits: {},
    meals: meals.map((entry, order) => ({ ...entry, order })),
    ...rest,
  };
}

export const MANUAL = { source: 'manual', locked: false } as const;

function written(
  amountText: string,
  name: string,
  foodId: string,
): Partial<MealItem> {
  return { amountText, name, foodId, countSource: 'worked' };
}

/** Allows Bread 3, Meat 1, Milk 1 and Fruit 2. */
export const LIST_A = list('A', [
  meal(
    'sabah',
    '08:00',
    [
      item(
        'ekmek',
        'bread',
        2,
        written('2 ince dilim', 'tam buğday ekmeği', 'tam-bugday-ekmegi'),
      ),
      item(
        'peynir',
        'meat',
        1,
        written('1 kibrit kutusu', 'beyaz peynir', 'beyaz-peynir'),
      ),
    ],
    { name: 'Sabah' },
  ),
  meal(
    'ogle',
    '12:00',
    [
      item(
        'bulgur',
        'bread',
        1,
        written('2 yemek kaşığı', 'bulgur pilavı', 'bulgur-pilavi'),
      ),
      item('yogurt', 'milk', 1, written('1 su bardağı', 'yoğurt', 'yogurt')),
    ],
    { name: 'Öğle' },
  ),
  meal(
    'ikindi',
    '16:00',
    [item('elma', 'fruit', 1, written('1 küçük', 'elma', 'elma'))],
    { name: 'İkindi' },
  ),
  meal(
    'aksam',
    '19:00',
    [item('armut', 'fruit', 1, written('1 orta', 'armut', 'armut'))],
    { name: 'Akşam' },
  ),
]);
