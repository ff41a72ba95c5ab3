import {
  datesAround,
  shiftDate,
  type Weekday,
  weekdayOf,
  WEEKDAYS,
} from '../../core/helpers/calendar.helper';
import { menuOnWeekday, rowsOf } from '../../core/rules/menu';
import type { Day } from '../../core/schemas/day.schema';
import {
  type DietList,
  isServedOn,
  type Meal,
} from '../../core/schemas/list.schema';
import type { RemindedMeal, Reminder } from '../types/reminders.type';

import { instantOf, type Timetable } from './sittings';
import { slotsOf } from './slots';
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

type CalendarDay = { date: string; weekday: Weekday };

/** A meal on one date: `body` is that date's exchanges, and `usual` those of the list as written. */
type Turn = CalendarDay & { meal: Meal; body: string; usual: string };

/** The meal's next turn on each of its weekdays. */
function turnsOf(
  meal: Meal,
  { list, days, timeZone }: Source,
  calendar: CalendarDay[],
  { now, voice }: Moment,
): Turn[] {
  const alone = { ...list, meals: [{ ...meal, weekdays: null }] };
  function exchanges(intake?: Day): string {
    return exchangesOf(rowsOf(menuOnWeekday(alone, 1, intake)), voice);
  }
  function isAhead({ date }: CalendarDay): boolean {
    const at = instantOf(date, meal.time, timeZone);
    return firesAt({ meal: { at }, offset: meal.offsetMin }) > now + BOOKING_MS;
  }

  const usual = exchanges();
  const weekdays = WEEKDAYS.filter(weekday => isServedOn(meal, weekday));
  return calendar
    .filter(day => weekdays.includes(day.weekday) && isAhead(day))
    .slice(0, weekdays.length)
    .map(day => {
      const intake = days.find(({ date }) => date === day.date);
      return { ...day, meal, usual, body: intake ? exchanges(intake) : usual };
    });
}

function remindersOf(
  name: string,
  week: Turn[],
  { follow, timeZone }: Source,
  { deviceZone, voice }: Moment,
): SlotReminders {
  const title = follow ? `${follow.ownerName} · ${name}` : name;
  const followId = follow?.id ?? null;

  function remind(
    { meal, date, weekday, body }: Turn,
    repeat: RemindedMeal['repeat'],
  ): Reminder {
    const when = { daily: 'daily', weekly: weekday, never: date }[repeat];
    const id = `${followId ?? 'own'}/${meal.id}/${when}`;
    const at = instantOf(date, meal.time, timeZone);
    return {
      meal: { id, at, repeat, deviceZone, title, body, followId },
      offset: meal.offsetMin,
    };
  }

  const picked = week.filter(turn => turn.body !== turn.usual);
  const sameEveryDay =
    week.length === WEEKDAYS.length &&
    new Set(week.map(turn => turn.weekday)).size === week.length &&
    new Set(week.map(turn => `${turn.meal.offsetMin} ${turn.usual}`)).size ===
      1;

  function repeated(turn: Turn): Reminder {
    const differs = sameEveryDay ? picked.length > 0 : picked.includes(turn);
    return remind(
      differs ? { ...turn, body: voice.t('reminders.seeMenu') } : turn,
      sameEveryDay ? 'daily' : 'weekly',
    );
  }

  function inWeek(later: number): Reminder[] {
    return picked.map(turn => {
      const date = shiftDate(turn.date, later * WEEKDAYS.length);
      return remind({ ...turn, date, body: turn.usual }, 'never');
    });
  }

  function dayByDay(): Reminder[] {
    return week.map(turn =>
      remind(turn, picked.includes(turn) ? 'never' : 'weekly'),
    );
  }

  const fewest = (sameEveryDay ? week.slice(0, 1) : week).map(repeated);
  const exact = picked.length > 0 ? [...dayByDay(), ...inWeek(1)] : fewest;
  return { title, fewest, exact, inWeek };
}

/** A follower is told of every meal at its time, whatever the owner chose for themselves. */
function remindedMeals({ list, follow }: Source): Meal[] {
  return follow
    ? list.meals.map(meal => ({ ...meal, offsetMin: 0 }))
    : list.meals.filter(meal => meal.notify);
}

export function slotReminders(source: Source, moment: Moment): SlotReminders[] {
  // To the eighth day, since a reminder can fall on the evening before its meal.
  const calendar = datesAround(source.timeZone, moment.now, [0, 8]).map(
    date => ({ date, weekday: weekdayOf(date) }),
  );
  return slotsOf(remindedMeals(source)).map(slot => {
    const week = slot
      .flatMap(meal => turnsOf(meal, source, calendar, moment))
      .sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date));
    return remindersOf(`${slot[0].name} ${slot[0].time}`, week, source, moment);
  });
}
