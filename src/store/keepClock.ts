import { millisecondsInMinute } from 'date-fns/constants';

import { clockRead } from './clock.slice';
import { stopAll } from './observe';
import type { Task } from './root';

/** Reads the clock on each minute, and on resume, since timers sleep in the background. */
export const keepClock: Task = (store, { device }) => {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function read(): void {
    const now = device.now();
    store.dispatch(clockRead({ now, timeZone: device.timeZone() }));
    clearTimeout(timer);
    timer = setTimeout(
      read,
      millisecondsInMinute - (now % millisecondsInMinute),
    );
  }

  read();
  return stopAll([device.onVisibility(read), () => clearTimeout(timer)]);
};
