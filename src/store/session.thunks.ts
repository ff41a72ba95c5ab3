import type { SignIn, User } from '../../core/schemas/account.schema';
import { loadLocalCopy } from '../storage/localCopy';

import type { Thunk } from './root';
import {
  accountClosed,
  accountOpened,
  selectExpiredUser,
  selectUserId,
} from './session.slice';
import { tellTabs } from './tabMessages';

const USER_KEY = 'user';

/** The keys of an account's shelf that the server could not give back. */
const ONLY_HERE = /^(queue|refused|draft)\b/;

/** Opens the account that the device's storage names, or none: at launch, and when another tab changes it. */
export function openStoredAccount(): Thunk<Promise<void>> {
  return async (dispatch, getState, { backend, disk, tokens }) => {
    const user = await disk.device.read<User>(USER_KEY);
    if (user?.id === selectUserId(getState())) return;
    backend.actFor(null);
    if (selectUserId(getState())) dispatch(accountClosed({ expired: false }));
    if (!user) return;

    const copy = await loadLocalCopy(disk.account(user.id));
    backend.actFor({
      token: () => tokens.read(user.id),
      onExpired: () => dispatch(closeAccount(user.id, { expired: true })),
    });
    dispatch(accountOpened({ user, copy }));
  };
}

export function completeSignIn({
  accessToken,
  user,
}: SignIn): Thunk<Promise<void>> {
  return async (dispatch, _, { disk, tabs, tokens }) => {
    await tokens.write(user.id, accessToken);
    await disk.device.write({ [USER_KEY]: user });
    await dispatch(openStoredAccount());
    tellTabs(tabs, { about: 'opened' });
  };
}

/** An expired sign-in only hides the account: its queue waits for that account's next one. */
type Closing = { expired: boolean };

/** Each tab wipes for itself, since it may have written after the first one's wipe. */
export function dropAccount(
  userId: string,
  { expired }: Closing,
): Thunk<Promise<void>> {
  return (dispatch, getState, { backend, disk }) => {
    // The 401 that follows a sign-out or a deletion can outrun the news of it.
    const wasOutrun = !expired && selectExpiredUser(getState())?.id === userId;
    if (selectUserId(getState()) === userId || wasOutrun) {
      backend.actFor(null);
      dispatch(accountClosed({ expired }));
    }
    return disk.account(userId).wipe(expired ? ONLY_HERE : undefined);
  };
}

/** Signs the account out in every tab, even if the device refuses the wipe. */
export function closeAccount(
  userId: string,
  closing: Closing,
): Thunk<Promise<void>> {
  return async (dispatch, _, { disk, tabs, tokens }) => {
    try {
      await dispatch(dropAccount(userId, closing));
    } finally {
      // Another tab may have signed someone else in by now.
      if ((await disk.device.read<User>(USER_KEY))?.id === userId)
        await Promise.all([
          disk.device.write({ [USER_KEY]: null }),
          tokens.clear(),
        ]);
      tellTabs(tabs, { about: 'closed', userId, ...closing });
    }
  };
}

export function signOut(): Thunk<Promise<void>> {
  return async (dispatch, getState, { backend }) => {
    const userId = selectUserId(getState());
    if (!userId) return;
    // Offline, the token cannot be revoked; it is erased here and expires unused.
    backend.account.logout().catch(() => undefined);
    await dispatch(closeAccount(userId, { expired: false }));
  };
}

export function deleteAccount(userId: string): Thunk<Promise<void>> {
  return async (dispatch, _, { backend }) => {
    await backend.account.delete();
    await dispatch(closeAccount(userId, { expired: false }));
  };
}
