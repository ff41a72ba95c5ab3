import { createSelector } from '@reduxjs/toolkit';

import type { Source } from '../notifications/slotReminders';

import { selectTimeZone } from './clock.slice';
import { selectFollowedLists } from './follows.slice';
import type { RootState } from './root';
import { selectActiveList, selectCopy } from './selectors';

/** One's own list first, then the followed lists whose reminders are on. */
export const selectReminderSources = createSelector(
  [
    selectActiveList,
    (state: RootState) => selectCopy(state).days,
    selectTimeZone,
    selectFollowedLists,
  ],
  (list, days, timeZone, followed): Source[] => [
    ...(list ? [{ list, days, timeZone, follow: null }] : []),
    ...followed.flatMap(({ follow, view }) =>
      follow.notify && follow.active && view?.list
        ? { ...view, list: view.list, follow }
        : [],
    ),
  ],
);

export function selectWantsReminders(state: RootState): boolean {
  return selectReminderSources(state).some(
    ({ follow, list }) => follow || list.meals.some(meal => meal.notify),
  );
}
