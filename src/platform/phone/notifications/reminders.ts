import { Linking, Platform } from 'react-native';

import { firesAt } from '../../../notifications/timing';
import type { Reminder, Reminders } from '../../../types/reminders.type';

import { changes, onTap } from './events';
import { book, exactAlarmsAllowed, notice } from './notices';
import { notifee, RepeatFrequency } from './notifee';
import { COUNTDOWN_TRIGGERS } from './ongoingCountdown';
import { askPermission, permissionFor } from './permission';

const FREQUENCIES = {
  daily: RepeatFrequency.DAILY,
  weekly: RepeatFrequency.WEEKLY,
  never: RepeatFrequency.NONE,
};

const SYSTEM: Pick<Reminders, 'limit' | 'openSettings' | 'exactAlarms'> =
  Platform.OS === 'ios'
    ? { limit: 64, openSettings: () => Linking.openSettings() }
    : {
        limit: 50 - COUNTDOWN_TRIGGERS,
        openSettings: () => notifee.openNotificationSettings(),
        exactAlarms: {
          allowed: exactAlarmsAllowed,
          offer: () => notifee.openAlarmPermissionSettings(),
        },
      };

export const phoneReminders: Reminders = {
  ...SYSTEM,
  onlyWhileOpen: false,
  schedule: (meal, offset) => {
    const { id, title, body, followId, repeat } = meal;
    const data = {
      followId: followId ?? '',
      reminderV1: JSON.stringify({ meal, offset }),
    };
    return book(
      notice({ id, channel: 'meals', title, lines: [body], data }),
      firesAt({ meal, offset }),
      FREQUENCIES[repeat],
    );
  },
  scheduled: async () =>
    (await notifee.getTriggerNotifications()).flatMap(
      ({ notification: { data } }): Reminder[] =>
        data?.reminderV1 ? [JSON.parse(String(data.reminderV1))] : [],
    ),
  cancel: id => notifee.cancelTriggerNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
  permission: () => permissionFor('meals'),
  askPermission: async () => {
    await askPermission();
    changes.tell(undefined);
  },
  onChange: changes.add,
  onTap,
};
