import { swappedParts } from '../rules/row';
import type { Group, Language, PortionSize } from '../schemas/basics.schema';
import type { RowRecord } from '../schemas/day.schema';

import { amountOf } from './amount';
import { EVERYDAY_FOOD_IDS, findFood } from './foods';

export type Serving = {
  name: string;
  /** Empty where neither the list nor the table gives one. */
  amount: string;
  starred: boolean;
  /** The list names no food, so this is only the group's everyday one. */
  example: boolean;
};

type Written = Pick<
  RowRecord,
  'group' | 'count' | 'name' | 'foodId' | 'amountText'
>;

/** For an amount with no food: beside the everyday food's name, it could be a wrong one. */
const UNNAMED: Record<Group, Record<Language, string>> = {
  meat: { tr: 'Et grubu', en: 'Meat group' },
  milk: { tr: 'Süt grubu', en: 'Milk group' },
  vegetable: { tr: 'Sebze grubu', en: 'Vegetable group' },
  fruit: { tr: 'Meyve grubu', en: 'Fruit group' },
  bread: { tr: 'Ekmek grubu', en: 'Bread group' },
  fat: { tr: 'Yağ grubu', en: 'Fat group' },
};

function servingOf(
  row: Written,
  size: PortionSize | null,
  language: Language,
): Serving {
  const example = !row.foodId && !row.name && !row.amountText;
  const food = findFood(example ? EVERYDAY_FOOD_IDS[row.group] : row.foodId);
  return {
    name: row.name || (food?.name ?? UNNAMED[row.group])[language],
    amount:
      row.amountText ||
      (food && size ? amountOf(food, row.count, size, language) : ''),
    starred: food?.fastSugar ?? false,
    example,
  };
}

/**
 * What to eat for a list's item or a day's record: the parts of the swap in force, else
 * the row's one food. The dietitian's words stand; the table fills in what they leave out,
 * but gives no amount where the portion size of the row's list is not known.
 */
export function servingsOf(
  row: Written & Partial<Pick<RowRecord, 'swap'>>,
  size: PortionSize | null,
  language: Language,
): Serving[] {
  const swapped = swappedParts({ swap: row.swap ?? null })?.map(part => ({
    ...part,
    group: row.group,
    name: '',
    amountText: '',
  }));
  return (swapped ?? [row]).map(part => servingOf(part, size, language));
}

/** On one line: "Pirinç pilavı · 3 yemek kaşığı + Simit · ¼ adet (25 g)". */
export function wordServings(servings: Serving[]): string {
  return servings
    .map(({ name, amount }) => (amount ? `${name} · ${amount}` : name))
    .join(' + ');
}
