import type { Copy } from '../../core/schemas/copy.schema';
import { type Export, EXPORT_HEADER } from '../../core/schemas/export.schema';
import type { DietList } from '../../core/schemas/list.schema';

function byDate(a: { date: string }, b: { date: string }): number {
  return a.date < b.date ? -1 : 1;
}

/** The list and its history, without what only syncing needs. */
export function listJson(
  list: DietList,
  copy: Pick<Copy, 'versions' | 'days'>,
  today: string,
): string {
  const content: Export = {
    ...EXPORT_HEADER,
    exportedOn: today,
    list,
    history: {
      versions: copy.versions
        .map(({ revision, ...version }) => version)
        .sort(byDate),
      days: copy.days.map(({ revision, stamps, ...day }) => day).sort(byDate),
    },
  };
  return JSON.stringify(content, null, '\t');
}
