import {
  EMPTY_SHARING_COPY,
  loadSharingCopy,
  saveSharingCopy,
} from '../../storage/sharingCopy';
import type { Unsubscribe } from '../../types/device.type';
import { connectionChanged } from '../connection.slice';
import {
  followsLoaded,
  followsSlice,
  notifySent,
  selectFollowedLists,
  selectUnsentFollow,
} from '../follows.slice';
import { ignoreNotShared, refreshFollows } from '../follows.thunks';
import { observe, stopAll } from '../observe';
import type { Task } from '../root';
import { selectUserId } from '../session.slice';

import { retryDelay } from './retry';

/** Only the list on screen has a stream, but the others' reminders must follow their owners too. */
const REFRESH_MS = 60_000;

const keepStored: Task = (store, { disk }) => {
  const shelf = disk.account(selectUserId(store.getState()) ?? '');
  let stored = followsSlice.selectSlice(store.getState());
  return observe(store, followsSlice.selectSlice, follows => {
    // Closing the account empties the slice, which is no reason to write.
    if (follows === stored || !follows.loaded) return;
    saveSharingCopy(shelf, stored, follows).catch(() =>
      store.dispatch(connectionChanged({ diskFailed: true })),
    );
    stored = follows;
  });
};

/** Sends reminder toggles, then fetches every followed list: at launch, on resume and on reconnecting. */
const keepInStep: Task = (store, { backend, device }) => {
  const { dispatch, getState } = store;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastRound = Promise.resolve();
  let failures = 0;
  let stopped = false;

  async function exchange(): Promise<void> {
    if (stopped) return;
    const unsent = selectUnsentFollow(getState());
    if (!unsent) return dispatch(refreshFollows());
    await backend.follow
      .setNotify(unsent.id, unsent.notify)
      .catch(ignoreNotShared);
    if (!stopped) dispatch(notifySent(unsent));
    return exchange();
  }

  function catchUp(): void {
    lastRound = lastRound.then(async () => {
      clearTimeout(timer);
      failures = await exchange().then(
        () => 0,
        () => failures + 1,
      );
      if (stopped) return;
      if (failures > 0) timer = setTimeout(catchUp, retryDelay(failures - 1));
      else if (selectFollowedLists(getState()).length > 0)
        timer = setTimeout(catchUp, REFRESH_MS);
    });
  }

  catchUp();
  return stopAll([
    observe(store, selectUnsentFollow, unsent => unsent && catchUp()),
    device.onVisibility(visible => visible && catchUp()),
    device.onNetwork(connected => connected && catchUp()),
    () => {
      stopped = true;
      clearTimeout(timer);
    },
  ]);
};

export const keepFollows: Task = (store, tools) => {
  const shelf = tools.disk.account(selectUserId(store.getState()) ?? '');
  let stopped = false;
  let stopTasks: Unsubscribe | undefined;

  loadSharingCopy(shelf)
    // The server holds all of it, so an unreadable copy is only fetched again.
    .catch(() => EMPTY_SHARING_COPY)
    .then(stored => {
      if (stopped) return;
      store.dispatch(followsLoaded(stored));
      stopTasks = stopAll([keepStored(store, tools), keepInStep(store, tools)]);
    });

  return () => {
    stopped = true;
    stopTasks?.();
  };
};
