import type { RowFacts, RowRecord, SwapPart } from '../schemas/day.schema';
import type { MealItem } from '../schemas/list.schema';

/** The part of a record that an edit carries. */
export function factsOf(row: RowFacts): RowFacts {
  const { itemId, listId, group, count, name, foodId, amountText, dishId } =
    row;
  return { itemId, listId, group, count, name, foodId, amountText, dishId };
}

export function untouchedRecord(listId: string, item: MealItem): RowRecord {
  const { id: itemId, group, count, name, foodId, amountText, dishId } = item;
  return {
    itemId,
    listId,
    group,
    count,
    name,
    foodId,
    amountText,
    dishId,
    eaten: false,
    swap: null,
  };
}

/** The foods of the swap in force, or null where the list's own food stands. */
export function swappedParts(
  record: Pick<RowRecord, 'swap'>,
): SwapPart[] | null {
  return record.swap && !record.swap.undone ? record.swap.parts : null;
}

/** A ticked or swapped row keeps its food and count, whatever happens to the list. */
export function isHeld(record: RowRecord): boolean {
  return record.eaten || swappedParts(record) !== null;
}
