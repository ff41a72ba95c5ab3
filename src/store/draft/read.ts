import { findFood } from '../../../core/foods/foods';
import { LIMITS } from '../../../core/limits';
import type { PortionSize } from '../../../core/schemas/basics.schema';
import { readRow } from '../../reader/readList';
import type { DraftRow } from '../../types/draft.type';
import type { RowReading } from '../../types/parsedList.type';

/** What the reader makes of a row's words as they now stand. */
export function read(row: DraftRow, size: PortionSize): RowReading {
  const name = row.name || (findFood(row.foodId)?.name.tr ?? '');
  const reading = readRow(
    row.amountText.slice(0, LIMITS.fieldCharacters),
    name.slice(0, LIMITS.fieldCharacters),
    size,
    row.group,
  );
  // A food picked from the table must not be counted as another of a like name.
  const isOtherFood = !row.name && row.foodId && reading.foodId !== row.foodId;
  return isOtherFood ? { ...reading, group: null } : reading;
}
