import { factsOf, untouchedRecord } from '../core/rules/row';
import type { RowFacts } from '../core/schemas/day.schema';
import type { Intent } from '../core/schemas/edit.schema';
import type { DietList } from '../core/schemas/list.schema';

/** The day that the scenarios take place on, a Wednesday. */
export const TODAY = '2027-03-10';

export function rowOf(list: DietList, itemId: string): RowFacts {
  const item = list.meals
    .flatMap(meal => meal.items)
    .find(({ id }) => id === itemId)!;
  return factsOf(untouchedRecord(list.id, item));
}

export function tick(list: DietList, itemId: string, date = TODAY): Intent {
  return { kind: 'tick', date, rows: [rowOf(list, itemId)], eaten: true };
}

export function untick(list: DietList, itemId: string, date = TODAY): Intent {
  return { kind: 'tick', date, rows: [rowOf(list, itemId)], eaten: false };
}

/** `swap(LIST_A, 'elma', { muz: 0.5, portakal: 0.5 })` */
export function swap(
  list: DietList,
  itemId: string,
  foods: Record<string, number>,
  date = TODAY,
): Intent {
  const parts = Object.entries(foods).map(([foodId, count]) => ({
    foodId,
    count,
  }));
  return { kind: 'swap', date, row: rowOf(list, itemId), parts };
}

export function undoSwap(list: DietList, itemId: string, date = TODAY): Intent {
  return { kind: 'undoSwap', date, row: rowOf(list, itemId), swapId: 'seen' };
}

export function save(list: DietList, corrects: string | null = null): Intent {
  return { kind: 'saveList', list, corrects };
}
