import type { Thunk } from './root';
import { accountClosed } from './session.slice';
import { forgetAccount } from './session.thunks';

export function deleteAccount(userId: string): Thunk<Promise<void>> {
  return async (dispatch, _, { backend, disk }) => {
    await backend.account.delete();
    await dispatch(forgetAccount());
    // The stream's 401 can outrun the reply, and that alone keeps unsent work for a next sign-in.
    dispatch(accountClosed({ expired: false }));
    await disk.account(userId).wipe();
  };
}
