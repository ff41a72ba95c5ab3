import type { Action } from '@reduxjs/toolkit';

import {
  loadDraft,
  saveDraftChanges,
  saveWholeDraft,
} from '../../storage/draftCopy';
import type { Shelf } from '../../storage/shelf';
import { connectionChanged, selectDiskFailed } from '../connection.slice';
import { observe, stopAll } from '../observe';
import type { RootState, Task } from '../root';
import { selectUserId } from '../session.slice';

import {
  draftChanged,
  selectDraft,
  selectTyped,
  type Typed,
  typedRestored,
} from './draft.slice';

const TYPING_PAUSE_MS = 400;
const TYPED_KEY = 'draft/typed';

type Kept<Value> = {
  select: (state: RootState) => Value | null | undefined;
  restored: (stored: Value | null) => Action;
  load: (shelf: Shelf) => Promise<Value | null>;
  save: (shelf: Shelf, value: Value | null) => Promise<void>;
  /** For a value too large to write on each keystroke: the whole then waits for a pause. Null where it cannot. */
  saveChanges?: (
    shelf: Shelf,
    whole: Value,
    value: Value,
  ) => Promise<void> | null;
};

/** Reads a value from the account's shelf, and writes each change of it back at once. */
function keep<Value>(kept: Kept<Value>): Task {
  return (store, { disk }) => {
    const userId = selectUserId(store.getState()) ?? '';
    const shelf = disk.account(userId);
    const isOpen = (): boolean => selectUserId(store.getState()) === userId;
    let latest = kept.select(store.getState());
    let whole: Value | null = null;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function report(writing: Promise<void>): Promise<void> {
      const diskFailed = await writing.then(
        () => false,
        () => true,
      );
      if (diskFailed !== selectDiskFailed(store.getState()))
        store.dispatch(connectionChanged({ diskFailed }));
    }

    function saveWhole(): void {
      whole = latest ?? null;
      report(kept.save(shelf, whole));
    }

    kept
      .load(shelf)
      .catch(() => null)
      .then(stored => {
        if (!isOpen()) return;
        latest = stored;
        store.dispatch(kept.restored(stored));
      });

    return stopAll([
      observe(store, kept.select, value => {
        if (!isOpen() || value === latest) return;
        latest = value;
        clearTimeout(timer);
        const writing =
          whole && value && kept.saveChanges?.(shelf, whole, value);
        if (!writing) return saveWhole();
        report(writing);
        timer = setTimeout(saveWhole, TYPING_PAUSE_MS);
      }),
      () => clearTimeout(timer),
    ]);
  };
}

const TASKS = [
  keep({
    select: selectDraft,
    restored: draftChanged,
    load: loadDraft,
    save: saveWholeDraft,
    saveChanges: saveDraftChanges,
  }),
  keep<Typed>({
    select: selectTyped,
    restored: typedRestored,
    load: shelf => shelf.read(TYPED_KEY),
    save: (shelf, typed) => shelf.write({ [TYPED_KEY]: typed }),
  }),
];

/** An unsaved list outlives a restart: in Review, and on the way there. */
export const keepDraft: Task = (store, tools) =>
  stopAll(TASKS.map(task => task(store, tools)));
