import type { Share, ShareChange } from '../../core/schemas/share.schema';
import type { Backend } from '../types/backend.type';

import { shareChanged, shareReceived } from './follows.slice';
import { askAfresh, ignoreNotShared } from './follows.thunks';
import type { Thunk } from './root';
import { selectUserId } from './session.slice';

export function refreshShare(): Thunk<Promise<void>> {
  return (dispatch, _, { backend }) =>
    dispatch(
      askAfresh(
        () => backend.share.get(),
        share => dispatch(shareReceived(share)),
      ),
    );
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
