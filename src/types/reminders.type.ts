import type { ReminderOffset } from '../../core/schemas/list.schema';

import type { Unsubscribe } from './device.type';

export type Permission = 'granted' | 'denied' | 'unasked';

/** A meal as its reminder tells of it. */
export type RemindedMeal = {
  /** Scheduling it again replaces the reminder. */
  id: string;
  /** The meal's next instant. */
  at: number;
  /** By the device's wall clock. */
  repeat: 'daily' | 'weekly' | 'never';
  title: string;
  body: string;
  /** Null for one's own list. */
  followId: string | null;
};

export type Reminder = { meal: RemindedMeal; offset: ReminderOffset };

export interface Reminders {
  schedule(meal: RemindedMeal, offset: ReminderOffset): Promise<void>;
  cancelAll(): Promise<void>;
  permission(): Promise<Permission>;
  /** Shows the system's question, if it still has one to ask. */
  askPermission(): Promise<void>;
  /** Called when the permission may have changed. */
  onPermission(listener: () => void): Unsubscribe;
  /** Missing in a browser, which lets no page open its settings. */
  openSettings?(): Promise<void>;
}

/** A meal as the lock screen shows it: a timer after `from`, then its foods from `at` to `until`. */
export type NextMeal = {
  from: number;
  at: number;
  until: number;
};

export interface LiveCountdown {
  start(nextMeal: NextMeal): Promise<void>;
  end(): Promise<void>;
}
