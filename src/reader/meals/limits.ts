import { sumOf } from '../../../core/helpers/decimal.helper';
import { COUNT_STEP, LIMITS } from '../../../core/limits';
import { type Group, GROUPS } from '../../../core/schemas/basics.schema';
import { type DayLimits, isServedOn } from '../../../core/schemas/list.schema';
import type { ParsedItem, ParsedMeal } from '../../types/parsedList.type';
import type { Line } from '../lines/line';
import type { Total, Totals } from '../outline/place';
import { flatMapped } from '../runs';

import { echoedTotals } from './echoedTotals';

/** How far counts that nothing calls daily may be from the meals' sums, as a share of the counts. */
const TOLERANCE = 1 / 3;

/** A group's exchanges on the first day, with each first option. */
function servedOf(group: Group, meals: ParsedMeal[]): number {
  const day = meals.find(meal => meal.weekdays)?.weekdays?.[0] ?? 1;
  return sumOf(
    flatMapped(meals, meal => (isServedOn(meal, day) ? meal.items : [])),
    item =>
      item.group === group && item.option === 0 && !item.mealOption
        ? item.count
        : 0,
  );
}

/** Counts may be one meal's sum, or page numbers. The less a list calls them the day's, the closer its meals must come to them. */
export function dailyTotals(
  all: Totals[],
  meals: ParsedMeal[],
  lines: Line[],
): Total[] {
  const served = new Map(GROUPS.map(group => [group, servedOf(group, meals)]));
  const said = all.flatMap(({ called, counts }) => {
    const gaps = counts.map(
      ({ group, count }) => count - (served.get(group) ?? 0),
    );
    const off = sumOf(gaps, gap =>
      called ? Math.max(0, -gap) : Math.abs(gap),
    );
    const allowed =
      (called === 'daily' ? 1 : TOLERANCE) *
      sumOf(counts, total => total.count);
    // A column of one exchange's weights is far below the meals in some groups, and far above in others.
    const isWild =
      counts.filter(({ count }, at) => -(gaps[at] ?? 0) >= count).length > 1;
    return called !== 'past' && !isWild && off <= allowed ? counts : [];
  });
  const sources = new Set(
    flatMapped(meals, meal => meal.items).map(item => item.sourceLine),
  );
  const echoed = echoedTotals(
    lines.map(line =>
      sources.has(line.source.trim()) ? { ...line, terms: [] } : line,
    ),
    served,
  );
  return echoed.length > Object.keys(limitsOf(said)).length ? echoed : said;
}

/** A group given two different totals has them by meal or by day, and so has no limit of its own. */
export function limitsOf(totals: Total[]): DayLimits {
  const byLabel = new Map(totals.map(total => [total.label, total]));
  if (totals.some(({ label, count }) => byLabel.get(label)?.count !== count))
    return {};
  const limits: DayLimits = {};
  for (const { group, count } of byLabel.values())
    limits[group] = (limits[group] ?? 0) + count;
  return Object.fromEntries(
    Object.entries(limits).filter(
      ([, count]) => count <= LIMITS.count && count % COUNT_STEP === 0,
    ),
  );
}

/** A limit carries no flag, so one that was hard to read, and that its rows don't bear out, flags them. */
export function withTotalsChecked(
  meals: ParsedMeal[],
  totals: Total[],
): ParsedMeal[] {
  const limits = limitsOf(totals);
  const doubted = [
    ...new Set(
      totals.filter(total => total.doubtful).map(total => total.group),
    ),
  ].filter(group => limits[group] !== servedOf(group, meals));
  if (doubted.length === 0) return meals;
  const check = (item: ParsedItem): ParsedItem =>
    doubted.some(group => group === item.group)
      ? {
          ...item,
          flagged: true,
          flagReason: item.flagReason ?? 'totalMismatch',
        }
      : item;
  return meals.map(meal => ({ ...meal, items: meal.items.map(check) }));
}
