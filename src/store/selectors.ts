import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { applyEdit } from '../../core/edits/applyEdit';
import {
  activeList,
  findDay,
  mergeCopy,
  restorableLists,
} from '../../core/rules/copy';
import { type Menu, menuOn } from '../../core/rules/menu';
import { planOn } from '../../core/rules/plan';
import type {
  PortionSize,
  ThemeChoice,
} from '../../core/schemas/basics.schema';
import type { Copy } from '../../core/schemas/copy.schema';
import type { Day } from '../../core/schemas/day.schema';
import type { Edit } from '../../core/schemas/edit.schema';
import type { DietList } from '../../core/schemas/list.schema';

import { selectNow, selectToday } from './clock.slice';
import { selectClockOffset, selectConfirmed, selectQueue } from './copy.slice';
import { selectPreferences } from './preferences.slice';
import type { RootState } from './root';

/** Above any revision of the server's, so that an unsent edit shows on top. */
export const UNSENT_REVISION = 2 ** 52;

// Remembered edit by edit, so one more tick costs the same however long the queue is.
const withEdit = weakMapMemoize(
  (copy: Copy, edit: Edit, today: string, position: number): Copy => {
    const moment = {
      now: edit.at,
      today,
      revision: UNSENT_REVISION + position,
    };
    return mergeCopy(copy, applyEdit(copy, edit, moment).changes);
  },
);

/** What the screens show: the server's last copy with the queue applied on top. */
export const selectCopy = createSelector(
  [selectConfirmed, selectQueue, selectToday],
  (confirmed, queue, today): Copy =>
    queue.reduce(
      (copy, { edit }, position) => withEdit(copy, edit, today, position),
      confirmed,
    ),
);

export function selectActiveList(state: RootState): DietList | null {
  return activeList(selectCopy(state))?.list ?? null;
}

export function selectPlan(state: RootState, date: string): DietList | null {
  return planOn(selectCopy(state).versions, date, selectToday(state));
}

/** The portion size of each list that the device holds, by its id. */
export const selectListSizes = createSelector(
  [
    (state: RootState) => selectCopy(state).versions,
    (state: RootState) => selectCopy(state).lists,
  ],
  (versions, lists): ReadonlyMap<string, PortionSize> =>
    new Map(
      [...versions, ...lists].map(({ list }) => [list.id, list.portionSize]),
    ),
);

export function selectDay(state: RootState, date: string): Day | undefined {
  return findDay(selectCopy(state), date);
}

const rememberedMenu = weakMapMemoize(menuOn);

export function selectMenu(state: RootState, date: string): Menu {
  return rememberedMenu(selectPlan(state, date), date, selectDay(state, date));
}

/** The server's time as the device reckons it, to the minute. */
export function selectServerNow(state: RootState): number {
  return selectNow(state) + selectClockOffset(state);
}

export const selectRestorableLists = createSelector(
  [selectCopy, selectServerNow],
  restorableLists,
);

export function selectThemeChoice(state: RootState): ThemeChoice {
  return selectCopy(state).profile?.theme ?? selectPreferences(state).theme;
}
