import type { Group, Language, PortionSize } from '../schemas/basics.schema';

import { FAST_SUGAR_IDS } from './fastSugar';
import table from './foods.json';
import { FOOD_GROUPS } from './groups';
import type { Basis, Unit } from './units';

/** A household measure. `upTo` is the far end of a range, else `quantity` again. */
export type Measure = {
  quantity: number;
  upTo: number;
  unit: Unit;
  basis: Basis | null;
};

/** With no basis, the food is weighed as it is eaten. */
export type Weight = { value: number; unit: 'g' | 'ml'; basis: Basis | null };

/** One exchange. Each measure, and the weight, is the whole of it; there is at least one. */
export type Portion = { measures: Measure[]; weight: Weight | null };

export type Food = {
  id: string;
  group: Group;
  name: Record<Language, string>;
  /** Starred: raises blood sugar fast. */
  fastSugar: boolean;
  /** Has an exchange value, but hand-outs advise against it. */
  discouraged: boolean;
  portions: Record<PortionSize, Portion>;
};

type PortionEntry = {
  /** A quantity is written "2", "1.5", "1/3" or "5-6". */
  measures?: [quantity: string, unit: Unit, basis?: Basis][];
  weight?: [value: number, unit: Weight['unit'], basis?: Basis];
};

type FoodEntry = Record<Language, string> & {
  id: string;
  discouraged?: boolean;
  classic: PortionEntry;
  /** Left out where the two sizes agree. */
  current?: PortionEntry;
};

function toNumber(fraction: string): number {
  const [numerator, denominator = 1] = fraction.split('/');
  return Number(numerator) / Number(denominator);
}

function toPortion({ measures = [], weight }: PortionEntry): Portion {
  return {
    measures: measures.map(([range, unit, basis = null]) => {
      const [from = range, to = from] = range.split('-');
      return { quantity: toNumber(from), upTo: toNumber(to), unit, basis };
    }),
    weight: weight
      ? { value: weight[0], unit: weight[1], basis: weight[2] ?? null }
      : null,
  };
}

export const FOODS: Food[] = (table as FoodEntry[]).map(entry => ({
  id: entry.id,
  group: FOOD_GROUPS.get(entry.id) as Group,
  name: { tr: entry.tr, en: entry.en },
  fastSugar: FAST_SUGAR_IDS.has(entry.id),
  discouraged: entry.discouraged ?? false,
  portions: {
    classic: toPortion(entry.classic),
    current: toPortion(entry.current ?? entry.classic),
  },
}));

const BY_ID = new Map<string | null, Food>(FOODS.map(food => [food.id, food]));

export function findFood(id: string | null): Food | undefined {
  return BY_ID.get(id);
}

/** What stands for a group where a list names no food. */
export const EVERYDAY_FOOD_IDS: Record<Group, string> = {
  meat: 'kofte',
  milk: 'sut-tam-yagli',
  vegetable: 'sebze-yemegi-pismis',
  fruit: 'elma',
  bread: 'tam-bugday-ekmegi',
  fat: 'zeytinyagi',
};
