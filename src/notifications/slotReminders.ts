import {
  shiftDate,
  weekdayOf,
  WEEKDAYS,
} from '../../core/helpers/calendar.helper';
import type { DietList } from '../../core/schemas/list.schema';
import type { RemindedMeal, Reminder } from '../types/reminders.type';

import {
  type Sitting,
  sittingsAround,
  sittingsOn,
  type Timetable,
} from './sittings';
import type { Slot } from './slots';
import { BOOKING_MS, firesAt } from './timing';
import { exchangesOf, type Voice } from './wording';

/** A list to be reminded of: one's own, or one that is followed. */
export type Source = Timetable & {
  list: DietList;
  follow: { id: string; ownerName: string } | null;
};

export type Moment = { now: number; deviceZone: string; voice: Voice };

/** The ways to remind of one slot. */
export type SlotReminders = {
  title: string;
  /** Repeats alone. Where one date's pick would make a repeat wrong, it names no exchanges. */
  fewest: Reminder[];
  /** Gives each date with a pick a reminder of its own, and the same weekday a week later. */
  exact: Reminder[];
  /** What `exact` needs in a later week: iOS cannot start a repeat after its next match. */
  inWeek: (week: number) => Reminder[];
};

/** Each meal's next sitting on each of its weekdays. */
function comingWeek(timetable: Timetable, now: number): Sitting[] {
  const first = new Map<string, Sitting>();
  // To the eighth day, since a reminder can fall on the evening before its meal.
  for (const sitting of sittingsAround(timetable, now, [0, 8])) {
    const key = `${sitting.meal.id} ${weekdayOf(sitting.date)}`;
    const time = firesAt({ meal: sitting, offset: sitting.meal.offsetMin });
    if (time > now + BOOKING_MS && !first.has(key)) first.set(key, sitting);
  }
  return [...first.values()];
}

export function slotReminders(
  source: Source,
  slot: Slot,
  { now, deviceZone, voice }: Moment,
): SlotReminders {
  const { follow, list } = source;
  const named = `${slot[0].name} ${slot[0].time}`;
  const title = follow ? `${follow.ownerName} · ${named}` : named;

  function remind(
    { meal, date, at, rows }: Sitting,
    repeat: RemindedMeal['repeat'],
  ): Reminder {
    const when = { daily: 'daily', weekly: weekdayOf(date), never: date };
    const followId = follow?.id ?? null;
    const id = `${followId ?? 'own'}/${meal.id}/${when[repeat]}`;
    const body = exchangesOf(rows, voice);
    return {
      meal: { id, at, repeat, deviceZone, title, body, followId },
      offset: meal.offsetMin,
    };
  }

  function asWritten({ meal, date }: Sitting, weeksLater = 0): Sitting[] {
    return sittingsOn(
      { ...source, list: { ...list, meals: [meal] }, days: [] },
      shiftDate(date, weeksLater * WEEKDAYS.length),
    );
  }

  function gist({ meal, rows }: Sitting): string {
    return `${meal.offsetMin} ${exchangesOf(rows, voice)}`;
  }

  const week = comingWeek({ ...source, list: { ...list, meals: slot } }, now);
  const picked = week.filter(sitting =>
    asWritten(sitting).some(written => gist(written) !== gist(sitting)),
  );
  const sameEveryDay =
    week.length === WEEKDAYS.length &&
    new Set(week.map(({ date }) => weekdayOf(date))).size === week.length &&
    new Set(week.flatMap(sitting => asWritten(sitting)).map(gist)).size === 1;

  function repeated(sitting: Sitting): Reminder {
    const differs = sameEveryDay ? picked.length > 0 : picked.includes(sitting);
    return remind(
      differs ? { ...sitting, rows: [] } : sitting,
      sameEveryDay ? 'daily' : 'weekly',
    );
  }

  function inWeek(later: number): Reminder[] {
    return picked
      .flatMap(sitting => asWritten(sitting, later))
      .map(sitting => remind(sitting, 'never'));
  }

  const fewest = (sameEveryDay ? week.slice(0, 1) : week).map(repeated);
  const byDay = week.map(sitting =>
    remind(sitting, picked.includes(sitting) ? 'never' : 'weekly'),
  );
  const exact = picked.length > 0 ? [...byDay, ...inWeek(1)] : fewest;
  return { title, fewest, exact, inWeek };
}
