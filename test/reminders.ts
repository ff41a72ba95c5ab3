import { createListeners } from '../src/helpers/listeners.helper';
import type {
  LiveCountdown,
  Reminder,
  Reminders,
} from '../src/types/reminders.type';

/** Shows nothing, and records each call that would change the system. */
export function recordingReminders() {
  const held = new Map<string, Reminder>();
  const calls: string[] = [];
  const changes = createListeners<string | undefined>();
  const reminders: Reminders = {
    limit: 64,
    onlyWhileOpen: false,
    schedule: async (meal, offset) => {
      calls.push(`schedule ${meal.id}`);
      held.set(meal.id, { meal, offset });
    },
    scheduled: async () => [...held.values()],
    cancel: async id => {
      calls.push(`cancel ${id}`);
      held.delete(id);
    },
    cancelAll: async () => {
      calls.push('cancelAll');
      held.clear();
    },
    permission: async () => 'granted',
    askPermission: async () => undefined,
    onChange: changes.add,
    onTap: () => () => undefined,
  };
  return { reminders, held, calls, announce: changes.tell };
}

export const noCountdown: LiveCountdown = {
  start: async () => undefined,
  end: async () => undefined,
  permission: async () => 'granted',
};
