import type { Reminder } from '../types/reminders.type';

import {
  type Moment,
  type SlotReminders,
  slotReminders,
  type Source,
} from './slotReminders';

/** How far an unopened app reaches on a weekday whose repeat gave way to a pick. */
const WEEKS_AHEAD = 8;

export type ReminderPlan = {
  reminders: Reminder[];
  /** The titles of the meals that the system has no room for. */
  leftOff: string[];
};

function firstDated({ exact }: SlotReminders): number {
  return exact.find(({ meal }) => meal.repeat === 'never')?.meal.at ?? 0;
}

/** The reminders that should exist. Where there is not room for all, the earlier sources come first. */
export function planReminders(
  sources: Source[],
  limit: number,
  moment: Moment,
): ReminderPlan {
  let room = limit;
  function takeRoom(count: number): boolean {
    if (count > room) return false;
    room -= count;
    return true;
  }

  const slots = sources.flatMap(source => slotReminders(source, moment));
  const kept = slots.filter(({ fewest }) => takeRoom(fewest.length));
  const dated = [...kept]
    .sort((a, b) => firstDated(a) - firstDated(b))
    .filter(({ exact, fewest }) => takeRoom(exact.length - fewest.length));

  const reminders = kept.flatMap(slot =>
    dated.includes(slot) ? slot.exact : slot.fewest,
  );
  for (let week = 2; week <= WEEKS_AHEAD; week++) {
    const later = dated.flatMap(slot => slot.inWeek(week));
    reminders.push(...later.filter(() => takeRoom(1)));
  }
  const leftOff = slots.filter(slot => !kept.includes(slot));
  return { reminders, leftOff: leftOff.map(slot => slot.title) };
}
