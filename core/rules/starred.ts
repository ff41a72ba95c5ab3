import { FAST_SUGAR_IDS } from '../foods/fastSugar';
import { sumOf } from '../helpers/decimal.helper';
import type { RowRecord } from '../schemas/day.schema';

import { type Menu, recordsOf } from './menu';
import { swappedParts } from './row';

/** Fruits that raise blood sugar fast: one exchange a day, halves adding up. */
export const DAILY_PORTION = 1;

export function starredCount(record: RowRecord): number {
  const parts: { foodId: string | null; count: number }[] = swappedParts(
    record,
  ) ?? [record];
  return sumOf(parts, part =>
    FAST_SUGAR_IDS.has(part.foodId) ? part.count : 0,
  );
}

function starredBesides(record: RowRecord, others: RowRecord[]): number {
  return sumOf(others, other =>
    other.itemId === record.itemId ? 0 : starredCount(other),
  );
}

/** Whether the row may stand ticked beside the day's other records. */
export function mayBeEaten(
  record: RowRecord,
  dayRecords: RowRecord[],
): boolean {
  const own = starredCount(record);
  if (own === 0) return true;
  const taken = starredBesides(
    record,
    dayRecords.filter(other => other.eaten),
  );
  const isFirstPrescribed = taken === 0 && swappedParts(record) === null;
  return isFirstPrescribed || taken + own <= DAILY_PORTION;
}

/** Unticked rows count too, so a swap never uses up a fruit that the dietitian prescribed. */
export function mayBeSwappedIn(record: RowRecord, menu: Menu): boolean {
  const own = starredCount(record);
  if (own === 0) return true;
  return starredBesides(record, recordsOf(menu)) + own <= DAILY_PORTION;
}
