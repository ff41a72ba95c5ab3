import type { SignIn, User } from '../../core/schemas/account.schema';
import { loadLocalCopy } from '../storage/localCopy';

import type { Thunk } from './root';
import { accountClosed, accountOpened, selectUserId } from './session.slice';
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
    tellTabs(tabs, { about: 'session' });
  };
}

/** An expired sign-in only hides the account: its queue waits for that account's next one. */
function closeAccount(
  userId: string,
  { expired }: { expired: boolean },
): Thunk<Promise<void>> {
  return async (dispatch, getState, { backend, disk, tabs, tokens }) => {
    if (selectUserId(getState()) !== userId) return;
    dispatch(accountClosed({ expired }));
    await disk.account(userId).wipe(expired ? ONLY_HERE : undefined);
    backend.actFor(null);
    await disk.device.write({ [USER_KEY]: null });
    tellTabs(tabs, { about: 'session' });
    await tokens.clear();
  };
}

/** Signs out and leaves nothing of the account on the device, unsent edits included. */
export function forgetAccount(): Thunk<Promise<void>> {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (userId) await dispatch(closeAccount(userId, { expired: false }));
  };
}

export function signOut(): Thunk<Promise<void>> {
  return (dispatch, _, { backend }) => {
    // Offline, the token cannot be revoked; it is erased here and expires unused.
    backend.account.logout().catch(() => undefined);
    return dispatch(forgetAccount());
  };
}
