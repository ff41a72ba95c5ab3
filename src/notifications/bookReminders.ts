import { dequal } from 'dequal';

import type { Reminder, Reminders } from '../types/reminders.type';

import { isDue } from './timing';

type Circumstances = {
  now: number;
  /** Without the permission, nothing new is booked. */
  granted: boolean;
  /** Android forgets its alarms when the app is forced to stop, yet still lists them. */
  afresh: boolean;
  deliveredId?: string;
};

function undated({ meal, offset }: Reminder): Reminder {
  return { meal: { ...meal, at: 0 }, offset };
}

/** A dated reminder leaves the plan as its time comes, and stands as long as its meal does. */
function stillStands(held: Reminder, wanted: Reminder[]): boolean {
  return wanted.some(other =>
    held.meal.repeat === 'never'
      ? other.meal.title === held.meal.title
      : dequal(undated(other), undated(held)),
  );
}

/** Brings the system's reminders in line with the wanted ones, touching as few as it can. */
export async function bookReminders(
  system: Reminders,
  wanted: Reminder[],
  { now, granted, afresh, deliveredId }: Circumstances,
): Promise<void> {
  const missing = new Map(wanted.map(reminder => [reminder.meal.id, reminder]));

  for (const held of await system.scheduled()) {
    const { id } = held.meal;
    // Booking a due reminder again would move it to its next day, unshown.
    const untouchable = !granted || (isDue(held, now) && id !== deliveredId);
    const inLine = !afresh && dequal(held, missing.get(id));
    if (inLine || (untouchable && stillStands(held, wanted))) {
      missing.delete(id);
    } else if (!granted || !missing.has(id)) {
      await system.cancel(id);
    }
  }
  if (!granted) return;
  await Promise.all(
    [...missing.values()].map(({ meal, offset }) =>
      system.schedule(meal, offset),
    ),
  );
}
