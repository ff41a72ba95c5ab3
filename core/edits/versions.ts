import { shiftDate } from '../helpers/calendar.helper';
import type { Copy, ListVersion } from '../schemas/copy.schema';
import type { DietList } from '../schemas/list.schema';

import type { Moment } from './outcome';

/**
 * The versions to write when the active list changes: one dated by the edit,
 * and never before the previous version. One that a wrong clock dated far
 * ahead is overwritten, not followed, or History would stand still until then.
 */
export function versionsFor(
  copy: Copy,
  list: DietList,
  madeOn: string,
  { today, revision }: Moment,
): ListVersion[] {
  const tomorrow = shiftDate(today, 1);
  const later = copy.versions
    .map(version => version.date)
    .filter(date => date > madeOn)
    .sort();
  const previous = later.filter(date => date <= tomorrow).pop();
  const farAhead = later.filter(date => date > tomorrow);
  return [previous ?? madeOn, ...farAhead].map(date => ({
    date,
    list,
    revision,
  }));
}
