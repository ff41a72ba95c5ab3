import { useCallback } from 'react';

import { useServices } from '../context/services';
import type { Permission } from '../types/reminders.type';

import { useSystemAnswer } from './useSystemAnswer';

export type ReminderPermission = {
  /** Null until the system has answered. */
  permission: Permission | null;
  /** Asks if need be. True if reminders can be shown. Call it during the tap. */
  allow: () => Promise<boolean>;
};

/** Follows the notification permission, also when it is changed in system settings. */
export function useReminderPermission(): ReminderPermission {
  const { reminders } = useServices();
  const permission = useSystemAnswer(reminders.permission);

  const allow = useCallback(async () => {
    if (permission === 'granted') return true;
    await reminders.askPermission();
    return (await reminders.permission()) === 'granted';
  }, [permission, reminders]);

  return { permission, allow };
}
