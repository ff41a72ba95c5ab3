import type { Middleware, UnknownAction } from '@reduxjs/toolkit';

import { saveLocalCopy } from '../storage/localCopy';
import { saveSharingCopy } from '../storage/sharingCopy';

import { connectionChanged } from './connection.slice';
import { copySlice } from './copy.slice';
import { followsSlice } from './follows.slice';
import { PREFERENCES_KEY, preferencesSlice } from './preferences.slice';
import type { RootState, Tools } from './root';
import { selectUserId } from './session.slice';
import { tellTabs } from './tabMessages';

/** Marks an action whose change came from storage, or was put there by another tab. */
export function alreadyStored(action: UnknownAction): UnknownAction {
  return { ...action, stored: true };
}

/** Writes each change of the copy, the follows or the preferences to the device, then tells the other tabs. */
export function persist({ disk, tabs }: Tools): Middleware<object, RootState> {
  function save(
    { type }: UnknownAction,
    before: RootState,
    after: RootState,
  ): Promise<void> | undefined {
    const userId = selectUserId(after);
    if (type.startsWith(`${preferencesSlice.name}/`)) {
      return disk.device.write({ [PREFERENCES_KEY]: after.preferences });
    }
    if (!userId) return undefined;
    if (type.startsWith(`${copySlice.name}/`))
      return saveLocalCopy(disk.account(userId), before.copy, after.copy);
    return type.startsWith(`${followsSlice.name}/`) && before.follows.loaded
      ? saveSharingCopy(disk.account(userId), before.follows, after.follows)
      : undefined;
  }

  return ({ dispatch, getState }) =>
    next =>
    dispatched => {
      const action = dispatched as UnknownAction;
      const before = getState();
      const result = next(action);
      const saving = action.stored
        ? undefined
        : save(action, before, getState());
      saving
        ?.then(
          () => false,
          () => true,
        )
        .then(diskFailed => {
          dispatch(connectionChanged({ diskFailed }));
          tellTabs(tabs, {
            about: 'action',
            action,
            userId: selectUserId(before),
          });
        });
      return result;
    };
}
