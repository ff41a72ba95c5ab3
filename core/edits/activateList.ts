import { activeList, findList, restorableLists } from '../rules/copy';
import type { Copy, StoredList } from '../schemas/copy.schema';
import type { Edit, EditOf } from '../schemas/edit.schema';
import type { DietList } from '../schemas/list.schema';

import {
  accept,
  type Moment,
  NO_CHANGE,
  type Outcome,
  refuse,
} from './outcome';
import { STATUS_KEY } from './stamps';
import { versionsFor } from './versions';

type Unplaced = Pick<StoredList, 'list' | 'createdAt' | 'stamps'>;

function place(
  stored: Unplaced,
  status: StoredList['status'],
  at: number,
  moment: Moment,
): StoredList {
  return {
    ...stored,
    status,
    archivedAt: status === 'archived' ? moment.now : null,
    stamps: { ...stored.stamps, [STATUS_KEY]: at },
    revision: moment.revision,
  };
}

/** Which list is active is one field: the choice made last wins. */
function isOvertaken(copy: Copy, edit: Edit): boolean {
  return edit.at < (activeList(copy)?.stamps[STATUS_KEY] ?? 0);
}

function activate(
  copy: Copy,
  next: Unplaced,
  edit: Edit,
  moment: Moment,
): Outcome {
  const replaced = copy.lists.filter(
    stored => stored.status === 'active' && stored.list.id !== next.list.id,
  );
  return accept({
    lists: [
      ...replaced.map(stored => place(stored, 'archived', edit.at, moment)),
      place(next, 'active', edit.at, moment),
    ],
    versions: versionsFor(copy, next.list, edit.madeOn, moment),
  });
}

/** Reminders set on another device while Review was open are kept. */
function withRemindersOf(corrected: DietList, list: DietList): DietList {
  const meals = list.meals.map(meal => {
    const { notify, offsetMin } =
      corrected.meals.find(({ id }) => id === meal.id) ?? meal;
    return { ...meal, notify, offsetMin };
  });
  return { ...list, meals };
}

export function applySaveList(
  copy: Copy,
  edit: EditOf<'saveList'>,
  moment: Moment,
): Outcome {
  if (findList(copy, edit.list.id)) return refuse('invalid');

  let { list } = edit;
  if (edit.corrects !== null) {
    const corrected = activeList(copy)?.list;
    if (corrected?.id !== edit.corrects) return refuse('listReplaced');
    if (corrected.locked && !list.locked) return refuse('locked');
    list = withRemindersOf(corrected, list);
  }

  const next = { list, createdAt: edit.at, stamps: {} };
  return isOvertaken(copy, edit)
    ? refuse('newerList', { lists: [place(next, 'archived', edit.at, moment)] })
    : activate(copy, next, edit, moment);
}

export function applyRestoreList(
  copy: Copy,
  edit: EditOf<'restoreList'>,
  moment: Moment,
): Outcome {
  const active = activeList(copy);
  const target = [active, ...restorableLists(copy, moment.now)].find(
    stored => stored?.list.id === edit.listId,
  );
  if (!target) return refuse('listExpired');
  if (isOvertaken(copy, edit))
    return target === active ? NO_CHANGE : refuse('outdated');
  return activate(copy, target, edit, moment);
}
