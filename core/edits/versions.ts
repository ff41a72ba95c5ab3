import { shiftDate } from '../helpers/calendar.helper';
import type { Copy, ListVersion } from '../schemas/copy.schema';
import type { DietList } from '../schemas/list.schema';

import type { Moment } from './outcome';

/**
 * The versions to write when the active list changes: one dated by the edit,
 * and never before the previous version.
 */
export function versionsFor(
  copy: Copy,
  list: DietList,
  madeOn: string,
  { today, revision }: Moment,
): ListVersion[] {
  // Only a wrong clock dates anything past tomorrow. Its change holds from today
  // too, and its version is overwritten, not followed, or History would stand still.
  const tomorrow = shiftDate(today, 1);
  const from = madeOn > tomorrow ? today : madeOn;
  const dates = [
    ...new Set([madeOn, ...copy.versions.map(({ date }) => date)]),
  ].sort();
  const previous = dates.filter(date => date > from && date <= tomorrow).pop();
  const farAhead = dates.filter(date => date > tomorrow && date >= madeOn);
  return [previous ?? from, ...farAhead].map(date => ({
    date,
    list,
    revision,
  }));
}
