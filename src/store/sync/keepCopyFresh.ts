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

/** Follows the account's changes on the server. Each launch starts from the whole copy, which mends any gap. */
export const keepCopyFresh: Task = (store, { backend, device }) => {
  const { dispatch, getState } = store;
  let since = 0;

  function ask(): Asked {
    return {
      askedAt: device.now(),
      heldWhenAsked: Math.max(0, ...revisionsIn(selectConfirmed(getState()))),
    };
  }

  return stopAll([
    keepLive<Update & Asked>(device, {
      watch: listener => {
        const asked = ask();
        return backend.sync.watch(since, {
          ...listener,
          onData: update => listener.onData({ ...asked, ...update }),
        });
      },
      fetch: async () => ({ ...ask(), ...(await backend.sync.fetch(since)) }),
      onData: ({ changes, whole, revision, now, askedAt, heldWhenAsked }) => {
        since = revision;
        dispatch(
          whole
            ? wholeCopyReceived({ copy: changes, heldWhenAsked })
            : changesReceived(changes),
        );
        dispatch(compareClocks(now, askedAt));
      },
      onStatus: listening => dispatch(connectionChanged({ listening })),
    }),
    observe(store, selectToday, today =>
      dispatch(copyPruned({ today, now: selectServerNow(getState()) })),
    ),
  ]);
};
