import { BOOKING_MS } from '../../../notifications/timing';
import type { LiveCountdown, NextMeal } from '../../../types/reminders.type';

import { book, notice } from './notices';
import { AndroidVisibility, notifee, type Notification } from './notifee';
import { permissionFor } from './permission';

/** Each one that comes wakes the app to book the next. */
export const COUNTDOWN_TRIGGERS = 4;

const PREFIX = 'countdown:';

/** One of a meal's two notifications. */
type Stage = {
  id: string;
  from: number;
  until: number;
  title: string;
  lines: string[];
  android: Notification['android'];
};

function stagesOf(meal: NextMeal): Stage[] {
  const title = `${meal.name} ${meal.time}`;
  return [
    {
      id: `${PREFIX}${meal.at}:timer`,
      from: meal.from,
      until: meal.at,
      title,
      lines: [meal.timerCaption],
      android: {
        ongoing: true,
        showTimestamp: true,
        showChronometer: true,
        chronometerDirection: 'down',
        timestamp: meal.at,
      },
    },
    {
      id: `${PREFIX}${meal.at}:foods`,
      from: meal.at,
      until: meal.until,
      title,
      lines: meal.foods.length > 0 ? meal.foods : [meal.foodsCaption],
      android: {},
    },
  ];
}

async function show(
  { from, until, android, ...text }: Stage,
  now: number,
): Promise<void> {
  const notification = notice({
    ...text,
    channel: 'countdown',
    android: {
      ...android,
      autoCancel: false,
      onlyAlertOnce: true,
      visibility: AndroidVisibility.PUBLIC,
      // Counted from when it is shown.
      timeoutAfter: until - Math.max(from, now),
    },
  });
  if (from > now + BOOKING_MS) await book(notification, from);
  else await notifee.displayNotification(notification);
}

function strays(ids: (string | undefined)[], kept: Stage[]): string[] {
  return ids.flatMap(id =>
    id?.startsWith(PREFIX) && !kept.some(stage => stage.id === id) ? id : [],
  );
}

async function replaceWith(meals: NextMeal[]): Promise<void> {
  const now = Date.now();
  const soon = now + BOOKING_MS;
  const stages = meals
    .flatMap(stagesOf)
    .filter(({ from, until }) => until > Math.max(from, soon))
    .slice(0, COUNTDOWN_TRIGGERS);
  const current = stages.filter(({ from }) => from <= soon);
  const coming = stages.filter(({ from }) => from > soon);

  const booked = await notifee.getTriggerNotificationIds();
  const shown = (await notifee.getDisplayedNotifications()).map(({ id }) => id);
  await notifee.cancelTriggerNotifications(strays(booked, coming));
  await notifee.cancelDisplayedNotifications(strays(shown, current));
  await Promise.all(stages.map(stage => show(stage, now)));
}

/** Android's countdown: a silent notification with a timer, then one with the foods. */
export const ongoingCountdown: LiveCountdown = {
  start: (nextMeal, later) => replaceWith([nextMeal, ...later]),
  end: () => replaceWith([]),
  permission: () => permissionFor('countdown'),
};
