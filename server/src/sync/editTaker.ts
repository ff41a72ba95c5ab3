import { settleEdits } from '../../../core/edits/settle';
import type { Edit, EditReply } from '../../../core/schemas/edit.schema';
import type { Backing } from '../backing';

import type { Scope } from './syncStore';

/** Resolves once the edits are stored, or to null if the account is gone. */
type TakeEdits = (ownerId: string, edits: Edit[]) => Promise<EditReply | null>;

function distinct(values: string[]): string[] {
  return [...new Set(values)];
}

function scopeOf(edits: Edit[]): Scope {
  const dates = distinct(
    edits.flatMap(edit => ('date' in edit ? [edit.date] : [])),
  );
  if (edits.some(edit => 'list' in edit || 'listId' in edit))
    return { kind: 'lists', dates };
  const ticked = edits.flatMap(edit => (edit.kind === 'tick' ? edit.rows : []));
  const listIds = distinct(ticked.map(row => row.listId));
  return { kind: 'days', dates, listIds };
}

export function createEditTaker({
  syncStore,
  signals,
  now,
}: Backing): TakeEdits {
  const lastInLine = new Map<string, Promise<unknown>>();

  /** Holds no lock while it judges: if another process writes first, it judges again. */
  const take: TakeEdits = async (ownerId, edits) => {
    const editIds = edits.map(edit => edit.id);
    const before = await syncStore.read(ownerId, scopeOf(edits), editIds);
    if (!before) return null;

    const settlement = settleEdits(before, edits, now());
    const isStored =
      settlement.newReceipts.length === 0 ||
      (await syncStore.write(ownerId, { before, edits, settlement }));
    if (!isStored) return take(ownerId, edits);
    // After a replay too: the process that first took it may have died before it could tell anyone.
    signals.send('changed', ownerId);
    return settlement.reply;
  };

  // Within a process an owner's requests take turns, since racing would only waste work.
  return async (ownerId, edits) => {
    const begin = (): Promise<EditReply | null> => take(ownerId, edits);
    const turn = lastInLine.get(ownerId)?.then(begin, begin) ?? begin();
    lastInLine.set(ownerId, turn);
    try {
      return await turn;
    } finally {
      if (lastInLine.get(ownerId) === turn) lastInLine.delete(ownerId);
    }
  };
}
