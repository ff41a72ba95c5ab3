import type { Group } from '../schemas/basics.schema';

import table from './foods.json';

export type Food = { id: string; group: Group; fastSugar: boolean };

export const FOODS = table as Food[];

const BY_ID = new Map<string | null, Food>(FOODS.map(food => [food.id, food]));

export function findFood(id: string | null): Food | undefined {
  return BY_ID.get(id);
}
