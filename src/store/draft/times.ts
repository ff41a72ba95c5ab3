import { WEEKDAYS } from '../../../core/helpers/calendar.helper';
import { fold } from '../../../core/helpers/text.helper';
import { isServedOn } from '../../../core/schemas/list.schema';
import type { ParsedMeal } from '../../types/parsedList.type';

type Timed = Pick<ParsedMeal, 'name' | 'time' | 'weekdays'>;
/** Since midnight; null while unknown. */
type Minutes = number | null;

/** The first match counts. A plain snack has no time of its own: it goes between its neighbours. */
const USUAL_TIMES: [name: RegExp, time: string | null][] = [
  [/kusluk|mid.?morning/, '10:30'],
  [/ikindi|ogleden sonra|afternoon/, '16:00'],
  [/gece|yatmadan|yatarken|night|bed/, '21:30'],
  [/\bara\b|atistirma|snack/, null],
  [/kahvalti|sabah|breakfast|morning/, '08:00'],
  [/ogle|lunch|noon/, '12:30'],
  [/aksam|dinner|supper|evening/, '19:00'],
];
const FIRST_MEAL = 8 * 60;
const LAST_MINUTE = 24 * 60 - 1;
const USUAL_GAP = 150;
const ROUND_STEPS = [30, 15, 5];

function toMinutes(time: string | null | undefined): Minutes {
  return time ? Number(time.slice(0, 2)) * 60 + Number(time.slice(3)) : null;
}

function toTime(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

function nextKnown(times: Minutes[], index: number): Minutes {
  return times.find((time, at) => at > index && time !== null) ?? null;
}

/** A meal takes its name's usual time, where that keeps the day in order. */
function withUsualTimes(meals: Timed[]): Minutes[] {
  const given = meals.map(meal => toMinutes(meal.time));
  let before = -1;
  return meals.map(({ name }, index) => {
    const usual = toMinutes(
      USUAL_TIMES.find(([pattern]) => pattern.test(fold(name)))?.[1],
    );
    const fits =
      usual !== null &&
      usual > before &&
      usual < (nextKnown(given, index) ?? Infinity);
    const time = given[index] ?? (fits ? usual : null);
    before = time ?? before;
    return time;
  });
}

/** So many round times, evenly apart. With no neighbour on a side, they keep the usual gap. */
function spread(count: number, before: Minutes, next: Minutes): number[] {
  const span = USUAL_GAP * (count + 1);
  const after = next !== null && next >= (before ?? 0) ? next : null;
  const from =
    before ??
    (after === null ? FIRST_MEAL - USUAL_GAP : Math.max(after - span, 0));
  const gap =
    ((after ?? Math.min(from + span, LAST_MINUTE)) - from) / (count + 1);
  const step = ROUND_STEPS.find(size => size * 2 <= gap) ?? 1;
  return Array.from(
    { length: count },
    (_, index) => Math.round((from + gap * (index + 1)) / step) * step,
  );
}

function withGapsFilled(times: Minutes[]): number[] {
  const filled: number[] = [];
  const fillUpTo = (index: number, after: Minutes): number =>
    filled.push(...spread(index - filled.length, filled.at(-1) ?? null, after));
  times.forEach((time, index) => {
    if (time === null) return;
    fillUpTo(index, time);
    filled.push(time);
  });
  fillUpTo(times.length, null);
  return filled;
}

/** A time for every meal: its own, or one that keeps each day in the order it was written. */
export function suggestTimes(meals: Timed[]): string[] {
  const timed = meals.map(meal => ({ ...meal, time: meal.time ?? '' }));
  for (const weekday of WEEKDAYS) {
    const day = timed.filter(meal => isServedOn(meal, weekday));
    const times = withGapsFilled(withUsualTimes(day)).map(toTime);
    day.forEach((meal, index) => (meal.time ||= times[index] ?? ''));
  }
  return timed.map(meal => meal.time);
}

export function inTimeOrder<Served extends { time: string }>(
  meals: Served[],
): Served[] {
  return [...meals].sort(
    (a, b) => (toMinutes(a.time) ?? 0) - (toMinutes(b.time) ?? 0),
  );
}

export function minutesApart(one: string, other: string): number {
  return Math.abs((toMinutes(one) ?? 0) - (toMinutes(other) ?? 0));
}
