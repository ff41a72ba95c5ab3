import type { Update } from '../../../core/schemas/copy.schema';
import { selectToday } from '../clock.slice';
import { connectionChanged } from '../connection.slice';
import {
  changesReceived,
  copyPruned,
  revisionsIn,
  selectConfirmed,
  wholeCopyReceived,
} from '../copy.slice';
import { observe, stopAll } from '../observe';
import type { Task } from '../root';
import { selectServerNow } from '../selectors';

import { compareClocks } from './compareClocks';
import { keepLive } from './keepLive';

type Asked = { askedAt: number; heldWhenAsked: number };

/** Follows the account's changes on the server. It starts from the whole copy, which mends any gap. */
const keepListening: Task = (store, { backend, device }) => {
  const { dispatch, getState } = store;
  let since = 0;

  function ask(): Asked {
    return {
      askedAt: device.now(),
      heldWhenAsked: Math.max(0, ...revisionsIn(selectConfirmed(getState()))),
    };
  }

  return keepLive<Update & Asked>(device, {
    watch: listener => {
      const asked = ask();
      return backend.sync.watch(since, {
        ...listener,
        onData: update => listener.onData({ ...asked, ...update }),
      });
    },
    fetch: async () => ({ ...ask(), ...(await backend.sync.fetch(since)) }),
    onData: ({ changes, whole, revision, now, askedAt, heldWhenAsked }) => {
      // A change of sharing raises the account's revision, and that of no document.
      if (!whole && revision > Math.max(since, ...revisionsIn(changes)))
        dispatch(connectionChanged({ sharingRevision: revision }));
      since = revision;
      dispatch(
        whole
          ? wholeCopyReceived({ copy: changes, heldWhenAsked })
          : changesReceived(changes),
      );
      dispatch(compareClocks(now, askedAt));
    },
    onStatus: listening => dispatch(connectionChanged({ listening })),
  });
};

export const keepCopyFresh: Task = (store, tools) => {
  let stopListening = keepListening(store, tools);
  let prunedOn = '';

  return stopAll([
    observe(store, selectToday, today => {
      const wasAhead = prunedOn > today;
      prunedOn = today;
      const now = selectServerNow(store.getState());
      store.dispatch(copyPruned({ today, now }));
      if (!wasAhead) return;
      // A clock that ran ahead has pruned days that are wanted again.
      stopListening();
      stopListening = keepListening(store, tools);
    }),
    () => stopListening(),
  ]);
};
