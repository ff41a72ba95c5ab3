import { WEEKDAYS } from '../../../core/helpers/calendar.helper';
import { LIMITS } from '../../../core/limits';
import { timeOf } from '../outline/clock';
import type { MealKind } from '../vocabulary/calendar';

import type { Planned } from './plan';

export type Timed = Planned & { time: string | null };

/** The earliest that each kind of meal is likely to be. */
const USUAL_TIMES: Partial<Record<MealKind, string>> = {
  breakfast: '06:00',
  midMorning: '09:30',
  lunch: '12:00',
  afternoon: '15:00',
  dinner: '17:30',
  night: '21:00',
};

/** A snack at 4 after lunch is at 16:00, unless the next meal's own time shows that the list has gone back. */
function withTimes(meals: Planned[]): Timed[] {
  let previous: { time: string | null; days: string } = {
    time: null,
    days: '',
  };
  return meals.map((meal, at) => {
    const { kind, clock, weekdays } = meal;
    const before = previous.days === String(weekdays) ? previous.time : null;
    const next = meals[at + 1]?.clock;
    const nextTime =
      next && next.minutes >= 13 * 60 && timeOf(next, 'any', null);
    const goesBack = !!nextTime && !!before && nextTime < before;
    const time = clock && timeOf(clock, kind, goesBack ? null : before);
    previous = {
      time: time ?? USUAL_TIMES[kind] ?? before,
      days: String(weekdays),
    };
    return { ...meal, time };
  });
}

function sharesDay(a: Timed, b: Timed): boolean {
  return a.weekdays?.some(day => b.weekdays?.includes(day) ?? true) ?? true;
}

function isEarlier(a: Timed, b: Timed): boolean {
  const [first, second] =
    a.time && b.time
      ? [a.time, b.time]
      : [a, b].map(meal => USUAL_TIMES[meal.kind] ?? meal.time);
  // An untimed meal may well be later than usual, so it never passes a snack.
  return (
    !!first && !!second && first < second && (!!a.time || b.kind in USUAL_TIMES)
  );
}

/**
 * Gives meals their times. They stay as written, but for those that are given early with others:
 * the dinner of "Öğle ve akşam", or every day's last snack above each day's lunch.
 */
export function inOrderOfDay(planned: Planned[]): Timed[] {
  const meals = withTimes(planned);
  if (meals.length > LIMITS.mealsPerDay * WEEKDAYS.length) return meals;
  const shared = meals.filter((meal, at) => meal.menu === meals[at - 1]?.menu);
  const ordered: Timed[] = [];
  for (const meal of meals) {
    const later = ordered.findIndex((other, at) => {
      if (!shared.includes(other))
        return !other.weekdays && !!meal.weekdays && isEarlier(meal, other);
      const comesBetween =
        meal.kind === 'snack' &&
        !meal.time &&
        other.menu === ordered[at - 1]?.menu;
      return sharesDay(meal, other) && (comesBetween || isEarlier(meal, other));
    });
    ordered.splice(later < 0 ? ordered.length : later, 0, meal);
  }
  return ordered;
}
