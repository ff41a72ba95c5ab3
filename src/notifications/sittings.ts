import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

import { dateIn, shiftDate } from '../../core/helpers/calendar.helper';
import { type MenuMeal, menuOn } from '../../core/rules/menu';
import type { Day } from '../../core/schemas/day.schema';
import type { DietList } from '../../core/schemas/list.schema';

/** One person's meals, by that person's clock. A followed view is one as it stands. */
export type Timetable = {
  list: DietList | null;
  days: Day[];
  timeZone: string;
};

/** A meal on one date, with that date's picks and swaps. */
export type Sitting = MenuMeal & { date: string; at: number };

export function sittingsOn(
  { list, days, timeZone }: Timetable,
  date: string,
): Sitting[] {
  const intake = days.find(day => day.date === date);
  return menuOn(list, date, intake).meals.map(served => ({
    ...served,
    date,
    at: fromZonedTime(`${date}T${served.meal.time}`, timeZone).getTime(),
  }));
}

/** The meals from `first` to `last` days after the owner's date at `now`, in order. */
export function sittingsAround(
  timetable: Timetable,
  now: number,
  [first, last]: [number, number],
): Sitting[] {
  const today = dateIn(timetable.timeZone, now);
  return Array.from({ length: last - first + 1 }, (_, index) =>
    shiftDate(today, first + index),
  ).flatMap(date => sittingsOn(timetable, date));
}
