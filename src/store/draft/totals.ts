import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Weekday } from '../../../core/helpers/calendar.helper';
import { type Menu, menuOnWeekday, rowsOf } from '../../../core/rules/menu';
import { mayBeSwappedIn, starredCount } from '../../../core/rules/starred';
import { type Group, GROUPS } from '../../../core/schemas/basics.schema';
import type { DayLimits, MealItem } from '../../../core/schemas/list.schema';
import type { Draft } from '../../types/draft.type';

import { listOf, numbersByGroup } from './toList';

// With the limits left aside, what a menu allows is its rows' sum.
const menuOf = weakMapMemoize((draft: Draft, day: Weekday): Menu =>
  menuOnWeekday({ ...listOf(draft, draft.id), dayLimits: {} }, day),
);

/** What a day's rows add up to, with the first option of each choice. */
export function sumsOn(draft: Draft, day: Weekday): DayLimits {
  const { totals } = menuOf(draft, day);
  return Object.fromEntries(
    GROUPS.map(group => [group, totals[group].allowed]),
  );
}

export function limitsOffSum(
  limits: Draft['limits'],
  sums: DayLimits,
): Group[] {
  const stated = numbersByGroup(limits);
  return GROUPS.filter(
    group => group in stated && stated[group] !== sums[group],
  );
}

/** A day's starred fruits, where there are several and they pass the day's one portion. */
export function clashingFruits(draft: Draft, day: Weekday): MealItem[] {
  const menu = menuOf(draft, day);
  const starred = rowsOf(menu).filter(row => starredCount(row.record) > 0);
  const [, second] = starred;
  return second && !mayBeSwappedIn(second.record, menu)
    ? starred.map(row => row.item)
    : [];
}
