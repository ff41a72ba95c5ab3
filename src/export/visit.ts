import { servingsOf } from '../../core/foods/servings';
import { sumOf } from '../../core/helpers/decimal.helper';
import { gather } from '../../core/helpers/gather.helper';
import { fold } from '../../core/helpers/text.helper';
import { type Menu, recordsOf, type Total } from '../../core/rules/menu';
import { swappedParts } from '../../core/rules/row';
import type { Group, Language } from '../../core/schemas/basics.schema';
import type { RowRecord } from '../../core/schemas/day.schema';

export type PastDay = { date: string; menu: Menu; recorded: boolean };

/** The days that figures may rest on: something was ticked, and the day is over. */
export function countedDays(days: PastDay[], today: string): PastDay[] {
  return days.filter(day => day.recorded && day.date < today);
}

/** To one decimal. Needs at least one day. */
export function averageOf(days: PastDay[], group: Group): Total {
  const mean = (side: keyof Total): number =>
    Math.round(
      (10 * sumOf(days, day => day.menu.totals[group][side])) / days.length,
    ) / 10;
  return { eaten: mean('eaten'), allowed: mean('allowed') };
}

export const STANDINGS = ['under', 'even', 'over'] as const;
type Standing = (typeof STANDINGS)[number];

export function standingOf({ eaten, allowed }: Total): Standing {
  if (eaten === allowed) return 'even';
  return eaten < allowed ? 'under' : 'over';
}

export function standingsOf(
  days: PastDay[],
  group: Group,
): Record<Standing, number> {
  const tally = { under: 0, even: 0, over: 0 };
  for (const { menu } of days) tally[standingOf(menu.totals[group])] += 1;
  return tally;
}

type MissedMeal = {
  name: string;
  time: string;
  missed: number;
  served: number;
};

/**
 * Meals with no tick, the most often first. A meal is known by its name and its turn
 * among namesakes, since its id differs by weekday and list, and its time can move.
 */
export function missedMeals(days: PastDay[]): MissedMeal[] {
  const sittings = days
    // Ticks on a list replaced that day belong to no meal, and would make meals look missed.
    .filter(({ menu }) => menu.earlier.length === 0)
    .flatMap(({ menu }) => gather(menu.meals, ({ meal }) => fold(meal.name)))
    .flatMap(namesakes =>
      namesakes.map((served, turn) => ({ ...served, turn })),
    )
    .filter(({ rows }) => rows.length > 0);
  return gather(sittings, ({ meal, turn }) => `${turn} ${fold(meal.name)}`)
    .map(same => ({
      name: same[0].meal.name,
      time: same[0].meal.time,
      missed: same.filter(({ rows }) => !rows.some(row => row.record.eaten))
        .length,
      served: same.length,
    }))
    .filter(({ missed }) => missed > 0)
    .sort((a, b) => b.missed - a.missed);
}

/** `from` is empty where the list named only the group. */
type UsualSwap = { group: Group; from: string; to: string; times: number };

/** Swaps that were also ticked, the most often first. */
export function usualSwaps(days: PastDay[], language: Language): UsualSwap[] {
  const foodsOf = (record: RowRecord): string =>
    servingsOf(record, null, language)
      .flatMap(({ name, example }) => (example ? [] : name))
      .sort()
      .join(' + ');
  const swaps = days
    .flatMap(({ menu }) => recordsOf(menu))
    .filter(record => record.eaten && swappedParts(record))
    .map(record => ({
      group: record.group,
      from: foodsOf({ ...record, swap: null }),
      to: foodsOf(record),
    }));
  return gather(swaps, ({ from, to }) => `${fold(from)}\n${to}`)
    .map(same => ({ ...same[0], times: same.length }))
    .sort((a, b) => b.times - a.times);
}
