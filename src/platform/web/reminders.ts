import type { Reminders } from '../../types/reminders.type';

export const browserReminders = {} as Reminders;
