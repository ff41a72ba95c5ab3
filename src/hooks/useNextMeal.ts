import { millisecondsInMinute } from 'date-fns/constants';
import { useDeferredValue, useMemo } from 'react';

import { comingCountdowns, countdownAt } from '../notifications/countdown';
import type { Timetable } from '../notifications/sittings';
import { selectNow } from '../store/clock.slice';

import { useAppSelector } from './useStore';

/** `minutes` is zero once its time has come, and null while it is too far off to count down. */
export type NextMeal = { mealId: string; minutes: number | null };

/** The next meal, if it falls on this date. */
export function useNextMeal(
  timetable: Timetable | null,
  date: string,
): NextMeal | undefined {
  const now = useAppSelector(selectNow);
  // It takes three days' menus to find, which a tick should not wait for.
  const settled = useDeferredValue(timetable);
  return useMemo(() => {
    if (!settled) return undefined;
    const countdown = countdownAt(settled, now);
    const next = countdown ?? comingCountdowns(settled, now)[0];
    if (next?.date !== date) return undefined;
    const minutes = Math.ceil((next.at - now) / millisecondsInMinute);
    return { mealId: next.meal.id, minutes: countdown && Math.max(0, minutes) };
  }, [settled, now, date]);
}
