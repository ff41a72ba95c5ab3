import type { Action } from '@reduxjs/toolkit';

import { connectionChanged } from '../connection.slice';
import { observe, stopAll } from '../observe';
import type { RootState, Task } from '../root';
import { selectUserId } from '../session.slice';

import {
  draftChanged,
  selectDraft,
  selectTyped,
  typedRestored,
} from './draft.slice';

const TYPING_PAUSE_MS = 400;

type Kept<Value> = {
  key: string;
  select: (state: RootState) => Value | null | undefined;
  restored: (stored: Value | null) => Action;
  /** For a value too large to write on each keystroke. */
  waitsForPause?: (value: Value) => boolean;
};

/** Reads a value from the account's shelf, and writes it back as it changes. */
function keep<Value>({
  key,
  select,
  restored,
  waitsForPause,
}: Kept<Value>): Task {
  return (store, { device, disk }) => {
    const userId = selectUserId(store.getState()) ?? '';
    const shelf = disk.account(userId);
    const isOpen = (): boolean => selectUserId(store.getState()) === userId;
    let written = select(store.getState());
    let latest = written;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function write(): void {
      clearTimeout(timer);
      if (latest === written) return;
      written = latest;
      shelf
        .write({ [key]: latest })
        .catch(() => store.dispatch(connectionChanged({ diskFailed: true })));
    }

    shelf
      .read<Value>(key)
      .catch(() => null)
      .then(stored => {
        if (!isOpen()) return;
        written = stored;
        store.dispatch(restored(stored));
      });

    return stopAll([
      observe(store, select, value => {
        if (!isOpen()) return;
        latest = value;
        clearTimeout(timer);
        if (value && waitsForPause?.(value))
          timer = setTimeout(write, TYPING_PAUSE_MS);
        else write();
      }),
      device.onVisibility(write),
      // An expired sign-in keeps the value; signing out wipes the shelf after this write.
      write,
    ]);
  };
}

const TASKS = [
  keep({
    key: 'draft',
    select: selectDraft,
    restored: draftChanged,
    waitsForPause: draft => draft.touched,
  }),
  keep({
    key: 'draft/typed',
    select: selectTyped,
    restored: typedRestored,
  }),
];

/** An unsaved list outlives a restart: in Review, and on the way there. */
export const keepDraft: Task = (store, tools) =>
  stopAll(TASKS.map(task => task(store, tools)));
