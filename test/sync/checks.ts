import { isDeepStrictEqual } from 'node:util';

import { findFood } from '../../core/foods/foods';
import { shiftDate } from '../../core/helpers/calendar.helper';
import { sumOf } from '../../core/helpers/decimal.helper';
import { activeList, findDay, findList } from '../../core/rules/copy';
import { menuOn } from '../../core/rules/menu';
import { planOn } from '../../core/rules/plan';
import { swappedParts } from '../../core/rules/row';
import type { Copy } from '../../core/schemas/copy.schema';
import type { Edit, Refusal } from '../../core/schemas/edit.schema';

export type Promised =
  | 'converge'
  | 'announced'
  | 'replay'
  | 'limit'
  | 'starred'
  | 'past'
  | 'lastWriter';

export function ensure(promise: Promised, kept: boolean): void {
  if (!kept) throw new Error(`Broken promise: ${promise}`);
}

export function sameCopy(a: Copy, b: Copy): boolean {
  const sets = ({ profile, lists, versions, days }: Copy) => [
    profile,
    new Set(lists),
    new Set(versions),
    new Set(days),
  ];
  return isDeepStrictEqual(sets(a), sets(b));
}

function tookEffect(copy: Copy, edit: Edit): boolean {
  const day = 'date' in edit ? findDay(copy, edit.date) : undefined;
  const record = (id: string) =>
    day?.rows.find(row => row.itemId === id) ?? { eaten: false, swap: null };
  const list = activeList(copy)!.list;
  const parts = new Map<string, object>(
    list.meals
      .flatMap(meal => [meal, ...meal.items])
      .map(part => [part.id, part]),
  );
  const holds = (held: unknown, fields: object) =>
    isDeepStrictEqual(held, { ...(held as object), ...fields });

  switch (edit.kind) {
    case 'tick':
      return edit.rows.every(row => record(row.itemId).eaten === edit.eaten);
    case 'pick':
      return day!.picks.some(
        pick => pick.choiceId === edit.choiceId && pick.option === edit.option,
      );
    case 'swap':
      return isDeepStrictEqual(
        swappedParts(record(edit.row.itemId)),
        edit.parts,
      );
    case 'undoSwap':
      return swappedParts(record(edit.row.itemId)) === null;
    case 'saveList':
      return list.id === edit.list.id;
    case 'restoreList':
      return list.id === edit.listId;
    case 'changeProfile':
      return edit.fields.theme === copy.profile!.theme;
    case 'changeList': {
      const {
        meals = [],
        items = [],
        addedItems = [],
        removedIds = [],
      } = edit.patch;
      const written = [
        ...meals,
        ...items,
        ...addedItems.map(added => added.item),
      ];
      return (
        written.every(fields => holds(parts.get(fields.id), fields)) &&
        !removedIds.some(id => parts.has(id))
      );
    }
  }
}

function staysInLimits(
  before: Copy,
  after: Copy,
  edit: Edit,
  today: string,
): boolean {
  if (edit.kind !== 'tick') return true;
  const plan = planOn(after.versions, edit.date, today);
  const total = (copy: Copy, list: typeof plan) =>
    menuOn(list, edit.date, findDay(copy, edit.date)).totals;
  return edit.rows.every(({ group, listId }) => {
    const { eaten } = total(after, plan)[group];
    // A tick that arrives after its list was replaced may be held to that list's limit instead.
    const lists = [plan, findList(after, listId)?.list ?? plan];
    return (
      eaten <= total(before, plan)[group].eaten ||
      lists.some(
        list => !list?.locked || eaten <= total(after, list)[group].allowed,
      )
    );
  });
}

function hasOneStarredPortion(copy: Copy): boolean {
  return copy.days.every(day => {
    const eaten = day.rows
      .filter(row => row.eaten)
      .flatMap(
        row =>
          swappedParts(row) ?? [
            { foodId: row.foodId ?? '', count: row.count, prescribed: true },
          ],
      )
      .filter(part => findFood(part.foodId)?.fastSugar);
    return (
      sumOf(eaten, part => part.count) <= 1 ||
      (eaten.length === 1 && 'prescribed' in eaten[0]!)
    );
  });
}

/** Only an edit that names yesterday may change it, and none the days before. */
function leavesThePast(before: Copy, after: Copy, edit: Edit): boolean {
  const seen = (copy: Copy, date: string) => [
    planOn(copy.versions, date, '2999-01-01'),
    findDay(copy, date),
  ];
  return [-1, -2, -3, -4]
    .map(back => shiftDate(edit.madeOn, back))
    .filter(
      (date, index) => index > 0 || !('date' in edit) || edit.date !== date,
    )
    .every(date => isDeepStrictEqual(seen(before, date), seen(after, date)));
}

/** What must hold each time an edit arrives for the first time. */
export function checkArrival(
  before: Copy,
  after: Copy,
  edit: Edit,
  refusal: Refusal | null,
  today: string,
): void {
  ensure('announced', refusal !== null || tookEffect(after, edit));
  ensure('limit', staysInLimits(before, after, edit, today));
  ensure('starred', hasOneStarredPortion(after));
  ensure('past', leavesThePast(before, after, edit));
}
