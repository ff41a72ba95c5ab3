import type { TFunction } from 'i18next';

import { formatDecimal, sumOf } from '../../core/helpers/decimal.helper';
import type { MenuRow } from '../../core/rules/menu';
import {
  GROUPS,
  type Language,
  type PortionSize,
} from '../../core/schemas/basics.schema';
import { foodLinesOf } from '../helpers/foodLines.helper';
import type { NextMeal } from '../types/reminders.type';

import type { Countdown } from './countdown';

export type Voice = { t: TFunction; language: Language };

// A Live Activity holds 4 KB and is 160 points tall.
const MOST_LINES = 5;
const LONGEST_LINE = 80;

/** "Milk ×1 · Bread ×2" */
export function exchangesOf(rows: MenuRow[], { t, language }: Voice): string {
  const parts = GROUPS.flatMap(group => {
    const count = sumOf(rows, ({ record }) =>
      record.group === group ? record.count : 0,
    );
    return count > 0
      ? `${t(`common.group.${group}`)} ×${formatDecimal(count, language)}`
      : [];
  });
  return parts.join(' · ') || t('reminders.seeMenu');
}

/** Cuts between words, so that "150 g" never becomes "15". */
function shortened(line: string): string {
  return line.length > LONGEST_LINE
    ? `${line.slice(0, LONGEST_LINE).replace(/\s+\S*$/, '')}…`
    : line;
}

function foodsOf(
  { meal, rows }: Countdown,
  portionSize: PortionSize,
  { t, language }: Voice,
): string[] {
  const lines = foodLinesOf(
    rows.map(row => row.record),
    portionSize,
    language,
  ).map(({ amount, name }) => (amount ? `${name}: ${amount}` : name));
  const foods = (lines.length > 0 ? lines : meal.notes).map(shortened);
  const shown = MOST_LINES - 1;
  return foods.length > MOST_LINES
    ? [
        ...foods.slice(0, shown),
        t('reminders.countdown.more', { number: foods.length - shown }),
      ]
    : foods;
}

export function lockScreenMeal(
  countdown: Countdown,
  portionSize: PortionSize,
  voice: Voice,
): NextMeal {
  const { from, at, until, meal } = countdown;
  return {
    from,
    at,
    until,
    name: shortened(meal.name),
    time: meal.time,
    timerCaption: voice.t('reminders.countdown.next'),
    foodsCaption: voice.t('reminders.countdown.now'),
    foods: foodsOf(countdown, portionSize, voice),
  };
}
