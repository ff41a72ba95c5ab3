import { millisecondsInMinute } from 'date-fns/constants';

import { createListeners } from '../../helpers/listeners.helper';
import { firesAt, isDue } from '../../notifications/timing';
import type { Reminder, Reminders } from '../../types/reminders.type';

const PERMISSIONS = {
  default: 'unasked',
  granted: 'granted',
  denied: 'denied',
} as const;

/** Longer than a hidden tab's timers can lag. */
const CLAIM_MS = 5 * millisecondsInMinute;

const held = new Map<string, Reminder>();
const changes = createListeners<string | undefined>();
let worker: Promise<ServiceWorkerRegistration> | undefined;

/** Of several open tabs, the first to take the reminder's lock shows it. */
function show({ meal }: Reminder): void {
  const tag = `${meal.id} ${meal.at}`;
  navigator.locks.request(tag, { ifAvailable: true }, async lock => {
    if (!lock) return;
    const registration = await worker;
    await registration?.showNotification(meal.title, {
      tag,
      body: meal.body,
      icon: '/app/icon-192.png',
      data: { followId: meal.followId },
    });
    await new Promise(resolve => setTimeout(resolve, CLAIM_MS));
  });
}

/** Looks each minute, since a long timer stands still while the computer sleeps. */
function watchClock(): void {
  const now = Date.now();
  for (const [id, reminder] of held) {
    if (firesAt(reminder) > now) continue;
    held.delete(id);
    if (isDue(reminder, now) && Notification.permission === 'granted')
      show(reminder);
    changes.tell(id);
  }
  setTimeout(watchClock, millisecondsInMinute - (now % millisecondsInMinute));
}

export const browserReminders: Reminders = {
  limit: Infinity,
  onlyWhileOpen: true,
  schedule: async (meal, offset) => {
    held.set(meal.id, { meal, offset });
    if (worker) return;
    // A phone's browser shows notifications only through a service worker.
    worker = navigator.serviceWorker.register('/app/reminders/worker.js');
    watchClock();
  },
  scheduled: async () => [...held.values()],
  cancel: async id => void held.delete(id),
  cancelAll: async () => {
    held.clear();
    const shown = await (await worker)?.getNotifications();
    shown?.forEach(notification => notification.close());
  },
  // Safari on an iPhone has notifications only in an app added to the Home Screen.
  permission: async () =>
    'Notification' in window ? PERMISSIONS[Notification.permission] : 'denied',
  askPermission: async () => {
    await Notification.requestPermission();
    changes.tell(undefined);
  },
  onChange: listener => {
    const onFocus = (): unknown => listener();
    window.addEventListener('focus', onFocus);
    const stop = changes.add(listener);
    return () => {
      window.removeEventListener('focus', onFocus);
      stop();
    };
  },
  onTap: listener => {
    const taps = new BroadcastChannel('denk-reminder-taps');
    // The worker has brought one tab to the front.
    taps.onmessage = ({ data }) => document.hidden || listener(data.followId);
    return () => taps.close();
  },
};
