import type { Account } from '../../../core/edits/settle';
import { dateIn } from '../../../core/helpers/calendar.helper';
import type { Update } from '../../../core/schemas/copy.schema';
import type { Backing } from '../backing';
import { encodeEvent } from '../live/eventStream';
import type { News, NewsSource } from '../live/feed';

import type { SyncStore } from './syncStore';

export type Changes = Account & { since: number };

/** A device that is ahead of us saw the database before a restore, so it gets everything. */
export async function readChanges(
  store: SyncStore,
  ownerId: string,
  since: number,
): Promise<Changes | null> {
  const account = await store.read(ownerId, { kind: 'changes', since });
  if (account && since > account.revision)
    return readChanges(store, ownerId, 0);
  return account && { ...account, since };
}

export function updateOf(
  { copy, revision, since }: Changes,
  now: number,
): Update {
  const profile = copy.profile.revision > since ? copy.profile : null;
  return { changes: { ...copy, profile }, whole: since === 0, revision, now };
}

/** Each of the owner's devices gets what it lacks. Those equally far behind share a read. */
export function ownerNews({ syncStore, now }: Backing): NewsSource {
  function newsOf(changes: Changes): News {
    const update = updateOf(changes, now());
    const today = dateIn(changes.copy.profile.timeZone, update.now);
    return {
      mark: { revision: update.revision, today },
      event: encodeEvent('update', update),
    };
  }

  return async (ownerId, viewers) => {
    const news = new Map<number, News>();
    for (const since of new Set(viewers.map(({ mark }) => mark.revision))) {
      const changes = await readChanges(syncStore, ownerId, since);
      if (changes) news.set(since, newsOf(changes));
    }
    return viewer => news.get(viewer.mark.revision) ?? null;
  };
}
