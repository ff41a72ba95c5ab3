import type { ListVersion } from '../schemas/copy.schema';
import type { DietList } from '../schemas/list.schema';

/**
 * The list in force on a date. A past day keeps the last version dated on or
 * before it. Today and later follow the newest, even one that a device in a
 * time zone further east has dated tomorrow.
 */
export function planOn(
  versions: ListVersion[],
  date: string,
  today: string,
): DietList | null {
  let found: ListVersion | undefined;
  for (const version of versions) {
    const applies = date >= today || version.date <= date;
    if (applies && (!found || version.date > found.date)) found = version;
  }
  return found?.list ?? null;
}
