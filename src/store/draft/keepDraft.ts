import type { Draft } from '../../types/draft.type';
import { connectionChanged } from '../connection.slice';
import { observe, stopAll } from '../observe';
import type { Task } from '../root';
import { selectUserId } from '../session.slice';

import { draftChanged, selectDraft } from './draft.slice';

const DRAFT_KEY = 'draft';
const TYPING_PAUSE_MS = 400;

/** Reads the account's draft from the device, and writes it back whenever typing pauses. */
export const keepDraft: Task = (store, { device, disk }) => {
  const userId = selectUserId(store.getState()) ?? '';
  const shelf = disk.account(userId);
  const isOpen = (): boolean => selectUserId(store.getState()) === userId;
  let written: Draft | null | undefined;
  let latest: Draft | null | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function write(): void {
    clearTimeout(timer);
    if (latest === written) return;
    written = latest;
    shelf
      .write({ [DRAFT_KEY]: latest })
      .catch(() => store.dispatch(connectionChanged({ diskFailed: true })));
  }

  shelf
    .read<Draft>(DRAFT_KEY)
    .catch(() => null)
    .then(stored => {
      if (!isOpen()) return;
      written = stored;
      store.dispatch(draftChanged(stored));
    });

  return stopAll([
    observe(store, selectDraft, draft => {
      if (!isOpen()) return;
      latest = draft;
      clearTimeout(timer);
      if (draft?.touched) timer = setTimeout(write, TYPING_PAUSE_MS);
      else write();
    }),
    device.onVisibility(write),
    // An expired sign-in keeps the draft; signing out wipes the shelf after this write.
    write,
  ]);
};
