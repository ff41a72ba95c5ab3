import { selectTimeZone } from '../clock.slice';
import { selectListening } from '../connection.slice';
import { submitEdit } from '../edit.thunks';
import { observe, stopAll } from '../observe';
import type { Task } from '../root';
import { selectCopy } from '../selectors';

/**
 * Gives the account the zone of the device last opened, so that followers see
 * the owner's day. Another device's change is not answered, or two would never agree.
 */
export const keepTimeZone: Task = store => {
  function report(): void {
    const state = store.getState();
    const timeZone = selectTimeZone(state);
    const { profile } = selectCopy(state);
    if (
      selectListening(state) === 'live' &&
      profile &&
      profile.timeZone !== timeZone
    ) {
      store.dispatch(
        submitEdit({ kind: 'changeProfile', fields: { timeZone } }),
      );
    }
  }

  return stopAll([
    observe(store, selectListening, report),
    observe(store, selectTimeZone, report),
  ]);
};
