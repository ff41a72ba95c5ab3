import { dequal } from 'dequal';
import type { i18n } from 'i18next';
import pLimit from 'p-limit';

import type { Language } from '../../core/schemas/basics.schema';
import { bookReminders } from '../notifications/bookReminders';
import { comingCountdowns } from '../notifications/countdown';
import { planReminders } from '../notifications/reminderPlan';
import { phaseOf } from '../notifications/timing';
import { lockScreenMeal, type Voice } from '../notifications/wording';
import type { Unsubscribe } from '../types/device.type';
import type { NextMeal } from '../types/reminders.type';
import type { Services } from '../types/services.type';

import { clockRead, selectNow, selectTimeZone } from './clock.slice';
import { selectFollowsLoaded } from './follows.slice';
import { observe, stopAll } from './observe';
import { selectPreferences } from './preferences.slice';
import { selectReminderSources } from './reminders.selectors';
import type { AppStore } from './root';
import { selectUserId } from './session.slice';

/** Lets a tick be painted first, and takes a run of changes as one. */
const SETTLE_MS = 200;

type Parts = Pick<Services, 'countdown' | 'device' | 'reminders'>;

/** Keeps the system's reminders and the lock screen's countdown in line with the store. */
export function keepReminders(
  store: AppStore,
  { countdown, device, reminders }: Parts,
  translator: i18n,
): Unsubscribe {
  const inTurn = pLimit(1);
  let timer: ReturnType<typeof setTimeout> | undefined;
  // What the system was last told, so that it is not told again.
  let bookedFor: { userId?: string } | undefined;
  let shown: unknown;

  function voice(): Voice {
    return { t: translator.t, language: translator.language as Language };
  }

  async function alignReminders(deliveredId?: string): Promise<void> {
    const granted = (await reminders.permission()) === 'granted';
    const exact = await reminders.exactAlarms?.allowed();
    const state = store.getState();
    const userId = selectUserId(state);
    if (userId && !selectFollowsLoaded(state)) return;

    const terms = { userId, granted, exact };
    const accountLeft = bookedFor
      ? bookedFor.userId && bookedFor.userId !== userId
      : !userId;
    if (accountLeft) await reminders.cancelAll();

    const now = device.now();
    const plan = planReminders(selectReminderSources(state), reminders.limit, {
      now,
      deviceZone: selectTimeZone(state),
      voice: voice(),
    });
    await bookReminders(reminders, plan.reminders, {
      now,
      granted,
      afresh: !dequal(terms, bookedFor),
      deliveredId,
    });
    bookedFor = terms;
  }

  function comingMeals(now: number): NextMeal[] {
    const state = store.getState();
    const own = selectReminderSources(state).find(({ follow }) => !follow);
    return own && selectPreferences(state).countdown
      ? comingCountdowns(own, now).map(coming =>
          lockScreenMeal(coming, own.list.portionSize, voice()),
        )
      : [];
  }

  async function alignCountdown(): Promise<void> {
    if (!countdown) return;
    const granted = (await countdown.permission()) === 'granted';
    const now = device.now();
    const [next, ...later] = granted ? comingMeals(now) : [];
    const wanted = { next, later, phase: next && phaseOf(next, now) };
    if (dequal(wanted, shown)) return;
    await (next ? countdown.start(next, later) : countdown.end());
    shown = wanted;
  }

  function align(deliveredId?: string): Promise<void> {
    clearTimeout(timer);
    return inTurn(async () => {
      // What the system refuses now is tried again with the next minute.
      await alignReminders(deliveredId).catch(console.warn);
      await alignCountdown().catch(console.warn);
    });
  }

  function alignSoon(): void {
    clearTimeout(timer);
    timer = setTimeout(() => align(), SETTLE_MS);
  }

  /** Timers sleep in the background, the store's clock among them. */
  function alignNow(deliveredId?: string): Promise<void> {
    store.dispatch(
      clockRead({ now: device.now(), timeZone: device.timeZone() }),
    );
    return align(deliveredId);
  }

  translator.on('languageChanged', alignSoon);
  return stopAll([
    ...[
      selectUserId,
      selectFollowsLoaded,
      selectReminderSources,
      selectPreferences,
      selectNow,
    ].map(select => observe<unknown>(store, select, alignSoon)),
    reminders.onChange(alignNow),
    device.onVisibility(visible => {
      // A Live Activity starts only in the foreground.
      if (visible) shown = undefined;
      alignNow();
    }),
    () => translator.off('languageChanged', alignSoon),
    () => clearTimeout(timer),
  ]);
}
