import { sumOf } from '../../../core/helpers/decimal.helper';
import { COUNT_STEP, LIMITS } from '../../../core/limits';
import type { DayLimits } from '../../../core/schemas/list.schema';
import type { ParsedItem, ParsedMeal } from '../../types/parsedList.type';
import type { Total } from '../outline/place';

/** So many exchanges of one food are bought or cooked, and not eaten at a sitting. */
const BULK = 10;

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

/** Menus, price lists and shopping lists name meals and foods too, but give few amounts that one person eats. */
export function isPlan(meals: ParsedMeal[]): boolean {
  const items = meals.flatMap(meal => meal.items);
  const measured = items.filter(
    item =>
      item.group &&
      item.flagReason !== 'unusualCount' &&
      item.count < BULK &&
      (item.amountText || item.countSource === 'stated'),
  );
  return (
    (measured.length > 1 || measured.some(item => !item.flagged)) &&
    measured.length * 4 >= items.length &&
    measured.length > items.filter(item => item.count >= BULK).length
  );
}

/** A limit carries no flag, so one that was hard to read, and that its rows don't bear out, flags them. */
export function withTotalsChecked(
  meals: ParsedMeal[],
  totals: Total[],
): ParsedMeal[] {
  const limits = limitsOf(totals);
  const served = meals
    .flatMap(meal => meal.items)
    .filter(item => item.option === 0 && !item.mealOption);
  const doubted = [
    ...new Set(
      totals.filter(total => total.doubtful).map(total => total.group),
    ),
  ].filter(
    group =>
      limits[group] !==
      sumOf(served, item => (item.group === group ? item.count : 0)),
  );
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
