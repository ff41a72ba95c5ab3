import type { Share, ShareChange } from '../../core/schemas/share.schema';
import type { Backend } from '../types/backend.type';
import type { Unsubscribe } from '../types/device.type';

import { shareChanged, shareReceived } from './follows.slice';
import { askAfresh, ignoreNotShared } from './follows.thunks';
import type { Thunk } from './root';
import { selectUserId } from './session.slice';

/** The owner is often watching for someone beside them to join. */
const POLL_MS = 4000;

/** Keeps the code and the followers fresh until the returned function is called. */
export function watchShare(
  onReached: (reached: boolean) => void,
): Thunk<Unsubscribe> {
  return (dispatch, _, { backend }) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let stopped = false;

    async function poll(): Promise<void> {
      const reached = await dispatch(
        askAfresh(
          () => backend.share.get(),
          share => dispatch(shareReceived(share)),
        ),
      ).then(
        () => true,
        () => false,
      );
      if (stopped) return;
      onReached(reached);
      timer = setTimeout(poll, POLL_MS);
    }

    poll();
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  };
}

/** These are never queued: an owner must not believe that access has ended while it has not. */
function changeBy(
  call: (backend: Backend) => Promise<Share | null>,
): Thunk<Promise<void>> {
  return async (dispatch, getState, { backend }) => {
    const userId = selectUserId(getState());
    const share = await call(backend);
    if (selectUserId(getState()) === userId) dispatch(shareChanged(share));
  };
}

export function changeShare(change: ShareChange): Thunk<Promise<void>> {
  return changeBy(({ share }) => share.change(change));
}

export function renewCode(): Thunk<Promise<void>> {
  return changeBy(({ share }) => share.renew());
}

export function removeFollower(followId: string): Thunk<Promise<void>> {
  return changeBy(async ({ follow, share }) => {
    await follow.end(followId).catch(ignoreNotShared);
    // Removing renews the code, so the one held is dead even if the new one cannot be fetched.
    return share.get().catch(() => null);
  });
}
