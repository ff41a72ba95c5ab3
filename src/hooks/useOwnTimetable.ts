import { shiftDate } from '../../core/helpers/calendar.helper';
import type { Timetable } from '../notifications/sittings';
import { selectTimeZone, selectToday } from '../store/clock.slice';
import type { RootState } from '../store/root';
import { selectCopy, selectMenu, selectPlan } from '../store/selectors';

import { useAppSelector } from './useStore';

function selectTimetable(state: RootState): Timetable & { finished: string } {
  const today = selectToday(state);
  return {
    list: selectPlan(state, today),
    days: selectCopy(state).days,
    timeZone: selectTimeZone(state),
    finished: [shiftDate(today, -1), today]
      .flatMap(date => selectMenu(state, date).meals)
      .map(({ rows }) => rows.every(row => row.record.eaten))
      .join(),
  };
}

/** For finding the next meal only: it ignores the ticks that leave every meal as finished as it was. */
export function useOwnTimetable(): Timetable {
  return useAppSelector(
    selectTimetable,
    (a, b) =>
      a.list === b.list &&
      a.timeZone === b.timeZone &&
      a.finished === b.finished,
  );
}
