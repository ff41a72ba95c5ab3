import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInWeek,
} from 'date-fns/constants';

import type { NextMeal, Reminder } from '../types/reminders.type';

/** The system refuses a time that has passed, and booking takes a moment. */
export const BOOKING_MS = 3000;

/** How late Android may be with an alarm that is not exact. */
export const LATE_MS = millisecondsInHour;

const PERIODS = {
  daily: millisecondsInDay,
  weekly: millisecondsInWeek,
  never: Infinity,
};

export function firesAt({
  meal,
  offset,
}: {
  meal: { at: number };
  offset: number;
}): number {
  return meal.at - offset * millisecondsInMinute;
}

/** It is about to fire, or its time has just come and the system may still owe it. */
export function isDue(reminder: Reminder, now: number): boolean {
  const since = now + BOOKING_MS - firesAt(reminder);
  return since >= 0 && since % PERIODS[reminder.meal.repeat] < LATE_MS;
}

export type Phase = 'waiting' | 'timer' | 'foods';

export function phaseOf({ from, at }: NextMeal, now: number): Phase {
  const soon = now + BOOKING_MS;
  if (soon >= at) return 'foods';
  return soon >= from ? 'timer' : 'waiting';
}
