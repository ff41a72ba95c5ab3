import type { ReminderOffset } from '../../core/schemas/list.schema';

import type { Unsubscribe } from './device.type';

export type Permission = 'granted' | 'denied' | 'unasked';

/** A meal as its reminder tells of it. */
export type RemindedMeal = {
  /** Scheduling it again replaces the reminder. */
  id: string;
  /** The meal's next instant. */
  at: number;
  repeat: 'daily' | 'weekly' | 'never';
  /** iOS repeats by the wall clock, so a reminder booked in another zone is out of date. */
  deviceZone: string;
  title: string;
  body: string;
  /** Null for one's own list. */
  followId: string | null;
};

export type Reminder = { meal: RemindedMeal; offset: ReminderOffset };

export interface Reminders {
  /** How many the system holds at once. */
  limit: number;
  /** True in a browser. */
  onlyWhileOpen: boolean;
  schedule(meal: RemindedMeal, offset: ReminderOffset): Promise<void>;
  /** Each as it was last scheduled. */
  scheduled(): Promise<Reminder[]>;
  cancel(id: string): Promise<void>;
  /** Also takes away those already shown. */
  cancelAll(): Promise<void>;
  permission(): Promise<Permission>;
  /** Shows the system's question, if it still has one to ask. */
  askPermission(): Promise<void>;
  /** Called when a permission may have changed, and with its id when a notification has come. */
  onChange(listener: (deliveredId?: string) => unknown): Unsubscribe;
  /** A tap that started the app is kept for the first listener. */
  onTap(listener: (followId: string | null) => void): Unsubscribe;
  /** Missing in a browser, which lets no page open its settings. */
  openSettings?(): Promise<void>;
  /** Android only: unless the user allows them, reminders can be an hour late. */
  exactAlarms?: { allowed(): Promise<boolean>; offer(): Promise<void> };
}

/** A meal as the lock screen shows it: a timer after `from`, then its foods from `at` to `until`. */
export type NextMeal = {
  from: number;
  at: number;
  until: number;
  name: string;
  /** "HH:mm" */
  time: string;
  timerCaption: string;
  foodsCaption: string;
  foods: string[];
};

export interface LiveCountdown {
  /** Replaces whatever is showing. A meal whose `from` is still ahead is booked, where the system can. */
  start(nextMeal: NextMeal, later: NextMeal[]): Promise<void>;
  end(): Promise<void>;
  permission(): Promise<Permission>;
}
