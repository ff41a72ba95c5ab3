import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

import { datesAround } from '../../core/helpers/calendar.helper';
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

// Each look-up goes through Intl, which is slow on Hermes, and the same few come after every tick.
const instants = new Map<string, number>();

export function instantOf(
  date: string,
  time: string,
  timeZone: string,
): number {
  const key = `${date} ${time} ${timeZone}`;
  const instant =
    instants.get(key) ?? fromZonedTime(`${date}T${time}`, timeZone).getTime();
  instants.set(key, instant);
  return instant;
}

export function sittingsAround(
  { list, days, timeZone }: Timetable,
  now: number,
  range: [number, number],
): Sitting[] {
  return datesAround(timeZone, now, range).flatMap(date => {
    const intake = days.find(day => day.date === date);
    return menuOn(list, date, intake).meals.map(served => ({
      ...served,
      date,
      at: instantOf(date, served.meal.time, timeZone),
    }));
  });
}
