import pLimit from 'p-limit';
import { AppState, Platform } from 'react-native';

import { createListeners } from '../../../helpers/listeners.helper';
import type { Reminders } from '../../../types/reminders.type';

import { type Event, EventType, notifee, type Notification } from './notifee';

export const changes = createListeners<string | undefined>();
const taps = createListeners<string | null>();
let unheard: Notification | undefined;

async function tap(notification: Notification | undefined): Promise<void> {
  if (!notification) return;
  const followId = notification.data?.followId;
  unheard = notification;
  if (await taps.tell(followId ? String(followId) : null)) unheard = undefined;
}

export const onTap: Reminders['onTap'] = listener => {
  const stop = taps.add(listener);
  tap(unheard);
  // iOS reports the tap that started the app as an event like any other.
  if (Platform.OS === 'android')
    notifee.getInitialNotification().then(first => tap(first?.notification));
  return stop;
};

/** Runs some work with the app's store open and listening to `changes`. */
export type WhileAwake = (work: () => Promise<unknown>) => Promise<void>;

/** Call it once, as the bundle loads: Android starts the bundle with no screen to report a delivery. */
export function listenToNotifications(whileAwake: WhileAwake): void {
  const inTurn = pLimit(1);

  async function onEvent({ type, detail }: Event): Promise<void> {
    const { notification } = detail;
    if (type === EventType.PRESS) return tap(notification);
    // One that Denk showed itself is no news, and answering it would show it again.
    if (type !== EventType.DELIVERED || !notification?.data?.booked) return;

    const report = (): Promise<boolean> => changes.tell(notification.id);
    await inTurn(async () => {
      if (!(await report())) await whileAwake(report);
    });
  }

  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  AppState.addEventListener('change', state => {
    // iOS is "inactive" on its way out: the last moment to start a Live Activity.
    if (state !== 'background') changes.tell(undefined);
  });
}
