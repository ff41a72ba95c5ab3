import { millisecondsInMinute } from 'date-fns/constants';
import { useDeferredValue, useMemo } from 'react';

import { comingCountdowns, countdownAt } from '../notifications/countdown';
import type { Timetable } from '../notifications/sittings';
import { selectNow } from '../store/clock.slice';

import { useAppSelector } from './useStore';

/** `minutes` is zero once its time has come, and null while it is too far off to count down. */
export type NextMeal = { mealId: string; minutes: number | null };

export type OtherDayCountdown = { date: string; minutes: number };

type Coming = {
  /** The next meal, if it falls on the date shown. */
  next?: NextMeal;
  /** The countdown, if its meal falls on another date. */
  otherDay?: OtherDayCountdown;
};

export function useNextMeal(timetable: Timetable | null, date: string): Coming {
  const now = useAppSelector(selectNow);
  // It takes three days' menus to find, which a tick should not wait for.
  const settled = useDeferredValue(timetable);
  return useMemo(() => {
    if (!settled) return {};
    const countdown = countdownAt(settled, now);
    const next = countdown ?? comingCountdowns(settled, now)[0];
    if (!next) return {};
    const minutes = Math.max(
      0,
      Math.ceil((next.at - now) / millisecondsInMinute),
    );
    if (next.date === date)
      return { next: { mealId: next.meal.id, minutes: countdown && minutes } };
    return countdown ? { otherDay: { date: next.date, minutes } } : {};
  }, [settled, now, date]);
}
