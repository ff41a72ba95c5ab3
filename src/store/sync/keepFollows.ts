import { EMPTY_SHARING_COPY, loadSharingCopy } from '../../storage/sharingCopy';
import type { Unsubscribe } from '../../types/device.type';
import { selectSharingRevision } from '../connection.slice';
import {
  followsLoaded,
  notifySent,
  selectFollowedLists,
  selectUnsentFollow,
} from '../follows.slice';
import { ignoreNotShared, refreshFollows } from '../follows.thunks';
import { observe, stopAll } from '../observe';
import { alreadyStored } from '../persist';
import type { Task } from '../root';
import { selectUserId } from '../session.slice';

import { retryDelay } from './retry';

/** Only the list on screen has a stream, but the others' reminders must follow their owners too. */
const REFRESH_MS = 60_000;

/** Sends reminder toggles, then fetches every followed list: at launch, on resume, on reconnecting and when sharing changes. */
const keepInStep: Task = (store, { backend, device }) => {
  const { dispatch, getState } = store;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastRound = Promise.resolve();
  let isRoundWaiting = false;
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
    if (isRoundWaiting) return;
    isRoundWaiting = true;
    lastRound = lastRound.then(async () => {
      isRoundWaiting = false;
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

  return stopAll([
    observe(store, selectSharingRevision, catchUp),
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
  let stopTask: Unsubscribe | undefined;

  loadSharingCopy(shelf)
    // The server holds all of it, so an unreadable copy is only fetched again.
    .catch(() => EMPTY_SHARING_COPY)
    .then(stored => {
      if (stopped) return;
      store.dispatch(alreadyStored(followsLoaded(stored)));
      stopTask = keepInStep(store, tools);
    });

  return () => {
    stopped = true;
    stopTask?.();
  };
};
