import { millisecondsInHour } from 'date-fns/constants';

import { type Sitting, sittingsAround, type Timetable } from './sittings';

const COUNTS_FOR_MS = 7 * millisecondsInHour;
const FOODS_STAY_MS = millisecondsInHour;

/** It counts down after `from`, and lists the foods from `at` to `until`. */
export type Countdown = Sitting & { from: number; until: number };

function isEaten({ rows }: Sitting): boolean {
  return rows.length > 0 && rows.every(row => row.record.eaten);
}

/** The countdowns that are not over, to the end of tomorrow. No two overlap, and an eaten meal has none. */
export function comingCountdowns(
  timetable: Timetable,
  now: number,
): Countdown[] {
  const sittings = sittingsAround(timetable, now, [-1, 1]).filter(
    sitting => !isEaten(sitting),
  );
  let lastUntil = 0;
  return sittings
    .map((sitting, index) => {
      const gap = (sittings[index + 1]?.at ?? Infinity) - sitting.at;
      const from = Math.max(sitting.at - COUNTS_FOR_MS, lastUntil);
      lastUntil = sitting.at + Math.min(FOODS_STAY_MS, gap / 2);
      return { ...sitting, from, until: lastUntil };
    })
    .filter(({ until }) => until > now);
}

/** The meal that is under seven hours away, or whose time has just come. */
export function countdownAt(
  timetable: Timetable,
  now: number,
): Countdown | null {
  const [next] = comingCountdowns(timetable, now);
  return next && next.at - now < COUNTS_FOR_MS ? next : null;
}
