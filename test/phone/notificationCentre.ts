import type { Notification, TimestampTrigger } from '@notifee/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

import { dateIn, shiftDate } from '../../core/helpers/calendar.helper';

import { handset } from './handset';

// The numbers of notifee's enums.
const DAYS_BETWEEN: Record<number, number> = { 1: 1, 2: 7 };
const EXACT_ALARM = 3;

type Booking = {
  notification: Notification;
  trigger: TimestampTrigger;
  /** The phone's zone when it was booked. */
  zone: string;
};

function newCentre() {
  return {
    permission: 'granted' as 'granted' | 'denied' | 'unasked',
    exactAlarms: true,
    booked: new Map<string, Booking>(),
    shown: new Map<string, { notification: Notification; at: number }>(),
    /** The one whose tap started the app. */
    tapped: null as Notification | null,
  };
}

/** Stands in for the system behind notifee, with the habits that notifee's source shows. */
export const centre = newCentre();

export function resetCentre() {
  Object.assign(centre, newCentre());
}

/** iOS repeats by the wall clock from the next match, whatever the date. Android adds days of 24 hours. */
export function nextFiring({ trigger, zone }: Booking, after: number): number {
  const days = DAYS_BETWEEN[trigger.repeatFrequency!];
  if (!days) return trigger.timestamp;
  const date = dateIn(zone, trigger.timestamp);
  const time = formatInTimeZone(trigger.timestamp, zone, 'HH:mm');
  for (let day = handset.os === 'ios' ? -14 : 0; ; day += days) {
    const instant =
      handset.os === 'ios'
        ? +fromZonedTime(`${shiftDate(date, day)}T${time}`, handset.timeZone)
        : trigger.timestamp + day * millisecondsInDay;
    if (instant > after) return instant;
  }
}

export function display(notification: Notification) {
  centre.shown.set(notification.id!, { notification, at: Date.now() });
}

export function showing(): Notification[] {
  return [...centre.shown.values()]
    .filter(
      ({ notification, at }) =>
        Date.now() < at + (notification.android?.timeoutAfter ?? Infinity),
    )
    .map(({ notification }) => notification);
}

async function settings() {
  const unasked = handset.os === 'ios' ? -1 : 0;
  return {
    authorizationStatus: { granted: 1, denied: 0, unasked }[centre.permission],
    android: { alarm: Number(centre.exactAlarms) },
  };
}

export const NotifeeApiModule = {
  ANDROID_API_LEVEL: 36,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getNotificationSettings: settings,
  requestPermission: () => {
    if (centre.permission === 'unasked') centre.permission = 'granted';
    return settings();
  },
  isChannelBlocked: async () => false,
  openNotificationSettings: jest.fn(),
  openAlarmPermissionSettings: jest.fn(),
  createTriggerNotification: jest.fn(
    async (notification: Notification, trigger: TimestampTrigger) => {
      if (trigger.alarmManager && !centre.exactAlarms)
        expect(trigger.alarmManager).not.toEqual({ type: EXACT_ALARM });
      const zone = handset.timeZone;
      centre.booked.set(notification.id!, { notification, trigger, zone });
    },
  ),
  displayNotification: async (notification: Notification) =>
    display(notification),
  getTriggerNotifications: async () => [...centre.booked.values()],
  getTriggerNotificationIds: async () => [...centre.booked.keys()],
  getDisplayedNotifications: async () => showing(),
  getInitialNotification: async () =>
    centre.tapped && { notification: centre.tapped },
  cancelTriggerNotification: async (id: string) => centre.booked.delete(id),
  cancelAllNotificationsWithIds: async (ids: string[], kind: number) =>
    ids.forEach(id => (kind === 1 ? centre.shown : centre.booked).delete(id)),
  cancelAllNotifications: async () => {
    centre.booked.clear();
    centre.shown.clear();
  },
};
