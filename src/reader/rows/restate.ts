import { findFood } from '../../../core/foods/foods';
import { sumOf } from '../../../core/helpers/decimal.helper';

import {
  firstRows,
  flagAll,
  groupOf,
  type Row,
  rowsIn,
  type Serving,
  type Slot,
} from './row';

/** A stated count wins. It is flagged only where the amount beside it says something far off. */
function restate(row: Row, stated: Row): Row {
  const isSame = row.group === stated.group;
  const [less, more] = [
    Math.min(row.count, stated.count),
    Math.max(row.count, stated.count),
  ];
  const clashes =
    isSame && !row.flagReason && more > 2 * less && more - less > 1;
  const doubt =
    row.flagReason === 'doubtfulNumber' && less !== more
      ? row.flagReason
      : null;
  return {
    ...row,
    group: stated.group,
    count: stated.count,
    countSource: 'stated',
    foodId: isSame ? row.foodId : null,
    flagReason:
      stated.flagReason ?? doubt ?? (clashes ? 'countMismatch' : null),
  };
}

function restateAll(serving: Serving, counts: Row[]): Serving {
  return counts.map(stated =>
    restate(
      serving.find(row => row.group === stated.group) ?? serving[0] ?? stated,
      stated,
    ),
  );
}

function addsUp(slots: Slot[], { group, count }: Row): boolean {
  const rows = firstRows(slots);
  return (
    rows.every(
      row => row.group === group && row.flagReason !== 'missingAmount',
    ) && sumOf(rows, row => row.count) === count
  );
}

/**
 * Gives foods the counts stated for them. Several foods under one count are one row, in `words`,
 * unless they are to be kept apart and their own counts add up to it.
 */
export function applyCounts(
  counts: Row[],
  slots: Slot[],
  words: string,
  keepsApart = false,
): Slot[] {
  const isOneFood = (slot: Slot): boolean =>
    slot.every(option => option.length === 1);
  const restated = (slot: Slot, own: Row[]): Slot =>
    slot.map(option => option.map(serving => restateAll(serving, own)));
  if (slots.length === 1 && slots.every(isOneFood))
    return slots.map(slot => restated(slot, counts));

  // A food of another group takes the count that no other food has. If there is none, a sure one is a row of its own.
  const spare = counts.find(({ group }) =>
    slots.every(slot => groupOf(slot) !== group),
  );
  const countFor = (slot: Slot): Row | undefined =>
    counts.find(({ group }) => group === groupOf(slot)) ??
    spare ??
    (counts.length === 1 && rowsIn([slot])[0]?.flagReason
      ? counts[0]
      : undefined);
  const stated = counts.flatMap((count): Slot[] => {
    const own = slots.filter(slot => countFor(slot) === count);
    if (own.length === 1 && own.every(isOneFood))
      return own.map(slot => restated(slot, [count]));
    // The starred-fruit limit needs to know each fruit.
    const isStarred = rowsIn(own).some(row => findFood(row.foodId)?.fastSugar);
    return (keepsApart || isStarred) && addsUp(own, count)
      ? own
      : [[[[{ ...count, name: words }]]]];
  });
  return [
    ...stated,
    ...flagAll(
      slots.filter(slot => !countFor(slot)),
      'unclearOptions',
    ),
  ];
}
