import type { TFunction } from 'i18next';

import { findFood } from '../../../core/foods/foods';
import type { Weekday } from '../../../core/helpers/calendar.helper';
import { formatDecimal } from '../../../core/helpers/decimal.helper';
import { LIMITS } from '../../../core/limits';
import {
  type Group,
  GROUPS,
  type Language,
} from '../../../core/schemas/basics.schema';
import type { Problem } from '../../store/draft/problems';
import type { Dish } from '../../store/draft/rows';

const LONGEST_NAME = 60;

export function wordProblem(
  { kind, day }: Pick<Problem, 'kind' | 'day'>,
  t: TFunction,
): string {
  return t(`review.problem.${kind}`, {
    day: day && t(`common.weekday.${day}`),
    most: LIMITS.count,
    meals: LIMITS.mealsPerDay,
    items: LIMITS.itemsPerList,
    characters: LIMITS.fieldCharacters,
  });
}

/** The user's own words, short enough for a title or a toast. */
export function shortened(text: string): string {
  const letters = [...text.trim()];
  return (
    letters.slice(0, LONGEST_NAME).join('') +
    (letters.length > LONGEST_NAME ? '…' : '')
  );
}

/** What to call a dish in a label. */
export function nameOfDish(
  [row]: Dish,
  t: TFunction,
  language: Language,
): string {
  return (
    shortened(row.name) ||
    findFood(row.foodId)?.name[language] ||
    t(row.group ? `common.group.${row.group}` : 'review.row.unnamed')
  );
}

/** "Meat 6 · Milk 2", without the groups that have none. */
export function wordTotals(
  totalOf: (group: Group) => number,
  t: TFunction,
  language: Language,
): string {
  return GROUPS.filter(group => totalOf(group) > 0)
    .map(
      group =>
        `${t(`common.group.${group}`)}\u00a0${formatDecimal(totalOf(group), language)}`,
    )
    .join(' · ');
}

export function wordDays(days: Weekday[], t: TFunction): string {
  return days.map(day => t(`common.weekday.${day}`)).join(', ');
}

/** "5 meals and 12 items". */
export function wordSize(meals: number, items: number, t: TFunction): string {
  return t('review.size.both', {
    meals: t('review.size.meals', { count: meals }),
    items: t('review.size.items', { count: items }),
  });
}

export function wordFlags(rows: number, times: number, t: TFunction): string {
  return [
    rows > 0 && t('review.flags', { count: rows }),
    times > 0 && t('review.timeFlags', { count: times }),
  ]
    .filter(Boolean)
    .join('\n');
}
