import { Platform } from 'react-native';

import type { Permission } from '../../../types/reminders.type';
import { phoneStorage } from '../storage';

import type { Channel } from './notices';
import { AuthorizationStatus, notifee } from './notifee';

/** Android reports "never asked" as denied, so Denk remembers that the question is settled. */
const SETTLED_KEY = 'phone/notificationsSettled';

export async function permissionFor(channel: Channel): Promise<Permission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED)
    return 'unasked';

  const settled =
    Platform.OS === 'ios' || (await phoneStorage.getItem(SETTLED_KEY));
  if (authorizationStatus === AuthorizationStatus.DENIED)
    return settled ? 'denied' : 'unasked';

  if (!settled) await phoneStorage.setItem(SETTLED_KEY, 'true');
  return (await notifee.isChannelBlocked(channel)) ? 'denied' : 'granted';
}

export async function askPermission(): Promise<void> {
  await notifee.requestPermission({ badge: false, carPlay: false });
  await phoneStorage.setItem(SETTLED_KEY, 'true');
}
