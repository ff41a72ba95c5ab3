import type { Meal, ReminderOffset } from '../../core/schemas/list.schema';

export interface Reminders {
  schedule(meal: Meal, offset: ReminderOffset): Promise<void>;
  cancelAll(): Promise<void>;
  permission(): Promise<'granted' | 'denied' | 'unasked'>;
}

export interface LiveCountdown {
  start(nextMeal: Meal): Promise<void>;
  end(): Promise<void>;
}
