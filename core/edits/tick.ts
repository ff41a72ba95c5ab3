import { sumOf } from '../helpers/decimal.helper';
import { findList } from '../rules/copy';
import { type Menu, menuOn } from '../rules/menu';
import { mayBeEaten } from '../rules/starred';
import type { Copy } from '../schemas/copy.schema';
import type { RowFacts } from '../schemas/day.schema';
import type { EditOf } from '../schemas/edit.schema';
import type { DietList } from '../schemas/list.schema';

import { openDay, type OpenDay, withRecord } from './openDay';
import { type Moment, type Outcome, refuse } from './outcome';
import { fieldKey, STATUS_KEY } from './stamps';

function isUnchosenOption(menu: Menu, itemId: string): boolean {
  return menu.meals.some(
    ({ meal, rows }) =>
      meal.items.some(item => item.id === itemId) &&
      !rows.some(row => row.item.id === itemId),
  );
}

/** The row's list, if it was still the active one when the tick was made. */
function replacedSince(
  copy: Copy,
  listId: string,
  at: number,
): DietList | null {
  const stored = findList(copy, listId);
  return stored?.status === 'archived' && at < (stored.stamps[STATUS_KEY] ?? 0)
    ? stored.list
    : null;
}

/** A tick that arrives after its list was replaced counts as it would have on time. */
function allowance(
  copy: Copy,
  open: OpenDay,
  { listId, group }: Pick<RowFacts, 'listId' | 'group'>,
  at: number,
): number {
  const former = replacedSince(copy, listId, at);
  if (!open.plan?.locked || former?.locked === false) return Infinity;
  const menus = former
    ? [open.menu, menuOn(former, open.day.date, open.day)]
    : [open.menu];
  return Math.max(...menus.map(menu => menu.totals[group].allowed));
}

export function applyTick(
  copy: Copy,
  edit: EditOf<'tick'>,
  moment: Moment,
): Outcome {
  const open = openDay(copy, edit, moment);
  let { rows } = open.day;

  for (const row of edit.rows) {
    const before = open.recordOf(row);
    const eaten = open.writer.write(
      fieldKey(row.itemId, 'eaten'),
      before.eaten,
      edit.eaten,
    );
    if (open.writer.lost) return refuse('outdated');

    if (eaten && !before.eaten) {
      const { group, count } = before;
      const sofar = sumOf(rows, other =>
        other.eaten && other.group === group ? other.count : 0,
      );
      const allowed = allowance(copy, open, { ...row, group }, edit.at);
      if (isUnchosenOption(open.menu, row.itemId)) return refuse('otherOption');
      if (sofar + count > allowed) {
        return {
          refusal: { reason: 'limit', group, eaten: sofar, allowed },
          changes: {},
        };
      }
      if (!mayBeEaten(before, rows)) return refuse('starred');
    }
    rows = withRecord(rows, { ...before, eaten });
  }
  return open.save({ rows });
}
