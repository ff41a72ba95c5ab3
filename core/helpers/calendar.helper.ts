import { addDays } from 'date-fns/addDays';
import { getISODay } from 'date-fns/getISODay';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Monday is 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Weekday = (typeof WEEKDAYS)[number];

const DATE_FORMAT = 'yyyy-MM-dd';

// Making a formatter costs far more than using one.
const calendars = new Map<string, Intl.DateTimeFormat>();

/** The calendar date that an instant falls on in a time zone. */
export function dateIn(timeZone: string, instant: number): string {
  const calendar =
    calendars.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  calendars.set(timeZone, calendar);
  const [month, day, year] = calendar.format(instant).split('/');
  return `${year}-${month}-${day}`;
}

export function shiftDate(date: string, days: number): string {
  return lightFormat(addDays(parseISO(date), days), DATE_FORMAT);
}

/** From `first` to `last` days after the date at `now`. */
export function datesAround(
  timeZone: string,
  now: number,
  [first, last]: [number, number],
): string[] {
  const today = dateIn(timeZone, now);
  return Array.from({ length: last - first + 1 }, (_, index) =>
    shiftDate(today, first + index),
  );
}

export function weekdayOf(date: string): Weekday {
  return getISODay(parseISO(date)) as Weekday;
}

export function isRealDate(date: string): boolean {
  return isValid(parseISO(date));
}

/** A zone's name, as opposed to an offset, which would not follow daylight saving. */
export function isTimeZone(name: string): boolean {
  try {
    Intl.DateTimeFormat('en', { timeZone: name });
    return /^[a-z]/i.test(name);
  } catch {
    return false;
  }
}
