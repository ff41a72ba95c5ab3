import { millisecondsInHour } from 'date-fns/constants';

import type {
  Follow,
  FollowedView,
  Join,
} from '../../core/schemas/share.schema';
import { codeOf } from '../services/requestError';
import type { Unsubscribe } from '../types/device.type';

import {
  accessLost,
  followJoined,
  followLeft,
  followsReceived,
  selectSharingTurn,
  viewReceived,
  viewVouchedFor,
} from './follows.slice';
import type { Thunk } from './root';
import { selectUserId } from './session.slice';
import { keepLive, type LiveStatus } from './sync/keepLive';

/** For a call whose aim is met if the follow has ended already. */
export function ignoreNotShared(error: unknown): void {
  if (codeOf(error) !== 'notShared') throw error;
}

/** Asks again if sharing changed on this device meanwhile: the first reply could undo that change. */
export function askAfresh<Reply>(
  ask: () => Promise<Reply>,
  onReply: (reply: Reply) => unknown,
): Thunk<Promise<void>> {
  return async (dispatch, getState) => {
    const before = getState();
    const reply = await ask();
    if (selectUserId(getState()) !== selectUserId(before)) return;
    await (selectSharingTurn(getState()) === selectSharingTurn(before)
      ? onReply(reply)
      : dispatch(askAfresh(ask, onReply)));
  };
}

export function refreshView(id: string): Thunk<Promise<void>> {
  return (dispatch, _, { backend, device }) =>
    dispatch(
      askAfresh(
        () => backend.follow.view(id).catch(ignoreNotShared),
        view =>
          dispatch(
            view
              ? viewReceived({ id, view, at: device.now() })
              : accessLost(id),
          ),
      ),
    );
}

export function refreshFollows(): Thunk<Promise<void>> {
  return (dispatch, _, { backend }) =>
    dispatch(
      askAfresh(
        () => backend.follow.list(),
        follows => {
          dispatch(followsReceived(follows));
          const shared = follows.filter(follow => follow.active);
          return Promise.all(shared.map(({ id }) => dispatch(refreshView(id))));
        },
      ),
    );
}

/** Keeps one followed list live until the returned function is called. */
export function watchFollow(
  id: string,
  onStatus: (status: LiveStatus) => void,
): Thunk<Unsubscribe> {
  return (dispatch, _, { backend, device }) =>
    keepLive<FollowedView>(device, {
      watch: listener => backend.follow.watch(id, listener),
      fetch: () => backend.follow.view(id),
      onData: view => dispatch(viewReceived({ id, view, at: device.now() })),
      onStatus: status => {
        if (status === 'forbidden') dispatch(accessLost(id));
        if (status === 'live')
          dispatch(viewVouchedFor({ id, at: device.now() }));
        onStatus(status);
      },
    });
}

const PENDING_KEY = 'pendingJoin';

/** Time enough to reset a password, but not for the device's next user to inherit the code. */
const PENDING_MS = millisecondsInHour;

/** Keeps a code that was entered while signed out, for after sign-in. */
export function holdJoin(join: Join): Thunk<Promise<void>> {
  return (_, __, { device, disk }) =>
    disk.device.write({ [PENDING_KEY]: { join, at: device.now() } });
}

export function heldJoin(): Thunk<Promise<Join | null>> {
  return async (_, __, { device, disk }) => {
    const held = await disk.device.read<{ join: Join; at: number }>(
      PENDING_KEY,
    );
    return held && device.now() < held.at + PENDING_MS ? held.join : null;
  };
}

const UNJUDGED = [null, 'unreachable', 'unavailable', 'internal', 'signedOut'];

export function joinFollow(join: Join): Thunk<Promise<Follow>> {
  return async (dispatch, getState, { backend, disk }) => {
    const userId = selectUserId(getState());
    const release = (): Promise<void> =>
      disk.device.write({ [PENDING_KEY]: null });
    const follow = await backend.follow.join(join).catch(async error => {
      // A code that the server never judged is still worth holding.
      if (!UNJUDGED.includes(codeOf(error))) await release();
      throw error;
    });
    await release();
    if (selectUserId(getState()) === userId) dispatch(followJoined(follow));
    return follow;
  };
}

export function leaveFollow(id: string): Thunk<Promise<void>> {
  return async (dispatch, _, { backend }) => {
    await backend.follow.end(id).catch(ignoreNotShared);
    dispatch(followLeft(id));
  };
}
