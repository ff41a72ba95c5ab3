import escapeHtml from 'escape-html';
import { Platform } from 'react-native';

import { LIGHT } from '../../../constants/theme';

import {
  AlarmType,
  AndroidNotificationSetting,
  AndroidStyle,
  notifee,
  type Notification,
  RepeatFrequency,
  TriggerType,
} from './notifee';

/** Android's channels. NotificationChannels.kt makes them, with names in the phone's language. */
export type Channel = 'meals' | 'countdown';

type Notice = Pick<Notification, 'data' | 'android'> & {
  id: string;
  channel: Channel;
  title: string;
  lines: string[];
};

/** Android reads a notification's text as HTML. */
function asText(lines: string[]): string {
  return Platform.OS === 'android'
    ? lines.map(escapeHtml).join('<br>')
    : lines.join('\n');
}

export function notice({
  channel,
  title,
  lines,
  android,
  ...rest
}: Notice): Notification {
  const body = asText(lines);
  return {
    ...rest,
    title: asText([title]),
    body,
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      color: LIGHT.fill,
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: body },
      ...android,
    },
    ios: { sound: 'default' },
  };
}

export async function exactAlarmsAllowed(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

/** Has the system show a notification at an instant. */
export async function book(
  notification: Notification,
  timestamp: number,
  repeatFrequency = RepeatFrequency.NONE,
): Promise<void> {
  // Asked for an exact alarm that is not allowed, the library books nothing and says nothing.
  const type = (await exactAlarmsAllowed())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(
    { ...notification, data: { ...notification.data, booked: 'true' } },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      repeatFrequency,
      alarmManager: { type },
    },
  );
}
