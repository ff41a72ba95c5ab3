import type { Reminders } from '../../types/reminders.type';

const PERMISSIONS = {
  default: 'unasked',
  granted: 'granted',
  denied: 'denied',
} as const;

const answers = new EventTarget();

export const browserReminders = {
  // Safari on an iPhone has notifications only in an app added to the Home Screen.
  permission: async () =>
    'Notification' in window ? PERMISSIONS[Notification.permission] : 'denied',
  askPermission: async () => {
    await Notification.requestPermission();
    answers.dispatchEvent(new Event('answer'));
  },
  onPermission: listener => {
    const controller = new AbortController();
    const { signal } = controller;
    answers.addEventListener('answer', listener, { signal });
    window.addEventListener('focus', listener, { signal });
    return () => controller.abort();
  },
} as Reminders;
