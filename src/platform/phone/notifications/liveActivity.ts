import { AppState, Platform } from 'react-native';

import { phaseOf } from '../../../notifications/timing';
import type { LiveCountdown, NextMeal } from '../../../types/reminders.type';
import MealActivity, { type Spec } from '../specs/NativeMealActivityIOS';

const FIRST_WITH_STALE_DATE = 16.2;
const FIRST_WITH_BOOKING = 26;

/** Booked ones count too. */
const MOST_ACTIVITIES = 5;

function systemVersion(): number {
  return parseFloat(String(Platform.Version));
}

async function replaceWith(system: Spec, meals: NextMeal[]): Promise<void> {
  const now = Date.now();
  const canBook = systemVersion() >= FIRST_WITH_BOOKING;
  const wanted = new Map(
    meals
      .filter(meal => canBook || phaseOf(meal, now) !== 'waiting')
      .slice(0, MOST_ACTIVITIES)
      .map(meal => [JSON.stringify(meal), meal]),
  );
  for (const card of await system.listCards()) {
    if (!wanted.delete(card)) await system.endCard(card);
  }

  // Only an app in front may ask. The rest is asked for when it returns.
  if (AppState.currentState === 'background') return;
  for (const [card, meal] of wanted) {
    const phase = phaseOf(meal, now);
    await system.requestCard(
      card,
      phase === 'waiting' ? meal.from : 0,
      phase === 'foods' ? 0 : meal.at,
    );
  }
}

/** The countdown of an iPhone that has Live Activities. */
export function liveActivity(): LiveCountdown | null {
  const system = MealActivity;
  if (!system || systemVersion() < FIRST_WITH_STALE_DATE) return null;
  return {
    start: (nextMeal, later) => replaceWith(system, [nextMeal, ...later]),
    end: () => replaceWith(system, []),
    permission: async () => ((await system.isAllowed()) ? 'granted' : 'denied'),
  };
}
