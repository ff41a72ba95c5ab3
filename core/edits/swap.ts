import { FOOD_GROUPS } from '../foods/groups';
import { sumOf } from '../helpers/decimal.helper';
import { swappedParts } from '../rules/row';
import { mayBeEaten, mayBeSwappedIn } from '../rules/starred';
import type { Copy } from '../schemas/copy.schema';
import type { RowFacts, SwapPart } from '../schemas/day.schema';
import type { EditOf } from '../schemas/edit.schema';

import { openDay, withRecord } from './openDay';
import { type Moment, NO_CHANGE, type Outcome, refuse } from './outcome';
import { fieldKey } from './stamps';

/** A swap keeps the row's group and count, and names each food once. */
export function isEvenSwap(
  row: Pick<RowFacts, 'group' | 'count'>,
  parts: SwapPart[],
): boolean {
  return (
    parts.every(part => FOOD_GROUPS.get(part.foodId) === row.group) &&
    new Set(parts.map(part => part.foodId)).size === parts.length &&
    sumOf(parts, part => part.count) === row.count
  );
}

export function applySwap(
  copy: Copy,
  edit: EditOf<'swap'>,
  moment: Moment,
): Outcome {
  const { day, menu, writer, recordOf, save } = openDay(copy, edit, moment);
  const before = recordOf(edit.row);
  const parts = writer.write(
    fieldKey(before.itemId, 'swap'),
    swappedParts(before),
    edit.parts,
  );
  if (writer.lost) return refuse('outdated');
  if (parts !== edit.parts) return NO_CHANGE;

  const record = { ...before, swap: { id: edit.id, parts, undone: false } };
  if (!isEvenSwap(record, parts)) return refuse('badSwap');
  if (!mayBeSwappedIn(record, menu)) return refuse('starred');
  return save({ rows: withRecord(day.rows, record) });
}

export function applyUndoSwap(
  copy: Copy,
  edit: EditOf<'undoSwap'>,
  moment: Moment,
): Outcome {
  const { day, writer, recordOf, save } = openDay(copy, edit, moment);
  const before = recordOf(edit.row);
  const inForce = swappedParts(before);
  writer.write(fieldKey(before.itemId, 'swap'), inForce, null);
  if (writer.lost) return refuse('outdated');

  const record = {
    ...before,
    swap: before.swap && { ...before.swap, undone: true },
  };
  if (inForce && record.eaten && !mayBeEaten(record, day.rows))
    return refuse('starred');
  return save({ rows: withRecord(day.rows, record) });
}
